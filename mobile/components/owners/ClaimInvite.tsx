import type { VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { Card, ListRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

/** On the screen of a venue that has no owner. */
export function ClaimInvite({ venue }: { venue: VenueDetail }): ReactElement | null {
  const nav = useNav();
  if (venue.claimed) return null;
  return (
    <Card padded={false} className="px-4 py-1">
      {venue.claimPending ? (
        <ListRow
          icon="clock"
          title={t('owners.claim.waiting')}
          onPress={() => nav.navigate('Dashboard')}
        />
      ) : (
        <ListRow
          icon="briefcase"
          title={t('owners.claim.invite')}
          hint={t('owners.claim.inviteHint')}
          onPress={() => nav.navigate('Claim', { venueId: venue.id })}
        />
      )}
    </Card>
  );
}
