import {
  api,
  nameKey,
  venueDietary,
  type DietaryFlag,
  type DietarySource,
  type SavedVenue,
} from '@food/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import { preparedWrite, write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, invalid } from '../../http/refusal';
import { attachMedia } from '../../domain/media/attach';
import { chooseCity, inReach, keepCities } from './city-choice';
import { gazetteer } from './gazetteer';
import { pinOf } from './pin';
import {
  announce,
  assertMayEdit,
  cityOfVenue,
  lockVenue,
  savedVenue,
  type VenueRow,
} from './stored-venue';

/** How far from its city's centre a diner may pin a venue. */
const PIN_RANGE_METERS = 50_000;

/** A moderator's word is not the owner's, so a flag that they add stays unconfirmed. */
function dietarySourceAfter(
  { viewer }: Writing,
  venue: VenueRow,
  flags: DietaryFlag[],
): DietarySource {
  if (venue.ownerId === viewer.id) return 'owner';
  return flags.every((flag) => venue.dietary.includes(flag)) ? venue.dietarySource : 'diner';
}

async function save(writing: Writing, id: string, changes: Partial<VenueRow>): Promise<SavedVenue> {
  const venue = only(
    await writing.db.update(venues).set(changes).where(eq(venues.id, id)).returning(),
  );
  await announce(writing, id);
  return savedVenue(writing, venue);
}

export const editVenue = preparedWrite(
  api.editVenue,
  gazetteer,
  async (writing, { params, body }) => {
    const { db, now } = writing;
    const venue = await lockVenue(writing, params.id);
    assertMayEdit(writing, venue);
    const { name, kind, lat, lon, address, cuisines, photoPaths } = body;
    const changes: Partial<VenueRow> = { name, kind, lat, lon, address, cuisines, editedAt: now };
    if (name) changes.nameKey = nameKey(name);
    if (body.dietary) {
      changes.dietary = venueDietary(body.dietary);
      changes.dietarySource = dietarySourceAfter(writing, venue, changes.dietary);
    }
    if (photoPaths) {
      changes.photoPaths = [...new Set(photoPaths)];
      await attachMedia(writing, { venueId: venue.id }, changes.photoPaths, 'photoPaths');
    }
    if (body.city ?? body.cityId ?? body.country ?? pinOf(body)) {
      const current = await cityOfVenue(db, venue);
      const { city = current.name, country = current.country } = body;
      const stays = city === current.name && country === current.country;
      const chosen = await chooseCity(db, {
        ...pinOf(lat === undefined ? venue : body),
        city,
        country,
        cityId: body.cityId ?? (stays ? current.id : undefined),
      });
      await keepCities(db, [chosen]);
      changes.cityId = chosen.id;
    }
    return save(writing, venue.id, changes);
  },
);

export const fillVenueGaps = write(api.fillVenueGaps, async (writing, { params, body }) => {
  const venue = await lockVenue(writing, params.id);
  if (venue.ownerId) throw forbidden('This place has an owner, who keeps its details.');
  const pin = pinOf(body);
  if (body.cuisines && venue.cuisines.length > 0) {
    throw conflict('already_filled', 'Someone has already given this place its cuisines.');
  }
  if (pin) {
    if (pinOf(venue)) throw conflict('already_filled', 'Someone has already pinned this place.');
    const city = await cityOfVenue(writing.db, venue);
    if (!inReach(city, pin, PIN_RANGE_METERS)) {
      throw invalid({ lat: `That spot is far from ${city.name}, where this place is listed.` });
    }
    if (!pinOf(city)) await writing.db.update(cities).set(pin).where(eq(cities.id, city.id));
  }
  return save(writing, venue.id, { ...pin, cuisines: body.cuisines });
});
