import type { ReviewSummary } from '@food/core';
import type { ReactElement } from 'react';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { Notice } from '@/components/shared';
import { t } from '@/lib/i18n';
import { usePending } from '@/lib/outbox';
import { ReviewEntry } from './ReviewEntry';
import { draftKeyOf } from './target';

/** What stands above everyone else's reviews: one's own, and word of those that are not sent yet. */
export function OwnReview({ summary }: { summary: ReviewSummary }): ReactElement {
  const { venue, dish, myReview } = summary;
  // A new dish has no page yet. Its key starts with its venue's, so its review shows there.
  const key = draftKeyOf({ venueId: venue.id, dishId: dish?.id });
  const unsent = usePending('review').filter(({ draftKey }) => draftKey?.startsWith(key));
  return (
    <>
      {unsent.some(({ state }) => state === 'waiting') && (
        <Notice tone="peach" icon="clock">
          {t('reviews.unsent')}
        </Notice>
      )}
      {unsent.map(
        (item) => item.state !== 'waiting' && <UnsentProblem key={item.id} item={item} />,
      )}
      {myReview && <ReviewEntry review={myReview} venueName={venue.name} />}
    </>
  );
}
