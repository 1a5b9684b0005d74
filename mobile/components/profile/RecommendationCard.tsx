import type { Recommendation } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { Card, Photo, Stars, StarShape, Text, Touch } from '@/components/shared';
import { formatDistance, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { shadows } from '@/lib/theme';

/** From further away, the city says more than the distance. */
const NEARBY_METERS = 25_000;

function factsOf({
  cuisines: [cuisine],
  kind,
  city,
  distanceMeters,
}: Recommendation['venue']): string {
  const near = distanceMeters !== null && distanceMeters <= NEARBY_METERS;
  return joinFacts(
    cuisine ? t(`common.cuisine.${cuisine}`) : t(`common.kind.${kind}`),
    near ? formatDistance(distanceMeters) : city,
  );
}

function TopDish({ dish }: { dish: NonNullable<Recommendation['topDish']> }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" numberOfLines={1} className="shrink">
        {t('profile.list.topDish', { dish: dish.name })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('common.stars', { value: dish.stars })}
        className="flex-row items-center gap-0.5"
      >
        <StarShape size={11} />
        <Text variant="caption">{dish.stars}</Text>
      </View>
    </View>
  );
}

export function Note({ note }: { note: string }): ReactElement {
  return <Text>{t('profile.list.quote', { note })}</Text>;
}

interface Props {
  item: Recommendation;
  /** The one control at the right. */
  control: ReactNode;
  /** The note, or its editor. */
  children?: ReactNode;
  lifted?: boolean;
  onLongPress?: () => void;
}

export function RecommendationCard({
  item,
  control,
  children,
  lifted,
  onLongPress,
}: Props): ReactElement {
  const nav = useNav();
  const { venue, stars, topDish } = item;
  return (
    <Card padded={false} style={lifted && shadows.floating}>
      <View className="flex-row items-center">
        <Touch
          onPress={() => nav.push('Venue', { id: venue.id })}
          onLongPress={onLongPress}
          delayLongPress={300}
          className="flex-1 flex-row items-center gap-2.5 py-3 pl-2 pr-1"
        >
          <Text variant="figure" tone="brand" className="min-w-5 text-center">
            {item.rank}
          </Text>
          <Photo
            path={venue.photoPath}
            size="thumb"
            icon="coffee"
            className="h-14 w-14 rounded-control"
          />
          <View className="flex-1 gap-0.5">
            <Text variant="name" numberOfLines={2}>
              {venue.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {factsOf(venue)}
            </Text>
            {stars !== null && <Stars value={stars} size={12} />}
            {topDish && <TopDish dish={topDish} />}
            <FitNote item={venue} />
          </View>
        </Touch>
        <MatchBadge venue={venue} />
        {control}
      </View>
      {children}
    </Card>
  );
}
