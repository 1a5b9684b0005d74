import { id, type LoggedMeal } from '@food/core';
import { useState, type ReactElement } from 'react';
import { MealForm } from '@/components/meals/MealForm';
import { MealOutcome } from '@/components/meals/MealOutcome';
import { MealStart } from '@/components/meals/MealStart';
import { afterOverlays } from '@/components/shared';
import { useNav, useParams } from '@/lib/navigation';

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
      askedIds={params.dishes?.split(',') ?? []}
      carriedFrom={move.to === venueId ? move.from : undefined}
      onChangePlace={open}
      onSaved={(meal, name) => setSaved({ openedOn: venueId, meal, name })}
    />
  );
}
