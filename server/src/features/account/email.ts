import { api, RESET_CODE_MINUTES } from '@food/core';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import { emailTaken, lockPerson } from '../../domain/people/people';
import { preparedWrite } from '../../http/endpoint';
import { conflict, found, invalid } from '../../http/refusal';
import { sqlFault } from '../../platform/db/database';
import { accountByEmail, readableEmail } from '../../platform/db/emails';
import { emailCodes, passwordResets, users } from '../../platform/db/schema';
import type { Context } from '../../platform/services';
import { loadMe } from '../auth/me';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { mailCode, mailOf, readableSecret, sendMail, stillOpen, wrongCode } from './codes';
import { passwordHashOf } from './passwords';

const WRONG_PASSWORD = { password: 'Enter your current password to change your address.' };

const requestCode = preparedWrite(
  api.requestEmailCode,
  async (reading, { body }) => {
    const { services, db, viewer } = reading;
    const mail = mailOf(services, 'An address cannot be confirmed or changed.');
    const checked = await passwordHashOf(reading);
    const holder = await accountByEmail(db, body.email);
    if (holder?.id !== viewer.id) {
      if (!(await passwordMatches(checked, body.password ?? ''))) throw invalid(WRONG_PASSWORD);
      if (holder) throw emailTaken('Another account has this address.');
    }
    const email = holder?.email ?? readableEmail(body.email);
    const code = readableSecret(8);
    await mailCode(mail, email, 'this address', code).catch((error: unknown) => {
      services.logFault(error);
      throw conflict('mail_failed', 'The mail could not be sent. Check the address, or try later.');
    });
    return { email, checked, codeHash: await hashPassword(code) };
  },
  async ({ db, viewer, now }, _, { email, checked, codeHash }) => {
    // A reset may have come between the check and the lock.
    if ((await lockPerson(db, viewer.id))?.passwordHash !== checked) throw invalid(WRONG_PASSWORD);
    const set = { email, codeHash, wrongTries: 0, createdAt: now };
    await db
      .insert(emailCodes)
      .values({ userId: viewer.id, ...set })
      .onConflictDoUpdate({ target: emailCodes.userId, set });
    return {};
  },
);

// A code stays until it expires, so that sending it again after a lost answer succeeds again.
const confirm = preparedWrite(
  api.confirmEmail,
  async ({ db, viewer, now }, { body }) => {
    // The try is counted before it is judged, so that parallel guesses get no more of them.
    const [sent] = await db
      .update(emailCodes)
      .set({ wrongTries: sql`${emailCodes.wrongTries} + 1` })
      .where(and(eq(emailCodes.userId, viewer.id), stillOpen(emailCodes, now)))
      .returning();
    if (!(await passwordMatches(sent?.codeHash, body.code)) || !sent) throw wrongCode();
    return sent;
  },
  async (writing, _, { email, codeHash }) => {
    const { services, db, viewer, now, afterCommit } = writing;
    const pendingCode = and(eq(emailCodes.userId, viewer.id), eq(emailCodes.codeHash, codeHash));
    if ((await db.$count(emailCodes, pendingCode)) === 0) throw wrongCode();
    const before = found(await lockPerson(db, viewer.id), 'account').email;
    await db
      .update(users)
      .set({ email, emailConfirmedAt: now })
      .where(eq(users.id, viewer.id))
      .catch((error: unknown) => {
        const isTaken = sqlFault(error).constraint === 'users_email_unique';
        throw isTaken ? emailTaken('Another account has this address.') : error;
      });
    const { mail, contactEmail } = services.settings.account;
    if (before && before !== email) {
      await db.delete(passwordResets).where(eq(passwordResets.userId, viewer.id));
      const text = `The account @${viewer.handle} now has another address. If that was not you, contact ${contactEmail ?? 'the operator'}.`;
      afterCommit.push(async () => {
        if (mail) await sendMail(mail, before, 'Your Food Discovery address was changed', text);
      });
    }
    return loadMe(writing, viewer.id);
  },
);

export const emailEndpoints = [requestCode, confirm];

export async function dropLapsedEmailCodes({ db, now }: Context): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.createdAt, subMinutes(now, RESET_CODE_MINUTES)));
}
