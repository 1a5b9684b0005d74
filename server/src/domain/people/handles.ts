import { subDays } from 'date-fns/subDays';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { invalid } from '../../http/refusal';
import { releasedHandles } from '../../platform/db/schema';
import type { Context } from '../../platform/services';
import { handleTaken } from './people';

/** How long a released handle leads to its last holder, and is theirs alone. */
const KEPT_DAYS = 90;
/** So that one account cannot hoard handles. */
const MOST_KEPT = 10;

function stillKept(now: Date): SQL {
  return gt(releasedHandles.releasedAt, subDays(now, KEPT_DAYS));
}

/**
 * Refuses a handle that is kept for someone else. Call it after storing the handle: that waits for
 * whoever is giving it up in the same moment, whose row is then seen here.
 */
export async function claimHandle(
  { db, now }: Context,
  userId: string,
  handle: string,
): Promise<void> {
  const [released] = await db
    .delete(releasedHandles)
    .where(eq(releasedHandles.handle, handle.toLowerCase()))
    .returning({ userId: releasedHandles.userId, kept: stillKept(now) });
  if (released?.kept && released.userId !== userId) throw handleTaken();
}

export async function releaseHandle(
  { db, now }: Context,
  userId: string,
  handle: string,
): Promise<void> {
  const theirs = and(eq(releasedHandles.userId, userId), stillKept(now));
  if ((await db.$count(releasedHandles, theirs)) >= MOST_KEPT) {
    const rule = `You can have ${MOST_KEPT} new handles in ${KEPT_DAYS} days.`;
    throw invalid({ handle: `${rule} Keep this one, or go back to an earlier one.` });
  }
  await db
    .insert(releasedHandles)
    .values({ handle: handle.toLowerCase(), userId, releasedAt: now });
}

export async function freeOldHandles({ db, now }: Context): Promise<void> {
  await db.delete(releasedHandles).where(not(stillKept(now)));
}
