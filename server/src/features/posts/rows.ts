import type { Page, Post } from '@food/core';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { personColumns, personOf } from '../../domain/people/people';
import { statement, type Db } from '../../platform/db/database';
import { dishes, likes, posts, users, venues } from '../../platform/db/schema';
import { itemVisible, venueVisible } from '../../platform/db/visibility';
import { dishRefColumns, dishRefOf, venueRefs } from '../../domain/cards/cards';
import type { Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { found } from '../../http/refusal';
import { shownCommentCount } from './shown-comments';

export const viewerId = sql.placeholder('viewerId');
export const postVisible = itemVisible(viewerId, posts);
/** An author still sees a post that is hidden from others. */
export const postVisibleOrOwn = sql`(${postVisible}
  or (${posts.authorId} = ${viewerId} and ${venueVisible(posts.venueId)}))`;

export const newestFirst = sql`order by ${posts.createdAt} desc, ${posts.id} desc`;
export const afterCursor = sql`(${posts.createdAt}, ${posts.id})
  < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;

interface PostRow {
  post: typeof posts.$inferSelect;
  author: Parameters<typeof personOf>[0];
  venueName: string;
  ownerId: string | null;
  dish: Parameters<typeof dishRefOf>[1] | null;
  liked: true | null;
  commentCount: number;
}

interface PostQuery {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<PostRow[]> };
}

/** The posts that meet a condition, newest first. */
function selectPosts(db: Db, condition: SQL): PostQuery {
  return db
    .select({
      post: posts,
      author: personColumns,
      venueName: venues.name,
      ownerId: venues.ownerId,
      dish: dishRefColumns,
      commentCount: shownCommentCount,
      // As a value and not as `exists`, which PostgreSQL may answer by hashing all of one's likes.
      liked: sql<true | null>`(select true from ${likes}
        where ${likes.authorId} = ${viewerId} and ${likes.postId} = ${posts.id})`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .innerJoin(venues, eq(venues.id, posts.venueId))
    .leftJoin(dishes, eq(dishes.id, posts.dishId))
    .where(condition)
    .orderBy(desc(posts.createdAt), desc(posts.id));
}

async function postsOf(reading: Reading, rows: PostRow[]): Promise<Post[]> {
  const refOf = await venueRefs(
    reading,
    rows.map(({ post }) => post.venueId),
  );
  return rows.map(({ post, author, venueName, ownerId, dish, liked, commentCount }) => {
    const { id, caption, photoPaths, likeCount, edited } = post;
    const venue = refOf({ id: post.venueId, name: venueName });
    return {
      id,
      author: personOf(author),
      venue,
      dish: dish && dishRefOf(reading.viewer, dish),
      caption,
      photoPaths,
      photos: post.photoLooks.map((look, index) => ({ path: photoPaths[index] ?? '', ...look })),
      // An owner's stars from before their claim no longer count anywhere.
      ...(post.stars !== null && post.authorId !== ownerId && { stars: post.stars }),
      likeCount,
      commentCount,
      liked: liked === true,
      edited,
      ...(post.status === 'hidden' && { hidden: true as const }),
      createdAt: post.createdAt.toISOString(),
    };
  });
}

const byId = statement((db) =>
  selectPosts(db, sql`${posts.id} = ${sql.placeholder('id')} and ${postVisibleOrOwn}`),
);

/** The post, or 404 where the viewer may not see it. */
export async function visiblePost(reading: Reading, id: string): Promise<Post> {
  const rows = await byId(reading.db).execute({ id, viewerId: reading.viewer.id });
  return found((await postsOf(reading, rows))[0], 'post');
}

/** A paged list, from a query for the ids of its next `pageLimit` posts. */
export function pagedPosts(
  nextIds: SQL,
): (
  reading: Reading,
  query: { cursor?: string; limit: number },
  values?: object,
) => Promise<Page<Post>> {
  const page = statement((db) => selectPosts(db, sql`${posts.id} = any(array(${nextIds}))`));
  return async (reading, { cursor, limit }, values) => {
    const given = { ...values, ...timeCursor(cursor), viewerId: reading.viewer.id };
    const rows = await page(reading.db).execute({ ...given, rows: limit + 1 });
    const { items, nextCursor } = cutPage(rows, limit, ({ post }) => timeKeyOf(post));
    return { items: await postsOf(reading, items), nextCursor };
  };
}
