import { api } from '@food/core';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { recounting } from '../../domain/counters/recount';
import { moveEntries } from '../../domain/lists/merge';
import { settlePrices } from '../../domain/venues/prices';
import { write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, invalid } from '../../http/refusal';
import { rowsOf } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import * as schema from '../../platform/db/schema';
import { lockVenue, type VenueRow } from './stored-venue';

const { venues, dishes, ratings, reviews, posts, users } = schema;

/** Tables with one row for a person and a venue, by the columns that tell that venue's rows apart. */
const ONE_EACH: [PgTable, string[]][] = [
  [schema.recommendations, ['author_id']],
  [schema.removedRecommendations, ['author_id']],
  [schema.unwantedVenues, ['author_id']],
  [schema.tableVotes, ['table_id', 'author_id']],
  [schema.venuePrices, ['author_id']],
  [schema.venueViews, ['user_id', 'day']],
];

/** For a row called `moved`: the staying venue's dish of the same name, or else its own. */
function dishAfter(intoId: string): SQL {
  return sql`coalesce((select kept.id from dishes own join dishes kept
      on kept.venue_id = ${intoId} and kept.name_key = own.name_key
    where own.id = moved.dish_id), moved.dish_id)`;
}

/**
 * A diner counts once. Of two votes the one on the venue that stays wins, unless it is stars alone
 * against a review. The other rests, unseen, with the twin.
 */
async function moveVotes(writing: Writing, twinId: string, intoId: string): Promise<void> {
  const { db } = writing;
  const dishId = dishAfter(intoId);
  const judged = (table: PgTable): SQL => sql`exists (select from ${table} kept
    where kept.venue_id = ${intoId} and kept.author_id = moved.author_id
      and kept.dish_id is not distinct from ${dishId})`;
  const scope = [ratings, reviews].map((table): [PgTable, SQL] => [
    table,
    inArray(table.venueId, [twinId, intoId]),
  ]);
  await recounting(writing, scope, async () => {
    await db.execute(sql`delete from ratings bare using reviews moved
      where moved.venue_id = ${twinId} and bare.venue_id = ${intoId}
        and bare.author_id = moved.author_id and bare.dish_id is not distinct from ${dishId}
        and not ${judged(reviews)}`);
    // Reviews first: each has a vote, and the votes say who has judged both.
    for (const table of [reviews, ratings]) {
      await db.execute(sql`update ${table} moved set venue_id = ${intoId}, dish_id = ${dishId}
        where venue_id = ${twinId} and not ${judged(ratings)}`);
    }
  });
  await db.execute(sql`update diet_reports set dish_id = ratings.dish_id from ratings
    where ratings.id = diet_reports.rating_id and ratings.venue_id = ${intoId}
      and diet_reports.dish_id <> ratings.dish_id`);
}

async function moveEverything(writing: Writing, twinId: string, intoId: string): Promise<void> {
  const { db } = writing;
  await moveVotes(writing, twinId, intoId);
  await db.execute(sql`update posts moved set venue_id = ${intoId}, dish_id = ${dishAfter(intoId)}
    where venue_id = ${twinId}`);
  await db.execute(sql`update media_uses set pictured_dish_id = ${dishAfter(intoId)}
    from (select id as dish_id from dishes where venue_id = ${twinId}) moved
    where pictured_dish_id = moved.dish_id`);
  const tables: [PgTable, string[]][] = [[dishes, ['name_key']], ...ONE_EACH];
  for (const [table, key] of tables) {
    const same = key.map(
      (name) => sql`kept.${sql.identifier(name)} = moved.${sql.identifier(name)}`,
    );
    await db.execute(sql`update ${table} moved set venue_id = ${intoId} where venue_id = ${twinId}
      and not exists (select from ${table} kept where kept.venue_id = ${intoId} and ${sql.join(same, sql` and `)})`);
  }
  await moveEntries(db, twinId, intoId);
  await db.execute(sql`update dining_tables set venue_id = ${intoId} where venue_id = ${twinId}`);
  await db.execute(sql`update notifications set venue_id = ${intoId} where venue_id = ${twinId}`);
  await db.execute(sql`update report_cases moved set venue_id = ${intoId}
    where venue_id = ${twinId} and target_type <> 'venue'`);
}

async function lockWhatMoves({ db }: Writing, twinId: string): Promise<void> {
  const idsOf = async (query: SQL): Promise<string[]> =>
    (await rowsOf<{ id: string }>(db, query)).map(({ id }) => id);
  const authors = [ratings, schema.recommendations, schema.listEntries].map(
    (table) => sql`select author_id as id from ${table} where venue_id = ${twinId}`,
  );
  await lockRows(db, users, await idsOf(sql.join(authors, sql` union `)));
  for (const table of [dishes, posts]) {
    await lockRows(db, table, await idsOf(sql`select id from ${table} where venue_id = ${twinId}`));
  }
}

/** What the twin knows and the venue that stays does not. */
function gapsFilled(twin: VenueRow, into: VenueRow): Partial<VenueRow> {
  const filled: Partial<VenueRow> = {};
  const factSources = { ...into.factSources };
  for (const fact of ['hours', 'phone', 'website', 'wheelchair', 'outdoorSeating'] as const) {
    // A diner's word stays with the twin, where their suspension can still reach it.
    if (into[fact] !== null || twin[fact] === null || twin.factSources[fact] === 'diner') continue;
    Object.assign(filled, { [fact]: twin[fact] });
    factSources[fact] = twin.factSources[fact];
  }
  const names = [...into.otherNames, ...twin.otherNames, twin.name];
  const otherNames = [...new Set(names)].filter((name) => name !== into.name);
  return { ...filled, factSources, otherNames, address: into.address || twin.address };
}

export const mergeVenue = write(api.mergeVenue, async (writing, { params, body }) => {
  const { db, viewer, now } = writing;
  if (params.id === body.intoId) throw invalid({ intoId: 'Choose another place.' });
  await lockRows(db, venues, [params.id, body.intoId]);
  const [twin, into] = [await lockVenue(writing, params.id), await lockVenue(writing, body.intoId)];
  if (twin.ownerId) {
    throw conflict(
      'claimed',
      `${twin.name} has an owner, so it stays. Merge the other place into it.`,
    );
  }
  const { claims } = schema;
  if (await db.$count(claims, and(eq(claims.venueId, twin.id), eq(claims.status, 'pending')))) {
    throw conflict('claim_pending', `Decide the claim to ${twin.name} first.`);
  }
  if (into.ownerId === viewer.id) throw forbidden('Another moderator must merge into your place.');
  if (twin.sample !== into.sample)
    throw conflict('sample', 'A sample place cannot be merged with a real one.');
  await lockWhatMoves(writing, twin.id);
  await moveEverything(writing, twin.id, into.id);
  await db.update(venues).set(gapsFilled(twin, into)).where(eq(venues.id, into.id));
  await db
    .update(venues)
    .set({ mergedInto: into.id, status: 'hidden', editedAt: now })
    .where(or(eq(venues.id, twin.id), eq(venues.mergedInto, twin.id)));
  await settlePrices(writing, [into.id]);
  return { id: into.id };
});
