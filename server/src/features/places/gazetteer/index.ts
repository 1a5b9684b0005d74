import { readFile } from 'node:fs/promises';
import { distanceMeters, fold, nameKey, NEARBY_METERS, type Position } from '@food/core';
import { withinOneTypo } from '../typos';
import { cityLocator, cityOfPosition, cityOfTown, closestTown } from './city-limits';
import { indexCountries } from './countries';
import { townFile, type Contents } from './files';
import { NameIndex, type NameHit } from './name-index';
import { TownTable, type Town } from './town-table';

export type { Town };

export interface TownMatch {
  /** The place that bears the name. */
  town: Town;
  /** The same place, or the city that it is a neighbourhood of. */
  city: Town;
  /** The name that was found, which may be a translation or a former one. */
  name: string;
  whole: boolean;
}

export interface TownSearch {
  limit: number;
  country?: string;
  near?: Position | null;
  /** Leaves out names that only start with the text. */
  wholeOnly?: boolean;
}

// A town's weight is in powers of ten of its population, and so are these.
const WHOLE_NAME_WEIGHT = 2;
const OWN_NAME_WEIGHT = 1.5;
const NEARNESS_WEIGHT = 1.5;

/** How many of a country's largest towns a prefix may complete to: a letter starts 90,000 names. */
function completionsOf(prefix: string): number {
  return 4 ** Math.min(prefix.length + 1, 5);
}

/** The world's towns, from GeoNames (CC BY 4.0). */
export class Gazetteer {
  private countryCodes?: Map<string, string>;

  private constructor(
    private readonly table: TownTable,
    private readonly names: NameIndex,
    private readonly largest: Contents['largest'],
  ) {}

  static async load(): Promise<Gazetteer> {
    const contents = JSON.parse(await readFile(townFile('contents'), 'utf8')) as Contents;
    const names = await NameIndex.load(contents.nameRanges);
    return new Gazetteer(await TownTable.load(), names, contents.largest);
  }

  /** The ISO code of a country given by its code or its English name. */
  countryCode(text: string): string | null {
    this.countryCodes ??= indexCountries(Object.keys(this.largest));
    return this.countryCodes.get(nameKey(text)) ?? null;
  }

  byId(id: string): Town | null {
    const row = this.table.rowOf(id);
    return row === null ? null : cityOfTown(this.table, this.table.town(row));
  }

  cityAt(position: Position): Town | null {
    return cityOfPosition(this.table, position);
  }

  /** The city at a position, or else the closest, however far away it is. */
  closestTo(position: Position): Town {
    return this.cityAt(position) ?? cityOfTown(this.table, closestTown(this.table, position));
  }

  /** The most populous town of a country. */
  largestIn(country: string): Town | null {
    const row = this.largest[country];
    return row === undefined ? null : this.table.town(row);
  }

  /** The same as `closestTo`, and much quicker for many positions close together. */
  locator(): (position: Position) => Town {
    const cityAt = cityLocator(this.table);
    return (position) => cityAt(position) ?? this.closestTo(position);
  }

  /** Towns by any of their names or its start: whole names, large towns and near ones first. */
  search(text: string, { limit, country, near, wholeOnly }: TownSearch): TownMatch[] {
    const prefix = fold(text);
    if (!prefix) return [];
    const hits = this.names.find(prefix, wholeOnly ? 0 : completionsOf(prefix), country);
    return this.best(hits, limit, near);
  }

  /** The likeliest of a country's towns whose name is one typo away from the text. */
  meantBy(text: string, country: string): TownMatch | null {
    const [match] = this.best(this.names.filter(country, withinOneTypo(fold(text))), 1);
    return match ?? null;
  }

  private best(hits: Iterable<NameHit>, limit: number, near?: Position | null): TownMatch[] {
    const weighed = Array.from(hits, (hit) => ({ hit, weight: this.weigh(hit, near) }));
    const matches = new Map<number, TownMatch>();
    for (const { hit } of weighed.sort((a, b) => b.weight - a.weight)) {
      const { row, whole, rank } = hit;
      if (matches.size === limit) break;
      if (matches.has(row)) continue;
      const town = this.table.town(row);
      const name = this.table.name(row, rank);
      matches.set(row, { town, city: cityOfTown(this.table, town), name, whole });
    }
    return [...matches.values()];
  }

  private weigh({ row, whole, rank }: NameHit, near?: Position | null): number {
    const dot = this.table.dot(row);
    const far = near ? Math.log10(1 + distanceMeters(near, dot) / NEARBY_METERS) : 0;
    const name = (whole ? WHOLE_NAME_WEIGHT : 0) + (rank === 0 ? OWN_NAME_WEIGHT : 0);
    return Math.log10(dot.population + 1) + name - NEARNESS_WEIGHT * far;
  }
}

let shared: Promise<Gazetteer> | undefined;

/** The process's one gazetteer, read on first use. */
export function gazetteer(): Promise<Gazetteer> {
  return (shared ??= Gazetteer.load());
}
