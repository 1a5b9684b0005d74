import { api, distanceMeters, type Geocoded, type Position } from '@food/core';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database';
import { read } from '../../../http/endpoint';
import { cutPage, readCursor } from '../../../http/paging';
import { findCity } from '../city-choice';
import { gazetteer, type TownMatch } from '../gazetteer';
import { countryName } from '../gazetteer/countries';
import { pinOf } from '../pin';
import { parseStreetQuery } from './street-terms';
import { addressAt, findStreets, type Candidate } from './streets';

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

/** Towns by name, narrowed by a state or a country among `qualifiers` where that leaves any. */
async function findTowns(
  name: string,
  qualifiers: string[],
  near: Position | null,
): Promise<Candidate[]> {
  const towns = await gazetteer();
  const matches = towns.search(name, { limit: TOWNS_SEARCHED, near });
  const qualified = matches.filter(({ town }) =>
    qualifiers.some(
      (text) => town.region === text.toUpperCase() || town.country === towns.countryCode(text),
    ),
  );
  return (qualified.length > 0 ? qualified : matches)
    .slice(0, TOWNS_LISTED)
    .map((match) => ({ place: townPlace(match), whole: match.whole }));
}

/** Whole words before prefixes; within each, nearer first, or without a position houses first. */
function ranked(candidates: Candidate[], near: Position | null): Geocoded[] {
  const cost = ({ place }: Candidate): number =>
    near ? distanceMeters(near, place) : Number(place.precision !== 'address');
  return candidates
    .toSorted((one, other) => Number(other.whole) - Number(one.whole) || cost(one) - cost(other))
    .map(({ place }) => place);
}

/** Reads "street and number, town, state or country", any of which may be missing. */
async function geocode(db: Db, text: string, near: Position | null): Promise<Geocoded[]> {
  const parts = text.split(/[,，、]/).map((part) => part.trim());
  const [first = '', ...later] = parts.filter((part) => !NUMBER.test(part));
  const numbers = parts.filter((part) => NUMBER.test(part));
  const [second = '', ...qualifiers] = later.map((part) => part.replace(/[\d-]{3,}/g, '').trim());

  const asTown = await findTowns(first, [second, ...qualifiers], near);
  const townsAfter = await findTowns(second, qualifiers, near);
  const cityIds = townsAfter.map(({ place }) => place.cityId);
  const query = parseStreetQuery([first, ...numbers].join(' '));
  const streets = query ? await findStreets(db, query, near, cityIds) : [];

  const inNamedTown = streets.filter(({ place }) => cityIds.includes(place.cityId));
  if (inNamedTown.length > 0) return ranked(inNamedTown, near);
  // With no such street there, the named town is a better answer than that street elsewhere.
  const namedTowns = asTown.some(({ whole }) => whole)
    ? []
    : townsAfter.filter(({ whole }) => whole);
  return [...ranked(namedTowns, near), ...ranked([...asTown, ...streets], near)];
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
