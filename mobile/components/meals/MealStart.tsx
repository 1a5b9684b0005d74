import type { ReactElement } from 'react';
import { PlaceChoice } from '@/components/reviews/PlaceChoice';
import { Card, ListRow } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useDraftsUnder } from '@/lib/outbox';
import type { MealValues } from './meal-form';
import { MEAL_DRAFTS } from './useMealDraft';

/** The first step: where the meal was, or which unsaved one to go on with. */
export function MealStart({ onChoose }: { onChoose: (venueId: string) => void }): ReactElement {
  const drafts = Object.entries(useDraftsUnder<MealValues>(MEAL_DRAFTS));
  return (
    <PlaceChoice
      nearestFirst
      title={t('meal.title')}
      hint={t('meal.place.hint')}
      onChoose={onChoose}
    >
      {drafts.length > 0 && (
        <Card className="py-1">
          {drafts.map(([venueId, { venue, dishes }]) => (
            <ListRow
              key={venueId}
              icon="edit-3"
              title={t('meal.resume', {
                name: venue?.id === venueId ? venue.name : t('reviews.write.thisPlace'),
              })}
              hint={dishes.map(({ name }) => name).join(', ')}
              onPress={() => onChoose(venueId)}
            />
          ))}
        </Card>
      )}
    </PlaceChoice>
  );
}
