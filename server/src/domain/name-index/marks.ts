import { termsOf, termsOfName } from './terms';

// A Bloom filter of 32 bits over the first letters of a name's words. The ranking index keeps one
// for each name, and so passes over most names that cannot fit a query without asking the database.

const MARKED_LETTERS = 4;
const GOLDEN_RATIO = 0x9e3779b1;

/** One bit for each of the term's first prefixes. A word has the marks of every term that starts it. */
function marksOfTerm(term: string): number {
  let marks = 0;
  let hash = 0;
  for (let at = 0; at < Math.min(term.length, MARKED_LETTERS); at += 1) {
    hash = Math.imul(hash + term.charCodeAt(at), GOLDEN_RATIO);
    marks |= 1 << (hash >>> 27);
  }
  return marks;
}

export function marksOfName(name: string): number {
  return termsOfName(name).reduce((marks, term) => marks | marksOfTerm(term), 0);
}

/** The marks of every name in which each typed word, or a correction of it, starts a word. */
export function marksOfQuery(typed: string, corrected?: (term: string) => string[]): number {
  const common = (term: string): number =>
    (corrected?.(term) ?? []).reduce((marks, word) => marks & marksOfTerm(word), marksOfTerm(term));
  return termsOf(typed).reduce((marks, term) => marks | common(term), 0);
}
