import { hash } from 'node:crypto';
import formbody from '@fastify/formbody';
import { api, APP_SCHEME, SOCIAL_RETURN_PATH, type SocialFailure } from '@food/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { admit, createAccount } from '../auth/admission';
import { lockPerson } from '../../domain/people/people';
import { hashSecret, newSecret } from '../../http/sessions';
import { socialAttempts, socialIdentities } from '../../platform/db/schema';
import { transact } from '../../platform/transact';
import { open } from '../../http/endpoint';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import { contextOf, type Context, type Services } from '../../platform/services';
import { authorizationUrl, CALLBACK_PATH, identify, providerOf } from './providers';

/** For the provider's page, and then again for choosing a handle. */
const ATTEMPT_MINUTES = 15;
/** The standard's word for a person who said no, and Apple's. */
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

function lapsed(): Refusal {
  return invalid({ code: 'This sign-in has expired. Go back and start again.' });
}

function isIdentity(provider: string, subject: string): SQL | undefined {
  return and(eq(socialIdentities.provider, provider), eq(socialIdentities.subject, subject));
}

const start = open(api.startSocialSignIn, async ({ services, db, now }, { body }) => {
  const provider = providerOf(services, body.provider);
  if (!provider) throw invalid({ provider: 'This server does not offer that way to sign in.' });
  // The state names the client, so that even an attempt long forgotten leads back to the right one.
  const state = `${body.client}.${newSecret()}`;
  const checks = { state, nonce: newSecret(), pkceVerifier: newSecret() };
  const url = await authorizationUrl(provider, checks).catch((error: unknown) => {
    services.logFault(error);
    // Not a 503, which would tell the app that this server is away.
    throw conflict('provider_down', `${provider.name} is not answering. Try again later.`);
  });
  await db.insert(socialAttempts).values({
    stateHash: hashSecret(state),
    nonce: checks.nonce,
    pkceVerifier: checks.pkceVerifier,
    provider: provider.id,
    appChallenge: body.challenge,
    expiresAt: addMinutes(now, ATTEMPT_MINUTES),
  });
  return { url };
});

async function takeAnswer(
  { services, db, now }: Context,
  answer: URLSearchParams,
): Promise<{ code: string } | { error: SocialFailure }> {
  const state = answer.get('state') ?? '';
  const unanswered = and(
    eq(socialAttempts.stateHash, hashSecret(state)),
    isNull(socialAttempts.codeHash),
    gt(socialAttempts.expiresAt, now),
  );
  const [attempt] = await db.select().from(socialAttempts).where(unanswered);
  const provider = providerOf(services, attempt?.provider);
  if (!attempt || !provider) return { error: 'expired' };
  if (DECLINED.includes(answer.get('error') ?? '')) return { error: 'declined' };

  const identity = await identify(provider, answer, { ...attempt, state }).catch(
    (error: unknown) => {
      services.logFault(error);
      return null;
    },
  );
  if (!identity) return { error: 'failed' };
  // Apple has granted access anew, even if the person goes on to let their deletion stand.
  if (identity.revocableToken) {
    await db
      .update(socialIdentities)
      .set({ revocableToken: identity.revocableToken })
      .where(isIdentity(provider.id, identity.subject));
  }
  const code = newSecret();
  await db
    .update(socialAttempts)
    .set({ ...identity, codeHash: hashSecret(code), expiresAt: addMinutes(now, ATTEMPT_MINUTES) })
    .where(unanswered);
  return { code };
}

/** One of our own two addresses, whatever the request holds. */
function returnAddress(state: string | null): string {
  return (state?.startsWith('phone.') ? `${APP_SCHEME}://` : '/') + SOCIAL_RETURN_PATH;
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
        const outcome = new URLSearchParams(await takeAnswer(contextOf(services), answer));
        return reply
          .header('cache-control', 'no-store')
          .redirect(`${returnAddress(answer.get('state'))}?${outcome.toString()}`, 303);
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
      .where(isIdentity(provider, subject));
    const known = identity && (await lockPerson(db, identity.userId));
    if (known) return admit(transaction, known, body.cancelDeletion);

    const { handle, timeZone } = body;
    if (!handle) {
      const suggestedName = attempt.suggestedName ?? undefined;
      throw conflict('handle_needed', 'Choose a handle to finish signing up.', { suggestedName });
    }
    // Apple sends a name only once, and forbids demanding it afterwards.
    const displayName = body.displayName ?? handle;
    const user = await createAccount(transaction, { handle, displayName, timeZone });
    const linked = await db
      .insert(socialIdentities)
      .values({ provider, subject, revocableToken, userId: user.id })
      .onConflictDoNothing()
      .returning();
    // The same person finished a first sign-in on another device in this moment.
    if (linked.length === 0) throw lapsed();
    return admit(transaction, user, false);
  }),
);

export const socialEndpoints = [start, finish];

export async function dropLapsedAttempts({ db, now }: Context): Promise<void> {
  await db.delete(socialAttempts).where(lte(socialAttempts.expiresAt, now));
}
