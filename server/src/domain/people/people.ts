import { tierFor, type Person } from '@food/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import { releasedHandles, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { beforeLocking } from '../../platform/db/locks';
import { conflict, found } from '../../http/refusal';
import type { Refusal } from '../../http/refusal';

export type UserRow = typeof users.$inferSelect;

/** What others may know of a diner. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarPath: users.avatarPath,
  points: users.points,
  sample: users.sample,
};

export function personOf(row: Pick<UserRow, keyof typeof personColumns>): Person {
  const { id, handle, displayName, avatarPath, sample } = row;
  return { id, handle, displayName, avatarPath, sample, tier: tierFor(row.points) };
}

/** Whoever has this handle, or released it lately. An id may stand in its place. */
export function hasHandle(handle: unknown): SQL {
  return sql`${users.id} = (select coalesce(
    (select holder.id from ${users} holder where lower(holder.handle) = lower(${handle})),
    (select user_id from ${releasedHandles} where handle = lower(${handle})),
    substring(lower(${handle}) from '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$')::uuid))`;
}

export function emailTaken(
  message = 'This email has an account already. Sign in instead.',
): Refusal {
  return conflict('email_taken', message, { fields: { email: message } });
}

export function handleTaken(): Refusal {
  const message = 'That handle is taken.';
  return conflict('handle_taken', message, { fields: { handle: message } });
}

/** The diner with this handle, or 404 where the viewer may not see them. */
export async function visibleDiner(db: Db, viewerId: string, handle: string): Promise<UserRow> {
  const [row] = await db
    .select()
    .from(users)
    .where(and(hasHandle(handle), personVisible(viewerId, users.id)));
  return found(row, 'diner');
}

/** For the operator's commands, which see everyone. */
export async function accountByHandle(db: Db, handle: string): Promise<UserRow> {
  const [row] = await db
    .select()
    .from(users)
    .where(hasHandle(handle.trim().replace(/^@/, '')));
  if (!row) throw new Error(`No account has the handle ${handle}.`);
  return row;
}

/** Takes the lock that a diner's own writes take, before changing what they wrote or earned. */
export async function lockPerson(db: Db, id: string): Promise<UserRow | undefined> {
  await beforeLocking(db, users, [id]);
  const [row] = await db.select().from(users).where(eq(users.id, id)).for('no key update');
  return row;
}
