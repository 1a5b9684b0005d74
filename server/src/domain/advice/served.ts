import { hasConflict, type Cuisine, type MeatlessDiet, type Taste } from '@food/core';
import { dishDiet, type NamedFacts } from '../diet/state';
import {
  DOUBT,
  guideDishes,
  kitchenOf,
  lookUpDish,
  type GuideDish,
  type Kitchen,
} from '../dish-guide';
import type { IndexedVenue } from '../ranking';

/** A dish that a venue probably serves. One with `dietFacts` is on its menu. */
export interface Served extends Partial<NamedFacts> {
  name: string;
  about: string;
  dish: GuideDish;
  taste: Taste;
  doubt: number;
  /** Whether one goes to such a place for it. */
  reasonToGo: boolean;
}

/** A venue that lists this many dishes has told its menu, so nothing more is guessed. */
const WHOLE_MENU = 10;

/** These serve their own fixed menus, of which the guide knows nothing. */
const CHAINS =
  /=(?:mcdonalds|burgerking|wendys|fiveguys|hesburger|kfc|popeyes|subway|tacobell|chipotle|starbucks|dunkin|pizzahut|dominos|papajohns|telepizza|kotipizza|steaknshake|hardrockcafe)/;

const NO_KITCHEN: Kitchen = new Map();

/** A café whose cuisine nobody has given is taken to serve what cafés do. */
function cuisinesOf({ cuisines, kind }: IndexedVenue): readonly Cuisine[] {
  return cuisines.length === 0 && kind === 'cafe' ? ['coffee'] : cuisines;
}

export function kitchenAt(venue: IndexedVenue): Kitchen {
  const { words, foods, city } = venue;
  if (CHAINS.test(words)) return NO_KITCHEN;
  return kitchenOf(cuisinesOf(venue), [words, ...foods].join(' '), city.country);
}

function onlyDiet({ dietaryOnly, words }: IndexedVenue): MeatlessDiet | null {
  if (dietaryOnly) return dietaryOnly;
  if (/ vegan\S* /.test(words)) return 'vegan';
  return / (?:vegetari\S+|veggie) /.test(words) ? 'vegetarian' : null;
}

/** Nobody goes for a side, and for a sweet or a drink only where few dishes are meals. */
function withReasons(dishes: Omit<Served, 'reasonToGo'>[]): Served[] {
  const isMeal = ({ dish }: Pick<Served, 'dish'>): boolean =>
    dish.course === 'main' || dish.course === 'starter';
  const forMeals = 2 * dishes.filter(isMeal).length > dishes.length;
  return dishes.map((each) => ({
    ...each,
    reasonToGo: forMeals ? isMeal(each) : each.dish.course !== 'side',
  }));
}

type ByDiet = Partial<Record<MeatlessDiet | 'any', readonly Served[]>>;
const ofKitchens = new WeakMap<Kitchen, ByDiet>();

function likelyIn(kitchen: Kitchen): Served[] {
  return withReasons(
    [...kitchen]
      .filter(([, doubt]) => doubt <= DOUBT.many)
      .map(([dish, doubt]) => ({
        dish,
        name: dish.name,
        about: dish.about,
        taste: dish.taste,
        doubt,
      })),
  );
}

/** What places without meat serve in any country. All of it is vegan. */
const MEATLESS_MAINS = ['Buddha bowl', 'Vegetable curry', 'Veggie burger', 'Falafel wrap'];

const hasMain = (served: Served[]): boolean =>
  served.some(({ dish, reasonToGo }) => reasonToGo && dish.course === 'main');

/** A vegan Portuguese restaurant keeps no main of its cuisine, yet it serves some. */
function withoutMeat(kitchen: Kitchen, diet: MeatlessDiet): Served[] {
  const usual = likelyIn(kitchen);
  const kept = usual.filter((each) => !hasConflict(dishDiet([diet], each)));
  if (hasMain(kept) || (usual.length > 0 && !hasMain(usual))) return kept;
  const mains = guideDishes().filter(({ name }) => MEATLESS_MAINS.includes(name));
  return [...kept, ...likelyIn(new Map(mains.map((dish) => [dish, DOUBT.many])))];
}

function fromKitchen(kitchen: Kitchen, diet: MeatlessDiet | null): readonly Served[] {
  const byDiet = ofKitchens.get(kitchen) ?? {};
  ofKitchens.set(kitchen, byDiet);
  return (byDiet[diet ?? 'any'] ??= diet ? withoutMeat(kitchen, diet) : likelyIn(kitchen));
}

/** The venue's own dishes that the guide knows. */
export function listedAt({ menu }: IndexedVenue): Served[] {
  const dishes = Array.from({ length: menu.size }, (_, at) => menu.dish(at));
  return withReasons(
    dishes.flatMap(({ name, dietFacts }) => {
      const match = lookUpDish(name);
      return match ? { ...match, name, dietFacts, doubt: DOUBT.most } : [];
    }),
  );
}

export const hasWholeMenu = ({ menu }: IndexedVenue): boolean => menu.size >= WHOLE_MENU;

type Known = Pick<IndexedVenue, 'words' | 'topics' | 'menu' | 'city' | 'dietaryOnly'>;
const ofVenues = new WeakMap<IndexedVenue, Known & { served: readonly Served[] }>();

/** What a venue probably serves. Venues of one kind share one list, so work on it can be reused. */
export function servedAt(venue: IndexedVenue): readonly Served[] {
  const { words, topics, menu, city, dietaryOnly } = venue;
  const known = ofVenues.get(venue);
  // The index changes a venue in place.
  const current =
    known?.words === words &&
    known.topics === topics &&
    known.menu === menu &&
    known.city === city &&
    known.dietaryOnly === dietaryOnly;
  if (current) return known.served;
  const served = hasWholeMenu(venue)
    ? listedAt(venue)
    : fromKitchen(kitchenAt(venue), onlyDiet(venue));
  ofVenues.set(venue, { words, topics, menu, city, dietaryOnly, served });
  return served;
}

/** Remembers `work` for each list, for the length of one request. */
export function perList<Result>(
  work: (served: readonly Served[]) => Result,
): (venue: IndexedVenue) => Result {
  const results = new Map<readonly Served[], Result>();
  return (venue) => {
    const served = servedAt(venue);
    if (!results.has(served)) results.set(served, work(served));
    return results.get(served) as Result;
  };
}
