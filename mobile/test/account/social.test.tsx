import { createHash } from 'node:crypto';
import { api } from '@food/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import ChooseHandleScreen from '@/app/account/ChooseHandleScreen';
import WelcomeScreen from '@/app/welcome/WelcomeScreen';
import { useSession } from '@/stores/session';
import { account, fakeServer, refusal, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';
import { fill, SERVICE } from './support';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: () => undefined })),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const CODE = 'c'.repeat(43);
const RETURN = 'fooddiscovery://signed-in';
const SIGNED_IN = { token: 'new', user: account() };

const receiveLink = (url) => act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
const signedIn = () => waitFor(() => expect(useSession.getState().token).toBe('new'));
const welcome = () => renderScreen(<WelcomeScreen />, { wrapper: TestApi });
const returning = (query) =>
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `${RETURN}?${query}` });
const idle = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled());

let server;
beforeEach(() => {
  openAuthSessionAsync.mockReset();
  server = fakeServer();
  server.on(api.getService, { ...SERVICE, providers: [{ id: 'apple', name: 'Apple' }] });
  server.on(api.startSocialSignIn, { url: 'https://provider.test/authorize' });
  server.on(api.finishSocialSignIn, SIGNED_IN);
});

// First, since only the first Welcome of a launch reads the link that launched the app.
test('a sign-in goes on where the system ended the app behind the browser', async () => {
  globalThis.keychain.set('social.verifier', 'v'.repeat(43));
  Linking.getInitialURL.mockResolvedValueOnce(`${RETURN}?code=${CODE}`);
  welcome();
  await signedIn();
});

test("the browser's result signs in, with the verifier of the challenge", async () => {
  returning(`code=${CODE}`);
  welcome();
  await press('Continue with Apple');
  await signedIn();
  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://provider.test/authorize', RETURN);
  const [{ body }] = server.requests(api.finishSocialSignIn);
  expect(body.code).toBe(CODE);
  expect(server.requests(api.startSocialSignIn)[0].body).toEqual({
    provider: 'apple',
    client: 'phone',
    challenge: createHash('sha256').update(body.verifier).digest('hex'),
  });
});

test('a link that comes after the browser was reported closed signs in, once', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  welcome();
  await press('Continue with Apple');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await idle();
  receiveLink(`${RETURN}?code=${CODE}`);
  receiveLink(`${RETURN}?code=${CODE}`);
  await signedIn();
  expect(server.requests(api.finishSocialSignIn)).toHaveLength(1);
});

test('a link that this app did not ask for does nothing', async () => {
  welcome();
  receiveLink(`${RETURN}?code=${CODE}`);
  await idle();
  expect(server.requests(api.finishSocialSignIn)).toEqual([]);
});

test.each([
  ['error=declined', 0],
  ['error=expired', 1],
  ['error=anything', 1],
])('a return with %s shows %d messages', async (query, count) => {
  returning(query);
  welcome();
  await press('Continue with Apple');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await idle();
  expect(screen.queryAllByText(/^That sign-in/)).toHaveLength(count);
});

test('a provider that is down is named, and no browser opens', async () => {
  server.refuse(api.startSocialSignIn, 409, { message: 'Apple is not answering.' });
  welcome();
  await press('Continue with Apple');
  await screen.findByText('Apple is not answering.');
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('an account that awaits deletion is kept only on a yes', async () => {
  server.on(api.finishSocialSignIn, ({ body }) =>
    body.cancelDeletion ? SIGNED_IN : refusal(409, { code: 'deletion_pending', message: 'Soon.' }),
  );
  returning(`code=${CODE}`);
  welcome();
  await press('Continue with Apple');
  await screen.findByText('Soon.');
  expect(useSession.getState().token).toBeNull();
  await press('Keep my account');
  await signedIn();
});

test('a newcomer keeps the name from the provider, and chooses a handle', async () => {
  server.refuse(api.finishSocialSignIn, 409, { code: 'handle_needed', suggestedName: 'Ana Costa' });
  returning(`code=${CODE}`);
  const { visited, unmount } = welcome();
  await press('Continue with Apple');
  await waitFor(() => expect(visited()?.name).toBe('ChooseHandle'));
  const { params } = visited();
  unmount();

  server.on(api.finishSocialSignIn, SIGNED_IN);
  renderScreen(<ChooseHandleScreen />, { params, wrapper: TestApi });
  await press('Create account');
  await screen.findByText(/^Use 3 to 20 letters/);
  fill({ Handle: 'ana' });
  await press('Create account');
  await signedIn();
  expect(server.requests(api.finishSocialSignIn).at(-1).body).toMatchObject({
    code: CODE,
    verifier: params.verifier,
    handle: 'ana',
    displayName: 'Ana Costa',
  });
});

test('a newcomer whose provider sent no name needs only a handle', async () => {
  server.on(api.finishSocialSignIn, SIGNED_IN);
  const params = { code: CODE, verifier: 'v'.repeat(64) };
  renderScreen(<ChooseHandleScreen />, { params, wrapper: TestApi });
  fill({ Handle: 'ana' });
  await press('Create account');
  await signedIn();
  expect(server.requests(api.finishSocialSignIn)[0].body).not.toHaveProperty('displayName');
});
