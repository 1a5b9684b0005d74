import { nameKey, RADIANS_PER_DEGREE, type Position } from '@food/core';
import { wholeName } from '../../domain/name-index/terms';
import type { IndexedVenue, VenueIndex } from '../../domain/ranking';
import { endsOf, namesOf, type Name } from './likeness';

type City = IndexedVenue['city'];

/** About 280 m of latitude. */
const CELL_DEGREES = 0.0025;
const CELLS_IN_A_ROW = 360 / CELL_DEGREES + 100;
const MOST_CELLS_EASTWARD = 10;
/** A word that more of a city's venues have says nothing about which is meant. */
const COMMON_WORD = 300;

const cellOf = ({ lat, lon }: Position): number =>
  Math.floor(lat / CELL_DEGREES) * CELLS_IN_A_ROW + Math.floor(lon / CELL_DEGREES);

function cellsAround(position: Position): number[] {
  const shrink = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const reach = Math.min(Math.ceil(1 / shrink), MOST_CELLS_EASTWARD);
  const middle = cellOf(position);
  return [-1, 0, 1].flatMap((north) =>
    Array.from({ length: 2 * reach + 1 }, (_, at) => middle + north * CELLS_IN_A_ROW + at - reach),
  );
}

function file<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/**
 * Lookups for one import. Each is built by one pass over the venues, so that the cost of an entry
 * depends neither on the number of venues nor on that of the other entries.
 */
export class Surroundings {
  private readonly index: VenueIndex;
  private readonly cells = new Map<number, IndexedVenue[]>();
  private readonly citiesByName = new Map<string, City[]>();
  private readonly wordsByCity = new Map<City, Map<string, IndexedVenue[]>>();
  private readonly names = new Map<IndexedVenue, Name[]>();

  constructor(index: VenueIndex, positions: Position[]) {
    this.index = index;
    for (const cell of positions.flatMap(cellsAround)) this.cells.set(cell, []);
    for (const city of index.cities.values()) {
      file(this.citiesByName, nameKey(city.name), city);
      if (positions.length === 0) continue;
      for (const venue of city.venues.values()) {
        if (venue.pin) this.cells.get(cellOf(venue.pin))?.push(venue);
      }
    }
  }

  namesOf(venue: IndexedVenue): Name[] {
    const names = this.names.get(venue) ?? namesOf(venue);
    this.names.set(venue, names);
    return names;
  }

  citiesCalled(name: string): City[] {
    return this.citiesByName.get(nameKey(name)) ?? [];
  }

  /** At least those within 250 m of one of the import's positions. */
  around(position: Position): IndexedVenue[] {
    return cellsAround(position).flatMap((cell) => this.cells.get(cell) ?? []);
  }

  /** Those that may have exactly this name, in any city. */
  called(name: string): readonly IndexedVenue[] {
    return this.index.venueWords.withName(wholeName(name));
  }

  /** Those of a city whose name may be like this one. */
  resembling(name: Name, city: City): IndexedVenue[] {
    const lists = this.wordsByCity.get(city) ?? this.fileWords(city);
    const sharing = [...name.words, ...endsOf(name.core)]
      .map((word) => lists.get(word) ?? [])
      .filter(({ length }) => length <= COMMON_WORD);
    return [lists.get(`=${name.core}`) ?? [], ...sharing].flat();
  }

  private fileWords(city: City): Map<string, IndexedVenue[]> {
    const lists = new Map<string, IndexedVenue[]>();
    for (const venue of city.venues.values()) {
      for (const { words, core } of this.namesOf(venue)) {
        if (core === '') continue;
        for (const word of [`=${core}`, ...words, ...endsOf(core)]) file(lists, word, venue);
      }
    }
    this.wordsByCity.set(city, lists);
    return lists;
  }
}
