import { creditFor, pathOf, type Route } from '@food/core';
import { useMemo } from 'react';
import { keptPhotoUri } from '@/lib/storage/photos';
import { useMe } from '@/stores/session';
import { useUnsent, type QueuedItem, type QueuedKind } from './store';

export interface PendingItem {
  id: string;
  kind: QueuedKind;
  title: string;
  method: Route['method'];
  /** With its parameters filled in. */
  path: string;
  body: unknown;
  photos: { uri: string; progress: number }[];
}

function pathOfItem({ endpoint, input }: QueuedItem): string {
  return pathOf(endpoint as Route, input.params);
}

/** What waits to be sent, oldest first. */
export function usePending(kind?: QueuedKind): PendingItem[] {
  const accountId = useMe().id;
  const queue = useUnsent((unsent) => unsent.queue);
  const progress = useUnsent((unsent) => unsent.progress);
  return useMemo(
    () =>
      queue
        .filter((item) => !item.refusal && item.kind === (kind ?? item.kind))
        .map((item) => ({
          id: item.id,
          kind: item.kind,
          title: item.title,
          method: item.endpoint.method,
          path: pathOfItem(item),
          body: item.input.body,
          photos: item.photos.map(({ name, mediaPath }) => ({
            uri: keptPhotoUri(accountId, name),
            progress: mediaPath ? 1 : (progress[name] ?? 0),
          })),
        })),
    [accountId, queue, progress, kind],
  );
}

function pendingPoints(queue: QueuedItem[], earnedToday: number): number {
  const earning = new Map<string, number>();
  const total = (): number => [...earning.values()].reduce((sum, points) => sum + points, 0);
  for (const item of queue.filter(({ refusal }) => !refusal)) {
    // A second rating or review of one target replaces the first.
    const subject = item.endpoint.method === 'POST' ? item.id : pathOfItem(item);
    if (item.endpoint.method === 'DELETE') earning.delete(subject);
    else if (item.earns && !earning.has(subject)) {
      earning.set(subject, creditFor(item.kind, earnedToday + total()).points);
    }
  }
  return total();
}

/** What the waiting items should earn, under today's cap. */
export function usePendingPoints(): number {
  const { pointsToday } = useMe();
  return useUnsent(({ queue }) => pendingPoints(queue, pointsToday));
}
