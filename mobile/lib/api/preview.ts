import { venueCard, type VenueCard } from '@food/core';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useSession } from '@/stores/session';
import { cachedReads, keyOf, viewerOf } from './cache';
import { objectsIn } from './objects';

const RECENT_VENUES = 20;

export function hasValues(candidate: object, values: object): boolean {
  return Object.entries(values).every(([key, value]) => Reflect.get(candidate, key) === value);
}

function* seenBy(viewer: string): Generator<object> {
  for (const read of cachedReads()) {
    if (keyOf(read)[0] === viewer) yield* objectsIn(read.state.data);
  }
}

function findSeen<Shape>(
  viewer: string,
  shape: z.ZodType<Shape>,
  values: object,
): Shape | undefined {
  for (const candidate of seenBy(viewer)) {
    const found = hasValues(candidate, values) ? shape.safeParse(candidate).data : undefined;
    if (found) return found;
  }
  return undefined;
}

/** The newest cached object with these values and this shape. */
export function seenLately<Shape>(shape: z.ZodType<Shape>, values: object): Shape | undefined {
  return findSeen(viewerOf(), shape, values);
}

/** What a list already said about the thing that was tapped, to draw before its own answer comes. */
export function usePreview<Shape>(
  shape: z.ZodType<Shape>,
  values: Partial<NoInfer<Shape>>,
): Shape | undefined {
  const viewer = useSession(viewerOf);
  const wanted = JSON.stringify(values);
  return useMemo(
    () => (wanted === '{}' ? undefined : findSeen(viewer, shape, JSON.parse(wanted) as object)),
    [viewer, shape, wanted],
  );
}

function recentVenues(viewer: string): VenueCard[] {
  const venues = new Map<string, VenueCard>();
  for (const candidate of seenBy(viewer)) {
    const venue = 'cuisines' in candidate ? venueCard.safeParse(candidate).data : undefined;
    if (venue && !venues.has(venue.id)) venues.set(venue.id, venue);
    if (venues.size === RECENT_VENUES) break;
  }
  return [...venues.values()];
}

/** The venues in the newest cached answers, which are there offline too. */
export function useRecentVenues(): VenueCard[] {
  const viewer = useSession(viewerOf);
  return useMemo(() => recentVenues(viewer), [viewer]);
}
