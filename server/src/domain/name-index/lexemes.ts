import { hash } from 'node:crypto';
import { nameKey } from '@food/core';
import { termsOf, termsOfName } from './terms';

// How people's names are written into a `tsvector`, and typed text into a `tsquery`. What is not a term
// starts with punctuation, which folding removes from text, so no prefix of a term reaches it.

export function lexeme(key: string): string {
  return `'${key.replace(/['\\]/g, '$&$&')}'`;
}

export function spellingKey(spelling: string): string {
  return `*${spelling}`;
}

/** Hashed, because a name can be longer than a lexeme. */
function wholeNameKey(name: string): string {
  return `!${hash('sha1', nameKey(name), 'base64url').slice(0, 12)}`;
}

export function keysOfName(name: string): string[] {
  return [wholeNameKey(name), ...termsOfName(name)];
}

/**
 * The queries for the three groups of results, in their order: the very name, names in which each
 * typed word starts a word, and names that need a typo forgiven. No name is in two groups, and a
 * group that cannot have any is null. `typoKeys` gives the keys that a mistyped word may stand for.
 */
export function groupQueries(
  typed: string,
  typoKeys: (term: string) => string[],
): (string | null)[] {
  const whole = lexeme(wholeNameKey(typed));
  const words = termsOf(typed).map((term) => ({
    start: `${lexeme(term)}:*`,
    typos: typoKeys(term).map((key) => lexeme(key)),
  }));
  const starts = words.map(({ start }) => start).join(' & ');
  const forgiving = words.map(({ start, typos }) => `(${[start, ...typos].join(' | ')})`);
  return [
    whole,
    words.length > 0 ? `${starts} & !${whole}` : null,
    words.some(({ typos }) => typos.length > 0)
      ? `${forgiving.join(' & ')} & !(${starts}) & !${whole}`
      : null,
  ];
}
