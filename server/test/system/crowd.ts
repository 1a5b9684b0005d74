import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { api, fromValues } from '@food/core';
import fc from 'fast-check';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../../src/platform/db/database';
import { httpClient, signUpAt } from '../support/http-client';
import { addDish, addVenue, LISBON } from '../support/places';
import { plainJpeg } from '../support/posts';

const RETRY_MS = 200;
/** How long the whole crowd may go without one write getting through. */
const GIVE_UP_MS = 180_000;
const photo = await plainJpeg();

/** A line for each thing that diners wrote. Something doubled is there twice. */
export async function storedFacts({ db }) {
  const rows = await rowsOf(
    db,
    sql`select concat_ws(' ', handle, kind, about, value) as fact from users join (
        select author_id as who, 'post' as kind, caption as about, null as value from posts
        union all select author_id, 'comment', text, null from comments
        union all select user_id, 'comment points', ref_id::text, null from point_events where kind = 'comment'
        union all select author_id, 'like', post_id::text, null from likes
        union all select author_id, 'rating', venue_id::text, stars::text from ratings where dish_id is null
        union all select author_id, 'review', dish_id::text, text from reviews
        union all select author_id, 'recommendation', venue_id::text, note from recommendations
        union all select follower_id, 'follow', followee_id::text, null from follows
      ) facts on who = users.id`,
  );
  return rows.map(({ fact }) => fact).sort();
}

async function post(diner, venue) {
  const body = { venueId: venue.id, caption: randomUUID(), photoPaths: [await diner.upload()] };
  const { id } = await diner.write(api.createPost, { body });
  diner.facts.set(`post ${body.caption}`, '');
  return { id, caption: body.caption };
}

async function toggle(diner, fact, [on, off], params) {
  const undo = diner.facts.delete(fact);
  await diner.write(undo ? off : on, { params });
  if (!undo) diner.facts.set(fact, '');
}

/** Each notes what the server acknowledged. `pick` chooses from a list. */
const ACTIONS = [
  async (diner, { venues }, pick) => diner.posts.push(await post(diner, pick(venues))),
  async (diner) => {
    const own = diner.posts.shift();
    if (!own) return;
    await diner.write(api.deletePost, { params: { id: own.id } });
    diner.facts.delete(`post ${own.caption}`);
  },
  async (diner, { posts }, pick) => {
    const body = { text: randomUUID() };
    const { id } = await diner.write(api.addComment, { params: { id: pick(posts).id }, body });
    diner.facts.set(`comment ${body.text}`, '').set(`comment points ${id}`, '');
  },
  (diner, { posts }, pick) => {
    const { id } = pick(posts);
    return toggle(diner, `like ${id}`, [api.likePost, api.unlikePost], { id });
  },
  async (diner, { venues }, pick) => {
    const [{ id }, stars] = [pick(venues), pick([1, 2, 3, 4, 5])];
    await diner.write(api.rateVenue, { params: { id }, body: { stars } });
    diner.facts.set(`rating ${id}`, stars);
  },
  async (diner, { dishes }, pick) => {
    const { id } = pick(dishes);
    const tasteTags = fromValues([pick([0, 5]), 1, 2, 3, 4, pick([0, 5])]);
    const body = { stars: pick([2, 5]), text: randomUUID(), tasteTags };
    await diner.write(api.reviewDish, { params: { id }, body });
    diner.facts.set(`review ${id}`, body.text);
  },
  async (diner, { venues }, pick) => {
    const [{ id }, note] = [pick(venues), randomUUID()];
    await diner.write(api.recommend, { params: { venueId: id }, body: { note } });
    diner.facts.set(`recommendation ${id}`, note);
  },
  (diner, { diners }, pick) => {
    const { id, handle } = pick(diners.filter((other) => other !== diner));
    return toggle(diner, `follow ${id}`, [api.follow, api.unfollow], { handle });
  },
  (diner) => diner.read(api.forYou, { query: { cityId: LISBON.id } }),
  (diner) => diner.read(api.followingFeed),
];

/**
 * Diners who do mixed work on the few same venues and posts, and who retry as the app does: with
 * the same key, on whichever server is next. `addresses` may change while they work.
 */
export async function gatherCrowd(addresses: string[], size: number) {
  const tally = { acknowledged: 0, retried: 0 };
  let turn = 0;
  let lastProgress = Date.now();

  async function persist(token, attempt) {
    for (;;) {
      turn += 1;
      try {
        return await attempt(httpClient(addresses[turn % addresses.length], token));
      } catch (error) {
        const isAway = / answered 503|^fetch failed|^terminated/.test(error.message);
        if (!isAway || Date.now() > lastProgress + GIVE_UP_MS) throw error;
        tally.retried += 1;
        await sleep(RETRY_MS);
      }
    }
  }

  async function enrol() {
    const { id, handle, token, call } = await signUpAt(addresses[0]);
    return {
      ...{ id, handle, call, facts: new Map(), posts: [] },
      read: (route, input) => persist(token, (client) => client.call(route, input)),
      upload: () => persist(token, (client) => client.upload(photo)),
      async write(route, input) {
        const headers = { 'idempotency-key': randomUUID() };
        const answer = await persist(token, (client) => client.call(route, input, headers));
        tally.acknowledged += 1;
        lastProgress = Date.now();
        return answer;
      },
    };
  }

  const diners = [];
  while (diners.length < size) diners.push(await enrol());
  const hosts = diners.slice(0, 5);
  const venues = await Promise.all(hosts.map((host) => addVenue(host)));
  const dishes = await Promise.all(hosts.map((host, index) => addDish(host, venues[index])));
  const posts = await Promise.all(hosts.map((host, index) => post(host, venues[index])));

  return {
    tally,
    facts: () =>
      diners
        .flatMap(({ handle, facts }) =>
          [...facts].map((fact) => [handle, ...fact].join(' ').trim()),
        )
        .sort(),

    /** Keeps everyone working until `trouble` ends. It gets a way to wait for more writes. */
    async workThrough(trouble) {
      let working = true;
      const work = diners.map(async (diner, seed) => {
        const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 997 });
        let next = 0;
        const pick = (list) => list[numbers[next++ % numbers.length] % list.length];
        while (working) await pick(ACTIONS)(diner, { diners, venues, dishes, posts }, pick);
      });
      async function moreWrites(count) {
        const wanted = tally.acknowledged + count;
        while (working && tally.acknowledged < wanted) await sleep(5);
      }
      const all = [...work, trouble(moreWrites)].map((part) =>
        part.finally(() => (working = false)),
      );
      await Promise.allSettled(all);
      await Promise.all(all);
    },
  };
}
