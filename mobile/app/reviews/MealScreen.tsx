import { id, type LoggedMeal } from '@food/core';
import { useState, type ReactElement } from 'react';
import { MealForm } from '@/components/meals/MealForm';
import { MealOutcome } from '@/components/meals/MealOutcome';
import { MealStart } from '@/components/meals/MealStart';
import { afterOverlays } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { dismissToast } from '@/stores/toast';

interface Saved {
  /** The link's place. Another link that arrives meanwhile starts another meal. */
  openedOn: string;
  meal: LoggedMeal;
  name: string;
}

export default function MealScreen(): ReactElement {
  const nav = useNav();
  const params = useParams('Meal');
  const venueId = id.safeParse(params.venueId).data;
  const [saved, setSaved] = useState<Saved | null>(null);
  const [move, setMove] = useState<{ from?: string; to?: string }>({});

  // A picker's sheet leaves first, since the next step replaces the screen that holds it.
  const open = (to: string | undefined): void =>
    afterOverlays(() => {
      if (to === venueId) return;
      setMove({ from: venueId, to });
      nav.setParams({ venueId: to, dishes: undefined });
    });

  if (!venueId) return <MealStart onChoose={open} />;
  if (saved?.openedOn === venueId) {
    return <MealOutcome meal={saved.meal} venue={{ id: saved.meal.venueId, name: saved.name }} />;
  }
  return (
    <MealForm
      key={venueId}
      venueId={venueId}
      invitation={params.dishes}
      carriedFrom={move.to === venueId ? move.from : undefined}
      onChangePlace={open}
      onSaved={(meal, name) => {
        // The outcome says it, and the toast would cover its first button.
        if (nav.isFocused())
          dismissToast(t('offline.earned.points', { count: meal.earned?.points ?? 0 }));
        setSaved({ openedOn: venueId, meal, name });
      }}
    />
  );
}
