import { api } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import ChangePasswordScreen from '@/app/account/ChangePasswordScreen';
import EmailScreen from '@/app/account/EmailScreen';
import ResetPasswordScreen from '@/app/account/ResetPasswordScreen';
import ProfileScreen from '@/app/profile/ProfileScreen';
import SettingsScreen from '@/app/settings/SettingsScreen';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import {
  account,
  fakeServer,
  NO_ANSWER,
  refusal,
  setConnected,
  signInAs,
  TestApi,
} from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';
import { fill, SERVICE } from './support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let server;
beforeEach(() => {
  shareAsync.mockReset();
  server = fakeServer();
  server.on(api.getService, SERVICE);
});

describe('Settings', () => {
  async function open(changes) {
    await signInAs(changes);
    renderScreen(<SettingsScreen />, { wrapper: TestApi });
  }

  async function confirmDeletion(typed) {
    await press('Delete my account and data');
    await screen.findByLabelText('Type DELETE to confirm');
    fill({ 'Type DELETE to confirm': typed });
    await press('Delete my account');
  }

  test('hands the download to the share sheet as a file, which goes at sign-out', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    await open();
    await press(/^Download my data/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/food-discovery-ana-[\d-]{10}\.zip$/);
    expect(mimeType).toBe('application/zip');
    expect(await new File(uri).text()).toContain('/v1/me/export/archive');
    expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer token-of-ana' });
    await press('Sign out');
    expect(new File(uri).exists).toBe(false);
  });

  test('says that a download failed', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Unable to download'));
    await open();
    await press(/^Download my data/);
    await screen.findByText(/^The download failed/);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('deletes on DELETE with a space after it, and leaves nothing on the phone', async () => {
    server.on(api.requestDeletion, {});
    await open();
    await confirmDeletion('DELETE ');
    await screen.findByText(/^Your account is being deleted/);
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(globalThis.keychain.size).toBe(0);
  });

  test('a sign-out without a connection reaches the server later', async () => {
    server.on(api.signOut, {});
    await open();
    setConnected(false);
    await press('Sign out');
    await waitFor(() => expect([...globalThis.keychain.keys()]).toEqual(['session.signedOut']));
    expect(server.requests(api.signOut)).toEqual([]);
    setConnected(true);
    await waitFor(() => expect(globalThis.keychain.size).toBe(0));
    expect(server.requests(api.signOut)[0].headers.Authorization).toBe('Bearer token-of-ana');
  });

  test('asks for capitals, and sends nothing', async () => {
    await open();
    await confirmDeletion('Delete');
    expect(screen.getByText('Use capital letters.')).toBeOnTheScreen();
    expect(server.requests(api.requestDeletion)).toEqual([]);
  });

  test.each([
    [403, 'Not now.', 'token-of-ana'],
    [401, /^Your sign-in had ended/, null],
  ])('does not let a deletion refused with %d seem done', async (status, message, token) => {
    server.refuse(api.requestDeletion, status, { message: 'Not now.' });
    await open();
    await confirmDeletion('DELETE');
    await screen.findAllByText(message);
    expect(useSession.getState().token).toBe(token);
  });

  test('links only what the operator has set, and names an address that cannot open', async () => {
    server.on(api.getService, { ...SERVICE, contactEmail: 'help@example.com' });
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No mail app'));
    await open({ hasPassword: false });
    await press(/^Contact us/);
    await screen.findByText('No app here can open help@example.com');
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
    expect(screen.queryByText(/Terms of use|Privacy policy|Change password/)).toBeNull();
  });
});

test('a changed password leads back', async () => {
  server.on(api.changePassword, {});
  await signInAs();
  const { visited } = renderScreen(<ChangePasswordScreen />, { wrapper: TestApi });
  fill({ 'Current password': 'the old one', 'New password': 'short' });
  await press('Change password');
  await screen.findByText('Use at least 8 characters.');
  fill({ 'New password': 'long enough' });
  await press('Change password');
  await waitFor(() => expect(visited()).toEqual({ name: 'Before' }));
  expect(server.requests(api.changePassword)).toHaveLength(1);
});

