import type { VenueCard, VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { distanceWords } from '@/components/match/words';
import { Card, Tag, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { Hero } from './Hero';
import { RatingLine } from './RatingLine';

/** It needs only the tapped card, so it stands before the venue's own answer comes. */
export function VenueHead({ venue }: { venue: VenueCard & Partial<VenueDetail> }): ReactElement {
  const facts = joinFacts(
    t(`common.kind.${venue.kind}`),
    venue.cuisines.map((cuisine) => t(`common.cuisine.${cuisine}`)).join(', '),
    distanceWords(venue),
    [venue.address, venue.city].filter(Boolean).join(', '),
  );
  return (
    <>
      <Hero
        name={venue.name}
        photoPaths={venue.gallery ?? (venue.photoPath ? [venue.photoPath] : [])}
        icon={venue.kind === 'cafe' ? 'coffee' : 'map-pin'}
      >
        <MatchBadge large venue={venue} />
      </Hero>
      <Card className="gap-1.5">
        <Text variant="title">{venue.name}</Text>
        <Text variant="caption">{facts}</Text>
        <RatingLine of={venue} />
        <FitNote item={venue} />
        {venue.sample && <Tag tone="grey" icon="info" label={t('match.venue.sample')} />}
      </Card>
    </>
  );
}
