import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { reviews } from './schema';

// The one rule for who sees what. Each condition is `not in` a small set that PostgreSQL hashes
// once for the statement, so it costs a list no join.

type ViewerId = string | Placeholder | SQLWrapper;

/** People who asked for deletion or are suspended. */
export const withdrawnPeople = sql`select id from users
  where deletion_requested_at is not null or suspended_at is not null`;

export const hiddenVenues = sql`select id from venues where status = 'hidden'`;

/** The withdrawn, and those on either side of a block with the viewer. Ids may repeat. */
export function unseenPeople(viewerId: ViewerId): SQL {
  return sql`${withdrawnPeople}
    union all select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}`;
}

/** With no viewer, what holds for everyone: the form that counters and photos use. */
export function personVisible(viewerId: ViewerId | null, personId: SQLWrapper): SQL {
  return sql`${personId} not in (${viewerId === null ? withdrawnPeople : unseenPeople(viewerId)})`;
}

export function venueVisible(venueId: SQLWrapper): SQL {
  return sql`${venueId} not in (${hiddenVenues})`;
}

/** For a table of posts, reviews, ratings, comments or recommendations, or an alias of one. */
export function itemVisible(
  viewerId: ViewerId | null,
  item: { authorId: SQLWrapper; status?: SQLWrapper; venueId?: SQLWrapper },
): SQL {
  const conditions = [personVisible(viewerId, item.authorId)];
  if (item.status) conditions.push(sql`${item.status} = 'visible'`);
  if (item.venueId) conditions.push(venueVisible(item.venueId));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** False for what a venue's owner said of it before their claim was approved. */
export function notByOwner(vote: { authorId: SQLWrapper; venueId: SQLWrapper }): SQL {
  return sql`not exists (select from venues owned
    where owned.id = ${vote.venueId} and owned.owner_id = ${vote.authorId})`;
}

/** For a select from `comments`: false where its author and the post's have a block between them. */
export const commentOnPost = sql`not exists (select from posts host join blocks
  on (blocker_id, blocked_id) in ((host.author_id, comments.author_id), (comments.author_id, host.author_id))
  where host.id = comments.post_id)`;

/** Whose blocks apply to a venue's reviews: an owner sees every review of their own venue. */
export function reviewReader(viewerId: ViewerId, venueId: SQLWrapper): SQL {
  return sql`nullif(${viewerId}::uuid, (select owner_id from venues where id = ${venueId}))`;
}

/** For a select from `reviews` that names one. */
export function reviewVisible(viewerId: ViewerId): SQL {
  return itemVisible(reviewReader(viewerId, reviews.venueId), reviews);
}

/** For a select from `reviews`. A reply is hidden with its writer, who still sees it after reports. */
export function replyVisible(viewerId: ViewerId): SQL {
  return sql`not exists (select from venues answered where answered.id = reviews.venue_id
    and answered.owner_id is distinct from ${viewerId}
    and (reviews.reply_status = 'hidden' or answered.owner_id in (${unseenPeople(viewerId)})))`;
}
