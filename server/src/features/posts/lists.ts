import { api } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { overseeing } from '../../domain/moderation/oversight';
import { hasHandle, visibleDiner } from '../../domain/people/people';
import { pageLimit } from '../../platform/db/database';
import { follows, posts, userCounters, users } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { read } from '../../http/endpoint';
import {
  afterCursor,
  newestFirst,
  pagedPosts,
  postVisible,
  postVisibleOrOwn,
  viewerId,
} from './rows';

const postsOfHandle = pagedPosts(
  sql`select ${posts.id} from ${posts}
    where ${posts.authorId} = (select ${users.id} from ${users} where ${hasHandle(sql.placeholder('handle'))})
      and ${afterCursor} and ${postVisibleOrOwn}
    ${newestFirst} limit ${pageLimit}`,
);

export const userPosts = read(api.userPosts, async (asked, { params, query }) => {
  const reading = await overseeing(asked, params.handle);
  const page = await postsOfHandle(reading, query, params);
  if (page.items.length === 0) await visibleDiner(reading.db, reading.viewer.id, params.handle);
  return page;
});

/** Reading this many recent posts costs about as much as looking up one person's newest post. */
const RECENT_POSTS_PER_FOLLOW = 8;

const followed = sql`select ${follows.followeeId} as id from ${follows}
  where ${follows.followerId} = ${viewerId}`;

/**
 * Two ways to the same page. `recent` filters everyone's newest posts, which is quick for someone
 * who follows many; it reads a bounded number, and is used only if it fills the page. Otherwise
 * `latest` finds the followed people who posted last, and only their posts are read.
 * `is true` stops the planner from making the `in` a join, which would lose the index order.
 */
const postsOfFollowed = pagedPosts(sql`
    with recent as materialized (
      select ${posts.id} from (
        select id, author_id, venue_id, status from ${posts} where ${afterCursor} ${newestFirst}
        limit (select ${userCounters.followingCount} * ${sql.raw(String(RECENT_POSTS_PER_FOLLOW))}
          from ${userCounters} where ${userCounters.id} = ${viewerId})
      ) posts
      where (${posts.authorId} in (${followed})) is true and ${postVisible} limit ${pageLimit}
    ), latest as materialized (
      select posts.* from (${followed}) followed cross join lateral (
        select id, author_id, created_at from ${posts}
        where ${posts.authorId} = followed.id and ${afterCursor} and ${postVisible}
        ${newestFirst} limit 1
      ) posts ${newestFirst} limit ${pageLimit}
    )
    select id from recent where (select count(*) from recent) = ${pageLimit}
    union all (
      select ${posts.id} from latest cross join lateral (
        select id, created_at from ${posts}
        where ${posts.authorId} = latest.author_id and ${afterCursor} and ${postVisible}
          and ${posts.createdAt} >= (select case when count(*) = ${pageLimit}
            then min(created_at) else '-infinity' end from latest)
        ${newestFirst} limit ${pageLimit}
      ) posts
      where (select count(*) from recent) < ${pageLimit}
      ${newestFirst} limit ${pageLimit}
    )`);

export const followingFeed = read(api.followingFeed, async (reading, { query }) => {
  const { db, viewer } = reading;
  const page = await postsOfFollowed(reading, query);
  const own = and(eq(follows.followerId, viewer.id), personVisible(viewer.id, follows.followeeId));
  return { ...page, followsAnyone: page.items.length > 0 || (await db.$count(follows, own)) > 0 };
});
