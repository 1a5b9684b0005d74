import { fileKind, FULL_PHOTO_EDGE, MAX_MEGAPIXELS, type PhotoSize } from '@food/core';
import { encode } from 'blurhash';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { applyColourLabel } from './colour-label';
import { heicAsPng } from './heic';
import { decodingBytes, LIGHT_BYTES, MOST_DECODING_BYTES, TooManyPixels } from './memory';
import { DecoderFault, shrinkApart } from './shrink-apart';

/** A file that cannot become a photo. Its message is fit to show. */
export class UnusableFile extends Error {}

export interface RenderedPhoto {
  /** WebP: upright, in sRGB and without metadata. */
  files: Record<PhotoSize, Buffer>;
  /** Of the `full` size. */
  width: number;
  height: number;
  blurhash: string;
}

/** Tiles and cards crop a photo to fill them, so it is the short edge that must suffice. */
const SIZES: Record<PhotoSize, { shortEdge: number; longEdge: number; quality: number }> = {
  thumb: { shortEdge: 320, longEdge: 640, quality: 70 },
  card: { shortEdge: 900, longEdge: 1600, quality: 75 },
  full: { shortEdge: FULL_PHOTO_EDGE, longEdge: FULL_PHOTO_EDGE, quality: 80 },
};
const BLUR_EDGE = 24;

interface Pixels {
  data: Buffer;
  info: { width: number; height: number };
}

function tooManyPixels(): never {
  throw new UnusableFile(
    'That photo has too many pixels for its format. Make it smaller, or save it as a plain JPEG.',
  );
}

function damaged(cause: unknown): never {
  if (cause instanceof DecoderFault) throw cause;
  if (cause instanceof TooManyPixels) tooManyPixels();
  throw new UnusableFile('That photo is damaged or cut off. Choose it again, or another.', {
    cause,
  });
}

async function headerOf(bytes: Buffer): Promise<Metadata> {
  if (fileKind(bytes) !== 'image') {
    throw new UnusableFile('That file is not a photo. Use JPEG, HEIC, PNG, WebP, AVIF or GIF.');
  }
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new UnusableFile(`That photo is larger than ${MAX_MEGAPIXELS} megapixels.`);
  }
  if (decodingBytes(header) > MOST_DECODING_BYTES) tooManyPixels();
  return header;
}

/** About what handling a file takes. A photo that is refused by its header is refused here. */
export async function memoryFor(bytes: Buffer): Promise<number> {
  return bytes.length + (fileKind(bytes) === 'image' ? decodingBytes(await headerOf(bytes)) : 0);
}

async function decode(
  bytes: Buffer,
  header: Metadata,
  failOn: 'error' | 'warning',
): Promise<Pixels> {
  let readable = bytes;
  if (header.compression === 'hevc') readable = await heicAsPng(bytes, header);
  else if (decodingBytes(header) > LIGHT_BYTES) readable = await shrinkApart(bytes, header, failOn);
  return sharp(readable, { autoOrient: true, failOn })
    .resize(FULL_PHOTO_EDGE, FULL_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
}

const JPEG_END = Buffer.from([0xff, 0xd9]);

async function uprightPixels(bytes: Buffer): Promise<Pixels> {
  const header = await headerOf(bytes);
  // Some phones write harmless irregularities, which sharp's default would refuse.
  const pixels = await decode(bytes, header, 'error')
    .catch((error: unknown) => {
      if (header.format !== 'jpeg' || error instanceof DecoderFault) throw error;
      // Some leave out the end marker. With one added, a file that lacks more draws a warning.
      return decode(Buffer.concat([bytes, JPEG_END]), header, 'warning');
    })
    .catch(damaged);
  if (header.format === 'heif' && !header.icc) applyColourLabel(bytes, pixels.data);
  return pixels;
}

function imageOf({ data, info: { width, height } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

function encodeSize(pixels: Pixels, size: PhotoSize): Promise<Buffer> {
  const { width, height } = pixels.info;
  const { shortEdge, longEdge, quality } = SIZES[size];
  const scale = Math.min(
    1,
    shortEdge / Math.min(width, height),
    longEdge / Math.max(width, height),
  );
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return imageOf(pixels)
    .resize(scaled(width), scaled(height), { fit: 'fill' })
    .webp({ quality, effort: size === 'thumb' ? 4 : 2 })
    .toBuffer();
}

async function blurhashOf(pixels: Pixels): Promise<string> {
  const small = await imageOf(pixels)
    .resize(BLUR_EDGE, BLUR_EDGE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(new Uint8ClampedArray(small), BLUR_EDGE, BLUR_EDGE, 4, 3);
}

// libvips would keep each upload's pixels for a repeat that never comes.
sharp.cache(false);

export async function renderPhoto(bytes: Buffer): Promise<RenderedPhoto> {
  const pixels = await uprightPixels(bytes);
  const files = {
    thumb: await encodeSize(pixels, 'thumb'),
    card: await encodeSize(pixels, 'card'),
    full: await encodeSize(pixels, 'full'),
  };
  const { width, height } = pixels.info;
  return { files, width, height, blurhash: await blurhashOf(pixels) };
}
