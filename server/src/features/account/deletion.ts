import { api, DELETION_WAIT_DAYS } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import { accountByHandle, lockPerson, type UserRow } from '../../domain/people/people';
import { endSessions } from '../../http/sessions';
import {
  comments,
  follows,
  idempotencyKeys,
  media,
  posts,
  reviews,
  users,
  venues,
} from '../../platform/db/schema';
import { transact, type Transaction } from '../../platform/transact';
import type { Command } from '../../http/feature';
import { recounting, recountingPerson } from '../../domain/counters/recount';
import { releaseDishesOf } from '../../domain/moderation/hidden-dishes';
import { write } from '../../http/endpoint';
import { forgetMediaOf } from '../../domain/media/attach';
import { endOffersOf } from '../owners/offers';
import type { Services } from '../../platform/services';
import { forgetIdentitiesOf } from './identities';
import { forgetOwnersFlags } from '../../domain/diet/venue-flags';

/** Takes a person, whose row is locked, out of every list and figure. */
export async function withdraw(transaction: Transaction, userId: string): Promise<void> {
  const { db, now } = transaction;
  await recountingPerson(transaction, userId, () =>
    db.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId)),
  );
  await endSessions(db, userId);
}

export const requestDeletion = write(api.requestDeletion, async (writing) => {
  await withdraw(writing, writing.viewer.id);
  return {};
});

/** Their venues stay, unclaimed, without what they said as the owner. */
async function releaseVenues(transaction: Transaction, ownerId: string): Promise<void> {
  const { db } = transaction;
  const released = await db
    .update(venues)
    // What they stated stays, as a diner's word.
    .set({
      ownerId: null,
      factSources: sql`replace(${venues.factSources}::text, '"owner"', '"diner"')::jsonb`,
    })
    .where(eq(venues.ownerId, ownerId))
    .returning({ id: venues.id });
  const ids = released.map(({ id }) => id);
  await forgetOwnersFlags(transaction, ids);
  await endOffersOf(transaction, ids);
  const theirs = inArray(reviews.venueId, ids);
  // The answer to a reviewer's edit, kept for its repeat, quotes the reply as it was then.
  await db.execute(sql`update ${idempotencyKeys} set answer = null from ${reviews}
    where ${theirs} and ${idempotencyKeys.userId} = ${reviews.authorId}
      and strpos(${idempotencyKeys.answer}, ${reviews.id}::text) > 0`);
  await db
    .update(reviews)
    .set({ ownerReply: null, repliedAt: null, replyStatus: 'visible' })
    .where(and(theirs, isNotNull(reviews.ownerReply)));
}

/** An answer that is kept for someone else's repeat may name the person, their files or their items. */
async function forgetAnswersAbout({ db }: Transaction, userId: string): Promise<void> {
  const { answer } = idempotencyKeys;
  const items = [posts, reviews, comments].map(
    (table) => sql`select id::text from ${table} where author_id = ${userId}`,
  );
  const files = sql`select path from ${media} where owner_id = ${userId}`;
  const theirs = sql.join([files, ...items], sql` union all `);
  // Splitting the JSON at its quotes takes one pass, however many of them there are.
  await db.execute(sql`update ${idempotencyKeys} set answer = null
    where strpos(${answer}, ${userId}) > 0
    or exists (select from string_to_table(${answer}, '"') piece where (piece in (${theirs})) is true)`);
}

/** Removes a withdrawn person. Every table that names them follows their row by its foreign key. */
export async function erase(transaction: Transaction, userId: string): Promise<void> {
  const { db } = transaction;
  await releaseVenues(transaction, userId);
  await releaseDishesOf(transaction, userId);
  await forgetAnswersAbout(transaction, userId);
  await forgetMediaOf(transaction, userId);
  await forgetIdentitiesOf(transaction, userId);
  const theirFollows = or(eq(follows.followerId, userId), eq(follows.followeeId, userId));
  await recounting(transaction, [[follows, theirFollows]], () =>
    db.delete(users).where(eq(users.id, userId)),
  );
}

/** Purges an account that is still due once its row is locked, as a sign-in locks it to cancel. */
function purge(
  services: Services,
  userId: string,
  isDue: (user: UserRow) => boolean,
): Promise<boolean> {
  return transact(
    services,
    async (transaction) => {
      const user = await lockPerson(transaction.db, userId);
      if (!user || !isDue(user)) return false;
      await erase(transaction, userId);
      return true;
    },
    { patient: true },
  );
}

export async function purgeDueAccounts(services: Services): Promise<void> {
  const requestedBy = subHours(services.clock(), DELETION_WAIT_DAYS * 24);
  const due = await services.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, requestedBy));
  const isDue = ({ deletionRequestedAt }: UserRow): boolean =>
    deletionRequestedAt !== null && deletionRequestedAt <= requestedBy;
  for (const { id } of due) await purge(services, id, isDue).catch(services.logFault);
}

export const purgeCommand: Command = {
  name: 'purge-account',
  argument: 'HANDLE',
  summary: 'Carry out a requested deletion now, or delete a suspended account',
  run: async (services, handle, print) => {
    const user = await accountByHandle(services.db, handle);
    // A suspended person cannot sign in to ask, and so asks the operator.
    const isDue = (row: UserRow): boolean => Boolean(row.deletionRequestedAt ?? row.suspendedAt);
    if (!(await purge(services, user.id, isDue))) {
      throw new Error(`${user.handle} has not asked for deletion.`);
    }
    print(`${user.handle} is purged.`);
  },
};
