import {
  DIET_SOURCES,
  DIETARY_FLAGS,
  type DietaryFlag,
  type DietSource,
  type DishDiet,
  type VenueCard,
} from '@food/core';

import { t } from '@/lib/i18n';
import { capitalised, listed } from './words';

export type VenueFlags = Pick<VenueCard, 'dietOptions'>;

export interface DietLine {
  kind: 'conflict' | 'unknown' | 'confirmed';
  text: string;
}

export function flagName(flag: DietaryFlag): string {
  return t(`common.dietary.${flag}`).toLowerCase();
}

/** "vegan or nut-free", for what a thing is not. */
export function eitherFlag(flags: readonly DietaryFlag[]): string {
  const names = flags.map(flagName);
  if (names.length < 2) return names.join('');
  return t('diet.or', { others: names.slice(0, -1).join(', '), last: names.at(-1) });
}

export function confirmedWords(flags: readonly DietaryFlag[], source: DietSource): string {
  const words = { flags: listed(flags.map(flagName)), says: t(`diet.says.${source}`) };
  return capitalised(t('diet.dish.confirmed', words));
}

/** A dish's state for all of the viewer's needs, warnings first. */
export function dietLines({ diet, dietSources, conflicts }: DishDiet): DietLine[] {
  const lines: DietLine[] = [];
  if (conflicts.length > 0) {
    const named = conflicts.filter((each) => each !== 'meat' || !conflicts.includes('pork'));
    const ingredients = listed(named.map((each) => t(`diet.ingredient.${each}`)));
    lines.push({ kind: 'conflict', text: t('diet.dish.conflict', { ingredients }) });
  }
  const unknown = DIETARY_FLAGS.filter((flag) => diet[flag] === 'unknown');
  if (unknown.length > 0) {
    lines.push({ kind: 'unknown', text: t('diet.dish.unknown', { flags: eitherFlag(unknown) }) });
  }
  for (const source of DIET_SOURCES) {
    const flags = DIETARY_FLAGS.filter((flag) => dietSources[flag] === source);
    if (flags.length > 0) lines.push({ kind: 'confirmed', text: confirmedWords(flags, source) });
  }
  return lines;
}

export function optionWords(length: 'short' | 'lists', options: VenueCard['dietOptions']): string {
  const flags = listed(options.flags.map(flagName));
  return t(`diet.venue.${length}`, { flags, from: t(`diet.from.${options.source}`) });
}
