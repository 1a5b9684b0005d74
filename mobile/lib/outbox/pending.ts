import { creditFor, type PointKind } from '@food/core';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { keptPhotoUri } from '@/lib/storage/photos';
import { useMe } from '@/stores/session';
import { ACTIONS, type QueuedKind } from './actions';
import { formOpener } from './announce';
import { isWaiting, resourceOfItem, type QueuedItem, type SavedDraft } from './schema';
import { discardItem, retryItem } from './sender';
import { useUnsent } from './store';
import { discardDraft } from './useDraft';

export interface PendingItem {
  id: string;
  kind: QueuedKind;
  title: string;
  /** `failed` can be sent again as it is; `refused` has to be changed. */
  state: 'waiting' | 'failed' | 'refused';
  problem?: string;
  /** The server may hold it although no answer came. */
  mayBeSent: boolean;
  resource?: string;
  draftKey?: string;
  body?: unknown;
  photos: { uri: string; progress: number; mediaPath?: string }[];
  retry?: () => void;
  edit?: () => void;
  discard: () => void;
}

function ofItem(
  accountId: string,
  item: QueuedItem,
  progress: Record<string, number>,
): PendingItem {
  const { id, refusal, failure } = item;
  const state = isWaiting(item) ? 'waiting' : refusal ? 'refused' : 'failed';
  return {
    id,
    kind: ACTIONS[item.action].kind,
    title: item.title,
    state,
    problem: refusal?.message ?? failure,
    mayBeSent: !refusal && Boolean(item.mayBeSent),
    resource: resourceOfItem(item),
    draftKey: item.draft?.key,
    body: item.input.body,
    photos: item.photos.map(({ name, mediaPath }) => ({
      uri: keptPhotoUri(accountId, name),
      progress: mediaPath ? 1 : (progress[name] ?? 0),
      mediaPath,
    })),
    retry: state === 'failed' ? (): void => retryItem(accountId, id) : undefined,
    edit: state === 'refused' ? formOpener(item) : undefined,
    discard: () => discardItem(accountId, id),
  };
}

function ofDraft(accountId: string, key: string, draft: SavedDraft): PendingItem[] {
  const { returned, refusal, photos } = draft;
  if (!returned) return [];
  return [
    {
      id: key,
      kind: ACTIONS[returned.action].kind,
      title: returned.title,
      state: 'refused',
      problem: refusal?.message,
      mayBeSent: false,
      draftKey: key,
      photos: photos.map((name) => ({ uri: keptPhotoUri(accountId, name), progress: 0 })),
      edit: formOpener(returned),
      discard: () => discardDraft(accountId, key),
    },
  ];
}

/** What was published here and has not reached the server, oldest first. */
export function usePending(kind?: QueuedKind): PendingItem[] {
  const accountId = useMe().id;
  const queue = useUnsent((unsent) => unsent.queue);
  const progress = useUnsent((unsent) => unsent.progress);
  // Typing in another draft must not redraw the lists that show these.
  const returned = useUnsent(
    useShallow(({ drafts }) =>
      Object.fromEntries(Object.entries(drafts).filter(([, draft]) => draft.returned)),
    ),
  );
  return useMemo(
    () =>
      [
        ...Object.entries(returned).flatMap(([key, draft]) => ofDraft(accountId, key, draft)),
        ...queue.map((item) => ofItem(accountId, item, progress)),
      ].filter((item) => item.kind === (kind ?? item.kind)),
    [accountId, queue, returned, progress, kind],
  );
}

export function pointsFor(kinds: PointKind[], earnedToday: number): number {
  return kinds.reduce((total, kind) => total + creditFor(kind, earnedToday + total).points, 0);
}

function pendingPoints(queue: QueuedItem[], earnedToday: number): number {
  const earning = new Map<string, PointKind[]>();
  for (const item of queue.filter(isWaiting)) {
    // A second rating or review of one target replaces the first.
    const resource = resourceOfItem(item);
    if (ACTIONS[item.action].route.method === 'DELETE') earning.delete(resource);
    else if (!earning.get(resource)?.length) earning.set(resource, item.earns);
  }
  return pointsFor([...earning.values()].flat(), earnedToday);
}

/** What the waiting items should earn, under today's cap. */
export function usePendingPoints(): number {
  const { pointsToday } = useMe();
  return useUnsent(({ queue }) => pendingPoints(queue, pointsToday));
}

/** Today's points with those that wait. A form that is `publishing` is among them, and is not counted. */
export function usePointsSpent(publishing: boolean): number {
  const spent = useMe().pointsToday + usePendingPoints();
  const [held, setHeld] = useState(spent);
  if (!publishing && held !== spent) setHeld(spent);
  return held;
}
