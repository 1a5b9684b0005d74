import { api, dayAfter, dayIn, STATISTICS_DAYS } from '@food/core';
import { lt } from 'drizzle-orm';
import { venueViews } from '../../platform/db/schema';
import { venueMatches } from '../../domain/cards/matches';
import { write } from '../../http/endpoint';
import type { Services } from '../../platform/services';
import { zonedVenue } from './owned';

/** A route of its own: reading a venue also serves pickers and explanations, which are no visit. */
export const recordView = write(api.recordView, async (writing, { params: { id } }) => {
  const { db, viewer, now } = writing;
  const { ownerId, timeZone } = await zonedVenue(writing, id);
  if (ownerId === viewer.id) return {};
  const matchAtView = (await venueMatches(writing, [id]))(id).match.percent;
  await db
    .insert(venueViews)
    .values({ venueId: id, userId: viewer.id, day: dayIn(timeZone, now), matchAtView })
    .onConflictDoNothing();
  return {};
});

/** Where a diner looked is kept no longer than the statistics of some time zone need it. */
export async function forgetOldViews({ db, clock }: Services): Promise<void> {
  const oldest = dayAfter(dayIn('UTC', clock()), -STATISTICS_DAYS);
  await db.delete(venueViews).where(lt(venueViews.day, oldest));
}
