import { isOneTypoFrom, termsOf } from '../../domain/name-index/terms';
import type { WordIndex } from '../../domain/name-index/word-index';

/** Words that people add or leave out when they name a place: kinds of place, and particles. */
const FILLERS = new Set(
  `restaurant restaurante ristorante ravintola cafe caffe cafeteria bar bistro pub food place near me
  the and of in at with de da do das dos del della di du des el la le los las il o a e y em com con`.split(
    /\s+/,
  ),
);

/** Endings that tell singular from plural, where the one does not merely start the other. */
// prettier-ignore
const ENDINGS = [
  ['s', ''], ['es', ''], ['ies', 'y'], ['eis', 'el'], ['ais', 'al'], ['oes', 'ao'], ['aes', 'ao'],
  ['ns', 'm'], ['y', 'ies'], ['el', 'eis'], ['al', 'ais'], ['ao', 'oes'], ['ao', 'aes'], ['m', 'ns'],
] as const;

/** The shortest word that is looked for at the end of another, and the least that precedes it. */
const SHORTEST_TAIL = 4;
const SHORTEST_HEAD = 3;
const SHORTEST_FORM = 3;

/** How a typed word is compared with a `searchText`. Each way takes in the one before it. */
export interface TypedWord {
  /** It starts a word, or the name without its spaces. */
  starts: RegExp;
  /** Or it is there in the singular, the plural or a compound: "burger" in "cheeseburger". */
  related: RegExp;
  /** Or it is one typo from a word. */
  forgiving: RegExp;
  filler: boolean;
  /** Every text that it fits has one of these words. */
  clues: string[];
}

function patternOf(term: string, words: string[]): RegExp {
  const escaped = (word: string): string => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const whole = words.length > 0 ? `| (?:${words.map(escaped).join('|')}) ` : '';
  return new RegExp(`[ =]${escaped(term)}${whole}`);
}

function typedWord(term: string, known: WordIndex): TypedWord {
  const related = ENDINGS.filter(([ending]) => term.endsWith(ending))
    .map(([ending, other]) => term.slice(0, -ending.length) + other)
    .filter((form) => form.length >= SHORTEST_FORM);
  const tails = term.length >= SHORTEST_TAIL ? [term, `${term}s`, ...related] : [];
  const typos: string[] = [];
  const starts: string[] = [];
  for (const word of known.all()) {
    const mayBeCompound = word.length >= term.length + SHORTEST_HEAD;
    if (word.startsWith(term)) starts.push(word);
    else if (mayBeCompound && tails.some((tail) => word.endsWith(tail))) related.push(word);
    else if (isOneTypoFrom(term, word)) typos.push(word);
  }
  // "phoduc" fits Phở Đức, whose first word starts it.
  const firstWords = Array.from({ length: term.length - 1 }, (_, at) => term.slice(0, at + 1));
  return {
    starts: patternOf(term, []),
    related: patternOf(term, related),
    forgiving: patternOf(term, [...related, ...typos]),
    filler: FILLERS.has(term),
    clues: [...starts, ...related, ...typos, ...firstWords],
  };
}

export function typedWords(typed: string, known: WordIndex): TypedWord[] {
  const words = termsOf(typed).map((term) => typedWord(term, known));
  return words.every(({ filler }) => filler)
    ? words.map((word) => ({ ...word, filler: false }))
    : words;
}
