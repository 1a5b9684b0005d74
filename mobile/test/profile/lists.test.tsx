import { api, WANT_TO_TRY } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import ListScreen from '@/app/lists/ListScreen';
import { VenueRow } from '@/components/match/VenueRow';
import { useRead } from '@/lib/api';
import { publish } from '@/lib/outbox';
import { fakeServer, refusal, setConnected, signInAs, TestApi } from '@/test/api';
import { pageOf, venueCard } from '@/test/match/fixtures';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

const VENUE = venueCard();
const params = { id: VENUE.id };
const onWantToTry = { id: WANT_TO_TRY, venueId: VENUE.id };
const bookmark = () => screen.getByRole('checkbox', { name: 'Want to try Red Lantern' });
const tapBookmark = () => act(async () => fireEvent.press(bookmark()));

function Row() {
  const { data } = useRead(api.getVenue, { params });
  return data ? <VenueRow venue={data} from="ben" /> : null;
}

function serverWith(wanted) {
  const server = fakeServer();
  const venue = () => ({ ...VENUE, wanted });
  server.on(api.getVenue, venue);
  server.on(api.saveEntry, () => ((wanted = true), { note: '', venue: venue() }));
  server.on(api.removeEntry, () => ((wanted = false), { venue: venue() }));
  server.on(api.rateVenue, { avgRating: 4, earned: null });
  return server;
}

async function openRow(wanted) {
  const server = serverWith(wanted);
  await signInAs();
  renderScreen(<Row />, { wrapper: TestApi });
  await screen.findByText('Red Lantern');
  return server;
}

describe('a bookmark', () => {
  test('fills offline, is sent once with its source, and stays without a second read', async () => {
    const server = await openRow(false);
    setConnected(false);
    await tapBookmark();
    expect(bookmark()).toBeChecked();
    expect(await screen.findByText(/^Saved on this phone/)).toBeTruthy();
    expect(server.requests(api.saveEntry)).toEqual([]);

    setConnected(true);
    await waitFor(() => expect(server.requests(api.saveEntry)).toHaveLength(1));
    expect(server.requests(api.saveEntry)[0]).toMatchObject({
      params: onWantToTry,
      body: { from: 'ben' },
    });
    await act(async () => undefined);
    expect(bookmark()).toBeChecked();
    expect(server.requests(api.getVenue)).toHaveLength(1);
  });

  test('empties again when the server refuses, and says why', async () => {
    const server = await openRow(false);
    server.on(api.saveEntry, refusal(409, { message: 'This list is full.' }));
    await tapBookmark();
    expect(await screen.findByText('This list is full.')).toBeTruthy();
    expect(bookmark()).not.toBeChecked();
  });

  test('is taken off with an Undo that asks for the note back', async () => {
    const server = await openRow(true);
    await tapBookmark();
    expect(bookmark()).not.toBeChecked();
    await press('Undo');
    await waitFor(() => expect(server.requests(api.saveEntry)).toHaveLength(1));
    expect(server.requests(api.saveEntry)[0].body).toEqual({ restore: true });
    expect(bookmark()).toBeChecked();
  });
});

test.each([
  [true, 1],
  [false, 0],
])('two ratings of a place that is wanted (%s) bring %i offers', async (wanted, offers) => {
  const server = await openRow(wanted);
  for (const stars of [4, 5]) {
    await act(() => publish(api.rateVenue, { params, body: { stars } }, { title: VENUE.name }));
  }
  expect(screen.queryAllByText(/Take it off Want to try\?/)).toHaveLength(offers);
  if (wanted) await press('Take off');
  await waitFor(() => expect(server.requests(api.removeEntry)).toHaveLength(offers));
  expect(bookmark()).not.toBeChecked();
});

describe('a list', () => {
  const entry = (given) => ({ note: '', address: '', from: null, visit: null, ...given });
  const ENTRIES = [
    entry({
      id: 'a',
      name: VENUE.name,
      venue: { ...VENUE, wanted: true },
      from: { handle: 'ben' },
    }),
    entry({ id: 'b', name: 'Casa do Moinho', venue: null, hidden: false }),
    entry({ id: 'c', name: 'Reported', venue: null, hidden: true }),
  ];

  async function openList(entries) {
    const server = serverWith(true);
    server.on(api.getList, { id: WANT_TO_TRY, name: '', count: 3, shared: false, cities: [] });
    server.on(api.listEntries, entries);
    await signInAs();
    renderScreen(<ListScreen />, { name: 'List', params: { id: WANT_TO_TRY }, wrapper: TestApi });
    return server;
  }

  test('tells a name from a hidden place, and shows what waits offline', async () => {
    await openList(pageOf(...ENTRIES));
    await screen.findByText('From ben');
    expect(screen.getAllByRole('button', { name: /^Find or add/ })).toHaveLength(1);
    expect(screen.getByText('This place is not available at the moment')).toBeTruthy();

    setConnected(false);
    await press('Options for Red Lantern');
    await press('Add a note');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Ask for it hot');
    await press('Save note');
    expect(await screen.findByText('“Ask for it hot”')).toBeTruthy();

    const other = { params: { id: WANT_TO_TRY, venueId: 'another' } };
    await act(() => publish(api.saveEntry, other, { title: 'Doce Rio' }));
    expect(screen.getByText('Doce Rio')).toBeTruthy();
    expect(screen.getByText('Waiting to be sent')).toBeTruthy();
    await tapBookmark();
    expect(screen.queryByText('From ben')).toBeNull();
  });

  test('that failed to load does not pass for an empty one', async () => {
    await openList(refusal(403, { message: 'Not now.' }));
    expect(await screen.findByText('Not now.')).toBeTruthy();
    expect(screen.queryByText('Nothing to try yet')).toBeNull();
  });
});
