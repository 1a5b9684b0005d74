import { api } from '@food/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import NotificationsScreen from '@/app/settings/NotificationsScreen';
import SettingsScreen from '@/app/settings/SettingsScreen';
import { Bell } from '@/components/notifications/Bell';
import { CrashBoundary } from '@/components/offline/CrashBoundary';
import { publish } from '@/lib/outbox';
import { announce } from '@/lib/push/announce';
import { pushChannel } from '@/lib/push/channel';
import { account, fakeServer, setConnected, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { page, venue, VENUE_ID } from './support';

const SWITCHES = {
  follow: true,
  like: true,
  comment: true,
  reply: true,
  offer: false,
  claim: true,
  moderation: true,
};

function notification(changes) {
  const empty = { actor: null, venue: null, dishId: null, postId: null, text: null, detail: null };
  return { id: VENUE_ID, read: false, createdAt: '2026-01-01T12:00:00.000Z', ...empty, ...changes };
}
const actor = account({ handle: 'bruno', displayName: 'Bruno' });
const follow = (changes) => notification({ type: 'follow', subject: 'profile', actor, ...changes });

let server;
beforeEach(async () => {
  server = fakeServer();
  server.on(api.notificationSwitches, SWITCHES);
  server.on(api.readNotifications, {});
  await signInAs();
});
afterEach(() => jest.useRealTimers());

const show = (element) => renderScreen(element, { wrapper: TestApi });

test.each([
  ['Bruno started following you', follow(), 'Diner', { handle: 'bruno' }],
  ['Bruno liked your post', { type: 'like', actor, postId: 'p' }, 'Post', { id: 'p' }],
  ['Bruno commented on your post', { type: 'comment', actor, postId: 'p' }, 'Post', { id: 'p' }],
  [
    'Venue v replied to your review',
    { type: 'reply', subject: 'review', venue: venue('v'), dishId: 'd' },
    'Reviews',
    { venueId: 'v', dishId: 'd' },
  ],
  ['Venue v has an offer for you', { type: 'offer', venue: venue('v') }, 'Venue', { id: 'v' }],
  [
    'Your claim of Venue v was approved',
    { type: 'claim', detail: 'approved', venue: venue('v') },
    'ManageVenue',
    { id: 'v' },
  ],
  [
    'Your claim of Venue v was not approved',
    { type: 'claim', detail: 'rejected', venue: venue('v') },
    'Venue',
    { id: 'v' },
  ],
  [
    'Your post is visible again',
    { type: 'moderation', subject: 'post', detail: 'restored', postId: 'p' },
    'Post',
    { id: 'p' },
  ],
])('"%s" opens its subject and is marked as read', async (headline, item, name, params) => {
  server.on(api.notifications, page([notification(item)]));
  const view = show(<NotificationsScreen />);
  fireEvent.press(await screen.findByText(headline));
  expect(view.visited()).toEqual({ name, params });
  await waitFor(() =>
    expect(server.requests(api.readNotifications)).toMatchObject([
      { body: { throughId: VENUE_ID } },
    ]),
  );
  expect(screen.getByText('New')).toBeTruthy();
});

test('a received notification is shown, and the bell counts it', async () => {
  server.on(api.unreadNotifications, { count: 0 });
  show(<Bell />);
  await waitFor(() => expect(server.requests(api.unreadNotifications)).toHaveLength(1));
  await act(async () => undefined);
  server.on(api.unreadNotifications, { count: 1 });
  act(() => announce(follow()));
  expect(await screen.findByText('Bruno started following you')).toBeTruthy();
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeTruthy();
});

test('the local channel raises what is new in the list, once, until it is stopped', async () => {
  jest.useFakeTimers();
  const handler = jest.fn();
  const [old, fresh] = [follow(), follow({ id: 'new', createdAt: '2026-01-02T12:00:00.000Z' })];
  server.on(api.notifications, page([old]));
  const stops = [pushChannel.onReceive(handler), pushChannel.register()];
  await jest.advanceTimersByTimeAsync(1_000);
  server.on(api.notifications, page([fresh, old]));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(handler.mock.calls).toEqual([[fresh]]);
  stops.forEach((stop) => stop());
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.requests(api.notifications)).toHaveLength(3);
});

test('a toggle is saved, and goes back when there is no connection', async () => {
  server.on(api.switchNotifications, SWITCHES);
  show(<SettingsScreen />);
  fireEvent.press(await screen.findByRole('switch', { name: 'Likes', checked: true }));
  await screen.findByRole('switch', { name: 'Likes', checked: false });
  await waitFor(() =>
    expect(server.requests(api.switchNotifications)[0].body).toEqual({ like: false }),
  );
  setConnected(false);
  fireEvent.press(screen.getByRole('switch', { name: 'Comments' }));
  await screen.findByText(/needs a connection/);
  await screen.findByRole('switch', { name: 'Comments', checked: true });
});

test('Settings lists a rating that was refused later, until it is discarded', async () => {
  setConnected(false);
  const input = { params: { id: VENUE_ID }, body: { stars: 5 } };
  await publish(api.rateVenue, input, { kind: 'rating', title: 'Tasca' });
  show(<SettingsScreen />);
  await screen.findByText('Waiting to be sent');
  server.refuse(api.rateVenue, 403, { message: 'You own this place.' });
  setConnected(true);
  await screen.findByText('You own this place.');
  fireEvent.press(screen.getByLabelText('Discard: Rating of Tasca'));
  fireEvent.press(await screen.findByLabelText('Discard'));
  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
});

test('a screen that throws gives way to a way back', () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Home</Text>;
  }
  render(<Fragile />, { wrapper: CrashBoundary });
  broken = false;
  fireEvent.press(screen.getByText('Start again'));
  expect(screen.getByText('Home')).toBeTruthy();
  complaints.mockRestore();
});
