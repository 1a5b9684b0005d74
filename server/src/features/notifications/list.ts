import { MAX_UNREAD_COUNT, type Notification, type Page, type ReportTarget } from '@food/core';
import { and, count, desc, eq, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { personColumns, personOf } from '../../domain/people/people';
import { only, pageLimit, statement } from '../../platform/db/database';
import { comments, notifications, posts, reviews, users, venues } from '../../platform/db/schema';
import {
  itemVisible,
  personVisible,
  replyVisible,
  venueVisible,
} from '../../platform/db/visibility';
import { venueRefs } from '../../domain/cards/cards';
import type { Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';

const viewerId = sql.placeholder('viewerId');

function unlessAbsent(column: SQLWrapper, condition: SQL): SQL | undefined {
  return or(isNull(column), condition);
}

/** The offer still runs, and no block stands between its owner and the viewer. */
const offerStands = sql`exists (select from offers join venues offering on offering.id = offers.venue_id
  where offers.id = ${notifications.offerId} and offers.status = 'live'
    and offers.ends_at > ${sql.placeholder('now')}::timestamptz
    and ${personVisible(viewerId, sql`offering.owner_id`)})`;

/** The list and the count share this. An author still hears about their own hidden item. */
const shown = and(
  eq(notifications.userId, viewerId),
  or(
    eq(notifications.type, 'moderation'),
    and(
      unlessAbsent(notifications.actorId, personVisible(viewerId, notifications.actorId)),
      unlessAbsent(notifications.venueId, venueVisible(notifications.venueId)),
      unlessAbsent(notifications.postId, itemVisible(viewerId, posts)),
      unlessAbsent(notifications.commentId, itemVisible(viewerId, comments)),
      unlessAbsent(
        notifications.reviewId,
        sql`${itemVisible(viewerId, reviews)} and ${replyVisible(viewerId)}`,
      ),
      unlessAbsent(notifications.offerId, offerStands),
    ),
  ),
);

const pageRows = statement((db) =>
  db
    .select({
      row: notifications,
      actor: personColumns,
      venue: { id: venues.id, name: venues.name },
      caption: posts.caption,
      comment: { postId: comments.postId, text: comments.text },
      review: { text: reviews.text, reply: reviews.ownerReply, dishId: reviews.dishId },
    })
    .from(notifications)
    .leftJoin(posts, eq(posts.id, notifications.postId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(reviews, eq(reviews.id, notifications.reviewId))
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(
      venues,
      eq(venues.id, sql`coalesce(${notifications.venueId}, ${reviews.venueId}, ${posts.venueId})`),
    )
    .where(
      and(
        shown,
        sql`(${notifications.createdAt}, ${notifications.id})
          < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(pageLimit),
);

const unreadRows = statement((db) => {
  const unread = db
    .select({ id: notifications.id })
    .from(notifications)
    .leftJoin(posts, eq(posts.id, notifications.postId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(reviews, eq(reviews.id, notifications.reviewId))
    .where(and(shown, isNull(notifications.readAt)))
    .limit(pageLimit);
  return db.select({ count: count() }).from(unread.as('unread'));
});

function subjectOf(row: typeof notifications.$inferSelect): ReportTarget {
  if (row.subject) return row.subject;
  if (row.commentId) return 'comment';
  if (row.postId) return 'post';
  if (row.reviewId) return 'review';
  return row.venueId ? 'venue' : 'profile';
}

export async function listNotifications(
  reading: Reading,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Notification>> {
  const rows = await pageRows(reading.db).execute({
    rows: limit + 1,
    viewerId: reading.viewer.id,
    now: reading.now.toISOString(),
    ...timeCursor(cursor),
  });
  const page = cutPage(rows, limit, ({ row }) => timeKeyOf(row));
  const venueIds = page.items.flatMap(({ venue }) => venue?.id ?? []);
  const refOf = await venueRefs(reading, venueIds);
  const items = page.items.map(({ row, actor, venue, caption, comment, review }) => ({
    ...row,
    subject: subjectOf(row),
    actor: actor && personOf(actor),
    venue: venue && refOf(venue),
    dishId: review?.dishId ?? null,
    postId: row.postId ?? comment?.postId ?? null,
    text:
      (row.type === 'reply'
        ? review?.reply
        : (row.quote ?? comment?.text ?? review?.text ?? caption)) || null,
    read: row.readAt !== null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

export async function countUnread({ db, viewer, now }: Reading): Promise<{ count: number }> {
  const given = { viewerId: viewer.id, now: now.toISOString(), rows: MAX_UNREAD_COUNT };
  return only(await unreadRows(db).execute(given));
}
