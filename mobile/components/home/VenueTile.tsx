import type { VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bookmark } from '@/components/match/Bookmark';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { OpenLine } from '@/components/match/OpenLine';
import { priceSigns } from '@/components/match/price';
import { cuisineWords, distanceWords } from '@/components/match/words';
import { Card, Photo, StarShape, Text, Touch } from '@/components/shared';
import { formatAverage, formatCount, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { OrderLine } from '@/components/match/DietNotes';

function Rating({ venue: { avgRating, ratingCount } }: { venue: VenueCard }): ReactElement {
  if (avgRating === null) return <Text variant="caption">{t('match.facts.noRatings')}</Text>;
  const value = formatAverage(avgRating);
  const spoken = `${t('common.stars', { value })}, ${t('match.facts.ratings', { count: ratingCount })}`;
  return (
    <View role="img" aria-label={spoken} className="flex-row items-center gap-1">
      <StarShape size={14} />
      <Text variant="label">{value}</Text>
      <Text tone="ink-muted">({formatCount(ratingCount)})</Text>
    </View>
  );
}

/** The large card of a venue that has a photo. */
export function VenueTile({ venue }: { venue: VenueCard }): ReactElement {
  const nav = useNav();
  const facts = joinFacts(
    cuisineWords(venue),
    distanceWords(venue),
    priceSigns(venue),
    venue.sample && t('common.sample'),
  );
  return (
    <Card padded={false}>
      <Touch onPress={() => nav.push('Venue', { id: venue.id })}>
        <Photo path={venue.photoPath} className="h-40" />
        <View className="gap-0.5 px-4 pb-3.5 pt-3">
          <View className="flex-row items-center gap-3">
            <Text variant="name" numberOfLines={2} className="flex-1">
              {venue.name}
            </Text>
            <Rating venue={venue} />
          </View>
          <Text variant="caption">{facts}</Text>
          <OpenLine venue={venue} />
          {venue.bestDish && <OrderLine dish={venue.bestDish} />}
          <FitNote item={venue} />
        </View>
      </Touch>
      <MatchBadge long onPicture venue={venue} className="absolute left-3 top-0.5" />
      <Bookmark onPicture venue={venue} className="absolute right-2 top-2" />
    </Card>
  );
}
