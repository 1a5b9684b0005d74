import { fold } from '@food/core';

/** Scripts that put no space between words. */
const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]+)/u;

/** A word is cut to this many characters, which keeps it under PostgreSQL's limit for a lexeme. */
const MAX_TERM_LENGTH = 40;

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
    .split(' ')
    .flatMap((word) =>
      word.split(UNSPACED_RUN).flatMap((part, index) => (index % 2 ? pairs(part) : part)),
    )
    .filter(Boolean)
    .map((term) => characters(term).slice(0, MAX_TERM_LENGTH).join(''));
  return [...new Set(terms)];
}

/** Whether a typed word is long enough to be forgiven a typo. */
export function mayHaveTypo(word: string): boolean {
  return characters(word).length >= MIN_TYPO_LENGTH;
}

/** The word, and the word less each letter. Two words one typo apart share one of these. */
export function spellingsOf(word: string): string[] {
  const letters = characters(word);
  return [...new Set([word, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))])];
}

/** One letter added, dropped or changed, or two neighbours swapped. */
export function withinOneTypo(typed: string, word: string): boolean {
  const [one, other] = [characters(typed), characters(word)];
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  const sameAfter = (skipOne: number, skipOther: number): boolean =>
    one.slice(at + skipOne).join('') === other.slice(at + skipOther).join('');
  const swapped = one[at] === other[at + 1] && one[at + 1] === other[at] && sameAfter(2, 2);
  return sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1) || swapped;
}

/**
 * A term as the index holds it. Each is filed under its kind, once for the world and once for its
 * city, so that a search in a city never reads another city's entries.
 */
export function lexeme(kind: 'venue' | 'dish', cityId: string | null, term: string): string {
  const filed = `${kind.charAt(0)}${cityId ?? ''}:${term}`;
  return `'${filed.replace(/['\\]/g, '$&$&')}'`;
}
