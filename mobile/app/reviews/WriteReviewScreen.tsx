import type { PublishedReview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { PlaceChoice } from '@/components/reviews/PlaceChoice';
import { ReviewForm } from '@/components/reviews/ReviewForm';
import { ReviewOutcome } from '@/components/reviews/ReviewOutcome';
import { draftKeyOf, type ReviewTarget } from '@/components/reviews/target';
import { afterOverlays } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

export default function WriteReviewScreen(): ReactElement {
  const nav = useNav();
  const { venueId, dishId, dishName, reviewId } = useParams('WriteReview');
  const [published, setPublished] = useState<PublishedReview | null>(null);
  const [carriedFrom, setCarriedFrom] = useState<string>();

  const open = (target: ReviewTarget, draftKey?: string): void => {
    nav.setParams({ dishId: undefined, dishName: undefined, reviewId: undefined, ...target });
    setCarriedFrom(draftKey);
    setPublished(null);
  };
  // A picker's sheet leaves first, since the next step replaces the screen that holds it.
  const openPicked = (target: ReviewTarget): void => afterOverlays(() => open(target));

  const conclude = (review: PublishedReview): void => {
    const matchMoved = (review.dish?.match.percent ?? null) !== review.matchBefore;
    if (review.earned !== null || matchMoved) return setPublished(review);
    showToast(t('reviews.write.updated'));
    if (nav.isFocused()) nav.goBack();
  };

  if (published) {
    return (
      <ReviewOutcome
        review={published}
        onNextDish={(dish) => openPicked({ venueId: published.venueId, ...dish })}
      />
    );
  }
  const target = dishId ? { venueId, dishId } : venueId && { venueId, dishName };
  if (!target) {
    return (
      <PlaceChoice
        title={t('reviews.writeOne')}
        hint={t('reviews.write.placeHint')}
        onChoose={(id) => openPicked({ venueId: id })}
      />
    );
  }
  return (
    <ReviewForm
      key={draftKeyOf(target)}
      target={target}
      reviewId={reviewId}
      carriedFrom={carriedFrom}
      onRetarget={open}
      onPublished={conclude}
    />
  );
}
