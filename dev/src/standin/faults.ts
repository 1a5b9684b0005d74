import { setTimeout as sleep } from 'node:timers/promises';
import { fieldMessages } from '@food/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalid } from '../../../server/src/http/refusal';

export const FAULTS_PATH = '/stand-in/faults';

const ROUTE_RULE = 'Name a route as in "POST /posts" or "PATCH /uploads/:id", or use "*".';

const when = z.object({
  route: z.string(ROUTE_RULE).regex(/^(\*|[A-Z]+ \/[\w/:.-]+)$/, ROUTE_RULE),
  /** How many requests it strikes; every one if left out. */
  times: z.int().min(1).optional(),
});

const fault = z.discriminatedUnion(
  'effect',
  [
    when.extend({ effect: z.literal('delay'), ms: z.int().min(0).max(600_000) }),
    when.extend({ effect: z.literal('drop') }),
    when.extend({ effect: z.literal('lose-answer') }),
    when.extend({
      effect: z.literal('refuse'),
      status: z.int().min(400).max(599),
      message: z.string().default('The stand-in refused this.'),
      fields: z.record(z.string(), z.string()).optional(),
      retryAfter: z.int().min(0).optional(),
    }),
  ],
  'Choose delay, drop, lose-answer or refuse.',
);
type Fault = z.output<typeof fault>;

function strikes({ route, times }: Fault, { method, url }: FastifyRequest): boolean {
  if (times === 0 || !url.startsWith('/v1/')) return false;
  if (route === '*') return true;
  const pattern = route.replaceAll('.', '\\.').replace(/:\w+/g, '[^/?]+');
  return new RegExp(`^${pattern}(\\?|$)`).test(`${method} ${url.slice('/v1'.length)}`);
}

async function apply(struck: Fault, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { socket } = request.raw;
  switch (struck.effect) {
    case 'delay':
      return sleep(struck.ms);
    case 'drop':
      reply.hijack();
      socket.destroy();
      return;
    case 'lose-answer':
      // The route runs in full, and the connection breaks at the first byte of its answer.
      socket.write = (): boolean => !socket.destroy();
      return;
    case 'refuse': {
      const { status, message, fields, retryAfter } = struck;
      if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
      await reply.code(status).send({ error: { code: 'stand_in', message, fields } });
    }
  }
}

/** Adds the switches. Only the stand-in calls this. */
export function addFaults(app: FastifyInstance): void {
  let faults: Fault[] = [];

  app.addHook('onRequest', async (request, reply) => {
    const struck = faults.find((candidate) => strikes(candidate, request));
    if (!struck) return;
    if (struck.times !== undefined) struck.times -= 1;
    await apply(struck, request, reply);
  });

  app.get(FAULTS_PATH, () => faults);
  app.post(FAULTS_PATH, (request) => {
    const parsed = fault.safeParse(request.body);
    if (parsed.error) throw invalid(fieldMessages(parsed.error));
    faults.push(parsed.data);
    return faults;
  });
  app.delete(FAULTS_PATH, () => (faults = []));
}
