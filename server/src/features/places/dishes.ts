import { api, nameKey } from '@food/core';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { dishes, posts } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import { itemVisible } from '../../platform/db/visibility';
import { creatorMayRemove } from '../../domain/venues/rights';
import { dishCards } from '../../domain/cards/cards';
import { addDishNamed, dishNamed } from '../../domain/dishes/add-dish';
import { write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, found, invalid } from '../../http/refusal';
import { attachMedia } from '../../domain/media/attach';
import { removeDishes } from '../../domain/moderation/remove-dishes';
import { inheritDishCase } from '../../domain/moderation/republishing';
import { refuseSlurs, screenAtCommit } from '../../domain/moderation/screening';
import { assertMayEdit, lockVenue, type VenueRow } from './stored-venue';
import { editDishFlags } from '../../domain/diet/dish-flags';

/** Holding its venue keeps a vote on the dish from arriving meanwhile. */
async function lockDish(writing: Writing, id: string): Promise<VenueRow> {
  const dish = writing.db.select({ venueId: dishes.venueId }).from(dishes).where(eq(dishes.id, id));
  const venue = await lockVenue(writing, found((await dish)[0], 'dish').venueId);
  await lockRows(writing.db, dishes, [id]);
  found((await dish)[0], 'dish');
  return venue;
}

/** The counters hold only the votes that are visible. */
const unvoted = sql<boolean>`0 = all(${dishes.starCounts})`;

async function assertMayRemove(writing: Writing, venue: VenueRow, id: string): Promise<void> {
  const { db, viewer } = writing;
  const dish = only(
    await db
      .select({ unvoted, createdBy: dishes.createdBy, unused: creatorMayRemove(viewer.id) })
      .from(dishes)
      .where(eq(dishes.id, id)),
  );
  // Rights follow the venue: a moderator who owns it is its owner here.
  if (venue.ownerId === viewer.id) {
    if (dish.unvoted) return;
    throw conflict(
      'dish_reviewed',
      'Diners have rated or reviewed this dish. Take it off the menu instead.',
    );
  }
  if (dish.unused || viewer.role === 'moderator') return;
  if (dish.createdBy === viewer.id) throw forbidden('Others have used this dish, so it stays.');
  assertMayEdit(writing, venue);
}

export const dishEndpoints = [
  write(api.addDish, async (writing, { params, body: { name } }) => {
    const { id, added } = await addDishNamed(writing, params.id, name);
    return { ...only(await dishCards(writing, [id])), added };
  }),

  write(api.editDish, async (writing, { params: { id }, body }) => {
    const { db } = writing;
    const { name, photoPath, section, description, price, offMenu } = body;
    const venue = await lockDish(writing, id);
    assertMayEdit(writing, venue);
    const [shown] = await db
      .select()
      .from(dishes)
      .where(and(eq(dishes.id, id), eq(dishes.status, 'visible')));
    const before = found(shown, 'dish');
    const renamed = name !== before.name;
    screenAtCommit(writing, { targetType: 'dish', targetId: id }, renamed ? [name] : []);
    await editDishFlags(writing, venue, id, body);
    if (name !== undefined) {
      // Two dishes whose names came to fold alike have different keys, and keep them.
      const key = nameKey(name) === nameKey(before.name) ? before.nameKey : nameKey(name);
      if (key !== before.nameKey && (await dishNamed(db, venue.id, name))) {
        throw invalid({ name: 'Another dish here has this name.' });
      }
      if (renamed) await inheritDishCase(writing, venue, { id, name });
      await db.update(dishes).set({ name, nameKey: key }).where(eq(dishes.id, id));
    }
    if ([section, description, price, offMenu].some((fact) => fact !== undefined)) {
      refuseSlurs({ section: section ?? undefined, description: description ?? undefined });
      const orNone = (text?: string | null): string | null | undefined =>
        text === '' ? null : text;
      await db
        .update(dishes)
        .set({ section: orNone(section), description: orNone(description), price, offMenu })
        .where(eq(dishes.id, id));
    }
    if (photoPath !== undefined) {
      await attachMedia(writing, { dishId: id }, photoPath ? [photoPath] : [], 'photoPath');
      await db.update(dishes).set({ photoPath }).where(eq(dishes.id, id));
    }
    return only(await dishCards(writing, [id]));
  }),

  write(api.deleteDish, async (writing, { params: { id } }) => {
    const venue = await lockDish(writing, id);
    await assertMayRemove(writing, venue, id);
    await removeDishes(writing, [id], writing.viewer.id);
    return {};
  }),

  write(api.clearAddedDishes, async (writing, { params }) => {
    const venue = await lockVenue(writing, params.id);
    assertMayEdit(writing, venue);
    const unused = await writing.db
      .select({ id: dishes.id })
      .from(dishes)
      .where(
        and(
          eq(dishes.venueId, venue.id),
          isNotNull(dishes.createdBy),
          sql`${dishes.createdBy} is distinct from ${venue.ownerId}`,
          unvoted,
          isNull(dishes.photoPath),
          sql`not exists (select from ${posts} where posts.dish_id = dishes.id and ${itemVisible(null, posts)})`,
        ),
      );
    await removeDishes(
      writing,
      unused.map(({ id }) => id),
    );
    return { removed: unused.length };
  }),
];
