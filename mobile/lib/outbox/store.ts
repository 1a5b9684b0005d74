import type { PointKind } from '@food/core';
import { create } from 'zustand';
import type { Endpoint } from '@/lib/api/attempt';
import type { Input } from '@/lib/api/client';
import { reportCrash } from '@/lib/crash';
import { readJson, saveJson } from '@/lib/storage/json';
import { dropPhotos, openPhotos } from '@/lib/storage/photos';

export type QueuedKind = Extract<PointKind, 'post' | 'review' | 'rating'>;

export interface Refusal {
  message: string;
  fields: Record<string, string>;
}

/** Where a draft was written, so that the diner can be led back to it. */
export interface Origin {
  name: string;
  params?: object;
}

export interface SavedDraft {
  value: object;
  /** Names in durable storage. */
  photos: string[];
  refusal?: Refusal;
  /** Set on a draft that came back from the queue. */
  returned?: Pick<QueuedItem, 'kind' | 'title' | 'origin'>;
}

export interface QueuedPhoto {
  name: string;
  uploadId?: string;
  mediaPath?: string;
}

export interface QueuedItem {
  /** Also its idempotency key. */
  id: string;
  kind: QueuedKind;
  title: string;
  earns: boolean;
  endpoint: Endpoint;
  input: Input;
  photos: QueuedPhoto[];
  /** The draft that it was, and becomes again if it is refused. */
  draft?: { key: string; value: object };
  origin?: Origin;
  /** A refused item stays, unsent, while it has no empty draft to return to. */
  refusal?: Refusal;
}

/** Saved as one value, so that an item is never both a draft and queued, or neither. */
interface Unsent {
  drafts: Record<string, SavedDraft>;
  queue: QueuedItem[];
}

interface UnsentState extends Unsent {
  accountId: string | null;
  /** The uploaded fraction of each photo, by name. */
  progress: Record<string, number>;
}

const NOTHING: UnsentState = { accountId: null, drafts: {}, queue: [], progress: {} };

export const useUnsent = create<UnsentState>(() => NOTHING);

const storageKey = (accountId: string): string => `unsent.${accountId}`;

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
  const [saved, names] = await Promise.all([
    readJson<Unsent>(storageKey(accountId)),
    openPhotos(accountId),
  ]);
  useUnsent.setState({ ...NOTHING, ...saved, accountId });
  dropUnused(accountId, names, useUnsent.getState());
}

/** Takes over what another browser tab saved, so that the next save here does not undo it. */
export async function rereadUnsent(changedKey: string): Promise<void> {
  const { accountId } = useUnsent.getState();
  if (!accountId || changedKey !== storageKey(accountId)) return;
  await openPhotos(accountId);
  const saved = await readJson<Unsent>(changedKey);
  if (useUnsent.getState().accountId === accountId) {
    useUnsent.setState({ drafts: {}, queue: [], ...saved });
  }
}

export function closeUnsent(): void {
  useUnsent.setState(NOTHING);
}

export async function eraseUnsent(accountId: string): Promise<void> {
  await saveJson(storageKey(accountId), null);
  await dropPhotos(accountId, await openPhotos(accountId));
}

function returnRefused(unsent: Unsent): Unsent {
  const drafts = { ...unsent.drafts };
  const queue = unsent.queue.filter(({ draft, photos, refusal, kind, title, origin }) => {
    if (!refusal || !draft || drafts[draft.key]) return true;
    drafts[draft.key] = {
      value: draft.value,
      photos: photos.map(({ name }) => name),
      refusal,
      returned: { kind, title, origin },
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
  await saveJson(storageKey(accountId), after);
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
