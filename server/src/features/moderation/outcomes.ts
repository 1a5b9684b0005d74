import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { comments, posts, reviews, users, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting, verdictScope } from '../../domain/counters/recount';
import { detachMedia } from '../../domain/media/attach';
import { notify } from '../../domain/notifications/notify';
import { reversePoints } from '../../domain/points/ledger';
import { indexPeople } from '../../domain/name-index/entries';
import { KINDS, type LockedTarget } from './targets';

type Status = 'visible' | 'hidden';

async function setStatus(
  transaction: Transaction,
  { targetType, targetId }: LockedTarget,
  status: Status,
): Promise<void> {
  const { db } = transaction;
  if (targetType === 'venue') {
    await db.update(venues).set({ status }).where(eq(venues.id, targetId));
    transaction.changedVenues.add(targetId);
  } else if (targetType === 'review') {
    const its = eq(reviews.id, targetId);
    const { authorId, venueId, dishId } = only(await db.select().from(reviews).where(its));
    await recounting(transaction, verdictScope(authorId, venueId, dishId), () =>
      db.update(reviews).set({ status }).where(its),
    );
  } else {
    const table = targetType === 'post' ? posts : comments;
    const its = eq(table.id, targetId);
    await recounting(transaction, [[table, its]], () =>
      db.update(table).set({ status }).where(its),
    );
  }
}

async function tellAuthor(
  transaction: Transaction,
  { targetType, targetId, authorId }: LockedTarget,
  detail: 'hidden' | 'removed' | 'restored',
): Promise<void> {
  if (!authorId) return;
  const subject = targetType === 'profile' ? {} : { [KINDS[targetType].key]: targetId };
  await notify(transaction, [authorId], { type: 'moderation', detail, ...subject });
}

/** Until a moderator decides. A profile stays, so that three diners cannot silence a person. */
export async function hide(transaction: Transaction, target: LockedTarget): Promise<void> {
  if (target.targetType === 'profile') return;
  await setStatus(transaction, target, 'hidden');
  await tellAuthor(transaction, target, 'hidden');
}

export async function restore(transaction: Transaction, target: LockedTarget): Promise<void> {
  if (target.targetType === 'profile') return;
  await setStatus(transaction, target, 'visible');
  await tellAuthor(transaction, target, 'restored');
}

/** The item stays hidden and gives back its points. A profile loses its name, photo and bio. */
export async function remove(transaction: Transaction, target: LockedTarget): Promise<void> {
  const { targetType, targetId, holderId } = target;
  if (targetType === 'profile') {
    await detachMedia(transaction, { avatarOf: targetId });
    await transaction.db
      .update(users)
      .set({ displayName: users.handle, bio: '', avatarPath: null })
      .where(eq(users.id, targetId));
    await indexPeople(transaction.db, [targetId]);
  } else {
    await setStatus(transaction, target, 'hidden');
    if (holderId) await reversePoints(transaction, holderId, targetId);
  }
  await tellAuthor(transaction, target, 'removed');
}
