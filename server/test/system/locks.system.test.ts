import { api, fromValues } from '@food/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { lockPerson } from '../../src/domain/people/people';
import { rowsOf } from '../../src/platform/db/database';
import { openCommunity } from '../support/community';
import { postgresUrl } from '../support/database';
import { runAdmin } from '../support/executable';
import { httpClient, signUpAt } from '../support/http-client';
import { addModerator, reportOf, ruling } from '../support/moderation';
import { addOffer, ownedVenue } from '../support/owners';
import { addDish, addVenue } from '../support/places';
import { addPost, plainJpeg } from '../support/posts';
import { about } from '../support/profiles';
import { REVIEW_TEXT, routesOf } from '../support/reviews';
import { dataForTest, full, inspect, serverForTest } from './running';

const CONNECTIONS = 24;
const CALLS_EACH = full ? 400 : 60;
const of = ({ id }) => ({ params: { id } });

/** Each works on the same few rows as everyone else. `send` gives the answer, if it was a success. */
function mixedActions({ diners, moderator, pest, venues, dishes, posts, photo }) {
  const [reviews, comments, reports] = [[], [], []];
  const keep = (list, answer) => answer && list.push(answer) > 12 && list.shift();
  const authorOf = ({ author }) => diners.find(({ id }) => id === author.id) ?? pest;
  const writeReview = async (diner, send, pick) => {
    const target = pick([...venues, ...dishes]);
    const tasteTags = 'tagCount' in target ? fromValues([pick([0, 5]), 1, 2, 3, 4, 5]) : undefined;
    const body = { stars: pick([1, 3, 5]), text: REVIEW_TEXT, tasteTags };
    keep(reviews, await send(diner, routesOf(target).review, { ...of(target), body }));
  };
  const writeComment = async (diner, send, pick) =>
    keep(comments, await send(diner, api.addComment, { ...of(pick(posts)), body: { text: 'Hm' } }));
  return [
    ...[writeReview, writeReview, writeComment, writeComment],
    (diner, send, pick) => {
      const target = pick([...venues, ...dishes]);
      return send(diner, routesOf(target).rate, { ...of(target), body: { stars: pick([2, 4]) } });
    },
    (diner, send, pick) => send(diner, pick([api.likePost, api.unlikePost]), of(pick(posts))),
    (diner, send, pick) => send(diner, pick([api.follow, api.unfollow]), about(pick(diners))),
    async (diner, send, pick) => {
      const other = about(pick(diners));
      await send(diner, api.block, other);
      await send(diner, api.unblock, other);
    },
    async (diner, send, pick) => {
      const kinds = {
        post: posts,
        review: reviews,
        comment: comments,
        dish: dishes,
        profile: diners,
      };
      const [type, items] = pick(Object.entries(kinds).filter(([, list]) => list.length > 0));
      keep(reports, await send(diner, api.createReport, reportOf(type, pick(items))));
    },
    async (_, send, pick) => {
      const [route, item] = pick([
        [api.deleteReview, pick(reviews)],
        [api.deleteComment, pick(comments)],
      ]);
      if (item) await send(authorOf(item), route, of(item));
    },
    async (_, send, pick) => {
      const place = pick([...posts.keys()]);
      const [old, author] = [posts[place], authorOf(posts[place])];
      const body = { venueId: old.venue.id, photoPaths: [await author.upload(photo)] };
      posts[place] = (await send(author, api.createPost, { body })) ?? old;
      await send(author, api.deletePost, of(old));
    },
    async (_, send, pick) => {
      const report = pick(reports);
      const place = pick([...dishes.keys()]);
      const { venue, name } = dishes[place];
      const choice = pick(['reject', 'reject', 'approve', 'reporter', 'dish', 'suspend']);
      if (choice === 'dish') {
        await send(moderator, api.deleteDish, of(dishes[place]));
        dishes[place] =
          (await send(moderator, api.addDish, { ...of(venue), body: { name } })) ?? dishes[place];
      } else if (choice === 'suspend') {
        await send(moderator, pick([api.suspend, api.reinstate]), about(pest));
      } else if (report && choice === 'reporter') {
        await send(moderator, api.dismissReporter, of(report));
      } else if (report) {
        await send(moderator, api.decideReport, ruling(report, choice));
      }
    },
  ];
}

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test('writes that meet on the same rows from two servers never deadlock', async () => {
    const settings = await dataForTest(true);
    const servers = await Promise.all([serverForTest(settings), serverForTest(settings)]);
    const people = [];
    while (people.length < 10) people.push(await signUpAt(servers[0].url));
    const [moderator, pest, ...diners] = people;
    await runAdmin(settings, ['grant-moderator', moderator.handle]);
    const photo = await plainJpeg();
    const venues = [await addVenue(pest), await addVenue(pest)];
    const dishes = await Promise.all(
      [0, 1, 2, 3].map((at) => addDish(pest, venues[at % 2], `Dish ${at}`)),
    );
    const publish = async (diner) => {
      const body = { venueId: venues[0].id, photoPaths: [await diner.upload(photo)] };
      return diner.call(api.createPost, { body });
    };

    const statuses = {};
    let turn = 0;
    const send = async (diner, route, input) => {
      const { status, body } = await httpClient(servers[turn++ % 2].url, diner.token).send(
        route,
        input,
      );
      statuses[status] = (statuses[status] ?? 0) + 1;
      return status === 200 ? body : null;
    };
    const six = diners.slice(0, 6);
    const eachOther = (act) =>
      Promise.all(
        six.flatMap((one) => six.filter((other) => other !== one).map((other) => act(one, other))),
      );

    const threads = new Map(await Promise.all(six.map(async (one) => [one, await publish(one)])));
    await eachOther((one, other) =>
      send(one, api.addComment, { ...of(threads.get(other)), body: { text: 'Hm' } }),
    );
    await eachOther((one, other) => send(one, api.createReport, reportOf('profile', other)));
    await Promise.all(six.map((one) => send(one, api.deletePost, of(threads.get(one)))));
    await eachOther((one, other) => send(one, api.block, about(other)));
    await eachOther((one, other) => send(one, api.unblock, about(other)));
    expect(statuses).toEqual({ 200: 126 });

    const posts = await Promise.all(diners.slice(0, 4).map(publish));
    for (const target of [...venues, ...dishes]) {
      await pest.call(routesOf(target).review, {
        ...of(target),
        body: { stars: 1, text: REVIEW_TEXT },
      });
    }
    for (const post of posts) await pest.call(api.likePost, of(post));
    const actions = mixedActions({ diners, moderator, pest, venues, dishes, posts, photo });
    await Promise.all(
      Array.from({ length: CONNECTIONS }, async (_, seed) => {
        const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 997 });
        let next = 0;
        const pick = (list) => list[numbers[next++ % numbers.length] % list.length];
        for (let call = 0; call < CALLS_EACH; call += 1)
          await pick(actions)(pick(diners), send, pick);
      }),
    );

    // A connection reports its deadlocks by the time that it ends.
    await Promise.all(servers.map((server) => server.stop()));
    const counted = await inspect(settings, ({ db }) =>
      rowsOf(db, sql`select deadlocks from pg_stat_database where datname = current_database()`),
    );
    console.info('Answers by status:', statuses);
    expect(counted).toEqual([{ deadlocks: 0 }]);
    expect(Object.keys(statuses).filter((status) => status >= 500)).toEqual([]);
    expect(statuses[200]).toBeGreaterThan((CONNECTIONS * CALLS_EACH) / 2);
    await runAdmin(settings, ['verify']);
  });

  async function communityWithCrowd(size) {
    const community = await openCommunity();
    onTestFinished(() => community.close());
    await community.db.execute(sql`with crowd as (
        insert into users (id, handle, display_name, time_zone, created_at, taste, cuisines, notification_switches)
        select gen_random_uuid(), 'crowd_' || n, 'Crowd', 'UTC', now(),
          array[n % 6, n / 6 % 6, n / 36 % 6, n / 216 % 6, 3, 3], '{thai}', '{"offer": true}'
        from generate_series(1, ${size}) n returning id)
      insert into user_figures (id) select id from crowd`);
    return community;
  }
  const crowd = sql`from users where display_name = 'Crowd'`;

  test('a post with 5,000 comments is deleted with their points, while its commenters rate elsewhere', async () => {
    const community = await communityWithCrowd(5000);
    const { db } = community;
    const author = await community.diner();
    const post = await addPost(community, author, (await addVenue(author)).id);
    await db.execute(sql`insert into comments (id, post_id, author_id, text, created_at)
      select gen_random_uuid(), ${post.id}, id, 'Hm', now() ${crowd}`);
    await db.execute(sql`insert into point_events (id, user_id, kind, ref_id, points, capped, day, created_at)
      select id, author_id, 'comment', id, 2, false, current_date, now() from comments`);
    await db.execute(sql`update users set points = 2 where display_name = 'Crowd'`);
    await db.execute(sql`update posts set comment_count = 5000`);

    const commenters = await Promise.all([1, 2, 3, 4].map(() => community.diner()));
    for (const diner of commenters) {
      await diner.call(api.addComment, { ...of(post), body: { text: 'Hm' } });
    }
    const elsewhere = await addVenue(author);

    const waits = [];
    let took;
    const keepRating = async (diner) => {
      for (let turn = 0; took === undefined; turn += 1) {
        const asked = performance.now();
        await diner.call(api.rateVenue, { ...of(elsewhere), body: { stars: 1 + (turn % 5) } });
        waits.push(performance.now() - asked);
      }
    };
    const rating = Promise.all(commenters.map(keepRating));
    const start = performance.now();
    await author.call(api.deletePost, of(post)).finally(() => (took = performance.now() - start));
    await rating;
    const longest = Math.max(...waits);
    console.info(
      `${Math.round(took)} ms; longest of ${waits.length} ratings: ${Math.round(longest)} ms`,
    );
    // A ratio, which a busy machine does not change. Held up, a rating lasts as long as the deletion.
    expect(longest).toBeLessThan(took / 3);
    expect(await rowsOf(db, sql`select distinct points ${crowd}`)).toEqual([{ points: 0 }]);
    for (const diner of commenters) expect((await diner.call(api.getMe)).points).toBe(5);
    await community.admin('verify');
  });

  test('an offer to 2,000 savers of a venue with 500 tasted dishes does not hold the process', async () => {
    const community = await communityWithCrowd(2000);
    const { db } = community;
    const { owner, venue } = await ownedVenue(community, await addModerator(community));
    await db.execute(sql`insert into recommendations (id, author_id, venue_id, note, position, created_at)
      select gen_random_uuid(), id, ${venue.id}, '', 0, now() ${crowd}`);
    await db.execute(sql`insert into dishes (id, venue_id, name, name_key, created_at, tag_count, tag_sums)
      select gen_random_uuid(), ${venue.id}, n, n, now(), 3, '{9,9,9,9,9,9}' from generate_series(1, 500) n`);

    // In processor time, which a busy machine does not stretch.
    let [last, longest] = [process.cpuUsage(), 0];
    const ticking = setInterval(() => {
      longest = Math.max(longest, process.cpuUsage(last).user / 1000);
      last = process.cpuUsage();
    }, 1);
    const offer = await addOffer(owner, venue, { minMatch: 50 }).finally(() =>
      clearInterval(ticking),
    );
    console.info(`Longest stall: ${Math.round(longest)} ms`);
    expect(longest).toBeLessThan(1000);
    expect(await db.$count(sql`notifications`, sql`offer_id = ${offer.id}`)).toBe(2000);
  });

  test('a write that cannot get its lock answers 503, and succeeds when sent again', async () => {
    const community = await communityWithCrowd(0);
    community.services.logFault = () => undefined;
    const diner = await community.diner();
    const change = () => diner.send(api.changeProfile, { body: { bio: 'Hungry' } });
    await community.db.transaction(async (db) => {
      await lockPerson(db, diner.id);
      expect((await change()).status).toBe(503);
    });
    expect((await change()).status).toBe(200);
  });
});
