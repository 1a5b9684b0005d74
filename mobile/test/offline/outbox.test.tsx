import { api } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { ApiError } from '@/lib/api';
import * as upload from '@/lib/api/upload';
import {
  askToSignOut,
  forgetAccount,
  signOut,
  restoreSession,
  useSignOutQuestion,
} from '@/lib/session/account';
import { publish, useDraft, usePending, usePendingPoints } from '@/lib/outbox';
import { closeUnsent, useUnsent } from '@/lib/outbox/store';
import { useConnection } from '@/stores/connection';
import { updateMe, useSession } from '@/stores/session';
import { fakeServer, NO_ANSWER, refusal, setConnected, signInAs } from '@/test/api';
import { pickedPhoto, toast, VENUE_ID } from './support';
import storedByVersion1 from './unsent-v1.json';

const params = { id: VENUE_ID };
const TEXT = 'The broth was worth the queue outside.';

let server;
beforeEach(async () => {
  server = fakeServer();
  server.on(api.rateVenue, { earned: null });
  server.on(api.reviewVenue, { earned: { points: 15, capped: false } });
  await signInAs();
});
afterEach(() => jest.useRealTimers());

const rate = (stars, id = VENUE_ID) =>
  act(() => publish(api.rateVenue, { params: { id }, body: { stars } }, { title: 'Tasca' }));
const sentStars = () => server.requests(api.rateVenue).map(({ body }) => body.stars);
const openDraft = () => renderHook(() => useDraft('review', { text: '' })).result;
const pending = () => renderHook(() => usePending()).result;

function review(draft, text = TEXT) {
  act(() => draft.current.update({ text }));
  const input = { params, body: { stars: 4, text } };
  return act(() => draft.current.publish(api.reviewVenue, input, { title: 'Tasca' }));
}

async function killAndReopen() {
  act(closeUnsent);
  await act(restoreSession);
}

test('online, publishing gives the answer and empties the draft', async () => {
  const draft = openDraft();
  expect(await review(draft)).toMatchObject({ status: 'sent', answer: { earned: { points: 15 } } });
  expect(draft.current.exists).toBe(false);
  expect(toast()).toBe('+15 points');
});

test('a double tap publishes once', async () => {
  const draft = openDraft();
  const tap = () =>
    draft.current.publish(
      api.reviewVenue,
      { params, body: { stars: 4, text: TEXT } },
      { title: 'Tasca' },
    );
  await act(() => Promise.all([tap(), tap()]));
  expect(server.requests(api.reviewVenue)).toHaveLength(1);
});

test('offline, items wait through a restart and leave in order on reconnecting', async () => {
  setConnected(false);
  for (const stars of [1, 2, 3]) expect(await rate(stars)).toEqual({ status: 'queued' });
  await killAndReopen();
  const waiting = pending();
  expect(waiting.current).toHaveLength(3);
  setConnected(true);
  await waitFor(() => expect(waiting.current).toEqual([]));
  expect(sentStars()).toEqual([1, 2, 3]);
});

test('pending points count one vote a target, and stop at the cap', async () => {
  await signInAs({ pointsToday: 85 });
  setConnected(false);
  const { result } = renderHook(usePendingPoints);
  await rate(1);
  await rate(2);
  expect(result.current).toBe(5);
  await review(openDraft());
  expect(result.current).toBe(15);
});

test('a failing item is tried again with its key: after a backoff, and on coming to the front', async () => {
  jest.useFakeTimers();
  server.on(api.rateVenue, NO_ANSWER);
  await rate(5);
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(sentStars()).toHaveLength(6);
  const [, onAppState] = AppState.addEventListener.mock.calls.at(-1);
  server.on(api.rateVenue, {});
  await act(async () => onAppState('active'));
  expect(pending().current).toEqual([]);
  const keys = server.requests(api.rateVenue).map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(1);
});

