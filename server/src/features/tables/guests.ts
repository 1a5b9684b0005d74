import { api, toValues, type Parsed } from '@food/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { refuseSlurs } from '../../domain/moderation/screening';
import { write } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { tableGuests } from '../../platform/db/schema';
import { lockTable } from './access';
import { requireRoom, seatsAt } from './seating';

type Described = Omit<typeof tableGuests.$inferSelect, 'id' | 'tableId' | 'hostId'>;

function described(body: Parsed<typeof api.addGuest>['body']): Described {
  const { name, cuisines, dietary } = body;
  refuseSlurs({ name });
  return { name, cuisines, dietary, taste: toValues(body) };
}

function theGuest({ id, guestId }: { id: string; guestId: string }): SQL | undefined {
  return and(eq(tableGuests.tableId, id), eq(tableGuests.id, guestId));
}

export const addGuest = write(api.addGuest, async (writing, { params, body }) => {
  const { id: tableId, hostId } = await lockTable(writing, params.id, 'host');
  await requireRoom(writing, tableId, await seatsAt(writing, tableId, hostId));
  const guest = { tableId, hostId, ...described(body) };
  return only(await writing.db.insert(tableGuests).values(guest).returning({ id: tableGuests.id }));
});

export const changeGuest = write(api.changeGuest, async (writing, { params, body }) => {
  await lockTable(writing, params.id, 'host');
  const [changed] = await writing.db
    .update(tableGuests)
    .set(described(body))
    .where(theGuest(params))
    .returning({ id: tableGuests.id });
  found(changed, 'guest');
  return {};
});

export const removeGuest = write(api.removeGuest, async (writing, { params }) => {
  await lockTable(writing, params.id, 'host');
  await writing.db.delete(tableGuests).where(theGuest(params));
  return {};
});
