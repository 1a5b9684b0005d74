import { api, DELETION_WAIT_DAYS } from '@food/core';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import { accountByHandle, lockPerson } from '../auth/people';
import { endSessions } from '../auth/sessions';
import { follows, idempotencyKeys, reviews, socialIdentities, users, venues } from '../db/schema';
import { transact, type Transaction } from '../db/transact';
import type { Command } from '../feature';
import { recounting, recountingPerson } from '../figures/recount';
import { write } from '../http/endpoint';
import { forgetMediaOf } from '../media/attach';
import type { Services } from '../services';
import { revoke } from './providers';
import { providerOf } from './social';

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
async function releaseVenues({ db, changedVenues }: Transaction, ownerId: string): Promise<void> {
  const released = await db
    .update(venues)
    .set({ ownerId: null, dietarySource: 'diner' })
    .where(eq(venues.ownerId, ownerId))
    .returning({ id: venues.id });
  const ids = released.map(({ id }) => id);
  await db
    .update(reviews)
    .set({ ownerReply: null, repliedAt: null })
    .where(and(inArray(reviews.venueId, ids), isNotNull(reviews.ownerReply)));
  for (const id of ids) changedVenues.add(id);
}

async function revokeAfterCommit(transaction: Transaction, userId: string): Promise<void> {
  const identities = await transaction.db
    .select()
    .from(socialIdentities)
    .where(eq(socialIdentities.userId, userId));
  for (const { provider: id, revocableToken } of identities) {
    const provider = providerOf(transaction.services, id);
    if (provider && revocableToken) {
      transaction.afterCommit.push(() => revoke(provider, revocableToken));
    }
  }
}

/** Removes a withdrawn person. Every table that names them follows their row by its foreign key. */
export async function erase(transaction: Transaction, userId: string): Promise<void> {
  const { db } = transaction;
  await releaseVenues(transaction, userId);
  await forgetMediaOf(transaction, userId);
  await revokeAfterCommit(transaction, userId);
  // An answer that is kept for someone else's repeat may describe them.
  await db.delete(idempotencyKeys).where(sql`strpos(${idempotencyKeys.answer}, ${userId}) > 0`);
  const theirFollows = or(eq(follows.followerId, userId), eq(follows.followeeId, userId));
  await recounting(transaction, [[follows, theirFollows]], () =>
    db.delete(users).where(eq(users.id, userId)),
  );
}

/** Purges an account whose request, made by `requestedBy`, still stands once its row is locked. */
function purge(services: Services, userId: string, requestedBy: Date): Promise<boolean> {
  return transact(services, async (transaction) => {
    const requestedAt = (await lockPerson(transaction.db, userId))?.deletionRequestedAt;
    if (!requestedAt || requestedAt > requestedBy) return false;
    await erase(transaction, userId);
    return true;
  });
}

export async function purgeDueAccounts(services: Services): Promise<void> {
  const requestedBy = subDays(services.clock(), DELETION_WAIT_DAYS);
  const due = await services.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, requestedBy));
  for (const { id } of due) await purge(services, id, requestedBy).catch(services.logFault);
}

export const purgeCommand: Command = {
  name: 'purge-account',
  argument: 'HANDLE',
  summary: 'Carry out a requested deletion now',
  run: async (services, handle, print) => {
    const user = await accountByHandle(services.db, handle);
    if (!user.deletionRequestedAt || !(await purge(services, user.id, user.deletionRequestedAt))) {
      throw new Error(`${user.handle} has not asked for deletion.`);
    }
    print(`${user.handle} is purged.`);
  },
};
