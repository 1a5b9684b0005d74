import {
  CUISINE_BONUS,
  DIETARY_CAP,
  type Cuisine,
  type DietaryFlag,
  type VenueKind,
} from '@food/core';
import { codeOfValues } from '../counters/taste-code';
import { reaches, type Area, type Reach, type Scope } from './areas';
import { ceilingOf } from './bounds';
import { cellsAround, type Cell } from './cells';
import { Shortlist, type Rank } from './shortlist';
import { pointOf, type Point } from './sphere';
import { CAFE, HIDDEN, TASTED, traitsOf, type Palate, type Traits } from './traits';
import type { VenueIndex } from './venue-index';

export interface Ranking {
  scope: Scope;
  kind?: VenueKind;
  cuisine?: Cuisine;
  dietary?: readonly DietaryFlag[];
  tastedOnly?: boolean;
  /** Only names with all these bits of `marksOfName`. */
  marks?: number;
  after: Rank | null;
  size: number;
}

/** One area's part of a scan. A venue takes part where `(flags & mask) === wanted`. */
interface Sweep {
  area: Area;
  reach: Reach;
  from: Point;
  mask: number;
  wanted: number;
  /** Where given, it must also serve this cuisine. */
  served: Traits | undefined;
  marks: number;
}

function sweepsOf(index: VenueIndex, ranking: Ranking): Sweep[] {
  const { scope, kind, cuisine, dietary = [], tastedOnly, marks = 0 } = ranking;
  const from = pointOf(scope.origin);
  const required = (tastedOnly ? TASTED : 0) | traitsOf({ cuisines: [], dietary }).dietary;
  const mask = HIDDEN | required | (kind ? CAFE : 0);
  const wanted = required | (kind === 'cafe' ? CAFE : 0);
  const served = cuisine && traitsOf({ cuisines: [cuisine], dietary: [] });
  const sweeps: Sweep[] = [];
  for (const area of index.areas.values()) {
    const reach = area.reach(scope, from);
    if (reach) sweeps.push({ area, reach, from, mask, wanted, served, marks });
  }
  return sweeps;
}

const DISH_WEIGHT = 0.7;
const BEST_WITHOUT_CUISINE = 100 - CUISINE_BONUS;

/** True where the venue's cuisines, flags or bounds show that it stays below `floor`. */
export function outclassed(
  index: VenueIndex,
  slot: number,
  palate: Palate,
  floor: number,
): boolean {
  const liked = index.servesLiked(slot, palate);
  if (!liked && floor > BEST_WITHOUT_CUISINE) return true;
  if (floor > DIETARY_CAP && index.lacking(slot, palate) !== 0) return true;
  if (index.dishCount(slot) === 0) return false;
  const dishPart = DISH_WEIGHT * ceilingOf(index.meanDistances, slot, palate.values);
  return dishPart + (liked ? CUISINE_BONUS : 0) + 0.5 < floor;
}

function sweepVenues(
  index: VenueIndex,
  palate: Palate | null,
  { area, reach, from, mask, wanted, served, marks }: Sweep,
  list: Shortlist<Rank>,
): void {
  for (const slot of area.slots) {
    if (marks !== 0 && (index.marks(slot) & marks) !== marks) continue;
    const ruledOut = palate
      ? outclassed(index, slot, palate, list.floor)
      : index.surelyBeyond(slot, from, list.furthest);
    if (ruledOut) continue;
    if ((index.flags(slot) & mask) !== wanted) continue;
    if (served && !index.servesLiked(slot, served)) continue;
    const percent = palate ? index.percent(slot, palate) : 0;
    if (percent < list.floor || percent > list.ceiling) continue;
    const meters = index.meters(slot, from);
    if (!reaches(reach, meters) || !list.mayTake(percent, meters)) continue;
    list.offer({ percent, meters, id: index.idAt(slot) });
  }
}

/** The exact best venues after a cursor. Without a taste, distance alone decides. */
export function rankVenues(index: VenueIndex, palate: Palate | null, ranking: Ranking): Rank[] {
  const list = new Shortlist<Rank>(ranking.size, ranking.after);
  for (const sweep of sweepsOf(index, ranking)) sweepVenues(index, palate, sweep, list);
  return list.entries;
}

function sweepDishes(
  index: VenueIndex,
  values: readonly number[],
  code: number,
  cell: Cell,
  { reach, from, mask, wanted, served, marks }: Sweep,
  list: Shortlist<Rank>,
): void {
  const { dishes } = index;
  for (let at = 0; at < cell.size; at += 1) {
    if ((cell.marks(at) & marks) !== marks || cell.ceiling(at, code) < list.floor) continue;
    const slot = cell.slot(at);
    const row = index.firstDish(slot) + cell.place(at);
    const percent = dishes.percent(row, values);
    if (percent < list.floor || percent > list.ceiling) continue;
    if ((index.flags(slot) & mask) !== wanted) continue;
    if (served && !index.servesLiked(slot, served)) continue;
    const meters = index.meters(slot, from);
    if (!reaches(reach, meters) || !list.mayTake(percent, meters)) continue;
    list.offer({ percent, meters, id: dishes.id(row) });
  }
}

/** The exact best dishes with enough tags after a cursor. */
export function rankDishes(index: VenueIndex, values: readonly number[], ranking: Ranking): Rank[] {
  const list = new Shortlist<Rank>(ranking.size, ranking.after);
  const sweeps = sweepsOf(index, ranking);
  const code = codeOfValues(values);
  for (const [key, ceiling] of cellsAround(values)) {
    if (ceiling < list.floor) break;
    for (const sweep of sweeps) {
      const cell = sweep.area.cells.get(key);
      if (cell) sweepDishes(index, values, code, cell, sweep, list);
    }
  }
  return list.entries;
}
