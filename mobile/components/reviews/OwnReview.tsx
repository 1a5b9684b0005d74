import type { ReviewSummary } from '@food/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/shared';
import { t } from '@/lib/i18n';
import { ReviewEntry } from './ReviewEntry';
import { useUnsentVerdict } from './target';

/** What stands above everyone else's reviews: one's own, and word of one that is not sent yet. */
export function OwnReview({ summary }: { summary: ReviewSummary }): ReactElement {
  const { venue, dish, myReview } = summary;
  const unsent = useUnsentVerdict({ venueId: venue.id, dishId: dish?.id }, 'review');
  return (
    <>
      {unsent && (
        <Notice tone="peach" icon="clock">
          {t('reviews.unsent')}
        </Notice>
      )}
      {myReview && <ReviewEntry review={myReview} venueName={venue.name} />}
    </>
  );
}
