import { api, closeness, fromValues, ratingFigures } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { dishes, ratings, users, venues } from '../src/platform/db/schema';
import { codesNear, tasteCode } from '../src/domain/counters/taste-code';
import { allPages, sharedCommunity } from './support/community';
import { postgresUrl } from './support/database';
import { addDish, addVenue } from './support/places';
import { deleteReview, rate, review, routesOf, summaryOf, unrate } from './support/reviews';
import { hideReview } from './support/standing';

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

describe('random rates, reviews, edits, deletions and hidings', () => {
  const step = fc.record({
    action: fc.constantFrom(
      'rate',
      'rate',
      'review',
      'review',
      'review',
      'unrate',
      'delete',
      'hide',
    ),
    diner: fc.nat(2),
    target: fc.nat(2),
    stars: fc.integer({ min: 1, max: 5 }),
    tags: fc.option(sixValues, { nil: undefined, freq: 3 }),
  });

  /** What the rules say of one diner and one target, kept apart from the server's own counting. */
  const ACTIONS = {
    async rate(diner, target, said, { stars }) {
      await rate(diner, target, stars);
      said.ratedFirst ||= !said.stars;
      said.stars = stars;
    },
    async unrate(diner, target, said) {
      if (said.review) return expect(unrate(diner, target)).rejects.toThrow(/Delete the review/);
      await unrate(diner, target);
      Object.assign(said, { stars: null, ratedFirst: false });
    },
    async review(diner, target, said, { stars, tags: given }) {
      const tags = 'tagCount' in target ? given : undefined;
      Object.assign(said, { stars, tags, review: await review(diner, target, { stars, tags }) });
    },
    async delete(diner, _, said) {
      if (!said.review) return;
      await deleteReview(diner, said.review);
      Object.assign(said, {
        review: null,
        hidden: false,
        stars: said.ratedFirst ? said.stars : null,
      });
    },
    async hide(_, __, said) {
      if (!said.review) return;
      said.hidden = !said.hidden;
      await hideReview(community, said.review, said.hidden ? 'hidden' : 'visible');
    },
  };

  async function expectFigures(reader, target, own, listed) {
    const shown = own.filter((said) => !said.hidden);
    const starCounts = [1, 2, 3, 4, 5].map(
      (stars) => shown.filter((said) => said.stars === stars).length,
    );
    const reviewCount = listed.filter((said) => said.review && !said.hidden).length;
    expect(await summaryOf(reader, target)).toMatchObject({
      starCounts,
      reviewCount,
      ...ratingFigures(starCounts),
    });
    expect(
      await allPages(reader, routesOf(target).list, { params: { id: target.id } }),
    ).toHaveLength(reviewCount);
    if (!('tagCount' in target)) return;
    const tags = shown.filter((said) => said.review && said.tags).map((said) => said.tags);
    const sums = (power) =>
      [0, 1, 2, 3, 4, 5].map((at) => tags.reduce((sum, set) => sum + set[at] ** power, 0));
    expect(await community.db.select().from(dishes).where(eq(dishes.id, target.id))).toMatchObject([
      { tagCount: tags.length, tagSums: sums(1), tagSquares: sums(2) },
    ]);
  }

  test('leave every figure and balance equal to a recount', async () => {
    const diners = [await community.diner(), await community.diner(), await community.diner()];
    let day = Date.now();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
        // Three targets earn 60 at most, so a new day keeps the cap out of it.
        community.setTime((day += 24 * 3_600_000));
        const targets = await menu(diners[0]);
        const said = diners.map(() => targets.map(() => ({})));
        for (const next of steps) {
          await ACTIONS[next.action](
            diners[next.diner],
            targets[next.target],
            said[next.diner][next.target],
            next,
          );
        }
        for (const [at, target] of targets.entries()) {
          const own = said.map((each) => each[at]);
          await expectFigures(diners[0], target, own, at === 0 ? said.flat() : own);
        }
        for (const [at, diner] of diners.entries()) {
          const worth = said[at].reduce(
            (sum, each) => sum + (each.review ? 15 : 0) + (each.ratedFirst ? 5 : 0),
            0,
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
    const report = await community.admin('verify').catch((error) => error.message);
    await shift(-1);
    expect(report.split('\n').map((line) => line.split(' ')[0])).toEqual([
      'Figures',
      'venues',
      'dishes',
      'users',
      'ratings',
    ]);
    expect(report).toContain(`users ${diner.id} (points): stored 16, counted 15`);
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
