import { api, distanceMeters, NEARBY_METERS, type Geocoded, type Position } from '@food/core';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database';
import { read } from '../../../http/endpoint';
import { cutPage, readCursor } from '../../../http/paging';
import { findCity } from '../city-choice';
import { gazetteer, type Gazetteer, type TownMatch } from '../gazetteer';
import { countryName } from '../gazetteer/countries';
import { pinOf } from '../pin';
import { addressAt } from './near-address';
import { withoutUnit, wordsOf } from './street-words';
import { findStreets, type Candidate, type StreetCandidate } from './streets';
import { TypedTowns } from './typed-town';

const TOWNS_SEARCHED = 20;
const TOWNS_LISTED = 5;
/** A part without letters, or one such as "21 A". */
const NUMBER = /^\P{L}*(\d ?[a-z])?$/iu;

function townPlace({ town, city }: Pick<TownMatch, 'town' | 'city'>): Geocoded {
  const { lat, lon, country } = town;
  const parts = [town.name, city.id !== town.id && city.name, town.region, countryName(country)];
  return {
    label: parts.filter(Boolean).join(', '),
    precision: 'town',
    lat,
    lon,
    address: '',
    city: city.name,
    cityId: city.id,
    country,
    countryName: countryName(country),
  };
}

/** "Porto Portugal" and "Portland ME" as a name and what qualifies it. */
function splitQualifier(towns: Gazetteer, text: string): [name: string, qualifier: string] | null {
  const words = text.split(/\s+/);
  const cut = words.findIndex((_, at) => {
    const end = words.slice(at).join(' ');
    return at > 0 && (/^[a-z]{2}$/i.test(end) || towns.countryCode(end) !== null);
  });
  return cut < 0 ? null : [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
}

/** Towns by name, narrowed by a state or a country among `qualifiers` where that leaves any. */
function findTowns(
  towns: Gazetteer,
  [name = '', ...qualifiers]: string[],
  near: Position | null,
): Candidate[] {
  const matches = towns.search(name, { limit: TOWNS_SEARCHED, near });
  const split = matches.length === 0 && splitQualifier(towns, name);
  if (split) return findTowns(towns, [...split, ...qualifiers], near);
  const qualified = matches.filter(({ town }) =>
    qualifiers.some(
      (text) => town.region === text.toUpperCase() || town.country === towns.countryCode(text),
    ),
  );
  return (qualified.length > 0 ? qualified : matches)
    .slice(0, TOWNS_LISTED)
    .map((match) => ({ place: townPlace(match), whole: match.whole, cost: Number(!match.whole) }));
}

/** Whole words and whole names first; within each, what is in reach, then exact houses, then the nearer. */
function ranked(candidates: Candidate[], near: Position | null): Geocoded[] {
  const keyed = candidates.map(({ place, whole, cost }) => {
    const meters = near ? distanceMeters(near, place) : 0;
    const reach = Math.floor(meters / NEARBY_METERS);
    const key = [
      Number(!whole),
      Math.floor(cost),
      reach,
      cost,
      Number(place.precision !== 'address'),
      meters,
    ];
    return { place, key };
  });
  return keyed
    .sort(
      (one, other) => one.key.map((value, at) => value - (other.key[at] ?? 0)).find(Boolean) ?? 0,
    )
    .map(({ place }) => place);
}

/** Reads "street and number, town, state or country", where any part or comma may be missing. */
async function geocode(db: Db, text: string, near: Position | null): Promise<Geocoded[]> {
  const towns = await gazetteer();
  const [first = '', ...rest] = text
    .split(/[,，、،]/)
    .map((part) => part.trim())
    .filter((part) => !NUMBER.test(part));
  const later = rest.map((part) => part.replace(/[\d-]{3,}/g, '').trim());
  const asTown = findTowns(towns, [first, ...later], near);
  const townsAfter = findTowns(towns, later, near);
  const typedTowns = new TypedTowns(towns, near);
  const preferredCityIds = townsAfter.map(({ place }) => place.cityId);
  const streetsFor = (address: string): Promise<StreetCandidate[]> =>
    findStreets(db, { typed: wordsOf(address), near, towns: typedTowns, preferredCityIds });
  // Some mapped numbers include their floor or suite, so the whole text is tried first.
  const asTyped = await streetsFor(text);
  const hasHouse = asTyped.some(
    ({ place, elsewhere }) => place.precision === 'address' && elsewhere.length === 0,
  );
  const house = withoutUnit(text);
  const streets = hasHouse || house === text ? asTyped : await streetsFor(house);

  const fitting = streets.filter(({ elsewhere }) => elsewhere.length === 0);
  if (fitting.length > 0 || asTown.some(({ whole }) => whole))
    return ranked([...asTown, ...fitting], near);
  // With no such street there, the named town is a better answer than that street elsewhere.
  const strayName = streets[0]?.elsewhere.at(-1)?.join(' ') ?? '';
  const named = later.length > 0 ? townsAfter : findTowns(towns, [strayName], near);
  return [
    ...ranked(
      named.filter(({ whole }) => whole),
      near,
    ),
    ...ranked([...asTown, ...streets], near),
  ];
}

const rankKey = z.tuple([z.int().min(0)]);

export const geocodeEndpoints = [
  read(api.geocode, async ({ db, viewer: { homeCityId } }, { query }) => {
    const near =
      pinOf(query) ?? (homeCityId ? pinOf((await findCity(db, homeCityId)) ?? {}) : null);
    const places = await geocode(db, query.q ?? '', near);
    const [start] = readCursor(query.cursor, rankKey, [0]);
    return cutPage(places.slice(start), query.limit, () => [start + query.limit]);
  }),

  read(api.reverseGeocode, async ({ db }, { query }) => {
    const city = (await gazetteer()).closestTo(query);
    return (await addressAt(db, query)) ?? townPlace({ town: city, city });
  }),
];
