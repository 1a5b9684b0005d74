import { readingsOf, termsOf } from '../../../domain/name-index/terms';
import {
  isDirection,
  isNumeric,
  isParticle,
  isStreetType,
  spellingsOfWord,
  type Word,
} from './street-words';

/** Fewer letters than this start too many streets to be worth ranking. */
const MIN_PREFIX_BYTES = 3;
const MAX_WORDS = 12;
/** Each word that may hold a typo is hundreds of look-ups. */
const MAX_MISTYPED_WORDS = 3;
const MAX_MISTYPED_LENGTH = 24;
const ALPHABETS = ['abcdefghijklmnopqrstuvwxyz', 'абвгдежзиклмнопрстуфхцчшщъыьэюя'];

function quote(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

/** A street as a `tsvector`. */
export function streetTerms(name: string, cityName: string): string {
  const own = termsOf(name).map((word) => `${quote(word)}:1A`);
  return [...own, ...termsOf(cityName).map((word) => `${quote(word)}:2`)].join(' ');
}

/** `tsquery`s that gather candidates, which `matchName` then judges. */
export interface StreetQuery {
  /** The streets whose own name holds a telling word of the text. */
  any: string;
  /** The more of these a street and its city meet, the likelier it is. */
  each: string[];
}

function isTelling({ text }: Word): boolean {
  if (isNumeric(text)) return true;
  return (
    Buffer.byteLength(text) >= MIN_PREFIX_BYTES &&
    !isParticle(text) &&
    !isStreetType(text) &&
    !isDirection(text)
  );
}

function matching({ text, compound }: Word, weights: string, asPrefix: boolean): string {
  const spellings = [...spellingsOfWord(text), ...(compound ? [compound] : [])];
  const forms = spellings.map((form) => `${quote(form.slice(0, 40))}:${weights}`);
  if (asPrefix && !isNumeric(text)) forms.push(`${quote(text)}:*${weights}`);
  return `(${forms.join(' | ')})`;
}

export function streetQuery(typed: Word[]): StreetQuery | null {
  const words = typed.slice(0, MAX_WORDS);
  const names = words.filter(({ text }) => !isNumeric(text) && !isParticle(text));
  if (names.length === 0) return null;
  const any = words.filter(isTelling).map((word) => matching(word, 'A', true));
  // "West Street" and "Avenue A" have no telling word.
  const opening = names.slice(0, 2);
  const letters = Buffer.byteLength(opening.map(({ text }) => text).join(' '));
  if (letters >= MIN_PREFIX_BYTES && !opening.some(isTelling)) {
    any.push(`(${opening.map((word) => matching(word, 'A', true)).join(' & ')})`);
  }
  const each = words.flatMap((word) => [matching(word, 'AD', true), matching(word, 'AD', false)]);
  return any.length > 0 ? { any: any.join(' | '), each } : null;
}

/** The same query for the words that are one typo away from those typed. */
export function withTypos(query: StreetQuery, typed: Word[]): StreetQuery | null {
  const meant = typed
    .filter(
      (word) => isTelling(word) && !isNumeric(word.text) && word.text.length <= MAX_MISTYPED_LENGTH,
    )
    .slice(0, MAX_MISTYPED_WORDS)
    .map(({ text, compound }) => {
      const letters = Array.from(
        ALPHABETS.find((alphabet) => alphabet.includes(text.charAt(0))) ?? text,
      );
      const forms = readingsOf(compound ?? text).flatMap((reading) =>
        letters.map((letter) => reading.replace('?', () => letter)),
      );
      return [...new Set(forms)].map((form) => `${quote(form)}:A`).join(' | ');
    })
    .filter(Boolean);
  return meant.length > 0 ? { any: meant.join(' | '), each: [...query.each, ...meant] } : null;
}
