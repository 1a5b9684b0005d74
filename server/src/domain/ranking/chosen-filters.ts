import {
  hasConflict,
  isConfirmed,
  isWithin,
  type DietaryFlag,
  type OpenState,
  type PlaceFilters,
  type Position,
} from '@food/core';
import { sql } from 'drizzle-orm';
import type { Reading } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { sqlStatement } from '../../platform/db/database';
import { dishDiet } from '../diet/state';
import { openState } from '../hours';
import { allOf, IN_BUSINESS, type Filter, type Filters } from './filters';

const visitedBy = sqlStatement<{ id: string }>(
  sql.join(
    ['ratings', 'reviews', 'posts'].map(
      (table) =>
        sql`select venue_id as id from ${sql.identifier(table)} where author_id = ${sql.placeholder('id')}`,
    ),
    sql` union `,
  ),
);

/** Leaves out the dishes that conflict with any of these needs. */
export function withoutConflicts(needs: readonly DietaryFlag[]): Filter {
  return needs.length === 0
    ? {}
    : { confirmDish: ({ menu }, at) => !hasConflict(dishDiet(needs, menu.dish(at))) };
}

/** What a list that suggests may hold. */
export function suggestable({ taste }: Pick<Viewer, 'taste'>): Filter {
  return allOf(IN_BUSINESS, withoutConflicts(taste?.dietary ?? []));
}

/** A venue's flags never describe a dish, so each is judged by its own. */
function meeting(needs: readonly DietaryFlag[]): Filters {
  if (needs.length === 0) return { venues: {}, dishes: {} };
  return {
    venues: { venue: ({ dietary }) => needs.every((need) => dietary.includes(need)) },
    dishes: {
      venue: ({ menu }) => menu.hasDietFacts,
      confirmDish: ({ menu }, at) =>
        Object.values(dishDiet(needs, menu.dish(at)).diet).every(isConfirmed),
    },
  };
}

function openAs(wanted: OpenState, at: Date): Filter {
  return {
    venue: ({ hours, closedDown }) => !closedDown && (hours !== null || wanted === 'unknown'),
    confirmVenue: ({ hours, city: { timeZone, country } }) =>
      openState({ hours, timeZone, country }, at) === wanted,
  };
}

function within(meters: number, origin: Position | null): Filter {
  if (!origin) throw invalid({ withinMeters: 'Share your location or choose a city first.' });
  return { venue: ({ pin }) => isWithin(origin, pin, meters) };
}

/** The shared filters as a ranking takes them. `visited` is what "new to me" leaves out. */
export function filtersOf(
  { cuisine = [], kind = [], dietary = [], priceBand, withinMeters, ...time }: PlaceFilters,
  origin: Position | null,
  visited: ReadonlySet<string>,
): Filters {
  const cuisines = new Set(cuisine);
  const shared = allOf(
    cuisines.size > 0 && { venue: (venue) => venue.cuisines.some((each) => cuisines.has(each)) },
    kind.length > 0 && { venue: (venue) => kind.includes(venue.kind) },
    priceBand !== undefined && { venue: (venue) => (venue.priceBand ?? Infinity) <= priceBand },
    withinMeters !== undefined && within(withinMeters, origin),
    visited.size > 0 && { confirmVenue: ({ id }) => !visited.has(id) },
    time.openAt !== undefined &&
      openAs(time.hoursUnknown ? 'unknown' : 'open', new Date(time.openAt)),
  );
  const diet = meeting(dietary);
  return { venues: allOf(shared, diet.venues), dishes: allOf(shared, diet.dishes) };
}

/** The filters of a request. `withinMeters` is measured from `origin`. */
export async function chosenFilters(
  { db, viewer, now }: Reading,
  query: PlaceFilters,
  origin: Position | null,
): Promise<Filters> {
  const visited = query.newToMe ? await visitedBy(db, { id: viewer.id }) : [];
  const openAt = query.openAt === 'now' ? now.toISOString() : query.openAt;
  return filtersOf({ ...query, openAt }, origin, new Set(visited.map(({ id }) => id)));
}
