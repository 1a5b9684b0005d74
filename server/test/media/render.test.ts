import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { PHOTO_SIZES } from '@food/core';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { renderPhoto } from '../../src/domain/media/render';
import { openMediaStore } from '../../src/platform/storage/open';
import { plainJpeg } from '../support/posts';

const canvas = (width, height, background, channels = 3) =>
  sharp({ create: { width, height, channels, background } });

async function pixelAt(file, left, top) {
  return [...(await sharp(file).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}
const near = (colour) => colour.map((value) => expect.closeTo(value, -1));

const fixture = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));

describe('rendering', () => {
  test.each(['p3-nclx-10bit.heic', 'p3-nclx-10bit.avif', 'pq-10bit.heic', 'pano-no-eoi.jpg'])(
    '%s is red and white',
    async (name) => {
      const { files, width } = await renderPhoto(await fixture(name));
      const red = await pixelAt(files.full, 4, 4);
      // Read as sRGB they are 202, 59, 43 and 126, 84, 62. PQ is decoded to 8 bits, which are coarse.
      const errors = [220, 40, 30].map((value, channel) => Math.abs(value - red[channel]));
      expect(Math.max(...errors)).toBeLessThan(8);
      expect(await pixelAt(files.full, width - 4, 4)).toEqual(near([255, 255, 255]));
    },
  );

  // Made of 512-pixel tiles as an iPhone's is, with 4 by 2 red ones first, and turned right.
  test('a 48-megapixel HEIC comes out upright, each tile in its place', async () => {
    const { files, width, height } = await renderPhoto(await fixture('tiled-48mp.heic'));
    expect([width, height]).toEqual([1536, 2048]);
    const isRed = async (left, top) => (await pixelAt(files.full, left, top))[1] < 128;
    const corners = [isRed(1535, 0), isRed(1280, 516), isRed(1271, 516), isRed(1280, 525)];
    expect(await Promise.all(corners)).toEqual([true, true, false, false]);
    expect(await pixelAt(files.full, 0, 2047)).toEqual(near([255, 255, 255]));
  }, 90_000);

  test('as large a HEIC in one piece is refused by the memory it would take', async () => {
    const heic = await fixture('pq-10bit.heic');
    for (const side of [8, 12]) heic.writeUInt32BE(7000, heic.indexOf('ispe') + side);
    await expect(renderPhoto(heic)).rejects.toThrow('too many pixels for its format');
  });

  test.each([
    ['grey', (image) => image.toColourspace('b-w').png()],
    ['palette', (image) => image.png({ palette: true })],
    ['16-bit', (image) => image.toColourspace('rgb16').png()],
    ['profiled', (image) => image.withIccProfile('p3').png()],
    ['WebP', (image) => image.webp()],
    ['GIF', (image) => image.gif()],
    ['AVIF', (image) => image.avif()],
  ])('transparent black in a %s image becomes white', async (_, encode) => {
    const clear = canvas(16, 16, { r: 0, g: 0, b: 0, alpha: 0 }, 4);
    const { files } = await renderPhoto(await encode(clear).toBuffer());
    expect(await pixelAt(files.full, 8, 8)).toEqual(near([255, 255, 255]));
  });

  test.each([
    ['interlaced', 10_950, 10_950, true],
    ['very wide', 500_000, 200, false],
  ])(
    'a PNG that is %s is refused by the memory it would take',
    async (_, width, height, progressive) => {
      const png = await canvas(8, 8, 'red').png({ progressive }).toBuffer();
      png.writeUInt32BE(width, 16);
      png.writeUInt32BE(height, 20);
      png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
      await expect(renderPhoto(png)).rejects.toThrow('too many pixels for its format');
    },
  );

  test('1200×1800 with orientation 6 and a position comes out upright, 3:2 and bare', async () => {
    const leftEdge = await canvas(300, 1800, 'blue').png().toBuffer();
    const stored = await canvas(1200, 1800, 'white')
      .composite([{ input: leftEdge, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 8/1 48/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(stored).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });

    const { files } = await renderPhoto(stored);
    const headers = await Promise.all(PHOTO_SIZES.map((size) => sharp(files[size]).metadata()));
    expect(headers.map(({ width, height }) => `${width}×${height}`)).toEqual([
      '480×320',
      '1350×900',
      '1800×1200',
    ]);
    for (const size of PHOTO_SIZES) {
      // A simple WebP has room for pixels alone.
      expect(files[size].toString('latin1', 8, 16)).toBe('WEBPVP8 ');
      expect(await pixelAt(files[size], 400, 10)).toEqual(near([0, 0, 255]));
    }
  });

  test.each([
    ['Display P3', (image) => image.withIccProfile('p3').jpeg({ quality: 100 }), [200, 60, 40]],
    ['16-bit', (image) => image.toColourspace('rgb16').png(), [200, 60, 40]],
    ['AVIF', (image) => image.avif({ lossless: true }), [200, 60, 40]],
    ['GIF', (image) => image.gif(), [200, 60, 40]],
    ['grey', (image) => image.linear(0, 128).toColourspace('b-w').png(), [128, 128, 128]],
    ['transparent', (image) => image.ensureAlpha(0).png(), [255, 255, 255]],
  ])('a %s image keeps its colour in sRGB', async (_, encode, colour) => {
    const { files } = await renderPhoto(
      await encode(canvas(64, 64, { r: 200, g: 60, b: 40 })).toBuffer(),
    );
    expect(await pixelAt(files.full, 32, 32)).toEqual(near(colour));
  });

  test.each([
    [1, 1, [1, 1]],
    [9000, 2, [2048, 1]],
  ])('%i×%i has every size', async (width, height, full) => {
    const photo = await renderPhoto(await plainJpeg(width, height));
    expect([photo.width, photo.height]).toEqual(full);
  });

  test('what is not a whole photo within the limit is refused with its cause', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const whole = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
      .jpeg()
      .toBuffer();
    const huge = Buffer.from(whole);
    const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
    huge.writeUInt16BE(11_000, frameHeader + 5);
    huge.writeUInt16BE(11_000, frameHeader + 7);

    await expect(renderPhoto(Buffer.from('Not a photo'))).rejects.toThrow('not a photo');
    await expect(renderPhoto(Buffer.from('<svg width="9" height="9"/>'))).rejects.toThrow(
      'not a photo',
    );
    await expect(renderPhoto(whole.subarray(0, whole.length / 2))).rejects.toThrow('cut off');
    const layered = await sharp(whole).jpeg({ progressive: true }).toBuffer();
    await expect(renderPhoto(layered.subarray(0, layered.length / 2))).rejects.toThrow('cut off');
    await expect(renderPhoto(whole.subarray(0, 20))).rejects.toThrow('cut off');
    await expect(renderPhoto(huge)).rejects.toThrow('larger than 120 megapixels');
  });
});

test('the disk store lists whole files only, and keeps keys inside its folder', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'media-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const store = openMediaStore({ dataDir, s3: null });
  const keys = async () => {
    const all = [];
    for await (const key of store.list()) all.push(key);
    return all;
  };
  expect(await keys()).toEqual([]);

  await store.put('photos/ab/one', Buffer.from('first'));
  await writeFile(join(dataDir, 'media/photos/ab/.two'), 'left by a crash');
  expect(await keys()).toEqual(['photos/ab/one']);
  expect(await text(await store.read('photos/ab/one'))).toBe('first');
  expect(await store.read('photos/ab/two')).toBeNull();
  await expect(store.put('../outside', Buffer.from(''))).rejects.toThrow('Not a media key');

  await store.remove(['photos/ab/one', 'photos/ab/two']);
  expect(await keys()).toEqual([]);
});
