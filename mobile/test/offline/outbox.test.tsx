import { api } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import {
  askToSignOut,
  forgetAccount,
  signOut,
  restoreSession,
  useSignOutQuestion,
} from '@/lib/session/account';
import { publish, useDraft, usePending, usePendingPoints } from '@/lib/outbox';
import { closeUnsent } from '@/lib/outbox/store';
import { useSession } from '@/stores/session';
import { fakeServer, NO_ANSWER, refusal, setConnected, signInAs } from '@/test/api';
import { pickedPhoto, toast, VENUE_ID } from './support';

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
  act(() =>
    publish(api.rateVenue, { params: { id }, body: { stars } }, { kind: 'rating', title: 'Tasca' }),
  );
const sentStars = () => server.requests(api.rateVenue).map(({ body }) => body.stars);
const openDraft = () => renderHook(() => useDraft('review', { text: '' })).result;
const pending = () => renderHook(() => usePending()).result;

function review(draft, text = TEXT) {
  act(() => draft.current.update({ text }));
  const input = { params, body: { stars: 4, text } };
  return act(() =>
    draft.current.publish(api.reviewVenue, input, { kind: 'review', title: 'Tasca' }),
  );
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
      { kind: 'review', title: 'Tasca' },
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
    act(() => draft.current.moveTo('other'));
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

test('an item whose key the server knows has been sent, and does not return as a draft', async () => {
  server.refuse(api.reviewVenue, 422, { fields: { idempotencyKey: 'Used.' } });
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
