import { fold, GOOD_MATCH, hasConflict, type MenuDish, type VenueDetail } from '@food/core';
import { t } from '@/lib/i18n';
import type { Group } from './GroupedList';

const BEST_MATCHES = 5;

/** Sections come in the order of their first dish. Dishes without one come last. */
export function bySection<Dish extends { section: string | null }>(dishes: Dish[]): Group<Dish>[] {
  const sections = new Map<string | null, Dish[]>();
  for (const dish of dishes)
    sections.set(dish.section, [...(sections.get(dish.section) ?? []), dish]);
  const others = t(sections.size > 1 ? 'venue.menu.others' : 'venue.menu.dishes');
  return [...sections]
    .sort(([one], [other]) => Number(one === null) - Number(other === null))
    .map(([title, items]) => ({ key: `section ${title ?? ''}`, title: title ?? others, items }));
}

function inOwnersOrder(dishes: MenuDish[]): MenuDish[] {
  const place = ({ position }: MenuDish): number => position ?? Number.MAX_SAFE_INTEGER;
  return [...dishes].sort((a, b) => place(a) - place(b) || a.name.localeCompare(b.name));
}

type Menu = Pick<VenueDetail, 'dishes' | 'offMenuDishes'>;

function offTheMenu({ offMenuDishes }: Menu): Group<MenuDish> {
  return { key: 'off', title: t('venue.menu.off'), items: inOwnersOrder(offMenuDishes) };
}

export function ownersGroups(menu: Menu): Group<MenuDish>[] {
  return [...bySection(inOwnersOrder(menu.dishes)), offTheMenu(menu)];
}

/** The best matches, the rest by section, and last what the diner probably cannot eat. */
export function dinersGroups(menu: Menu): Group<MenuDish>[] {
  const fitting = menu.dishes.filter((dish) => !hasConflict(dish));
  const best = fitting
    .filter(({ match }) => (match.percent ?? 0) >= GOOD_MATCH)
    .slice(0, BEST_MATCHES);
  return [
    { key: 'best', title: t('venue.menu.best'), items: best },
    ...bySection(inOwnersOrder(fitting.filter((dish) => !best.includes(dish)))),
    { key: 'unfit', title: t('diet.dish.unfit'), items: menu.dishes.filter(hasConflict) },
    offTheMenu(menu),
  ];
}

/** Folds the menu once, and gives the search: every word is in a name, section or description. */
export function searchOf(groups: Group<MenuDish>[]): (typed: string) => Group<MenuDish>[] {
  const texts = new Map(
    groups
      .flatMap(({ items }) => items)
      .map((dish) => [dish, fold([dish.name, dish.section, dish.description].join(' '))]),
  );
  return (typed) => {
    const words = fold(typed).split(' ');
    const fits = (dish: MenuDish): boolean =>
      words.every((word) => texts.get(dish)?.includes(word));
    return groups.map((group) => ({ ...group, items: group.items.filter(fits) }));
  };
}
