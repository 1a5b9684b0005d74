import { fileKind, maxUploadBytes } from '@food/core';
import * as ImagePicker from 'expo-image-picker';
import { shrink } from './shrink';

export type PhotoSource = 'library' | 'camera';

export interface LocalPhoto {
  uri: string;
}

export interface PhotoChoice {
  photos: LocalPhoto[];
  /** Why some or all of what was chosen is missing. */
  problem: 'denied' | 'unreadable' | 'tooMany' | 'unavailable' | null;
  /** The names of the unreadable files, where the system gives them. */
  leftOut?: string[];
}

export interface PhotoWish {
  limit?: number;
  /** Crops to a square, as for an avatar. */
  square?: boolean;
}

type Asset = ImagePicker.ImagePickerAsset;

/** Browsers and old phones cannot decode HEIC. The server can, so such a photo goes as it is. */
async function prepare(asset: Asset, square: boolean): Promise<LocalPhoto | null> {
  try {
    return { uri: await shrink(asset, square) };
  } catch {
    const { uri } = asset;
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return fileKind(bytes) === 'image' && bytes.length <= maxUploadBytes('photo') ? { uri } : null;
  }
}

/** Gives shrunk copies, in the order chosen. */
export async function preparePhotos(
  assets: Asset[],
  { limit = 1, square = false }: PhotoWish,
): Promise<PhotoChoice> {
  const photos: LocalPhoto[] = [];
  const unreadable: Asset[] = [];
  // One at a time: a decoded photo can take hundreds of megabytes.
  for (const asset of assets.slice(0, limit)) {
    const photo = await prepare(asset, square).catch(() => null);
    if (photo) photos.push(photo);
    else unreadable.push(asset);
  }
  if (unreadable.length === 0) return { photos, problem: assets.length > limit ? 'tooMany' : null };
  const leftOut = unreadable.flatMap(({ fileName }) => fileName ?? []);
  return { photos, problem: 'unreadable', leftOut };
}

/** Up to Android 9, the camera asks for storage by itself, and throws on a refusal. */
function isRefusal(error: unknown): boolean {
  return Reflect.get(Object(error) as object, 'code') === 'ERR_USER_REJECTED_PERMISSIONS';
}

/** Opens the camera, or the system's picker, which needs no permission on either phone. */
export async function choosePhotos(
  source: PhotoSource,
  wish: PhotoWish = {},
): Promise<PhotoChoice> {
  const { limit = 1, square } = wish;
  const camera = source === 'camera';
  try {
    if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { photos: [], problem: 'denied' };
    }
    const open = camera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await open({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      ...(square && { allowsEditing: true, aspect: [1, 1] }),
    });
    return await preparePhotos(assets ?? [], wish);
  } catch (error) {
    if (isRefusal(error)) return { photos: [], problem: 'denied' };
    return { photos: [], problem: camera ? 'unavailable' : 'unreadable' };
  }
}

/** Android may end the app while the camera is open. It hands over the outcome once, afterwards. */
export async function interruptedChoice(): Promise<Asset[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return (result && 'assets' in result && result.assets) || [];
}
