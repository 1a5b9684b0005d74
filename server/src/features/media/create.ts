import { buffer } from 'node:stream/consumers';
import { api, fileKind, MAX_UPLOAD_MEGABYTES, maxUploadBytes, type MediaPurpose } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { uploads } from '../../platform/db/schema';
import { preparedWrite, type Reading } from '../../http/endpoint';
import { found, invalid, Refusal } from '../../http/refusal';
import { keysOfUpload, partKey, saveMedia } from '../../domain/media/files';
import { renderPhoto, UnusableFile, type RenderedPhoto } from '../../domain/media/render';
import { uploadsOf } from './upload-store';

type UploadRow = typeof uploads.$inferSelect;

async function ownUpload({ db, viewer, now }: Reading, id: string): Promise<UploadRow> {
  const [row] = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), uploadsOf(viewer.id, now)));
  return found(row, 'upload');
}

async function bytesOf({ services }: Reading, { id, parts }: UploadRow): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  for (const part of parts) {
    const stream = await services.media.read(partKey(id, part));
    if (!stream) return null;
    chunks.push(await buffer(stream));
  }
  return Buffer.concat(chunks);
}

async function contentOf(
  bytes: Buffer,
  purpose: MediaPurpose,
): Promise<RenderedPhoto | { pdf: Buffer }> {
  if (purpose === 'proof') {
    const kind = fileKind(bytes);
    if (kind === 'pdf') return { pdf: bytes };
    if (kind === null) throw invalid({ file: 'A proof must be a PDF or a photo.' });
  }
  return renderPhoto(bytes).catch((error: unknown) => {
    throw error instanceof UnusableFile ? invalid({ file: error.message }) : error;
  });
}

// Those that wait for their turn have read nothing yet, so a crowd takes no more memory than a few.
const fewAtATime = pLimit(4);

async function convert(reading: Reading, id: string, purpose: MediaPurpose): Promise<string> {
  const upload = await ownUpload(reading, id);
  if (upload.mediaPath) return upload.mediaPath;
  if (upload.size > maxUploadBytes(purpose)) {
    const message = `A ${purpose} can be ${MAX_UPLOAD_MEGABYTES[purpose]} MB at most.`;
    throw new Refusal(413, { code: 'too_large', message });
  }
  if (upload.received < upload.size) throw invalid({ uploadId: 'That upload is not finished.' });
  return fewAtATime(async () => {
    const bytes = await bytesOf(reading, upload);
    // A request that got there first has removed the parts.
    if (!bytes) return found((await ownUpload(reading, id)).mediaPath, 'upload');
    return saveMedia(reading, reading.viewer.id, await contentOf(bytes, purpose), purpose);
  });
}

/** An upload becomes one file, however often it is asked. What a lost race made simply expires. */
export const createMedia = preparedWrite(
  api.createMedia,
  (reading, { body }) => convert(reading, body.uploadId, body.purpose),
  async ({ db, services, afterCommit }, { body }, made) => {
    const [row] = await db
      .update(uploads)
      .set({ mediaPath: sql`coalesce(${uploads.mediaPath}, ${made})` })
      .where(eq(uploads.id, body.uploadId))
      .returning();
    const upload = found(row, 'upload');
    const path = upload.mediaPath ?? made;
    if (!path.startsWith(body.purpose)) {
      throw invalid({ purpose: 'That upload was already used for another purpose.' });
    }
    afterCommit.push(() => services.media.remove(keysOfUpload(upload)));
    return { path };
  },
);
