// The whole app, from its launch, against stand-ins for the phone and the server.
import { api } from '@food/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { hideAsync } from 'expo-splash-screen';
import {
  KeyboardAvoidingView,
  Linking,
  Platform,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { App } from '@/app/App';
import { DayField } from '@/components/owners/DayField';
import { ProofField } from '@/components/owners/ProofField';
import { queryClient } from '@/lib/api/cache';
import { uploadFile } from '@/lib/api/upload';
import { navigationRef } from '@/lib/navigation';
import { refreshPosition } from '@/lib/position';
import { readJson, saveJson } from '@/lib/storage/json';
import { saveToken } from '@/lib/storage/token';
import { useSession } from '@/stores/session';
import { account, fakeServer, NO_ANSWER, setConnected } from '@/test/api';
import { pageOf, venueCard } from '@/test/match/fixtures';
import { pickedPhoto } from '@/test/offline/support';
import { postOf } from '@/test/posts/fixtures';
import { leaveAndReturn, location, moveKeyboard, openLink } from '@/test/support/device';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('@/test/support/device').locationModule,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: async () => 'fooddiscovery://posts/post-1',
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));
jest.mock('@/lib/photos/shrink', () => ({ shrink: async ({ uri }) => uri }));
// The stand-in server's tests send real chunks.
jest.mock('@/lib/api/upload', () => ({ uploadFile: jest.fn(async () => 'photos/sent') }));
jest.mock('@/app/gestureScreens', () => ({
  get Compose() {
    return require('@/app/posts/ComposeScreen').default;
  },
  __esModule: true,
}));
// The date picker's own code runs, down to Android's four dialogs.
const mockDateDialog = { open: jest.fn() };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: (options) => mockDateDialog.open(options) };
  const getEnforcing = (name) => (/^RNC.*Picker$/.test(name) ? dialog : actual.getEnforcing(name));
  return { ...actual, getEnforcing };
});

Constants.executionEnvironment = 'bare';

const LISBON = { id: '2267057', name: 'Lisbon' };
const SLOW = { timeout: 30_000 };
const post = postOf();

let server;
beforeEach(async () => {
  server = fakeServer();
  server.on(api.forYou, pageOf(venueCard()));
  server.on(api.followingFeed, { ...pageOf(post), followsAnyone: true });
  server.on(api.getPost, post);
  for (const list of [api.dishesForYou, api.listCities, api.postComments, api.userPosts]) {
    server.on(list, pageOf());
  }
});

/** Starts the app as the system does, with only the keychain and the disk to go by. */
async function launch(changes) {
  await Promise.all([saveToken('token'), saveJson('session.me', account(changes))]);
  await refreshPosition();
  useSession.setState({ restored: false, token: null, me: null });
  return render(<App />);
}

const tap = async (text) => {
  const control = await screen.findByText(text, {}, SLOW);
  await act(async () => fireEvent.press(control));
};

// First, since the system gives the launching link once.
test('a link opens the app on its screen, and so does one that arrives later', async () => {
  await launch({ homeCity: LISBON });
  await screen.findByText('Worth the queue', {}, SLOW);
  expect(hideAsync).toHaveBeenCalled();
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();

  await openLink('exp+food-discovery://expo-development-client/?url=http://192.168.1.2:8081');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
  await openLink('fooddiscovery://posts/post-2');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Post', params: { id: 'post-2' } });
});

test('a refused location leads to Settings, and what is allowed there counts on return', async () => {
  location.answer = 'denied';
  await launch();
  await screen.findByText('Use my location');
  expect(location.prompts).toBe(0);
  await tap('Use my location');
  await press(/settings/i);
  expect(Linking.openSettings).toHaveBeenCalled();

  location.status = 'granted';
  await act(async () => leaveAndReturn());
  await screen.findByText('Red Lantern');
  expect(server.requests(api.forYou).at(-1).query).toMatchObject({ lat: 38.7, lon: -9.1 });
  expect(location.prompts).toBe(1);
});

