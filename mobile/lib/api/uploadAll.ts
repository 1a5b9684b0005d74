import type { MediaPurpose } from '@food/core';
import { reportCrash } from '@/lib/crash';
import { uploadFile, type LocalFile } from './upload';

/** How far a file has come. Handed back with the file, it lets the next try go on from there. */
export interface UploadState {
  uploadId?: string;
  mediaPath?: string;
}

interface Options<File> {
  /** The next file waits for it, and does not start if it throws. */
  onState: (file: File, state: UploadState) => void | Promise<void>;
  onProgress: (file: File, fraction: number, index: number) => void;
  retry?: boolean;
}

/** Uploads, one after the other, the files that the server lacks. Gives the path of every file. */
export async function uploadAll<File extends LocalFile & UploadState>(
  files: File[],
  purpose: MediaPurpose,
  { onState, onProgress, retry }: Options<File>,
): Promise<string[]> {
  const upload = async (file: File, index: number): Promise<string> => {
    const report = (fraction: number): void => onProgress(file, fraction, index);
    report(0);
    const mediaPath = await uploadFile(file, purpose, report, {
      uploadId: file.uploadId,
      onCreated: (uploadId) => void onState(file, { uploadId })?.catch(reportCrash),
      retry,
    });
    await onState(file, { mediaPath });
    return mediaPath;
  };
  const paths: string[] = [];
  for (const [index, file] of files.entries()) {
    paths.push(file.mediaPath ?? (await upload(file, index)));
  }
  return paths;
}
