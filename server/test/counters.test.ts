import { api, closeness, fromValues, ratingStats } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { dishes, ratings, users, venues } from '../src/platform/db/schema';
import { codesNear, tasteCode } from '../src/domain/counters/taste-code';
import { allPages, sharedCommunity } from './support/community';
import { postgresUrl } from './support/database';
import { addModerator, decideReport, report } from './support/moderation';
import { upload } from './support/posts';
import { addDish, addVenue } from './support/places';
import {
  deleteReview,
  rate,
  review,
  REVIEW_TEXT,
  routesOf,
  summaryOf,
  unrate,
} from './support/reviews';
import { hideReview } from './support/vote-changes';

const community = sharedCommunity();
const SEED = 20270106;

const sixValues = fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 6, maxLength: 6 });

async function menu(diner) {
  const venue = await addVenue(diner);
  return [venue, await addDish(diner, venue, 'Soup'), await addDish(diner, venue, 'Tart')];
}

test('two taste codes differ in as many bits as the tastes are apart', () => {
  fc.assert(
    fc.property(sixValues, sixValues, (one, other) => {
      const differing = (tasteCode(fromValues(one)) ^ tasteCode(fromValues(other))).toString(2);
      const distance = differing.replaceAll('0', '').length;
      expect(Math.round(100 - (100 * distance) / 30)).toBe(closeness(one, other, 1));
    }),
    { seed: SEED },
  );
});

test('the codes near a taste are those of every taste within the distance', () => {
  fc.assert(
    fc.property(sixValues, sixValues, fc.nat(12), (one, other, limit) => {
      const distance = one.reduce((sum, value, at) => sum + Math.abs(value - other[at]), 0);
      const near = codesNear(fromValues(one), limit);
      expect(near.includes(tasteCode(fromValues(other)))).toBe(distance <= limit);
    }),
    { seed: SEED },
  );
});

