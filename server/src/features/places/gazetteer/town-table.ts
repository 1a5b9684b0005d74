import { readFile } from 'node:fs/promises';
import type { Position } from '@food/core';
import { degreesAround } from '../pin';
import {
  cellOf,
  NUMBER,
  NUMBERS_PER_TOWN,
  TEXT_COLUMNS,
  townFile,
  UNITS_PER_DEGREE,
} from './files';

/** A populated place of GeoNames, which may be a neighbourhood. */
export interface Town extends Position {
  id: string;
  name: string;
  country: string;
  /** Its state or province where that has a code in letters, as `CA` or `ENG`. */
  region: string | null;
  timeZone: string;
  population: number;
  /** The codes of its administrative areas, widest first. */
  areas: string[];
  /** GeoNames itself calls it a section of a larger place. */
  section: boolean;
}

/** Enough of a town to rank it without decoding its line. */
export interface Dot extends Position {
  row: number;
  population: number;
}

async function readIntegers(path: string): Promise<Int32Array> {
  const { buffer, byteOffset, length } = await readFile(path);
  return new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
}

/** The towns, kept as bytes: as objects they would double the heap that garbage collection walks. */
export class TownTable {
  private constructor(
    private readonly text: Buffer,
    private readonly numbers: Int32Array,
    private readonly cells: Int32Array,
  ) {}

  static async load(): Promise<TownTable> {
    return new TownTable(
      await readFile(townFile('text')),
      await readIntegers(townFile('numbers')),
      await readIntegers(townFile('cells')),
    );
  }

  private number(row: number, column: number): number {
    return this.numbers[row * NUMBERS_PER_TOWN + column] ?? 0;
  }

  private fields(row: number, limit: number): string[] {
    const start = this.number(row, NUMBER.textStart);
    return this.text.toString('utf8', start, this.text.indexOf('\n', start)).split('\t', limit);
  }

  dot(row: number): Dot {
    return {
      row,
      lat: this.number(row, NUMBER.lat) / UNITS_PER_DEGREE,
      lon: this.number(row, NUMBER.lon) / UNITS_PER_DEGREE,
      population: this.number(row, NUMBER.population),
    };
  }

  town(row: number): Town {
    const fields = this.fields(row, TEXT_COLUMNS.length + 1);
    const [country = '', areas = '', timeZone = '', feature, name = ''] = fields;
    const { lat, lon, population } = this.dot(row);
    return {
      id: String(this.number(row, NUMBER.id)),
      name,
      country,
      region: /^[A-Z]+(?=,)/.exec(areas)?.[0] ?? null,
      timeZone,
      lat,
      lon,
      population,
      areas: areas.split(',').filter(Boolean),
      section: feature === 'PPLX',
    };
  }

  /** One of a town's names, of which its own is number 0. */
  name(row: number, rank: number): string {
    return this.fields(row, TEXT_COLUMNS.length + rank + 1).at(-1) ?? '';
  }

  rowOf(id: string): number | null {
    if (!/^[1-9]\d*$/.test(id)) return null;
    const wanted = Number(id);
    for (let at = NUMBER.id; at < this.numbers.length; at += NUMBERS_PER_TOWN) {
      if (this.numbers[at] === wanted) return Math.floor(at / NUMBERS_PER_TOWN);
    }
    return null;
  }

  /** At least the towns in a square that reaches `meters` from `position` on each side. */
  around({ lat, lon }: Position, meters: number): Dot[] {
    const { north, east } = degreesAround(lat, meters);
    const dots: Dot[] = [];
    for (let y = Math.floor(lat - north); y <= lat + north; y++) {
      for (let x = Math.floor(lon - east); x <= lon + east; x++) {
        const cell = cellOf(y, x);
        const end = this.cells[cell + 1] ?? 0;
        for (let row = this.cells[cell] ?? 0; row < end; row++) {
          const away = Math.abs(this.number(row, NUMBER.lat) / UNITS_PER_DEGREE - lat);
          if (away <= north) dots.push(this.dot(row));
        }
      }
    }
    return dots;
  }
}
