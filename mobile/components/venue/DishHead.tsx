import type { DishCard, DishDetail, MenuDish } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DISH_ICON } from '@/components/match/DishRow';
import { FitNote } from '@/components/match/FitNote';
import { MatchBadge } from '@/components/match/MatchBadge';
import { priceText } from '@/components/menus/price';
import { Card, LinkButton, Tag, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { Hero } from './Hero';
import { RatingLine } from './RatingLine';

/** It needs only the tapped row, so it stands before the dish's own answer comes. */
export function DishHead({
  dish,
}: {
  dish: (DishCard | MenuDish) & Partial<DishDetail>;
}): ReactElement {
  const nav = useNav();
  const { venue, price = null, currency } = dish;
  const priced = currency !== undefined && !dish.offMenu && priceText(price, currency);
  return (
    <>
      <Hero name={dish.name} photoPaths={dish.photoPath ? [dish.photoPath] : []} icon={DISH_ICON}>
        <MatchBadge large dish={dish} />
        {dish.viral && (
          <View className="rounded-full bg-blush px-4 py-2">
            <Text variant="label" tone="berry">
              {t('match.facts.viral')}
            </Text>
          </View>
        )}
      </Hero>
      <Card className="gap-1.5">
        <Text variant="title">{dish.name}</Text>
        {venue && (
          <LinkButton
            icon="map-pin"
            label={venue.name}
            onPress={() => nav.navigate('Venue', { id: venue.id })}
            className="-my-2.5 max-w-full self-start"
          />
        )}
        {dish.offMenu && <Tag tone="peach" icon="slash" label={t('venue.menu.off')} />}
        {priced && <Text variant="strong">{priced}</Text>}
        {dish.description && <Text>{dish.description}</Text>}
        <RatingLine of={dish} />
        <FitNote item={dish} />
        {dish.sample && <Tag tone="grey" icon="info" label={t('match.dish.sample')} />}
      </Card>
    </>
  );
}
