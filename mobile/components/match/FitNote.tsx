import {
  FAVOURITE_STARS,
  type DishDiet,
  type TasteGap,
  type VenueCard,
  type VenueRef,
} from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { VenueFlags } from './diet-words';
import { DishDietNote, useListedNeeds, VenueOptionsNote } from './DietNotes';
import { capitalised, gapWords, misleadingGap, unconfirmedWords } from './words';

/** A dish with its states, or a venue, which on a card also has its flags. */
export type Fitted = Pick<VenueRef, 'match' | 'fit'> &
  Partial<Pick<VenueCard, 'myRating' | 'recommendedByMe'>> &
  (DishDiet | Partial<VenueFlags>);

/** A diner needs no warning of what they have had and liked. */
function gapToName(item: Fitted): TasteGap | null {
  const favourite = (item.myRating ?? 0) >= FAVOURITE_STARS || item.recommendedByMe;
  return favourite ? null : misleadingGap(item);
}

export function useHasFitNote(item: Fitted): boolean {
  const listed = useListedNeeds('diet' in item ? {} : item);
  const dietary = 'diet' in item ? Object.keys(item.diet) : [...item.fit.unconfirmed, ...listed];
  return gapToName(item) !== null || dietary.length > 0 || Boolean(item.myRating);
}

/** The diner's own stars, and what a percentage alone would hide. Without either it draws nothing. */
export function FitNote({ item }: { item: Fitted }): ReactElement | null {
  if (!useHasFitNote(item)) return null;
  const { myRating } = item;
  const { unconfirmed } = item.fit;
  const gap = gapToName(item);
  return (
    <View>
      {typeof myRating === 'number' && (
        <Text variant="tag">{t('taste.mine.stars', { stars: myRating })}</Text>
      )}
      {'diet' in item && <DishDietNote dish={item} />}
      {gap && (
        <Text variant="tag" tone="ember">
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
