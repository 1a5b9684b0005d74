import { api } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, lte } from 'drizzle-orm';
import { createList, ownList } from '../../domain/lists';
import { checkRoomForList, namedBy, screenIfShared } from '../../domain/lists/lists';
import { RESTORABLE_HOURS } from '../../domain/lists/order';
import { write, type Writing } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { listEntries, lists } from '../../platform/db/schema';
import type { Context } from '../../platform/services';

/** Live or deleted. */
async function namedList({ db, viewer }: Writing, id: string): Promise<typeof lists.$inferSelect> {
  const [list] = await db
    .select()
    .from(lists)
    .where(and(eq(lists.id, id), namedBy(viewer.id)));
  return found(list, 'list');
}

export const startList = write(api.createList, async (writing, { body }) => ({
  ...(await createList(writing, body.name)),
  count: 0,
  shared: false,
}));

export const renameList = write(api.renameList, async (writing, { params, body }) => {
  const list = await ownList(writing, params.id);
  await screenIfShared(writing.db, list, body);
  await writing.db.update(lists).set(body).where(eq(lists.id, list.id));
  return {};
});

export const deleteList = write(api.deleteList, async (writing, { params }) => {
  const { id, removedAt } = await namedList(writing, params.id);
  await writing.db
    .update(lists)
    .set({ removedAt: removedAt ?? writing.now })
    .where(eq(lists.id, id));
  return {};
});

export const restoreList = write(api.restoreList, async (writing, { params }) => {
  const { id, removedAt } = await namedList(writing, params.id);
  if (removedAt) await checkRoomForList(writing);
  await writing.db.update(lists).set({ removedAt: null }).where(eq(lists.id, id));
  return {};
});

export async function forgetRemovals({ db, now }: Context): Promise<void> {
  const oldest = subHours(now, RESTORABLE_HOURS);
  await db.delete(lists).where(lte(lists.removedAt, oldest));
  await db.delete(listEntries).where(lte(listEntries.removedAt, oldest));
}
