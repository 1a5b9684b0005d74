import type { DishCard } from '@food/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { distanceWords, starWords } from '@/components/match/words';
import { Card, Photo, SectionTitle, Skeleton, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

function DishTile({ dish }: { dish: DishCard }): ReactElement {
  const nav = useNav();
  return (
    <Card padded={false} className="w-40">
      <Touch onPress={() => nav.push('Dish', { id: dish.id })} className="grow">
        <Photo path={dish.photoPath} icon={DISH_ICON} className="h-24" />
        <View className="px-3 pb-3 pt-2">
          <Text variant="label" numberOfLines={1}>
            {dish.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {dish.venue.name}
          </Text>
          <Text variant="caption">
            {joinFacts(distanceWords(dish), starWords(dish), dish.sample && t('common.sample'))}
          </Text>
          <FitNote item={dish} />
        </View>
      </Touch>
      <MatchBadge onPicture dish={dish} className="absolute left-2 top-0" />
    </Card>
  );
}

/** The best-matching dishes in reach; a skeleton while `dishes` is undefined. */
export function DishRail({ dishes }: { dishes: DishCard[] | undefined }): ReactElement {
  return (
    <View>
      <SectionTitle title={t('match.home.dishes')} />
      <View className="-mx-4 -mb-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEnabled={Boolean(dishes)}
        >
          <View className="flex-row gap-3 px-4 py-2.5">
            {dishes?.map((dish) => <DishTile key={dish.id} dish={dish} />) ??
              [0, 1, 2].map((place) => (
                <Skeleton key={place} className="h-[170px] w-40 rounded-card" />
              ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
