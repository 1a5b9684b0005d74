import { fold, nameKey, type Cuisine } from '@food/core';
import { withinOneTypo } from '../typos';
import { isFoodWord } from './cuisine-guess';

export interface Business {
  name: string;
  otherNames?: string[];
  /** Stated ones, not guesses. */
  cuisines?: Cuisine[];
  phone?: string | null;
  website?: string | null;
}

/** Words that many unrelated venues share. */
const COMMON_WORDS = new Set(
  `restaurant restaurante ristorante restauracja restoran ravintola ресторан cafe caffe cafeteria кафе
  bar pub snack bistro bistrot kitchen house haus casa maison chez food shop the and und les los las
  das dos del der die des della zum zur new old`.split(/\s+/),
);

function ownWords(name: string): string[] {
  return fold(name)
    .split(' ')
    .filter((word) => word.length > 2 && !COMMON_WORDS.has(word) && !isFoodWord(word));
}

/** Whether a map object that has changed is still the same business, renamed, and keeps its reviews. */
export function isSameBusiness(before: Business, after: Business): boolean {
  const [oldKey, newKey] = [nameKey(before.name), nameKey(after.name)];
  if (oldKey === newKey || withinOneTypo(oldKey)(newKey)) return true;
  const [oldWords, newWords] = [ownWords(before.name), ownWords(after.name)];
  const shared = oldWords.filter((word) => newWords.includes(word)).length;
  const { cuisines: served = [] } = before;
  const { cuisines: serves = [] } = after;
  if (
    served.length > 0 &&
    serves.length > 0 &&
    !served.some((cuisine) => serves.includes(cuisine))
  ) {
    return false;
  }
  return (
    (shared > 0 && shared * 2 >= Math.min(oldWords.length, newWords.length)) ||
    !!after.otherNames?.some((name) => nameKey(name) === oldKey) ||
    !!before.otherNames?.some((name) => nameKey(name) === newKey) ||
    (!!after.website && after.website === before.website && after.phone === before.phone)
  );
}
