import type { Page, Post } from '@food/core';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { personColumns, personOf } from '../auth/people';
import { statement } from '../db/database';
import { dishes, likes, posts, users, venues } from '../db/schema';
import { itemVisible } from '../db/visibility';
import { dishRefColumns, dishRefOf, venueRefs } from '../discovery/cards';
import type { Reading } from '../http/endpoint';
import { cutPage, timeCursor } from '../http/paging';
import { found } from '../http/refusal';

export const viewerId = sql.placeholder('viewerId');
export const postVisible = itemVisible(viewerId, posts);

export const newestFirst = sql`order by ${posts.createdAt} desc, ${posts.id} desc`;
export const afterCursor = sql`(${posts.createdAt}, ${posts.id})
  < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;

/** Reads the posts that meet a condition, newest first, in one prepared statement. */
function postReader(
  condition: SQL,
): (reading: Reading, values: Record<string, unknown>) => Promise<Post[]> {
  const select = statement((db) =>
    db
      .select({
        post: posts,
        author: personColumns,
        venueName: venues.name,
        dish: dishRefColumns,
        // As a value and not as `exists`, which PostgreSQL may answer by hashing all of one's likes.
        liked: sql<true | null>`(select true from ${likes}
          where ${likes.authorId} = ${viewerId} and ${likes.postId} = ${posts.id})`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .innerJoin(venues, eq(venues.id, posts.venueId))
      .leftJoin(dishes, eq(dishes.id, posts.dishId))
      .where(condition)
      .orderBy(desc(posts.createdAt), desc(posts.id)),
  );
  return async (reading, values) => {
    const rows = await select(reading.db).execute({ ...values, viewerId: reading.viewer.id });
    const refOf = await venueRefs(
      reading,
      rows.map(({ post }) => post.venueId),
    );
    return rows.map(({ post, author, venueName, dish, liked }) => {
      const venue = refOf({ id: post.venueId, name: venueName });
      return {
        ...post,
        author: personOf(author),
        venue,
        dish: dish && dishRefOf(reading.viewer, dish, venue),
        photos: post.photoLooks.map((look, index) => ({
          path: post.photoPaths[index] ?? '',
          ...look,
        })),
        liked: liked === true,
        createdAt: post.createdAt.toISOString(),
      };
    });
  };
}

const readById = postReader(sql`${posts.id} = ${sql.placeholder('id')} and ${postVisible}`);

/** The post, or 404 where the viewer may not see it. */
export async function visiblePost(reading: Reading, id: string): Promise<Post> {
  return found((await readById(reading, { id }))[0], 'post');
}

/**
 * A paged list, from a query for the ids of its next `count` posts. Each page size has a statement
 * of its own, because PostgreSQL plans afresh on every call when a limit is a parameter.
 */
export function pagedPosts(
  nextIds: (count: number) => SQL,
): (
  reading: Reading,
  query: { cursor?: string; limit: number },
  values?: object,
) => Promise<Page<Post>> {
  const readers = new Map<number, ReturnType<typeof postReader>>();
  return async (reading, { cursor, limit }, values) => {
    const reader =
      readers.get(limit) ?? postReader(sql`${posts.id} = any(array(${nextIds(limit + 1)}))`);
    readers.set(limit, reader);
    const rows = await reader(reading, { ...values, ...timeCursor(cursor) });
    return cutPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  };
}

export function literal(number: number): SQL {
  return sql.raw(String(number));
}
