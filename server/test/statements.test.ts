import { AsyncLocalStorage } from 'node:async_hooks';
import { api } from '@food/core';
import { NoopLogger, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { nameOf, visitOf } from '../../bench/cases/case';
import { MENUS } from '../../bench/cases/menus';
import { READS } from '../../bench/cases/reads';
import { SHARING } from '../../bench/cases/sharing';
import { TABLES } from '../../bench/cases/tables';
import { generate } from '../../bench/generator';
import { claimedVenue, DISHES_PER_VENUE, idOf, SMALL } from '../../bench/support/scales';
import { subjectsOf } from '../../bench/support/visits';
import { buildApp } from '../src/app';
import { openCommunity } from './support/community';

const SCALE = { ...SMALL, posts: 4000 };
const SEED = 1;
const LISTS = Object.values(api).filter(
  (route) => route.query?.shape?.limit && route !== api.search && route !== api.ownTables,
);
/** A list of cities or of people by name can end a little short of 50. */
const NEARLY_FULL = 40;
const CASES = [...READS, ...MENUS, ...SHARING, ...TABLES];

/** Keeps a request's statements apart from those of work in the background. */
const statementsOfRequest = new AsyncLocalStorage();
let community;
let visit;

beforeAll(async () => {
  vi.spyOn(NoopLogger.prototype, 'logQuery').mockImplementation((text) => {
    statementsOfRequest.getStore()?.push(text);
  });
  community = await openCommunity();
  const { services, db } = community;
  await generate(services, SCALE, SEED);
  // Fills the lists that a small community leaves short.
  await db.execute(sql`update reviews set created_at = now() where stars = 1`);
  await db.execute(sql`update follows set created_at = now()`);
  await db.execute(sql`update users set suspended_at = now() where id >= ${idOf('diner', 445)}`);
  await db.execute(sql`insert into follows (follower_id, followee_id, created_at)
    select ${idOf('diner', 0)}, id, now() from users offset 300 on conflict do nothing`);
  await db.execute(sql`insert into blocks (blocker_id, blocked_id, created_at)
    select ${idOf('diner', 5)}, id, now() from users offset 300 on conflict do nothing`);
  await db.execute(sql`insert into venue_suggestions (id, venue_id, author_id, changes, created_at)
    select gen_random_uuid(), id, ${idOf('diner', 0)}, '{"closedDown":true}', now() from venues limit 80`);
  await db.execute(sql`insert into unwanted_venues (author_id, venue_id, created_at)
    select ${idOf('diner', 0)}, id, now() from venues order by id desc limit 55`);
  await db.execute(sql`insert into venues (id, name, name_key, kind, lat, lon, city_id, cuisines, created_at)
    select gen_random_uuid(), 'New ' || name, 'new' || name_key, kind, lat, lon, city_id, cuisines, now()
    from venues`);

  // A second server, whose ranking index starts from what is stored now.
  const venue = claimedVenue(0);
  visit = visitOf(
    { app: await buildApp(services), services },
    {
      ...subjectsOf(SCALE, SEED)(),
      viewer: 0,
      other: 0,
      venueId: idOf('venue', venue),
      ownedVenueId: idOf('venue', venue),
      dishId: idOf('dish', venue * DISHES_PER_VENUE),
      postId: idOf('post', 0),
    },
  );
}, 300_000);

afterAll(async () => {
  // Both would slow every file that this worker runs next.
  statementsOfRequest.disable();
  vi.restoreAllMocks();
  await visit.app.close();
  await community.close();
});

async function pageOf(call, limit) {
  const statements = [];
  const { items } = await statementsOfRequest.run(statements, () => call({ limit }));
  return { items: items.length, statements: statements.length };
}

test.each(LISTS.map(nameOf))('%s takes as many statements for 50 items as for 5', async (name) => {
  const lengths = [];
  for (const { arrange, variant } of CASES.filter(({ route }) => route === name)) {
    const call = await arrange(visit);
    // The first call may fill a cache.
    await call();
    const [few, many] = [await pageOf(call, 5), await pageOf(call, 50)];
    expect(few.statements).toBeGreaterThan(0);
    expect(many.statements, variant).toBe(few.statements);
    lengths.push(many.items);
  }
  const hint = 'a case in bench/cases must fill a page';
  expect(Math.max(...lengths), hint).toBeGreaterThan(NEARLY_FULL);
});

test("a diner's tables, of which there can be 20, take as many statements as 5", async () => {
  const body = { name: 'Dinner', ...visit.position };
  for (let count = 0; count < 20; count += 1) await visit.owner.call(api.startTable, { body });
  const call = (query) => visit.owner.call(api.ownTables, { query });
  const [few, many] = [await pageOf(call, 5), await pageOf(call, 50)];
  expect(many).toEqual({ items: 20, statements: few.statements });
});

// A longer page can reach a further group of results, or take the walk for them one step further.
test('a search takes a few statements more at most, and none for each item', async () => {
  const call = (query) => visit.me.call(api.search, { query: { ...query, q: 'ca' } });
  const [few, many] = [await pageOf(call, 5), await pageOf(call, 50)];
  expect(many.items).toBe(50);
  expect(many.statements - few.statements).toBeLessThanOrEqual(3);
});
