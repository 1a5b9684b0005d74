import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { log, reasonOf } from './platform/faults';
import { features } from './features';
import { answerErrors, refuse, UNAVAILABLE } from './http/errors';
import { mountEndpoints } from './http/mount';
import { protect } from './http/protection';
import { limitRates } from './http/rate-limits';
import { notFound } from './http/refusal';
import { serveWebBuild } from './http/web';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';

const BODY_LIMIT_BYTES = 256 * 1024;
/** Long enough for a piece of an upload on a poor connection. */
const REQUEST_TIMEOUT_MS = 300_000;
const HEALTH_TIMEOUT_MS = 3_000;
/** A smaller answer fits one packet as it is. */
const COMPRESS_FROM_BYTES = 1400;

function createServer({ tls, proxies }: Settings): FastifyInstance {
  const options = {
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: proxies.length > 0 && proxies,
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => refuse(reply, notFound('address')),
  } satisfies FastifyServerOptions;
  if (!tls) return Fastify(options);
  try {
    const https = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
    return Fastify({ ...options, https });
  } catch (error) {
    throw new Error(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${reasonOf(error)}`);
  }
}

/** The route's pattern stands for the address, which can hold a search, a handle or a position. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    log('request', { method, route: routeOptions.url, status, ms: Math.round(elapsedTime) });
    done();
  });
}

/** The server with every route, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const app = createServer(settings);
  answerErrors(app, services);
  if (settings.mode === 'production') logRequests(app);
  await protect(app, settings);
  if (settings.rateLimits) await limitRates(app, services);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Discovery API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/health', { schema: { summary: 'Answers 200 when ready' } }, async () => {
    const answered = await Promise.race([
      services.db.execute(sql`select 1`),
      sleep(HEALTH_TIMEOUT_MS, null, { ref: false }),
    ]);
    if (!answered) throw UNAVAILABLE;
    return { status: 'ready' };
  });
  app.get('/v1/openapi.json', { schema: { summary: 'This description' } }, () => app.swagger());
  mountEndpoints(
    app,
    services,
    features.flatMap((feature) => feature.endpoints ?? []),
  );
  for (const feature of features) await feature.mount?.(app, services);
  await serveWebBuild(app);
  return app;
}
