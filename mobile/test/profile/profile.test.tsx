import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Share } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import DinerScreen from '@/app/profile/DinerScreen';
import ProfileFormScreen from '@/app/profile/ProfileFormScreen';
import { RecommendSheet } from '@/components/profile/RecommendSheet';
import { Button } from '@/components/shared';
import { queryClient } from '@/lib/api/cache';
import { useUnsent } from '@/lib/outbox/store';
import { account, fakeServer, refusal, setConnected, signInAs, TestApi } from '@/test/api';
import { postOf } from '@/test/posts/fixtures';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

// Phones bundle the source, whose callbacks all become worklets; Jest would take the CommonJS build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Jest's scroll views have no native tag to follow, which Reanimated would warn of in each test.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const page = (items) => ({ items, nextCursor: null });

function profileOf(changes) {
  const counts = { followerCount: 7, followingCount: 2, postCount: 0, reviewCount: 0 };
  const relation = { following: false, followsViewer: false, similarity: 93 };
  return { ...account(changes), ...counts, ...relation, recommendationCount: 3, ...changes };
}

const entries = ['Alba', 'Brasa', 'Cais'].map((name, index) => ({
  id: `entry-${name}`,
  rank: index + 1,
  note: `Go to ${name}`,
  stars: 4,
  topDish: null,
  saved: true,
  venue: {
    id: `00000000-0000-0000-0000-00000000000${index}`,
    name,
    match: { percent: 80, estimate: false },
    fit: { capped: false, gap: null, unconfirmed: [] },
    kind: 'cafe',
    cuisines: [],
    city: 'Lisbon',
    distanceMeters: null,
    photoPath: null,
  },
}));

let server;

async function openDiner(changes, tab) {
  server = fakeServer();
  server.on(api.getProfile, profileOf(changes));
  server.on(api.userPosts, page([]));
  server.on(api.userRecommendations, page(entries));
  await signInAs({ handle: 'ana' });
  const params = { handle: changes.handle, tab };
  renderScreen(<DinerScreen />, { name: 'Diner', params, wrapper: TestApi });
  await screen.findByRole('button', { name: '7 Followers' });
}

/** An answer that the test gives when it is ready. */
function held(route) {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  server.on(route, () => answer);
  return (reply) => act(async () => give(reply));
}

const order = () =>
  screen
    .getAllByLabelText(/^Move or remove/)
    .map(({ props }) => props.accessibilityLabel.slice(15));

describe("another's profile", () => {
  const ben = { handle: 'ben', displayName: 'Ben' };

  test('Follow answers at once, and is taken back when refused', async () => {
    await openDiner(ben);
    const answer = held(api.follow);
    await press('Follow Ben');
    await screen.findByRole('button', { name: '8 Followers' });
    expect(screen.getByRole('button', { name: 'Following Ben. Unfollow' })).toBeTruthy();
    await answer(refusal(403, { message: 'Not today.' }));
    await screen.findByRole('button', { name: '7 Followers' });
    expect(screen.getByText('Not today.')).toBeTruthy();
  });

  test('an empty grid leads to their recommendations', async () => {
    await openDiner(ben);
    await screen.findByText("@ben hasn't posted a meal.");
    await press('See their recommendations');
    expect(await screen.findByText('“Go to Alba”')).toBeTruthy();
    expect(screen.queryByLabelText(/^Move or remove/)).toBeNull();
  });

  test.each([
    ['bronze', 0],
    ['silver', 1],
  ])('a %s diner shows %i badges', async (tier, count) => {
    await openDiner({ ...ben, tier });
    expect(screen.queryAllByLabelText(/ badge$/)).toHaveLength(count);
  });

  test.each([
    ['gold', 0],
    ['platinum', 1],
  ])("a %s diner's recommendations tab has %i rosettes", async (tier, count) => {
    await openDiner({ ...ben, tier });
    const tab = screen.getByRole('tab', { name: /Recommendations/ });
    expect(tab.findAllByProps({ name: 'award' }, { deep: false })).toHaveLength(count);
  });

  test("the system's share sheet gets the link once", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openDiner(ben);
    await press('More options');
    await press('Share profile');
    await waitFor(() => expect(share).toHaveBeenCalled());
    const [{ message, url }] = share.mock.lastCall;
    expect(Platform.OS === 'ios' ? url : message).toMatch(/ben$/);
    expect(`${message} ${url}`.match(/handle=ben|diners\/ben/g)).toHaveLength(1);
  });
});

