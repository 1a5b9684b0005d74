import { randomUUID } from 'expo-crypto';
import { createStore, delMany, entries, set, type UseStore } from 'idb-keyval';

const uris = new Map<string, string>();
/** By address. Leaving the page aborts a fetch, which would pass for a missing file. */
const blobs = new Map<string, Blob>();

function hold(name: string, photo: Blob): void {
  const uri = URL.createObjectURL(photo);
  uris.set(name, uri);
  blobs.set(uri, photo);
}

function folderOf(accountId: string): UseStore {
  return createStore(`unsent.${accountId}`, 'photos');
}

export async function uploadSource(uri: string): Promise<Blob> {
  return blobs.get(uri) ?? (await fetch(uri)).blob();
}

export async function keepPhoto(accountId: string, uri: string): Promise<string> {
  const name = randomUUID();
  const photo = await uploadSource(uri);
  await set(name, photo, folderOf(accountId));
  hold(name, photo);
  return name;
}

export function keptPhotoUri(_accountId: string, name: string): string {
  return uris.get(name) ?? `blob:${name}`;
}

export async function dropPhotos(accountId: string, names: string[]): Promise<void> {
  for (const name of names) {
    const uri = keptPhotoUri(accountId, name);
    URL.revokeObjectURL(uri);
    blobs.delete(uri);
    uris.delete(name);
  }
  await delMany(names, folderOf(accountId));
}

export async function openPhotos(accountId: string): Promise<string[]> {
  const photos = await entries<string, Blob>(folderOf(accountId));
  for (const [name, photo] of photos) {
    if (!uris.has(name)) hold(name, photo);
  }
  return photos.map(([name]) => name);
}
