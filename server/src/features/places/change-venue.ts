import { nameKey, VENUE_FACTS, webAddress, type FactSource, type VenueChanges } from '@food/core';
import { eq } from 'drizzle-orm';
import { hoursReadable } from '../../domain/hours';
import { settlePrices } from '../../domain/venues/prices';
import type { Writing } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import type { Db } from '../../platform/db/database';
import { venues } from '../../platform/db/schema';
import { chooseCity, inReach, keepCities, type CityRow } from './city-choice';
import { nearAddress } from './geocode/near-address';
import { pinOf } from './pin';
import { cityOfVenue, type VenueRow } from './stored-venue';

/** The venue's city after these changes. A pin that stays must lie in the city that was typed. */
export async function cityAfter(db: Db, venue: VenueRow, asked: VenueChanges): Promise<CityRow> {
  const current = await cityOfVenue(db, venue);
  if (!(asked.city ?? asked.cityId ?? asked.country ?? pinOf(asked))) return current;
  const { city = current.name, country = current.country } = asked;
  const stays = city === current.name && country === current.country;
  const named = { city, country, cityId: asked.cityId ?? (stays ? current.id : undefined) };
  const pin = pinOf(asked.lat === undefined ? venue : asked);
  const chosen = await chooseCity(db, { ...named, ...pin });
  const pinStays = pin?.lat === venue.lat && pin.lon === venue.lon;
  if (pinStays && named.cityId !== current.id && nameKey(chosen.name) !== nameKey(city)) {
    const meant = await chooseCity(db, named);
    if (!inReach(meant, pin)) {
      throw invalid({ city: `The pin is not in ${meant.name}. Move the pin, or remove it.` });
    }
  }
  return chosen;
}

export function refuseUnreadable(
  hours: string | null | undefined,
  country: string,
  now: Date,
): void {
  if (hours && !hoursReadable(hours, country, now)) {
    throw invalid({ hours: 'These hours cannot be read. Write them like "Mo-Fr 09:00-17:00".' });
  }
}

/** The facts among the changes, as columns, with `source` named for each. */
function factColumns(venue: VenueRow, asked: VenueChanges, source: FactSource): Partial<VenueRow> {
  const { cuisines, lat, lon, hours, wheelchair, outdoorSeating, priceBand, closedDown } = asked;
  const phone = asked.phone === '' ? null : asked.phone;
  const website = typeof asked.website === 'string' ? webAddress(asked.website) : asked.website;
  const facts = {
    cuisines,
    hours,
    phone,
    website,
    wheelchair,
    outdoorSeating,
    priceBand,
    closedDown,
  };
  const moves = lat !== undefined && (lat !== venue.lat || lon !== venue.lon);
  const stated = { ...facts, pin: moves ? lat : undefined };
  const factSources = { ...venue.factSources };
  for (const fact of VENUE_FACTS) {
    if (stated[fact] !== undefined) factSources[fact] = source;
  }
  // Without a stated band, the diners' counts again.
  if (priceBand === null) delete factSources.priceBand;
  return {
    ...facts,
    ...(cuisines && { cuisinesGuessed: false }),
    ...(moves
      ? { lat, lon, pinRough: lat !== null && asked.pinRough === true }
      : { pinRough: asked.pinRough }),
    factSources,
  };
}

/** Stores a locked venue's new details and facts. Its photos and dietary flags are the caller's. */
export async function changeVenue(
  writing: Writing,
  venue: VenueRow,
  city: CityRow,
  asked: VenueChanges,
  source: FactSource,
): Promise<void> {
  const { db, now } = writing;
  refuseUnreadable(asked.hours, city.country, now);
  if (city.id !== venue.cityId) await keepCities(db, [city]);
  const { name, kind, address } = asked;
  const relocated = asked.lat !== undefined || address !== undefined;
  const unaddressed =
    (address ?? venue.address) ? null : pinOf(asked.lat === undefined ? venue : asked);
  await db
    .update(venues)
    .set({
      name,
      nameKey: name && nameKey(name),
      kind,
      address,
      cityId: city.id,
      ...(relocated && { nearAddress: await nearAddress(db, unaddressed) }),
      ...factColumns(venue, asked, source),
      ...(source !== 'diner' && { editedAt: now }),
    })
    .where(eq(venues.id, venue.id));
  if (asked.priceBand === null) await settlePrices(writing, [venue.id]);
}
