import type { DietaryFlag, DishDiet, DishRef } from '@food/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { dietLines, optionWords, type VenueFlags } from './diet-words';

const LOOKS = {
  conflict: { variant: 'tag', tone: 'ember-deep' },
  unknown: { variant: 'caption', tone: 'ink-muted' },
  confirmed: { variant: 'tag', tone: 'brand' },
} as const;

/** A dish's state for the viewer's needs. It belongs wherever the dish shows. */
export function DishDietNote({ dish }: { dish: DishDiet }): ReactElement {
  return (
    <>
      {dietLines(dish).map(({ kind, text }) => (
        <Text key={text} {...LOOKS[kind]}>
          {text}
        </Text>
      ))}
    </>
  );
}

/** The viewer's needs that a venue has options for. */
export function useListedNeeds({ dietOptions }: Partial<VenueFlags>): DietaryFlag[] {
  const needs = useSession(({ me }) => me?.taste?.dietary);
  return dietOptions?.flags.filter((flag) => needs?.includes(flag)) ?? [];
}

export function VenueOptionsNote({ venue }: { venue: Partial<VenueFlags> }): ReactElement | null {
  const flags = useListedNeeds(venue);
  if (flags.length === 0 || !venue.dietOptions) return null;
  return <Text variant="caption">{optionWords('short', { ...venue.dietOptions, flags })}</Text>;
}

/** The dish that a venue's card suggests. Its state is never cut off. */
export function OrderLine({ dish }: { dish: DishRef }): ReactElement {
  const states = dietLines(dish).map(({ text }) => text);
  return (
    <Text variant="tag" tone="brand" numberOfLines={states.length === 0 ? 1 : undefined}>
      {t('match.facts.order', { dish: dish.name })}
      {states.length > 0 && <Text variant="caption">{` · ${states.join(' · ')}`}</Text>}
    </Text>
  );
}
