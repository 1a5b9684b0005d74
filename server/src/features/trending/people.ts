import { api, closeness, GOOD_MATCH, id, toValues, TRENDING_WINDOW_MS } from '@food/core';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { rowsOf, statement } from '../../platform/db/database';
import { follows, users } from '../../platform/db/schema';
import { personVisible, unseenPeople } from '../../platform/db/visibility';
import { followChanges } from '../../domain/counters/recount';
import { scopeOf } from '../../domain/ranking';
import { read, type Reading } from '../../http/endpoint';
import { cutPage, readCursor } from '../../http/paging';
import { listedColumns, listedPersonOf } from '../../domain/people/listed';
import { perServices, type Context } from '../../platform/services';
import { precedes, type ChartKey } from './chart';
import { firstLocals } from './locals';

/** How soon another process's follows show. This process's own show at once. */
const SHARED_FOR_MS = 1000;

/** The score is the number of followers gained. */
interface Riser extends ChartKey {
  taste: number[] | null;
}

function countRisers({ db, now }: Context, byWhom: SQL): Promise<Riser[]> {
  const since = new Date(now.getTime() - TRENDING_WINDOW_MS).toISOString();
  return rowsOf<Riser>(
    db,
    sql`select gains.*, (select to_json(taste) from users where id = gains.id) as taste
      from (select ${follows.followeeId} as id, count(*)::int as score from ${follows}
        where ${follows.createdAt} > ${since} and ${follows.createdAt} <= ${now.toISOString()}
          and ${byWhom} and ${personVisible(null, follows.followerId)}
        group by 1) gains
      order by score desc, id`,
  );
}

interface Count {
  at: number;
  changes: number;
  risers: Promise<Riser[]>;
}

const shared = perServices((): { latest?: Count } => ({}));

/** The count is the same for every viewer, so requests that come together share one. */
function everyonesRisers(context: Context): Promise<Riser[]> {
  const state = shared(context.services);
  const at = context.now.getTime();
  const changes = followChanges(context.services).count;
  const { latest } = state;
  if (latest?.changes === changes && Math.abs(at - latest.at) < SHARED_FOR_MS) return latest.risers;
  state.latest = { at, changes, risers: countRisers(context, sql`true`) };
  return state.latest.risers;
}

function peersRisers(reading: Reading): Promise<Riser[]> {
  return countRisers(
    reading,
    sql`${follows.followerId} in
      (select mine.followee_id from follows mine where mine.follower_id = ${reading.viewer.id})`,
  );
}

const unseen = statement((db) =>
  db
    .select({ id: sql<string>`id` })
    .from(sql`(${unseenPeople(sql.placeholder('viewerId'))}) unseen`),
);

const peopleById = statement((db) =>
  db
    .select(listedColumns)
    .from(users)
    .where(sql`${users.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`),
);

const pageKey = z.tuple([z.int(), id]).transform(([score, lastId]) => ({ score, id: lastId }));

export const trendingPeople = read(api.trendingPeople, async (reading, { query }) => {
  const { db, viewer } = reading;
  const after = readCursor<ChartKey | null>(query.cursor, pageKey, null);
  const [risers, hidden] = await Promise.all([
    query.following ? peersRisers(reading) : everyonesRisers(reading),
    unseen(db).execute({ viewerId: viewer.id }),
  ]);
  const hiddenIds = new Set(hidden.map((person) => person.id));
  const own = viewer.taste && toValues(viewer.taste);
  const suits = ({ taste }: Riser): boolean =>
    !query.matchMyTaste ||
    (own !== null && taste !== null && closeness(own, taste, 1) >= GOOD_MATCH);

  const candidates = risers.filter(
    (riser) => (!after || precedes(after, riser)) && !hiddenIds.has(riser.id) && suits(riser),
  );
  const next = query.local
    ? await firstLocals(reading, scopeOf(reading, query), candidates, query.limit + 1)
    : candidates.slice(0, query.limit + 1);
  const { items, nextCursor } = cutPage(next, query.limit, (last) => [last.score, last.id]);
  const rows = await peopleById(db).execute({
    ids: items.map((riser) => riser.id),
    viewerId: viewer.id,
  });
  return {
    items: items.flatMap((riser) => {
      const row = rows.find((person) => person.id === riser.id);
      return row ? { ...listedPersonOf(viewer, row), followersGained: riser.score } : [];
    }),
    nextCursor,
  };
});
