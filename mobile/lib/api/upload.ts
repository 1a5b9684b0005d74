import { api, type MediaPurpose } from '@food/core';
import { randomUUID } from 'expo-crypto';
import type { DetailedError } from 'tus-js-client';
import { t } from '@/lib/i18n';
import { uploadSource } from '@/lib/storage/photos';
import { apiUrl } from './address';
import { attempt, authHeaders, TIMEOUT_MS } from './attempt';
import { call } from './client';
import { ApiError, noAnswer, refusalOf } from './error';

const CHUNK_BYTES = 512 * 1024;
const UPLOADS = { method: 'POST', path: '/uploads' } as const;

export interface LocalFile {
  uri: string;
}

interface Resumable {
  /** An upload that an earlier try began. */
  uploadId?: string;
  onCreated?: (uploadId: string) => void;
  retry?: boolean;
}

function unreadable(): ApiError {
  return new ApiError(422, { code: 'file_missing', message: t('offline.errors.fileMissing') });
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function failureOf(error: Error): ApiError {
  const { originalRequest, originalResponse: response } = error as Partial<DetailedError>;
  if (!originalRequest) return unreadable();
  const status = response?.getStatus() ?? 0;
  // 409 means that the server holds more or fewer bytes than we thought: the next try asks it.
  if (!response || status < 400 || status === 409) return noAnswer();
  return refusalOf(status, parsed(response.getBody()), response.getHeader('Retry-After'));
}

/** No first screen needs it, so a browser fetches it later. */
export const loadUploader = (): Promise<typeof import('tus-js-client')> => import('tus-js-client');

/** Sends the bytes that the server lacks, and gives the upload's id. */
async function sendChunks(
  source: Blob,
  uploadId: string | undefined,
  onCreated: (uploadId: string) => void,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { Upload } = await loadUploader().catch(() => Promise.reject(noAnswer()));
  let stall: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    const currentId = (): string => upload.url?.split('/').pop() ?? '';
    // A large file may take long, so the time-out counts from the last sign of life.
    const watchForStall = (): void => {
      clearTimeout(stall);
      stall = setTimeout(() => {
        void upload.abort();
        reject(noAnswer());
      }, TIMEOUT_MS);
    };
    const upload = new Upload(source, {
      // Given both, tus would start over after any error, also one that passes.
      ...(uploadId
        ? { uploadUrl: apiUrl(`${UPLOADS.path}/${uploadId}`) }
        : { endpoint: apiUrl(UPLOADS.path) }),
      headers: authHeaders(),
      chunkSize: CHUNK_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      onUploadUrlAvailable: () => onCreated(currentId()),
      onProgress: (sent, total) => {
        watchForStall();
        onProgress?.(total > 0 ? sent / total : 1);
      },
      onSuccess: () => resolve(currentId()),
      onError: (error) => reject(failureOf(error)),
    });
    watchForStall();
    upload.start();
  }).finally(() => clearTimeout(stall));
}

function hasExpired(error: unknown): boolean {
  return error instanceof ApiError && [404, 410].includes(error.status);
}

/** Uploads a file in resumable chunks, and gives the path that a record can carry. */
export async function uploadFile(
  file: LocalFile,
  purpose: MediaPurpose,
  onProgress?: (fraction: number) => void,
  { uploadId: earlierId, onCreated, retry }: Resumable = {},
): Promise<string> {
  const source = await uploadSource(file.uri).catch(() => Promise.reject(unreadable()));
  let knownId = earlierId;
  const remember = (uploadId: string): void => {
    knownId = uploadId;
    onCreated?.(uploadId);
  };
  try {
    const uploadId = await attempt(
      UPLOADS,
      () => sendChunks(source, knownId, remember, onProgress),
      { retry },
    );
    const options = { idempotencyKey: randomUUID(), retry };
    return (await call(api.createMedia, { body: { uploadId, purpose } }, options)).path;
  } catch (error) {
    if (!earlierId || !hasExpired(error)) throw error;
    return uploadFile(file, purpose, onProgress, { onCreated, retry });
  }
}
