import { api, distanceMeters, DUPLICATE_METERS, nameKey, venueDietary } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { only, type Db } from '../../platform/db/database';
import { venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { preparedWrite } from '../../http/endpoint';
import { conflict } from '../../http/refusal';
import { attachMedia } from '../../domain/media/attach';
import { chooseCity, keepCities } from './city-choice';
import { cheapest } from './collections';
import { pinOf, type MaybePinned } from './pin';
import { announce, savedVenue } from './stored-venue';

type Located = MaybePinned & { cityId: string };

/** How far apart two venues of one name are, or Infinity if they are different places. */
function twinDistance(one: Located, other: Located): number {
  const [from, to] = [pinOf(one), pinOf(other)];
  if (!from || !to) return one.cityId === other.cityId ? DUPLICATE_METERS + 1 : Infinity;
  const distance = distanceMeters(from, to);
  return distance <= DUPLICATE_METERS ? distance : Infinity;
}

async function refuseTwin(db: Db, venue: Located & { nameKey: string }): Promise<void> {
  // Two diners who add one name at once take turns, so the second sees the first's venue.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${venue.nameKey}, 0))`);
  const { id, name, lat, lon, cityId } = venues;
  const namesakes = await db
    .select({ id, name, lat, lon, cityId })
    .from(venues)
    .where(and(eq(venues.nameKey, venue.nameKey), venueVisible(id)));
  const twin = cheapest(namesakes, (other) => twinDistance(venue, other));
  if (twin)
    throw conflict('already_listed', `${twin.name} is already listed.`, { venueId: twin.id });
}

export const addVenue = preparedWrite(
  api.createVenue,
  ({ db }, { body }) => chooseCity(db, body),
  async (writing, { body }, city) => {
    const { db, viewer, now } = writing;
    const draft = {
      name: body.name,
      nameKey: nameKey(body.name),
      kind: body.kind,
      ...pinOf(body),
      address: body.address,
      cityId: city.id,
      cuisines: body.cuisines,
      dietary: venueDietary(body.dietary ?? []),
      photoPaths: [...new Set(body.photoPaths)],
      createdBy: viewer.id,
      createdAt: now,
    };
    if (!body.differentPlace) await refuseTwin(db, draft);
    await keepCities(db, [city]);
    const venue = only(await db.insert(venues).values(draft).returning());
    await attachMedia(writing, { venueId: venue.id }, venue.photoPaths, 'photoPaths');
    await announce(writing, venue.id);
    return savedVenue(writing, venue);
  },
);
