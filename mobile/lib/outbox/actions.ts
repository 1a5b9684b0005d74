import { api, type PointKind, type Route } from '@food/core';

export interface Action {
  route: Route;
  /** Chooses its words in the catalogue, under `offline`. */
  kind: string;
  /** What it earns, unless the caller says otherwise. */
  earns: PointKind[];
  /** The only reads that must be fetched again at once. Left out, that is all on screen. */
  changes?: Route[];
}

const LIST_READS = [api.listEntries, api.getList, api.ownLists, api.listCounts];

/** Every write that can wait in the queue. The names are stored on phones, so they never change. */
export const ACTIONS = {
  createPost: { route: api.createPost, kind: 'post', earns: ['post'] },
  logMeal: { route: api.logMeal, kind: 'meal', earns: [] },
  reviewVenue: { route: api.reviewVenue, kind: 'review', earns: ['review'] },
  reviewDish: { route: api.reviewDish, kind: 'review', earns: ['review'] },
  deleteReview: { route: api.deleteReview, kind: 'reviewDeletion', earns: [] },
  rateVenue: { route: api.rateVenue, kind: 'rating', earns: ['rating'] },
  rateDish: { route: api.rateDish, kind: 'rating', earns: ['rating'] },
  unrateVenue: { route: api.unrateVenue, kind: 'ratingRemoval', earns: [] },
  unrateDish: { route: api.unrateDish, kind: 'ratingRemoval', earns: [] },
  saveEntry: { route: api.saveEntry, kind: 'listEntry', earns: [], changes: LIST_READS },
  removeEntry: { route: api.removeEntry, kind: 'listRemoval', earns: [], changes: LIST_READS },
} as const satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
export type QueuedRoute = (typeof ACTIONS)[ActionName]['route'];
export type QueuedKind = (typeof ACTIONS)[ActionName]['kind'];

export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];

export function actionOf({ method, path }: { method: string; path: string }): ActionName {
  const name = ACTION_NAMES.find(
    (known) => ACTIONS[known].route.method === method && ACTIONS[known].route.path === path,
  );
  if (!name) throw new Error(`${method} ${path} cannot be queued.`);
  return name;
}
