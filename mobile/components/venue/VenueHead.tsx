import { artOf, MAX_CUISINES, type VenueCard, type VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { WantToTryButton } from '@/components/match/Bookmark';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { priceSigns } from '@/components/match/price';
import { cuisineWords, distanceWords } from '@/components/match/words';
import { streetWords } from '@/components/places/address';
import { Card, Notice, Tag, Text } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { GettingThere } from './GettingThere';
import { Hero } from './Hero';
import { LeftOutNotice } from './LeftOutNotice';
import { OpenHours } from './OpenHours';
import { RatingLine } from './RatingLine';

/** In a straight line, which streets make about a quarter longer. */
const METERS_PER_MINUTE = 65;
const LONGEST_WALK_METERS = 1500;

function walkWords(venue: VenueCard): string | null {
  const [meters, distance] = [venue.distanceMeters, distanceWords(venue)];
  if (meters === null || meters > LONGEST_WALK_METERS) return distance;
  return t('venue.onFoot', {
    distance,
    count: Math.max(1, Math.round(meters / METERS_PER_MINUTE)),
  });
}

/** It needs only the tapped card, so it stands before the venue's own answer comes. */
export function VenueHead({ venue }: { venue: VenueCard | VenueDetail }): ReactElement {
  const detail = 'gallery' in venue ? venue : undefined;
  const facts = joinFacts(
    venue.kind === 'cafe' && venue.cuisines.length > 0 && t('common.kind.cafe'),
    cuisineWords(venue, MAX_CUISINES),
    priceSigns(venue),
    walkWords(venue),
  );
  return (
    <>
      <Hero
        name={venue.name}
        photoPaths={detail?.gallery ?? (venue.photoPath ? [venue.photoPath] : [])}
        art={artOf(venue)}
      >
        <MatchBadge large venue={venue} />
      </Hero>
      <Card className="gap-1.5">
        <Text variant="title">{venue.name}</Text>
        <Text>{facts}</Text>
        <Text>{[detail && streetWords(detail), venue.city].filter(Boolean).join(', ')}</Text>
        {venue.closedDown ? (
          <Notice tone="danger" icon="slash">
            {t('venue.closedDownNotice')}
          </Notice>
        ) : (
          <OpenHours venue={venue} />
        )}
        <RatingLine of={venue} />
        <FitNote item={venue} />
        {detail && <LeftOutNotice venue={detail} />}
        {venue.sample && <Tag tone="grey" icon="info" label={t('match.venue.sample')} />}
        {detail && !detail.closedDown ? (
          <GettingThere venue={detail} />
        ) : (
          <WantToTryButton venue={venue} className="mt-1.5" />
        )}
      </Card>
    </>
  );
}
