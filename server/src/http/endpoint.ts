import type { Answer, Parsed, Route } from '@food/core';
import { z } from 'zod';
import { authenticate, type Viewer } from './viewer';
import type { Context } from '../platform/services';
import { forbidden } from './refusal';
import { runWrite, type Writing } from './write';

export type { Writing };

export interface Reading extends Context {
  viewer: Viewer;
}

export interface Call {
  context: Context;
  authorization: string | undefined;
  idempotencyKey: string | undefined;
  /** The server's public address. */
  origin: () => string;
  /** Validates the request. It comes after the sign-in check, so a stranger always gets 401. */
  parse: () => object;
}

export interface Endpoint {
  route: Route;
  /** Resolves to the answer's JSON. */
  answer: (call: Call) => Promise<string>;
}

type Handler<R extends Route, Given> = (given: Given, input: Parsed<R>) => Promise<Answer<R>>;

const compiledResponses = new Map<Route, z.ZodType>();

/** Parsing drops every field that the route does not declare. */
function serialize(route: Route, answer: unknown): string {
  const response = compiledResponses.get(route) ?? z.compile(route.response);
  compiledResponses.set(route, response);
  return JSON.stringify(response.parse(answer));
}

async function admit(route: Route, call: Call): Promise<Reading> {
  const viewer = await authenticate(call.context, call.authorization);
  if (route.access === 'moderator' && viewer.role !== 'moderator') {
    throw forbidden('Only a moderator can do this.');
  }
  return { ...call.context, viewer };
}

/** A route for strangers. It opens its own transaction where it changes something. */
export function open<R extends Route & { access: 'public' }>(
  route: R,
  handler: Handler<R, Context>,
): Endpoint {
  return {
    route,
    answer: async (call) =>
      serialize(route, await handler(call.context, call.parse() as Parsed<R>)),
  };
}

export function read<R extends Route>(route: R, handler: Handler<R, Reading>): Endpoint {
  return {
    route,
    answer: async (call) => {
      const reading = await admit(route, call);
      return serialize(route, await handler(reading, call.parse() as Parsed<R>));
    },
  };
}

/** A write whose slow part, such as hashing or decoding, runs before its transaction opens. */
export function preparedWrite<R extends Route, Prepared>(
  route: R,
  prepare: (reading: Reading, input: Parsed<R>) => Promise<Prepared>,
  handler: (writing: Writing, input: Parsed<R>, prepared: Prepared) => Promise<Answer<R>>,
): Endpoint {
  return {
    route,
    answer: async (call) => {
      const reading = await admit(route, call);
      const input = call.parse() as Parsed<R>;
      const key = route.path.startsWith('/auth/') ? undefined : call.idempotencyKey;
      // A repeat may fail to prepare because the first call used its input up. The failure
      // therefore waits until the write path has looked for the first answer.
      const preparing = prepare(reading, input);
      await Promise.allSettled([preparing]);
      return runWrite(reading, key, [route.method, route.path, input], async (writing) =>
        serialize(route, await handler(writing, input, await preparing)),
      );
    },
  };
}

export function write<R extends Route>(route: R, handler: Handler<R, Writing>): Endpoint {
  return preparedWrite(route, () => Promise.resolve(), handler);
}

/** For a route whose answer holds a link to this server. */
export function withOrigin(endpointAt: (origin: string) => Endpoint): Endpoint {
  return { route: endpointAt('').route, answer: (call) => endpointAt(call.origin()).answer(call) };
}
