import { EXCLUDED_BY, INGREDIENTS, type Ingredient } from '@food/core';
import { lookUpDish } from '../dish-guide';
import { readName } from './read-name';

const MOST_REMEMBERED = 20_000;
const remembered = new Map<string, readonly Ingredient[]>();

const isFlesh = (each: Ingredient): boolean => EXCLUDED_BY.vegetarian.includes(each);

/** The guide's answer. Another filling replaces the meat or fish, but not the fish sauce. */
function byGuide(name: string, spelledOut: ReadonlySet<Ingredient>): readonly Ingredient[] {
  const match = lookUpDish(name);
  if (!match) return [];
  const { contains, about } = match.dish;
  // A meat or fish that the words do not know must not take the warning away.
  const unread = match.filling === 'flesh' && ![...spelledOut].some(isFlesh);
  if (!match.filling || unread) return contains;
  const replaced = new Set([...readName(about).found, 'meat', 'pork']);
  return contains.filter((each) => !(replaced.has(each) && isFlesh(each)));
}

/**
 * What a dish of this name usually contains, by its words and by the dish guide. It only ever
 * warns: an empty answer confirms nothing. Answers are never stored, so a change to the words or
 * the guide applies to every dish at the next start.
 */
export function usuallyContains(name: string): readonly Ingredient[] {
  const known = remembered.get(name);
  if (known) return known;
  const { found, denied } = readName(name);
  const typical = byGuide(name, found).filter((each) => !denied.has(each));
  const contains = INGREDIENTS.filter((each) => found.has(each) || typical.includes(each));
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(name, contains);
  return contains;
}