test('a password whose change lost its answer is not called wrong', async () => {
  let password = 'the old one';
  server.on(api.changePassword, ({ body }) => {
    if (body.currentPassword !== password)
      return refusal(422, { fields: { currentPassword: 'Wrong.' } });
    const isFirst = password !== body.newPassword;
    password = body.newPassword;
    return isFirst ? NO_ANSWER : {};
  });
  await signInAs();
  const { visited } = renderScreen(<ChangePasswordScreen />, { wrapper: TestApi });
  fill({ 'Current password': 'the old one', 'New password': 'long enough' });
  await press('Change password');
  await screen.findByText(/may or may not have gone through/);
  await press('Change password');
  await waitFor(() => expect(visited()).toEqual({ name: 'Before' }));
});

test('a new address needs the password and then its code', async () => {
  server.on(api.requestEmailCode, {});
  server.on(api.confirmEmail, account({ email: 'new@example.com', emailConfirmed: true }));
  await signInAs();
  renderScreen(<EmailScreen />, { wrapper: TestApi });
  expect(screen.queryByLabelText('Current password')).toBeNull();
  fill({ Email: 'new@example.com', 'Current password': 'the old one' });
  await press('Send code');
  await screen.findByText(/^We sent a code to new@example.com/);
  fill({ Code: 'abcd 2345' });
  await press('Confirm address');
  await waitFor(() => expect(useSession.getState().me.email).toBe('new@example.com'));
  expect(server.requests(api.requestEmailCode)[0].body.password).toBe('the old one');
});

test('the Profile tab finds its diner by id, since a handle can pass to another', async () => {
  const { id } = await signInAs();
  renderScreen(<ProfileScreen />, { wrapper: TestApi });
  await screen.findByText(`No handler for /users/${id}.`);
});

test('a name leaves its sentence reading left to right', () => {
  const sentence = (name) => t('notifications.follow', { name });
  expect(sentence('Mira\u202e')).toBe('Mira started following you');
  expect(sentence('ميرا')).toBe('\u2068ميرا\u2069 started following you');
  expect(sentence("Ben's <3")).toBe("Ben's <3 started following you");
});

describe('a forgotten password', () => {
  const open = () =>
    renderScreen(<ResetPasswordScreen />, {
      params: { email: 'ana@example.com' },
      wrapper: TestApi,
    });

  test('names whom to ask where the server sends no mail', async () => {
    server.on(api.getService, { ...SERVICE, sendsMail: false, contactEmail: 'help@example.com' });
    open();
    await screen.findByText(/^Write to help@example.com/);
    expect(screen.queryByText('Send code')).toBeNull();
  });

  test('promises no code when it is asked for too soon, and takes the earlier one', async () => {
    server.refuse(api.requestPasswordReset, 429, { message: 'Try again in 40 seconds.' });
    open();
    await press('Send code');
    await screen.findByText('Try again in 40 seconds.');
    fireEvent.press(screen.getByText('I already have a code'));
    await screen.findByText(/^Enter the latest code/);
  });

  test('does not spend the code again when only the sign-in after it failed', async () => {
    server.on(api.requestPasswordReset, {});
    server.on(api.resetPassword, {});
    server.on(api.signIn, NO_ANSWER);
    open();
    await press('Send code');
    await screen.findByText('Check your email');
    fill({ Code: 'abcd 2345', 'New password': 'long enough' });
    await press('Set password and sign in');
    await screen.findByText(/connection/);
    server.on(api.signIn, { token: 'new', user: account() });
    await press('Set password and sign in');
    await waitFor(() => expect(useSession.getState().token).toBe('new'));
    expect(server.requests(api.resetPassword)).toHaveLength(1);
  });
});
