import { useState, type ReactElement } from 'react';
import { Button } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useCramped } from '@/lib/useCramped';
import { RateSheet } from './RateSheet';
import { useOwnStars, useSummary, type Target } from './target';

interface Props {
  target: Target;
  /** The bar holds more than these two. */
  crowded?: boolean;
}

/** Review and Rate, as two children of a row. A venue's owner gets neither. */
export function RateAndReviewButtons({ target, crowded }: Props): ReactElement | null {
  const nav = useNav();
  const summary = useSummary(target).data;
  const stars = useOwnStars(target, summary?.myRating);
  const cramped = useCramped();
  const [rating, setRating] = useState(false);
  if (summary?.ownVenue) return null;
  const venueId = target.venueId ?? summary?.venue.id;
  return (
    <>
      <Button
        icon="edit-3"
        // After a vote the labels are longer, and leave no room for a wide button.
        stacked={cramped || (crowded && stars !== null)}
        label={t(summary?.myReview && !(crowded && cramped) ? 'reviews.edit' : 'reviews.review')}
        onPress={() => nav.navigate('WriteReview', { venueId, dishId: target.dishId })}
        className={crowded ? 'grow' : 'flex-1'}
      />
      <Button
        variant={stars === null ? 'secondary' : 'mint'}
        icon="star"
        stacked={cramped || crowded}
        label={stars === null ? t('reviews.rate.open') : t('reviews.rate.rated', { stars })}
        onPress={() => setRating(true)}
        className={crowded ? 'min-w-11 grow' : 'flex-1'}
      />
      <RateSheet target={target} visible={rating} onClose={() => setRating(false)} />
    </>
  );
}
