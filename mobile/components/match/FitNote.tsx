import type { DishDiet, VenueRef } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import type { VenueFlags } from './diet-words';
import { DishDietNote, useListedNeeds, VenueOptionsNote } from './DietNotes';
import { capitalised, gapWords, unconfirmedWords } from './words';

/** A dish with its states, or a venue, which on a card also has its flags. */
export type Fitted = Pick<VenueRef, 'fit'> & (DishDiet | Partial<VenueFlags>);

export function useHasFitNote(item: Fitted): boolean {
  const listed = useListedNeeds('diet' in item ? {} : item);
  const dietary = 'diet' in item ? Object.keys(item.diet) : [...item.fit.unconfirmed, ...listed];
  return item.fit.gap !== null || dietary.length > 0;
}

/** What a percentage alone would hide. It draws nothing where there is no such thing. */
export function FitNote({ item }: { item: Fitted }): ReactElement | null {
  if (!useHasFitNote(item)) return null;
  const { gap, unconfirmed } = item.fit;
  return (
    <View>
      {'diet' in item && <DishDietNote dish={item} />}
      {gap && (
        <Text variant={gap.wide ? 'tag' : 'caption'} tone={gap.wide ? 'ember' : 'ink-muted'}>
          {capitalised(gapWords(gap))}
        </Text>
      )}
      {!('diet' in item) && (
        <>
          <VenueOptionsNote venue={item} />
          {unconfirmed.length > 0 && (
            <Text variant="caption" tone="ember">
              {unconfirmedWords(unconfirmed)}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

/** The line beneath a cramped row: its badge, and its note beside or under that. */
export function BadgeLine({ item, children }: { item: Fitted; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {children}
      <View className="max-w-full">
        <FitNote item={item} />
      </View>
    </View>
  );
}
