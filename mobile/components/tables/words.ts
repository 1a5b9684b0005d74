import type { DietaryFlag, TablePlace, TableSummary } from '@food/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dayWords, timeWords } from '@/components/filters/words';
import { optionWords } from '@/components/match/diet-words';
import { priceSigns } from '@/components/match/price';
import {
  capitalised,
  cuisineWords,
  distanceWords,
  unconfirmedWords,
} from '@/components/match/words';
import { formatDate, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

/** A weekday names only one of the coming seven days. */
export function whenWords(instant: string): string {
  const at = new Date(instant);
  const ahead = differenceInCalendarDays(at, new Date());
  const day = ahead >= 0 && ahead < 7 ? dayWords(at) : formatDate(at);
  return t('tables.when', { day, time: timeWords(at) });
}

export function tableFacts({ at, city, size }: TableSummary): string {
  return joinFacts(at && capitalised(whenWords(at)), city?.name, t('tables.size', { count: size }));
}

export function needNames(needs: readonly DietaryFlag[]): string {
  return needs.map((need) => t(`common.dietary.${need}`)).join(', ');
}

export function bestForWords(count: number): string {
  if (count === 2) return t('tables.places.bestForTwo');
  const number = t('tables.places.numbers').split(',')[count];
  return t('tables.places.bestFor', { count, number });
}

export function lowestWords({ lowest: percent, match }: TablePlace, long: boolean): string | null {
  if (percent === null) return null;
  if (long) {
    return t(`tables.place.${match.estimate ? 'estimateForEveryone' : 'forEveryone'}`, { percent });
  }
  return t(`tables.place.${match.estimate ? 'estimateOrMore' : 'orMore'}`, { percent });
}

export function placeFacts(place: TablePlace): string {
  return joinFacts(
    cuisineWords(place, 1),
    distanceWords(place) ?? place.city,
    priceSigns(place),
    place.sample && t('common.sample'),
  );
}

/** How a place stands with everyone's needs: what it lists and on whose word, and what it does not. */
export function needWords({ dietOptions }: TablePlace, needs: readonly DietaryFlag[]): string {
  const flags = needs.filter((need) => dietOptions.flags.includes(need));
  const lacking = needs.filter((need) => !flags.includes(need));
  return joinFacts(
    lacking.length > 0 && unconfirmedWords(lacking),
    flags.length > 0 && optionWords('short', { ...dietOptions, flags }),
  );
}
