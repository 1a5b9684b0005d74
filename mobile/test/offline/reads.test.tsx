import { api, venueCard } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePages, usePreview, useRead, useRecentVenues, write } from '@/lib/api';
import { signOut, restoreSession } from '@/lib/session/account';
import { queryClient } from '@/lib/api/cache';
import { account, fakeServer, setConnected, signInAs, TestApi } from '@/test/api';
import { held, page, toast, venue, VENUE_ID } from './support';

const LISBON = { query: { lat: 38.71, lon: -9.14 } };
const like = () => act(() => write(api.likePost, { params: { id: VENUE_ID } }));
const ids = ({ current }) => current.items.map(({ id }) => id);

let server;
beforeEach(async () => {
  server = fakeServer();
  server.on(api.likePost, {});
  server.on(api.forYou, ({ query }) =>
    query.cursor ? page([venue('b'), venue('c')]) : page([venue('a'), venue('b')], 'next'),
  );
  await signInAs();
});

async function openFeed(input = LISBON, wrapper = TestApi) {
  const feed = renderHook(() => usePages(api.forYou, input), { wrapper });
  await waitFor(() => expect(feed.result.current.loading).toBe(false));
  return feed;
}

function screenOfStack() {
  const listeners = new Set();
  let focused = true;
  const navigation = {
    isFocused: () => focused,
    addListener: (_, listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  return {
    wrapper: ({ children }) => (
      <TestApi>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </TestApi>
    ),
    setFocused(value) {
      focused = value;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

const savedCache = () => AsyncStorage.getItem('cache.id-of-ana');

async function coldStart() {
  await waitFor(async () => expect(await savedCache()).toContain('Venue'));
  const saved = await savedCache();
  queryClient.clear();
  await AsyncStorage.setItem('cache.id-of-ana', saved);
  await act(restoreSession);
}

test('a card that two pages bring is shown once', async () => {
  const { result } = await openFeed();
  act(() => result.current.loadMore());
  await waitFor(() => expect(ids(result)).toEqual(['a', 'b', 'c']));
  expect(result.current.hasMore).toBe(false);
});

test('after a write, only the screen in front refetches; the one behind does on going back', async () => {
  const behind = screenOfStack();
  const { result } = await openFeed(LISBON, behind.wrapper);
  behind.setFocused(false);
  server.on(api.followingFeed, page([]));
  const front = renderHook(() => usePages(api.followingFeed, {}), { wrapper: TestApi });
  await waitFor(() => expect(front.result.current.loading).toBe(false));

  server.on(api.forYou, page([venue('new')]));
  await like();
  await waitFor(() => expect(server.requests(api.followingFeed)).toHaveLength(2));
  expect(server.requests(api.forYou)).toHaveLength(1);
  behind.setFocused(true);
  await waitFor(() => expect(ids(result)).toEqual(['new']));
});

test('a first read that left before a write does not bring back the state before it', async () => {
  const slow = held();
  server.on(api.forYou, slow);
  const { result } = renderHook(() => usePages(api.forYou, LISBON), { wrapper: TestApi });
  await waitFor(() => expect(slow.waiting).toHaveLength(1));
  server.on(api.forYou, page([venue('after')]));
  await like();
  await act(async () => slow.release(page([venue('before')])));
  await waitFor(() => expect(ids(result)).toEqual(['after']));
});

test('after a new taste, not even a screen behind holds an old percentage', async () => {
  const behind = screenOfStack();
  const { result } = renderHook(() => usePages(api.forYou, LISBON, { keepPrevious: true }), behind);
  await waitFor(() => expect(result.current.loading).toBe(false));
  const preview = renderHook(() => usePreview(venueCard, { id: 'a' }));
  behind.setFocused(false);

  const taste = { ...account().taste, spicy: 0 };
  server.on(api.saveTaste, account({ taste }));
  server.on(api.forYou, page([venue('a', 12)]));
  await act(() => write(api.saveTaste, { body: taste }));
  expect(result.current.items).toEqual([]);
  expect(preview.result.current).toBeUndefined();
  behind.setFocused(true);
  await waitFor(() => expect(result.current.items[0].match.percent).toBe(12));
});

test('a tapped card is there on the first render of its screen', async () => {
  await openFeed();
  const { result } = renderHook(() => usePreview(venueCard, { id: 'b' }));
  expect(result.current.name).toBe('Venue b');
});

test('a returning diner sees the feed before any answer, also from another position', async () => {
  (await openFeed()).unmount();
  await coldStart();
  const slow = held();
  server.on(api.forYou, slow);
  const elsewhere = { query: { lat: 38.72, lon: -9.15 } };
  const { result } = renderHook(() => usePages(api.forYou, elsewhere), { wrapper: TestApi });
  expect(ids(result)).toEqual(['a', 'b']);
  await waitFor(() => expect(slow.waiting).toHaveLength(1));
  await act(async () => slow.release(page([venue('fresh')])));
  await waitFor(() => expect(ids(result)).toEqual(['fresh']));
});

test('offline after a cold start, the feed and its venues are there, and refresh on reconnecting', async () => {
  (await openFeed()).unmount();
  setConnected(false);
  await coldStart();
  const { result } = await openFeed();
  await act(() => result.current.refresh());
  expect(result.current).toMatchObject({ error: null, items: [{ id: 'a' }, { id: 'b' }] });
  expect(renderHook(useRecentVenues).result.current).toHaveLength(2);

  server.on(api.forYou, page([venue('fresh')]));
  setConnected(true);
  await waitFor(() => expect(ids(result)).toEqual(['fresh']));
});

test('offline and without a position, the home city shows the saved feed; another city does not', async () => {
  await signInAs({ homeCity: { id: 'lisbon', name: 'Lisbon' } });
  await openFeed();
  setConnected(false);
  expect(ids((await openFeed({ query: { cityId: 'lisbon' } })).result)).toEqual(['a', 'b']);
  expect(ids((await openFeed({ query: { cityId: 'porto' } })).result)).toEqual([]);
});

test("the saved cache is bounded, and holds one's own profile but nobody else's", async () => {
  server.on(api.forYou, ({ query }) =>
    page([venue(`page-${query.cursor ?? 0}`)], String(Number(query.cursor ?? 0) + 1)),
  );
  server.on(api.userPosts, ({ params }) => page([{ id: `post-of-${params.handle}` }]));
  const { result } = await openFeed();
  for (const count of [2, 3]) {
    act(() => result.current.loadMore());
    await waitFor(() => expect(result.current.items).toHaveLength(count));
  }
  for (const handle of ['bruno', 'ana']) {
    renderHook(() => usePages(api.userPosts, { params: { handle } }), { wrapper: TestApi });
  }
  await waitFor(async () => expect(await savedCache()).toContain('post-of-ana'));
  expect(await savedCache()).toContain('page-1');
  expect(await savedCache()).not.toMatch(/page-2|post-of-bruno/);
});

test('a cache from another version of the app is not read', async () => {
  (await openFeed()).unmount();
  await waitFor(async () => expect(await savedCache()).toContain('Venue'));
  const older = { ...JSON.parse(await savedCache()), version: '0.0.1' };
  queryClient.clear();
  await AsyncStorage.setItem('cache.id-of-ana', JSON.stringify(older));
  await act(restoreSession);
  expect(renderHook(useRecentVenues).result.current).toEqual([]);
});

test('signing out clears the cache, and the next account never sees it', async () => {
  const { result } = await openFeed();
  await waitFor(async () => expect(await savedCache()).toContain('Venue'));
  server.on(api.forYou, held());
  act(signOut);
  await signInAs({ handle: 'bruno' });
  expect(result.current.items).toEqual([]);
  expect(await savedCache()).toBeNull();
  expect(server.requests(api.signOut)[0].headers.Authorization).toBe('Bearer token-of-ana');
});

test('a pull to refresh that fails keeps the list and says so', async () => {
  const { result } = await openFeed();
  server.refuse(api.forYou, 500, { message: 'Try again.' });
  await act(() => result.current.refresh());
  expect([ids(result), toast()]).toEqual([['a', 'b'], 'Try again.']);
});

test('what the server says is gone is not shown from the cache', async () => {
  server.on(api.getPost, { id: VENUE_ID });
  const input = { params: { id: VENUE_ID } };
  const { result } = renderHook(() => useRead(api.getPost, input), { wrapper: TestApi });
  await waitFor(() => expect(result.current.data).toBeDefined());
  server.refuse(api.getPost, 404);
  await act(() => result.current.refresh());
  await waitFor(() =>
    expect(result.current).toMatchObject({ data: undefined, error: { status: 404 } }),
  );
});
