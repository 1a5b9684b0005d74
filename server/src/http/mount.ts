import {
  FILE_TYPE,
  fieldMessages,
  fileTooLarge,
  problem,
  type FileBody,
  type Route,
} from '@food/core';
import type { FastifyInstance, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';
import { contextOf, type Services } from '../platform/services';
import type { Endpoint } from './endpoint';
import { publicOrigin } from './origin';
import { invalid, notFound, Refusal } from './refusal';
import { authenticate } from './viewer';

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
    ...(route.file && { file: request.body ?? new Uint8Array() }),
  };
}

function documentation(route: Route): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.file && {
      consumes: [FILE_TYPE],
      body: z.string().meta({ format: 'binary', description: route.file.description }),
    }),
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

function routeOptions(services: Services, { route, answer }: Endpoint): RouteOptions {
  return {
    method: route.method,
    url: `/v1${route.path}`,
    schema: documentation(route),
    ...(route.maxBodyBytes && largeBody(services, route.maxBodyBytes)),
    handler: async (request, reply) => {
      const json = await answer({
        context: contextOf(services),
        authorization: request.headers.authorization,
        idempotencyKey: request.headers['idempotency-key']?.toString(),
        origin: () => publicOrigin(services.settings, request),
        parse: () => parseRequest(route, request),
      });
      return reply.type('application/json').header('cache-control', 'no-store').send(json);
    },
  };
}

/** A stranger's large body is refused before it is read. */
function largeBody(services: Services, bodyLimit: number): Partial<RouteOptions> {
  return {
    bodyLimit,
    preParsing: async ({ headers }) => {
      await authenticate(contextOf(services), headers.authorization);
    },
  };
}

/** The body is bytes, whatever type it claims. */
function mountFileRoute(
  app: FastifyInstance,
  services: Services,
  options: RouteOptions,
  file: FileBody,
): void {
  void app.register((scope, _options, registered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes),
    );
    scope.route({
      ...options,
      ...largeBody(services, file.maxBytes),
      errorHandler: (error) => {
        if (error.statusCode !== 413) throw error;
        throw new Refusal(413, { code: 'too_large', message: fileTooLarge(file) });
      },
    });
    registered();
  });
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
  for (const endpoint of endpoints) {
    const options = routeOptions(services, endpoint);
    if (endpoint.route.file) mountFileRoute(app, services, options, endpoint.route.file);
    else app.route(options);
  }
}
