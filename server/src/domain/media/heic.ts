import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { crc32, deflateSync } from 'node:zlib';
import { FULL_PHOTO_EDGE } from '@food/core';
import sharp, { type Metadata } from 'sharp';

const DECODE_TIMEOUT_MS = 60_000;

// Given as text, so that it needs no file of its own beside the bundled server. It averages blocks
// of pixels straight out of the decoder's memory, since a copy at full size would double the cost.
const DECODER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { library, bytes, index, mostPixels, channels, edge } = workerData;
  const heif = require(library);

  function shrink(plane) {
    const { stride, data: source } = plane;
    const most = Math.min(plane.width, plane.height, Math.max(plane.width, plane.height) / edge);
    const block = Math.max(1, Math.floor(most));
    const [width, height] = [plane.width, plane.height].map((side) => Math.floor(side / block));
    const data = new Uint8ClampedArray(width * height * channels);
    for (let y = 0, at = 0; y < height; y++)
      for (let x = 0; x < width; x++)
        for (let channel = 0; channel < channels; channel++) {
          const corner = y * block * stride + x * block * channels + channel;
          let sum = 0;
          for (let down = 0; down < block; down++)
            for (let across = 0; across < block; across++)
              sum += source[corner + down * stride + across * channels];
          data[at++] = sum / (block * block);
        }
    return { width, height, data };
  }

  Promise.resolve(heif.ready).then(async () => {
    const image = new heif.HeifDecoder().decode(bytes)[index];
    if (image.get_width() * image.get_height() > mostPixels) throw new Error('Larger than stated');
    const layout = heif.heif_chroma['heif_chroma_interleaved_' + 'RGBA'.slice(0, channels)];
    const colours = heif.heif_colorspace.heif_colorspace_RGB;
    const decoded = await heif.heif_js_decode_image2(image.handle, colours, layout);
    const pixels = shrink(decoded.channels[0]);
    parentPort.postMessage(pixels, [pixels.data.buffer]);
  });
`;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** A worker for each photo: ending it is the only way to give back WebAssembly's memory. */
async function decode(bytes: Buffer, header: Metadata, channels: 3 | 4): Promise<Pixels> {
  const workerData = {
    library: createRequire(import.meta.url).resolve('libheif-js/wasm-bundle'),
    bytes,
    index: header.pagePrimary ?? 0,
    mostPixels: header.width * header.height,
    channels,
    edge: FULL_PHOTO_EDGE,
  };
  const worker = new Worker(DECODER, { eval: true, execArgv: [], workerData });
  try {
    const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
    const [pixels] = (await once(worker, 'message', { signal })) as [Pixels];
    return pixels;
  } finally {
    await worker.terminate();
  }
}

const PNG_HEADER_LENGTH = 33;

/** sharp converts to a profile but cannot label raw pixels with one, so we add the chunk. */
function labelledWith(profile: Buffer, png: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(content.length - 4);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    chunk,
    png.subarray(PNG_HEADER_LENGTH),
  ]);
}

/** The decoder draws what it has of a cut-off file, so we check that its last box ends in it. */
function isWhole(bytes: Buffer): boolean {
  let offset = 0;
  while (offset + 16 <= bytes.length) {
    const stated = bytes.readUInt32BE(offset);
    const length = stated === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : stated;
    if (length < 8) return true;
    if (offset + length > bytes.length) {
      // Some phones append data of their own after the last box.
      return bytes.toString('latin1', offset + 4, offset + 8) !== 'mdat';
    }
    offset += length;
  }
  return true;
}

/** An upright PNG with the HEIC's colour profile, no larger than we keep. */
export async function heicAsPng(bytes: Buffer, header: Metadata): Promise<Buffer> {
  if (!isWhole(bytes)) throw new Error('The HEIC is cut off');
  const channels = header.hasAlpha ? 4 : 3;
  const { width, height, data } = await decode(bytes, header, channels);
  const png = await sharp(data, { raw: { width, height, channels } })
    .resize(FULL_PHOTO_EDGE, FULL_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return header.icc ? labelledWith(header.icc, png) : png;
}
