import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unreadable } from './text';

/** The first wins a tie: a comma is the likeliest to be part of a name or a price. */
const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLED_ROWS = 50;
/** A header is looked for this far down, under any titles. */
const TITLE_ROWS = 10;
/** Excel's way of naming the separator. */
const SEPARATOR_LINE = /^"?sep=.?"?[\r\n]+/i;

export interface Table {
  separator: string;
  /** The filled rows above the header. */
  titles: string[][];
  header: string[] | null;
  /** Trimmed cells. A row may be shorter or longer than the header, and none is empty. */
  rows: string[][];
}

function filledRows(text: string, delimiter: string, more: Options): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    ...more,
  }).map((cells) => cells.map((cell) => cell.trim()));
}

function sample(text: string, separator: string): string[][] {
  return filledRows(text, separator, { to: SAMPLED_ROWS, skip_records_with_error: true });
}

/** How many rows share the commonest width above one cell. */
function evenRows(rows: string[][]): number {
  const counts = new Map<number, number>();
  for (const { length } of rows) if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  return Math.max(0, ...counts.values());
}

/**
 * Reads CSV as spreadsheets save it: with any usual separator, titles above the header and empty
 * rows. The separator is the one that gives a header, or else the most rows of one width.
 * `maxRows` stops the reading early, so pass one more than the limit.
 */
export function readTable(
  text: string,
  isHeader: (cells: string[]) => boolean,
  maxRows?: number,
): Table {
  const content = text.replace(SEPARATOR_LINE, '');
  const headerAt = (rows: string[][]): number => rows.slice(0, TITLE_ROWS).findIndex(isHeader);
  const { separator, at } = SEPARATORS.map((candidate) => {
    const rows = sample(content, candidate);
    const index = headerAt(rows);
    const headerWidth = rows[index]?.length ?? 0;
    return { separator: candidate, at: index, fit: headerWidth * SAMPLED_ROWS + evenRows(rows) };
  }).reduce((best, other) => (other.fit > best.fit ? other : best));
  try {
    const rows = filledRows(content, separator, { to: maxRows && maxRows + at + 1 });
    const titles = rows.slice(0, Math.max(at, 0));
    return { separator, titles, header: rows[at] ?? null, rows: rows.slice(at + 1) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable('A quotation mark in this file is never closed. Close or remove it.');
  }
}

/** Whether the text has a header, without reading all of it. */
export function hasHeader(text: string, isHeader: (cells: string[]) => boolean): boolean {
  return SEPARATORS.some((separator) =>
    sample(text, separator).slice(0, TITLE_ROWS).some(isHeader),
  );
}
