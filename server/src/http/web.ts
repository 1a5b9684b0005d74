import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../paths';

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /^(_expo|assets)\/[^\0]+$/;
const NOT_A_SCREEN = /^(v1|_expo|assets|\.well-known)(\/|$)/;

/** Serves the app's web build. Any other address that a browser opens is one of its screens. */
export async function serveWebBuild(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packageFile('dist/web'),
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { schema: { hide: true }, compress: false as const };
  app.get<{ Params: { '*': string } }>('/*', options, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path === 'favicon.ico') return reply.sendFile(path);
    if (!NOT_A_SCREEN.test(path)) return reply.sendFile('index.html');
    reply.callNotFound();
    return reply;
  });
}
