import type { ReportTarget } from '@food/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Lockable } from '../../platform/db/locks';
import {
  comments,
  dishes,
  listLinks,
  posts,
  reviews,
  users,
  venues,
} from '../../platform/db/schema';
import {
  commentOnPost,
  itemVisible,
  personVisible,
  replyVisible,
  reviewVisible,
  venueVisible,
} from '../../platform/db/visibility';
import { linkStands, linkWords } from '../../platform/db/shared-lists';

/** How to read one kind of thing that can be reported. `outcomes.ts` says what becomes of it. */
export interface Kind {
  noun: string;
  table: PgTable & { id: PgColumn };
  /** For what is only a part of its row. */
  present?: SQL;
  /** Who hears of a decision. */
  author: SQLWrapper;
  /** Whose own it is. The diner who added a venue has no stake in it. */
  holder: SQLWrapper;
  /** The row whose lock covers it. */
  cover: [Lockable, SQLWrapper];
  visible: (viewerId: string) => SQL;
  status?: SQLWrapper;
  /** What makes it a changed item, after a moderator let it stand. */
  content: SQLWrapper[];
  /** People other than its author can change it too. */
  shared?: true;
  /** When the reports of new accounts do not count against it. */
  established?: SQL;
  venueId?: SQLWrapper;
  dishId?: SQLWrapper;
  name?: SQLWrapper;
  text?: SQLWrapper;
  stars?: SQLWrapper;
  photoPaths?: SQLWrapper;
  /** The other half of a review and its reply. */
  context?: SQLWrapper;
}

const replier = sql`(select owner_id from venues where id = ${reviews.venueId})`;

const ofReview = {
  table: reviews,
  cover: [venues, reviews.venueId],
  venueId: reviews.venueId,
  dishId: reviews.dishId,
} satisfies Partial<Kind>;

export const KINDS: Record<ReportTarget, Kind> = {
  post: {
    noun: 'post',
    table: posts,
    author: posts.authorId,
    holder: posts.authorId,
    cover: [posts, posts.id],
    visible: (viewerId) => itemVisible(viewerId, posts),
    status: posts.status,
    content: [posts.caption],
    venueId: posts.venueId,
    dishId: posts.dishId,
    text: posts.caption,
    photoPaths: posts.photoPaths,
  },
  review: {
    ...ofReview,
    noun: 'review',
    author: reviews.authorId,
    holder: reviews.authorId,
    visible: reviewVisible,
    status: reviews.status,
    // Joined to the text, so that a review without photos keeps the hash that its case holds.
    content: [
      sql`${reviews.text} || array_to_string(${reviews.photoPaths}, ' ')`,
      reviews.stars,
      reviews.tasteTags,
    ],
    text: reviews.text,
    stars: reviews.stars,
    photoPaths: reviews.photoPaths,
    context: reviews.ownerReply,
  },
  reply: {
    ...ofReview,
    noun: 'reply',
    present: sql`${reviews.ownerReply} is not null`,
    author: replier,
    holder: replier,
    visible: (viewerId) => sql`${reviewVisible(viewerId)} and ${replyVisible(viewerId)}`,
    status: reviews.replyStatus,
    content: [reviews.ownerReply],
    text: reviews.ownerReply,
    context: reviews.text,
  },
  comment: {
    noun: 'comment',
    table: comments,
    author: comments.authorId,
    holder: comments.authorId,
    cover: [posts, comments.postId],
    visible: (viewerId) => sql`${itemVisible(viewerId, comments)} and ${commentOnPost}
      and exists (select from ${posts}
        where ${posts.id} = ${comments.postId} and ${itemVisible(viewerId, posts)})`,
    status: comments.status,
    content: [comments.text],
    text: comments.text,
  },
  dish: {
    noun: 'dish',
    table: dishes,
    author: dishes.createdBy,
    holder: dishes.createdBy,
    cover: [venues, dishes.venueId],
    visible: () => sql`${dishes.status} = 'visible' and ${venueVisible(dishes.venueId)}`,
    status: dishes.status,
    content: [dishes.name, dishes.photoPath],
    shared: true,
    venueId: dishes.venueId,
    dishId: dishes.id,
    name: dishes.name,
    text: sql`nullif(concat_ws(' · ', ${dishes.section}, ${dishes.description}), '')`,
    photoPaths: sql`array_remove(array[${dishes.photoPath}], null)`,
  },
  venue: {
    noun: 'place',
    table: venues,
    author: sql`coalesce(${venues.ownerId}, ${venues.createdBy})`,
    holder: venues.ownerId,
    cover: [venues, venues.id],
    visible: () => venueVisible(venues.id),
    status: venues.status,
    content: [
      ...[venues.name, venues.kind, venues.address, venues.cityId, venues.lat, venues.lon],
      ...[venues.cuisines, venues.photoPaths],
    ],
    shared: true,
    established: sql`(${venues.ownerId} is not null or ${venues.geoSourceId} is not null)`,
    venueId: venues.id,
    name: venues.name,
    text: venues.address,
    photoPaths: venues.photoPaths,
  },
  list: {
    noun: 'list',
    table: listLinks,
    author: listLinks.authorId,
    holder: listLinks.authorId,
    cover: [users, listLinks.authorId],
    visible: linkStands,
    status: listLinks.status,
    content: [linkWords.name, linkWords.notes],
    name: linkWords.name,
    text: linkWords.notes,
  },
  profile: {
    noun: 'profile',
    table: users,
    author: users.id,
    holder: users.id,
    cover: [users, users.id],
    visible: (viewerId) => personVisible(viewerId, users.id),
    content: [users.handle, users.displayName, users.bio, users.avatarPath],
    name: users.displayName,
    text: users.bio,
    photoPaths: sql`array_remove(array[${users.avatarPath}], null)`,
  },
};
