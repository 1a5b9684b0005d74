import { distanceMeters, NEARBY_METERS, type Position } from '@food/core';
import { cheapest } from '../collections';
import type { Dot, Town, TownTable } from './town-table';

// GeoNames has no borders, so a town is taken as a disc that holds its people at this density.
const PEOPLE_PER_SQUARE_KM = 4000;
const SMALLEST_POPULATION = 500;
const WIDEST_REACH_METERS = 45_000;
/** How many times larger a city is than a place that counts as part of it. */
const PARENT_RATIO = 3;
/** A subdivision of a city's own administrative area may lie a little outside its disc. */
const SUBDIVISION_SLACK = 1.25;

function reachMeters(population: number): number {
  const area = Math.max(population, SMALLEST_POPULATION) / PEOPLE_PER_SQUARE_KM;
  return 1000 * Math.sqrt(area / Math.PI);
}

/** Under 1 inside the town's disc, and growing with the distance from its centre. */
function remoteness(dot: Dot | Town, position: Position): number {
  return distanceMeters(dot, position) / reachMeters(dot.population);
}

/** The towns, largest first, that dwarf `town` and whose disc, times `slack`, holds `position`. */
function giantsOver(table: TownTable, town: Town, position: Position, slack = 1): Town[] {
  return table
    .around(position, WIDEST_REACH_METERS)
    .filter((dot) => dot.population > town.population * PARENT_RATIO)
    .filter((dot) => remoteness(dot, position) <= slack)
    .sort((a, b) => b.population - a.population)
    .map((dot) => table.town(dot.row))
    .filter((giant) => !giant.section && giant.country === town.country);
}

/** The place that is no section and that has the best claim on `position`. */
function strongest(table: TownTable, position: Position, country?: string): Town | null {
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

/** The city in which a position lies, or null far from any town. */
export function cityOfPosition(table: TownTable, position: Position): Town | null {
  const local = strongest(table, position);
  if (!local) return null;
  const giant = giantsOver(table, local, position).find(({ areas }) => areas[0] === local.areas[0]);
  return cityOfTown(table, giant ?? local);
}

/** The closest town however far, which tells a remote place's country and time zone. */
export function closestTown(table: TownTable, position: Position): Town {
  for (let meters = WIDEST_REACH_METERS; ; meters *= 4) {
    const dot = cheapest(table.around(position, meters), (near) => distanceMeters(near, position));
    if (dot) return table.town(dot.row);
  }
}
