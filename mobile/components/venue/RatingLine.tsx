import type { VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stars, Text } from '@/components/shared';
import { formatAverage, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

type Rated = Pick<VenueCard, 'avgRating' | 'ratingCount' | 'reviewCount'> & { cuisines?: unknown };

/** A venue's stars are its own, but its reviews include its dishes', so its counts say which. */
function countsOf({ ratingCount, reviewCount, cuisines }: Rated): string {
  const ofVenue = cuisines !== undefined && reviewCount > 0;
  if (ratingCount === 0) {
    return ofVenue
      ? t('reviews.counts.dishReviews', { count: reviewCount })
      : t('match.facts.noRatings');
  }
  return joinFacts(
    t(ofVenue ? 'reviews.counts.placeRatings' : 'match.facts.ratings', { count: ratingCount }),
    reviewCount > 0 &&
      t(ofVenue ? 'reviews.counts.allReviews' : 'match.facts.reviews', { count: reviewCount }),
  );
}

export function RatingLine({ of: rated }: { of: Rated }): ReactElement {
  const { avgRating } = rated;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {avgRating !== null && (
        <>
          <Stars value={avgRating} />
          <Text variant="label" aria-hidden numberOfLines={1}>
            {formatAverage(avgRating)}
          </Text>
        </>
      )}
      <Text variant="caption">{countsOf(rated)}</Text>
    </View>
  );
}
