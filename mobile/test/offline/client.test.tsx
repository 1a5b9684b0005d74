import { api } from '@food/core';
import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { fetchRead, serverAddress, write } from '@/lib/api';
import { http } from '@/lib/api/client';
import { readToken } from '@/lib/storage/token';
import { isOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { account, fakeServer, NO_ANSWER, refusal, signInAs } from '@/test/api';

let server;
beforeEach(async () => {
  server = fakeServer();
  await signInAs();
});
afterEach(() => jest.useRealTimers());

const inTurn =
  (...answers) =>
  () =>
    answers.shift();

test('a call carries the bearer token and gives up after 15 s', async () => {
  await fetchRead(api.getMe, {});
  expect(server.requests(api.getMe)[0].headers.Authorization).toBe('Bearer token-of-ana');
  expect(http.defaults.timeout).toBe(15_000);
});

test('a failing read is tried three times, ever further apart, and the app goes offline', async () => {
  jest.useFakeTimers();
  const times = [];
  server.on(api.getMe, () => times.push(Date.now()) && NO_ANSWER);
  const failure = fetchRead(api.getMe, {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await failure).toMatchObject({ status: 0, code: 'no_answer' });
  expect(times).toHaveLength(3);
  expect(times[2] - times[1]).toBeGreaterThan(times[1] - times[0]);
  expect(isOnline()).toBe(false);
});

test('a retry waits for Retry-After', async () => {
  jest.useFakeTimers();
  server.on(api.getMe, inTurn(refusal(429, {}, { 'retry-after': '3' }), account()));
  const answer = fetchRead(api.getMe, {});
  await jest.advanceTimersByTimeAsync(2_900);
  expect(server.requests(api.getMe)).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(200);
  expect(await answer).toMatchObject({ handle: 'ana' });
});

test('a long Retry-After fails at once with the message of the server', async () => {
  server.on(api.getMe, refusal(429, { message: 'Wait a minute.' }, { 'retry-after': '60' }));
  await expect(fetchRead(api.getMe, {})).rejects.toMatchObject({ message: 'Wait a minute.' });
  expect(server.requests(api.getMe)).toHaveLength(1);
});

test('a page that is not JSON, such as a Wi-Fi sign-in, is no answer', async () => {
  server.on(api.getMe, inTurn('<html>Welcome to the hotel</html>', account()));
  expect(await fetchRead(api.getMe, {})).toMatchObject({ handle: 'ana' });
});

test('a 401 signs out and empties the keychain', async () => {
  server.refuse(api.getMe, 401);
  await expect(fetchRead(api.getMe, {})).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().me).toBeNull();
  await waitFor(async () => expect(await readToken()).toBeNull());
});

test.each([
  ['an answer', account()],
  ['a 401', refusal(401)],
])('%s for one account is dropped once another has signed in', async (_, late) => {
  let release;
  server.on(api.getMe, () => new Promise((resolve) => (release = resolve)));
  const failure = fetchRead(api.getMe, {}).catch((error) => error);
  await signInAs({ handle: 'bruno' });
  release(late);
  expect(await failure).toMatchObject({ code: 'signed_out' });
  expect(useSession.getState().me.handle).toBe('bruno');
});

test('a sign-in is not repeated, since the server keeps no key for it', async () => {
  server.on(api.signIn, NO_ANSWER);
  await write(api.signIn, { body: { email: 'ana@example.com', password: 'secret' } });
  expect(server.requests(api.signIn)).toHaveLength(1);
});

test('a release build refuses an address that is not HTTPS', () => {
  const { extra } = Constants.expoConfig;
  const address = jest.replaceProperty(extra, 'apiUrl', 'http://192.168.1.5:4000/');
  expect(serverAddress()).toBe('http://192.168.1.5:4000');
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(serverAddress).toThrow(/HTTPS/);
  address.restore();
  expect(serverAddress()).toBe('https://api.test');
  development.restore();
});
