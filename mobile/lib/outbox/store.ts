import { create } from 'zustand';
import { reportCrash } from '@/lib/crash';
import { readJson, saveJson } from '@/lib/storage/json';
import { dropPhotos, openPhotos } from '@/lib/storage/photos';
import { migrate } from './migrate';
import { VERSION, type QueuedItem, type Unsent } from './schema';

interface UnsentState extends Unsent {
  accountId: string | null;
  /** The uploaded fraction of each photo, by name. */
  progress: Record<string, number>;
}

const NOTHING: UnsentState = { accountId: null, drafts: {}, queue: [], progress: {} };

export const useUnsent = create<UnsentState>(() => NOTHING);

const storageKey = (accountId: string): string => `unsent.${accountId}`;
const setAsideKey = (accountId: string): string => `unsent.${accountId}.unreadable`;

/** What cannot be read, as after going back to an older app, is kept aside and never written over. */
async function readUnsent(accountId: string): Promise<Unsent> {
  const stored = await readJson<object>(storageKey(accountId));
  try {
    if (stored) return migrate(stored);
  } catch (error) {
    reportCrash(error);
    await saveJson(setAsideKey(accountId), stored);
  }
  return { drafts: {}, queue: [] };
}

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
  const setAside = await readJson(setAsideKey(accountId));
  useUnsent.setState({ ...NOTHING, ...saved, accountId });
  if (!setAside) dropUnused(accountId, names, saved);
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
  await saveJson(storageKey(accountId), null);
  await saveJson(setAsideKey(accountId), null);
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
  await saveJson(storageKey(accountId), { version: VERSION, ...after });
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
