import type { DietaryFlag } from '@food/core';
import { flagsIn, keyIn, takeMarks, type DietKey } from './diet-marks';
import { numberingOf, type Unnumber } from './numbering';
import { findPrice, type Price } from './prices';
import { isHeading, isKnownSection, isNote, isOpeningTime, isTitle } from './words';

/** One filled line of a text menu, read without its neighbours. */
export interface Line {
  written: string;
  /** A `price` stands alone. `plain` is a heading, a description or a dish, by its neighbours. */
  kind: 'dish' | 'price' | 'heading' | 'plain' | 'note';
  /** Without its number, marks and price. */
  words: string;
  /** What follows a dish's name on its line. */
  more: string[];
  /** Where a row of cells begins with one. */
  section?: string;
  price?: Price;
  /** It has a number or a bullet. */
  numbered?: boolean;
  flags: DietaryFlag[];
  /** The blank lines above it. */
  gap: number;
}

const LONGEST = 600;
const FILLER = '[\\s.…·_*,;:：@=|"–—-]';
const EDGES = new RegExp(`^${FILLER}+|(?<!${FILLER})${FILLER}+$`, 'gu');
const ROW_END = /(?<![\s,;|"])[\s,;|"]+$/u;
const CELL_BREAK = /[\t;|]|","|,(?=\S)(?<!\d,)/u;
/** A dash starts a description only if a phrase follows: "Pizza - Diavola" is a name. */
const DESCRIPTION_BREAK = /(?:\s[–—-]|:)\s(?=.*,|(?:\S+\s){2})/u;
const PORTIONS = /^\(?(?:serves|feeds|for|min\.?|minimum|para|pour|für)\s\d\d?(?:[-–]\d\d?)?\)?$/iu;
const YEAR_OR_DATE = /\b(19|20)\d\d\b|\b\d\d?[./]\d\d?[./]\d\d\b/;

const trimmed = (text: string): string => text.replace(EDGES, '');

function partsOf(text: string): string[] {
  const [name = '', ...rest] = text.split(CELL_BREAK).map(trimmed).filter(Boolean);
  const dash = DESCRIPTION_BREAK.exec(name);
  if (!dash) return [name, ...rest];
  return [name.slice(0, dash.index), name.slice(dash.index + dash[0].length), ...rest];
}

function readLine(
  written: string,
  decimals: number,
  key: DietKey,
  unnumber: Unnumber,
): Omit<Line, 'gap'> {
  const note = { written, kind: 'note' as const, words: '', more: [], flags: [] };
  if (written.length > LONGEST || keyIn(written).size > 0) return note;
  const { text, flags } = takeMarks(written.replace(ROW_END, ''), key);
  const unnumbered = unnumber(text);
  const numbered = unnumbered !== text;
  const priced = PORTIONS.test(text) ? null : findPrice(unnumbered, decimals);
  if (!priced) {
    if (isNote(text)) return note;
    if (isHeading(text)) return { ...note, kind: 'heading', words: text };
    return { ...note, kind: 'plain', words: trimmed(unnumbered), flags, numbered };
  }
  const cells = [...partsOf(priced.before), ...partsOf(priced.after)].filter(Boolean);
  const marks = cells.slice(1).filter((cell) => flagsIn(cell, key).whole);
  const parts = cells.filter((cell) => !marks.includes(cell));
  const section = parts.length > 1 && isKnownSection(parts[0] ?? '') ? parts.shift() : undefined;
  const [words = '', ...more] = parts;
  if (isNote(words) || isOpeningTime(text)) return note;
  flags.push(...marks.flatMap((cell) => flagsIn(cell, key).flags));
  const kind = words ? 'dish' : 'price';
  return { written, kind, words, more, section, price: priced, flags, numbered };
}

/** A title's year is no price, except where a dish could cost that much. */
function isDatedTitle({ written }: Line, decimals: number): boolean {
  return (
    YEAR_OR_DATE.test(written) && !/\p{Sc}/u.test(written) && (decimals > 0 || isTitle(written))
  );
}

/** In rows without a header, a first cell that comes again is a section. */
function moveSections(lines: Line[]): void {
  const rows = lines.filter(({ more, section }) => more.length > 0 && !section);
  if (new Set(rows.map(({ words }) => words)).size > rows.length * 0.6) return;
  for (const row of rows) Object.assign(row, { section: row.words, words: row.more.shift() });
}

export function readLines(rows: string[], decimals: number): Line[] {
  const key = keyIn(rows.filter(({ length }) => length <= LONGEST).join('\n'));
  const unnumber = numberingOf(rows);
  const lines: Line[] = [];
  let gap = 0;
  let started = false;
  for (const row of rows) {
    if (!/[\p{L}\p{N}]/u.test(row)) {
      gap += 1;
      continue;
    }
    const line = { ...readLine(row.trim(), decimals, key, unnumber), gap };
    const title = line.kind === 'dish' ? isDatedTitle(line, decimals) : isTitle(line.words);
    if (!started && title && line.kind !== 'heading') line.kind = 'note';
    started ||= line.kind === 'dish' || line.kind === 'heading';
    lines.push(line);
    gap = 0;
  }
  moveSections(lines);
  return lines;
}
