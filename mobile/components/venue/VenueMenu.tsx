import { venuePagePath, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { leaveOut } from '@/components/match/notForMe';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ClosureQuestion } from '@/components/places/ClosureQuestion';
import { MoreMenu } from '@/components/shared';
import { serverAddress } from '@/lib/api/address';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { shareLink } from '@/lib/share';
import { useMe } from '@/stores/session';
import { MergeVenue } from './MergeVenue';

export function VenueMenu({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const moderates = useMe().role === 'moderator';
  const [reporting, setReporting] = useState(false);
  const [asking, setAsking] = useState<'closure' | 'merge' | null>(null);
  const { id, name, mayEdit, closedDown, ownedByMe, claimed, claimPending } = venue;
  return (
    <>
      <MoreMenu
        title={name}
        actions={[
          {
            icon: 'share',
            label: t('common.share'),
            onPress: () => void shareLink(name, serverAddress() + venuePagePath(id)),
          },
          {
            icon: 'list',
            label: t('lists.entry.addTo'),
            onPress: () => nav.navigate('SaveVenue', { id }),
          },
          !venue.leftOut && {
            icon: 'eye-off',
            label: t('taste.leftOut.action'),
            hint: t('taste.leftOut.actionHint'),
            onPress: () => void leaveOut(venue),
          },
          mayEdit && {
            icon: 'edit-3',
            label: t('owners.edit.action'),
            onPress: () => nav.navigate('EditVenue', { id }),
          },
          !(ownedByMe || moderates) && {
            icon: 'message-square',
            label: t('venue.suggest.action'),
            onPress: () => nav.navigate('SuggestChange', { id }),
          },
          {
            icon: closedDown ? 'unlock' : 'slash',
            label: t(closedDown ? 'venue.suggest.reopened' : 'venue.suggest.closed'),
            onPress: () => setAsking('closure'),
          },
          moderates &&
            !claimed && {
              icon: 'git-merge',
              label: t('venue.merge.action'),
              onPress: () => setAsking('merge'),
            },
          !(claimed || claimPending) && {
            icon: 'briefcase',
            label: t('owners.claim.action'),
            onPress: () => nav.navigate('Claim', { venueId: id }),
          },
          !ownedByMe && {
            icon: 'flag',
            label: t('common.report'),
            onPress: () => setReporting(true),
          },
        ]}
      />
      <ClosureQuestion
        venue={venue}
        visible={asking === 'closure'}
        onClose={() => setAsking(null)}
      />
      {moderates && (
        <MergeVenue twin={venue} visible={asking === 'merge'} onClose={() => setAsking(null)} />
      )}
      <ReportSheet
        targetType="venue"
        targetId={id}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
