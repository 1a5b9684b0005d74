import type { Earned, ReviewSummary } from '@food/core';
import { useState } from 'react';
import { publish, type PendingItem } from '@/lib/outbox';
import { paramsOf, routesOf, useOwnStars, useUnsentWrites, type Target } from './target';

export type RatingResult =
  | { status: 'saved'; earned: Earned | null }
  | { status: 'removed' }
  | { status: 'refused'; message: string };

interface Rating {
  stars: number | null;
  /** The server has yet to confirm it. */
  unsent: boolean;
  /** A rating that the server kept failing on. */
  failed: PendingItem | undefined;
  /** A review holds the stars, so they cannot be removed. */
  reviewed: boolean;
  result: RatingResult | null;
  /** `null` removes the rating. */
  set: (stars: number | null) => Promise<void>;
  forgetResult: () => void;
}

/** The diner's rating of a target. A tap shows at once, and a refusal takes it back. */
export function useRating(target: Target, summary: ReviewSummary | undefined): Rating {
  const known = useOwnStars(target, summary?.myRating);
  const { rating, review, vote } = useUnsentWrites(target);
  const unsent = vote !== undefined;
  const reviewed = Boolean(summary?.myReview) || review?.state === 'waiting';
  const [result, setResult] = useState<RatingResult | null>(null);
  // Bridges the moment between the server's answer and the summary that repeats it.
  const [tapped, setTapped] = useState<{ stars: number | null } | null>(null);
  if (tapped && !unsent && tapped.stars === known) setTapped(null);

  const set = async (stars: number | null): Promise<void> => {
    const tap = { stars };
    setTapped(tap);
    setResult(null);
    const { rate, unrate } = routesOf(target);
    const params = paramsOf(target);
    const options = { title: target.name, earns: summary?.myRating || reviewed ? [] : undefined };
    const outcome = await (stars === null
      ? publish(unrate, { params }, options)
      : publish(rate, { params, body: { stars } }, options));
    if (outcome.status !== 'sent') setTapped((latest) => (latest === tap ? null : latest));
    if (outcome.status === 'refused')
      setResult({ status: 'refused', message: outcome.error.message });
    if (outcome.status !== 'sent') return;
    const answer: { avgRating: number | null; earned?: Earned | null } = outcome.answer;
    const earned = answer.earned ?? null;
    setResult(stars === null ? { status: 'removed' } : { status: 'saved', earned });
  };

  return {
    stars: tapped ? tapped.stars : known,
    unsent,
    failed: rating?.state === 'failed' ? rating : undefined,
    reviewed,
    result,
    set,
    forgetResult: () => setResult(null),
  };
}
