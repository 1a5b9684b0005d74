import type { NotificationType } from '@food/core';
import { and, sql, type SQL } from 'drizzle-orm';
import { notifications, users } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { personVisible } from '../../platform/db/visibility';

export type Subject = Omit<
  typeof notifications.$inferInsert,
  'id' | 'userId' | 'createdAt' | 'readAt'
>;

/** Building a statement holds the process, so a crowd is told in parts. */
const ROWS_PER_INSERT = 250;

/** Offers are off until a diner asks for them. */
export function isSwitchedOn(
  switches: Partial<Record<NotificationType, boolean>>,
  type: NotificationType,
): boolean {
  return switches[type] ?? type !== 'offer';
}

/** Following or liking again, after taking it back, is no news. */
function notYetTold({ type, actorId, postId = null }: Subject): SQL | undefined {
  if (type !== 'follow' && type !== 'like') return undefined;
  return sql`not exists (select from notifications told
    where told.user_id = ${users.id} and told.type = ${type} and told.actor_id = ${actorId}
      and told.post_id is not distinct from ${postId})`;
}

/** Tells those recipients who want to know, never the actor, and never across a block. */
export async function notify(
  { db, now }: Transaction,
  recipientIds: string[],
  subject: Subject,
): Promise<void> {
  const recipients = await db
    .select({ id: users.id, switches: users.notificationSwitches })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${sql.param(recipientIds)})`,
        personVisible(subject.actorId ?? null, users.id),
        notYetTold(subject),
      ),
    );
  const rows = recipients
    .filter(({ id, switches }) => id !== subject.actorId && isSwitchedOn(switches, subject.type))
    .map(({ id }) => ({ ...subject, userId: id, createdAt: now }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db.insert(notifications).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
}
