import { dehydrate, hydrate, type DehydratedState, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { readJson, saveJson } from '@/lib/storage/json';
import { useSession } from '@/stores/session';
import { cachedReads, keyOf, queryClient } from './cache';
import type { ApiError } from './error';
import { firstPages, type LoadedPages } from './reads';

const READS_PER_ROUTE = 4;
const PAGES_PER_LIST = 2;
/** Android cannot read an AsyncStorage value over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;
const MAX_AGE_MS = 30 * 24 * 3_600_000;
const SAVE_DELAY_MS = 250;

interface SavedCache {
  /** Answers that another version of the app saved may have another shape. */
  version: string | undefined;
  queries: DehydratedState['queries'];
}

const storageKey = (accountId: string): string => `cache.${accountId}`;

/** The feed and one's own profile and lists come first, then the last venues and dishes; the rest is not kept. */
function priorityOf(read: Query): number {
  const [, path, { params }] = keyOf(read);
  const { me } = useSession.getState();
  const own = params?.handle === me?.handle || params?.handle === me?.id;
  if ((read.state.error as ApiError | null)?.temporary === false) return 0;
  if (/^\/(feed\/|me\/list)/.test(path) || (path.startsWith('/users/:handle') && own)) return 2;
  return /^\/(venues|dishes)\/:id(\/reviews\/summary)?$/.test(path) ? 1 : 0;
}

function snapshot(): SavedCache {
  const all = dehydrate(queryClient, {
    shouldDehydrateQuery: (read) => read.state.data !== undefined && priorityOf(read) > 0,
  });
  const counts = new Map<string, number>();
  let room = MAX_CHARACTERS;
  const queries = cachedReads()
    .sort((a, b) => priorityOf(b) - priorityOf(a))
    .flatMap((read) => {
      const saved = all.queries.find(({ queryHash }) => queryHash === read.queryHash);
      const [, path, , shape] = keyOf(read);
      const count = counts.get(path) ?? 0;
      if (!saved || count === READS_PER_ROUTE) return [];
      const whole = read.state.data;
      const data = shape === 'pages' ? firstPages(whole as LoadedPages, PAGES_PER_LIST) : whole;
      const size = JSON.stringify(data).length;
      if (size > room) return [];
      room -= size;
      counts.set(path, count + 1);
      const settled = { status: 'success', error: null, fetchFailureReason: null } as const;
      return [{ ...saved, state: { ...saved.state, ...settled, data, isInvalidated: true } }];
    });
  return { version: Constants.expoConfig?.version, queries };
}

export async function restoreCache(accountId: string): Promise<void> {
  const saved = await readJson<SavedCache>(storageKey(accountId)).catch(() => null);
  if (!saved || saved.version !== Constants.expoConfig?.version) return;
  const oldest = Date.now() - MAX_AGE_MS;
  const queries = saved.queries.filter(({ state }) => state.dataUpdatedAt > oldest);
  hydrate(queryClient, { queries, mutations: [] });
}

export function eraseCache(accountId: string): Promise<void> {
  return saveJson(storageKey(accountId), null);
}

/** Saves the cache shortly after it changes, until the returned function is called. */
export function keepCacheSaved(onFailure: (error: unknown) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    const { me } = useSession.getState();
    if (me) saveJson(storageKey(me.id), snapshot()).catch(onFailure);
  };
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const changed = type === 'removed' || (type === 'updated' && priorityOf(query as Query) > 0);
    if (changed) timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
