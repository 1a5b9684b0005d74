import {
  api,
  type PublishedReview,
  type ReviewBody,
  type ReviewSummary,
  type Taste,
} from '@food/core';
import { useDraft, type Draft, type Outcome } from '@/lib/outbox';
import { paramsOf, useOwnStars, useUnsentVerdict, type Target, type TargetIds } from './target';

interface ReviewValues {
  /** 0 until a star is chosen. */
  stars: number;
  text: string;
  tasteTags: Partial<Taste>;
}

export interface ReviewDraft extends Draft<ReviewValues> {
  /** The diner has reviewed this target before. */
  editing: boolean;
  send: () => Promise<Outcome<PublishedReview>>;
}

export function draftKeyOf(target: TargetIds): string {
  return `review:${paramsOf(target).id}`;
}

/** The review form's values. They start from what the diner has said of the target so far. */
export function useReviewDraft(target: Target, summary: ReviewSummary | undefined): ReviewDraft {
  const unsent = useUnsentVerdict(target, 'review')?.body as ReviewBody | undefined;
  const ownStars = useOwnStars(target, summary);
  const earlier = unsent ?? summary?.myReview;
  const draft = useDraft<ReviewValues>(draftKeyOf(target), {
    stars: unsent?.stars ?? ownStars ?? 0,
    text: earlier?.text ?? '',
    tasteTags: earlier?.tasteTags ?? {},
  });
  // While it is being published, the queued review is this draft and not an earlier one.
  const editing = Boolean(draft.publishing ? summary?.myReview : earlier);

  const send = (): Promise<Outcome<PublishedReview>> => {
    const { stars, text, tasteTags } = draft.value;
    const params = paramsOf(target);
    const options = { kind: 'review', title: target.name, earns: !editing } as const;
    if (!target.dishId)
      return draft.publish(api.reviewVenue, { params, body: { stars, text } }, options);
    // The route's schema refuses a set that is not whole, with the message for the field.
    const tags = Object.keys(tasteTags).length > 0 ? (tasteTags as Taste) : null;
    return draft.publish(
      api.reviewDish,
      { params, body: { stars, text, tasteTags: tags } },
      options,
    );
  };
  return { ...draft, editing, send };
}
