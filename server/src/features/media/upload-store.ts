import type { Readable } from 'node:stream';
import { DataStore, Upload } from '@tus/server';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { uploads } from '../../platform/db/schema';
import { conflict, notFound, Refusal } from '../../http/refusal';
import type { Context } from '../../platform/services';
import { partKey } from '../../domain/media/files';
import { sweepUploads } from '../../domain/media/sweep';

export const UPLOAD_HOURS = 24;
const MOST_OPEN_UPLOADS = 100;
const MOST_PARTS = 2000;
/** A longer request is stored as it arrives, so that it never sits in memory whole. */
const PART_BYTES = 1024 * 1024;

export function wrongOffset(): Refusal {
  return conflict('wrong_offset', 'Ask where the upload stands, then go on.');
}

/** The uploads of one account that have not expired. */
export function uploadsOf(ownerId: string, now: Date): SQL | undefined {
  return and(eq(uploads.ownerId, ownerId), gt(uploads.createdAt, subHours(now, UPLOAD_HOURS)));
}

/**
 * One account's view of tus storage. Bytes go to the media store and offsets to the database, so
 * what was acknowledged survives a crash and any server can take the next chunk.
 */
export class UploadStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload', 'termination'];
  readonly #context: Context;
  readonly #ownerId: string;

  constructor(context: Context, ownerId: string) {
    super();
    this.#context = context;
    this.#ownerId = ownerId;
  }

  #mine(id: string): SQL | undefined {
    return and(eq(uploads.id, id), uploadsOf(this.#ownerId, this.#context.now));
  }

  override async create(upload: Upload): Promise<Upload> {
    const { db, now } = this.#context;
    const ownerId = this.#ownerId;
    const open = await db.$count(uploads, and(uploadsOf(ownerId, now), isNull(uploads.mediaPath)));
    if (open >= MOST_OPEN_UPLOADS) {
      const message = 'You have too many unfinished uploads. Try again tomorrow.';
      throw new Refusal(429, { code: 'too_many_uploads', message });
    }
    await db
      .insert(uploads)
      .values({ id: upload.id, ownerId, size: upload.size ?? 0, createdAt: now });
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const [row] = await this.#context.db.select().from(uploads).where(this.#mine(id));
    if (!row) throw notFound('upload');
    return new Upload({ id, size: row.size, offset: row.received });
  }

  override async write(stream: Readable, id: string, offset: number): Promise<number> {
    let stored = offset;
    let waiting: Buffer[] = [];
    let waitingBytes = 0;
    const flush = async (): Promise<void> => {
      await this.#append(id, stored, Buffer.concat(waiting));
      stored += waitingBytes;
      waiting = [];
      waitingBytes = 0;
    };
    // Destroying the stream would make tus report an aborted request in place of our failure.
    const chunks = stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    for await (const chunk of chunks) {
      waiting.push(chunk);
      waitingBytes += chunk.length;
      if (waitingBytes >= PART_BYTES) await flush();
    }
    if (waitingBytes > 0) await flush();
    return stored;
  }

  /** Of two servers that write at one offset, the first to finish counts and the other gets 409. */
  async #append(id: string, offset: number, bytes: Buffer): Promise<void> {
    const { db, services } = this.#context;
    const atOffset = and(this.#mine(id), eq(uploads.received, offset));
    const [begun] = await db
      .update(uploads)
      .set({ partsBegun: sql`least(${uploads.partsBegun}, ${MOST_PARTS}) + 1` })
      .where(atOffset)
      .returning({ part: uploads.partsBegun });
    if (!begun) throw wrongOffset();
    if (begun.part > MOST_PARTS) {
      const message = `Send a file in at most ${MOST_PARTS} chunks.`;
      throw new Refusal(422, { code: 'too_many_chunks', message });
    }
    const key = partKey(id, begun.part);
    await services.media.put(key, bytes);
    const appended = await db
      .update(uploads)
      .set({
        received: offset + bytes.length,
        parts: sql`array_append(${uploads.parts}, ${begun.part})`,
      })
      .where(atOffset)
      .returning({ id: uploads.id });
    if (appended.length > 0) return;
    await services.media.remove([key]);
    throw wrongOffset();
  }

  override async remove(id: string): Promise<void> {
    await this.getUpload(id);
    await sweepUploads(this.#context.services, this.#mine(id));
  }
}
