import { api } from '@food/core';
import { kitchenAt, listedAt, typicalDishes, typicalDishOf } from '../../domain/advice';
import { usuallyContains } from '../../domain/diet/contains';
import { lookUpDish, namesStarting } from '../../domain/dish-guide';
import { rankingIndex, type IndexedVenue } from '../../domain/ranking';
import { read, type Reading } from '../../http/endpoint';
import type { Feature } from '../../http/feature';
import { found } from '../../http/refusal';
import { placesToTry } from './worth-a-try';

const MOST_NAMES = 6;
const MOST_TYPICAL = 4;

function visibleVenue({ services }: Reading, venueId: string): IndexedVenue | undefined {
  const venue = rankingIndex(services).get(venueId);
  return venue?.hidden ? undefined : venue;
}

const dishGuide = read(api.dishGuide, (_, { query: { name } }) => {
  const match = lookUpDish(name);
  return Promise.resolve({
    dish: match && {
      name: match.name,
      about: match.about,
      taste: match.taste,
      cuisines: [...match.dish.cuisines],
    },
    contains: usuallyContains(name).filter((each) => each !== 'honey'),
  });
});

const dishNames = read(api.dishNames, (reading, { query: { q, venueId } }) => {
  const venue = venueId === undefined ? undefined : visibleVenue(reading, venueId);
  const listed = new Set(venue && listedAt(venue).map(({ dish }) => dish));
  const names = namesStarting(q, venue && kitchenAt(venue))
    .filter(({ dish }) => !listed.has(dish))
    .slice(0, MOST_NAMES)
    .map(({ name, dish }) => ({ name, about: dish.about }));
  return Promise.resolve({ names });
});

const typicalDishesAt = read(api.typicalDishes, (reading, { params }) => {
  const venue = found(visibleVenue(reading, params.id), 'place');
  const { taste } = reading.viewer;
  if (!taste) return Promise.resolve({ dishes: [] });
  const dishes = typicalDishes(venue, taste, taste.dietary)
    .slice(0, MOST_TYPICAL)
    .map((each) => typicalDishOf(each, taste.dietary));
  return Promise.resolve({ dishes });
});

export const guideFeature: Feature = {
  endpoints: [dishGuide, dishNames, typicalDishesAt, placesToTry],
};
