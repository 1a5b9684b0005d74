import { dayIn, DELETION_WAIT_DAYS, type SignedIn } from '@food/core';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { eq } from 'drizzle-orm';
import { accountByEmail, readableEmail } from '../../platform/db/emails';
import { userCounters, users } from '../../platform/db/schema';
import type { Transaction } from '../../platform/transact';
import { recountingPerson } from '../../domain/counters/recount';
import { conflict, forbidden, type Refusal } from '../../http/refusal';
import { reweighReportsOf } from '../../domain/moderation/cases';
import { refuseSlurs } from '../../domain/moderation/screening';
import { indexPeople } from '../../domain/name-index/entries';
import { loadMe } from './me';
import { claimHandle } from '../../domain/people/handles';
import { emailTaken, handleTaken, hasHandle, type UserRow } from '../../domain/people/people';
import { startSession } from '../../http/sessions';

type NewAccount = Pick<
  typeof users.$inferInsert,
  'handle' | 'displayName' | 'timeZone' | 'email' | 'passwordHash'
>;

export async function createAccount(
  transaction: Transaction,
  fields: NewAccount,
): Promise<UserRow> {
  const { services, db, now } = transaction;
  refuseSlurs({ handle: fields.handle, displayName: fields.displayName });
  const { termsUrl, privacyUrl } = services.settings.account;
  const acceptedTerms = [termsUrl, privacyUrl].filter((address) => address !== null);
  const email = fields.email && readableEmail(fields.email);
  const isKnown = email && (await accountByEmail(db, email));
  const insert = db.insert(users).values({ ...fields, email, acceptedTerms, createdAt: now });
  const [user] = isKnown ? [] : await insert.onConflictDoNothing().returning();
  if (!user)
    throw (await db.$count(users, hasHandle(fields.handle))) ? handleTaken() : emailTaken();
  await claimHandle(transaction, user.id, user.handle);
  await db.insert(userCounters).values({ id: user.id });
  await indexPeople(db, [user.id]);
  return user;
}

function deletionPending(requestedAt: Date, timeZone: string): Refusal {
  const due = addHours(requestedAt, DELETION_WAIT_DAYS * 24);
  const day = format(parseISO(dayIn(timeZone, due)), 'MMMM d, y');
  const message = `You asked to delete this account. It will be erased for good on ${day}.`;
  return conflict('deletion_pending', message);
}

/** Signs in someone who has proved who they are, and whose row this transaction has locked. */
export async function admit(
  transaction: Transaction,
  user: UserRow,
  cancelDeletion: boolean,
): Promise<SignedIn> {
  if (user.suspendedAt) {
    const contact = transaction.services.settings.account.contactEmail ?? 'the operator';
    throw forbidden(`This account is suspended. Contact ${contact}.`);
  }
  if (user.deletionRequestedAt) {
    if (!cancelDeletion) throw deletionPending(user.deletionRequestedAt, user.timeZone);
    await recountingPerson(transaction, user.id, () =>
      transaction.db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, user.id)),
    );
    await reweighReportsOf(transaction, user.id);
  }
  return {
    token: await startSession(transaction, user.id),
    user: await loadMe(transaction, user.id),
  };
}
