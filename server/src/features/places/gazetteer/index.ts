import { distanceMeters, fold, nameKey, NEARBY_METERS, type Position } from '@food/core';
import { cityOfPosition, cityOfTown, closestTown } from './city-limits';
import { indexCountries } from './countries';
import { NameIndex, type NameHit } from './name-index';
import { TownTable, type Town } from './town-table';

export type { Town };

export interface TownMatch {
  /** The place that bears the name. */
  town: Town;
  /** The same place, or the city that it is a neighbourhood of. */
  city: Town;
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
  private readonly indexes = new Map<string, Promise<NameIndex>>();
  private countryCodes?: Map<string, string>;

  constructor(private readonly table: TownTable) {}

  /** The ISO code of a country given by its code or its English name. */
  countryCode(text: string): string | null {
    this.countryCodes ??= indexCountries(this.table.countries.keys());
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
    const [row] = this.table.largestFirst(country);
    return row === undefined ? null : this.table.town(row);
  }

  /** Towns by any of their names or its start: whole names, large towns and near ones first. */
  async search(
    text: string,
    { limit, country, near, wholeOnly }: TownSearch,
  ): Promise<TownMatch[]> {
    const prefix = fold(text);
    if (!prefix) return [];
    const hits: { hit: NameHit; weight: number }[] = [];
    for (const index of await this.indexesOf(country)) {
      for (const hit of index.find(prefix, wholeOnly ? 0 : completionsOf(prefix))) {
        hits.push({ hit, weight: this.weigh(hit, near) });
      }
    }
    const matches = new Map<number, TownMatch>();
    for (const { hit } of hits.sort((a, b) => b.weight - a.weight)) {
      const { row, whole } = hit;
      if (matches.size === limit) break;
      if (matches.has(row)) continue;
      const town = this.table.town(row);
      matches.set(row, { town, city: cityOfTown(this.table, town), whole });
    }
    return [...matches.values()];
  }

  /** Indexes one country's names, or all, on first use. */
  async indexesOf(only?: string): Promise<NameIndex[]> {
    const built: NameIndex[] = [];
    for (const country of only ? [only] : this.table.countries.keys()) {
      const index = this.indexes.get(country) ?? NameIndex.build(this.table, country);
      this.indexes.set(country, index);
      built.push(await index);
    }
    return built;
  }

  private weigh({ row, whole, own }: NameHit, near?: Position | null): number {
    const dot = this.table.dot(row);
    const far = near ? Math.log10(1 + distanceMeters(near, dot) / NEARBY_METERS) : 0;
    const name = (whole ? WHOLE_NAME_WEIGHT : 0) + (own ? OWN_NAME_WEIGHT : 0);
    return Math.log10(dot.population + 1) + name - NEARNESS_WEIGHT * far;
  }
}

let shared: Promise<Gazetteer> | undefined;

/** The process's one gazetteer, read on first use. */
export function gazetteer(): Promise<Gazetteer> {
  return (shared ??= TownTable.load().then((table) => new Gazetteer(table)));
}
