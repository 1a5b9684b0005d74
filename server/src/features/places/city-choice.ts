import { hash } from 'node:crypto';
import { distanceMeters, nameKey, NEARBY_METERS, type Position } from '@food/core';
import { eq, like } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { cities } from '../../platform/db/schema';
import { invalid } from '../../http/refusal';
import { gazetteer, type Town } from './gazetteer';
import { pinOf, type MaybePinned } from './pin';

export type CityRow = typeof cities.$inferSelect;

export function cityRowOf({ id, name, region, country, lat, lon, timeZone }: Town): CityRow {
  return { id, name, region, country, lat, lon, timeZone };
}

/** A city that is in use, or else one of the gazetteer's. */
export async function findCity(db: Db, id: string): Promise<CityRow | null> {
  const [stored] = await db.select().from(cities).where(eq(cities.id, id));
  if (stored) return stored;
  const town = (await gazetteer()).byId(id);
  return town && cityRowOf(town);
}

export async function keepCities(db: Db, rows: CityRow[]): Promise<void> {
  for (const row of rows) await db.insert(cities).values(row).onConflictDoNothing();
}

/** Whether a pin can belong to a place. Either may lack a position, and then nothing speaks against it. */
export function inReach(place: MaybePinned, pin: Position | null, meters = NEARBY_METERS): boolean {
  const centre = pinOf(place);
  return !centre || !pin || distanceMeters(centre, pin) <= meters;
}

export interface StatedPlace extends MaybePinned {
  city: string;
  cityId?: string;
  country: string;
}

/** Whether a diner named this city, which the gazetteer lacks. */
export function isUnlisted({ id }: { id: string }): boolean {
  return /^[A-Z]{2}-/.test(id);
}

const NAMESAKES = 20;

/**
 * The city of a venue: the stated one if the pin agrees, else the one that the pin lies in. A town
 * that the gazetteer lacks becomes a city of its own, unless it is one typo from a known one.
 */
export async function chooseCity(db: Db, stated: StatedPlace): Promise<CityRow> {
  const towns = await gazetteer();
  const country = towns.countryCode(stated.country);
  const largest = country && towns.largestIn(country);
  if (!largest) throw invalid({ country: "Give the country's name, or its two-letter code." });
  const pin = pinOf(stated);
  const picked = stated.cityId ? await findCity(db, stated.cityId) : null;
  if (picked && inReach(picked, pin)) return picked;

  // "Portland, OR" and "Porto, Portugal" name the town first.
  const name = stated.city.split(/(?<=.),/)[0] ?? stated.city;
  const search = { limit: NAMESAKES, country, near: pin, wholeOnly: true };
  const namesakes = towns.search(name, search);
  const agreeing = namesakes.filter(({ town }) => inReach(town, pin));
  const region = stated.city
    .slice(name.length + 1)
    .trim()
    .toUpperCase();
  const named = agreeing.find(({ town }) => town.region === region) ?? agreeing[0];
  const known = named?.city ?? (pin && towns.cityAt(pin));
  if (known) return cityRowOf(known);
  // By name, since the id of a stored one may come from an earlier folding.
  const unlisted = await db
    .select()
    .from(cities)
    .where(like(cities.id, `${country}-%`));
  const stored = unlisted.find((city) => nameKey(city.name) === nameKey(name));
  const meant = pin ? null : towns.meantBy(name, country);
  if (meant) {
    const city = `Did you mean ${meant.town.name}? If not, pin the place or give the nearest town.`;
    throw invalid({ city });
  }
  return {
    id: stored?.id ?? `${country}-${hash('sha256', nameKey(name)).slice(0, 16)}`,
    name,
    region: null,
    country,
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    timeZone: (pin ? towns.closestTo(pin) : largest).timeZone,
  };
}
