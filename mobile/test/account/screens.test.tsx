import { api } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import ChangePasswordScreen from '@/app/account/ChangePasswordScreen';
import ResetPasswordScreen from '@/app/account/ResetPasswordScreen';
import SettingsScreen from '@/app/settings/SettingsScreen';
import { useSession } from '@/stores/session';
import { account, fakeServer, NO_ANSWER, signInAs, TestApi } from '@/test/api';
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
    const data = { posts: [{ caption: 'Phở 🍜' }] };
    server.on(api.exportMyData, data);
    await open();
    await press(/^Download my data/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/food-discovery-ana-[\d-]{10}\.json$/);
    expect(mimeType).toBe('application/json');
    expect(JSON.parse(await new File(uri).text())).toEqual(data);
    await press('Sign out');
    expect(new File(uri).exists).toBe(false);
  });

  test('says why a download was refused', async () => {
    server.refuse(api.exportMyData, 403, { message: 'Not now.' });
    await open();
    await press(/^Download my data/);
    await screen.findByText('Not now.');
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
