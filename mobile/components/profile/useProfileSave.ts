import { api, type Me, type ProfileChanges } from '@food/core';
import { useRef, useState } from 'react';
import { ApiError, uploadFile, write } from '@/lib/api';
import type { AvatarChoice } from './AvatarField';

export interface ProfileValues extends Pick<Me, 'handle' | 'displayName' | 'bio'> {
  avatarPath: AvatarChoice;
}

interface ProfileSave {
  /** Resolves to whether it was saved. */
  run: (before: ProfileValues, after: ProfileValues) => Promise<boolean>;
  pending: boolean;
  /** From 0 to 1 while a photo is on its way. */
  progress: number | null;
  error: ApiError | null;
}

/** Sends only what was changed, so that it cannot undo an edit from another device. */
export function useProfileSave(): ProfileSave {
  const [pending, setPending] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<ApiError | null>(null);
  // A refused handle does not make the photo travel twice.
  const sent = useRef<{ uri: string; path: string }>(null);

  const pathOf = async (avatar: AvatarChoice): Promise<string | null> => {
    if (avatar === null) return null;
    if ('path' in avatar) return avatar.path;
    if (sent.current?.uri === avatar.uri) return sent.current.path;
    setProgress(0);
    const path = await uploadFile(avatar, 'photo', setProgress);
    sent.current = { uri: avatar.uri, path };
    return path;
  };

  const send = async (before: ProfileValues, after: ProfileValues): Promise<ApiError | null> => {
    const body: ProfileChanges = {};
    for (const key of ['handle', 'displayName', 'bio'] as const) {
      if (after[key] !== before[key]) body[key] = after[key];
    }
    if (after.avatarPath !== before.avatarPath) body.avatarPath = await pathOf(after.avatarPath);
    const result = await write(api.changeProfile, { body }, { errors: 'form' });
    if (result.ok) return null;
    if (result.error.fields.avatarPath) sent.current = null;
    return result.error;
  };

  const run: ProfileSave['run'] = async (before, after) => {
    setPending(true);
    setError(null);
    const failure = await send(before, after).catch((cause: unknown) => {
      if (cause instanceof ApiError) return cause;
      throw cause;
    });
    setError(failure);
    setProgress(null);
    setPending(false);
    return failure === null;
  };
  return { run, pending, progress, error };
}
