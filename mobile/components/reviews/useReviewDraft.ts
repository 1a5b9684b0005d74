import { api, sameContent, type PublishedReview, type ReviewContent, type Taste } from '@food/core';
import { useDraft, type Draft, type Outcome } from '@/lib/outbox';
import {
  paramsOf,
  routesOf,
  useOwnStars,
  useOwnTags,
  useUnsentDeletion,
  useUnsentWrites,
} from './target';
import type { ReviewSubject } from './useReviewSubject';

interface ReviewValues {
  /** 0 until a star is chosen. */
  stars: number;
  text: string;
  tasteTags: Partial<Taste>;
  /** The form opened with the diner's earlier tags, so leaving none removes them. */
  startedTagged: boolean;
  /** Paths on the server and names of the draft's photos. Unset until the diner changes them. */
  photoPaths?: string[];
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
  /** As `photoPaths`. `null` while the review's photos wait in the queue, where they cannot be changed. */
  shownPhotos: string[] | null;
  send: () => Promise<Outcome<PublishedReview>>;
}

interface EarlierReview {
  shown: ReviewContent | null;
  /** What the server will hold when an edit arrives. */
  replaces: ReviewContent | null;
  photoPaths: string[] | null;
}

/** The diner's review as it stands, counting an edit or a deletion that is still in the queue. */
function useEarlierReview({ target, stored }: ReviewSubject): EarlierReview {
  const unsent = useUnsentWrites(target).review;
  const deleting = useUnsentDeletion(stored)?.state === 'waiting';
  const queued = api.reviewDish.body.safeParse(unsent?.body).data;
  const latest = queued ?? (deleting ? null : stored);
  const shown = latest ? { text: latest.text, tasteTags: latest.tasteTags } : null;
  const storedPhotos = (deleting ? null : stored)?.photoPaths ?? [];
  return {
    shown,
    replaces: unsent?.state === 'failed' ? (queued?.replaces ?? null) : shown,
    photoPaths: unsent?.state === 'waiting' && queued?.photoPaths ? null : storedPhotos,
  };
}

/** The review form's values. They start from what the diner has said of the target so far. */
export function useReviewDraft(key: string, subject: ReviewSubject): ReviewDraft {
  const { target, stored, storedStars } = subject;
  const earlier = useEarlierReview(subject);
  const ownStars = useOwnStars(target, storedStars);
  const ratedThen = ownStars ?? storedStars;
  const ownTags = useOwnTags(target, target.dishId ? subject.summary.data?.myTags : null);
  const draft = useDraft<ReviewValues>(key, {
    stars: ownStars ?? 0,
    text: earlier.shown?.text ?? '',
    tasteTags: ownTags ?? earlier.shown?.tasteTags ?? {},
    startedTagged: ownTags !== null,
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
    const { stars, text, replaces, photoPaths, startedTagged } = value;
    const { venueId, dishId, dishName } = target;
    // The route's schema refuses a set that is not whole, with the message for the field.
    const tags = hasTags && (dishId ?? dishName) ? (value.tasteTags as Taste) : undefined;
    const tasteTags = tags ?? (startedTagged ? null : undefined);
    return draft.publish(
      routesOf(target).review,
      {
        params: paramsOf(target),
        body: { stars, text, tasteTags, photoPaths, replaces, dishName },
      },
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
        photoPaths: value.photoPaths && [
          ...new Set([...(earlier.photoPaths ?? []), ...value.photoPaths]),
        ],
      }),
    shownPhotos: value.photoPaths ?? earlier.photoPaths,
    send,
  };
}
