import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, and iOS moves the documents folder in an update. So photos
// are copied under documents, and only their names are remembered.
function folderOf(accountId: string): Directory {
  return new Directory(Paths.document, 'unsent', accountId);
}

/** Copies a photo to durable storage, and gives its name there. */
export async function keepPhoto(accountId: string, uri: string): Promise<string> {
  const folder = folderOf(accountId);
  folder.create({ intermediates: true, idempotent: true });
  const source = new File(uri);
  const name = randomUUID() + source.extension;
  await source.copy(new File(folder, name));
  return name;
}

export function keptPhotoUri(accountId: string, name: string): string {
  return new File(folderOf(accountId), name).uri;
}

export async function dropPhotos(accountId: string, names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(folderOf(accountId), name);
    if (file.exists) file.delete();
  }
}

/** Makes an account's photos ready for `keptPhotoUri`, and gives their names. */
export async function openPhotos(accountId: string): Promise<string[]> {
  const folder = folderOf(accountId);
  return folder.exists ? folder.list().map((file) => file.name) : [];
}

/** What tus-js-client reads: under React Native it takes an address and opens the file itself. */
export async function uploadSource(uri: string): Promise<Blob> {
  return { uri } as unknown as Blob;
}
