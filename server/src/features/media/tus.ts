import type { IncomingMessage } from 'node:http';
import { MAX_UPLOAD_MEGABYTES, maxUploadBytes } from '@food/core';
import { ERRORS, MemoryLocker, Server } from '@tus/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../../http/viewer';
import { notFound, Refusal } from '../../http/refusal';
import { contextOf, type Services } from '../../platform/services';
import { unguessableName } from '../../domain/media/files';
import { UploadStore, wrongOffset } from './upload-store';

const PATH = '/v1/uploads';

const ROUTES = [
  ['OPTIONS', PATH, 'The tus version, extensions and size limit'],
  ['POST', PATH, 'Begin a tus 1.0 upload; its id ends the Location header'],
  ['HEAD', `${PATH}/:id`, 'How many bytes of an upload have arrived'],
  ['PATCH', `${PATH}/:id`, 'Send the next chunk of an upload'],
  ['DELETE', `${PATH}/:id`, 'Give up an upload'],
] as const;

/** A dropped connection ends the body early, so that what did arrive is kept. */
async function* bodyOf(message: IncomingMessage): AsyncGenerator<Uint8Array> {
  try {
    yield* message.iterator({ destroyOnReturn: false });
  } catch {
    return;
  }
}

function webRequest(
  { method, headers, params }: FastifyRequest,
  body: AsyncIterable<Uint8Array>,
): Request {
  const { id = '' } = params as { id?: string };
  if (!/^\w*$/.test(id)) throw notFound('upload');
  const wanted = Object.entries(headers).filter(([name]) => /^(tus|upload|content)-/.test(name));
  return new Request(`http://localhost${PATH}/${id}`, {
    method,
    headers: wanted.map(([name, value]): [string, string] => [name, String(value)]),
    ...(['POST', 'PATCH'].includes(method) && { body, duplex: 'half' }),
  });
}

/** tus's refusals, in the API's shape. It calls an extension that we lack a server fault. */
function refusalOf(status: number, text: string): Refusal {
  if (status === 404) return notFound('upload');
  if (status === 409) return wrongOffset();
  if (status === 413) {
    const message = `A file can be ${MAX_UPLOAD_MEGABYTES.photo} MB at most, and no longer than announced.`;
    return new Refusal(413, { code: 'too_large', message });
  }
  return new Refusal(status === 412 ? 412 : 400, { code: 'bad_upload', message: text.trim() });
}

export async function mountUploads(app: FastifyInstance, services: Services): Promise<void> {
  const locker = new MemoryLocker();

  async function answer(
    request: FastifyRequest,
    body: AsyncIterable<Uint8Array>,
  ): Promise<Response> {
    const context = contextOf(services);
    const viewer =
      request.method === 'OPTIONS'
        ? null
        : await authenticate(context, request.headers.authorization);
    const tus = new Server({
      path: PATH,
      datastore: new UploadStore(context, viewer?.id ?? ''),
      locker,
      // How long a resumed upload waits for the request that its lost connection left hanging.
      lockDrainTimeout: 500,
      maxSize: maxUploadBytes('photo'),
      relativeLocation: true,
      namingFunction: unguessableName,
      onResponseError: (_, error) => {
        if (error instanceof Error) throw error;
        if (error === ERRORS.ERR_LOCK_TIMEOUT) return ERRORS.INVALID_OFFSET;
      },
    });
    const response = await tus.handleWeb(webRequest(request, body));
    if (!response.ok) throw refusalOf(response.status, await response.text());
    return response;
  }

  await app.register((scope, _, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, unread) => unread(null));
    for (const [method, url, summary] of ROUTES) {
      const security = method === 'OPTIONS' ? [] : [{ bearer: [] }];
      scope.route({
        method,
        url,
        schema: { summary, security },
        config: { swagger: { exposeHeadRoute: method === 'HEAD' } },
        handler: async (request, reply) => {
          void reply.header('tus-resumable', '1.0.0');
          const body = bodyOf(request.raw);
          const { status, headers } = await answer(request, body).finally(() => {
            // What is left unread would block the connection's next request.
            void body.return(undefined).then(() => request.raw.resume());
          });
          return reply.code(status).headers(Object.fromEntries(headers)).send();
        },
      });
    }
    done();
  });
}
