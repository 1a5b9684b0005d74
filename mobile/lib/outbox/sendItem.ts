import { refreshRoute } from '@/lib/api/cache';
import { ApiError, signedOut } from '@/lib/api/error';
import { updateCopies } from '@/lib/api/updateCopies';
import { uploadAll } from '@/lib/api/uploadAll';
import { deliver } from '@/lib/api/writes';
import { keptPhotoUri } from '@/lib/storage/photos';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { ACTIONS, type Action } from './actions';
import type { QueuedItem } from './schema';
import { changeItem, useUnsent } from './store';

/** Stops an item that was discarded meanwhile, or whose account has left. */
function checkStillWanted(accountId: string, id: string): void {
  const queued = useUnsent.getState().queue.some((item) => item.id === id);
  if (!queued || useSession.getState().me?.id !== accountId) throw signedOut();
}

function uploadPhotos(accountId: string, { id, photos }: QueuedItem): Promise<string[]> {
  const files = photos.map((photo) => ({ ...photo, uri: keptPhotoUri(accountId, photo.name) }));
  return uploadAll(files, 'photo', {
    retry: false,
    onState: async ({ name }, state) => {
      await changeItem(accountId, id, (item) => ({
        photos: item.photos.map((photo) => (photo.name === name ? { ...photo, ...state } : photo)),
      }));
      if (state.mediaPath) checkStillWanted(accountId, id);
    },
    onProgress: ({ name }, fraction) =>
      useUnsent.setState(({ progress }) => ({ progress: { ...progress, [name]: fraction } })),
  });
}

function bodyWithPaths({ input: { body }, photos }: QueuedItem, paths: string[]): unknown {
  if (photos.length === 0) return body;
  const pathOf = new Map(photos.map(({ name }, index) => [name, paths[index]]));
  return JSON.parse(JSON.stringify(body), (field, value: unknown) =>
    field === 'photoPaths' ? (value as string[]).map((name) => pathOf.get(name) ?? name) : value,
  );
}

/** One try at an item: the photos that the server lacks, then the write itself. */
export async function sendItem(accountId: string, item: QueuedItem): Promise<unknown> {
  const { id, action, input, photos } = item;
  const body = bodyWithPaths(item, await uploadPhotos(accountId, item));
  // The key and the body are on disk before they leave, so that a repeat after a crash is the same.
  await changeItem(accountId, id, ({ mayBeSent }) => ({
    mayBeSent: mayBeSent === true || useConnection.getState().network,
  }));
  checkStillWanted(accountId, id);
  const { route, changes }: Action = ACTIONS[action];
  const options = { idempotencyKey: id, retry: false, refresh: changes ? 'later' : 'now' } as const;
  try {
    const answer = await deliver(route, { ...input, body }, options);
    // Screens show the item from the queue until their reads do.
    if (changes && useSession.getState().me?.id === accountId) {
      updateCopies(route, answer);
      await Promise.all(changes.map(refreshRoute));
    }
    return answer;
  } catch (error) {
    const expired = error instanceof ApiError && 'photoPaths' in error.fields;
    if (!expired || !photos.some((photo) => photo.mediaPath)) throw error;
    // The server clears photos that no record took in time.
    const unsent = photos.map(({ name }) => ({ name }));
    await changeItem(accountId, id, () => ({ photos: unsent }));
    return sendItem(accountId, { ...item, photos: unsent });
  }
}
