import {
  api,
  nameKey,
  venueRef,
  type LoggedMeal,
  type MenuDish,
  type VenueDetail,
} from '@food/core';
import { usePreview, useRead, type Read } from '@/lib/api';
import type { LocalFile } from '@/lib/api/upload';
import { t } from '@/lib/i18n';
import { useDraft, type Draft, type Outcome } from '@/lib/outbox';
import { usePosition } from '@/lib/position';
import {
  BLANK_MEAL,
  bodyOf,
  earningsOf,
  movedElsewhere,
  NO_OPINION,
  type DishValues,
  type MealValues,
  type VoteFinder,
} from './meal-form';

export const MEAL_DRAFTS = 'meal:';

export interface MealDraft extends Draft<MealValues> {
  place: Read<VenueDetail>;
  placeName: string;
  listed: (dish: Pick<DishValues, 'id' | 'name'>) => MenuDish | undefined;
  voteOn: VoteFinder;
  /** False while it is not known what the diner has said here before. */
  checked: boolean;
  /** A dish that is in the meal already is not added again. */
  addDish: (dish: Pick<DishValues, 'id' | 'name'>) => void;
  changeDish: (index: number, change: Partial<DishValues>) => void;
  removeDish: (index: number) => void;
  photoOf: (dish: DishValues) => LocalFile | undefined;
  setPhoto: (index: number, photo: LocalFile | undefined) => void;
  send: (meal: MealValues) => Promise<Outcome<LoggedMeal>>;
}

/** The draft of a meal at one place, with that place's menu and what the diner said there before. */
export function useMealDraft(venueId: string): MealDraft {
  const params = { id: venueId };
  const place = useRead(api.getVenue, { params, query: { ...usePosition() } });
  // The link of a place that was merged leads to the one that stayed.
  const currentId = place.data?.id ?? venueId;
  const votes = useRead(api.ownVotes, { params: { id: currentId } }).data?.votes;
  const seen = usePreview(venueRef, params);
  const draft = useDraft(MEAL_DRAFTS + venueId, BLANK_MEAL);

  const moved = draft.value.venue !== null && draft.value.venue.id !== venueId;
  const saved = moved ? movedElsewhere(draft.value) : draft.value;
  const knownName = (place.data ?? seen ?? (moved ? null : saved.venue))?.name;
  const placeName = knownName ?? t('reviews.write.thisPlace');
  const menu = place.data && [...place.data.dishes, ...place.data.offMenuDishes];
  const listed: MealDraft['listed'] = ({ id, name }) =>
    menu?.find((dish) => dish.id === id) ??
    menu?.find((dish) => nameKey(dish.name) === nameKey(name));
  const value: MealValues = {
    ...saved,
    // A typed name may turn out to be on the menu, and a listed dish may have left it.
    dishes: saved.dishes.map((dish) => (menu ? { ...dish, id: listed(dish)?.id } : dish)),
    recommend: saved.recommend && (draft.publishing || !place.data?.myRecommendation),
  };
  const voteOn: VoteFinder = (dishId) => votes?.find((vote) => vote.dishId === dishId);

  const update = (change: Partial<MealValues>): void =>
    draft.update({ ...(moved && saved), venue: { id: venueId, name: placeName }, ...change });
  const photoOf: MealDraft['photoOf'] = ({ photo }) =>
    photo === undefined ? undefined : draft.photos[draft.photoNames.indexOf(photo)];
  const photosBesides = (index: number): LocalFile[] =>
    value.dishes.flatMap((dish, at) => (at === index ? [] : (photoOf(dish) ?? [])));

  return {
    ...draft,
    value,
    update,
    place,
    placeName,
    listed,
    voteOn,
    checked: votes !== undefined,
    addDish: ({ id, name }) => {
      const { dishes } = value;
      const there = dishes.some(
        (dish) => (id && dish.id === id) || nameKey(dish.name) === nameKey(name),
      );
      if (!there) update({ dishes: [...dishes, { ...NO_OPINION, id, name, tasteTags: {} }] });
    },
    changeDish: (index, change) =>
      update({
        dishes: value.dishes.map((dish, at) => (at === index ? { ...dish, ...change } : dish)),
      }),
    removeDish: (index) => {
      update({ dishes: value.dishes.filter((_, at) => at !== index) });
      void draft.setPhotos(photosBesides(index));
    },
    photoOf,
    setPhoto: (index, photo) => {
      const name = value.dishes[index]?.name;
      const others = photosBesides(index);
      void draft.setPhotos(photo ? [...others, photo] : others, (names, { dishes }) => ({
        dishes: dishes.map((dish) =>
          dish.name === name ? { ...dish, photo: names[others.length] } : dish,
        ),
      }));
    },
    send: (meal) =>
      draft.publish(
        api.logMeal,
        { body: bodyOf(currentId, meal, voteOn) },
        { title: placeName, earns: earningsOf(meal, voteOn), about: { venueId } },
      ),
  };
}
