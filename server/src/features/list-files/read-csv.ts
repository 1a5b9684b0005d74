import { hasHeader, readTable } from '../../domain/brought-files';
import { columnsOf, isHeader, type Column } from './columns';
import { LINK } from './links';
import {
  MAX_ENTRIES_READ,
  placeFrom,
  positionFrom,
  type BroughtPlace,
  type Entries,
} from './place';

/** The apostrophe that keeps a spreadsheet from reading a cell as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;

const isTakeoutRow = (cells: string[]): boolean =>
  /^https?:/i.test(cells[2] ?? '') && !LINK.test(cells[0] ?? '');

function placeOf(
  columns: (Column | undefined)[],
  header: string[],
  row: string[],
): BroughtPlace | null {
  const cells = row.map((cell) => cell.replace(FORMULA_GUARD, ''));
  const first = (column: Column): string => cells[columns.indexOf(column)] ?? '';
  // A column of the diner's own, or a second one of a kind, is kept in the note.
  const notes = cells.map((cell, at) => {
    const column = columns[at];
    if (cell === '' || column === 'note') return cell;
    if (column && columns.indexOf(column) === at) return '';
    return header[at] ? `${header[at]}: ${cell}` : cell;
  });
  return placeFrom({
    name: first('name'),
    notes,
    address: first('address'),
    city: first('city'),
    position: positionFrom(first('lat'), first('lon')),
    link: first('link'),
  });
}

export interface CsvPlaces {
  entries: Entries;
  /** It has more than names, so it is not some other table that happens to have a "Name". */
  located: boolean;
}

/** Null for text that is not a table with a header. */
export function readCsv(text: string): CsvPlaces | null {
  if (hasHeader(text, isHeader)) {
    const { header: given, rows, titles } = readTable(text, isHeader, MAX_ENTRIES_READ + 1);
    const header = given ?? [];
    const columns = columnsOf(header);
    // One word, such as "Restaurant", may be a line in the middle of a pasted list.
    if (header.length === 1 && titles.length > 1) return null;
    const entries = rows
      .filter((row) => row.join() !== header.join())
      .map((row) => placeOf(columns, header, header.length === 1 ? [row.join(', ')] : row));
    return { entries, located: columns.includes('link') || columns.includes('lat') };
  }
  if (!hasHeader(text, isTakeoutRow)) return null;
  // Takeout's columns under headings that we do not know, or under none.
  const { header, rows } = readTable(text, isTakeoutRow, MAX_ENTRIES_READ);
  const entries = [header ?? [], ...rows];
  if (entries.filter(isTakeoutRow).length * 2 < entries.length) return null;
  return {
    entries: entries.map((row) => placeOf(['name', 'note', 'link'], [], row)),
    located: true,
  };
}