describe('an item that keeps answering 500', () => {
  let items;
  beforeEach(async () => {
    jest.useFakeTimers();
    server.on(api.rateVenue, ({ body }) => (body.stars === 1 ? refusal(500) : {}));
    items = pending();
    await rate(1);
  });
  const wait = () => act(() => jest.advanceTimersByTimeAsync(10_000));

  test('is marked as failed, lets later items pass, and is retried with its key', async () => {
    await rate(2, 'another-venue');
    await wait();
    expect(sentStars()).toEqual([1, 1, 1, 1, 2]);
    await killAndReopen();
    expect(items.current).toMatchObject([{ state: 'failed', problem: 'Refused.' }]);
    server.on(api.rateVenue, {});
    act(() => items.current[0].retry());
    await wait();
    const [first, ...rest] = server.requests(api.rateVenue);
    expect(rest.at(-1).headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
    expect(items.current).toEqual([]);
  });

  test('goes when a later write of the same thing arrives, which its retry would undo', async () => {
    await wait();
    await rate(5);
    expect(items.current).toEqual([]);
  });
});

describe('an item that gets nowhere while the server answers others', () => {
  // The app's probe, which finds the server there.
  async function waitBesideProbe(seconds) {
    for (let passed = 0; passed < seconds; passed += 5) {
      await act(() => jest.advanceTimersByTimeAsync(5_000));
      act(() => useConnection.setState({ server: true }));
    }
  }

  test.each([
    ['only ever times out', NO_ANSWER, 20],
    ['keeps getting 429', refusal(429, {}, { 'retry-after': '5' }), 20],
    ['is told to wait an hour', refusal(429, {}, { 'retry-after': '3600' }), 5],
  ])('fails when it %s, and later items pass it', async (_, answer, seconds) => {
    jest.useFakeTimers();
    server.on(api.rateVenue, ({ body }) => (body.stars === 1 ? answer : {}));
    await rate(1);
    await rate(2, 'another-venue');
    await waitBesideProbe(seconds);
    expect(sentStars().at(-1)).toBe(2);
    expect(pending().current).toMatchObject([{ state: 'failed', body: { stars: 1 } }]);
  });

  test('goes on while each try takes its photo further', async () => {
    jest.useFakeTimers();
    let tries = 0;
    const cutOff = jest.spyOn(upload, 'uploadFile').mockImplementation(async (_, __, report) => {
      report(++tries / 100);
      throw new ApiError(0, { code: 'no_answer', message: 'No answer.' });
    });
    const draft = openDraft();
    await act(() => draft.current.setPhotos([pickedPhoto('abc')]));
    await review(draft);
    await waitBesideProbe(40);
    cutOff.mockRestore();
    expect(tries).toBeGreaterThan(5);
    expect(pending().current).toMatchObject([{ state: 'waiting' }]);
    const [item] = pending().current;
    await act(async () => item.discard());
  });
});

test('an outage behind a gateway fails no item', async () => {
  jest.useFakeTimers();
  server.refuse(api.rateVenue, 503);
  await rate(5);
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(pending().current).toMatchObject([{ state: 'waiting' }]);
});

test("the day's limit of new dishes is a refusal, and holds nothing up", async () => {
  server.refuse(api.reviewVenue, 429, { code: 'dish_limit' });
  expect(await review(openDraft())).toMatchObject({ status: 'refused' });
});

test('a deletion says what it is, and has succeeded if the review is gone already', async () => {
  const remove = () => act(() => publish(api.deleteReview, { params }, { title: 'Tasca' }));
  server.refuse(api.deleteReview, 404);
  expect(await remove()).toMatchObject({ status: 'sent' });
  setConnected(false);
  await remove();
  expect(toast()).toMatch(/^Your review will be deleted/);
});

test('a higher tier is announced, and a lower one is not', () => {
  const reach = (tier) => act(() => updateMe({ ...useSession.getState().me, tier }));
  reach('gold');
  reach('silver');
  expect(toast()).toBe("You've reached Gold.");
});

describe('what another version stored', () => {
  const folder = () => new Directory(Paths.document, 'unsent', 'id-of-ana');
  const photos = () =>
    folder()
      .list()
      .map(({ name }) => name);
  async function reopenWith(stored) {
    setConnected(false);
    folder().create({ intermediates: true, idempotent: true });
    for (const name of ['draft.jpg', 'queued.jpg']) new File(folder(), name).create();
    await AsyncStorage.setItem('unsent.id-of-ana', JSON.stringify(stored));
    await killAndReopen();
  }
  afterEach(() => folder().delete());

  test('version 1 opens whole, and is sent in order under the same keys', async () => {
    await reopenWith(storedByVersion1);
    expect(photos()).toEqual(['draft.jpg', 'queued.jpg']);
    const { post, 'review:dish-2': halfWritten } = storedByVersion1.drafts;
    expect(useUnsent.getState().drafts).toEqual({
      post: { ...post, returned: { action: 'createPost', title: 'Tasca' } },
      'review:dish-2': {
        ...halfWritten,
        value: { ...halfWritten.value, replaces: null },
        returned: {
          action: 'reviewDish',
          title: 'Caldo',
          about: halfWritten.returned.origin.params,
        },
      },
    });
    expect(renderHook(usePendingPoints).result.current).toBe(30);

    const sent = [];
    const routes = 'createPost reviewDish reviewVenue rateVenue unrateDish deleteReview'.split(' ');
    for (const name of routes) {
      server.on(api[name], ({ headers, params: { id }, body }) => {
        sent.push([headers['Idempotency-Key'], name, id, body]);
        return {};
      });
    }
    setConnected(true);
    await waitFor(() => expect(useUnsent.getState().queue).toMatchObject([{ id: 'key-7' }]));
    const bodies = storedByVersion1.queue.map(({ input }) => input.body);
    expect(sent).toEqual([
      ['key-1', 'createPost', undefined, { ...bodies[0], photoPaths: ['ab/cd'] }],
      ['key-2', 'reviewDish', 'dish-1', { ...bodies[1], replaces: null }],
      ['key-3', 'reviewVenue', 'venue-1', bodies[2]],
      ['key-4', 'rateVenue', 'venue-2', { stars: 5 }],
      ['key-5', 'unrateDish', 'dish-3', undefined],
      ['key-6', 'deleteReview', 'review-1', undefined],
    ]);
    const saved = await AsyncStorage.getItem('unsent.id-of-ana');
    expect(JSON.parse(saved).version).toBe(2);
    expect(saved).not.toMatch(/:id|WriteReview|Compose/);
  });

  test('a later version is set aside with its photos, and not written over', async () => {
    const later = { version: 99, meals: ['Not for this version to read'] };
    await reopenWith(later);
    await rate(4);
    await killAndReopen();
    expect(JSON.parse(await AsyncStorage.getItem('unsent.id-of-ana.unreadable'))).toEqual([later]);
    expect(photos()).toHaveLength(2);
  });

  const draftOf = (text) => ({ value: { text }, photos: [] });
  const item = {
    id: 'key-1',
    action: 'rateVenue',
    title: 'Tasca',
    earns: [],
    photos: [],
    input: { params },
  };

  test('what cannot be read is said, and takes nothing else along', async () => {
    await reopenWith({
      version: 2,
      drafts: { one: draftOf('One'), two: { ...draftOf('Two'), returned: { action: 'unknown' } } },
      queue: [{ ...item, id: 'key-0', action: 'unknown' }, item],
    });
    expect(useUnsent.getState().drafts).toEqual({ one: draftOf('One'), two: draftOf('Two') });
    expect(useUnsent.getState().queue).toEqual([item]);
    expect(toast()).toMatch(/Update the app/);
  });

  test('what was set aside returns once it can be read, and over nothing newer', async () => {
    const piece = (drafts, queue = []) => ({ version: 2, drafts, queue });
    const older = { ...draftOf('Older'), photos: ['draft.jpg'] };
    const setAside = [piece({ one: draftOf('One') }), piece({ review: older }), piece({}, [item])];
    await AsyncStorage.setItem('unsent.id-of-ana.unreadable', JSON.stringify(setAside));
    await reopenWith(piece({ review: draftOf('Newer') }));
    expect(useUnsent.getState().drafts).toEqual({ one: draftOf('One'), review: draftOf('Newer') });
    const draft = openDraft();
    await act(async () => draft.current.discard());
    await killAndReopen();
    expect(useUnsent.getState().drafts).toEqual({ one: draftOf('One'), review: older });
    expect(pending().current).toMatchObject([{ id: 'key-1', state: 'failed' }]);
    expect(photos()).toEqual(['draft.jpg']);
    expect(await AsyncStorage.getItem('unsent.id-of-ana.unreadable')).toBeNull();
  });
});

test('Retry-After holds the queue, even across a reconnection', async () => {
  jest.useFakeTimers();
  server.on(api.rateVenue, refusal(429, {}, { 'retry-after': '30' }));
  await rate(5);
  setConnected(false);
  setConnected(true);
  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(sentStars()).toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(sentStars()).toHaveLength(2);
});

test.each([403, 422])(
  'a %i returns the item to its draft, and the queue goes on',
  async (status) => {
    setConnected(false);
    const draft = openDraft();
    await review(draft);
    await rate(2);
    const said = { message: 'Not this one.', fields: { text: 'Not this one.' } };
    server.refuse(api.reviewVenue, status, said);
    setConnected(true);
    await waitFor(() => expect(sentStars()).toEqual([2]));
    expect(draft.current).toMatchObject({ value: { text: TEXT }, refusal: said });
    expect(toast()).toContain('Not this one.');
    act(() => draft.current.update({ text: `${TEXT}!` }));
    expect(draft.current.refusal).toBeNull();
  },
);

test('a refused item does not overwrite a newer draft, and comes back after it', async () => {
  setConnected(false);
  const draft = openDraft();
  await review(draft);
  act(() => draft.current.update({ text: 'Newer words' }));
  server.refuse(api.reviewVenue, 403);
  setConnected(true);
  await waitFor(() => expect(toast()).toContain('Refused.'));
  expect(draft.current.value.text).toBe('Newer words');
  act(() => draft.current.discard());
  expect(draft.current.value.text).toBe(TEXT);
});

test('a draft moves to another key, but never over a draft that is there', () => {
  const draft = openDraft();
  const other = renderHook(() => useDraft('other', { text: '' })).result;
  for (const text of ['First', 'Second']) {
    act(() => draft.current.update({ text }));
    act(() => other.current.takeFrom('review'));
  }
  expect([other.current.value.text, draft.current.value.text]).toEqual(['First', 'Second']);
});

test('what breaks the rules is refused offline too, and never queued', async () => {
  setConnected(false);
  const draft = openDraft();
  expect(await review(draft, 'Nice')).toMatchObject({ status: 'refused' });
  expect(draft.current.refusal.fields).toEqual({ text: 'Write at least 20 characters.' });
  expect(pending().current).toEqual([]);
});

test.each([
  [422, { fields: { idempotencyKey: 'Used.' } }],
  [409, { code: 'already_done' }],
])('an item whose key the server knows (%i) does not return as a draft', async (status, error) => {
  server.refuse(api.reviewVenue, status, error);
  const draft = openDraft();
  await review(draft);
  expect([draft.current.exists, pending().current]).toEqual([false, []]);
});

test('a 401 signs out and keeps the item for that account alone', async () => {
  server.refuse(api.rateVenue, 401);
  await rate(4);
  expect(useSession.getState().me).toBeNull();
  server.on(api.rateVenue, {});
  await signInAs({ handle: 'bruno' });
  expect(pending().current).toEqual([]);
  await signInAs();
  await waitFor(() => expect(sentStars()).toEqual([4, 4]));
  const senders = server.requests(api.rateVenue).map(({ headers }) => headers.Authorization);
  expect(senders).toEqual(['Bearer token-of-ana', 'Bearer token-of-ana']);
});

test('signing out asks first only when items are unsent', async () => {
  setConnected(false);
  await rate(4);
  askToSignOut();
  expect(useSignOutQuestion.getState().asked).toBe(true);
  expect(useSession.getState().me).not.toBeNull();
  await signInAs({ handle: 'bruno' });
  askToSignOut();
  expect(useSession.getState().me).toBeNull();
});

test('a full disk is said, and the words stay in the form', async () => {
  const draft = openDraft();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('disk full'));
  const outcome = await review(draft);
  AsyncStorage.setItem.mockImplementation(setItem);
  expect(outcome.error.message).toMatch(/Free some space/);
  expect(draft.current.value.text).toBe(TEXT);
  expect(server.requests(api.reviewVenue)).toEqual([]);
});

