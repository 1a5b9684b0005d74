import { ANY_LETTER, readingsOf, termsOf } from '../../domain/name-index/terms';
import type { WordIndex } from '../../domain/name-index/word-index';

/** Words that people add or leave out when they name a place: kinds of place, wishes and particles. */
const FILLERS = new Set(
  `restaurant restaurante ristorante restaurang restauracja restoran ravintola ресторан
  cafe caffe cafeteria cafetaria kahvila кафе bar bistro pub food place best good near nearby me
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

/**
 * How a typed word is compared with a `searchText`, each way taking in the one before: it starts a
 * word or the name without its spaces; it is there in the singular, the plural or a compound
 * ("burger" in "cheeseburger"); it is one typo from a word.
 */
export type Leniency = 'starts' | 'related' | 'forgiving';

interface Sought {
  pattern: RegExp;
  /** Every text that fits the pattern has one of these words. */
  clues: string[];
}

export type TypedWord = Record<Leniency, Sought> & { term: string; filler: boolean };

const escaped = (word: string): string => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function sought(term: string, starts: string[], words: string[]): Sought {
  const whole = words.length > 0 ? `| (?:${words.map(escaped).join('|')}) ` : '';
  return { pattern: new RegExp(`[ =]${escaped(term)}${whole}`), clues: [...starts, ...words] };
}

function typedWord(term: string, known: WordIndex<unknown>[]): TypedWord {
  const wordsLike = (patterns: string[]): string[] => [
    ...new Set(known.flatMap((index) => index.wordsLike(patterns))),
  ];
  const forms = ENDINGS.filter(([ending]) => term.endsWith(ending))
    .map(([ending, other]) => term.slice(0, -ending.length) + other)
    .filter((form) => form.length >= SHORTEST_FORM);
  const tails = term.length >= SHORTEST_TAIL ? [term, `${term}s`, ...forms].map(escaped) : [];
  const compounds = tails.length > 0 ? [`\\S{${SHORTEST_HEAD},}(?:${tails.join('|')})`] : [];
  const related = [...forms, ...wordsLike(compounds)];
  const typos = wordsLike(
    readingsOf(term).map((reading) => reading.split(ANY_LETTER).map(escaped).join('\\S')),
  );
  // "phoduc" fits Phở Đức, whose first word starts it.
  const firstWords = Array.from({ length: term.length - 1 }, (_, at) => term.slice(0, at + 1));
  const starts = [...firstWords, ...wordsLike([`${escaped(term)}\\S*`])];
  return {
    starts: sought(term, starts, []),
    related: sought(term, starts, related),
    forgiving: sought(term, starts, [
      ...related,
      ...typos.filter((word) => !word.startsWith(term)),
    ]),
    term,
    filler: FILLERS.has(term),
  };
}

export function typedWords(typed: string, known: WordIndex<unknown>[]): TypedWord[] {
  const words = termsOf(typed).map((term) => typedWord(term, known));
  return words.every(({ filler }) => filler)
    ? words.map((word) => ({ ...word, filler: false }))
    : words;
}
