import type { PublishedReview } from '@food/core';
import { useState, type ReactElement } from 'react';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { ReviewForm } from '@/components/reviews/ReviewForm';
import { ReviewOutcome } from '@/components/reviews/ReviewOutcome';
import { draftKeyOf, type ReviewTarget } from '@/components/reviews/target';
import { afterOverlays, EmptyState, Screen } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

function PlaceChoice({ onChoose }: { onChoose: (venueId: string) => void }): ReactElement {
  const [picking, setPicking] = useState(true);
  return (
    <Screen title={t('reviews.writeOne')}>
      <EmptyState
        icon="map-pin"
        title={t('reviews.write.placeTitle')}
        hint={t('reviews.write.placeHint')}
        action={{ label: t('reviews.write.choosePlace'), onPress: () => setPicking(true) }}
      />
      <VenuePicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChoose(id)}
      />
    </Screen>
  );
}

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
  if (!target) return <PlaceChoice onChoose={(id) => openPicked({ venueId: id })} />;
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
