import type { Answer, PointKind, Sent } from '@food/core';
import { randomUUID } from 'expo-crypto';
import { t } from '@/lib/i18n';
import type { Input } from '@/lib/api/client';
import { ApiError, signedOut } from '@/lib/api/error';
import { checkBody } from '@/lib/api/writes';
import { reportCrash } from '@/lib/crash';
import { showToast } from '@/stores/toast';
import { actionOf, ACTIONS, type QueuedRoute } from './actions';
import type { About, QueuedItem, SavedDraft } from './schema';
import { listeners, sendQueue, type Outcome } from './sender';
import { changeItem, changeUnsent, removeItem, useUnsent, withoutDraft } from './store';

/** How long a form waits for the server before it lets the diner go on. */
const PATIENCE_MS = 8_000;

export interface PublishOptions {
  /** Names the item to the diner: its venue or dish. */
  title: string;
  /** Where that is not what its action usually earns, as for an edit. */
  earns?: PointKind[];
  about?: About;
}

function outcomeOf(id: string): Promise<Outcome> {
  return new Promise((resolve) => {
    const finish = (outcome: Outcome): void => {
      clearTimeout(patience);
      listeners.delete(id);
      resolve(outcome);
    };
    const patience = setTimeout(() => finish({ status: 'queued' }), PATIENCE_MS);
    listeners.set(id, finish);
  });
}

/** Queues a write, with the draft that it came from, and waits a while for its answer. */
export async function enqueue(
  route: QueuedRoute,
  input: Input,
  { title, earns, about }: PublishOptions,
  draft?: SavedDraft & { key: string },
): Promise<Outcome> {
  const { accountId } = useUnsent.getState();
  if (!accountId) return { status: 'refused', error: signedOut() };
  const invalid = checkBody(route, input.body);
  if (invalid) return { status: 'refused', error: invalid };

  const action = actionOf(route);
  const item: QueuedItem = {
    id: randomUUID(),
    action,
    title,
    about,
    earns: earns ?? [...ACTIONS[action].earns],
    input,
    photos: (draft?.photos ?? []).map((name) => ({ name })),
    draft: draft && { key: draft.key, value: draft.value },
  };
  try {
    await changeUnsent(accountId, (unsent) => ({
      drafts: withoutDraft(unsent, draft?.key),
      queue: [...unsent.queue, item],
    }));
  } catch (cause) {
    reportCrash(cause);
    const refusal = { message: t('offline.errors.notSaved'), fields: {} };
    const undo = draft
      ? changeItem(accountId, item.id, () => ({ refusal }))
      : removeItem(accountId, item.id);
    undo.catch(reportCrash);
    return { status: 'refused', error: new ApiError(507, { code: 'not_saved', ...refusal }) };
  }
  const heard = outcomeOf(item.id);
  sendQueue();
  const outcome = await heard;
  if (outcome.status === 'queued') showToast(t(`offline.queued.${ACTIONS[action].kind}`));
  return outcome;
}

/** Publishes what needs no draft, such as a rating: now if it can, else when the server is back. */
export function publish<R extends QueuedRoute>(
  route: R,
  input: Sent<R>,
  options: PublishOptions,
): Promise<Outcome<Answer<R>>> {
  return enqueue(route, input, options) as Promise<Outcome<Answer<R>>>;
}
