import {
  api,
  nameKey,
  review as reviewShape,
  venueRef,
  type Review,
  type ReviewSummary,
} from '@food/core';
import { usePreview, useRead, type Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { paramsOf, useSummary, type ReviewTarget } from './target';

export interface ReviewSubject {
  target: ReviewTarget;
  summary: Read<ReviewSummary>;
  venue: { id: string; name: string } | undefined;
  /** `null` for the venue itself. */
  dishName: string | null;
  name: string;
  /** False while `name` is only a stand-in. */
  named: boolean;
  /** The diner's review on the server: `null` if there is none, `undefined` if that is not known. */
  stored: Review | null | undefined;
  /** Their stars there, in the same way. */
  storedStars: number | null | undefined;
}

/** What is known of the thing being reviewed, and of what the diner has said about it. */
export function useReviewSubject(asked: ReviewTarget, reviewId?: string): ReviewSubject {
  // A name that was typed without the menu at hand may turn out to be on it.
  const typed = asked.dishName;
  const menu = useRead(
    api.getVenue,
    { params: paramsOf(asked), query: { ...usePosition() } },
    { enabled: typed !== undefined },
  ).data?.dishes;
  const listed = typed && menu?.find((dish) => nameKey(dish.name) === nameKey(typed));
  const target: ReviewTarget = listed ? { venueId: asked.venueId, dishId: listed.id } : asked;

  const summary = useSummary(target);
  const venueId = target.venueId ?? summary.data?.venue.id;
  // Without a connection, the names and the review come from the screens that led here.
  const seenVenue = usePreview(venueRef, { id: venueId });
  const seenTarget = usePreview(venueRef, paramsOf(target));
  const seenReview = usePreview(reviewShape, reviewId ? { id: reviewId } : {});

  const venueName = (summary.data?.venue ?? seenVenue)?.name ?? t('reviews.write.thisPlace');
  const dishName = target.dishId
    ? ((summary.data?.dish ?? seenTarget)?.name ?? t('reviews.write.chooseDish'))
    : (target.dishName ?? null);
  const own = target.dishName ? menu && { myReview: null, myRating: null } : summary.data;
  return {
    target,
    summary,
    venue: venueId === undefined ? undefined : { id: venueId, name: venueName },
    dishName,
    name: dishName ?? venueName,
    named: Boolean(summary.data ?? seenTarget ?? typed),
    stored: own?.myReview ?? seenReview ?? own?.myReview,
    storedStars: own?.myRating ?? seenReview?.stars ?? own?.myRating,
  };
}
