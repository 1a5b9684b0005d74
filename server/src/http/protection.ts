import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../platform/settings';
import { Refusal } from './refusal';

const SELF = "'self'";

/** The web build reaches no other host. It holds picked photos and the map's worker as blobs. */
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF, 'blob:'],
  fontSrc: [SELF, 'data:'],
  styleSrc: [SELF, "'unsafe-inline'"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: [SELF],
};

/** A proxy that passes plain HTTP on, or a request that went around it, must not seem to work. */
function requireHttps(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health') return done();
    done(new Refusal(403, { code: 'https_required', message: 'This server needs HTTPS.' }));
  });
}

export async function protect(app: FastifyInstance, { mode }: Settings): Promise<void> {
  // Fastify's plugin for helmet would work these headers out again on every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: mode === 'production' && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    crossOriginResourcePolicy: mode !== 'phone',
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  if (mode === 'production') requireHttps(app);
  // Expo's development server serves the web app from a port of its own.
  if (mode === 'phone') {
    await app.register(cors, {
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: '*',
    });
  }
}
