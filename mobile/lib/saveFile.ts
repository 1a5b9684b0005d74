import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function folder(): Directory {
  return new Directory(Paths.cache, 'saved');
}

/** The chosen app may read a file long after the sheet has closed, so it stays until sign-out. */
export async function eraseSavedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}

/** Hands a file to the share sheet, from which it is saved or opened in another app. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** The same for a file on the server, which may be too large to hold in memory. */
export async function saveDownload(
  name: string,
  mimeType: string,
  url: string,
  headers: Record<string, string>,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
