import { NEARBY_METERS, type Position } from '@food/core';
import type { Cell } from './cells';
import { metersTo, NO_DISTANCE, pointOf, type Point } from './sphere';

/** The places in reach: a city's, measured from its centre, or else those near `origin`. */
export interface Scope {
  cityId: string | null;
  origin: Position | null;
  /** Distances are measured from `origin`, but none is too great. */
  unbounded?: boolean;
}

/** Every venue, at no distance. */
export const EVERYWHERE: Scope = { cityId: null, origin: null };

/** A city's venues, and a circle around those with a pin. The circle never shrinks. */
export class Area {
  readonly cityId: string;
  readonly slots: number[] = [];
  /** Those of `slots` whose venues are hidden. */
  readonly hidden = new Set<number>();
  /** Its dishes, by `cellOf`. */
  readonly cells = new Map<number, Cell>();
  centre: Position | null = null;
  private anchor: Point | null = null;
  private radius = 0;

  constructor(cityId: string) {
    this.cityId = cityId;
  }

  cover(pin: Position): void {
    const point = pointOf(pin);
    this.anchor ??= point;
    this.radius = Math.max(this.radius, metersTo(this.anchor, point) + 1);
  }

  /**
   * The greatest distance at which this area's venues are in scope, whether those without a pin
   * are, or null where none can be.
   */
  reach({ cityId, origin, unbounded }: Scope, from: Point): Reach | null {
    if (cityId !== null && cityId !== this.cityId) return null;
    if (cityId !== null || origin === null || unbounded) {
      return { meters: NO_DISTANCE, unpinned: true };
    }
    if (!this.anchor || metersTo(from, this.anchor) > this.radius + NEARBY_METERS) return null;
    return {
      meters: NEARBY_METERS,
      unpinned: metersTo(from, pointOf(this.centre)) <= NEARBY_METERS,
    };
  }
}

export interface Reach {
  meters: number;
  unpinned: boolean;
}

export function reaches(reach: Reach, meters: number): boolean {
  return meters === NO_DISTANCE ? reach.unpinned : meters <= reach.meters;
}
