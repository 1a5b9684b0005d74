import { api, sameContent, type PublishedReview, type ReviewContent, type Taste } from '@food/core';
import { useDraft, type Draft, type Outcome } from '@/lib/outbox';
import { paramsOf, routesOf, useOwnStars, useUnsentDeletion, useUnsentWrites } from './target';
import type { ReviewSubject } from './useReviewSubject';

interface ReviewValues {
  /** 0 until a star is chosen. */
  stars: number;
  text: string;
  tasteTags: Partial<Taste>;
  /** The review that the diner had in front of them. The server replaces no other. */
  replaces: ReviewContent | null;
  /** Their rating when `stars` was set. A rating made since then wins over the draft. */
  ratedThen: number | null | undefined;
}

export interface ReviewDraft extends Draft<ReviewValues> {
  /** The diner has reviewed this target before. */
  editing: boolean;
  /** False while it is not known whether they have. */
  checked: boolean;
  /** An earlier review that this draft was not written over. It waits for `replace` or `discard`. */
  unseen: ReviewContent | null;
  replace: () => void;
  send: () => Promise<Outcome<PublishedReview>>;
}

interface EarlierReview {
  shown: ReviewContent | null;
  /** What the server will hold when an edit arrives. */
  replaces: ReviewContent | null;
}

/** The diner's review as it stands, counting an edit or a deletion that is still in the queue. */
function useEarlierReview({ target, stored }: ReviewSubject): EarlierReview {
  const unsent = useUnsentWrites(target).review;
  const deleting = useUnsentDeletion(stored)?.state === 'waiting';
  const queued = api.reviewDish.body.safeParse(unsent?.body).data;
  const latest = queued ?? (deleting ? null : stored);
  const shown = latest ? { text: latest.text, tasteTags: latest.tasteTags } : null;
  return { shown, replaces: unsent?.state === 'failed' ? (queued?.replaces ?? null) : shown };
}

/** The review form's values. They start from what the diner has said of the target so far. */
export function useReviewDraft(key: string, subject: ReviewSubject): ReviewDraft {
  const { target, stored, storedStars } = subject;
  const earlier = useEarlierReview(subject);
  const ownStars = useOwnStars(target, storedStars);
  const ratedThen = ownStars ?? storedStars;
  const draft = useDraft<ReviewValues>(key, {
    stars: ownStars ?? 0,
    text: earlier.shown?.text ?? '',
    tasteTags: earlier.shown?.tasteTags ?? {},
    replaces: earlier.replaces,
    ratedThen,
  });
  const saved = draft.value;
  const ratedSince =
    ownStars !== null && saved.ratedThen !== undefined && saved.ratedThen !== ownStars;
  const value = ratedSince ? { ...saved, stars: ownStars } : saved;
  const hasTags = Object.keys(value.tasteTags).length > 0;
  // While it is being published, the queued review is this draft and not an earlier one.
  const editsOne = Boolean(value.replaces) && (draft.publishing || stored === undefined);
  const editing = editsOne || (!draft.publishing && earlier.shown !== null);
  const changed = !draft.publishing && !sameContent(value.replaces, earlier.replaces);

  const send = (): Promise<Outcome<PublishedReview>> => {
    const { stars, text, replaces } = value;
    const { venueId, dishId, dishName } = target;
    // The route's schema refuses a set that is not whole, with the message for the field.
    const tasteTags = hasTags && (dishId ?? dishName) ? (value.tasteTags as Taste) : null;
    return draft.publish(
      routesOf(target).review,
      { params: paramsOf(target), body: { stars, text, tasteTags, replaces, dishName } },
      {
        title: subject.name,
        earns: editing ? [] : undefined,
        about: { venueId, dishId, dishName },
      },
    );
  };
  return {
    ...draft,
    value,
    update: (change) => draft.update({ ...('stars' in change && { ratedThen }), ...change }),
    editing,
    checked: stored !== undefined,
    unseen: changed ? earlier.shown : null,
    replace: () =>
      draft.update({
        replaces: earlier.replaces,
        ...(!hasTags && { tasteTags: earlier.shown?.tasteTags ?? {} }),
      }),
    send,
  };
}
