import { packageFile } from '../../../paths';

/** Where the build leaves the towns, in a form that is searched without being parsed first. */
export const TOWNS_FOLDER = 'dist/towns';

export const TOWN_FILES = {
  /** A line of `TEXT_COLUMNS` for each town, then its names, its own first. */
  text: 'towns.tsv',
  /** The `NUMBER` columns of each town, as 32-bit integers. Towns are in the order of `cellOf`. */
  numbers: 'numbers.bin',
  /** The first row of each cell, as 32-bit integers. */
  cells: 'cells.bin',
  /** Lines of a folded name, its town's row, and its place among that town's names. */
  names: 'names.tsv',
  contents: 'contents.json',
};

export const TEXT_COLUMNS = ['country', 'areas', 'timeZone', 'feature'] as const;
export const NUMBER = { id: 0, lat: 1, lon: 2, population: 3, textStart: 4 };
export const NUMBERS_PER_TOWN = 5;
export const UNITS_PER_DEGREE = 1e5;
export const CELLS = 181 * 360;

export interface Contents {
  /** The row of each country's most populous town. */
  largest: Record<string, number>;
  /** By country and first letter, where those names lie in their file, largest towns first. */
  nameRanges: Record<string, Record<string, [from: number, to: number]>>;
}

/** The square of one degree in which a position lies. */
export function cellOf(lat: number, lon: number): number {
  return (Math.floor(lat) + 90) * 360 + ((Math.floor(lon) + 720) % 360);
}

export function townFile(name: keyof typeof TOWN_FILES): string {
  return packageFile(`${TOWNS_FOLDER}/${TOWN_FILES[name]}`);
}
