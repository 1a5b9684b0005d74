import { hash } from 'node:crypto';
import formbody from '@fastify/formbody';
import { api, APP_SCHEME, SOCIAL_RETURN_PATH } from '@food/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { admit, createAccount } from '../auth/admission';
import { lockPerson } from '../auth/people';
import { hashSecret, newSecret } from '../auth/sessions';
import { socialAttempts, socialIdentities } from '../db/schema';
import { transact } from '../db/transact';
import { open } from '../http/endpoint';
import { conflict, invalid, Refusal } from '../http/refusal';
import { contextOf, type Context, type Services } from '../services';
import { authorizationUrl, CALLBACK_PATH, identify } from './providers';
import type { Provider } from './settings';

const ATTEMPT_MINUTES = 15;

export function providerOf({ settings }: Services, id: string | undefined): Provider | undefined {
  return settings.account.providers.find((provider) => provider.id === id);
}

function lapsed(): Refusal {
  return invalid({ code: 'This sign-in has expired. Go back to the app and start again.' });
}

const start = open(api.startSocialSignIn, async ({ services, db, now }, { body }) => {
  const provider = providerOf(services, body.provider);
  if (!provider) throw invalid({ provider: 'This server does not offer that way to sign in.' });
  const checks = { state: newSecret(), nonce: newSecret(), pkceVerifier: newSecret() };
  const url = await authorizationUrl(provider, checks).catch((error: unknown) => {
    services.logFault(error);
    const message = `${provider.name} is not answering. Try again later.`;
    throw new Refusal(503, { code: 'provider_down', message });
  });
  await db.insert(socialAttempts).values({
    stateHash: hashSecret(checks.state),
    nonce: checks.nonce,
    pkceVerifier: checks.pkceVerifier,
    provider: provider.id,
    client: body.client,
    appChallenge: body.challenge,
    expiresAt: addMinutes(now, ATTEMPT_MINUTES),
  });
  return { url };
});

/** Takes the provider's answer, and gives the address in our own app to go on to. */
async function takeAnswer(
  { services, db, now }: Context,
  answer: URLSearchParams,
): Promise<string> {
  const state = answer.get('state') ?? '';
  const unanswered = and(
    eq(socialAttempts.stateHash, hashSecret(state)),
    isNull(socialAttempts.codeHash),
    gt(socialAttempts.expiresAt, now),
  );
  const [attempt] = await db.select().from(socialAttempts).where(unanswered);
  const provider = providerOf(services, attempt?.provider);
  if (!attempt || !provider) throw lapsed();

  const app = attempt.client === 'web' ? `${provider.publicUrl}/` : `${APP_SCHEME}://`;
  const screen = app + SOCIAL_RETURN_PATH;
  if (answer.has('error')) return `${screen}?error=declined`;
  const identity = await identify(provider, answer, { ...attempt, state }).catch(services.logFault);
  if (!identity) return `${screen}?error=failed`;
  const code = newSecret();
  await db
    .update(socialAttempts)
    .set({ ...identity, codeHash: hashSecret(code) })
    .where(unanswered);
  return `${screen}?code=${code}`;
}

/** Most providers redirect to the callback; Apple posts a form to it. */
export async function mountCallback(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(formbody);
    scope.route({
      method: ['GET', 'POST'],
      url: CALLBACK_PATH,
      schema: { summary: 'Where an OpenID provider sends the browser back to' },
      handler: async (request, reply) => {
        const fields = Object.entries(Object(request.body ?? request.query) as object);
        const answer = new URLSearchParams(fields.filter(([, value]) => typeof value === 'string'));
        return reply.redirect(await takeAnswer(contextOf(services), answer), 303);
      },
    });
  });
}

// A refusal rolls the transaction back, so the code outlives a question about the handle or the
// deletion, and is used up only by a sign-in.
const finish = open(api.finishSocialSignIn, ({ services }, { body }) =>
  transact(services, async (transaction) => {
    const { db, now } = transaction;
    const [attempt] = await db
      .delete(socialAttempts)
      .where(
        and(
          eq(socialAttempts.codeHash, hashSecret(body.code)),
          eq(socialAttempts.appChallenge, hash('sha256', body.verifier)),
          gt(socialAttempts.expiresAt, now),
        ),
      )
      .returning();
    if (!attempt?.subject) throw lapsed();
    const { provider, subject, revocableToken } = attempt;
    const [identity] = await db
      .select()
      .from(socialIdentities)
      .where(and(eq(socialIdentities.provider, provider), eq(socialIdentities.subject, subject)));

    let user = identity && (await lockPerson(db, identity.userId));
    if (!user) {
      if (!body.newcomer) throw conflict('handle_needed', 'Choose a handle to finish signing up.');
      user = await createAccount(transaction, body.newcomer);
    }
    const linked = await db
      .insert(socialIdentities)
      .values({ provider, subject, revocableToken, userId: user.id })
      .onConflictDoUpdate({
        target: [socialIdentities.provider, socialIdentities.subject],
        set: { revocableToken },
        setWhere: eq(socialIdentities.userId, user.id),
      })
      .returning();
    // The same person finished a first sign-in on another device in this moment.
    if (linked.length === 0) throw lapsed();
    return admit(transaction, user, body.cancelDeletion);
  }),
);

export const socialEndpoints = [start, finish];

export async function dropLapsedAttempts({ db, now }: Context): Promise<void> {
  await db.delete(socialAttempts).where(lte(socialAttempts.expiresAt, now));
}
