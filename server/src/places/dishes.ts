import { api, nameKey } from '@food/core';
import { and, eq } from 'drizzle-orm';
import { only, type Db } from '../db/database';
import { dishes } from '../db/schema';
import { dishCards } from '../discovery/cards';
import { write } from '../http/endpoint';
import { announce, lockVenue } from './stored-venue';

async function dishNamed(db: Db, venueId: string, name: string): Promise<string | undefined> {
  const [dish] = await db
    .select({ id: dishes.id })
    .from(dishes)
    .where(and(eq(dishes.venueId, venueId), eq(dishes.nameKey, nameKey(name))));
  return dish?.id;
}

export const dishEndpoints = [
  write(api.addDish, async (writing, { params, body: { name } }) => {
    const { db, now } = writing;
    const { id: venueId } = await lockVenue(writing, params.id);
    let id = await dishNamed(db, venueId, name);
    if (!id) {
      const dish = { venueId, name, nameKey: nameKey(name), createdAt: now };
      ({ id } = only(await db.insert(dishes).values(dish).returning({ id: dishes.id })));
      await announce(writing, venueId);
    }
    return only(await dishCards(writing, [id]));
  }),
];