describe('random meals, rates, reviews, edits, deletions and moderation', () => {
  const opinion = {
    stars: fc.integer({ min: 1, max: 5 }),
    tags: fc.option(sixValues, { nil: undefined, freq: 3 }),
  };
  const mealPart = fc.option(fc.record({ ...opinion, words: fc.boolean(), named: fc.boolean() }));
  const step = fc.record({
    action: fc.constantFrom(
      ...['meal', 'meal', 'meal', 'rate', 'rate', 'review', 'review'],
      ...['unrate', 'delete', 'delete', 'hide', 'remove'],
    ),
    diner: fc.nat(2),
    target: fc.nat(2),
    ...opinion,
    parts: fc.tuple(mealPart, mealPart, mealPart),
    shared: fc.boolean(),
  });
  const BARRED = /A moderator removed/;
  const tagsOn = (target, { tags }) => ('tagCount' in target ? tags : undefined);

  // What the rules say of one diner and one target, kept apart from the server's own counting.
  function noteRating(said, stars, tags) {
    said.ratedFirst ||= !said.stars;
    said.stars = stars;
    if (tags) Object.assign(said, { tags, reviewTags: said.review && tags });
  }
  function noteReview(said, stars, tags, written) {
    const kept = said.reviewTags ? undefined : said.tags;
    Object.assign(said, { stars, tags: tags ?? kept, reviewTags: tags, review: written });
  }

  let moderator;
  let reporter;
  const ACTIONS = {
    async rate(diner, target, said, given) {
      const tags = tagsOn(target, given);
      const body = { stars: given.stars, tasteTags: tags && fromValues(tags) };
      await diner.call(routesOf(target).rate, { params: { id: target.id }, body });
      noteRating(said, given.stars, tags);
    },
    async unrate(diner, target, said) {
      if (said.review) return expect(unrate(diner, target)).rejects.toThrow(/Delete the review/);
      await unrate(diner, target);
      Object.assign(said, { stars: null, tags: undefined, ratedFirst: false });
    },
    async review(diner, target, said, given) {
      const [stars, tags] = [given.stars, tagsOn(target, given)];
      const writing = review(diner, target, { stars, tags });
      if (said.removed) return expect(writing).rejects.toThrow(BARRED);
      noteReview(said, stars, tags, await writing);
    },
    async delete(diner, _, said) {
      if (!said.review) return;
      await deleteReview(diner, said.review);
      Object.assign(said, {
        review: null,
        hidden: false,
        stars: said.ratedFirst ? said.stars : null,
        tags: said.ratedFirst && !said.reviewTags ? said.tags : undefined,
        reviewTags: undefined,
      });
    },
    async hide(_, __, said) {
      if (!said.review || said.removed) return;
      said.hidden = !said.hidden;
      await hideReview(community, said.review, said.hidden ? 'hidden' : 'visible');
    },
    async remove(_, __, said) {
      if (!said.review || said.hidden) return;
      await decideReport(moderator, await report(reporter, 'review', said.review), 'approve');
      Object.assign(said, { hidden: true, removed: true });
    },
  };

  /** The first of `targets` is the venue. A diner's first shared meal is posted and recommended. */
  async function logMeal(diner, targets, own, { parts, shared }) {
    const eaten = parts.flatMap((part, at) =>
      part ? { ...part, tags: tagsOn(targets[at], part), target: targets[at], said: own[at] } : [],
    );
    if (eaten.length === 0) return;
    const bodyOf = ({ stars, tags, words, said: { review: earlier, reviewTags } }) => ({
      stars,
      tasteTags: tags && fromValues(tags),
      text: words ? REVIEW_TEXT : undefined,
      replaces: earlier && { text: REVIEW_TEXT, tasteTags: reviewTags && fromValues(reviewTags) },
    });
    const sharing = shared && !own.shared;
    const logging = diner.call(api.logMeal, {
      body: {
        venueId: targets[0].id,
        ...(parts[0] && bodyOf(eaten[0])),
        dishes: eaten.slice(parts[0] ? 1 : 0).map((part) => ({
          ...(part.named ? { name: part.target.name.toUpperCase() } : { dishId: part.target.id }),
          ...bodyOf(part),
        })),
        ...(sharing && { post: { photoPaths: [await upload(community, diner)] }, recommend: {} }),
      },
    });
    if (eaten.some(({ words, said }) => words && said.removed)) {
      return expect(logging).rejects.toThrow(BARRED);
    }
    await logging;
    own.shared ||= sharing;
    for (const { stars, tags, words, target, said } of eaten) {
      const written = words && (await summaryOf(diner, target)).myReview;
      if (written) noteReview(said, stars, tags ?? said.reviewTags, written);
      else noteRating(said, stars, tags);
    }
  }

  async function expectCounters(reader, target, own, listed) {
    const shown = own.filter((said) => !said.hidden);
    const starCounts = [1, 2, 3, 4, 5].map(
      (stars) => shown.filter((said) => said.stars === stars).length,
    );
    const reviewCount = listed.filter((said) => said.review && !said.hidden).length;
    expect(await summaryOf(reader, target)).toMatchObject({
      starCounts,
      reviewCount,
      ...ratingStats(starCounts),
    });
    expect(
      await allPages(reader, routesOf(target).list, { params: { id: target.id } }),
    ).toHaveLength(reviewCount);
    if (!('tagCount' in target)) return;
    const tags = shown.filter((said) => said.tags).map((said) => said.tags);
    const sums = (power) =>
      [0, 1, 2, 3, 4, 5].map((at) => tags.reduce((sum, set) => sum + set[at] ** power, 0));
    expect(await community.db.select().from(dishes).where(eq(dishes.id, target.id))).toMatchObject([
      { tagCount: tags.length, tagSums: sums(1), tagSquares: sums(2) },
    ]);
  }

  test('leave every figure and balance equal to a recount', async () => {
    const diners = [await community.diner(), await community.diner(), await community.diner()];
    [moderator, reporter] = [await addModerator(community), await community.diner()];
    let day = Date.now();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
        // Three targets and a shared meal earn 75 at most, so a new day keeps the cap out of it.
        community.setTime((day += 24 * 3_600_000));
        const targets = await menu(diners[0]);
        const said = diners.map(() => targets.map(() => ({})));
        for (const next of steps) {
          const [diner, own] = [diners[next.diner], said[next.diner]];
          if (next.action === 'meal') await logMeal(diner, targets, own, next);
          else await ACTIONS[next.action](diner, targets[next.target], own[next.target], next);
        }
        for (const [at, target] of targets.entries()) {
          const own = said.map((each) => each[at]);
          await expectCounters(diners[0], target, own, at === 0 ? said.flat() : own);
        }
        for (const [at, diner] of diners.entries()) {
          const worth = said[at].reduce(
            (sum, each) =>
              sum + (each.review && !each.removed ? 15 : 0) + (each.ratedFirst ? 5 : 0),
            said[at].shared ? 15 : 0,
          );
          expect((await diner.call(api.getMe, {})).pointsToday).toBe(worth);
        }
        await community.admin('verify');
      }),
      { seed: SEED, numRuns: 8, endOnFailure: true },
    );
    community.setTime(null);
  }, 60_000);
});

