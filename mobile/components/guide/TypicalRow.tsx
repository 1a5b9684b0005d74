import type { Taste, TypicalDish } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DishDietNote } from '@/components/match/DietNotes';
import { Text } from '@/components/shared';
import { useCramped } from '@/lib/useCramped';
import { usualWords } from './words';

interface Props {
  dish: TypicalDish;
  /** The sliders to compare it with. */
  mine: Taste | null;
  children?: ReactNode;
}

/** A dish of the guide. It has no photo and no badge, so it never looks like one on a menu. */
export function TypicalRow({ dish, mine, children }: Props): ReactElement {
  return (
    <View className={clsx('gap-2', useCramped() ? 'items-start' : 'flex-row items-center')}>
      <View className="shrink grow">
        <Text variant="label">{dish.name}</Text>
        {dish.about !== '' && <Text variant="caption">{dish.about}</Text>}
        <Text variant="caption" tone="brand">
          {usualWords(dish.taste, mine)}
        </Text>
        <DishDietNote dish={dish} />
      </View>
      {children}
    </View>
  );
}
