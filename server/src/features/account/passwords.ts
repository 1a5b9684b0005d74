import { randomInt } from 'node:crypto';
import { api, RESET_CODE_MINUTES } from '@food/core';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { accountByHandle, lockPerson } from '../../domain/people/people';
import { endSessions } from '../../http/sessions';
import type { Db } from '../../platform/db/database';
import { passwordResets, users } from '../../platform/db/schema';
import { transact } from '../../platform/transact';
import type { Command } from '../../http/feature';
import { open, preparedWrite } from '../../http/endpoint';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { Context } from '../../platform/services';
import type { AccountSettings } from '../../platform/account-settings';

const MAX_TRIES = 5;
/** No 0 or O, and no 1, I or L. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function readableSecret(length: number): string {
  return Array.from({ length }, () => READABLE.charAt(randomInt(READABLE.length))).join('');
}

/** Sets a password and ends the account's sign-ins, but for the one named. */
async function storePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endSessions(db, userId, keptTokenHash);
}

function wrongPassword(): Refusal {
  return invalid({ currentPassword: 'That is not your current password.' });
}

function wrongCode(): Refusal {
  return invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });
}

const changePassword = preparedWrite(
  api.changePassword,
  async ({ db, viewer }, { body }) => {
    const [user] = await db.select().from(users).where(eq(users.id, viewer.id));
    if (!user?.passwordHash) {
      throw conflict('no_password', 'This account signs in through a provider, not by password.');
    }
    if (!(await passwordMatches(user.passwordHash, body.currentPassword))) throw wrongPassword();
    return { checked: user.passwordHash, next: await hashPassword(body.newPassword) };
  },
  async ({ db, viewer }, _, { checked, next }) => {
    // A reset may have come between the check and the lock, and the old password must not undo it.
    if ((await lockPerson(db, viewer.id))?.passwordHash !== checked) throw wrongPassword();
    await storePassword(db, viewer.id, next, viewer.tokenHash);
    return {};
  },
);

async function mailCode(
  { db, now }: Context,
  mail: NonNullable<AccountSettings['mail']>,
  email: string,
): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) return;
  const code = readableSecret(8);
  const reset = { codeHash: await hashPassword(code), wrongTries: 0, createdAt: now };
  const issued = await db
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({
      target: passwordResets.userId,
      set: reset,
      // One mail a minute, however often it is asked for.
      setWhere: lte(passwordResets.createdAt, subMinutes(now, 1)),
    })
    .returning();
  if (issued.length === 0) return;
  await createTransport(mail.smtpUrl).sendMail({
    from: mail.from,
    to: { name: '', address: email },
    subject: 'Your Food Discovery code',
    text: [
      `Your code for a new password is ${code}.`,
      `It works for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  });
}

const requestReset = open(api.requestPasswordReset, (context, { body }) => {
  const { mail } = context.services.settings.account;
  if (!mail) {
    throw conflict('no_mail', 'This server sends no mail. Ask its operator for a new password.');
  }
  // The answer does not wait, so neither its timing nor a mail fault shows who has an account.
  mailCode(context, mail, body.email).catch(context.services.logFault);
  return Promise.resolve({});
});

const resetPassword = open(api.resetPassword, async ({ services, db, now }, { body }) => {
  // The try is counted before it is judged, so that parallel guesses get no more of them.
  const [reset] = await db
    .update(passwordResets)
    .set({ wrongTries: sql`${passwordResets.wrongTries} + 1` })
    .where(
      and(
        eq(passwordResets.userId, sql`(select id from users where email = ${body.email})`),
        lt(passwordResets.wrongTries, MAX_TRIES),
        gt(passwordResets.createdAt, subMinutes(now, RESET_CODE_MINUTES)),
      ),
    )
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
