import { fromValues, type ListedPerson, type Page, type Profile } from '@food/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { hasHandle, visibleDiner } from '../../domain/people/people';
import { pageLimit, statement } from '../../platform/db/database';
import {
  follows,
  posts,
  recommendations,
  reviews,
  userCounters,
  users,
} from '../../platform/db/schema';
import { hiddenVenues, personVisible, unseenPeople } from '../../platform/db/visibility';
import { reviewCounted } from '../../domain/counters/definitions';
import type { Reading } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { found } from '../../http/refusal';
import { listedColumns, listedPersonOf } from '../../domain/people/listed';

/** As a subselect, so that no viewer's own plan looks cheaper than the one that is kept. */
const viewerId = sql`(select ${sql.placeholder('viewerId')}::uuid)`;

/** Up to this many rows are read sooner than everyone unseen is looked up among them. */
const FEW_ROWS = 200;

/**
 * A stored count, less the rows that its list leaves out for this viewer: those among `rows` whose
 * `column` is in the small set `unseen`. So a large profile costs little more than a small one.
 */
function lessUnseen(stored: PgColumn, rows: SQL, column: PgColumn, unseen: SQL): SQL<number> {
  return sql`${stored} - case when ${stored} <= ${sql.raw(String(FEW_ROWS))}
    then (select count(*) ${rows} and (${column} in (${unseen})) is true)
    else (select coalesce(sum((select count(*) ${rows} and ${column} = unseen.id)), 0)
      from (select distinct id from (${unseen}) ids) unseen) end`.mapWith(Number);
}

function followCount(stored: PgColumn, diner: PgColumn, other: PgColumn): SQL<number> {
  const rows = sql`from ${follows} where ${diner} = ${users.id}`;
  return lessUnseen(stored, rows, other, unseenPeople(viewerId));
}

function itemCount(
  stored: PgColumn,
  table: typeof posts | typeof reviews | typeof recommendations,
  counted: SQL = sql`true`,
): SQL<number> {
  const rows = sql`from ${table} where ${table.authorId} = ${users.id} and ${counted}`;
  return lessUnseen(stored, rows, table.venueId, hiddenVenues);
}

/** An author's grid keeps what is hidden from others. */
const ownHiddenPosts = sql`case when ${users.id} = ${viewerId} then (select count(*) from ${posts}
  where ${posts.authorId} = ${users.id} and ${posts.status} = 'hidden'
    and ${posts.venueId} not in (${hiddenVenues})) else 0 end`;

const profileByHandle = statement((db) =>
  db
    .select({
      ...listedColumns,
      bio: users.bio,
      cuisines: users.cuisines,
      followerCount: followCount(
        userCounters.followerCount,
        follows.followeeId,
        follows.followerId,
      ),
      followingCount: followCount(
        userCounters.followingCount,
        follows.followerId,
        follows.followeeId,
      ),
      postCount: sql`${itemCount(userCounters.postCount, posts, eq(posts.status, 'visible'))}
        + ${ownHiddenPosts}`.mapWith(Number),
      reviewCount: itemCount(userCounters.reviewCount, reviews, reviewCounted),
      recommendationCount: itemCount(userCounters.recommendationCount, recommendations),
    })
    .from(users)
    .innerJoin(userCounters, eq(userCounters.id, users.id))
    .where(and(hasHandle(sql.placeholder('handle')), personVisible(viewerId, users.id))),
);

export async function loadProfile({ db, viewer }: Reading, handle: string): Promise<Profile> {
  const [match] = await profileByHandle(db).execute({ handle, viewerId: viewer.id });
  const row = found(match, 'diner');
  return {
    ...row,
    ...listedPersonOf(viewer, row),
    taste: row.taste && { ...fromValues(row.taste), cuisines: row.cuisines },
  };
}

type FollowList = (
  reading: Reading,
  handle: string,
  query: { cursor?: string | undefined; limit: number },
) => Promise<Page<ListedPerson>>;

/** The people in `other` of the follows that have the diner in `diner`. */
function followList(diner: PgColumn, other: PgColumn): FollowList {
  const page = statement((db) =>
    db
      .select({ ...listedColumns, createdAt: follows.createdAt })
      .from(follows)
      .innerJoin(users, eq(users.id, other))
      .where(
        and(
          eq(diner, sql.placeholder('dinerId')),
          personVisible(viewerId, other),
          sql`(${follows.createdAt}, ${other})
            < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
        ),
      )
      .orderBy(desc(follows.createdAt), desc(other))
      .limit(pageLimit),
  );
  return async ({ db, viewer }, handle, { cursor, limit }) => {
    const { id: dinerId } = await visibleDiner(db, viewer.id, handle);
    const values = { dinerId, viewerId: viewer.id, rows: limit + 1, ...timeCursor(cursor) };
    const { items, nextCursor } = cutPage(await page(db).execute(values), limit, timeKeyOf);
    return { items: items.map((row) => listedPersonOf(viewer, row)), nextCursor };
  };
}

export const listFollowers = followList(follows.followeeId, follows.followerId);
export const listFollowing = followList(follows.followerId, follows.followeeId);
