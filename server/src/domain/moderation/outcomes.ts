import type { ReportTarget } from '@food/core';
import { and, eq, isNull } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import {
  comments,
  dishes,
  listLinks,
  posts,
  reviews,
  users,
  venues,
} from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recounting, voteScope } from '../counters/recount';
import { settleDishes } from './hidden-dishes';
import { removeDishes } from './remove-dishes';
import { detachMedia } from '../media/attach';
import { indexPeople } from '../name-index/entries';
import { notify, type Subject } from '../notifications/notify';
import { reversePoints } from '../points/ledger';
import type { Item } from './items';
import { eraseReply } from './replies';

type Status = 'visible' | 'hidden';

interface Outcomes {
  /** Without it, the item is never hidden. */
  setStatus?: (transaction: Transaction, id: string, status: Status) => Promise<unknown>;
  /** Without it, a removed item stays hidden and gives back its points. */
  remove?: (transaction: Transaction, id: string) => Promise<unknown>;
  /** What its author's notification is about. */
  about: (item: Item) => Partial<Subject>;
}

function statusIn(table: typeof posts | typeof comments): Outcomes['setStatus'] {
  return (transaction, id, status) =>
    recounting(transaction, [[table, eq(table.id, id)]], () =>
      transaction.db.update(table).set({ status }).where(eq(table.id, id)),
    );
}

const OUTCOMES: Record<ReportTarget, Outcomes> = {
  post: { setStatus: statusIn(posts), about: ({ targetId }) => ({ postId: targetId }) },
  comment: { setStatus: statusIn(comments), about: ({ targetId }) => ({ commentId: targetId }) },
  review: {
    setStatus: async (transaction, id, status) => {
      const { db } = transaction;
      const its = eq(reviews.id, id);
      const { authorId, venueId, dishId } = only(await db.select().from(reviews).where(its));
      await recounting(transaction, voteScope(authorId, venueId, dishId), () =>
        db.update(reviews).set({ status }).where(its),
      );
    },
    about: ({ targetId }) => ({ reviewId: targetId }),
  },
  reply: {
    setStatus: ({ db }, id, replyStatus) =>
      db.update(reviews).set({ replyStatus }).where(eq(reviews.id, id)),
    remove: eraseReply,
    about: ({ venueId, text }) => ({ subject: 'reply', venueId, quote: text }),
  },
  dish: {
    setStatus: (transaction, id) => settleDishes(transaction, eq(dishes.id, id)),
    remove: (transaction, id) => removeDishes(transaction, [id]),
    about: ({ venueId, name }) => ({ subject: 'dish', venueId, quote: name }),
  },
  venue: {
    setStatus: ({ db }, id, status) =>
      db
        .update(venues)
        .set({ status })
        .where(and(eq(venues.id, id), isNull(venues.mergedInto))),
    about: ({ venueId }) => ({ venueId }),
  },
  list: {
    setStatus: ({ db }, id, status) =>
      db.update(listLinks).set({ status }).where(eq(listLinks.id, id)),
    about: ({ name }) => ({ subject: 'list', quote: name }),
  },
  // Never hidden, so that three diners cannot silence a person.
  profile: {
    remove: async (transaction, id) => {
      await detachMedia(transaction, { avatarOf: id });
      await transaction.db
        .update(users)
        .set({ displayName: users.handle, bio: '', avatarPath: null })
        .where(eq(users.id, id));
      await indexPeople(transaction.db, [id]);
    },
    about: () => ({}),
  },
};

async function tellAuthor(transaction: Transaction, item: Item, detail: string): Promise<void> {
  if (!item.authorId) return;
  const about = OUTCOMES[item.targetType].about(item);
  await notify(transaction, [item.authorId], { ...about, type: 'moderation', detail });
}

/** Hides a locked item until a moderator decides, or restores it. Change its case first. */
export async function setVisibility(
  transaction: Transaction,
  item: Item,
  outcome: 'hidden' | 'held' | 'restored',
): Promise<void> {
  const { setStatus } = OUTCOMES[item.targetType];
  if (!setStatus) return;
  await setStatus(transaction, item.targetId, outcome === 'restored' ? 'visible' : 'hidden');
  await tellAuthor(transaction, item, outcome);
}

export async function remove(transaction: Transaction, item: Item): Promise<void> {
  const { targetType, targetId, holderId } = item;
  const outcomes = OUTCOMES[targetType];
  if (outcomes.remove) {
    await outcomes.remove(transaction, targetId);
  } else {
    await outcomes.setStatus?.(transaction, targetId, 'hidden');
    if (holderId) await reversePoints(transaction, holderId, targetId);
  }
  await tellAuthor(transaction, item, 'removed');
}
