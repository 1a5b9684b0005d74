import { api } from '@food/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import {
  hasHandle,
  lockPerson,
  personColumns,
  personOf,
  type UserRow,
} from '../../domain/people/people';
import { endSessions } from '../../http/sessions';
import { users } from '../../platform/db/schema';
import { recountingPerson } from '../../domain/counters/recount';
import { reweighReportsOf } from '../../domain/moderation/cases';
import { settleDishesOf } from '../../domain/moderation/hidden-dishes';
import { withdrawFills } from '../../domain/venues/fills';
import { read, write, type Writing } from '../../http/endpoint';
import { cutPage, timeCursor } from '../../http/paging';
import { forbidden, found } from '../../http/refusal';
import { withholdFlagsOf } from '../../domain/diet/venue-flags';

async function lockAccount({ db }: Writing, handle: string): Promise<UserRow> {
  const [user] = await db.select({ id: users.id }).from(users).where(hasHandle(handle));
  return found(user && (await lockPerson(db, user.id)), 'diner');
}

async function setSuspension(
  writing: Writing,
  id: string,
  suspendedAt: Date | null,
): Promise<void> {
  await withholdFlagsOf(writing, id, suspendedAt !== null);
  await recountingPerson(writing, id, () =>
    writing.db.update(users).set({ suspendedAt }).where(eq(users.id, id)),
  );
  await reweighReportsOf(writing, id);
  await settleDishesOf(writing, id);
}

export const suspend = write(api.suspend, async (writing, { params }) => {
  const { id, role, suspendedAt } = await lockAccount(writing, params.handle);
  if (role === 'moderator') throw forbidden('A moderator cannot be suspended.');
  await setSuspension(writing, id, suspendedAt ?? writing.now);
  await withdrawFills(writing, id);
  await endSessions(writing.db, id);
  return { suspended: true };
});

export const reinstate = write(api.reinstate, async (writing, { params }) => {
  await setSuspension(writing, (await lockAccount(writing, params.handle)).id, null);
  return { suspended: false };
});

export const suspendedPeople = read(api.suspendedPeople, async ({ db }, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor);
  const rows = await db
    .select({ ...personColumns, suspendedAt: users.suspendedAt })
    .from(users)
    .where(
      and(
        sql`${users.suspendedAt} is not null`,
        sql`(${users.suspendedAt}, ${users.id}) < (${cursorTime}, ${cursorId})`,
      ),
    )
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, (row) => [row.suspendedAt, row.id]);
  return { ...page, items: page.items.map(personOf) };
});
