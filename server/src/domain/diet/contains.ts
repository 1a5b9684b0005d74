import { INGREDIENTS, type Ingredient } from '@food/core';
import { readName } from './read-name';

const MOST_REMEMBERED = 20_000;
const remembered = new Map<string, readonly Ingredient[]>();

/**
 * What a dish of this name usually contains. It only ever warns: an empty answer confirms nothing.
 * Answers are never stored, so a change to the words applies to every dish at the next start.
 */
export function usuallyContains(name: string): readonly Ingredient[] {
  const known = remembered.get(name);
  if (known) return known;
  const { found } = readName(name);
  const contains = INGREDIENTS.filter((ingredient) => found.has(ingredient));
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(name, contains);
  return contains;
}
