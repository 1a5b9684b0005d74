import { cheapest } from '../collections';
import { withinOneTypo } from '../typos';
import {
  isNumeric,
  isParticle,
  isStreetType,
  spellingsOfWord,
  wordsOf,
  type Word,
} from './street-words';

export interface NameMatch {
  /** 0 for the name as it is written, under 1 for the same name, and more for a part or a typo. */
  cost: number;
  /** No typed word had to be completed or corrected. */
  whole: boolean;
  /** The typed words on each side of the name. */
  before: Word[];
  after: Word[];
}

const COST = { particle: 0.05, missingType: 0.3, missingWord: 1, prefix: 1, typo: 1.5 };

type Test = (typed: string, word: Word) => boolean;

const TESTS: [cost: number, Test][] = [
  [0, (typed, { text }) => spellingsOfWord(text).includes(typed)],
  [
    COST.prefix,
    (typed, { text, compound }) => !isNumeric(typed) && (compound ?? text).startsWith(typed),
  ],
  [
    COST.typo,
    (typed, { text, compound }) =>
      !isNumeric(typed) &&
      !isStreetType(typed) &&
      [text, compound ?? text].some(withinOneTypo(typed)),
  ],
];

/** The runs of typed words that may hold the name: a comma or a number not in the name ends one. */
function runsOf(typed: Word[], name: Word[]): Word[][] {
  const hasComma = name.some(({ chunk }) => chunk.part > 0);
  const runs: Word[][] = [[]];
  for (const [at, word] of typed.entries()) {
    if (!hasComma && word.chunk.part !== typed[at - 1]?.chunk.part) runs.push([]);
    if (isNumeric(word.text) && !name.some(({ text }) => text === word.text)) runs.push([]);
    else runs.at(-1)?.push(word);
  }
  return runs.filter((run) => run.length > 0);
}

function matchRun(
  run: Word[],
  name: Word[],
  typed: Word[],
): (NameMatch & { length: number }) | null {
  const missing = new Set(name.filter(({ text }) => !isParticle(text)));
  const used = new Set<Word>();
  const places = (): number[] => [...used].map((word) => typed.indexOf(word));
  // Of two equal numbers, the one beside the name's other words is the street's.
  const gap = (word: Word): number =>
    isNumeric(word.text)
      ? places().reduce((sum, at) => sum + Math.abs(at - typed.indexOf(word)), 0)
      : 0;
  let [cost, telling, typos] = [0, false, 0];
  for (const [price, test] of TESTS) {
    for (const word of [...missing].sort(
      (one, other) => Number(isNumeric(one.text)) - Number(isNumeric(other.text)),
    )) {
      const found = cheapest(
        run.filter((one) => !used.has(one) && test(one.text, word)),
        gap,
      );
      if (!found) continue;
      used.add(found);
      missing.delete(word);
      cost += price;
      telling ||= !isStreetType(word.text) && !isNumeric(word.text);
      typos += Number(price === COST.typo);
    }
  }
  // "Rua" alone fits every such street, but "Rua Nova" does not.
  const fits =
    telling || missing.size === 0 || typed.every((word) => used.has(word) || isParticle(word.text));
  if (used.size === 0 || typos > 1 || !fits) return null;
  const whole = cost === 0;
  let [first, last] = [Math.min(...places()), Math.max(...places())];
  const isLooseParticle = (word?: Word): boolean =>
    !!word && run.includes(word) && isParticle(word.text);
  while (isLooseParticle(typed[first - 1])) first -= 1;
  while (isLooseParticle(typed[last + 1])) last += 1;
  const between = typed.slice(first, last + 1).filter((word) => !used.has(word));
  if (!between.every(isLooseParticle)) return null;
  const particles = (words: Word[]): string =>
    words
      .map(({ text }) => text)
      .filter(isParticle)
      .join();
  if (particles(between) !== particles(name)) cost += COST.particle;
  for (const { text } of missing) cost += isStreetType(text) ? COST.missingType : COST.missingWord;
  return {
    cost,
    whole,
    before: typed.slice(0, first),
    after: typed.slice(last + 1),
    length: used.size,
  };
}

/** Where in a typed address a street's name stands, if it does. */
export function matchName(street: string, typed: Word[]): NameMatch | null {
  const name = wordsOf(street);
  const matches = runsOf(typed, name).flatMap((run) => matchRun(run, name, typed) ?? []);
  return cheapest(matches, ({ cost, length }) => cost - length);
}
