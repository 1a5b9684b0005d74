import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import WelcomeScreen from '@/app/welcome/WelcomeScreen';
import { queryClient } from '@/lib/api/cache';
import { call } from '@/lib/api/client';
import { signOut } from '@/lib/session/account';
import { useSession } from '@/stores/session';
import { fill, SERVICE } from '@/test/account/support';
import { account, fakeServer, NO_ANSWER, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const CREDENTIALS = { Email: 'ana@example.com', Password: 'long enough' };
let server;

beforeEach(() => {
  server = fakeServer();
  server.on(api.getService, { ...SERVICE, termsUrl: 'https://example.com/terms' });
  server.on(api.checkHandle, { available: true });
  renderScreen(<WelcomeScreen />, { wrapper: TestApi });
});

test("sign-up keeps what was typed for sign-in, and sends the phone's time zone", async () => {
  server.on(api.signUp, { token: 'new', user: account({ taste: null }) });
  fill(CREDENTIALS);
  press('Create an account');
  await screen.findByText(/accept the terms/);
  expect(screen.getAllByRole('link')).toHaveLength(1);
  fill({ Name: 'Ana', Handle: 'ana' });
  press('Create account');
  await waitFor(() => expect(useSession.getState().token).toBe('new'));
  expect(server.requests(api.signUp)[0].body).toMatchObject({
    email: 'ana@example.com',
    handle: 'ana',
    timeZone: 'Asia/Tokyo',
  });
});

test('a bad field is named without a request, until it is edited', async () => {
  fill({ Email: 'ana' });
  press('Sign in');
  await screen.findByText(/Enter an email address/);
  fill({ Email: 'ana@' });
  expect(screen.queryByText(/Enter an email address/)).toBeNull();
  expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
  expect(server.requests(api.signIn)).toEqual([]);
});

test.each([401, 403])('a %d shows on the form and keeps the typing', async (status) => {
  server.refuse(api.signIn, status, { message: 'Not this time.' });
  fill(CREDENTIALS);
  press('Sign in');
  expect(await screen.findByText('Not this time.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
});

test.each([
  [409, 'handle'],
  [422, 'timeZone'],
])('a %d about %s shows once, whether or not it has a field', async (status, field) => {
  server.refuse(api.signUp, status, { message: 'Change it.', fields: { [field]: 'Change it.' } });
  press('Create an account');
  fill({ ...CREDENTIALS, Name: 'Ana', Handle: 'ana' });
  press('Create account');
  expect(await screen.findAllByText('Change it.')).toHaveLength(1);
});

test('terms and other sign-ins that did not load are not taken to be absent', async () => {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.refuse(api.getService, 404);
  await act(() => queryClient.resetQueries());
  const retry = await screen.findByText(/didn't load/);
  server.on(api.getService, SERVICE);
  fireEvent.press(retry);
  await waitFor(() => expect(screen.queryByText(/didn't load/)).toBeNull());
});

test('a sign-up whose answer was lost ends signed in, not at "taken"', async () => {
  server.on(api.signUp, NO_ANSWER);
  press('Create an account');
  fill({ ...CREDENTIALS, Name: 'Ana', Handle: 'ana' });
  press('Create account');
  await screen.findByText(/may or may not have gone through/);
  server.refuse(api.signUp, 409, { fields: { handle: 'That handle is taken.' } });
  server.on(api.signIn, { token: 'new', user: account() });
  press('Create account');
  await waitFor(() => expect(useSession.getState().token).toBe('new'));
});

test('says so when the server ended the sign-in, and not when the diner did', async () => {
  await signInAs();
  server.refuse(api.notifications, 401);
  await act(() => call(api.notifications, {}).catch(() => undefined));
  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
  await signInAs();
  await act(async () => signOut());
  expect(screen.queryByText(/^You were signed out/)).toBeNull();
});
