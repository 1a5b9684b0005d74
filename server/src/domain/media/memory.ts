import type { Metadata } from 'sharp';

const MEGABYTE = 1024 * 1024;

/** The most that decoding one photo may take. */
export const MOST_DECODING_BYTES = 165 * MEGABYTE;
/** The most that a light photo and its decoding take, as any that the app has shrunk is. */
export const LIGHT_BYTES = 20 * MEGABYTE;

/** How many rows of a photo that is read row by row are in memory at once. */
const ROWS_HELD = 1300;
const HEIC_DECODER_BYTES = 45 * MEGABYTE;

/** For the formats whose decoders hold the whole picture, and 0 for those that do not. */
function heldPerPixel(header: Metadata, sampleBytes: number): number {
  const { format, channels, isProgressive, chromaSubsampling } = header;
  if (format === 'png') return isProgressive ? channels * sampleBytes : 0;
  if (format === 'jpeg') {
    const samples = chromaSubsampling === '4:2:0' && channels === 3 ? 1.5 : channels;
    return isProgressive ? samples * 2 : 0;
  }
  if (format !== 'heif') return 5;
  return (header.compression === 'hevc' ? 2 * channels + 1 : 17) * (sampleBytes > 1 ? 1.5 : 1);
}

export class TooManyPixels extends Error {}

/** The memory that decoding in one piece takes, which a file's size says nothing about. The factors are measured. */
function bytesInOnePiece(header: Metadata): number {
  const { format, width, height, channels, depth, compression } = header;
  const sampleBytes = depth === 'uchar' ? 1 : 2;
  const rows = width * channels * sampleBytes * Math.min(2 * height, ROWS_HELD);
  const whole = width * height * heldPerPixel(header, sampleBytes);
  if (compression === 'hevc') return whole + HEIC_DECODER_BYTES;
  // A JPEG is shrunk while it is read.
  return whole + (format === 'jpeg' ? rows / 4 : rows);
}

export function needsTiles(header: Metadata): boolean {
  return header.compression === 'hevc' && bytesInOnePiece(header) > MOST_DECODING_BYTES;
}

export function decodingBytes(header: Metadata): number {
  return needsTiles(header) ? MOST_DECODING_BYTES : bytesInOnePiece(header);
}
