import { hash } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { email } from '@food/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { bearerToken } from './viewer';
import { RATE_RULES, type Counted, type RateRule } from './rate-rules';
import { Refusal } from './refusal';

/** How many clients each rule remembers. */
const REMEMBERED = 50_000;
/** One household or phone holds this much of an IPv6 address. */
const IPV6_PREFIX = 64;

const namingEmail = z.object({ email });

const IDENTIFY: Record<Counted, (request: FastifyRequest) => string> = {
  address: (request) => normalizeIP(request.ip, IPV6_PREFIX),
  signIn: (request) => bearerToken(request.headers.authorization) ?? IDENTIFY.address(request),
  email: (request) => namingEmail.safeParse(request.body).data?.email ?? IDENTIFY.address(request),
};

interface Limiter extends RateRule {
  count: ReturnType<FastifyInstance['createRateLimit']>;
}

function limiterFor(app: FastifyInstance, rule: RateRule): Limiter {
  const options = {
    max: rule.max,
    timeWindow: rule.minutes * 60_000,
    cache: REMEMBERED,
    keyGenerator: (request: FastifyRequest): string =>
      hash('sha1', rule.per.map((part) => IDENTIFY[part](request)).join(' '), 'base64'),
  };
  return { ...rule, count: app.createRateLimit(options) };
}

function tooMany(reply: FastifyReply, seconds: number): Refusal {
  reply.header('retry-after', seconds);
  const wait = formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
  const message = `Too many requests. Try again in ${wait}.`;
  return new Refusal(429, { code: 'rate_limited', message });
}

/** Applies the rules to every route that is added from here on. Each process counts for itself. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limiters = RATE_RULES.map((rule) => limiterFor(app, rule));
  const toGiveBack = new WeakMap<FastifyRequest, Limiter[]>();

  // After parsing, since some rules need the email in the body.
  app.addHook('preValidation', async (request, reply) => {
    // Before it listens, the only client is the server itself, writing the sample.
    if (!app.server.listening) return;
    const route = `${request.method} ${request.routeOptions.url ?? ''}`;
    const applying = limiters.filter(({ routes }) => routes.test(route));
    for (const { count } of applying) {
      const state = await count(request);
      if (!state.isAllowed && state.isExceeded) throw tooMany(reply, state.ttlInSeconds);
    }
    toGiveBack.set(
      request,
      applying.filter(({ failuresOnly }) => failuresOnly),
    );
  });

  app.addHook('onResponse', async (request, reply) => {
    if (reply.statusCode !== 200) return;
    for (const { count } of toGiveBack.get(request) ?? []) await count(request, { refund: true });
  });
}
