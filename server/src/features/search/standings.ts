import type { Position, TasteProfile } from '@food/core';
import { rankingIndex } from '../../domain/ranking/live';
import { rankDishes, rankVenues } from '../../domain/ranking/rank';
import { Shortlist, type Rank } from '../../domain/ranking/shortlist';
import { NO_DISTANCE, pointOf, type Point } from '../../domain/ranking/sphere';
import { palateOf, type Palate } from '../../domain/ranking/traits';
import type { VenueIndex } from '../../domain/ranking/venue-index';
import type { Services } from '../../platform/services';
import type { Fitting, Wanted } from './fitting';

/** Below every match: where a dish with too few tags stands. */
const UNMATCHED = -1;

/** The next `size` results after a cursor. */
export interface Stretch {
  after: Rank | null;
  size: number;
}

/** What the ranking index knows: the order of places for one viewer. It runs no SQL. */
export class Standings {
  /** Results stand at or above this match. */
  readonly floor: number;
  private readonly index: VenueIndex;
  private readonly palate: Palate | null;
  private readonly wanted: Wanted;
  private readonly origin: Position | null;
  private readonly from: Point;

  constructor(
    services: Services,
    taste: TasteProfile | null,
    wanted: Wanted,
    origin: Position | null,
    minMatch = 0,
  ) {
    this.floor = minMatch > 0 ? minMatch : UNMATCHED;
    this.index = rankingIndex(services);
    this.palate = taste && palateOf(taste);
    this.wanted = wanted;
    this.origin = origin;
    this.from = pointOf(origin);
  }

  /** The best of these places. */
  bestOf(places: Fitting[], { after, size }: Stretch): Rank[] {
    const list = new Shortlist<Rank>(size, after);
    for (const place of places) {
      const rank = this.rankOf(place);
      if (rank.percent >= this.floor) list.offer(rank);
    }
    return list.entries;
  }

  /** The best of all places that pass the filters and have a match and these marks. */
  leaders(marks: number, { after, size }: Stretch): Rank[] {
    const { index, palate, origin } = this;
    const { kinds, cityId, cuisine } = this.wanted;
    const ranking = { scope: { cityId, origin, unbounded: true }, cuisine, marks, after, size };
    const list = new Shortlist<Rank>(size, null);
    const venues = kinds.includes('venue') ? rankVenues(index, palate, ranking) : [];
    const dishes =
      kinds.includes('dish') && palate ? rankDishes(index, palate.values, ranking) : [];
    for (const rank of [...venues, ...dishes]) if (rank.percent >= this.floor) list.offer(rank);
    return list.entries;
  }

  private rankOf([venueId, dishId]: Fitting): Rank {
    const id = dishId ?? venueId;
    const slot = this.index.slotOf(venueId);
    if (slot === undefined) return { id, percent: UNMATCHED, meters: NO_DISTANCE };
    return {
      id,
      percent: this.percentAt(slot, dishId),
      meters: this.index.meters(slot, this.from),
    };
  }

  private percentAt(slot: number, dishId: string | null): number {
    const { index, palate } = this;
    if (dishId === null) return palate ? index.percent(slot, palate) : 0;
    if (!palate) return UNMATCHED;
    const first = index.firstDish(slot);
    for (let row = first; row < first + index.dishCount(slot); row += 1) {
      if (index.dishes.id(row) === dishId) return index.dishes.percent(row, palate.values);
    }
    return UNMATCHED;
  }
}
