import { PassThrough, Readable } from 'node:stream';
import { DATA_ARCHIVE_PATH } from '@food/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ZipFile } from 'yazl';
import { pdfKey, photoKey } from '../../domain/media/files';
import type { Reading } from '../../http/endpoint';
import { authenticate } from '../../http/viewer';
import { media } from '../../platform/db/schema';
import { contextOf, type Services } from '../../platform/services';
import { dataOf } from './export';

/** `data.json`, and each file under the path that it has there. One file is open at a time. */
async function archiveOf(reading: Reading): Promise<Readable> {
  const { services, db, viewer, now } = reading;
  const data = JSON.stringify(await dataOf(reading), null, 2);
  const files = await db.select().from(media).where(eq(media.ownerId, viewer.id));
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  // A download that breaks off is seen to have failed.
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  let open: Readable | null = null;
  output.on('close', () => open?.destroy());

  zip.addBuffer(Buffer.from(data), 'data.json', { mtime: now });
  for (const { path, look } of files) {
    zip.addReadStreamLazy(look ? `${path}.webp` : path, { compress: false, mtime: now }, (give) => {
      services.media.read(look ? photoKey(path, 'full') : pdfKey(path)).then((stream) => {
        // One that was deleted since the list was read is left empty.
        open = stream ?? Readable.from([]);
        if (output.destroyed) open.destroy();
        else give(null, open.on('error', fail));
      }, fail);
    });
  }
  zip.end();
  return output;
}

export function mountArchive(app: FastifyInstance, services: Services): void {
  const schema = {
    summary: "A zip of the account's data, as `data.json`, with its photos and proofs",
    security: [{ bearer: [] }],
  };
  app.get(`/v1${DATA_ARCHIVE_PATH}`, { schema, compress: false }, async (request, reply) => {
    const context = contextOf(services);
    const viewer = await authenticate(context, request.headers.authorization);
    const archive = await archiveOf({ ...context, viewer });
    return reply
      .type('application/zip')
      .header('cache-control', 'no-store')
      .header('content-disposition', `attachment; filename="food-discovery-${viewer.handle}.zip"`)
      .send(archive);
  });
}
