import type { Answer, Page, Route, Sent } from '@food/core';
import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { isOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import {
  cachedReads,
  keyOf,
  queryClient,
  refreshReadsOlderThan,
  viewerOf,
  type ReadKey,
} from './cache';
import { call, request, type Input } from './client';
import type { ApiError } from './error';
import { updateCopies } from './updateCopies';

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last input's result while a new one loads. */
  keepPrevious?: boolean;
  refreshEveryMs?: number;
}

export interface Read<Data> {
  data: Data | undefined;
  /** Set only while there is no data to show. */
  error: ApiError | null;
  loading: boolean;
  /** True during a `refresh` that the diner asked for. */
  refreshing: boolean;
  refresh: () => Promise<void>;
}

export type ListRoute = Route & { response: z.ZodType<Page<unknown>> };
export type ItemOf<R extends Route> = Answer<R> extends Page<infer Item> ? Item : never;

export interface Pages<Item, First = Page<Item>> extends Read<Item[]> {
  items: Item[];
  /** For what a list's answer says besides its items. */
  firstPage: First | undefined;
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
  moreError: ApiError | null;
}

/** Unlike React Navigation's own hook, this one also works outside a screen. */
function useInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopFocus = navigation?.addListener('focus', onChange);
      const stopBlur = navigation?.addListener('blur', onChange);
      return (): void => {
        stopFocus?.();
        stopBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function withoutPosition([viewer, path, input, shape]: ReadKey): string {
  const query: Input['query'] = { ...input.query, lat: undefined, lon: undefined };
  // Where there is no signal there is often no position either, and lists turn to the home city.
  if (!isOnline() && query.cityId === useSession.getState().me?.homeCity?.id) delete query.cityId;
  return hashKey([viewer, path, { ...input, query }, shape]);
}

interface SharedOptions<Data> {
  queryKey: ReadKey;
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: number | undefined;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
  placeholderData: (previous: Data | undefined, read?: { queryKey: QueryKey }) => never | undefined;
}

function useSharedOptions<Data>(
  route: Route,
  input: Input,
  shape: ReadKey[3],
  { enabled = true, keepPrevious = false, refreshEveryMs }: ReadOptions,
): SharedOptions<Data> {
  const viewer = useSession(viewerOf);
  const allowed = useSession((session) => route.access === 'public' || session.token !== null);
  const queryKey: ReadKey = [viewer, route.path, input, shape];
  return {
    queryKey,
    enabled: enabled && allowed,
    subscribed: useInFront(),
    refetchInterval: refreshEveryMs,
    // A phone is never at the same position twice, so a read starts from its last answer elsewhere.
    initialData: () => {
      const wanted = withoutPosition(queryKey);
      const twin = cachedReads(route).find((read) => withoutPosition(keyOf(read)) === wanted);
      return twin?.state.data as Data | undefined;
    },
    initialDataUpdatedAt: 1,
    placeholderData: (previous, read) =>
      keepPrevious && read?.queryKey[0] === viewer ? (previous as never) : undefined,
  };
}

function useReadState<Data>(
  data: Data | undefined,
  error: ApiError | null,
  refetch: () => Promise<{ error: ApiError | null }>,
): Read<Data> {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    const asked = Date.now();
    const failure = (await refetch()).error;
    // A screen is made of several reads, which must not disagree after a refresh.
    if (!failure) await refreshReadsOlderThan(asked);
    setRefreshing(false);
    // The old answer stays on screen. Offline, the banner says why.
    if (failure?.temporary && data !== undefined && isOnline()) showToast(failure.message);
  };
  // A cached answer stands in for a server that is away, never for one that says "gone".
  const shown = error && !error.temporary ? undefined : data;
  return {
    data: shown,
    error: shown === undefined ? error : null,
    loading: shown === undefined && !error,
    refreshing: refreshing && shown !== undefined,
    refresh,
  };
}

async function fetchAnswer(route: Route, input: Input, signal: AbortSignal): Promise<unknown> {
  const viewer = viewerOf();
  const answer = await request(route, input, { signal });
  if (viewer === viewerOf()) updateCopies(route, answer);
  return answer;
}

export function useRead<R extends Route>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): Read<Answer<R>> {
  const { data, error, refetch } = useQuery<unknown, ApiError>({
    ...useSharedOptions<unknown>(route, input, 'one', options),
    queryFn: ({ signal }) => fetchAnswer(route, input, signal),
  });
  return useReadState(data as Answer<R> | undefined, error, refetch);
}

export function fetchRead<R extends Route>(route: R, input: Sent<R>): Promise<Answer<R>> {
  return call(route, input);
}

type Identified = { id?: string } & Partial<
  Record<'venue' | 'dish' | 'person' | 'user', { id?: string } | null>
>;

/** A list can shift between two pages, which brings an item twice. */
export function distinctItems(pages: Page<unknown>[]): unknown[] {
  const seen = new Set<string>();
  return pages
    .flatMap((page) => page.items)
    .filter((item) => {
      const { id, dish, venue, person, user } = item as Identified;
      const identity = id ?? (dish ?? venue ?? person ?? user)?.id;
      return identity === undefined || (!seen.has(identity) && Boolean(seen.add(identity)));
    });
}

export type LoadedPages = InfiniteData<Page<unknown>, string | undefined>;

export function firstPages({ pages, pageParams }: LoadedPages, count: number): LoadedPages {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

export function usePages<R extends ListRoute>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): Pages<ItemOf<R>, Answer<R>> {
  const { params, query } = input as Input;
  const shared = useSharedOptions<LoadedPages>(route, { params, query }, 'pages', options);
  const list = useInfiniteQuery<Page<unknown>, ApiError, LoadedPages, ReadKey, string | undefined>({
    ...shared,
    initialData: () => {
      const twin = shared.initialData();
      return twin && firstPages(twin, 1);
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchAnswer(route, { params, query: { ...query, cursor } }, signal) as Promise<Page<unknown>>,
  });
  const { data, error, hasNextPage, isFetchNextPageError, isFetchingNextPage } = list;
  const items = useMemo(() => data && (distinctItems(data.pages) as ItemOf<R>[]), [data]);

  const read = useReadState(items, isFetchNextPageError ? null : error, () => {
    // Whoever pulls to refresh is at the top, so the pages below need not be fetched again.
    if (isOnline()) {
      queryClient.setQueryData<LoadedPages>(shared.queryKey, (old) => old && firstPages(old, 1));
    }
    return list.refetch();
  });
  const loadMore = async (): Promise<void> => {
    if (!hasNextPage || isFetchingNextPage || list.isPlaceholderData) return;
    // A refresh that is under way brings a new cursor.
    if (queryClient.isFetching({ queryKey: shared.queryKey, exact: true }) > 0) {
      await list.refetch({ cancelRefetch: false });
    }
    await list.fetchNextPage({ cancelRefetch: false });
  };
  return {
    ...read,
    items: read.data ?? [],
    firstPage: read.data && (data?.pages[0] as Answer<R> | undefined),
    hasMore: hasNextPage,
    loadMore: () => void loadMore(),
    loadingMore: isFetchingNextPage,
    moreError: isFetchNextPageError && !isFetchingNextPage ? error : null,
  };
}
