import { backoffMs } from '@/lib/api/attempt';
import { refreshReads } from '@/lib/api/cache';
import { ApiError, noAnswer } from '@/lib/api/error';
import { reportCrash } from '@/lib/crash';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { ACTIONS } from './actions';
import { isWaiting, resourceOfItem, type QueuedItem } from './schema';
import { sendItem } from './sendItem';
import { changeItem, changeUnsent, removeItem, useUnsent } from './store';

export type Outcome<Answer = unknown> =
  | { status: 'sent'; answer: Answer }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError; photo?: string };

/** After this many tries that fail while the server is otherwise there, an item stops holding up the rest. */
const MAX_FAILED_TRIES = 4;
/** The limit on all writes lifts within a minute. A longer wait is for one kind, such as uploads. */
const LONGEST_SHARED_WAIT_MS = 60_000;

/** The screens that wait to hear about an item, by its id. */
export const listeners = new Map<string, (outcome: Outcome) => void>();

type ProblemHandler = (item: QueuedItem, error: ApiError) => void;
let problemHandler: ProblemHandler | undefined;

/** Hears of an item that was refused or has failed while no screen waited for it. */
export function onProblem(handler: ProblemHandler): () => void {
  problemHandler = handler;
  return () => (problemHandler = undefined);
}

let sending = false;
let failures = 0;
/** By an item's id: its failed tries since its photos last got further, and how far that was. */
const failedTries = new Map<string, { count: number; uploaded: number }>();
let nextTry: ReturnType<typeof setTimeout> | undefined;
/** The end of the server's Retry-After, which not even a reconnection cuts short. */
let notBefore = 0;

async function finish(accountId: string, item: QueuedItem, answer: unknown): Promise<void> {
  // Retrying an earlier, failed write of the same thing would undo this one.
  await changeUnsent(accountId, ({ queue }) => {
    const place = queue.findIndex(({ id }) => id === item.id);
    const outdated = (other: QueuedItem, index: number): boolean =>
      index < place &&
      other.failure !== undefined &&
      resourceOfItem(other) === resourceOfItem(item);
    return { queue: queue.filter((other, index) => index !== place && !outdated(other, index)) };
  });
  listeners.get(item.id)?.({ status: 'sent', answer });
}

async function refuse(accountId: string, item: QueuedItem, error: ApiError): Promise<void> {
  const { message, fields } = error;
  // Photos go in order, so the first without a path is the one that was refused.
  const latest = useUnsent.getState().queue.find(({ id }) => id === item.id);
  const photo = latest?.photos.find(({ mediaPath }) => !mediaPath)?.name;
  const listener = listeners.get(item.id);
  listeners.delete(item.id);
  if (listener && !item.draft) await removeItem(accountId, item.id);
  else await changeItem(accountId, item.id, () => ({ refusal: { message, fields, photo } }));
  if (listener) listener({ status: 'refused', error, photo });
  else problemHandler?.(item, error);
}

/** Marks the item as failed once it has got nowhere often enough. Says whether it did. */
async function giveUp(accountId: string, item: QueuedItem, error: ApiError): Promise<boolean> {
  const { progress } = useUnsent.getState();
  const uploaded = item.photos.reduce((sum, { name }) => sum + (progress[name] ?? 0), 0);
  const before = failedTries.get(item.id);
  const tries =
    before && uploaded <= before.uploaded
      ? { ...before, count: before.count + 1 }
      : { count: 1, uploaded };
  failedTries.set(item.id, tries);
  if (tries.count < MAX_FAILED_TRIES && error.retryAfterMs <= LONGEST_SHARED_WAIT_MS) return false;
  failedTries.delete(item.id);
  await changeItem(accountId, item.id, () => ({ failure: error.message }));
  problemHandler?.(item, error);
  return true;
}

/** The server keeps keys of successes only: it has this item from days ago, or from another tab. */
function arrivedEarlier({ code, fields }: ApiError): boolean {
  return code === 'already_done' || 'idempotencyKey' in fields;
}

async function settle(accountId: string, item: QueuedItem): Promise<void> {
  // Silence or a gateway's errors during an outage say nothing about the item.
  const serverWasThere = isOnline();
  try {
    await finish(accountId, item, await sendItem(accountId, item));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const itsFault = error.temporary && serverWasThere && useConnection.getState().network;
    if (itsFault && (await giveUp(accountId, item, error))) return;
    if (error.temporary) throw error;
    // After a 401 the item stays on disk for its account.
    if (error.status === 401) return;
    // The server knows something that the screen does not.
    if ([404, 409].includes(error.status)) void refreshReads();
    const alreadyDeleted = error.status === 404 && ACTIONS[item.action].route.method === 'DELETE';
    if (alreadyDeleted) await finish(accountId, item, {});
    else if (arrivedEarlier(error)) await removeItem(accountId, item.id);
    else await refuse(accountId, item, error);
  }
}

function tryAgainLater(cause: unknown): void {
  if (!(cause instanceof ApiError)) reportCrash(cause);
  const error = cause instanceof ApiError ? cause : noAnswer();
  notBefore = Date.now() + error.retryAfterMs;
  nextTry = setTimeout(sendQueue, backoffMs(++failures, error));
}

function releaseListeners(): void {
  for (const listener of listeners.values()) listener({ status: 'queued' });
}

async function drain(): Promise<void> {
  sending = true;
  try {
    for (;;) {
      const { accountId, queue } = useUnsent.getState();
      const item = queue.find(isWaiting);
      if (!item || !accountId || accountId !== useSession.getState().me?.id) break;
      await settle(accountId, item);
      failures = 0;
    }
  } catch (error) {
    tryAgainLater(error);
  }
  sending = false;
  releaseListeners();
}

/** Sends the signed-in account's items one at a time, oldest first, until one has to wait. */
export function sendQueue(): void {
  if (sending) return;
  clearTimeout(nextTry);
  if (Date.now() < notBefore) {
    nextTry = setTimeout(sendQueue, notBefore - Date.now());
    releaseListeners();
    return;
  }
  void drain();
}

export function retryItem(accountId: string, id: string): void {
  changeItem(accountId, id, () => ({ failure: undefined })).then(sendQueue, reportCrash);
}

export function discardItem(accountId: string, id: string): void {
  removeItem(accountId, id).then(sendQueue, reportCrash);
}

export function stopSending(): void {
  clearTimeout(nextTry);
  failures = 0;
  notBefore = 0;
  failedTries.clear();
}
