import { fold } from '@food/core';
import { termsOf } from '../../../domain/name-index/terms';

/** Short forms that are not the start of their word; the others match as prefixes. */
// prettier-ignore
const SHORT_FORMS = new Map(Object.entries({
  rd: 'road', blvd: 'boulevard', bd: 'boulevard', ln: 'lane', ct: 'court', hwy: 'highway',
  pkwy: 'parkway', avda: 'avenida', tv: 'travessa', pc: 'praca', lg: 'largo',
}));
const POSTCODE = /\b\d{4,5}-\d{3,4}\b/g;
const HOUSE_NUMBER = /(?<=^| )(\d+)(?: ?([a-z]))?(?= |$)/g;
/** Fewer letters than this start too many streets to be worth ranking. */
const MIN_QUERY_BYTES = 3;

function quote(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

function wordsOf(text: string): string[] {
  return termsOf(text).map((term) => SHORT_FORMS.get(term) ?? term);
}

/** A street as a `tsvector`. */
export function streetTerms(name: string, cityName: string): string {
  const own = wordsOf(name).map((word) => `${quote(word)}:1A`);
  return [...own, ...wordsOf(cityName).map((word) => `${quote(word)}:2`)].join(' ');
}

export interface StreetQuery {
  /** A `tsquery`: every word starts one of the street's or its city's, and one at least the street's. */
  prefixes: string;
  /** The same with whole words. */
  whole: string;
  /** A `tsquery` for names that hold a typed number, such as "Rua 31 de Janeiro". */
  numbered: string;
  /** What may be the house number, likeliest first. */
  numbers: string[];
}

export function parseStreetQuery(text: string): StreetQuery | null {
  const folded = fold(text.replace(POSTCODE, ' '));
  const numbers = [...folded.matchAll(HOUSE_NUMBER)].flatMap(([, digits = '', letter]) =>
    letter ? [digits + letter, digits] : [digits],
  );
  const name = folded.replace(HOUSE_NUMBER, ' ').trim();
  const words = wordsOf(name).map(quote);
  if (words.length === 0 || Buffer.byteLength(name) < MIN_QUERY_BYTES) return null;
  const matching = (star: string): string => {
    const own = words.map((word) => `${word}:${star}A`).join(' | ');
    return [...words.map((word) => `${word}:${star}AD`), `(${own})`].join(' & ');
  };
  const numbered = ['-', ...numbers].map((number) => quote(number.slice(0, 10))).join(' | ');
  return { prefixes: matching('*'), whole: matching(''), numbered, numbers };
}
