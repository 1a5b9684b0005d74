import * as z from 'zod';
import { mediaPath } from './fields';
import { route } from './route';

export const MEDIA_PURPOSES = ['photo', 'proof'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const MAX_UPLOAD_MEGABYTES: Record<MediaPurpose, number> = { photo: 30, proof: 20 };
export const MAX_MEGAPIXELS = 120;

export function maxUploadBytes(purpose: MediaPurpose): number {
  return MAX_UPLOAD_MEGABYTES[purpose] * 1024 * 1024;
}

// JPEG, PNG, GIF, WebP, and the container that HEIC and AVIF share. Anything else, SVG above all,
// never reaches a decoder.
const IMAGE_START =
  /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(he[iv][cx]|m[is]f1|avi[fs]))/;

/** What the first bytes say a file is, whatever it was called. */
export function fileKind(bytes: Uint8Array): 'image' | 'pdf' | null {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  if (start.startsWith('%PDF-')) return 'pdf';
  return IMAGE_START.test(start) ? 'image' : null;
}

export const PHOTO_SIZES = ['thumb', 'card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longest edge of the `full` size. A phone gains nothing by sending more. */
export const FULL_PHOTO_EDGE = 2048;

export const photo = z.object({
  path: z.string(),
  width: z.number(),
  height: z.number(),
  blurhash: z.string().describe('A placeholder to show while the photo loads'),
});
export type Photo = z.output<typeof photo>;

/** `GET /media/<path>` answers with a file, so it is not among the JSON routes. */
export const mediaFileParams = z.object({ '*': mediaPath });
export const mediaFileQuery = z.object({
  size: z.enum(PHOTO_SIZES, 'Ask for thumb, card or full.').default('full'),
});

export const mediaRoutes = {
  createMedia: route({
    method: 'POST',
    path: '/media',
    summary: 'Turn a finished tus upload into a photo or a proof that a record can carry',
    body: z.object({
      uploadId: z.string('Name the upload.').regex(/^[\w-]{1,64}$/, 'That is not an upload.'),
      purpose: z.enum(MEDIA_PURPOSES, 'Choose photo or proof.'),
    }),
    response: z.object({ path: z.string() }),
  }),
};
