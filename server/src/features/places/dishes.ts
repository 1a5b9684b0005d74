import { api, nameKey } from '@food/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { dishes, posts, ratings, reviews } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import { dishCards } from '../../domain/cards/cards';
import { recounting } from '../../domain/counters/recount';
import { addDishNamed, dishNamed } from '../../domain/dishes/add-dish';
import { write, type Writing } from '../../http/endpoint';
import { conflict, found, invalid } from '../../http/refusal';
import { attachMedia, detachMedia } from '../../domain/media/attach';
import { reversePointsOf } from '../../domain/points/ledger';
import { announce, assertMayEdit, lockVenue, type VenueRow } from './stored-venue';

/** Holding its venue keeps a vote on the dish from arriving meanwhile. */
async function lockDishToEdit(writing: Writing, id: string): Promise<VenueRow> {
  const dish = writing.db.select({ venueId: dishes.venueId }).from(dishes).where(eq(dishes.id, id));
  const venue = await lockVenue(writing, found((await dish)[0], 'dish').venueId);
  assertMayEdit(writing, venue);
  await lockRows(writing.db, dishes, [id]);
  found((await dish)[0], 'dish');
  return venue;
}

/** Removes a dish's votes and reviews, with the points that they earned. */
async function clearVerdicts(writing: Writing, venue: VenueRow, dishId: string): Promise<void> {
  const { db, viewer } = writing;
  for (const table of [reviews, ratings]) {
    const onDish = eq(table.dishId, dishId);
    const verdicts = await db
      .select({ id: table.id, authorId: table.authorId })
      .from(table)
      .where(onDish);
    // Rights follow the venue: a moderator who owns it is its owner here.
    if (venue.ownerId === viewer.id && verdicts.some(({ authorId }) => authorId !== viewer.id)) {
      throw conflict('dish_reviewed', 'Diners have rated or reviewed this dish, so it stays.');
    }
    await reversePointsOf(writing, verdicts);
    await recounting(writing, [[table, onDish]], () => db.delete(table).where(onDish));
  }
}

export const dishEndpoints = [
  write(api.addDish, async (writing, { params, body: { name } }) => {
    const { id, added } = await addDishNamed(writing, params.id, name);
    return { ...only(await dishCards(writing, [id])), added };
  }),

  write(api.editDish, async (writing, { params: { id }, body: { name, photoPath } }) => {
    const { db } = writing;
    const venue = await lockDishToEdit(writing, id);
    if (name !== undefined) {
      if (((await dishNamed(db, venue.id, name))?.id ?? id) !== id) {
        throw invalid({ name: 'Another dish here has this name.' });
      }
      await db
        .update(dishes)
        .set({ name, nameKey: nameKey(name) })
        .where(eq(dishes.id, id));
    }
    if (photoPath !== undefined) {
      await attachMedia(writing, { dishId: id }, photoPath ? [photoPath] : [], 'photoPath');
      await db.update(dishes).set({ photoPath }).where(eq(dishes.id, id));
    }
    await announce(writing, venue.id);
    return only(await dishCards(writing, [id]));
  }),

  write(api.deleteDish, async (writing, { params: { id } }) => {
    const venue = await lockDishToEdit(writing, id);
    const tagged = await writing.db
      .select({ id: posts.id })
      .from(posts)
      .where(eq(posts.dishId, id));
    await lockRows(
      writing.db,
      posts,
      tagged.map((post) => post.id),
    );
    await clearVerdicts(writing, venue, id);
    await detachMedia(writing, { dishId: id });
    await writing.db.delete(dishes).where(eq(dishes.id, id));
    writing.changedVenues.add(venue.id);
    return {};
  }),
];
