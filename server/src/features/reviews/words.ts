import { fold } from '@food/core';

const SPACED_WORD = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\d]+/gu;

/**
 * Folded text in which a mark opens each word of a script that spaces its words. Looking for one
 * such string in another finds "rice" in "rices" but not in "price", and ラーメン inside a sentence.
 */
export function searchWords(text: string): string {
  return fold(text).replace(SPACED_WORD, ' ^$&');
}

/** A `like` pattern for each word. Folding has removed `%`, `_` and `\`. */
export function wordPatterns(query: string): string[] {
  return searchWords(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => `%${word}%`);
}
