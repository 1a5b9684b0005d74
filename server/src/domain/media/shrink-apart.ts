import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { FULL_PHOTO_EDGE } from '@food/core';
import type { Metadata } from 'sharp';
import { OPEN_IN_TILES } from './heic-tiles';
import { needsTiles, TooManyPixels } from './memory';

const TIMEOUT_MS = 60_000;
const MOST_PNG_BYTES = 5 * FULL_PHOTO_EDGE ** 2;
/** The exit code for a file that cannot be decoded. Any other failure is the server's. */
const UNREADABLE = 65;
const TOO_LARGE = 66;

// Given as text, so that it needs no file of its own beside the bundled server.
const PROGRAM = `
  const job = JSON.parse(process.argv[1]);
  const sharp = require(job.sharp);
  sharp.cache(false);
  ${OPEN_IN_TILES}
  const fitted = (image) => image.resize(job.edge, job.edge, { fit: 'inside', withoutEnlargement: true });

  // sharp cannot decode HEVC. It reads the pixels where libheif leaves them, as a copy is large.
  async function openHeic(bytes) {
    const heif = require(job.libheif);
    await heif.ready;
    const channels = job.hasAlpha ? 4 : 3;
    const layout = heif.heif_chroma['heif_chroma_interleaved_' + 'RGBA'.slice(0, channels)];
    const colours = heif.heif_colorspace.heif_colorspace_RGB;
    if (job.inTiles) {
      return (await openInTiles(heif, bytes, channels, layout, colours)) ?? process.exit(${TOO_LARGE});
    }
    const image = new heif.HeifDecoder().decode(bytes)[job.index];
    if (image.get_width() * image.get_height() > job.pixels) throw new Error('Larger than stated');
    const decoded = await heif.heif_js_decode_image2(image.handle, colours, layout);
    const { data, width, height, stride } = decoded.channels[0];
    const row = width * channels;
    for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
    return fitted(sharp(data.subarray(0, height * row), { raw: { width, height, channels } }));
  }

  async function shrink() {
    const bytes = Buffer.alloc(job.length);
    for (let filled = 0, more = 1; more > 0 && filled < job.length; filled += more)
      more = require('node:fs').readSync(0, bytes, filled, job.length - filled, null);
    const options = { autoOrient: true, failOn: job.failOn };
    return (job.isHeic ? await openHeic(bytes) : fitted(sharp(bytes, options)))
      .png({ compressionLevel: 0 })
      .toBuffer();
  }

  shrink().then((png) => process.stdout.write(png), () => process.exit(${UNREADABLE}));
`;

/** The process ran out of time or memory, or could not start. That says nothing about the file. */
export class DecoderFault extends Error {}

/**
 * An upright PNG no larger than we keep. It is made by a process of its own, since neither
 * WebAssembly nor the C library gives back all the memory that a large photo took.
 */
export async function shrinkApart(
  bytes: Buffer,
  header: Metadata,
  failOn: 'error' | 'warning',
): Promise<Buffer> {
  const { resolve } = createRequire(import.meta.url);
  const job = {
    sharp: resolve('sharp'),
    libheif: resolve('libheif-js/wasm-bundle'),
    length: bytes.length,
    isHeic: header.compression === 'hevc',
    inTiles: needsTiles(header),
    index: header.pagePrimary ?? 0,
    pixels: header.width * header.height,
    hasAlpha: header.hasAlpha,
    edge: FULL_PHOTO_EDGE,
    failOn,
  };
  const running = promisify(execFile)(process.execPath, ['-e', PROGRAM, JSON.stringify(job)], {
    encoding: 'buffer',
    maxBuffer: MOST_PNG_BYTES,
    timeout: TIMEOUT_MS,
    // None of the server's secrets, and glibc frees large blocks at once.
    env: { MALLOC_MMAP_THRESHOLD_: '131072' },
  });
  // A process that ends early is reported by its exit.
  running.child.stdin?.on('error', () => undefined).end(bytes);
  try {
    return (await running).stdout;
  } catch (error) {
    if (running.child.exitCode === UNREADABLE) throw error;
    if (running.child.exitCode === TOO_LARGE) throw new TooManyPixels();
    throw new DecoderFault('The photo decoder stopped', { cause: error });
  }
}
