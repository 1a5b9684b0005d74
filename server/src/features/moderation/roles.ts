import { and, eq, sql } from 'drizzle-orm';
import { accountByHandle } from '../../domain/people/people';
import type { Command } from '../../http/feature';
import { users } from '../../platform/db/schema';

export const revokeModerator: Command = {
  name: 'revoke-moderator',
  argument: 'HANDLE',
  summary: 'Make a moderator an ordinary account again',
  run: async ({ db }, handle, print) => {
    const user = await accountByHandle(db, handle);
    const role = sql`case when exists (select from venues where owner_id = ${user.id})
      then 'owner' else 'diner' end`;
    const revoked = await db
      .update(users)
      .set({ role })
      .where(and(eq(users.id, user.id), eq(users.role, 'moderator')))
      .returning({ id: users.id });
    print(`${user.handle} is ${revoked.length > 0 ? 'no longer' : 'not'} a moderator.`);
  },
};
