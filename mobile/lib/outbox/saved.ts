import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';
import { readJson, saveJson } from '@/lib/storage/json';
import { showToast } from '@/stores/toast';
import { piecesOf, readPiece } from './migrate';
import { VERSION, type Unsent } from './schema';

export const storageKey = (accountId: string): string => `unsent.${accountId}`;
const setAsideKey = (accountId: string): string => `unsent.${accountId}.unreadable`;

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export function saveUnsent(accountId: string, { drafts, queue }: Unsent): Promise<void> {
  return saveJson(storageKey(accountId), { version: VERSION, drafts, queue });
}

async function readSetAside(accountId: string): Promise<unknown[]> {
  return (await readJson<unknown[]>(setAsideKey(accountId))) ?? [];
}

/** What cannot be read, as after going back to an older app, is kept aside and never written over. */
export async function readUnsent(accountId: string): Promise<Unsent> {
  const stored = await readJson<object>(storageKey(accountId));
  const setAside = await readSetAside(accountId);
  const unsent: Unsent = { drafts: {}, queue: [] };
  const unreadable = [];
  for (const piece of stored ? piecesOf(stored) : []) {
    const read = readPiece(piece);
    Object.assign(unsent.drafts, read?.drafts);
    unsent.queue.push(...(read?.queue ?? []));
    if (!read && !setAside.some((other) => isSame(other, piece))) unreadable.push(piece);
  }
  if (unreadable.length > 0) {
    reportCrash(new Error('Stored drafts could not be read.'));
    await saveJson(setAsideKey(accountId), [...setAside, ...unreadable]);
    showToast(t('offline.errors.setAside'));
  }
  return unsent;
}

/**
 * Brings back what was set aside and can be read now. A draft waits until its form is empty, and
 * an item for Retry, since it could undo a later write. `complete` says that nothing is left aside.
 */
export async function withSetAside(
  accountId: string,
  saved: Unsent,
): Promise<{ unsent: Unsent; complete: boolean }> {
  const setAside = await readSetAside(accountId);
  const unsent = { drafts: { ...saved.drafts }, queue: [...saved.queue] };
  const left = setAside.filter((piece) => {
    const read = readPiece(piece);
    const isTaken = ([key, draft]: [string, unknown]): boolean =>
      key in unsent.drafts && !isSame(unsent.drafts[key], draft);
    if (!read || Object.entries(read.drafts).some(isTaken)) return true;
    Object.assign(unsent.drafts, read.drafts);
    const items = read.queue.filter(({ id }) => !unsent.queue.some((other) => other.id === id));
    unsent.queue.push(...items.map((item) => ({ ...item, failure: t('offline.errors.restored') })));
    return false;
  });
  if (left.length < setAside.length) {
    await saveUnsent(accountId, unsent);
    await saveJson(setAsideKey(accountId), left.length > 0 ? left : null);
  }
  return { unsent, complete: left.length === 0 };
}

export async function eraseSaved(accountId: string): Promise<void> {
  await saveJson(storageKey(accountId), null);
  await saveJson(setAsideKey(accountId), null);
}
