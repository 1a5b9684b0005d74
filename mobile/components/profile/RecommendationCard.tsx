import { artOf, NEARBY_METERS, type Recommendation } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DishDietNote } from '@/components/match/DietNotes';
import { FitNote, useHasFitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { cuisineWords, distanceWords } from '@/components/match/words';
import { Card, CuisineArt, Photo, Stars, StarShape, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { shadows } from '@/lib/theme';
import { useCramped } from '@/lib/useCramped';

/** Wraps "40% estimate", so that the name keeps its room. */
const BADGE_WIDTH = 80;

/** From further away, the city says more than the distance. */
function factsOf(venue: Recommendation['venue']): string {
  const near = (venue.distanceMeters ?? Infinity) <= NEARBY_METERS;
  const cuisine = cuisineWords({ ...venue, cuisines: venue.cuisines.slice(0, 1) });
  return joinFacts(cuisine, near ? distanceWords(venue) : venue.city);
}

function TopDish({ dish }: { dish: NonNullable<Recommendation['topDish']> }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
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
  const { fontScale } = useWindowDimensions();
  const roomy = !useCramped();
  const picture = roomy ? 'h-14 w-14 rounded-control' : 'h-11 w-11 rounded-tag';
  const remarked = useHasFitNote(venue) || topDish !== null;
  const badge = (
    <View style={roomy && { maxWidth: BADGE_WIDTH * fontScale }}>
      <MatchBadge venue={venue} />
    </View>
  );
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
          {venue.photoPath ? (
            <Photo path={venue.photoPath} size="thumb" className={picture} />
          ) : (
            <CuisineArt name={artOf(venue)} className={picture} />
          )}
          <View className="flex-1 gap-0.5">
            <Text variant={roomy ? 'name' : 'label'} numberOfLines={2}>
              {venue.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {factsOf(venue)}
            </Text>
            {stars !== null && <Stars value={stars} size={12} />}
          </View>
        </Touch>
        {roomy && badge}
        {control}
      </View>
      {(remarked || !roomy) && (
        <View className="-mt-1 flex-row items-center gap-2 px-3 pb-2.5">
          {!roomy && badge}
          <View className="flex-1 flex-row flex-wrap gap-x-3">
            {topDish && (
              <View className="max-w-full">
                <TopDish dish={topDish} />
                <DishDietNote dish={topDish} />
              </View>
            )}
            <View className="max-w-full">
              <FitNote item={venue} />
            </View>
          </View>
        </View>
      )}
      {children}
    </Card>
  );
}
