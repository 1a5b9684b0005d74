import { api, DIMENSIONS, type Earned, type ReviewSummary, type Taste } from '@food/core';
import { useState } from 'react';
import { publish, type PendingItem } from '@/lib/outbox';
import {
  paramsOf,
  routesOf,
  useOwnStars,
  useOwnTags,
  useUnsentWrites,
  type Target,
} from './target';

export type RatingResult =
  | { status: 'saved'; earned: Earned | null }
  | { status: 'removed' }
  | { status: 'refused'; message: string };

interface Rating {
  stars: number | null;
  tags: Taste | null;
  /** The server has yet to confirm it. */
  unsent: boolean;
  /** A rating that the server kept failing on. */
  failed: PendingItem | undefined;
  /** A review holds the stars, so they cannot be removed. */
  reviewed: boolean;
  result: RatingResult | null;
  /** `null` removes the rating, or its tags. Tags that are left out stay. */
  set: (stars: number | null, tasteTags?: Taste | null) => Promise<void>;
  forgetResult: () => void;
}

/** The diner's rating of a target. A tap shows at once, and a refusal takes it back. */
export function useRating(target: Target, summary: ReviewSummary | undefined): Rating {
  const known = useOwnStars(target, summary?.myRating);
  const knownTags = useOwnTags(target, summary?.myTags);
  const { rating, review, vote } = useUnsentWrites(target);
  const unsent = vote !== undefined;
  const reviewed = Boolean(summary?.myReview) || review?.state === 'waiting';
  const [result, setResult] = useState<RatingResult | null>(null);
  // Bridges the moment between the server's answer and the summary that repeats it.
  const [tapped, setTapped] = useState<{ stars: number | null; tags?: Taste | null } | null>(null);
  const tags = tapped?.tags === undefined ? knownTags : tapped.tags;
  const sameTags = DIMENSIONS.every((taste) => tags?.[taste] === knownTags?.[taste]);
  if (tapped && !unsent && tapped.stars === known && sameTags) setTapped(null);

  const set = async (stars: number | null, tasteTags?: Taste | null): Promise<void> => {
    const tap = { stars, tags: tasteTags };
    setTapped(tap);
    setResult(null);
    const { rate, unrate } = routesOf(target);
    const params = paramsOf(target);
    const options = { title: target.name, earns: summary?.myRating || reviewed ? [] : undefined };
    const outcome = await (stars === null
      ? publish(unrate, { params }, options)
      : tasteTags === undefined
        ? publish(rate, { params, body: { stars } }, options)
        : publish(api.rateDish, { params, body: { stars, tasteTags } }, options));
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
    tags,
    unsent,
    failed: rating?.state === 'failed' ? rating : undefined,
    reviewed,
    result,
    set,
    forgetResult: () => setResult(null),
  };
}