test('with Location off, Android offers to turn it on once, after the tap', async () => {
  location.on = false;
  await launch();
  await tap('Use my location');
  await screen.findByText('Choose your home city');
  await act(async () => leaveAndReturn());
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(location.dialogs).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('pulling a list down fetches it again, and the spinner stays until the answer', async () => {
  await launch({ homeCity: LISBON });
  await screen.findByText('Red Lantern');
  let answer;
  server.on(api.forYou, () => new Promise((resolve) => (answer = resolve)));
  const control = () => screen.UNSAFE_getByType(RefreshControl);
  await act(async () => fireEvent(control(), 'refresh'));
  await waitFor(() => expect(answer).toBeDefined());
  expect(control().props.refreshing).toBe(true);
  await act(async () => answer(pageOf(venueCard({ name: 'Casa Nova' }))));
  await screen.findByText('Casa Nova');
  await waitFor(() => expect(control().props.refreshing).toBe(false));
});

test('Following keeps its list behind For You, and Home takes only the front one to its top', async () => {
  await launch({ homeCity: LISBON });
  await tap('Following');
  const shown = await screen.findByText('Worth the queue');
  await tap('For You');
  expect(screen.queryByText('Worth the queue')).toBeNull();
  await tap('Following');
  expect(screen.getByText('Worth the queue') === shown).toBe(true);

  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Home' })));
  expect(scrollTo.mock.calls).toMatchObject([[{ y: 0, animated: true }]]);
});

test('a form, and what it answers, stay above the keyboard', async () => {
  const comment = {
    id: 'c',
    postId: post.id,
    author: account(),
    text: 'Yum',
    createdAt: post.createdAt,
  };
  server.on(api.addComment, { ...comment, earned: { points: 2, capped: false } });
  await launch({ homeCity: LISBON });
  await screen.findByText('Red Lantern');
  await openLink('fooddiscovery://posts/post-1');
  const field = await screen.findByLabelText('Add a comment', {}, SLOW);
  const frame = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType(View);
  const layout = { x: 0, y: 0, width: 375, height: 667 };
  await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const room = () => Object.assign({}, ...[frame().props.style].flat(9)).paddingBottom;

  await moveKeyboard(302, 667);
  expect(room()).toBe(302);
  expect(frame().findAll((node) => node === field)).toHaveLength(1);
  fireEvent.changeText(field, 'Yum');
  await press('Send');
  await screen.findByText('+2 points');
  const [toasts] = screen.UNSAFE_getAllByProps({ role: 'status', pointerEvents: 'box-none' });
  expect(toasts.props.style).toEqual({ top: expect.any(Number) });
  await moveKeyboard(0, 667);
  expect(room()).toBe(0);
});

test('a photo from the picker becomes a published post, which Following points to', async () => {
  const mine = postOf({ id: 'mine', author: account(), createdAt: new Date().toISOString() });
  server.on(api.followingFeed, { ...pageOf(), followsAnyone: false });
  server.on(api.createPost, () => {
    server.on(api.userPosts, pageOf(mine));
    return { ...mine, earned: { points: 10, capped: false } };
  });
  server.on(api.nearbyVenues, { venues: [venueCard()] });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [pickedPhoto('bytes')] });
  await launch({ homeCity: LISBON });
  await screen.findByText('Red Lantern');
  await openLink(`fooddiscovery://compose?venueId=${venueCard().id}`);
  await tap('Add photos');
  await press('Choose from library');
  await screen.findByLabelText('Photo 1 of 1');
  await press('Publish');

  await screen.findByText('Follow people to fill your feed', {}, SLOW);
  expect(uploadFile.mock.lastCall[0].uri).toContain('/unsent/');
  expect(server.requests(api.createPost)).toMatchObject([
    { body: { venueId: venueCard().id, photoPaths: ['photos/sent'] } },
  ]);
  await tap('Posted');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Post', params: { id: 'mine' } });
});

test('a cold start without a network shows the saved lists under the banner', async () => {
  const first = await launch({ homeCity: LISBON });
  await screen.findByText('Red Lantern');
  const key = `cache.${account().id}`;
  await waitFor(async () => expect(JSON.stringify(await readJson(key))).toContain('Red Lantern'));
  first.unmount();
  queryClient.clear();

  server = fakeServer();
  for (const route of Object.values(api)) server.on(route, NO_ANSWER);
  setConnected(false);
  await launch({ homeCity: LISBON });
  await screen.findByText('Red Lantern');
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
  expect(useSession.getState().token).toBe('token');
});

test('the document picker gives a proof; cancelling, a huge file and a failure give none', async () => {
  const onChange = jest.fn();
  renderScreen(<ProofField proof={null} onChange={onChange} disabled={false} />);
  const file = { uri: 'file:///cache/lease.pdf', name: 'lease.pdf', mimeType: 'application/pdf' };
  const choose = (outcome) => {
    getDocumentAsync.mockImplementationOnce(outcome);
    return press(/proof/i);
  };
  await choose(async () => ({ canceled: true, assets: null }));
  expect(screen.queryByRole('alert')).toBeNull();
  await choose(async () => ({ canceled: false, assets: [{ ...file, size: 30e6 }] }));
  const tooLarge = screen.getByRole('alert');
  expect(tooLarge).toHaveTextContent(/20 MB/);
  await choose(() => Promise.reject(new Error('Different document picking in progress')));
  expect(screen.getByRole('alert')).not.toHaveTextContent(/20 MB/);
  expect(onChange).not.toHaveBeenCalled();
  await choose(async () => ({ canceled: false, assets: [{ ...file, size: 9000 }] }));
  expect(onChange).toHaveBeenCalledWith({ uri: file.uri, name: file.name });
});

test("the date picker's instant becomes the day that the phone showed", async () => {
  const onChange = jest.fn();
  const timestamp = new Date(2027, 0, 20, 23, 30).getTime();
  mockDateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  renderScreen(<DayField label="Last day" day="2027-01-18" onChange={onChange} />);
  await press(/^Last day/);
  if (Platform.OS === 'ios') {
    await screen.findByText('Done');
    const calendar = screen.UNSAFE_getByType('RNDateTimePicker');
    act(() => calendar.props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }));
  }
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-01-20'));
});
