import { api, fold, MAX_PAGE_SIZE, type City, type Position } from '@food/core';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { loadMe } from '../auth/me';
import { statement } from '../../platform/db/database';
import { cities, users, venues } from '../../platform/db/schema';
import { rankingIndex } from '../../domain/ranking';
import { preparedWrite, read, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { invalid } from '../../http/refusal';
import type { Context } from '../../platform/services';
import { findCity, isUnlisted, keepCities, type CityRow } from './city-choice';
import { gazetteer, type TownMatch } from './gazetteer';
import { countryName } from './gazetteer/countries';
import { pinOf } from './pin';

function cityOf(row: Omit<CityRow, 'timeZone'>, venueCount: number): City {
  return { ...row, countryName: countryName(row.country), venueCount };
}

const citiesById = statement((db) =>
  db
    .select()
    .from(cities)
    .where(sql`${cities.id} = any((select ${sql.placeholder('ids')}::text[])::text[])`),
);

/** The ranking index knows the counts, which SQL could get only by reading every venue. */
async function citiesWithVenues({ services, db }: Context): Promise<City[]> {
  const counts = new Map<string, number>();
  for (const { id, venues } of rankingIndex(services).cities.values()) {
    let count = 0;
    for (const { hidden, closedDown } of venues.values()) if (!hidden && !closedDown) count += 1;
    if (count > 0) counts.set(id, count);
  }
  const rows = await citiesById(db).execute({ ids: [...counts.keys()] });
  return rows.map((row) => cityOf(row, counts.get(row.id) ?? 0));
}

/**
 * Anyone can name a town that the gazetteer lacks. It is offered only to those who added a place
 * there or type its whole name, until a moderator has approved an owner in it.
 */
async function offered({ db, viewer }: Reading, inUse: City[], text = ''): Promise<City[]> {
  const unlisted = inUse.filter(isUnlisted).map(({ id }) => id);
  if (unlisted.length === 0) return inUse;
  const vouched = await db
    .selectDistinct({ id: venues.cityId })
    .from(venues)
    .where(
      and(
        inArray(venues.cityId, unlisted),
        or(eq(venues.createdBy, viewer.id), isNotNull(venues.ownerId)),
      ),
    );
  return inUse.filter(
    (city) =>
      !isUnlisted(city) ||
      vouched.some(({ id }) => id === city.id) ||
      fold(city.name) === fold(text),
  );
}

/** Why a city is listed whose own name is not what was typed. */
function foundBy({ town, city, name }: TownMatch, prefix: string): Partial<City> {
  if (fold(city.name).startsWith(prefix)) return {};
  return town.id === city.id ? { otherName: name } : { district: name };
}

/** Cities that have venues and start with the text, then the gazetteer's. */
async function searchCities(inUse: City[], text: string, near: Position | null): Promise<City[]> {
  const prefix = fold(text);
  const matches = (await gazetteer()).search(text, { limit: MAX_PAGE_SIZE, near });
  const counts = new Map(inUse.map(({ id, venueCount }) => [id, venueCount]));
  const found = [
    ...inUse
      .filter(({ name }) => prefix && fold(name).startsWith(prefix))
      .sort((one, other) => other.venueCount - one.venueCount),
    // A neighbourhood stands for its city only once its whole name is typed.
    ...matches
      .filter(({ town, city, whole }) => whole || town.id === city.id)
      .map((match) => ({
        ...cityOf(match.city, counts.get(match.city.id) ?? 0),
        ...foundBy(match, prefix),
      })),
  ];
  return found.filter((city, at) => found.findIndex(({ id }) => id === city.id) === at);
}

const cityKey = z.tuple([z.number(), z.string()]);

export const cityEndpoints = [
  read(api.listCities, async (reading, { query }) => {
    const inUse = await offered(reading, await citiesWithVenues(reading), query.q);
    const ranked = query.q
      ? (await searchCities(inUse, query.q, pinOf(query))).map((city, rank) => ({ city, rank }))
      : inUse.map((city) => ({ city, rank: -city.venueCount }));
    const [afterRank, afterId] = readCursor(query.cursor, cityKey, [-Infinity, '']);
    const rest = ranked
      .filter(({ city, rank }) => rank > afterRank || (rank === afterRank && city.id > afterId))
      .sort((one, other) => one.rank - other.rank || (one.city.id < other.city.id ? -1 : 1));
    const page = cutPage(rest, query.limit, ({ city, rank }) => [rank, city.id]);
    return { ...page, items: page.items.map(({ city }) => city) };
  }),

  preparedWrite(
    api.saveHomeCity,
    async ({ db }, { body }) => (body.cityId ? findCity(db, body.cityId) : null),
    async (writing, { body }, city) => {
      const { db, viewer } = writing;
      if (body.cityId && !city) throw invalid({ cityId: 'Choose a city from the list.' });
      await keepCities(db, city ? [city] : []);
      const homeCityId = city?.id ?? null;
      await db.update(users).set({ homeCityId }).where(eq(users.id, viewer.id));
      return loadMe(writing, viewer.id);
    },
  ),
];
