import { artOf, type VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { OrderLine } from '@/components/match/DietNotes';
import { MatchBadge } from '@/components/match/MatchBadge';
import { MatchRow } from '@/components/match/MatchRow';
import { OpenLine } from '@/components/match/OpenLine';
import { distanceWords, starWords } from '@/components/match/words';
import { Card } from '@/components/shared';
import { Rail } from '@/components/shared/Rail';
import type { ReadState } from '@/components/shared/States';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

/** Low and wide, so that a second rail and the list's start still fit on the first screen. */
function PlaceTile({ venue }: { venue: VenueCard }): ReactElement {
  const nav = useNav();
  return (
    <Card padded={false} className="w-80 justify-center p-3">
      <MatchRow
        item={venue}
        photoPath={venue.photoPath}
        art={artOf(venue)}
        detail={joinFacts(
          distanceWords(venue),
          starWords(venue),
          venue.sample && t('common.sample'),
        )}
        onPress={() => nav.push('Venue', { id: venue.id })}
        badge={<MatchBadge venue={venue} />}
      >
        {venue.open === 'closed' && <OpenLine venue={venue} />}
        {venue.bestDish && <OrderLine dish={venue.bestDish} />}
      </MatchRow>
    </Card>
  );
}

/** The tasted places that match well, which estimates outrank in the list. */
export function PlaceRail({ read }: { read: ReadState<{ items: VenueCard[] }> }): ReactElement {
  return (
    <Rail
      title={t('venue.guide.rail.tasted')}
      read={read}
      renderItem={(venue) => <PlaceTile venue={venue} />}
    />
  );
}
