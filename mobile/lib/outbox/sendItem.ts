import { ApiError, signedOut } from '@/lib/api/error';
import { uploadFile } from '@/lib/api/upload';
import { deliver } from '@/lib/api/writes';
import { reportCrash } from '@/lib/crash';
import { keptPhotoUri } from '@/lib/storage/photos';
import { useSession } from '@/stores/session';
import { changeItem, useUnsent, type QueuedItem, type QueuedPhoto } from './store';

/** Stops an item that was discarded meanwhile, or whose account has left. */
function checkStillWanted(accountId: string, id: string): void {
  const queued = useUnsent.getState().queue.some((item) => item.id === id);
  if (!queued || useSession.getState().me?.id !== accountId) throw signedOut();
}

async function uploadPhoto(accountId: string, id: string, photo: QueuedPhoto): Promise<string> {
  const { name, uploadId } = photo;
  const save = (known: Partial<QueuedPhoto>): Promise<void> =>
    changeItem(accountId, id, ({ photos }) => ({
      photos: photos.map((other) => (other.name === name ? { ...other, ...known } : other)),
    }));
  const showProgress = (fraction: number): void =>
    useUnsent.setState(({ progress }) => ({ progress: { ...progress, [name]: fraction } }));

  checkStillWanted(accountId, id);
  const mediaPath = await uploadFile(
    { uri: keptPhotoUri(accountId, name) },
    'photo',
    showProgress,
    {
      uploadId,
      onCreated: (created) => void save({ uploadId: created }).catch(reportCrash),
      retry: false,
    },
  );
  await save({ mediaPath });
  return mediaPath;
}

/** One try at an item: the photos that the server lacks, then the write itself. */
export async function sendItem(accountId: string, item: QueuedItem): Promise<unknown> {
  const { id, endpoint, input, photos } = item;
  const photoPaths: string[] = [];
  for (const photo of photos) {
    photoPaths.push(photo.mediaPath ?? (await uploadPhoto(accountId, id, photo)));
  }
  // The key and the body are on disk before they leave, so that a repeat after a crash is the same.
  await changeItem(accountId, id, () => ({}));
  checkStillWanted(accountId, id);
  const body = photos.length > 0 ? { ...(input.body as object), photoPaths } : input.body;
  try {
    return await deliver(endpoint, { ...input, body }, { idempotencyKey: id, retry: false });
  } catch (error) {
    const expired = error instanceof ApiError && 'photoPaths' in error.fields;
    if (!expired || !photos.some((photo) => photo.mediaPath)) throw error;
    // The server clears photos that no record took in time.
    const unsent = photos.map(({ name }) => ({ name }));
    await changeItem(accountId, id, () => ({ photos: unsent }));
    return sendItem(accountId, { ...item, photos: unsent });
  }
}