describe('admin verify', () => {
  test('names each figure that was tampered with', async () => {
    const diner = await community.diner();
    const [venue, dish] = await menu(diner);
    await review(diner, dish, { tags: [1, 2, 3, 4, 5, 0] });
    const shift = async (by) => {
      const { db } = community;
      await db
        .update(venues)
        .set({ reviewCount: sql`review_count + ${by}` })
        .where(eq(venues.id, venue.id));
      await db.execute(
        sql`update dishes set tag_sums[6] = tag_sums[6] + ${by} where id = ${dish.id}`,
      );
      await db
        .update(users)
        .set({ points: sql`points + ${by}` })
        .where(eq(users.id, diner.id));
      await db
        .update(ratings)
        .set({ tasteCode: sql`taste_code + ${by}` })
        .where(eq(ratings.dishId, dish.id));
    };
    await shift(1);
    const found = await community.admin('verify').catch((error) => error.message);
    await shift(-1);
    expect(found.split('\n').map((line) => line.split(' ')[0])).toEqual([
      'Figures',
      'venues',
      'dishes',
      'users',
      'ratings',
    ]);
    expect(found).toContain(`users ${diner.id} (points): stored 16, counted 15`);
  });
});

describe.runIf(postgresUrl)('writers at the same moment', () => {
  test('50 on one dish lose no update and never deadlock', async () => {
    const writers = await Promise.all(Array.from({ length: 50 }, () => community.diner()));
    const [venue, dish] = await menu(writers[0]);
    const tags = [1, 2, 3, 4, 5, 0];
    const transactions = vi.spyOn(community.db, 'transaction');
    await Promise.all(
      writers.map(async (writer, at) => {
        const first = await review(writer, dish, { stars: 1, tags: [5, 5, 5, 5, 5, 5] });
        await Promise.all([rate(writer, venue, 2), rate(writer, dish, 3)]);
        if (at % 5 === 0) await deleteReview(writer, first);
        else await review(writer, dish, { stars: 5, tags });
      }),
    );
    expect(await community.db.select().from(dishes).where(eq(dishes.id, dish.id))).toMatchObject([
      {
        starCounts: [0, 0, 0, 0, 40],
        reviewCount: 40,
        tagCount: 40,
        tagSums: tags.map((tag) => tag * 40),
      },
    ]);
    expect(await summaryOf(writers[0], venue)).toMatchObject({
      starCounts: [0, 50, 0, 0, 0],
      reviewCount: 40,
    });
    // A deadlock would have run a write a second time.
    expect(transactions).toHaveBeenCalledTimes(4 * writers.length);
    transactions.mockRestore();
  }, 60_000);

  test('one diner on two devices leaves one vote, one review and one credit', async () => {
    const diner = await community.diner();
    const [, dish] = await menu(diner);
    await Promise.all([1, 2, 3, 4, 5].map((stars) => review(diner, dish, { stars })));
    const { ratingCount, reviewCount, myRating, myReview } = await summaryOf(diner, dish);
    expect([ratingCount, reviewCount, myRating]).toEqual([1, 1, myReview.stars]);
    expect((await diner.call(api.getMe, {})).points).toBe(15);
  });
});
