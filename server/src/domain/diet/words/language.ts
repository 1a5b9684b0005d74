import type { Ingredient } from '@food/core';

/** One to four ingredients, with spaces between. `pork` always brings `meat` with it. */
type Ingredients =
  | Ingredient
  | `${Ingredient} ${Ingredient}`
  | `${Ingredient} ${Ingredient} ${Ingredient}`
  | `${Ingredient} ${Ingredient} ${Ingredient} ${Ingredient}`;

type Lists<Key extends string> = Partial<Record<Key, string>>;

/**
 * One language's words. All of them are model-labelled.
 *
 * A list has commas between its entries. An entry is a whole word or phrase, which also matches
 * with "s" or "es" after it; a `*` lets more letters stand at that end. Chinese, Japanese, Korean
 * and Thai entries match anywhere. An entry inside a longer one that matches does not count, so
 * "coconut milk" outranks "milk". Write accents: an entry also matches without them.
 */
export interface Language {
  /** Words that spell an ingredient out. */
  ingredients: Lists<Ingredients>;
  /** Foods that usually hold one, which "without …" can take out again. */
  foods?: Lists<Ingredients>;
  /** Foods that can be made of something else, named right beside them: "burger", "milk". */
  forms?: Lists<Ingredients>;
  /** What they are then made of, by what that replaces. Any meat or fish replaces `meat` too. */
  bases?: Lists<Ingredients>;
  /** Words that say what a dish is made without, whatever else its name says. */
  claims?: Lists<'vegan' | 'vegetarian'>;
  /** Words that take one ingredient out of `foods` and `forms`: "eggless". */
  lacks?: Lists<Ingredients>;
  /** Words that only look like an entry. */
  harmless?: string;
  /** They deny the word after them, or the word before. */
  without?: string;
  free?: string;
  /** They start another part of the dish: "with". */
  joiners?: string;
  /** They put a base after its form: "leite de coco". */
  linkers?: string;
  /** Its words of one syllable differ by their accents alone, and match only with them. */
  tonal?: boolean;
}
