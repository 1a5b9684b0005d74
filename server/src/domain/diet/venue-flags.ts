import { venueDietary, type DietaryFlag, type MeatlessDiet } from '@food/core';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Writing } from '../../http/endpoint';
import { lockRows } from '../../platform/db/locks';
import { dishes, venues } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';

type VenueRow = typeof venues.$inferSelect;
type Flags = Pick<
  VenueRow,
  'dietary' | 'dietarySource' | 'dietaryOnly' | 'dietaryBy' | 'withheldDietary'
>;

/** The columns for flags that rest on a diner's word. */
export function reportedFlags(flags: readonly DietaryFlag[], dinerId: string): Flags {
  return {
    dietary: venueDietary(flags),
    dietarySource: 'diner',
    dietaryOnly: null,
    dietaryBy: flags.length > 0 ? dinerId : null,
    withheldDietary: null,
  };
}

/** The columns for flags that the owner has confirmed. */
export function confirmedFlags(flags: readonly DietaryFlag[], only: MeatlessDiet | null): Flags {
  return {
    dietary: venueDietary(only ? [...flags, only] : flags),
    dietarySource: 'owner',
    dietaryOnly: only,
    dietaryBy: null,
    withheldDietary: null,
  };
}

function flagsAfter(
  editorId: string,
  venue: VenueRow,
  dietary: DietaryFlag[],
  alone: boolean,
): Partial<Flags> {
  const kept = dietary.filter((flag) => venue.dietary.includes(flag));
  const only = venue.dietaryOnly && dietary.includes(venue.dietaryOnly) ? venue.dietaryOnly : null;
  const byOwner = venue.ownerId === editorId;
  const ownersOnly = venue.dietarySource === 'owner' ? only : null;
  if (byOwner && alone) return confirmedFlags(dietary, ownersOnly);
  if (kept.length === dietary.length) return { dietary, dietaryOnly: only };
  if (byOwner && (kept.length === 0 || venue.dietarySource === 'owner')) {
    return confirmedFlags(dietary, ownersOnly);
  }
  // The flags share one source, which is the weakest among them.
  return reportedFlags(dietary, kept.length > 0 ? (venue.dietaryBy ?? editorId) : editorId);
}

/**
 * Saves the `dietary` of an edit to a locked venue. Only an owner who sends nothing else confirms
 * what others said.
 */
export async function editVenueFlags(
  { db, viewer }: Writing,
  venue: VenueRow,
  { dietary, ...rest }: { dietary?: DietaryFlag[] },
): Promise<void> {
  if (!dietary) return;
  const alone = Object.keys(rest).length === 0;
  const flags = flagsAfter(viewer.id, venue, venueDietary(dietary), alone);
  await db.update(venues).set(flags).where(eq(venues.id, venue.id));
}

/** Takes a suspended diner's flags off their venues, or puts them back. */
export async function withholdFlagsOf(
  { db }: Transaction,
  dinerId: string,
  suspended: boolean,
): Promise<void> {
  const theirs = and(
    eq(venues.dietaryBy, dinerId),
    (suspended ? isNull : isNotNull)(venues.withheldDietary),
  );
  const ids = (await db.select({ id: venues.id }).from(venues).where(theirs)).map(({ id }) => id);
  await lockRows(db, venues, ids);
  await db
    .update(venues)
    .set(
      suspended
        ? { withheldDietary: sql`dietary`, dietary: [] }
        : { dietary: sql`withheld_dietary`, withheldDietary: null },
    )
    .where(theirs);
}

/** Nothing at these locked venues reads "says the owner" once that owner is gone. */
export async function forgetOwnersFlags({ db }: Transaction, venueIds: string[]): Promise<void> {
  await db
    .update(venues)
    .set({ dietarySource: 'diner', dietaryOnly: null })
    .where(and(inArray(venues.id, venueIds), eq(venues.dietarySource, 'owner')));
  await db
    .update(dishes)
    .set({ dietary: [] })
    .where(and(inArray(dishes.venueId, venueIds), eq(dishes.dietarySource, 'owner')));
}
