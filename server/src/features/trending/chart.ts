import { recencyWeight, TRENDING_WINDOW_MS } from '@food/core';
import type { Contender, Group } from './week';

/** A place in a chart: by score descending, then id. */
export interface Position {
  score: number;
  id: string;
}

export interface Charted extends Position {
  venueId: string;
  reviewers: number;
}

export function precedes(one: Position, other: Position): boolean {
  return one.score === other.score ? one.id < other.id : one.score > other.score;
}

interface Charting {
  now: number;
  size: number;
  after?: Position | null;
  /** Only these authors' reviews count. */
  peers?: ReadonlySet<string> | null;
  /** Asked only of contenders whose score would place them. */
  admits?: (contender: Contender) => boolean;
}

export function standingOf(
  { id, venueId, times, authors }: Contender,
  { now, peers }: Pick<Charting, 'now' | 'peers'>,
): Charted {
  let score = 0;
  let reviewers = 0;
  for (let index = 0; index < times.length; index += 1) {
    if (peers && !peers.has(authors[index] ?? '')) continue;
    const weight = recencyWeight(times[index] as number, now);
    score += weight;
    if (weight > 0) reviewers += 1;
  }
  return { id, venueId, score, reviewers };
}

/** The best `size` contenders that come after a position, in order. */
export function chartOf(groups: Group[], charting: Charting): Charted[] {
  const { size, after, admits } = charting;
  const best: Charted[] = [];
  let floor = 1;
  const busiestFirst = groups.toSorted((one, other) => other.mostReviews - one.mostReviews);
  for (const { mostReviews, contenders } of busiestFirst) {
    // Most have too few reviews to place even if all were written this instant.
    if (mostReviews * TRENDING_WINDOW_MS < floor) break;
    for (const contender of contenders) {
      const standing = standingOf(contender, charting);
      if (standing.score < floor || (after && !precedes(after, standing))) continue;
      if (admits && !admits(contender)) continue;
      best.splice(best.findLastIndex((other) => precedes(other, standing)) + 1, 0, standing);
      if (best.length > size) best.pop();
      floor = best[size - 1]?.score ?? floor;
    }
  }
  return best;
}
