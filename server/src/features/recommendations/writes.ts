import { DAILY_POINT_CAP, type Answer, type api } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, asc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { newId } from '../../platform/db/columns';
import {
  pointEvents,
  recommendations,
  removedRecommendations,
  venues,
} from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { recounting } from '../../domain/counters/recount';
import { refuseSlurs } from '../../domain/moderation/screening';
import type { Writing } from '../../http/endpoint';
import { found } from '../../http/refusal';
import {
  awardPoints,
  pointsEarnedToday,
  recordPoints,
  reversePoints,
} from '../../domain/points/ledger';
import type { Context } from '../../platform/services';
import {
  lastPosition,
  positionAfter,
  RESTORABLE_HOURS,
  type Sequence,
} from '../../domain/lists/order';

type Entry = typeof recommendations.$inferSelect;

function sequenceOf(authorId: string): Sequence {
  return { tables: [recommendations, removedRecommendations], where: sql`author_id = ${authorId}` };
}

export function entryOf(
  table: typeof recommendations | typeof removedRecommendations,
  authorId: string,
  venueId: string,
): SQL | undefined {
  return and(eq(table.authorId, authorId), eq(table.venueId, venueId));
}

async function liveEntry({ db, viewer }: Writing, venueId: string): Promise<Entry | undefined> {
  const [entry] = await db
    .select()
    .from(recommendations)
    .where(entryOf(recommendations, viewer.id, venueId));
  return entry;
}

async function insertEntry(writing: Writing, entry: Entry): Promise<void> {
  await recounting(writing, [[recommendations, eq(recommendations.id, entry.id)]], () =>
    writing.db.insert(recommendations).values(entry),
  );
}

export async function recommend(
  writing: Writing,
  venueId: string,
  givenNote: string | undefined,
): Promise<Answer<typeof api.recommend>> {
  const { db, viewer, now } = writing;
  const [place] = await db
    .select({ ownerId: venues.ownerId })
    .from(venues)
    .where(and(eq(venues.id, venueId), venueVisible(venues.id)));
  const { ownerId } = found(place, 'place');
  refuseSlurs({ note: givenNote });
  const existing = await liveEntry(writing, venueId);
  const note = givenNote ?? existing?.note ?? '';
  if (existing) {
    await db.update(recommendations).set({ note }).where(eq(recommendations.id, existing.id));
    return { venueId, note, earned: null };
  }
  await db
    .delete(removedRecommendations)
    .where(entryOf(removedRecommendations, viewer.id, venueId));
  const id = newId();
  const position = await lastPosition(db, sequenceOf(viewer.id));
  await insertEntry(writing, { id, authorId: viewer.id, venueId, note, position, createdAt: now });
  const earned = ownerId === viewer.id ? null : await awardPoints(writing, 'recommendation', id);
  return { venueId, note, earned };
}

export async function removeRecommendation(writing: Writing, venueId: string): Promise<void> {
  const { db, viewer, now } = writing;
  const which = entryOf(recommendations, viewer.id, venueId);
  const [entry] = await recounting(writing, [[recommendations, which]], () =>
    db.delete(recommendations).where(which).returning(),
  );
  if (!entry) return;
  await db.insert(removedRecommendations).values({ ...entry, removedAt: now });
  await reversePoints(writing, viewer.id, entry.id);
}

/** Credits the first award again, on its own day, unless that day's cap has filled meanwhile. */
async function restorePoints(writing: Writing, refId: string): Promise<void> {
  const [award] = await writing.db
    .select()
    .from(pointEvents)
    .where(eq(pointEvents.refId, refId))
    .orderBy(asc(pointEvents.createdAt), asc(pointEvents.id))
    .limit(1);
  if (!award?.points) return;
  const thatDay = await pointsEarnedToday({ ...writing, now: award.createdAt }, writing.viewer);
  const points = Math.min(award.points, DAILY_POINT_CAP - thatDay);
  const capped = award.capped || points < award.points;
  await recordPoints(writing, { ...award, id: newId(), points, capped });
}

export async function restoreRecommendation(writing: Writing, venueId: string): Promise<void> {
  if (await liveEntry(writing, venueId)) return;
  const [removed] = await writing.db
    .delete(removedRecommendations)
    .where(entryOf(removedRecommendations, writing.viewer.id, venueId))
    .returning();
  const entry = found(removed, 'recommendation');
  await insertEntry(writing, entry);
  await restorePoints(writing, entry.id);
}

/** A move names one entry and one neighbour, so a stale device can neither drop nor add any. */
export async function moveRecommendation(
  writing: Writing,
  venueId: string,
  afterVenueId: string | null,
): Promise<void> {
  const { db, viewer } = writing;
  const { id } = found(await liveEntry(writing, venueId), 'recommendation');
  if (afterVenueId === venueId) return;
  const position = await positionAfter(db, sequenceOf(viewer.id), afterVenueId);
  await db.update(recommendations).set({ position }).where(eq(recommendations.id, id));
}

export async function forgetRemovals({ db, now }: Context): Promise<void> {
  await db
    .delete(removedRecommendations)
    .where(lte(removedRecommendations.removedAt, subHours(now, RESTORABLE_HOURS)));
}
