import { and, eq, inArray } from 'drizzle-orm';
import { recounting } from '../../domain/counters/recount';
import { reversePointsOf } from '../../domain/points/ledger';
import type { Reading } from '../../http/endpoint';
import { lockRows } from '../../platform/db/locks';
import { comments, posts, users } from '../../platform/db/schema';
import { transact } from '../../platform/transact';

/** A commenter's own writes wait while this many comments give back their points. */
const AT_ONCE = 100;

/**
 * Before the viewer's post is deleted, deletes a long thread in short transactions, all but its
 * end. Each leaves points and counts right, so a request that is cut short can be sent again.
 */
export async function shortenThread(
  { services, db, viewer }: Reading,
  postId: string,
): Promise<void> {
  const thread = await db
    .select({ id: comments.id, authorId: comments.authorId })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(eq(posts.id, postId), eq(posts.authorId, viewer.id)));
  while (thread.length > AT_ONCE) {
    const some = thread.splice(-AT_ONCE);
    const [ids, authorIds] = [some.map(({ id }) => id), some.map(({ authorId }) => authorId)];
    const which = inArray(comments.id, ids);
    await transact(services, async (transaction) => {
      await lockRows(transaction.db, users, authorIds);
      await lockRows(transaction.db, posts, [postId]);
      await reversePointsOf(transaction, some);
      await recounting(transaction, [[comments, which]], () =>
        transaction.db.delete(comments).where(which),
      );
    });
  }
}
