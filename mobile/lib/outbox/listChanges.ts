import type { EntryChanges } from '@food/core';
import { useMemo } from 'react';
import { isWaiting, type QueuedItem } from './schema';
import { useUnsent } from './store';

/** What an entry will be once the queue is sent. */
export interface WaitingEntry {
  /** A venue's id, or an entry's own. */
  mark: string;
  name: string;
  saved: boolean;
  note: string | undefined;
}

function changesTo(queue: QueuedItem[], listId: string): Map<string, WaitingEntry> {
  const changes = new Map<string, WaitingEntry>();
  for (const { action, title, input } of queue.filter(isWaiting)) {
    const saved = action === 'saveEntry';
    if (!(saved || action === 'removeEntry') || input.params?.id !== listId) continue;
    const mark = String(input.params.venueId);
    const note = (input.body as EntryChanges | undefined)?.note ?? changes.get(mark)?.note;
    changes.set(mark, { mark, name: title, saved, note });
  }
  return changes;
}

export function useWaitingEntries(listId: string): Map<string, WaitingEntry> {
  const queue = useUnsent((unsent) => unsent.queue);
  return useMemo(() => changesTo(queue, listId), [queue, listId]);
}

/** Whether a venue is on a list, counting what waits to be sent. */
export function isOnList(
  listId: string,
  venueId: string,
  stored: boolean,
  { queue }: { queue: QueuedItem[] } = useUnsent.getState(),
): boolean {
  return changesTo(queue, listId).get(venueId)?.saved ?? stored;
}

export function useOnList(listId: string, venueId: string, stored: boolean): boolean {
  return useUnsent((unsent) => isOnList(listId, venueId, stored, unsent));
}
