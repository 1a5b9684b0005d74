import { fold, INGREDIENTS, type Ingredient } from '@food/core';
import { LANGUAGES } from './words';
import type { Language } from './words/language';

const KEYED = ['ingredients', 'foods', 'forms', 'bases', 'lacks'] as const;
const PLAIN = ['harmless', 'without', 'free', 'joiners', 'linkers'] as const;

export type Role = (typeof KEYED)[number] | (typeof PLAIN)[number] | 'vegan' | 'vegetarian';

interface Entry {
  text: string;
  openStart: boolean;
  openEnd: boolean;
  role: Role;
  ingredients: Ingredient[];
}

/** An entry, and where it stands in a name as `spelling` writes it. */
export interface Hit extends Pick<Entry, 'role' | 'ingredients'> {
  start: number;
  end: number;
}

const KEY_LENGTH = 3;
const UNSPACED = /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const LETTER = /[\p{L}\p{M}]/u;
const SHORT_LATIN = /^\p{sc=Latin}{1,5}$/u;

/** Folds each word but a short one, whose accents tell "hầm" from "ham" and "bún" from "bun". */
export function spelling(text: string): string {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\p{Cf}/gu, '')
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return words.map((word) => (SHORT_LATIN.test(word) ? word : fold(word))).join(' ');
}

function ingredientsIn(key: string): Ingredient[] {
  const named = key.replace('pork', 'meat pork').split(' ');
  return INGREDIENTS.filter((ingredient) => named.includes(ingredient));
}

function* listsOf(language: Language): Generator<[Role, Ingredient[], string | undefined]> {
  for (const role of KEYED) {
    for (const [key, list] of Object.entries(language[role] ?? {})) {
      yield [role, ingredientsIn(key), list];
    }
  }
  for (const role of PLAIN) yield [role, [], language[role]];
  yield ['vegan', [], language.claims?.vegan];
  yield ['vegetarian', [], language.claims?.vegetarian];
}

function* entriesOf(language: Language): Generator<Entry> {
  for (const [role, ingredients, list] of listsOf(language)) {
    for (const written of list?.split(',').map((each) => each.trim()) ?? []) {
      const spelled = spelling(written);
      const anywhere = UNSPACED.test(written);
      const openStart = anywhere || written.startsWith('*');
      const openEnd = anywhere || written.endsWith('*');
      const needsAccents = language.tonal && !spelled.includes(' ');
      for (const text of new Set([spelled, needsAccents ? spelled : fold(spelled)])) {
        yield { text, openStart, openEnd, role, ingredients };
      }
    }
  }
}

let byStart: Map<string, Entry[]> | undefined;

function lexicon(): Map<string, Entry[]> {
  if (byStart) return byStart;
  byStart = new Map();
  for (const entry of LANGUAGES.flatMap((language) => [...entriesOf(language)])) {
    const key = entry.text.slice(0, KEY_LENGTH);
    const others = byStart.get(key);
    if (others) others.push(entry);
    else byStart.set(key, [entry]);
  }
  return byStart;
}

/** True where no word of a script with spaces goes on. */
function isEdge(character: string | undefined): boolean {
  return character === undefined || !LETTER.test(character) || UNSPACED.test(character);
}

/** Where the entry ends, if it stands at `start`. */
function endOf(entry: Entry, name: string, start: number): number | undefined {
  if (!name.startsWith(entry.text, start)) return undefined;
  if (!entry.openStart && !isEdge(name[start - 1])) return undefined;
  const end = start + entry.text.length;
  if (isEdge(name[end])) return end;
  if (entry.openEnd) {
    // The rest of a word that only starts with the entry is its ending, not another word.
    let last = end;
    while (!entry.openStart && !isEdge(name[last])) last += 1;
    return last;
  }
  if (entry.role === 'joiners' || entry.role === 'linkers') return undefined;
  const plural = /(?:[sxzo]|[cs]h|[aeiou][lnr])$/.test(entry.text) ? ['s', 'es'] : ['s'];
  const ending = plural.find(
    (each) => name.startsWith(each, end) && isEdge(name[end + each.length]),
  );
  return ending === undefined ? undefined : end + ending.length;
}

/** The entries in a name as `spelling` writes it, in order, less those inside a longer one.
 * A base hides nothing: the peanut of a peanut sauce is still a nut. */
export function hitsIn(name: string): Hit[] {
  const entries = lexicon();
  const hits: (Hit & { length: number })[] = [];
  for (let start = 0; start < name.length; start += 1) {
    for (let size = 1; size <= KEY_LENGTH && start + size <= name.length; size += 1) {
      for (const entry of entries.get(name.slice(start, start + size)) ?? []) {
        const end = endOf(entry, name, start);
        const { role, ingredients, text } = entry;
        if (end !== undefined) hits.push({ role, ingredients, start, end, length: text.length });
      }
    }
  }
  return hits.filter(
    ({ start, length }) =>
      !hits.some(
        (other) =>
          other.role !== 'bases' &&
          other.length > length &&
          other.start <= start &&
          other.start + other.length >= start + length,
      ),
  );
}
