import { linkTo } from '@/lib/navigation';

/** The random end of an id tells one menu's dishes apart, and keeps a long meal's code easy to scan. */
function markOf({ id }: { id: string }): string {
  return id.slice(-6);
}

/** Opens a meal at the venue that asks about these dishes. */
export function invitationLink(venueId: string, dishes: { id: string }[]): string {
  return linkTo('Meal', { venueId, dishes: dishes.map(markOf).join('-') });
}

export function askedDishes<Dish extends { id: string }>(menu: Dish[], asked = ''): Dish[] {
  const marks = asked.split('-');
  return menu.filter((dish) => marks.includes(markOf(dish)));
}
