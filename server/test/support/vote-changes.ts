import { eq } from 'drizzle-orm';
import { lockPerson } from '../../src/domain/people/people';
import { reviews, users, venues } from '../../src/platform/db/schema';
import { transact } from '../../src/platform/transact';
import { recounting, recountingPerson, voteScope } from '../../src/domain/counters/recount';

// The changes that move counters, without the reports and claims that lead to them.

function changingVotes(community, authorId, scope, change) {
  return transact(community.services, async (transaction) => {
    await lockPerson(transaction.db, authorId);
    await recounting(transaction, scope, () => change(transaction.db));
  });
}

export function hideReview(community, { id, author, venueId, dish }, status = 'hidden') {
  const scope = voteScope(author.id, venueId, dish?.id ?? null);
  return changingVotes(community, author.id, scope, (db) =>
    db.update(reviews).set({ status }).where(eq(reviews.id, id)),
  );
}

export function makeOwner(community, diner, venue) {
  return changingVotes(community, diner.id, voteScope(diner.id, venue.id), (db) =>
    db.update(venues).set({ ownerId: diner.id }).where(eq(venues.id, venue.id)),
  );
}

/** Suspends a diner, or with `withdrawn` false brings them back. */
export function withdraw(community, diner, withdrawn = true) {
  return transact(community.services, async (transaction) => {
    const { db, now } = transaction;
    await lockPerson(db, diner.id);
    await recountingPerson(transaction, diner.id, () =>
      db
        .update(users)
        .set({ suspendedAt: withdrawn ? now : null })
        .where(eq(users.id, diner.id)),
    );
  });
}
