import type { Route } from '@food/core';
import { QueryClient, type Query } from '@tanstack/react-query';
import { useSession } from '@/stores/session';
import type { Input } from './client';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The client retries, and knows when the phone is offline.
    queries: { retry: false, networkMode: 'always', staleTime: 30_000, gcTime: 24 * 3_600_000 },
  },
});

export type ReadKey = readonly [viewer: string, path: string, input: Input, shape: 'one' | 'pages'];

/** Every percentage depends on who looks and on their taste, so answers are filed under both. */
export function viewerOf({ me } = useSession.getState()): string {
  return JSON.stringify([me?.id, me?.taste]);
}

export function keyOf(read: Query): ReadKey {
  return read.queryKey as ReadKey;
}

/** The viewer's cached answers, newest first; of one route where it is given. */
export function cachedReads(route?: Pick<Route, 'path'>): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: route ? [viewerOf(), route.path] : [viewerOf()] })
    .filter((read) => read.state.data !== undefined)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
}

export type RefreshTime = 'now' | 'later';

/** The reads fetched since `trackFetches`. The server may have answered one before a write landed. */
const fetchedDuringWrite = new Set<unknown>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'fetch')
    fetchedDuringWrite.add(event.query);
  if (event.type === 'removed') fetchedDuringWrite.delete(event.query);
});

/** Call it when an optimistic write starts, so that `refreshReads` can repeat what raced with it. */
export function trackFetches(): void {
  fetchedDuringWrite.clear();
}

/**
 * The one rule after a write: every answer is stale. Only the screen in front watches its reads, so
 * it alone refetches now, and the others do when they come to the front.
 */
export async function refreshReads(when: RefreshTime = 'now'): Promise<void> {
  // A read that started before the write was stored may bring the state before it.
  const raced = queryClient.getQueryCache().findAll({
    predicate: (read) => read.state.fetchStatus === 'fetching' || fetchedDuringWrite.has(read),
  });
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (read) => when === 'now' || raced.includes(read),
  });
}

/** For a change that someone else made. */
export function refreshRoute(route: Route): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [viewerOf(), route.path] });
}

/** Refetches what the screen in front shows and was fetched before `time`. */
export function refreshReadsOlderThan(time: number): Promise<void> {
  return queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({ state }) => Math.max(state.dataUpdatedAt, state.errorUpdatedAt) < time,
    },
    { cancelRefetch: false },
  );
}

/** Refetches what the screen in front shows and is no longer fresh. */
export function refreshStaleReads(): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: (read) => read.isStale() || read.state.status === 'error' },
    { cancelRefetch: false },
  );
}
