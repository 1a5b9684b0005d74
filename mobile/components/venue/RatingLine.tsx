import type { VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stars, Text } from '@/components/shared';
import { formatAverage, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

type Rated = Pick<VenueCard, 'avgRating' | 'ratingCount' | 'reviewCount'>;

export function RatingLine({
  of: { avgRating, ratingCount, reviewCount },
}: {
  of: Rated;
}): ReactElement {
  const counts = joinFacts(
    avgRating === null
      ? t('match.facts.noRatings')
      : t('match.facts.ratings', { count: ratingCount }),
    reviewCount > 0 && t('match.facts.reviews', { count: reviewCount }),
  );
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {avgRating !== null && (
        <>
          <Stars value={avgRating} />
          <Text variant="label" aria-hidden>
            {formatAverage(avgRating)}
          </Text>
        </>
      )}
      <Text variant="caption">{counts}</Text>
    </View>
  );
}
