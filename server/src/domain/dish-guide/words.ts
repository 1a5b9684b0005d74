import { fold } from '@food/core';

const UNSPACED = '\\p{sc=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Hangul}\\p{sc=Thai}';
const WORD = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu');

/** One form for a singular and its plural. Short words keep theirs: "fries" is not "fry". */
function singular(word: string): string {
  if (word.length <= 3 || word === 'fries') return word;
  return word
    .replace(/(?<!s)s$/, '')
    .replace(/(?<=..(?:o|ch|sh))e$/, '')
    .replace(/(?<=..)ie$/, 'y');
}

/** A name's words as the guide compares them. In a script without spaces, each character is one. */
export function wordsOf(text: string): string[] {
  return (fold(text).match(WORD) ?? []).map(singular);
}

/** Spaces do not count: "cheese burger" is "cheeseburger". */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}
