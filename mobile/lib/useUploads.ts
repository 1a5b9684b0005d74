import type { MediaPurpose } from '@food/core';
import { useRef, useState } from 'react';
import { ApiError, type LocalFile } from '@/lib/api';
import { uploadAll, type UploadState } from '@/lib/api/uploadAll';

/** One that the server holds already has its `path`. */
export type FormFile = LocalFile & { path?: string };

interface Uploads {
  /** Resolves to the paths for a record, or to `null` with `error` set. */
  send: (files: FormFile[]) => Promise<string[] | null>;
  /** For each file, from 0 to 1, while they are being sent. */
  progress: number[] | undefined;
  error: string | undefined;
  /** For when the server no longer knows what was sent. */
  forget: () => void;
  clearError: () => void;
}

/** A form's files. Each travels once, however often the form is refused. */
export function useUploads(purpose: MediaPurpose): Uploads {
  const sent = useRef(new Map<string, UploadState>());
  const [progress, setProgress] = useState<number[]>();
  const [error, setError] = useState<string>();

  const sendEach = (files: FormFile[]): Promise<string[]> =>
    uploadAll(
      files.map(({ uri, path }) => ({ uri, mediaPath: path, ...sent.current.get(uri) })),
      purpose,
      {
        onState: ({ uri }, state) => void sent.current.set(uri, state),
        onProgress: (_, fraction, index) =>
          setProgress([...files.slice(0, index).map(() => 1), fraction]),
      },
    );

  const send: Uploads['send'] = async (files) => {
    setError(undefined);
    const paths = await sendEach(files).catch((cause: unknown) => {
      if (!(cause instanceof ApiError)) throw cause;
      setError(cause.message);
      return null;
    });
    setProgress(undefined);
    return paths;
  };
  return {
    send,
    progress,
    error,
    forget: () => sent.current.clear(),
    clearError: () => setError(undefined),
  };
}
