import type { SignedIn } from '@food/core';
import { eq } from 'drizzle-orm';
import { userFigures, users } from '../db/schema';
import type { Transaction } from '../db/transact';
import { recountingPerson } from '../figures/recount';
import { conflict, forbidden } from '../http/refusal';
import { loadMe } from './me';
import { handleTaken, hasHandle, type UserRow } from './people';
import { startSession } from './sessions';

type NewAccount = Pick<
  typeof users.$inferInsert,
  'handle' | 'displayName' | 'timeZone' | 'email' | 'passwordHash'
>;

export async function createAccount(
  { db, now }: Transaction,
  fields: NewAccount,
): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...fields, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    if (await db.$count(users, hasHandle(fields.handle))) throw handleTaken();
    const message = 'This email has an account already. Sign in instead.';
    throw conflict('email_taken', message, { fields: { email: message } });
  }
  await db.insert(userFigures).values({ id: user.id });
  return user;
}

/** Signs in someone who has proved who they are, and whose row this transaction has locked. */
export async function admit(
  transaction: Transaction,
  user: UserRow,
  cancelDeletion: boolean,
): Promise<SignedIn> {
  if (user.suspendedAt) throw forbidden('This account is suspended. Contact the operator.');
  if (user.deletionRequestedAt) {
    if (!cancelDeletion) {
      throw conflict('deletion_pending', 'This account is being deleted. Do you want to keep it?');
    }
    await recountingPerson(transaction, user.id, () =>
      transaction.db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, user.id)),
    );
  }
  return {
    token: await startSession(transaction, user.id),
    user: await loadMe(transaction, user.id),
  };
}
