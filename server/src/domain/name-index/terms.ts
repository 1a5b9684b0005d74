import { fold, nameKey } from '@food/core';

/** Scripts that put no space between words. */
const UNSPACED_RUN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]+/gu;

/** A word's first 40 characters, which keeps it under PostgreSQL's limit for a lexeme. */
const TERM = /(?<=^| )[^ ]{1,40}/gu;

/** Shorter words are too near each other for a typo to be told from another word. */
const MIN_TYPO_LENGTH = 4;

function characters(text: string): string[] {
  return Array.from(text);
}

/** A run's pairs of characters, and its last one alone, so that any character starts some term. */
function pairs(run: string): string[] {
  return characters(run).map((character, index, all) => character + (all[index + 1] ?? ''));
}

/** The terms of a name or a query: its folded words, and pairs of characters where it has none. */
export function termsOf(text: string): string[] {
  const terms = fold(text)
    .replace(/\p{S}/gu, ' $& ')
    .replace(UNSPACED_RUN, (run) => ` ${pairs(run).join(' ')} `)
    .match(TERM);
  return [...new Set(terms)];
}

/** The name without its spaces lets "phoduc" and "blt" find "Phở Đức" and "B.L.T.". */
export function termsOfName(name: string): string[] {
  return termsOf(`${name} ${nameKey(name)}`);
}

/** The whole name as one word of a `searchText`. No term starts with this sign and goes on. */
export function wholeName(name: string): string {
  return `=${nameKey(name).replaceAll(' ', '_')}`;
}

/** A name as search reads it: its terms and then the whole of it, with spaces around each. */
export function searchText(name: string): string {
  const whole = wholeName(name);
  const terms = name.search(UNSPACED_RUN) < 0 ? termsOf(name) : termsOfName(name);
  return ['', ...terms, whole, ''].join(' ');
}

/** The terms in any number of `searchText`s. */
export function wordsIn(text: string): string[] {
  return text.match(/(?<= )(?!=\S)\S+/g) ?? [];
}

export function wholeNamesIn(text: string): string[] {
  return text.match(/(?<= )=\S+/g) ?? [];
}

/** Stands for any one letter. Folding removes it from text, so no term holds it. */
export const ANY_LETTER = '?';

/**
 * The forms under which a word can be found despite a typo: itself, and itself with each letter
 * left open. A word too short to be one typo away from a word that may have one has none.
 */
export function spellingsOf(word: string): string[] {
  const letters = characters(word);
  if (letters.length < MIN_TYPO_LENGTH - 1) return [];
  return [word, ...letters.map((_, at) => letters.with(at, ANY_LETTER).join(''))];
}

/**
 * What may have been meant by a typed word: a letter changed, dropped or added, or two neighbours
 * swapped. A word is within one typo exactly when one of its `spellingsOf` is among these.
 */
export function readingsOf(typed: string): string[] {
  const letters = characters(typed);
  if (letters.length < MIN_TYPO_LENGTH) return [];
  const readings = letters.flatMap((letter, at) => [
    letters.with(at, ANY_LETTER),
    letters.toSpliced(at, 0, ANY_LETTER),
    letters.toSpliced(at, 1),
    letters.toSpliced(at, 2, letters[at + 1] ?? '', letter),
  ]);
  return [...new Set([...readings.map((reading) => reading.join('')), typed + ANY_LETTER])];
}
