import { venueDietary, type DietaryFlag } from '@food/core';
import { eq } from 'drizzle-orm';
import type { Writing } from '../../http/endpoint';
import { only } from '../../platform/db/database';
import { dietReports, dishes } from '../../platform/db/schema';

/**
 * The diet's part of an edit to a locked dish, before its name is saved. What was said of one name
 * does not pass to another, unless only its capitals change.
 */
export async function editDishFlags(
  { db, viewer }: Writing,
  venue: { ownerId: string | null },
  dishId: string,
  { name, dietary }: { name?: string; dietary?: DietaryFlag[] },
): Promise<void> {
  const thisDish = eq(dishes.id, dishId);
  const stored = only(await db.select({ name: dishes.name }).from(dishes).where(thisDish));
  const renamed = name !== undefined && name.toLowerCase() !== stored.name.toLowerCase();
  if (renamed) await db.delete(dietReports).where(eq(dietReports.dishId, dishId));
  if (!renamed && !dietary) return;
  const dietarySource = venue.ownerId === viewer.id ? 'owner' : 'moderator';
  await db
    .update(dishes)
    .set({ dietary: venueDietary(dietary ?? []), dietarySource })
    .where(thisDish);
}
