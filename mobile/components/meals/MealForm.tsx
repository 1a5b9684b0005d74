import { MIN_TAGS, nameKey, TEXT_LIMITS, type LoggedMeal } from '@food/core';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { DiscardDraft } from '@/components/offline/DiscardDraft';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { wholeTags } from '@/components/reviews/whole-tags';
import {
  afterOverlays,
  Button,
  ConfirmDialog,
  EmptyState,
  FieldNote,
  FormProblem,
  LinkButton,
  Notice,
  Screen,
  Text,
} from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { usePending } from '@/lib/outbox';
import { DishOffers } from './DishOffers';
import { askedDishes } from './invitation';
import { MealDishCard } from './MealDishCard';
import { MealExtras } from './MealExtras';
import { MealPlaceCard } from './MealPlaceCard';
import { MEAL_DRAFTS, useMealDraft, type MealDraft } from './useMealDraft';
import { useMealSave } from './useMealSave';

interface Props {
  venueId: string;
  /** What an invitation's link asks about. */
  invitation?: string;
  /** The place that the diner had chosen before this one. Its draft comes along. */
  carriedFrom?: string;
  onChangePlace: (venueId: string | undefined) => void;
  onSaved: (meal: LoggedMeal, placeName: string) => void;
}

function PlaceTrouble({ draft }: { draft: MealDraft }): ReactElement | null {
  const { error, data, refresh } = draft.place;
  if (data?.ownedByMe) return <FormProblem form={{ problem: t('reviews.write.ownVenueHint') }} />;
  if (!error) return null;
  if (!error.temporary) return <FormProblem form={{ problem: error.message }} />;
  return (
    <Notice tone="grey" icon="wifi-off">
      <Text tone="ink-muted">{t('meal.place.noMenu')}</Text>
      <LinkButton
        label={t('common.retry')}
        onPress={() => void refresh()}
        className="-my-2 self-start"
      />
    </Notice>
  );
}

/** An earlier meal here that the server does not have yet, so that it is not logged twice. */
function UnsentMeals({ venueId }: { venueId: string }): ReactElement {
  const unsent = usePending('meal').filter(
    ({ draftKey, state }) => draftKey === MEAL_DRAFTS + venueId && state !== 'refused',
  );
  return (
    <>
      {unsent.some(({ state }) => state === 'waiting') && (
        <Notice tone="peach" icon="clock">
          {t('meal.waiting')}
        </Notice>
      )}
      {unsent.map((item) => item.state === 'failed' && <UnsentProblem key={item.id} item={item} />)}
    </>
  );
}

export function MealForm(props: Props): ReactElement {
  const { venueId, invitation, carriedFrom, onChangePlace, onSaved } = props;
  const draft = useMealDraft(venueId);
  const saving = useMealSave(draft, (meal) => onSaved(meal, draft.placeName));
  const { problems, points, fewWords } = saving;
  const { value, place, publishing } = draft;
  const [restored, setRestored] = useState(draft.exists);
  if (restored && !draft.exists) setRestored(false);
  // One dish shows its tags at a time.
  const [unfolded, setUnfolded] = useState<string | null>(null);

  const opened = useRef(false);
  useLayoutEffect(() => {
    if (!opened.current && carriedFrom) draft.takeFrom(MEAL_DRAFTS + carriedFrom);
    opened.current = true;
  });

  const owned = place.data?.ownedByMe;
  if (!draft.exists && (owned || place.error?.temporary === false)) {
    return (
      <Screen title={t('meal.title')}>
        <EmptyState
          icon={owned ? 'briefcase' : 'map-pin'}
          title={owned ? t('reviews.write.ownVenue') : (place.error?.message ?? '')}
          hint={t(owned ? 'reviews.write.ownVenueHint' : 'meal.place.hint')}
          action={{
            label: t('reviews.write.choosePlace'),
            onPress: () => onChangePlace(undefined),
          }}
        />
      </Screen>
    );
  }
  const asked = askedDishes(place.data?.dishes ?? [], invitation);
  // Tags unfold where they were asked for or would unlock a match, and for a diner who is tagging.
  const add: MealDraft['addDish'] = (dish) => {
    draft.addDish(dish);
    const listed = draft.listed(dish);
    const wanted =
      asked.some(({ id }) => id === listed?.id) ||
      (listed?.tagCount === MIN_TAGS - 1 && !listed.taggedByMe) ||
      value.dishes.some(({ tasteTags }) => wholeTags(tasteTags));
    setUnfolded(wanted ? nameKey(dish.name) : null);
  };
  const label = joinFacts(t('meal.save'), points > 0 && t('points.gained', { count: points }));
  return (
    <Screen
      title={t('meal.title')}
      action={<DiscardDraft draft={draft} title={t('meal.discardTitle')} />}
      footer={
        <>
          <FieldNote error={saving.summary} />
          <Button
            label={publishing ? t('meal.saving') : label}
            busy={publishing}
            onPress={saving.save}
          />
        </>
      }
    >
      {restored && !publishing && <Notice icon="edit-3">{t('meal.restored')}</Notice>}
      {asked.length > 0 && (
        <Notice icon="users">
          {t('meal.asked', { dishes: asked.map(({ name }) => name).join(', ') })}
        </Notice>
      )}
      {!publishing && <UnsentMeals venueId={venueId} />}
      <PlaceTrouble draft={draft} />
      <MealPlaceCard
        draft={draft}
        problem={problems.text ?? problems.stars}
        onChangePlace={onChangePlace}
      />
      {value.dishes.map((dish, index) => (
        <MealDishCard
          key={dish.name}
          draft={draft}
          dish={dish}
          index={index}
          problem={problems[`dishes.${index}`]}
          open={unfolded === nameKey(dish.name)}
          onToggle={() => setUnfolded(unfolded === nameKey(dish.name) ? null : nameKey(dish.name))}
        />
      ))}
      <DishOffers venueId={place.data?.id ?? venueId} draft={draft} asked={asked} onAdd={add} />
      <MealExtras draft={draft} problems={problems} />
      <ConfirmDialog
        visible={fewWords.length > 0}
        onClose={saving.keepWriting}
        title={t('meal.few.title')}
        message={t('meal.few.message', {
          words: fewWords.map((text) => t('meal.few.quote', { text })).join(', '),
          min: TEXT_LIMITS.review.min,
        })}
        confirmLabel={t('meal.few.without')}
        cancelLabel={t('meal.few.keep')}
        onConfirm={() => {
          saving.keepWriting();
          afterOverlays(saving.saveWithout);
        }}
      />
    </Screen>
  );
}
