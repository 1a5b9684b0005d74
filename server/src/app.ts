import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { features } from './features';
import { answerErrors } from './http/errors';
import { mountEndpoints } from './http/mount';
import { serveWebBuild } from './http/web';
import type { Services } from './services';

const BODY_LIMIT_BYTES = 256 * 1024;

/** The server with every route, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES });
  answerErrors(app, services);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Discovery API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/health', { schema: { summary: 'Answers 200 when ready' } }, async () => {
    await services.db.execute(sql`select 1`);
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
