import type { ReviewSummary } from '@food/core';
import type { ReactElement } from 'react';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { Notice } from '@/components/shared';
import { t } from '@/lib/i18n';
import { ReviewEntry } from './ReviewEntry';
import { useUnsentWrites } from './target';

/** What stands above everyone else's reviews: one's own, and word of one that is not sent yet. */
export function OwnReview({ summary }: { summary: ReviewSummary }): ReactElement {
  const { venue, dish, myReview } = summary;
  const unsent = useUnsentWrites({ venueId: venue.id, dishId: dish?.id }).review;
  return (
    <>
      {unsent?.state === 'failed' && <UnsentProblem item={unsent} />}
      {unsent?.state === 'waiting' && (
        <Notice tone="peach" icon="clock">
          {t('reviews.unsent')}
        </Notice>
      )}
      {myReview && <ReviewEntry review={myReview} venueName={venue.name} />}
    </>
  );
}
