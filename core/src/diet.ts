import type { DietarySource } from './kinds';
import { venueDietary, type DietaryFlag } from './taste';

// prettier-ignore
export const INGREDIENTS = [
  'meat', 'pork', 'fish', 'shellfish', 'dairy', 'egg', 'gluten', 'nuts', 'alcohol', 'honey',
] as const;
export type Ingredient = (typeof INGREDIENTS)[number];

const FLESH = ['meat', 'pork', 'fish', 'shellfish'] as const;

export const EXCLUDED_BY: Record<DietaryFlag, readonly Ingredient[]> = {
  vegetarian: FLESH,
  vegan: [...FLESH, 'dairy', 'egg', 'honey'],
  halal: ['pork', 'alcohol'],
  'gluten-free': ['gluten'],
  'nut-free': ['nuts'],
};

/** What a diner can report of a dish, and what a whole venue can be. */
export const MEATLESS_DIETS = ['vegetarian', 'vegan'] as const;
export type MeatlessDiet = (typeof MEATLESS_DIETS)[number];

export const DIET_STATES = ['stated', 'conflict', 'reported', 'unknown'] as const;
export type DietState = (typeof DIET_STATES)[number];

/** Who can set a dish's own flags. */
export const DISH_FLAG_SOURCES = ['owner', 'moderator'] as const;
export const DIET_SOURCES = [...DISH_FLAG_SOURCES, 'diner', 'osm'] as const;
export type DietSource = (typeof DIET_SOURCES)[number];

/** All that people have said of a dish's diet. Its venue's flags are no part of that. */
export interface DietFacts {
  flags: readonly DietaryFlag[];
  flagSource: (typeof DISH_FLAG_SOURCES)[number];
  /** How many of its raters reported each of `MEATLESS_DIETS`. */
  reports: readonly number[];
  /** Set where the venue serves nothing else. */
  wholeVenue: { diet: MeatlessDiet; source: DietarySource } | null;
}

export const NOTHING_SAID: DietFacts = {
  flags: [],
  flagSource: 'owner',
  reports: [],
  wholeVenue: null,
};

export interface DishDiet {
  diet: Partial<Record<DietaryFlag, DietState>>;
  dietSources: Partial<Record<DietaryFlag, DietSource>>;
  conflicts: Ingredient[];
}

function covers(flags: readonly DietaryFlag[], need: DietaryFlag): boolean {
  return venueDietary(flags).includes(need);
}

function stateForNeed(
  need: DietaryFlag,
  contains: readonly Ingredient[],
  { flags, flagSource, reports, wholeVenue }: DietFacts,
): { state: DietState; source?: DietSource } {
  if (covers(flags, need)) return { state: 'stated', source: flagSource };
  if (EXCLUDED_BY[need].some((each) => contains.includes(each))) return { state: 'conflict' };
  if (wholeVenue && covers([wholeVenue.diet], need)) {
    return { state: 'stated', source: wholeVenue.source };
  }
  const reported = MEATLESS_DIETS.filter((_, at) => (reports[at] ?? 0) > 0);
  return covers(reported, need) ? { state: 'reported', source: 'diner' } : { state: 'unknown' };
}

/** A dish's state for each need, from what it usually contains and what people have said. */
export function dietOf(
  needs: readonly DietaryFlag[],
  contains: readonly Ingredient[],
  facts: DietFacts,
): DishDiet {
  const diet: DishDiet['diet'] = {};
  const dietSources: DishDiet['dietSources'] = {};
  for (const need of needs) {
    const { state, source } = stateForNeed(need, contains, facts);
    diet[need] = state;
    if (source) dietSources[need] = source;
  }
  const unwanted = needs.flatMap((need) => (diet[need] === 'conflict' ? EXCLUDED_BY[need] : []));
  return { diet, dietSources, conflicts: contains.filter((each) => unwanted.includes(each)) };
}

/** Such a dish is never suggested. */
export function hasConflict({ diet }: Pick<DishDiet, 'diet'>): boolean {
  return Object.values(diet).includes('conflict');
}

/** What a need's filter keeps. */
export function isConfirmed(state: DietState | undefined): boolean {
  return state === 'stated' || state === 'reported';
}
