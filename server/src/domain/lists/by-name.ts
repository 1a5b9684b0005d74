import { nameKey } from '@food/core';
import { and, asc, isNull } from 'drizzle-orm';
import type { Writing } from '../../http/endpoint';
import { lists } from '../../platform/db/schema';
import { createList, namedBy, type List } from './lists';

/** The viewer's list of this name, started if there is none, so that a repeat makes no second one. */
export async function listCalled(writing: Writing, name: string): Promise<List> {
  const own = await writing.db
    .select()
    .from(lists)
    .where(and(namedBy(writing.viewer.id), isNull(lists.removedAt)))
    .orderBy(asc(lists.createdAt));
  return own.find((list) => nameKey(list.name) === nameKey(name)) ?? createList(writing, name);
}
