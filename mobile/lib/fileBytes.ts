import { File } from 'expo-file-system';

/** The content of a file from the document picker. */
export function fileBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
