import { api, hasConflict, MAX_MEAL_DISHES, nameKey, type MenuDish } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicker } from '@/components/match/DishPicker';
import { Loading, Pill, PillRow, Skeleton, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import type { MealDraft } from './useMealDraft';

const OFFERED = 6;

interface Offer {
  id?: string;
  name: string;
}

interface Props {
  venueId: string;
  draft: MealDraft;
  /** The dishes that an invitation asks about, which come first. */
  asked: MenuDish[];
  onAdd: (dish: Offer) => void;
}

/** The dishes that one tap adds to the meal, and the way to any other. */
export function DishOffers({ venueId, draft, asked, onAdd }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { place, value } = draft;
  const menu = place.data?.dishes ?? [];
  const others = menu.filter((dish) => !asked.includes(dish) && !hasConflict(dish));
  const chosen = value.dishes.map(({ name }) => nameKey(name));
  const isLeft = ({ name }: Offer): boolean => !chosen.includes(nameKey(name));
  const offers = [...asked, ...others].filter(isLeft).slice(0, Math.max(OFFERED, asked.length));
  const enabled = place.data !== undefined && menu.length < OFFERED;
  const guide = useRead(api.typicalDishes, { params: { id: venueId } }, { enabled }).data;
  const typical = (guide?.dishes ?? [])
    .filter((dish) => isLeft(dish) && !draft.listed(dish))
    .slice(0, Math.max(0, OFFERED - menu.length));
  const pill = ({ id, name }: Offer): ReactElement => (
    <Pill
      key={name}
      icon="plus"
      label={name}
      aria-label={t('meal.dish.add', { name })}
      onPress={() => onAdd({ id, name })}
    />
  );

  if (value.dishes.length >= MAX_MEAL_DISHES) {
    return <Text variant="caption">{t('meal.dish.full', { max: MAX_MEAL_DISHES })}</Text>;
  }
  const title = t(chosen.length === 0 ? 'meal.dish.first' : 'meal.dish.next');
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {title}
      </Text>
      {place.loading && (
        <Loading>
          <Skeleton className="h-10 w-4/5 rounded-full" />
        </Loading>
      )}
      <PillRow wrap label={title}>
        {offers.map(pill)}
        <Pill
          icon="search"
          label={t(offers.length + chosen.length > 0 ? 'meal.dish.another' : 'meal.dish.any')}
          onPress={() => setPicking(true)}
        />
      </PillRow>
      {typical.length > 0 && (
        <>
          <Text variant="caption" aria-hidden>
            {t('meal.dish.typical')}
          </Text>
          <PillRow wrap label={t('meal.dish.typical')}>
            {typical.map(pill)}
          </PillRow>
        </>
      )}
      <DishPicker
        venueId={venueId}
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id, name }) => onAdd({ id, name })}
        onNew={(name) => onAdd({ name })}
      />
    </View>
  );
}
