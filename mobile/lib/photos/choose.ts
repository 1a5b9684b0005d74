import { fileKind, maxUploadBytes } from '@food/core';
import * as ImagePicker from 'expo-image-picker';
import { shrink } from './shrink';

export type PhotoSource = 'library' | 'camera';

export interface LocalPhoto {
  uri: string;
}

interface PhotoChoice {
  photos: LocalPhoto[];
  /** Why some or all of what was chosen is missing. */
  problem: 'denied' | 'unreadable' | 'tooMany' | 'unavailable' | null;
}

const SOURCES = {
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: ImagePicker.launchCameraAsync,
  },
} satisfies Record<PhotoSource, unknown>;

/** Browsers and old phones cannot decode HEIC. The server can, so such a photo goes as it is. */
async function prepare(uri: string, square: boolean): Promise<LocalPhoto | null> {
  try {
    return { uri: await shrink(uri, square) };
  } catch {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return fileKind(bytes) === 'image' && bytes.length <= maxUploadBytes('photo') ? { uri } : null;
  }
}

/** Opens the system's picker or camera, and gives shrunk copies in the order chosen. */
export async function choosePhotos(
  source: PhotoSource,
  { limit = 1, square = false }: { limit?: number; square?: boolean } = {},
): Promise<PhotoChoice> {
  const photos: LocalPhoto[] = [];
  try {
    if (!(await SOURCES[source].ask()).granted) return { photos, problem: 'denied' };
    const { assets } = await SOURCES[source].open({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      ...(square && { allowsEditing: true, aspect: [1, 1] }),
    });
    const chosen = (assets ?? []).slice(0, limit);
    // One at a time: a decoded photo can take hundreds of megabytes.
    for (const { uri } of chosen) {
      const photo = await prepare(uri, square);
      if (photo) photos.push(photo);
    }
    if (photos.length < chosen.length) return { photos, problem: 'unreadable' };
    return { photos, problem: assets && assets.length > limit ? 'tooMany' : null };
  } catch {
    return { photos, problem: source === 'camera' ? 'unavailable' : 'unreadable' };
  }
}
