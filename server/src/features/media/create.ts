import { api, fileKind, MAX_UPLOAD_MEGABYTES, maxUploadBytes, type MediaPurpose } from '@food/core';
import { and, eq, sql } from 'drizzle-orm';
import { uploads } from '../../platform/db/schema';
import { preparedWrite, type Reading } from '../../http/endpoint';
import { found, invalid, Refusal } from '../../http/refusal';
import { keysOfUpload, partKey, saveMedia } from '../../domain/media/files';
import { LIGHT_BYTES } from '../../domain/media/memory';
import {
  memoryFor,
  renderPhoto,
  UnusableFile,
  type RenderedPhoto,
} from '../../domain/media/render';
import { heavyLane, inTurnOf, lightLane } from './turns';
import { uploadsOf } from './upload-store';

type UploadRow = typeof uploads.$inferSelect;

/** The heavy lane's files take turns in this, so that none is left waiting for the collector. */
const heavyRoom = Buffer.alloc(maxUploadBytes('photo'));

async function ownUpload({ db, viewer, now }: Reading, id: string): Promise<UploadRow> {
  const [row] = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), uploadsOf(viewer.id, now)));
  return found(row, 'upload');
}

async function bytesOf(
  { services }: Reading,
  { id, parts, size }: UploadRow,
  room = Buffer.alloc(size),
): Promise<Buffer | null> {
  const bytes = room.subarray(0, size);
  let filled = 0;
  for (const part of parts) {
    const stream = await services.media.read(partKey(id, part));
    if (!stream) return null;
    for await (const chunk of stream as AsyncIterable<Buffer>) filled += chunk.copy(bytes, filled);
  }
  // What an earlier file left in the room must not become part of this one.
  return bytes.fill(0, filled);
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
  return renderPhoto(bytes);
}

/** Those that wait for a lane hold no bytes, so a crowd takes no more memory than a few. */
async function saveUpload(
  reading: Reading,
  upload: UploadRow,
  purpose: MediaPurpose,
): Promise<string> {
  const save = async (bytes: Buffer | null): Promise<string> =>
    bytes
      ? saveMedia(reading, reading.viewer.id, await contentOf(bytes, purpose), purpose)
      : // A request that got there first has removed the parts.
        found((await ownUpload(reading, upload.id)).mediaPath, 'upload');
  const saveIfLight = async (): Promise<string | null> => {
    const bytes = await bytesOf(reading, upload);
    return bytes && (await memoryFor(bytes)) > LIGHT_BYTES ? null : save(bytes);
  };
  const path = upload.size > LIGHT_BYTES ? null : await lightLane(saveIfLight);
  return path ?? heavyLane(async () => save(await bytesOf(reading, upload, heavyRoom)));
}

async function convert(reading: Reading, id: string, purpose: MediaPurpose): Promise<string> {
  const upload = await ownUpload(reading, id);
  if (upload.mediaPath) return upload.mediaPath;
  if (upload.size > maxUploadBytes(purpose)) {
    const message = `A ${purpose} can be ${MAX_UPLOAD_MEGABYTES[purpose]} MB at most.`;
    throw new Refusal(413, { code: 'too_large', message });
  }
  if (upload.received < upload.size) throw invalid({ uploadId: 'That upload is not finished.' });
  return inTurnOf(reading.viewer.id, () => saveUpload(reading, upload, purpose)).catch(
    (error: unknown) => {
      throw error instanceof UnusableFile ? invalid({ file: error.message }) : error;
    },
  );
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
