import {
  dishPercent,
  MIN_TAGS,
  toValues,
  widestGap,
  type DishRef,
  type Position,
  type Tags,
  type VenueRef,
} from '@food/core';
import type { Viewer } from '../../http/viewer';
import type { Transaction } from '../../platform/transact';
import type { Reading } from '../../http/endpoint';
import { rankingIndex } from '../ranking/live';
import { loadVenues } from '../ranking/load';
import { outclassed } from '../ranking/rank';
import { NO_DISTANCE, pointOf } from '../ranking/sphere';
import { dietaryFlagsIn, palateOf, type Palate } from '../ranking/traits';
import { VenueIndex } from '../ranking/venue-index';

/** How a venue stands with the viewer. */
export interface Standing extends Pick<VenueRef, 'match' | 'fit'> {
  bestDishId: string | null;
  distanceMeters: number | null;
}

const UNKNOWN: Standing = {
  match: { percent: null, estimate: true },
  fit: { capped: false, gap: null, unconfirmed: [] },
  bestDishId: null,
  distanceMeters: null,
};

function matchAt(
  index: VenueIndex,
  slot: number,
  palate: Palate,
): Omit<Standing, 'distanceMeters'> {
  const { dishes } = index;
  const first = index.firstDish(slot);
  const tasted: Tags[] = [];
  let best = { row: -1, percent: -1 };
  for (let row = first; row < first + index.dishCount(slot); row += 1) {
    const percent = dishes.percent(row, palate.values);
    if (percent > best.percent) best = { row, percent };
    tasted.push(dishes.tags(row));
  }
  const percent = index.percent(slot, palate);
  return {
    match: { percent, estimate: tasted.length === 0 },
    fit: {
      capped: index.percent(slot, palate, false) > percent,
      gap: widestGap(palate.values, tasted),
      unconfirmed: dietaryFlagsIn(index.lacking(slot, palate)),
    },
    bestDishId: tasted.length === 0 ? null : dishes.id(best.row),
  };
}

/**
 * The viewer's standing with these venues. The index answers, except for a venue that it has yet
 * to hear of or that the open transaction changed: those are read from the database.
 */
export async function standingsOf(
  { services, db, viewer, changedVenues }: Reading & Partial<Pick<Transaction, 'changedVenues'>>,
  venueIds: readonly string[],
  origin: Position | null = null,
): Promise<(venueId: string) => Standing> {
  const shared = rankingIndex(services);
  const own = new VenueIndex();
  const unheard = venueIds.filter(
    (id) => shared.slotOf(id) === undefined || changedVenues?.has(id),
  );
  await loadVenues(db, own, unheard);
  const palate = viewer.taste && palateOf(viewer.taste);
  const from = pointOf(origin);
  return (venueId) => {
    const index = own.slotOf(venueId) === undefined ? shared : own;
    const slot = index.slotOf(venueId);
    if (slot === undefined) return UNKNOWN;
    const meters = index.meters(slot, from);
    const unmatched = {
      ...UNKNOWN,
      match: { percent: null, estimate: index.dishCount(slot) === 0 },
    };
    return {
      ...(palate ? matchAt(index, slot, palate) : unmatched),
      distanceMeters: meters === NO_DISTANCE ? null : meters,
    };
  };
}

/** The viewer's match alone, cheap enough for many thousands of venues. It runs no SQL. */
export function venueMatcher({ services, viewer }: Reading): (venueId: string) => number | null {
  const index = rankingIndex(services);
  const palate = viewer.taste && palateOf(viewer.taste);
  return (venueId) => {
    const slot = index.slotOf(venueId);
    return palate && slot !== undefined ? index.percent(slot, palate) : null;
  };
}

/** A test for whether the viewer's match reaches `floor`, which rules most venues out unscored. */
export function matchReaches(
  { services, viewer }: Reading,
  floor: number,
): (venueId: string) => boolean {
  const index = rankingIndex(services);
  const palate = viewer.taste && palateOf(viewer.taste);
  return (venueId) => {
    const slot = index.slotOf(venueId);
    if (!palate || slot === undefined || outclassed(index, slot, palate, floor)) return false;
    return index.percent(slot, palate) >= floor;
  };
}

/** A dish with the viewer's match; `venue` supplies the dietary needs that are not confirmed. */
export function dishRefOf(
  { taste }: Pick<Viewer, 'taste'>,
  dish: Tags & { id: string; name: string },
  venue: Pick<VenueRef, 'fit'>,
): DishRef {
  const gap = taste && dish.tagCount >= MIN_TAGS ? widestGap(toValues(taste), [dish]) : null;
  return {
    id: dish.id,
    name: dish.name,
    tagCount: dish.tagCount,
    match: { percent: taste && dishPercent(taste, dish.tagSums, dish.tagCount), estimate: false },
    fit: { capped: false, gap, unconfirmed: venue.fit.unconfirmed },
  };
}
