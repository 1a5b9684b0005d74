import { fieldMessages, problem, type Route } from '@food/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import { contextOf, type Services } from '../platform/services';
import type { Endpoint } from './endpoint';
import { invalid, notFound } from './refusal';

function parseOrRefuse(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value ?? {});
  if (result?.error) throw invalid(fieldMessages(result.error));
  return result?.data;
}

function parseRequest(route: Route, request: FastifyRequest): object {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw notFound('item');
  return {
    params: params?.data,
    query: parseOrRefuse(route.query, request.query),
    body: parseOrRefuse(route.body, request.body),
  };
}

function documentation(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, default: problem },
  };
}

/** Clients send a JSON content type with an empty body on PUT and DELETE; that means no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

/** Endpoints validate and serialize for themselves; Fastify gets their schemas for OpenAPI. */
export function mountEndpoints(
  app: FastifyInstance,
  services: Services,
  endpoints: Endpoint[],
): void {
  acceptEmptyJson(app);
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  for (const { route, answer } of endpoints) {
    app.route({
      method: route.method,
      url: `/v1${route.path}`,
      schema: documentation(route),
      handler: async (request, reply) => {
        const json = await answer({
          context: contextOf(services),
          authorization: request.headers.authorization,
          idempotencyKey: request.headers['idempotency-key']?.toString(),
          parse: () => parseRequest(route, request),
        });
        return reply.type('application/json').header('cache-control', 'no-store').send(json);
      },
    });
  }
}
