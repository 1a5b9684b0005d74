import { create } from 'zustand';
import { reportCrash } from '@/lib/crash';
import { dropPhotos, openPhotos } from '@/lib/storage/photos';
import { eraseSaved, readUnsent, saveUnsent, storageKey, withSetAside } from './saved';
import type { QueuedItem, Unsent } from './schema';

interface UnsentState extends Unsent {
  accountId: string | null;
  /** The uploaded fraction of each photo, by name. */
  progress: Record<string, number>;
}

const NOTHING: UnsentState = { accountId: null, drafts: {}, queue: [], progress: {} };

export const useUnsent = create<UnsentState>(() => NOTHING);

function photoNames({ drafts, queue }: Unsent): string[] {
  return [
    ...Object.values(drafts).flatMap((draft) => draft.photos),
    ...queue.flatMap((item) => item.photos.map((photo) => photo.name)),
  ];
}

function dropUnused(accountId: string, names: string[], unsent: Unsent): void {
  const used = photoNames(unsent);
  const unused = names.filter((name) => !used.includes(name));
  if (unused.length > 0) dropPhotos(accountId, unused).catch(reportCrash);
}

export async function openUnsent(accountId: string): Promise<void> {
  if (useUnsent.getState().accountId === accountId) return;
  const [saved, names] = await Promise.all([readUnsent(accountId), openPhotos(accountId)]);
  const { unsent, complete } = await withSetAside(accountId, saved);
  useUnsent.setState({ ...NOTHING, ...unsent, accountId });
  if (complete) dropUnused(accountId, names, unsent);
}

/** Takes over what another browser tab saved, so that the next save here does not undo it. */
export async function rereadUnsent(changedKey: string): Promise<void> {
  const { accountId } = useUnsent.getState();
  if (!accountId || changedKey !== storageKey(accountId)) return;
  await openPhotos(accountId);
  const saved = await readUnsent(accountId);
  if (useUnsent.getState().accountId === accountId) useUnsent.setState(saved);
}

export function closeUnsent(): void {
  useUnsent.setState(NOTHING);
}

export async function eraseUnsent(accountId: string): Promise<void> {
  await eraseSaved(accountId);
  await dropPhotos(accountId, await openPhotos(accountId));
}

function returnRefused(unsent: Unsent): Unsent {
  const drafts = { ...unsent.drafts };
  const queue = unsent.queue.filter(({ draft, photos, refusal, action, title, about }) => {
    if (!refusal || !draft || drafts[draft.key]) return true;
    drafts[draft.key] = {
      value: draft.value,
      photos: photos.map(({ name }) => name),
      refusal,
      returned: { action, title, about },
    };
    return false;
  });
  return { drafts, queue: queue.length === unsent.queue.length ? unsent.queue : queue };
}

/** Shows a change at once and resolves when it is on disk. Does nothing once the account has left. */
export async function changeUnsent(
  accountId: string,
  change: (unsent: Unsent) => Partial<Unsent>,
): Promise<void> {
  const before = useUnsent.getState();
  if (before.accountId !== accountId) return;
  const after = returnRefused({ ...before, ...change(before) });
  useUnsent.setState(after);
  await saveUnsent(accountId, after);
  dropUnused(accountId, photoNames(before), after);
}

export function changeItem(
  accountId: string,
  id: string,
  change: (item: QueuedItem) => Partial<QueuedItem>,
): Promise<void> {
  return changeUnsent(accountId, ({ queue }) => ({
    queue: queue.map((item) => (item.id === id ? { ...item, ...change(item) } : item)),
  }));
}

export function removeItem(accountId: string, id: string): Promise<void> {
  return changeUnsent(accountId, ({ queue }) => ({
    queue: queue.filter((item) => item.id !== id),
  }));
}

export function withoutDraft({ drafts }: Unsent, key: string | undefined): Unsent['drafts'] {
  return Object.fromEntries(Object.entries(drafts).filter(([other]) => other !== key));
}
