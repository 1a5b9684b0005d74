import type { Draft, DraftDish } from './draft';
import { readLines, type Line } from './lines';
import { inCapitals, sectionName } from './words';

const HEADING_WORDS = 4;
/** A menu with a price on fewer than one line in this many is a list of names. */
const LINES_PER_PRICE = 5;

const isShort = ({ words }: Line): boolean =>
  words.split(/\s+/).length <= HEADING_WORDS && !/[,，、]/u.test(words);

/** Where a price has a line of its own, the dish is the name above it, or above its description. */
function joinLonePrices(lines: Line[], spacing: number): Line[] {
  const isPlain = (at: number): boolean => lines[at]?.kind === 'plain';
  const prices = lines.flatMap(({ kind }, at) => (kind === 'price' ? at : []));
  const descriptionsFollow = isPlain((prices.at(-1) ?? 0) + 1) && !isPlain((prices[0] ?? 0) - 2);
  const afterTwo = prices.filter((at) => isPlain(at - 1) && isPlain(at - 2)).length;
  const mostAreDescribed = afterTwo * 2 > prices.length && afterTwo > 1;
  const joined: Line[] = [];
  for (const line of lines) {
    const [second, last] = [joined.at(-2), joined.at(-1)];
    if (line.kind !== 'price' || last?.kind !== 'plain') {
      joined.push(line);
      continue;
    }
    const described =
      !descriptionsFollow &&
      second?.kind === 'plain' &&
      last.gap <= spacing &&
      (mostAreDescribed || !isShort(last));
    Object.assign(described ? second : last, { kind: 'dish', price: line.price });
    last.flags.push(...line.flags);
  }
  return joined;
}

/** Decides what each plain line is. `spacing` is the gap that every line has, which means nothing. */
function roleOf(lines: Line[], spacing: number): (line: Line, at: number) => Line['kind'] {
  const dishes = lines.filter(({ kind }) => kind === 'dish');
  const plain = lines.filter(({ kind }) => kind === 'plain');
  const namesOnly = dishes.length * (LINES_PER_PRICE - 1) < plain.length;
  const firstDish = lines.findIndex(({ kind }) => kind === 'dish');
  const numbers = dishes.filter(({ numbered }) => numbered).length * 2 > dishes.length;
  const named = namesOnly ? plain : dishes;
  const capitalsStandOut = named.filter(({ words }) => inCapitals(words)).length * 2 < named.length;
  return (line, at) => {
    if (line.kind !== 'plain') return line.kind;
    const loud = capitalsStandOut && inCapitals(line.words) && line.words.length > 3;
    if (loud && isShort(line)) return 'heading';
    if (namesOnly || (numbers && line.numbered)) return 'dish';
    const before = lines[at - 1]?.kind;
    const apart = line.gap > spacing || before === undefined || before === 'note';
    if (before === 'heading') return 'note';
    if (!apart && at > firstDish) return 'plain';
    if (lines[at + 1]?.kind !== 'dish') return 'note';
    return isShort(line) ? 'heading' : 'plain';
  };
}

/** A line for each dish with its price at the end, under headings and over descriptions. */
export function readMenuText(rows: string[], decimals: number): Draft {
  const read = readLines(rows, decimals);
  const spacing = Math.min(...read.slice(1).map(({ gap }) => gap));
  const lines = joinLonePrices(read, spacing);
  const role = roleOf(lines, spacing);
  const dishes: DraftDish[] = [];
  const leftOut = new Set<Line>();
  let heading: Line | undefined;
  let described: DraftDish | undefined;

  for (const [at, line] of lines.entries()) {
    const kind = role(line, at);
    if (kind === 'plain' && described) {
      described.description.push(line.words);
      described.dietary.push(...line.flags);
    } else if (kind === 'dish') {
      const section = line.section ?? heading?.words;
      described = {
        line: line.written,
        name: line.words,
        section: section ? sectionName(section) : null,
        description: [...line.more, line.price?.several ?? ''],
        price: line.price?.price ?? null,
        dietary: line.flags,
      };
      dishes.push(described);
      // A heading is left out until a dish stands under it.
      if (heading) leftOut.delete(heading);
    } else {
      if (kind === 'heading') heading = line;
      described = undefined;
      leftOut.add(line);
    }
  }
  return { dishes, leftOut: [...leftOut].map(({ written }) => written), flagColumns: [] };
}
