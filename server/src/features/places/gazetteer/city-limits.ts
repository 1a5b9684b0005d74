import { distanceMeters, NEARBY_METERS, type Position } from '@food/core';
import { cheapest, remembered } from '../collections';
import type { Dot, Town, TownTable } from './town-table';

// GeoNames has no borders, so a town is taken as a disc that holds its people at this density.
const PEOPLE_PER_SQUARE_KM = 4000;
const SMALLEST_POPULATION = 500;
const WIDEST_REACH_METERS = 45_000;
/** How many times larger a city is than a place that counts as part of it. */
const PARENT_RATIO = 3;
/** A subdivision of a city's own administrative area may lie a little outside its disc. */
const SUBDIVISION_SLACK = 1.25;

/** Positions in a square of this many degrees share one short list of towns. */
const SQUARE_DEGREES = 0.01;
/** No position in such a square is further from its middle. */
const SQUARE_METERS = 800;

type Towns = Pick<TownTable, 'around' | 'town'>;

function reachMeters(population: number): number {
  const area = Math.max(population, SMALLEST_POPULATION) / PEOPLE_PER_SQUARE_KM;
  return 1000 * Math.sqrt(area / Math.PI);
}

/** Under 1 inside the town's disc, and growing with the distance from its centre. */
function remoteness(dot: Dot | Town, position: Position): number {
  return distanceMeters(dot, position) / reachMeters(dot.population);
}

/** The towns, largest first, that dwarf `town` and whose disc, times `slack`, holds `position`. */
function giantsOver(table: Towns, town: Town, position: Position, slack = 1): Town[] {
  return table
    .around(position, WIDEST_REACH_METERS)
    .filter((dot) => dot.population > town.population * PARENT_RATIO)
    .filter((dot) => remoteness(dot, position) <= slack)
    .sort((a, b) => b.population - a.population)
    .map((dot) => table.town(dot.row))
    .filter((giant) => !giant.section && giant.country === town.country);
}

/** The place that is no section and that has the best claim on `position`. */
function strongest(table: Towns, position: Position, country?: string): Town | null {
  const claims = table
    .around(position, WIDEST_REACH_METERS)
    .map((dot) => ({ dot, cost: remoteness(dot, position) }))
    .filter(({ dot, cost }) => cost <= 1 || distanceMeters(dot, position) <= NEARBY_METERS)
    .sort((a, b) => a.cost - b.cost);
  for (const { dot } of claims) {
    const town = table.town(dot.row);
    if (!town.section && town.country === (country ?? town.country)) return town;
  }
  return null;
}

/** The city that a neighbourhood or borough is part of; any other town is its own city. */
export function cityOfTown(table: TownTable, town: Town): Town {
  const parent = giantsOver(table, town, town, SUBDIVISION_SLACK).find(
    (giant) =>
      giant.areas.every((area, level) => area === town.areas[level]) &&
      (town.areas.length > giant.areas.length || remoteness(giant, town) <= 1),
  );
  if (parent) return parent;
  const host = town.section ? strongest(table, town, town.country) : null;
  return host ? cityOfTown(table, host) : town;
}

function townOfPosition(table: Towns, position: Position): Town | null {
  const local = strongest(table, position);
  if (!local) return null;
  const giant = giantsOver(table, local, position).find(({ areas }) => areas[0] === local.areas[0]);
  return giant ?? local;
}

/** The city in which a position lies, or null far from any town. */
export function cityOfPosition(table: TownTable, position: Position): Town | null {
  const town = townOfPosition(table, position);
  return town && cityOfTown(table, town);
}

/** The towns that can decide the city of some position in the square around `middle`. */
function shortList(table: TownTable, middle: Position): Towns {
  const local = strongest(table, middle);
  const furthest = local ? distanceMeters(local, middle) + SQUARE_METERS : Infinity;
  if (!local || furthest > NEARBY_METERS) return table;
  const toBeat = Math.max(1, furthest / reachMeters(local.population));
  const dots = table
    .around(middle, WIDEST_REACH_METERS)
    .filter(
      (dot) => distanceMeters(dot, middle) - SQUARE_METERS <= toBeat * reachMeters(dot.population),
    );
  const towns = new Map<number, Town>();
  return { around: () => dots, town: (row) => remembered(towns, row, () => table.town(row)) };
}

/** `cityOfPosition` for many positions, which remembers what neighbours have in common. */
export function cityLocator(table: TownTable): (position: Position) => Town | null {
  const squares = new Map<string, Towns>();
  const cities = new Map<string, Town>();
  const middleOf = (degrees: number): number =>
    (Math.floor(degrees / SQUARE_DEGREES) + 0.5) * SQUARE_DEGREES;
  return (position) => {
    const middle = { lat: middleOf(position.lat), lon: middleOf(position.lon) };
    const near = remembered(squares, `${middle.lat} ${middle.lon}`, () => shortList(table, middle));
    const town = townOfPosition(near, position);
    return town && remembered(cities, town.id, () => cityOfTown(table, town));
  };
}

/** The closest town however far, which tells a remote place's country and time zone. */
export function closestTown(table: TownTable, position: Position): Town {
  for (let meters = WIDEST_REACH_METERS; ; meters *= 4) {
    const dot = cheapest(table.around(position, meters), (near) => distanceMeters(near, position));
    if (dot) return table.town(dot.row);
  }
}
