import { hash } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../platform/services';
import { clientsOf } from './rate-clients';
import { RATE_RULES, type RateRule } from './rate-rules';
import { Refusal } from './refusal';

/** How many clients each rule remembers. */
const REMEMBERED = 50_000;

interface Limiter extends RateRule {
  count: ReturnType<FastifyInstance['createRateLimit']>;
}

function limiterFor(
  app: FastifyInstance,
  clients: ReturnType<typeof clientsOf>,
  rule: RateRule,
): Limiter {
  const options = {
    max: rule.max,
    timeWindow: rule.minutes * 60_000,
    cache: REMEMBERED,
    keyGenerator: async (request: FastifyRequest): Promise<string> => {
      const parts = await Promise.all(rule.per.map(async (part) => clients[part](request)));
      return hash('sha1', parts.join(' '), 'base64');
    },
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
export async function limitRates(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(rateLimit, { global: false });
  const clients = clientsOf(services);
  const limiters = RATE_RULES.map((rule) => limiterFor(app, clients, rule));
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
