import { distanceMeters, line, TEXT_LIMITS, type Position } from '@food/core';
import { NEAR_ADDRESS_METERS, streetAddress } from '../address';
import { append } from '../collections';
import { degreesAround } from '../pin';
import type { Street } from './streets';
import type { VenueEntry } from './venue-entries';

const CELLS_PER_DEGREE = 400;
const METERS_PER_DEGREE = 111_000;
/** A house number says more than a street's name, so it wins from this much further away. */
const HOUSE_ADVANTAGE_METERS = 60;

const addressRule = line(TEXT_LIMITS.address);

interface Search {
  entry: VenueEntry;
  cost: number;
  /** Not yet checked. */
  address: string;
}

const cell = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);
const cellKey = (row: number, column: number): number => row * 400 * CELLS_PER_DEGREE + column;

function* cellsAround({ lat, lon }: Position): Generator<number> {
  const { north, east } = degreesAround(lat, NEAR_ADDRESS_METERS);
  for (let row = cell(lat - north); row <= cell(lat + north); row++) {
    for (let column = cell(lon - east); column <= cell(lon + east); column++)
      yield cellKey(row, column);
  }
}

/** Gives each venue without an address the closest one of the extract. */
export function findNearAddresses(entries: VenueEntry[], streets: Iterable<Street>): void {
  const searches = entries
    .filter(({ address }) => !address)
    .map((entry): Search => ({ entry, cost: Infinity, address: '' }));
  const byCell = new Map<number, Search[]>();
  for (const search of searches)
    for (const key of cellsAround(search.entry)) append(byCell, key, search);
  for (const street of streets) {
    for (const point of street.points) {
      for (const search of byCell.get(cellKey(cell(point.lat), cell(point.lon))) ?? []) {
        if (Math.abs(search.entry.lat - point.lat) * METERS_PER_DEGREE > search.cost) continue;
        const meters = distanceMeters(search.entry, point);
        const cost = meters + (point.number ? 0 : HOUSE_ADVANTAGE_METERS);
        if (meters > NEAR_ADDRESS_METERS || cost >= search.cost) continue;
        search.cost = cost;
        const [number = ''] = point.number.split(/[;,]/);
        search.address = streetAddress(point.street, number, street.city.country);
      }
    }
  }
  for (const { entry, address } of searches) {
    if (address) entry.nearAddress = addressRule.safeParse(address).data ?? null;
  }
}
