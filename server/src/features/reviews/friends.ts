import { api, closeness, toValues } from '@food/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { dishRefColumns, dishRefOf } from '../../domain/cards/cards';
import { personColumns, personOf } from '../../domain/people/people';
import { read } from '../../http/endpoint';
import { cutPage, timeCursor } from '../../http/paging';
import { pageLimit, statement } from '../../platform/db/database';
import { dishes, reviews, users } from '../../platform/db/schema';
import { notByOwner, personVisible } from '../../platform/db/visibility';
import { findTarget } from './target';

const given = sql.placeholder;

const byFriend = sql`venue_id = ${given('id')}
  and author_id in (select followee_id from follows where follower_id = ${given('viewerId')})`;

/** What the viewer's friends have published of the venue. Stars alone are private, so never here. */
const published = sql`(
  select author_id, venue_id, created_at, dish_id, 'review' as kind,
      case when dish_id is null then stars end as stars
    from reviews where ${byFriend} and status = 'visible'
  union all select author_id, venue_id, created_at, dish_id, 'post', stars
    from posts where ${byFriend} and status = 'visible'
  union all select author_id, venue_id, created_at, null, 'recommendation', null
    from recommendations where ${byFriend}) said`;

const friendPage = statement((db) => {
  const authorId = sql`said.author_id`;
  const lastAt = sql`max(said.created_at)`;
  return db
    .select({
      person: { ...personColumns, taste: users.taste },
      lastAt: sql`${lastAt}`.mapWith(reviews.createdAt),
      // A review's stars follow its author's rating, and a post's are those of one meal.
      stars: sql<number | null>`(array_agg(said.stars order by said.kind = 'review' desc,
        said.created_at desc) filter (where said.stars is not null))[1]`,
      recommends: sql<boolean>`bool_or(said.kind = 'recommendation')`,
      dishIds: sql<(string | null)[]>`json_agg(said.dish_id order by said.created_at desc)`,
    })
    .from(published)
    .innerJoin(users, eq(users.id, authorId))
    .where(
      and(
        personVisible(given('viewerId'), authorId),
        notByOwner({ authorId, venueId: sql`said.venue_id` }),
      ),
    )
    .groupBy(users.id)
    .having(sql`(${lastAt}, ${users.id}) < (${given('cursorTime')}, ${given('cursorId')})`)
    .orderBy(desc(lastAt), desc(users.id))
    .limit(pageLimit);
});

export const venueFriends = read(api.venueFriends, async ({ db, viewer }, { params, query }) => {
  await findTarget(db, 'venue', params.id);
  const values = { ...params, ...timeCursor(query.cursor), viewerId: viewer.id };
  const rows = await friendPage(db).execute({ ...values, rows: query.limit + 1 });
  const { items, nextCursor } = cutPage(rows, query.limit, (row) => [row.lastAt, row.person.id]);
  const ids = items.flatMap(({ dishIds }) => dishIds.filter((id) => id !== null));
  const named = and(inArray(dishes.id, ids), eq(dishes.status, 'visible'));
  const had = ids.length > 0 ? await db.select(dishRefColumns).from(dishes).where(named) : [];
  const refs = new Map<string | null, ReturnType<typeof dishRefOf>>(
    had.map((dish) => [dish.id, dishRefOf(viewer, dish)]),
  );
  return {
    items: items.map(({ person, stars, recommends, dishIds }) => ({
      person: personOf(person),
      similarity:
        viewer.taste && person.taste && closeness(toValues(viewer.taste), person.taste, 1),
      stars,
      recommends,
      dishes: [...new Set(dishIds)].flatMap((id) => refs.get(id) ?? []),
    })),
    nextCursor,
  };
});
