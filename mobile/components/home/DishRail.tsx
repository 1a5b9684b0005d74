import type { DishCard } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { distanceWords, starWords } from '@/components/match/words';
import { Card, Photo, Text, Touch } from '@/components/shared';
import { Rail } from '@/components/shared/Rail';
import type { ReadState } from '@/components/shared/States';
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

/** The best-matching dishes in reach. */
export function DishRail({ read }: { read: ReadState<{ items: DishCard[] }> }): ReactElement {
  return (
    <Rail
      title={t('match.home.dishes')}
      read={read}
      renderItem={(dish) => <DishTile dish={dish} />}
    />
  );
}
