import type { MediaPurpose } from '@food/core';
import { useRef, useState } from 'react';
import { ApiError, uploadFile, type LocalFile } from '@/lib/api';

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
  const sent = useRef(new Map<string, string>());
  const [progress, setProgress] = useState<number[]>();
  const [error, setError] = useState<string>();

  const sendEach = async (files: FormFile[]): Promise<string[]> => {
    const paths: string[] = [];
    for (const file of files) {
      const report = (fraction: number): void => setProgress([...paths.map(() => 1), fraction]);
      report(0);
      const known = file.path ?? sent.current.get(file.uri);
      const path = known ?? (await uploadFile(file, purpose, report));
      sent.current.set(file.uri, path);
      paths.push(path);
    }
    return paths;
  };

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
