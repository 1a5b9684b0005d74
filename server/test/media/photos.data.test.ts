import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api, PHOTO_SIZES } from '@food/core';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { sharedCommunity } from '../support/community';
import { fetchMedia, sendBytes, upload } from '../support/posts';

const folder = process.env.TEST_DATA_DIR && join(process.env.TEST_DATA_DIR, 'photos');
const names = folder ? readdirSync(folder).filter((name) => !name.endsWith('.txt')) : [];
const bytesOf = (name) => readFile(join(folder, name));

const miniature = (image) =>
  image
    .resize(48, 48, { fit: 'fill', fastShrinkOnLoad: false })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer();
const distance = (one, other) =>
  one.reduce((sum, value, index) => sum + Math.abs(value - other[index]), 0) / one.length;

/** The file's own numbers, upright, with no colour profile applied. */
async function unconverted(name) {
  // The orientation samples are one picture, but for the digit in the middle.
  const bytes = await bytesOf(name.replace(/^orientation-\d/, 'orientation-1'));
  if (!name.endsWith('.heic')) return sharp(bytes, { ignoreIcc: true, autoOrient: true });
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

const P3_TO_SRGB = [
  [1.2249, -0.2249, 0],
  [-0.0421, 1.0421, 0],
  [-0.0196, -0.0786, 1.0983],
];
const toLight = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const fromLight = (light) =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

function p3AsSrgb(pixels) {
  return Uint8ClampedArray.from(pixels, (_, index) => {
    const start = index - (index % 3);
    const terms = P3_TO_SRGB[index % 3].map(
      (weight, channel) => weight * toLight(pixels[start + channel] / 255),
    );
    return 255 * fromLight(terms[0] + terms[1] + terms[2]);
  });
}

describe.skipIf(!folder)('real photos', () => {
  const community = sharedCommunity();
  let ana;
  beforeAll(async () => {
    ana = await community.diner();
  });

  test.each(names)('%s is served upright, in sRGB and without metadata', async (name) => {
    const path = await upload(community, ana, { bytes: await bytesOf(name) });
    const original = await unconverted(name);
    const { width, height } = (await original.metadata()).autoOrient;
    const plain = await miniature(original);
    const isP3 = /p3|heic/.test(name);
    const expected = isP3 ? p3AsSrgb(plain) : plain;

    for (const size of PHOTO_SIZES) {
      const file = (await fetchMedia(community, path, { size })).rawPayload;
      const header = await sharp(file).metadata();
      expect([header.exif, header.xmp, header.icc, header.orientation].filter(Boolean)).toEqual([]);
      expect(header.width / header.height).toBeCloseTo(width / height, 1);
      const served = await miniature(sharp(file));
      expect(distance(served, expected)).toBeLessThan(4);
      if (isP3) expect(distance(served, expected)).toBeLessThan(distance(served, plain));
    }
  });

  test.each([
    'orientation-1.jpg',
    'progressive.jpg',
    'iphone-rotated.heic',
    'display-p3.webp',
    'alpha.png',
  ])('two thirds of %s are refused', async (name) => {
    const bytes = await bytesOf(name);
    const uploadId = await sendBytes(community, ana, bytes.subarray(0, (bytes.length * 2) / 3));
    const { status, body } = await ana.send(api.createMedia, {
      body: { uploadId, purpose: 'photo' },
    });
    expect([status, body.error.message]).toEqual([422, expect.stringContaining('cut off')]);
  });

  test('a HEIC is decoded off the thread that answers requests', async () => {
    const uploadId = await sendBytes(community, ana, await bytesOf('iphone-rotated.heic'));
    const before = performance.eventLoopUtilization();
    await ana.call(api.createMedia, { body: { uploadId, purpose: 'photo' } });
    expect(performance.eventLoopUtilization(before).utilization).toBeLessThan(0.5);
  });
});