describe("one's own profile", () => {
  const openList = async () => {
    await openDiner({ handle: 'ana' }, 'recommendations');
    await screen.findByText('Alba');
  };

  test('is known by its handle in any case', async () => {
    await openDiner({ handle: 'ANA' });
    expect(await screen.findByText('Start your food diary')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /^Follow / })).toBeNull();
  });

  test('shows a queued post, and its points as pending', async () => {
    await openDiner({ handle: 'ana' });
    setConnected(false);
    const queued = { id: 'queued', action: 'createPost', title: 'Alba', earns: ['post'] };
    const sending = { input: {}, photos: [{ name: 'lunch.jpg' }] };
    act(() => useUnsent.setState({ queue: [{ ...queued, ...sending }] }));
    expect(await screen.findByLabelText('Post at Alba, pending')).toBeTruthy();
    expect(screen.getByText(/\+10 pending/)).toBeTruthy();
  });

  test('shows a post whose answer was lost once, and marks a hidden one', async () => {
    await openDiner({ handle: 'ana' });
    const failed = { id: 'queued', action: 'createPost', title: 'Alba', earns: [], input: {} };
    const lost = {
      failure: 'No answer.',
      mayBeSent: true,
      photos: [{ name: 'lunch.jpg', mediaPath: 'photos/one' }],
    };
    act(() => useUnsent.setState({ queue: [{ ...failed, ...lost }] }));
    await press(/Alba/);
    await press('Discard');
    expect(await screen.findByText(/may have reached the server already/)).toBeTruthy();

    server.on(api.userPosts, page([postOf({ author: account(), hidden: true })]));
    await act(() => queryClient.invalidateQueries());
    expect(await screen.findByLabelText(/Red Lantern.*Hidden$/)).toBeTruthy();
    expect(screen.queryByText('Failed')).toBeNull();
  });

  test('a drop names its neighbour, and goes back if the server refuses', async () => {
    await openList();
    const answer = held(api.moveRecommendation);
    act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 0, to: 1 }));
    await waitFor(() => expect(order()).toEqual(['Brasa', 'Alba', 'Cais']));
    expect(server.requests(api.moveRecommendation)).toMatchObject([
      { params: { venueId: entries[0].venue.id }, body: { afterVenueId: entries[1].venue.id } },
    ]);
    await answer(refusal(409));
    await waitFor(() => expect(order()).toEqual(['Alba', 'Brasa', 'Cais']));
  });

  test('Undo shows at once, and is sent only after the removal', async () => {
    await openList();
    const answer = held(api.removeRecommendation);
    server.on(api.restoreRecommendation, {});
    await press('Move or remove Brasa');
    await press('Remove');
    await screen.findByRole('tab', { name: 'Recommendations 2' });
    await press('Undo');
    await waitFor(() => expect(order()).toEqual(['Alba', 'Brasa', 'Cais']));
    expect(server.requests(api.restoreRecommendation)).toHaveLength(0);
    await answer({});
    await waitFor(() => expect(server.requests(api.restoreRecommendation)).toHaveLength(1));
  });

  test('a note that fails to save stays in its editor', async () => {
    await openList();
    server.refuse(api.recommend, 403, { message: 'Not today.' });
    await press(/Edit note on Cais/);
    fireEvent.changeText(screen.getByLabelText('Your note'), 'Ask for the terrace');
    await press('Save note');
    expect(await screen.findByText('Not today.')).toBeTruthy();
    expect(screen.getByDisplayValue('Ask for the terrace')).toBeTruthy();
  });
});

test('the form sends only what changed, and shows a refusal beside its field', async () => {
  server = fakeServer();
  server.on(api.checkHandle, { available: true });
  const message = 'That handle is taken.';
  server.refuse(api.changeProfile, 409, { message, fields: { handle: message } });
  await signInAs({ handle: 'ana' });
  const { visited } = renderScreen(<ProfileFormScreen />, { wrapper: TestApi });
  fireEvent.changeText(screen.getByLabelText('Handle'), 'ana_eats');
  await screen.findByText('@ana_eats is available.');
  await press('Save');
  await screen.findByText(message);
  expect(server.requests(api.changeProfile)[0].body).toEqual({ handle: 'ana_eats' });

  server.on(api.changeProfile, account({ handle: 'ana_eats' }));
  await press('Save');
  await waitFor(() => expect(visited()).toEqual({ name: 'Before' }));
});

test('a note typed in the sheet outlasts closing it, and gives way once it is saved', async () => {
  server = fakeServer();
  server.on(api.ownRecommendation, { saved: false, note: '' });
  server.on(api.recommend, { earned: { points: 5, capped: false } });
  await signInAs();
  function Opener() {
    const [visible, setVisible] = useState(true);
    return (
      <>
        <Button label="Open" onPress={() => setVisible(true)} />
        <RecommendSheet
          venue={entries[0].venue}
          visible={visible}
          onClose={() => setVisible(false)}
        />
      </>
    );
  }
  const reopen = async () => {
    await waitFor(() => expect(screen.queryByLabelText('Your note')).toBeNull(), { timeout: 5000 });
    await press('Open');
  };
  renderScreen(<Opener />, { wrapper: TestApi });
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'The broth');
  await press('Close');
  await reopen();
  server.on(api.ownRecommendation, { saved: true, note: 'Changed elsewhere' });
  await press('Add to Recommendations');
  await waitFor(() =>
    expect(server.requests(api.recommend)[0].body).toEqual({ note: 'The broth' }),
  );
  await reopen();
  expect(await screen.findByDisplayValue('Changed elsewhere')).toBeTruthy();
});
