import { DIETARY_FLAGS, fold, type DietaryFlag } from '@food/core';
import { phrases } from './words';

const WORDS: Record<DietaryFlag, Set<string>> = {
  // A lone V means vegan on some menus. Vegetarian is true of both.
  vegetarian: phrases(
    'v, veg, veggie, vegetarian, vegetariano, vegetariana, vegetarisch, végétarien',
  ),
  vegan: phrases('vg, ve, vgn, vegan, vegano, vegana, végane, plant based'),
  halal: phrases('halal'),
  'gluten-free': phrases(
    'gf, gluten free, glutenfree, glutenfrei, sem glúten, sin gluten, sans gluten, senza glutine',
  ),
  'nut-free': phrases('nf, nut free, nutfree'),
};

/** In brackets anywhere, or as bare letters after a price that is no surcharge. */
const MARKS =
  /[([（]([^()[\]（）]{1,60})[)\]）]|(?<=[\d\p{Sc}])(?<!\+[\s\p{Sc}\d.,]{1,8}) ([a-z]{1,2}(?:[ ,/]{1,3}[a-z]{1,2}){0,4})(?=[^\p{L}\d]*$)/giu;
const KEY =
  /(?:^|[\s(,;|])(v|vg|ve)(?:\)\s*[=:–-]?|\s*[=:–-])\s*(vegan|vegetarian)\b(?! \p{L}{3})/giu;

/** A menu's own key to its letters, such as "VG = vegetarian". */
export type DietKey = ReadonlyMap<string, DietaryFlag>;

export function keyIn(text: string): DietKey {
  return new Map(
    [...text.matchAll(KEY)].map(([, mark = '', word = '']) => [
      fold(mark),
      fold(word) === 'vegan' ? 'vegan' : 'vegetarian',
    ]),
  );
}

export function flagNamed(word: string, key?: DietKey): DietaryFlag | undefined {
  const folded = fold(word);
  return key?.get(folded) ?? DIETARY_FLAGS.find((flag) => WORDS[flag].has(folded));
}

/** The flags of a list such as "V, GF". `whole` is false if it holds anything else. */
export function flagsIn(list: string, key?: DietKey): { flags: DietaryFlag[]; whole: boolean } {
  const named = list
    .split(/[,;/|&+]|(?<=\b(?:v[eg]?|[gn]f)) (?=\w)/i)
    .map((word) => flagNamed(word, key));
  const flags = named.filter((flag) => flag !== undefined);
  return { flags, whole: flags.length === named.length };
}

/** Takes marks such as "(V, GF)" out of a line. A dish's name alone never sets a flag. */
export function takeMarks(line: string, key?: DietKey): { text: string; flags: DietaryFlag[] } {
  const found: DietaryFlag[] = [];
  const text = line.replace(MARKS, (marks, bracketed?: string, bare?: string) => {
    const { flags, whole } = flagsIn(bracketed ?? bare ?? '', key);
    if (whole) found.push(...flags);
    return whole ? '' : marks;
  });
  return { text: text.trim(), flags: found };
}
