import { and, eq, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Reading } from '../../http/endpoint';
import { blocks, users } from '../../platform/db/schema';
import { hasHandle } from '../people/people';

const isReported = sql`exists (select from report_cases its left join venues on venues.id = its.target_id
  where its.status = 'open'
    and coalesce(its.author_id, venues.owner_id, venues.created_by) = ${users.id})`;

/**
 * For reading one diner's pages. While a diner who blocked a moderator has an open case, that
 * moderator reads them as a stranger would. The block still refuses every write.
 */
export async function overseeing(reading: Reading, handle: string): Promise<Reading> {
  const { db, viewer } = reading;
  if (viewer.role !== 'moderator') return reading;
  const blocked = await db
    .select({ id: users.id })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockerId))
    .where(and(eq(blocks.blockedId, viewer.id), hasHandle(handle), isReported));
  return blocked.length > 0 ? { ...reading, viewer: { ...viewer, id: NIL } } : reading;
}
