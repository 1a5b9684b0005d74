import { FULL_PHOTO_EDGE } from '@food/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** JPEG would turn their see-through parts black, so they travel as PNG. */
const MAY_BE_TRANSPARENT = /png|webp|gif|avif/i;

/** A copy no larger than the server keeps, without the original's metadata. Gives its address. */
export async function shrink(
  { uri, mimeType = '' }: { uri: string; mimeType?: string },
  square: boolean,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded: some Android pickers report a photo's size before it is turned upright.
  const original = await context.renderAsync();
  let { width, height } = original;
  original.release();

  if (square) {
    const side = Math.min(width, height);
    const originX = Math.floor((width - side) / 2);
    const originY = Math.floor((height - side) / 2);
    context.crop({ originX, originY, width: side, height: side });
    width = height = side;
  }
  const scale = FULL_PHOTO_EDGE / Math.max(width, height);
  if (scale < 1) {
    const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
    context.resize({ width: scaled(width), height: scaled(height) });
  }

  const image = await context.renderAsync();
  const saved = await image.saveAsync(
    MAY_BE_TRANSPARENT.test(mimeType)
      ? { format: SaveFormat.PNG }
      : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
  );
  image.release();
  context.release();
  return saved.uri;
}
