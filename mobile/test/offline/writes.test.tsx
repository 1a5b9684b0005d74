import { api } from '@food/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { usePages, useWrite, write } from '@/lib/api';
import { fakeServer, NO_ANSWER, refusal, setConnected, signInAs, TestApi } from '@/test/api';
import { held, page, toast, VENUE_ID } from './support';

const comment = { params: { id: VENUE_ID }, body: { text: 'Looks good' } };
const keys = () => server.requests(api.addComment).map(({ headers }) => headers['Idempotency-Key']);

let server;
beforeEach(async () => {
  server = fakeServer();
  await signInAs();
});

test('an action keeps its key until the server has decided it; the next has a new one', async () => {
  const { result } = renderHook(() => useWrite(api.addComment));
  server.on(api.addComment, NO_ANSWER);
  await act(() => result.current.run(comment));
  server.on(api.addComment, {});
  await act(() => result.current.run(comment));
  expect(keys()).toHaveLength(4);
  expect(new Set(keys()).size).toBe(1);
  await act(() => result.current.run(comment));
  expect(new Set(keys()).size).toBe(2);
});

test.each([
  [{ points: 2, capped: false }, '+2 points'],
  [{ points: 1, capped: true }, "+1 point. That's today's limit."],
  [{ points: 0, capped: true }, "Saved. You've reached today's limit for points."],
  [null, undefined],
])('a credit of %j is announced as %j', async (earned, message) => {
  server.on(api.addComment, { earned });
  await write(api.addComment, comment);
  expect(toast()).toBe(message);
});

test('offline, an action says at once that it needs a connection', async () => {
  setConnected(false);
  expect(await write(api.addComment, comment)).toMatchObject({ ok: false });
  expect(toast()).toMatch(/needs a connection/);
  expect(keys()).toEqual([]);
});

test("a form gets the schema's messages without a request, and the server's after one", async () => {
  const { result } = renderHook(() => useWrite(api.addComment, { errors: 'form' }));
  await act(() => result.current.run({ ...comment, body: { text: ' ' } }));
  expect(result.current.fields).toEqual({ text: 'Fill this in.' });
  expect(keys()).toEqual([]);
  server.refuse(api.addComment, 403, { message: 'You cannot comment here.' });
  await act(() => result.current.run(comment));
  expect(result.current.error.message).toBe('You cannot comment here.');
  expect(toast()).toBeUndefined();
});

describe('optimistic writes', () => {
  const likeable = z.object({ id: z.string(), liked: z.boolean() });
  const like = (id) =>
    void write(
      api.likePost,
      { params: { id } },
      {
        refresh: 'later',
        optimistic: (_, cache) =>
          cache.updateEverywhere(likeable, { id }, (post) => ({ ...post, liked: true })),
      },
    );

  async function likeBoth() {
    server.on(api.followingFeed, page(['a', 'b'].map((id) => ({ id, liked: false }))));
    const { result } = renderHook(() => usePages(api.followingFeed, {}), { wrapper: TestApi });
    await waitFor(() => expect(result.current.loading).toBe(false));
    const answers = held();
    server.on(api.likePost, answers);
    server.on(api.followingFeed, held());
    act(() => ['a', 'b'].forEach(like));
    const shows = (liked) =>
      waitFor(() => expect(result.current.items.map((post) => post.liked)).toEqual(liked));
    const answer = async (reply) => {
      await waitFor(() => expect(answers.waiting).toHaveLength(1));
      await act(async () => answers.release(reply));
    };
    await shows([true, true]);
    return { shows, answer };
  }

  test('reach the server in order, and need no refetch', async () => {
    const { shows, answer } = await likeBoth();
    await answer({});
    await answer({});
    await shows([true, true]);
    expect(server.requests(api.likePost).map(({ params }) => params.id)).toEqual(['a', 'b']);
    expect(server.requests(api.followingFeed)).toHaveLength(1);
  });

  test('are taken back one by one', async () => {
    const { shows, answer } = await likeBoth();
    await answer(refusal(403));
    await shows([false, true]);
    await answer(refusal(403));
    await shows([false, false]);
  });
});
