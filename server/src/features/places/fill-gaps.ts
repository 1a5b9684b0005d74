import { api, DAILY_FILLS, FILLABLE_FACTS, type FillableFact, type Position } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt } from 'drizzle-orm';
import { hoursReadable } from '../../domain/hours';
import { write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, invalid, Refusal } from '../../http/refusal';
import { cities, venueFills } from '../../platform/db/schema';
import { changeVenue } from './change-venue';
import { inReach, type CityRow } from './city-choice';
import { pinOf } from './pin';
import { cityOfVenue, lockVenue, savedVenue } from './stored-venue';

/** How far from its city's centre a diner may pin a venue. */
const PIN_RANGE_METERS = 50_000;

const ALREADY: Record<FillableFact, string> = {
  cuisines: 'Someone has already given this place its cuisines.',
  pin: 'Someone has already pinned this place.',
  hours: 'Someone has already given this place its hours.',
};

async function noteGiver(
  { db, viewer, now }: Writing,
  venueId: string,
  facts: FillableFact[],
): Promise<void> {
  const today = and(
    eq(venueFills.authorId, viewer.id),
    gt(venueFills.createdAt, subHours(now, 24)),
  );
  if ((await db.$count(venueFills, today)) + facts.length > DAILY_FILLS) {
    const message = `You can fill in ${DAILY_FILLS} facts a day. Try again tomorrow.`;
    throw new Refusal(429, { code: 'fill_limit', message });
  }
  const giver = { authorId: viewer.id, createdAt: now };
  await db
    .insert(venueFills)
    .values(facts.map((fact) => ({ venueId, fact, ...giver })))
    .onConflictDoUpdate({ target: [venueFills.venueId, venueFills.fact], set: giver });
}

async function checkPin({ db }: Writing, city: CityRow, pin: Position): Promise<void> {
  if (!inReach(city, pin, PIN_RANGE_METERS)) {
    throw invalid({ lat: `That spot is far from ${city.name}, where this place is listed.` });
  }
  if (!pinOf(city)) await db.update(cities).set(pin).where(eq(cities.id, city.id));
}

export const fillVenueGaps = write(api.fillVenueGaps, async (writing, { params, body }) => {
  const venue = await lockVenue(writing, params.id);
  if (venue.ownerId) throw forbidden('This place has an owner, who keeps its details.');
  const city = await cityOfVenue(writing.db, venue);
  const pin = pinOf(body);
  const { cuisines, hours } = body;
  const given = { cuisines, pin, hours };
  const known = {
    cuisines: venue.cuisines.length > 0 && !venue.cuisinesGuessed,
    pin: pinOf(venue),
    hours: venue.hours && hoursReadable(venue.hours, city.country, writing.now),
  };
  const facts = FILLABLE_FACTS.filter((fact) => given[fact]);
  const taken = facts.find((fact) => known[fact]);
  if (taken) throw conflict('already_filled', ALREADY[taken]);
  if (pin) await checkPin(writing, city, pin);
  await noteGiver(writing, venue.id, facts);
  const changes = { cuisines, hours, ...(pin && { ...pin, pinRough: body.pinRough }) };
  await changeVenue(writing, venue, city, changes, 'diner');
  return savedVenue(writing, venue.id);
});
