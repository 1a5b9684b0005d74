import { api, toValues } from '@food/core';
import { eq } from 'drizzle-orm';
import { accountByEmail } from '../../platform/db/emails';
import { sessions, users } from '../../platform/db/schema';
import { transact } from '../../platform/transact';
import type { Feature } from '../../http/feature';
import { copyTaste } from '../../domain/counters/taste-code';
import { open, read, write } from '../../http/endpoint';
import { Refusal } from '../../http/refusal';
import { contextOf } from '../../platform/services';
import { admit, createAccount } from './admission';
import { loadMe } from './me';
import { hashPassword, passwordMatches } from './passwords';
import { accountByHandle, lockPerson } from '../../domain/people/people';
import { forgetOldAnswers } from '../../http/write';
import { dropExpiredSessions } from '../../http/sessions';

function wrongCredentials(): Refusal {
  return new Refusal(401, {
    code: 'wrong_credentials',
    message: 'The email or password is wrong.',
  });
}

const signUp = open(api.signUp, async ({ services }, { body: { password, ...fields } }) => {
  const passwordHash = await hashPassword(password);
  return transact(services, async (transaction) =>
    admit(transaction, await createAccount(transaction, { ...fields, passwordHash }), false),
  );
});

const signIn = open(api.signIn, async ({ services, db }, { body }) => {
  const known = await accountByEmail(db, body.email);
  if (!(await passwordMatches(known?.passwordHash, body.password)) || !known) {
    throw wrongCredentials();
  }
  return transact(services, async (transaction) => {
    // A purge or a new password may have come between the check and the lock.
    const user = await lockPerson(transaction.db, known.id);
    if (user?.passwordHash !== known.passwordHash) throw wrongCredentials();
    return admit(transaction, user, body.cancelDeletion);
  });
});

const signOut = write(api.signOut, async ({ db, viewer }) => {
  await db.delete(sessions).where(eq(sessions.tokenHash, viewer.tokenHash));
  return {};
});

const getMe = read(api.getMe, (reading) => loadMe(reading, reading.viewer.id));

const saveTaste = write(api.saveTaste, async (writing, { body }) => {
  const { cuisines, knownDietary } = body;
  const stored = writing.viewer.taste?.dietary ?? [];
  const addedElsewhere = knownDietary ? stored.filter((need) => !knownDietary.includes(need)) : [];
  const dietary = [...new Set([...body.dietary, ...addedElsewhere])];
  await writing.db
    .update(users)
    .set({ taste: toValues(body), cuisines, dietary, tasteUpdatedAt: writing.now })
    .where(eq(users.id, writing.viewer.id));
  await copyTaste(writing.db, writing.viewer.id);
  return loadMe(writing, writing.viewer.id);
});

export const authFeature: Feature = {
  endpoints: [signUp, signIn, signOut, getMe, saveTaste],
  jobs: [
    {
      name: 'forget-old-answers',
      cron: '5 * * * *',
      run: (services) => forgetOldAnswers(contextOf(services)),
    },
    {
      name: 'drop-expired-sessions',
      cron: '10 3 * * *',
      run: (services) => dropExpiredSessions(contextOf(services)),
    },
  ],
  commands: [
    {
      name: 'grant-moderator',
      argument: 'HANDLE',
      summary: 'Make an account a moderator',
      run: async ({ db }, handle, print) => {
        const user = await accountByHandle(db, handle);
        await db.update(users).set({ role: 'moderator' }).where(eq(users.id, user.id));
        print(`${user.handle} is a moderator.`);
      },
    },
  ],
};
