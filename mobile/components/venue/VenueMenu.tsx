import type { VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { MoreMenu } from '@/components/shared';
import { t } from '@/lib/i18n';
import { linkTo, useNav } from '@/lib/navigation';
import { shareLink } from '@/lib/share';
import { useMe } from '@/stores/session';

export function VenueMenu({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const moderates = useMe().role === 'moderator';
  const [reporting, setReporting] = useState(false);
  const { id, name, ownedByMe, claimed, claimPending } = venue;
  return (
    <>
      <MoreMenu
        title={name}
        actions={[
          {
            icon: 'share',
            label: t('common.share'),
            onPress: () => void shareLink(name, linkTo('Venue', { id })),
          },
          (ownedByMe || moderates) && {
            icon: 'edit-3',
            label: t('owners.edit.action'),
            onPress: () => nav.navigate('EditVenue', { id }),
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
      <ReportSheet
        targetType="venue"
        targetId={id}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
