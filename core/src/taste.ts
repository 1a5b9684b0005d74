export const DIMENSIONS = ['spicy', 'sweet', 'savory', 'sour', 'richness', 'adventurous'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** One number for each dimension: a diner's sliders, a review's tags, or a dish's sums. */
export type Taste = Record<Dimension, number>;

export const TASTE_MAX = 5;

// prettier-ignore
export const CUISINES = [
  'african', 'american', 'argentinian', 'bakery', 'barbecue', 'brazilian', 'breakfast', 'british',
  'burger', 'caribbean', 'chinese', 'coffee', 'dessert', 'eastern_european', 'ethiopian',
  'filipino', 'french', 'german', 'greek', 'indian', 'indonesian', 'italian', 'japanese', 'korean',
  'malaysian', 'mediterranean', 'mexican', 'middle_eastern', 'moroccan', 'nepalese', 'nordic',
  'peruvian', 'pizza', 'portuguese', 'sandwich', 'seafood', 'spanish', 'steakhouse', 'tea', 'thai',
  'turkish', 'vietnamese',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const DIETARY_FLAGS = ['vegetarian', 'vegan', 'halal', 'gluten-free', 'nut-free'] as const;
export type DietaryFlag = (typeof DIETARY_FLAGS)[number];

export interface TasteProfile extends Taste {
  cuisines: Cuisine[];
  dietary: DietaryFlag[];
}

export function mapDimensions<T>(
  value: (dimension: Dimension, index: number) => T,
): Record<Dimension, T> {
  return {
    spicy: value('spicy', 0),
    sweet: value('sweet', 1),
    savory: value('savory', 2),
    sour: value('sour', 3),
    richness: value('richness', 4),
    adventurous: value('adventurous', 5),
  };
}

/** The six values in the order of `DIMENSIONS`, which is how the database and the index hold them. */
export function toValues(taste: Taste): number[] {
  return DIMENSIONS.map((dimension) => taste[dimension]);
}

export function fromValues(values: ArrayLike<number>): Taste {
  return mapDimensions((_, index) => values[index] ?? 0);
}

/** A venue's flags as they are saved: vegan also means vegetarian, and nothing else is inferred. */
export function venueDietary(flags: readonly DietaryFlag[]): DietaryFlag[] {
  return DIETARY_FLAGS.filter(
    (flag) => flags.includes(flag) || (flag === 'vegetarian' && flags.includes('vegan')),
  );
}
