import { recencyWeight } from '@food/core';
import type { Reviewed } from './week';

/** Charts run by score descending, then id. The last key of a page is its cursor. */
export interface ChartKey {
  score: number;
  id: string;
}

export interface Charted extends ChartKey {
  venueId: string;
  reviewers: number;
}

export function precedes(one: ChartKey, other: ChartKey): boolean {
  return one.score === other.score ? one.id < other.id : one.score > other.score;
}

interface Charting {
  now: number;
  size: number;
  after?: ChartKey | null;
  /** Only these authors' reviews count. */
  peers?: ReadonlySet<string> | null;
  /** Asked only of those whose score would place them. */
  admits?: (entry: Charted) => boolean;
}

export function scored(
  { id, venueId, times, authors }: Reviewed,
  { now, peers }: Pick<Charting, 'now' | 'peers'>,
): Charted {
  let score = 0;
  let reviewers = 0;
  for (let index = 0; index < times.length; index += 1) {
    if (peers && !peers.has(authors[index] ?? '')) continue;
    const weight = recencyWeight(times[index] ?? 0, now);
    score += weight;
    if (weight > 0) reviewers += 1;
  }
  return { id, venueId, score, reviewers };
}

/** The best `size` entries that come after a key, in order. */
export function chartOf(reviewed: Reviewed[], charting: Charting): Charted[] {
  const { size, after, admits } = charting;
  const best: Charted[] = [];
  for (const each of reviewed) {
    const entry = scored(each, charting);
    if (entry.score < (best[size - 1]?.score ?? 1) || (after && !precedes(after, entry))) continue;
    if (admits && !admits(entry)) continue;
    best.splice(best.findLastIndex((other) => precedes(other, entry)) + 1, 0, entry);
    if (best.length > size) best.pop();
  }
  return best;
}
