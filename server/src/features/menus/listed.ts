import { DISH_LIMITS, MENU_CHANGES, type MenuChange, type MenuEntry } from '@food/core';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { dishAwaitsModerator } from '../../domain/moderation/hidden-dishes';
import { currencyOf } from '../../domain/venues/currency';
import type { Reading } from '../../http/endpoint';
import { conflict, forbidden, found } from '../../http/refusal';
import { cities, dishes, venues } from '../../platform/db/schema';

export type ListedDish = typeof dishes.$inferSelect & { held: boolean };

interface ListedMenu {
  currency: string | null;
  /** Every dish of the venue by its name's key, hidden ones too. */
  listed: Map<string, ListedDish>;
}

export async function ownMenu({ db, viewer }: Reading, venueId: string): Promise<ListedMenu> {
  const [venue] = await db
    .select({ ownerId: venues.ownerId, country: cities.country })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(eq(venues.id, venueId), eq(venues.status, 'visible'), isNull(venues.mergedInto)));
  const { ownerId, country } = found(venue, 'place');
  if (ownerId !== viewer.id) throw forbidden("Only this place's owner can add its menu.");
  const rows = await db
    .select({ ...getTableColumns(dishes), held: dishAwaitsModerator })
    .from(dishes)
    .where(eq(dishes.venueId, venueId))
    .orderBy(dishes.menuPosition, dishes.nameKey);
  return { currency: currencyOf(country), listed: new Map(rows.map((row) => [row.nameKey, row])) };
}

/** What saving the entry would change; null where it would add a dish. */
export function changesTo(dish: ListedDish | undefined, entry: MenuEntry): MenuChange[] | null {
  if (dish?.status !== 'visible') return null;
  const before = { ...dish, dietary: dish.dietary.toSorted().join() };
  const after = { ...entry, dietary: entry.dietary.toSorted().join(), offMenu: false };
  return MENU_CHANGES.filter((fact) => before[fact] !== after[fact]);
}

export function refuseOverfull(listed: Map<string, ListedDish>, adding: number): void {
  const room =
    DISH_LIMITS.perVenue - [...listed.values()].filter(({ status }) => status === 'visible').length;
  if (adding <= Math.max(room, 0)) return;
  throw conflict(
    'menu_full',
    `A place lists at most ${DISH_LIMITS.perVenue} dishes. That leaves room for ${Math.max(room, 0)} more, and ${adding} are new.`,
  );
}
