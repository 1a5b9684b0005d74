import { normalizeIP } from '@fastify/rate-limit';
import { email } from '@food/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { statement } from '../platform/db/database';
import { accountByEmail, readableEmail } from '../platform/db/emails';
import { sessions } from '../platform/db/schema';
import type { Services } from '../platform/services';
import type { Counted } from './rate-rules';
import { hashSecret } from './sessions';
import { bearerToken } from './viewer';

/** One household or phone holds this much of an IPv6 address. */
const IPV6_PREFIX = 64;
/** How long a sign-in that has ended may still count against its account. */
const REMEMBER_MS = 60_000;

const namingEmail = z.object({ email });

const holderOf = statement((db) =>
  db
    .select({ id: sessions.userId })
    .from(sessions)
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    ),
);

type Identify = (request: FastifyRequest) => string | Promise<string>;

/** Several rules ask about one request, and all must get the same answer. */
function oncePerRequest(identify: Identify): Identify {
  const answers = new WeakMap<FastifyRequest, ReturnType<Identify>>();
  return (request) => {
    const answer = answers.get(request) ?? identify(request);
    answers.set(request, answer);
    return answer;
  };
}

/** Who a request counts against. Whatever names nobody counts against its address. */
export function clientsOf({ db }: Services): Record<Counted, Identify> {
  const holders = new Map<string, string>();
  let forgetAt = 0;
  const address = (request: FastifyRequest): string => normalizeIP(request.ip, IPV6_PREFIX);
  const emailOf = ({ body }: FastifyRequest): string | undefined =>
    namingEmail.safeParse(body).data?.email;

  return {
    address,
    account: oncePerRequest(async (request) => {
      const token = bearerToken(request.headers.authorization);
      if (!token) return address(request);
      if (Date.now() > forgetAt) {
        holders.clear();
        forgetAt = Date.now() + REMEMBER_MS;
      }
      const tokenHash = hashSecret(token);
      const id = holders.get(tokenHash) ?? (await holderOf(db).execute({ tokenHash }))[0]?.id;
      if (id) holders.set(tokenHash, id);
      return id ?? address(request);
    }),
    email: (request) => readableEmail(emailOf(request) ?? address(request)),
    password: oncePerRequest(async (request) => {
      const given = emailOf(request);
      if (!given) return address(request);
      return (await accountByEmail(db, given))?.passwordHash ?? readableEmail(given);
    }),
  };
}
