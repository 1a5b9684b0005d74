import { fold, nameKey } from '@food/core';
import { guideDishes, type GuideDish } from './entries';
import { DOUBT, type Kitchen } from './kitchens';

interface Name {
  dish: GuideDish;
  name: string;
  words: string[];
  key: string;
}

const UNLIKELY = DOUBT.some + 1;

let names: Name[] | undefined;

/**
 * The dishes that someone may be typing, each under the first of its names that fits. Those that
 * the kitchen serves come first.
 */
export function namesStarting(typed: string, kitchen?: Kitchen): Pick<Name, 'dish' | 'name'>[] {
  names ??= guideDishes().flatMap((dish) =>
    [dish.name, ...dish.otherNames].map((name) => ({
      dish,
      name,
      words: fold(name).split(' '),
      key: nameKey(name),
    })),
  );
  const starts = fold(typed).split(' ').filter(Boolean);
  if (starts.length === 0) return [];
  const key = nameKey(typed);
  const fitting = new Map<GuideDish, Name>();
  for (const each of names) {
    const fits =
      each.key.startsWith(key) ||
      starts.every((start) => each.words.some((word) => word.startsWith(start)));
    if (fits && !fitting.has(each.dish)) fitting.set(each.dish, each);
  }
  const doubt = ({ dish }: Name): number => kitchen?.get(dish) ?? UNLIKELY + DOUBT[dish.onMenus];
  const leads = (each: Name): number => Number(each.key.startsWith(key));
  return [...fitting.values()].sort(
    (one, other) =>
      Number(other.key === key) - Number(one.key === key) ||
      doubt(one) - doubt(other) ||
      leads(other) - leads(one) ||
      one.name.length - other.name.length,
  );
}
