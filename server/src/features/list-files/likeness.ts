import { fold } from '@food/core';
import { readingsOf, spellingsOf, termsOf, wholeName } from '../../domain/name-index/terms';
import type { IndexedVenue } from '../../domain/ranking';

/** Words that one map puts in a name and another leaves out, grouped by what they mean. */
const KIND_WORDS = [
  'restaurant restaurante ristorante restauracja restaurace restaurang restoran ravintola ресторан',
  'cafe caffe cafeteria cafetaria coffee kaffee kahvila kawiarnia кафе',
  'bar pub baari',
  'bistro bistrot brasserie',
  'pizzeria pizzaria',
  'trattoria osteria',
  'bakery boulangerie backerei padaria panaderia pastelaria pasteleria confeitaria patisserie',
  'cervejaria cerveceria',
  'taberna taverna tavern tasca',
];
const KIND_OF = new Map(
  KIND_WORDS.flatMap((words, kind) => words.split(' ').map((word) => [fold(word), kind])),
);
const JOINING_WORDS = new Set('the and la le el il o os de do da di du e et y und'.split(' '));

/** In a shorter name, one other letter makes another name. */
const MIN_TYPO_LENGTH = 6;

export interface Name {
  whole: string;
  /** The words that tell it from other names, and the same run together. */
  words: string[];
  core: string;
  kinds: number[];
}

/** From the weakest up. */
export const LIKENESS = { none: 0, partly: 1, nearly: 2, alike: 3, same: 4 } as const;
export type Likeness = (typeof LIKENESS)[keyof typeof LIKENESS];

function nameFrom(terms: string[], whole: string): Name {
  const words = terms.filter(
    (term) => !KIND_OF.has(term) && !JOINING_WORDS.has(term) && /[\p{L}\p{N}]/u.test(term),
  );
  const kinds = terms.flatMap((term) => KIND_OF.get(term) ?? []);
  return { whole, words, core: words.join(''), kinds };
}

export function nameOf(text: string): Name {
  return nameFrom(termsOf(text), wholeName(text));
}

/** The index keeps each of a venue's names as its terms and then the whole of it. */
export function namesOf({ words }: IndexedVenue): Name[] {
  return [...words.matchAll(/(.*?) (=\S+) /g)].map(([, terms = '', whole = '']) =>
    nameFrom(terms.split(' '), whole),
  );
}

/** One typo leaves the start or the end of a name as it was. */
export function endsOf(core: string): string[] {
  return [`${core.slice(0, 3)}…`, `…${core.slice(-3)}`];
}

function oneTypoApart(one: string, other: string): boolean {
  if (Math.min(one.length, other.length) < MIN_TYPO_LENGTH) return false;
  if (Math.abs(one.length - other.length) > 1) return false;
  const ends = endsOf(one);
  if (!endsOf(other).some((end) => ends.includes(end))) return false;
  if (one.replace(/\D/g, '') !== other.replace(/\D/g, '')) return false;
  const readings = new Set(readingsOf(one));
  return spellingsOf(other).some((spelling) => readings.has(spelling));
}

const within = (part: string[], all: string[]): boolean => part.every((word) => all.includes(word));

/** `cityWords` holds the words of the venue's city, which one of the names may end with. */
export function likeness(one: Name, other: Name, cityWords: string): Likeness {
  if (one.whole === other.whole) return LIKENESS.same;
  if (one.core === '' || other.core === '') return LIKENESS.none;
  const [short, long] = one.words.length <= other.words.length ? [one, other] : [other, one];
  const contained = within(short.words, long.words);
  const equal =
    one.core === other.core ||
    (contained &&
      long.words.every((word) => short.words.includes(word) || cityWords.includes(` ${word} `)));
  if (!equal && !oneTypoApart(one.core, other.core)) {
    return contained ? LIKENESS.partly : LIKENESS.none;
  }
  // "Café Central" and "Restaurante Central" may be neighbours.
  const kindsAgree =
    one.kinds.length === 0 ||
    other.kinds.length === 0 ||
    one.kinds.some((kind) => other.kinds.includes(kind));
  if (!kindsAgree) return equal ? LIKENESS.nearly : LIKENESS.partly;
  return equal ? LIKENESS.alike : LIKENESS.nearly;
}
