import { MAX_LISTS, WANT_TO_TRY } from '@food/core';
import { and, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { Reading, Writing } from '../../http/endpoint';
import { conflict, found } from '../../http/refusal';
import { only, type Db } from '../../platform/db/database';
import { listLinks, lists } from '../../platform/db/schema';
import { refuseSlurs } from '../moderation/screening';

/** `id` is the stored one, which for Want to try is its author's. */
export type List = Pick<typeof lists.$inferSelect, 'id' | 'authorId' | 'name'>;

export function wantToTry(authorId: string): List {
  return { id: authorId, authorId, name: 'Want to try' };
}

/** The id that the API knows a list by. */
export function publicIdOf({ id, authorId }: List): string {
  return id === authorId ? WANT_TO_TRY : id;
}

/** The lists that a diner has started, deleted ones too. */
export function namedBy(authorId: string): SQL | undefined {
  return and(eq(lists.authorId, authorId), ne(lists.id, authorId));
}

/** One of the viewer's lists by the id that the API knows, or 404. */
export async function ownList({ db, viewer }: Reading, id: string): Promise<List> {
  if (id === WANT_TO_TRY) return wantToTry(viewer.id);
  const [list] = await db
    .select()
    .from(lists)
    .where(and(eq(lists.id, id), namedBy(viewer.id), isNull(lists.removedAt)));
  return found(list, 'list');
}

/** The same for a write that refers to the list: Want to try gets its row on first use. */
export async function storedList(writing: Writing, id: string): Promise<List> {
  const list = await ownList(writing, id);
  if (id === WANT_TO_TRY) {
    await writing.db
      .insert(lists)
      .values({ ...list, createdAt: writing.now })
      .onConflictDoNothing();
  }
  return list;
}

export function namedListCount({ db, viewer }: Reading): Promise<number> {
  return db.$count(lists, and(namedBy(viewer.id), isNull(lists.removedAt)));
}

export async function checkRoomForList(writing: Writing): Promise<void> {
  if ((await namedListCount(writing)) < MAX_LISTS) return;
  throw conflict('too_many_lists', `You can have ${MAX_LISTS} lists. Delete one first.`);
}

export async function createList(writing: Writing, name: string): Promise<List> {
  const { db, viewer, now } = writing;
  await checkRoomForList(writing);
  return only(
    await db.insert(lists).values({ authorId: viewer.id, name, createdAt: now }).returning(),
  );
}

export async function isShared(db: Db, { id }: List): Promise<boolean> {
  return (
    (await db.$count(listLinks, and(eq(listLinks.listId, id), isNotNull(listLinks.token)))) > 0
  );
}

/** A list's words are public text only while it has a link. */
export async function screenIfShared(
  db: Db,
  list: List,
  fields: Record<string, string | undefined>,
): Promise<void> {
  if (Object.values(fields).some(Boolean) && (await isShared(db, list))) refuseSlurs(fields);
}
