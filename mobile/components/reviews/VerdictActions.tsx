import { useState, type ReactElement } from 'react';
import { Button } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { RateSheet } from './RateSheet';
import { useOwnStars, useSummary, type Target } from './target';

interface Props {
  target: Target;
  /** Icons above small labels, for a bar with more than these two. */
  stacked?: boolean;
}

/** Rate and Review, as two children of a row. A venue's owner gets neither. */
export function VerdictActions({ target, stacked }: Props): ReactElement | null {
  const nav = useNav();
  const summary = useSummary(target).data;
  const stars = useOwnStars(target, summary);
  const [rating, setRating] = useState(false);
  if (summary?.ownVenue) return null;
  const venueId = target.venueId ?? summary?.venue.id;
  return (
    <>
      <Button
        variant={stars === null ? 'secondary' : 'mint'}
        icon="star"
        stacked={stacked}
        label={stars === null ? t('reviews.rate.open') : t('reviews.rate.rated', { stars })}
        onPress={() => setRating(true)}
        className="flex-1"
      />
      <Button
        icon="edit-3"
        stacked={stacked}
        label={t(summary?.myReview ? 'reviews.edit' : 'reviews.review')}
        onPress={() => nav.navigate('WriteReview', { venueId, dishId: target.dishId })}
        className="flex-1"
      />
      <RateSheet target={target} visible={rating} onClose={() => setRating(false)} />
    </>
  );
}
