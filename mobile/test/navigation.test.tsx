import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Navigation } from '@/app/shell/Navigation';
import { linkTo, navigationRef } from '@/lib/navigation';
import { endSession } from '@/stores/session';
import { signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';

jest.mock('expo-linking', () => ({
  createURL: () => 'fooddiscovery://',
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove: () => undefined })),
}));

// The real shell, with screens that only name themselves.
jest.mock('@/app/routes', () => {
  const { Screen } = require('@/components/shared');
  const named = (title, tab) =>
    function Named() {
      return <Screen title={title} tab={tab} />;
    };
  const screens = [
    ['Welcome', { path: 'welcome', screen: named('Welcome'), open: true }],
    ['TasteSetup', { path: 'taste', screen: named('Your taste') }],
    ['Home', { path: '', screen: named('Home', true) }],
    ['Diner', { path: 'diners/:handle', load: async () => ({ default: named('A diner') }) }],
    ['Guide', { path: 'guides/:token', alias: ['g/:token'], screen: named('A guide') }],
    ['Compose', { path: 'compose', screen: named('New post') }],
    ['Moderation', { path: 'moderation', screen: named('Queue') }],
  ];
  return { screens };
});

const start = () => render(<Navigation />, { wrapper: TestApi });
const receiveLink = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

test('a link waits through sign-in and taste set-up, and Back leads Home', async () => {
  start();
  await screen.findByText('Welcome');
  receiveLink('fooddiscovery://diners/rui?tab=recommendations');
  receiveLink('fooddiscovery://no-such-screen');
  await signInAs({ taste: null });
  await screen.findByText('Your taste');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await signInAs();
  await screen.findByText('A diner');
  expect(navigationRef.getCurrentRoute().params).toEqual({ handle: 'rui', tab: 'recommendations' });
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the next account does not inherit a link', async () => {
  start();
  receiveLink('https://api.test/diners/rui');
  await signInAs();
  await screen.findByText('A diner');
  act(endSession);
  await screen.findByText('Welcome');
  await signInAs({ handle: 'bea' });
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('"+" opens the chosen screen', async () => {
  await signInAs();
  start();
  await press('Create');
  await press(/^Post/);
  expect(await screen.findByText('New post', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test.each([
  ['diner', 0],
  ['moderator', 1],
])('the menu of a %s has %d Moderation rows', async (role, rows) => {
  await signInAs({ role });
  start();
  await press('Menu');
  await screen.findByText('@ana');
  expect(screen.queryAllByText('Moderation')).toHaveLength(rows);
});

test('a shared link names the server and the screen', () => {
  expect(linkTo('Diner', { handle: 'rui', tab: 'recommendations' })).toBe(
    'https://api.test/diners/rui?tab=recommendations',
  );
});

test("a link to the server's page for strangers opens its screen", async () => {
  start();
  receiveLink('https://api.test/g/secret');
  await signInAs();
  await screen.findByText('A guide');
  expect(navigationRef.getCurrentRoute().params).toEqual({ token: 'secret' });
});