describe('a draft with photos', () => {
  const contents = (draft) => draft.current.photos.map(({ uri }) => new File(uri).textSync());
  const kept = () => new Directory(Paths.document, 'unsent', 'id-of-ana').list();
  let draft;
  beforeEach(async () => {
    draft = openDraft();
    act(() => draft.current.update({ text: 'Lunch' }));
    await act(() => draft.current.setPhotos([pickedPhoto('one'), pickedPhoto('two')]));
  });

  test('is restored after the app is killed', async () => {
    await killAndReopen();
    expect(draft.current.value.text).toBe('Lunch');
    expect(contents(draft)).toEqual(['one', 'two']);
  });

  test('finds them after an update moves the documents folder', async () => {
    const moved = new Directory('file:///mock/moved/');
    moved.create({ intermediates: true });
    await new Directory(Paths.document, 'unsent').move(moved);
    const document = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    await killAndReopen();
    expect(draft.current.photos[0].uri).toContain('/moved/');
    expect(contents(draft)).toEqual(['one', 'two']);
    document.mockRestore();
  });

  test('stays in sight as a refused post, with the photo that was refused', async () => {
    const items = pending();
    const [first] = draft.current.photoNames;
    const body = { venueId: VENUE_ID, photoPaths: draft.current.photoNames };
    const uploads = jest.spyOn(upload, 'uploadFile').mockImplementation(async ({ uri }) => {
      if (uri.endsWith(first)) return 'ab/cd';
      throw new ApiError(422, {
        code: 'invalid',
        message: 'Damaged.',
        fields: { file: 'Damaged.' },
      });
    });
    await act(() => draft.current.publish(api.createPost, { body }, { title: 'Tasca' }));
    uploads.mockRestore();
    await killAndReopen();
    expect(items.current).toMatchObject([{ kind: 'post', state: 'refused', problem: 'Damaged.' }]);
    expect(draft.current.refusedPhoto).toBe(1);
  });

  test('deletes the copy of a photo that is taken out', async () => {
    await act(() => draft.current.setPhotos(draft.current.photos.slice(1)));
    expect(contents(draft)).toEqual(['two']);
    expect(kept()).toHaveLength(1);
  });

  test('is not shown to another account, and is erased with its own', async () => {
    act(signOut);
    await signInAs({ handle: 'bruno' });
    expect(draft.current.exists).toBe(false);
    await signInAs();
    expect(contents(draft)).toEqual(['one', 'two']);
    await act(forgetAccount);
    expect(kept()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
