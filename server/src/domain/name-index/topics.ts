import type { Cuisine, DietaryFlag, VenueKind } from '@food/core';
import { termsOf } from './terms';

/** What people also type for a cuisine or a diet. */
const ALSO_CALLED: Partial<Record<Cuisine | DietaryFlag, string>> = {
  bakery: 'pastry bread',
  barbecue: 'bbq grill',
  breakfast: 'brunch',
  british: 'english',
  burger: 'hamburger',
  dessert: 'sweets',
  middle_eastern: 'arabic',
  nepalese: 'nepali',
  nordic: 'scandinavian',
  pizza: 'pizzeria',
  seafood: 'fish',
  vegetarian: 'veggie',
  'gluten-free': 'coeliac celiac',
};

/** The words that find a venue besides its names, in the form of `searchText`. */
export function topicText(venue: {
  kind: VenueKind;
  cuisines: readonly Cuisine[];
  dietary: readonly DietaryFlag[];
  foods: readonly string[];
}): string {
  const listed = [...venue.cuisines, ...venue.dietary];
  const words = [venue.kind, ...listed, ...listed.map((each) => ALSO_CALLED[each]), ...venue.foods];
  return ` ${termsOf(words.join(' ')).join(' ')} `;
}
