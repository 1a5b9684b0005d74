import { randomBytes } from 'node:crypto';
import { PHOTO_SIZES, type MediaPurpose, type PhotoSize } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { media } from '../../platform/db/schema';
import type { Context } from '../../platform/services';
import type { RenderedPhoto } from './render';

/** How long a photo or proof waits for a record to carry it. */
const UNATTACHED_DAYS = 7;

export function unguessableName(): string {
  return randomBytes(16).toString('hex');
}

/** `photos/ab12` is kept as `photos/ab/ab12`, so that no folder grows too large. */
function spread(path: string): string {
  return path.replace(/\/(..)/, '/$1/$1');
}

export function photoKey(path: string, size: PhotoSize): string {
  return `${spread(path)}-${size}.webp`;
}

export function pdfKey(path: string): string {
  return spread(path);
}

export function partKey(uploadId: string, part: number): string {
  return `uploads/${uploadId}-${part}`;
}

export function keysOfMedia({
  path,
  look,
}: Pick<typeof media.$inferSelect, 'path' | 'look'>): string[] {
  return look ? PHOTO_SIZES.map((size) => photoKey(path, size)) : [pdfKey(path)];
}

export function keysOfUpload({ id, partsBegun }: { id: string; partsBegun: number }): string[] {
  return Array.from({ length: partsBegun }, (_, index) => partKey(id, index + 1));
}

/** Stores a rendered photo or a PDF for its owner to attach, and gives its path. */
export async function saveMedia(
  { services, db, now }: Context,
  ownerId: string,
  content: RenderedPhoto | { pdf: Buffer },
  purpose: MediaPurpose = 'photo',
): Promise<string> {
  const name = `${purpose}s/${unguessableName()}`;
  const row = { ownerId, purpose, expiresAt: addDays(now, UNATTACHED_DAYS) };
  if ('pdf' in content) {
    const path = `${name}.pdf`;
    await db.insert(media).values({ ...row, path });
    await services.media.put(pdfKey(path), content.pdf);
    return path;
  }
  const { files, ...look } = content;
  await db.insert(media).values({ ...row, path: name, look });
  await Promise.all(
    PHOTO_SIZES.map((size) => services.media.put(photoKey(name, size), files[size])),
  );
  return name;
}
