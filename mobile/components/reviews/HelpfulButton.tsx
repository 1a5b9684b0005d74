import { api, review as reviewShape, type Review } from '@food/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Icon, Text, Touch } from '@/components/shared';
import { write } from '@/lib/api';
import { formatCount, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

const marks = reviewShape.pick({ id: true, helpfulCount: true, foundHelpful: true });

/** The list keeps its order until it is next opened, so that the review stays under the thumb. */
function setHelpful(id: string, foundHelpful: boolean): void {
  void selectionAsync();
  void write(
    foundHelpful ? api.markHelpful : api.unmarkHelpful,
    { params: { id } },
    {
      refresh: 'later',
      optimistic: (_, cache) =>
        cache.updateEverywhere(marks, { id }, (review) =>
          review.foundHelpful === foundHelpful
            ? review
            : { id, foundHelpful, helpfulCount: review.helpfulCount + (foundHelpful ? 1 : -1) },
        ),
    },
  );
}

/** Of one's own review, it only tells the count. */
export function HelpfulButton({
  review,
  own,
}: {
  review: Review;
  own: boolean;
}): ReactElement | null {
  const { id, helpfulCount: count, foundHelpful } = review;
  if (own) {
    return count > 0 ? <Text variant="caption">{t('venue.helpful.found', { count })}</Text> : null;
  }
  const tone = foundHelpful ? 'brand' : 'ink-muted';
  return (
    <Touch
      role="checkbox"
      aria-checked={foundHelpful}
      onPress={() => setHelpful(id, !foundHelpful)}
      className="-mb-3 -mt-1.5 min-h-11 flex-row items-center gap-1.5 self-start pr-4"
    >
      <Icon name={foundHelpful ? 'check-circle' : 'thumbs-up'} size={16} tone={tone} />
      <Text variant="label" tone={tone}>
        {joinFacts(t('venue.helpful.mark'), count > 0 && formatCount(count))}
      </Text>
    </Touch>
  );
}
