import { api, fromValues } from '@food/core';

export const REVIEW_TEXT = 'Worth the walk, and the wait was short.';

/** A dish is told from a venue by its `tagCount`. */
function isDish(target) {
  return 'tagCount' in target;
}

/** The routes for a venue or a dish, under names that suit both. */
export function routesOf(target) {
  const kind = isDish(target) ? 'Dish' : 'Venue';
  return {
    rate: api[`rate${kind}`],
    unrate: api[`unrate${kind}`],
    review: api[`review${kind}`],
    list: api[`${kind.toLowerCase()}Reviews`],
    summary: api[`${kind.toLowerCase()}ReviewSummary`],
  };
}

export function rate(diner, target, stars) {
  return diner.call(routesOf(target).rate, { params: { id: target.id }, body: { stars } });
}

export function unrate(diner, target) {
  return diner.call(routesOf(target).unrate, { params: { id: target.id } });
}

/** Reviews a venue or a dish. `tags` is six values. */
export function review(diner, target, { stars = 4, text = REVIEW_TEXT, tags } = {}) {
  const body = { stars, text, tasteTags: tags ? fromValues(tags) : undefined };
  return diner.call(routesOf(target).review, { params: { id: target.id }, body });
}

export function deleteReview(diner, { id }) {
  return diner.call(api.deleteReview, { params: { id } });
}

export function summaryOf(diner, target) {
  return diner.call(routesOf(target).summary, { params: { id: target.id } });
}

const tasters = new WeakMap();

/** Gives a dish one review for each list of six values, by tasters whom all dishes share. */
export async function tagDish(community, dish, tagLists) {
  const panel = tasters.get(community) ?? [];
  tasters.set(community, panel);
  const published = [];
  for (const [index, tags] of tagLists.entries()) {
    panel[index] ??= community.diner();
    published.push(await review(await panel[index], { id: dish.id, tagCount: 0 }, { tags }));
  }
  return published;
}
