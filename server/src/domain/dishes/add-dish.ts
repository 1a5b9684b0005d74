import { DISH_LIMITS, nameKey } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, count, eq, gt, sql } from 'drizzle-orm';
import { conflict, found, Refusal } from '../../http/refusal';
import type { Writing } from '../../http/write';
import { only, type Db } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { dishes, venues } from '../../platform/db/schema';
import { venueVisible } from '../../platform/db/visibility';
import { inheritDishCase } from '../moderation/republishing';
import { screenAtCommit } from '../moderation/screening';
import { dishAwaitsModerator } from '../moderation/hidden-dishes';

type StoredDish = Pick<typeof dishes.$inferSelect, 'id' | 'status'>;

/** The venue's dish whose name folds to the same as this one. */
export async function dishNamed(
  db: Db,
  venueId: string,
  name: string,
): Promise<StoredDish | undefined> {
  const [dish] = await db
    .select({ id: dishes.id, status: dishes.status })
    .from(dishes)
    .where(and(eq(dishes.venueId, venueId), eq(dishes.nameKey, nameKey(name))));
  return dish;
}

async function refuseFullMenu(db: Db, venueId: string): Promise<void> {
  const listed = and(eq(dishes.venueId, venueId), eq(dishes.status, 'visible'));
  if ((await db.$count(dishes, listed)) >= DISH_LIMITS.perVenue) {
    throw conflict('menu_full', `This place already lists ${DISH_LIMITS.perVenue} dishes.`);
  }
}

async function refuseTooManyToday({ db, viewer, now }: Writing, venueId: string): Promise<void> {
  const { anywhere, here } = only(
    await db
      .select({
        anywhere: count(),
        here: count(sql`case when ${venues.id} = ${venueId} then 1 end`),
      })
      .from(dishes)
      .innerJoin(venues, eq(venues.id, dishes.venueId))
      .where(
        and(
          eq(dishes.createdBy, viewer.id),
          gt(dishes.createdAt, subHours(now, 24)),
          sql`${venues.ownerId} is distinct from ${viewer.id}`,
        ),
      ),
  );
  const refusal = (limit: string): Refusal =>
    new Refusal(429, { code: 'dish_limit', message: `You can add ${limit}. Try again tomorrow.` });
  const { dailyPerVenue, daily } = DISH_LIMITS;
  if (here >= dailyPerVenue) throw refusal(`${dailyPerVenue} dishes a day at one place`);
  if (anywhere >= daily) throw refusal(`${daily} dishes a day`);
}

/** Adds a dish within the limits, or gives the one that has this name, unchanged. It locks the venue. */
export async function addDishNamed(
  writing: Writing,
  venueId: string,
  name: string,
): Promise<{ id: string; added: boolean }> {
  const { db, viewer, now } = writing;
  await lockRows(db, venues, [venueId]);
  const [venue] = await db
    .select({ ownerId: venues.ownerId })
    .from(venues)
    .where(and(eq(venues.id, venueId), venueVisible(venues.id)));
  const { ownerId } = found(venue, 'place');
  const listed = await dishNamed(db, venueId, name);
  if (listed?.status === 'visible') return { id: listed.id, added: false };
  if (listed && (await db.$count(dishes, and(eq(dishes.id, listed.id), dishAwaitsModerator)))) {
    throw conflict('dish_hidden', 'A dish with this name is hidden until a moderator looks at it.');
  }

  await refuseFullMenu(db, venueId);
  if (ownerId !== viewer.id) await refuseTooManyToday(writing, venueId);
  const dish = { venueId, name, nameKey: nameKey(name), createdBy: viewer.id, createdAt: now };
  // The name may be that of a dish that is hidden with its suspended creator. It passes to this diner.
  const { id } = only(
    await db
      .insert(dishes)
      .values(dish)
      .onConflictDoUpdate({
        target: [dishes.venueId, dishes.nameKey],
        set: { ...dish, status: 'visible' },
      })
      .returning({ id: dishes.id }),
  );
  await inheritDishCase(writing, { id: venueId, ownerId }, { id, name });
  screenAtCommit(writing, { targetType: 'dish', targetId: id }, [name]);
  return { id, added: true };
}
