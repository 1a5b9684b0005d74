import { mediaUrl } from '@/lib/api';
import type { FormFile } from '@/lib/useUploads';

/** A photo that the server holds, in the form that `PhotoPicker` and `useUploads` take. */
export function storedPhoto(path: string): FormFile {
  return { uri: mediaUrl(path, 'thumb'), path };
}
