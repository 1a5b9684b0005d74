import { api } from '@food/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockPerson } from '../../domain/people/people';
import { claims, users, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting, voteScope } from '../../domain/counters/recount';
import { write } from '../../http/endpoint';
import { conflict, forbidden } from '../../http/refusal';
import { attachMedia } from '../../domain/media/attach';
import { notify } from '../../domain/notifications/notify';
import { lockVenue } from '../places/stored-venue';
import { claimById } from './claim-lists';

// Every change to a venue's claims holds the venue's lock.

function pendingAt(venueId: string, condition?: SQL): SQL | undefined {
  return and(eq(claims.venueId, venueId), eq(claims.status, 'pending'), condition);
}

function assertUnclaimed({ ownerId }: { ownerId: string | null }): void {
  if (ownerId) throw conflict('already_claimed', 'This place already has an owner.');
}

const claimVenue = write(api.claimVenue, async (writing, { params, body: { proofPath } }) => {
  const { db, viewer, now } = writing;
  const venue = await lockVenue(writing, params.id);
  assertUnclaimed(venue);
  const [claim] = await db
    .insert(claims)
    .values({ venueId: venue.id, userId: viewer.id, proofPath, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: claims.id });
  if (!claim) throw conflict('claim_pending', 'Your claim to this place is already waiting.');
  await attachMedia(writing, { claimId: claim.id }, [proofPath], 'proofPath');
  return claimById(writing, claim.id);
});

/** Decides the venue's pending claims, or one of them, and tells their claimants. */
async function settle(
  transaction: Transaction,
  status: 'approved' | 'rejected',
  venueId: string,
  claimId?: string,
): Promise<void> {
  const settled = await transaction.db
    .update(claims)
    .set({ status, decidedAt: transaction.now })
    .where(pendingAt(venueId, claimId ? eq(claims.id, claimId) : undefined))
    .returning({ userId: claims.userId });
  const claimants = settled.map(({ userId }) => userId);
  await notify(transaction, claimants, { type: 'claim', venueId, detail: status });
}

/** What the new owner said of the venue and its dishes leaves the counters. Hold their lock. */
async function handOver(transaction: Transaction, venueId: string, ownerId: string): Promise<void> {
  const { db } = transaction;
  await recounting(transaction, voteScope(ownerId, venueId), () =>
    db.update(venues).set({ ownerId }).where(eq(venues.id, venueId)),
  );
  await db
    .update(users)
    .set({ role: 'owner' })
    .where(and(eq(users.id, ownerId), eq(users.role, 'diner')));
}

const decideClaim = write(api.decideClaim, async (writing, { params: { id }, body }) => {
  const { db, viewer } = writing;
  const { claimant, venueId } = await claimById(writing, id);
  if (claimant.id === viewer.id) throw forbidden('Another moderator must decide your own claim.');
  await lockPerson(db, claimant.id);
  const venue = await lockVenue(writing, venueId);
  if ((await claimById(writing, id)).status !== 'pending') {
    throw conflict('already_decided', 'This claim has already been decided.');
  }

  if (body.decision === 'approve') {
    assertUnclaimed(venue);
    await handOver(writing, venueId, claimant.id);
    await settle(writing, 'approved', venueId, id);
    await settle(writing, 'rejected', venueId);
  } else {
    if (await db.$count(claims, pendingAt(venueId, eq(claims.userId, viewer.id)))) {
      throw forbidden('You claim this place too, so another moderator must reject this claim.');
    }
    await settle(writing, 'rejected', venueId, id);
  }
  return claimById(writing, id);
});

export const claimEndpoints = [claimVenue, decideClaim];
