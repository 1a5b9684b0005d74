import { CommonActions } from '@react-navigation/native';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { backoffMs } from '@/lib/api/attempt';
import { ApiError, noAnswer } from '@/lib/api/error';
import { reportCrash } from '@/lib/crash';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { sendItem } from './sendItem';
import { changeItem, removeItem, useUnsent, type Origin, type QueuedItem } from './store';

export type Outcome<Answer = unknown> =
  | { status: 'sent'; answer: Answer }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError };

/** The screens that wait to hear about an item, by its id. */
export const listeners = new Map<string, (outcome: Outcome) => void>();

let sending = false;
let failures = 0;
let nextTry: ReturnType<typeof setTimeout> | undefined;
/** The end of the server's Retry-After, which not even a reconnection cuts short. */
let notBefore = 0;

export function reopen({ name, params }: Origin): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

function announceRefusal({ kind, title, origin }: QueuedItem, message: string): void {
  const action = origin && { label: t('common.edit'), onPress: (): void => reopen(origin) };
  showToast(t(`offline.refused.${kind}`, { title, message }), action);
}

async function refuse(accountId: string, item: QueuedItem, error: ApiError): Promise<void> {
  const { message, fields } = error;
  const listener = listeners.get(item.id);
  listeners.delete(item.id);
  if (listener && !item.draft) await removeItem(accountId, item.id);
  else await changeItem(accountId, item.id, () => ({ refusal: { message, fields } }));
  if (listener) listener({ status: 'refused', error });
  else announceRefusal(item, message);
}

async function settle(accountId: string, item: QueuedItem): Promise<void> {
  try {
    const answer = await sendItem(accountId, item);
    await removeItem(accountId, item.id);
    listeners.get(item.id)?.({ status: 'sent', answer });
  } catch (error) {
    if (!(error instanceof ApiError) || error.temporary) throw error;
    // After a 401 the item stays on disk for its account.
    if (error.status === 401) return;
    // The server keeps keys of successes only: another tab sent this item, with uploads of its own.
    if ('idempotencyKey' in error.fields) await removeItem(accountId, item.id);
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
      const item = queue.find(({ refusal }) => !refusal);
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

export function stopSending(): void {
  clearTimeout(nextTry);
  failures = 0;
  notBefore = 0;
}
