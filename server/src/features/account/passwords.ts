import { api } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { accountByHandle, lockPerson } from '../../domain/people/people';
import { endSessions } from '../../http/sessions';
import type { Db } from '../../platform/db/database';
import { accountByEmail } from '../../platform/db/emails';
import { emailCodes, passwordResets, users } from '../../platform/db/schema';
import { transact } from '../../platform/transact';
import type { Command } from '../../http/feature';
import { open, preparedWrite, type Reading } from '../../http/endpoint';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { Context } from '../../platform/services';
import { mailCode, mailOf, readableSecret, stillOpen, wrongCode, type Mail } from './codes';

/** Sets a password and ends the account's sign-ins, but for the one named. */
async function storePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await db.delete(emailCodes).where(eq(emailCodes.userId, userId));
  await endSessions(db, userId, keptTokenHash);
}

function wrongPassword(): Refusal {
  return invalid({ currentPassword: 'That is not your current password.' });
}

export async function passwordHashOf({ db, viewer }: Reading): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.id, viewer.id));
  if (!user?.passwordHash) {
    throw conflict('no_password', 'This account signs in through a provider, not by password.');
  }
  return user.passwordHash;
}

const changePassword = preparedWrite(
  api.changePassword,
  async (reading, { body }) => {
    const checked = await passwordHashOf(reading);
    if (!(await passwordMatches(checked, body.currentPassword))) throw wrongPassword();
    return { checked, next: await hashPassword(body.newPassword) };
  },
  async ({ db, viewer }, _, { checked, next }) => {
    // A reset may have come between the check and the lock, and the old password must not undo it.
    if ((await lockPerson(db, viewer.id))?.passwordHash !== checked) throw wrongPassword();
    await storePassword(db, viewer.id, next, viewer.tokenHash);
    return {};
  },
);

/** Every request that is not refused sends one. The rate limits say how often. */
async function mailResetCode({ db, now }: Context, mail: Mail, email: string): Promise<void> {
  const user = await accountByEmail(db, email);
  if (!user?.email) return;
  const code = readableSecret(8);
  const reset = { codeHash: await hashPassword(code), wrongTries: 0, createdAt: now };
  await db
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  await mailCode(mail, user.email, 'a new password', code);
}

const requestReset = open(api.requestPasswordReset, (context, { body }) => {
  const mail = mailOf(context.services, 'Ask its operator for a new password.');
  // The answer does not wait, so neither its timing nor a mail fault shows who has an account.
  mailResetCode(context, mail, body.email).catch(context.services.logFault);
  return Promise.resolve({});
});

const resetPassword = open(api.resetPassword, async ({ services, db, now }, { body }) => {
  const user = await accountByEmail(db, body.email);
  // The try is counted before it is judged, so that parallel guesses get no more of them.
  const [reset] = await db
    .update(passwordResets)
    .set({ wrongTries: sql`${passwordResets.wrongTries} + 1` })
    .where(and(eq(passwordResets.userId, user?.id ?? NIL), stillOpen(passwordResets, now)))
    .returning();
  if (!(await passwordMatches(reset?.codeHash, body.code)) || !reset) throw wrongCode();
  const passwordHash = await hashPassword(body.newPassword);
  await transact(services, async ({ db }) => {
    await lockPerson(db, reset.userId);
    const unused = and(
      eq(passwordResets.userId, reset.userId),
      eq(passwordResets.codeHash, reset.codeHash),
    );
    if ((await db.$count(passwordResets, unused)) === 0) throw wrongCode();
    await storePassword(db, reset.userId, passwordHash);
  });
  return {};
});

export const passwordEndpoints = [changePassword, requestReset, resetPassword];

export const resetPasswordCommand: Command = {
  name: 'reset-password',
  argument: 'HANDLE',
  summary: 'Give an account a new random password, and end its sign-ins',
  run: async (services, handle, print) => {
    const user = await accountByHandle(services.db, handle);
    if (!user.email) {
      throw new Error(`${user.handle} signs in through a provider, not by password.`);
    }
    const password = [4, 4, 4, 4].map(readableSecret).join('-').toLowerCase();
    const passwordHash = await hashPassword(password);
    await transact(services, ({ db }) => storePassword(db, user.id, passwordHash));
    print(`The new password of ${user.handle} is ${password}`);
  },
};
