import { randomBytes } from 'node:crypto';
import { api, type ScopeQuery } from '@food/core';
import { addHours } from 'date-fns/addHours';
import { addYears } from 'date-fns/addYears';
import { and, eq, gt, lte } from 'drizzle-orm';
import { refuseSlurs } from '../../domain/moderation/screening';
import { originOf } from '../../domain/ranking';
import { preparedWrite, write, type Reading, type Writing } from '../../http/endpoint';
import { conflict, invalid } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { diningTables, notifications, tableSeats } from '../../platform/db/schema';
import type { Services } from '../../platform/services';
import { findCity, keepCities, type CityRow } from '../places/city-choice';
import { lockTable, type TableRow } from './access';
import { retract, tellEveryone } from './news';
import { loadTable } from './view';

const HOURS_KEPT = 7 * 24;
const YEARS_AHEAD = 5;
const HOSTED_AT_ONCE = 20;

/** Beyond guessing, and without the signs that a chat drops from the end of a link. */
function newCode(): string {
  return randomBytes(10).toString('hex');
}

/** A table without a time runs for a week from when that was settled. */
function timeOf(given: string | null | undefined, now: Date): Pick<TableRow, 'at' | 'endsAt'> {
  const at = given ? new Date(given) : null;
  const endsAt = addHours(at ?? now, HOURS_KEPT);
  if (endsAt <= now) throw invalid({ at: 'That time is more than a week ago.' });
  if (at && at > addYears(now, YEARS_AHEAD)) {
    throw invalid({ at: `Choose a time within ${YEARS_AHEAD} years.` });
  }
  return { at, endsAt };
}

async function cityNamed({ db }: Reading, cityId?: string | null): Promise<CityRow | null> {
  const city = cityId ? await findCity(db, cityId) : null;
  if (cityId && !city) throw invalid({ cityId: 'Choose a city from the list.' });
  return city;
}

/** Null where the request names no place. */
async function placeOf(
  { db }: Writing,
  given: ScopeQuery,
  city: CityRow | null,
): Promise<Pick<TableRow, 'cityId' | 'lat' | 'lon'> | null> {
  const position = originOf(given);
  await keepCities(db, city ? [city] : []);
  return (city ?? position) && { cityId: city?.id ?? null, lat: null, lon: null, ...position };
}

export const startTable = preparedWrite(
  api.startTable,
  (reading, { body }) =>
    cityNamed(reading, body.cityId ?? (originOf(body) ? null : reading.viewer.homeCityId)),
  async (writing, { body }, city) => {
    const { db, viewer, now } = writing;
    const { name } = body;
    refuseSlurs({ name });
    const place = await placeOf(writing, body, city);
    if (!place) throw invalid({ cityId: 'Choose where to eat.' });
    const hosted = and(eq(diningTables.hostId, viewer.id), gt(diningTables.endsAt, now));
    if ((await db.$count(diningTables, hosted)) >= HOSTED_AT_ONCE) {
      throw conflict('table_limit', `You host ${HOSTED_AT_ONCE} tables already. End one first.`);
    }
    const own = { hostId: viewer.id, name, inviteCode: newCode(), createdAt: now };
    const { id } = only(
      await db
        .insert(diningTables)
        .values({ ...own, ...place, ...timeOf(body.at, now) })
        .returning({ id: diningTables.id }),
    );
    await db
      .insert(tableSeats)
      .values({ tableId: id, userId: viewer.id, state: 'seated', turn: 0, createdAt: now });
    return loadTable(writing, id);
  },
);

export const changeTable = preparedWrite(
  api.changeTable,
  (reading, { body }) => cityNamed(reading, body.cityId),
  async (writing, { params, body }, city) => {
    const { db, viewer, now } = writing;
    const before = await lockTable(writing, params.id, 'host');
    refuseSlurs({ name: body.name });
    const name = body.name ?? before.name;
    const time = body.at === undefined ? before : timeOf(body.at, now);
    const moved = time.at?.getTime() !== before.at?.getTime();
    const changes = {
      name,
      ...(await placeOf(writing, body, city)),
      ...(moved && { at: time.at, endsAt: time.endsAt, mealOffered: false }),
    };
    await db.update(diningTables).set(changes).where(eq(diningTables.id, before.id));
    await db.update(notifications).set({ quote: name }).where(eq(notifications.tableId, before.id));
    if (moved) {
      await retract(writing, before.id, ['meal']);
      await tellEveryone(writing, { ...before, name }, 'moved', viewer.id);
    }
    return {};
  },
);

export const renewTableCode = write(api.renewTableCode, async (writing, { params }) => {
  const { id } = await lockTable(writing, params.id, 'host');
  const inviteCode = newCode();
  await writing.db.update(diningTables).set({ inviteCode }).where(eq(diningTables.id, id));
  return { inviteCode };
});

export const endTable = write(api.endTable, async (writing, { params }) => {
  const { id } = await lockTable(writing, params.id, 'host');
  await writing.db.delete(diningTables).where(eq(diningTables.id, id));
  return {};
});

/** Reads already pass over them. */
export async function dropEndedTables({ db, clock }: Services): Promise<void> {
  await db.delete(diningTables).where(lte(diningTables.endsAt, clock()));
}
