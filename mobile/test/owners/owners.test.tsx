import { api, maxUploadBytes } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform, TurboModuleRegistry } from 'react-native';
import AddMenuScreen from '@/app/owners/AddMenuScreen';
import ClaimScreen from '@/app/owners/ClaimScreen';
import DashboardScreen from '@/app/owners/DashboardScreen';
import DishFormScreen from '@/app/owners/DishFormScreen';
import OfferFormScreen from '@/app/owners/OfferFormScreen';
import { dinersGroups, searchOf } from '@/components/menus/groups';
import { OfferPanels } from '@/components/owners/OfferPanels';
import { ReplyFooter } from '@/components/owners/ReplyFooter';
import { refreshReads } from '@/lib/api/cache';
import { uploadFile } from '@/lib/api/upload';
import { t } from '@/lib/i18n';
import { fakeServer, signInAs, TestApi } from '@/test/api';
import { dishCard, venueCard } from '@/test/match/fixtures';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// The Android dialogs are native modules. The library's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: jest.fn() };
  const getEnforcing = (name) => (/^RNC.*Picker$/.test(name) ? dialog : actual.getEnforcing(name));
  return { ...actual, getEnforcing };
});
jest.mock('@/lib/api/upload', () => ({ uploadFile: jest.fn() }));

const venue = venueCard();
const offer = {
  id: 'offer-1',
  venueId: venue.id,
  title: 'Free iced tea',
  text: '',
  startsAt: '2099-01-15T17:30:00.000Z',
  endsAt: '2099-01-19T08:00:00.000Z',
  firstDay: '2099-01-15',
  lastDay: '2099-01-18',
  minMatch: 70,
  status: 'draft',
  upcoming: false,
};

async function open(element, params, arrange = () => undefined) {
  const server = fakeServer();
  arrange(server);
  await signInAs();
  return { server, ...renderScreen(element, { params, wrapper: TestApi }) };
}

async function pickLastDay(date) {
  const dialog = TurboModuleRegistry.getEnforcing('RNCDatePicker');
  dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });
  await press(/^Last day/);
  if (Platform.OS === 'ios') {
    await screen.findByRole('button', { name: 'Done' });
    const calendar = screen.UNSAFE_getByType('RNDateTimePicker');
    act(() => calendar.props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
    await press('Done');
  }
}

test("the phone's date picker sets a day, and a day left alone keeps its instant", async () => {
  const params = { venueId: venue.id, offerId: offer.id };
  const { server, visited } = await open(<OfferFormScreen />, params, (server) => {
    server.on(api.getOffer, offer);
    server.on(api.editOffer, { ...offer, status: 'live', upcoming: true });
  });
  await pickLastDay(new Date(2099, 0, 20, 23, 30));
  await screen.findByText('Jan 20, 2099');
  fireEvent.changeText(screen.getByLabelText('Minimum match (%)'), ' ８５% ');
  await press('Publish');
  await screen.findByText('Offer scheduled');
  expect(server.requests(api.editOffer)[0].body).toEqual({
    title: offer.title,
    text: '',
    startsAt: offer.startsAt,
    endsAt: '2099-01-20',
    minMatch: 85,
    status: 'live',
  });
  expect(visited()).toEqual({ name: 'Before' });
});

test('a fresh answer replaces the untouched fields, and a refusal loses no typing', async () => {
  const params = { venueId: venue.id, offerId: offer.id };
  const { server } = await open(<OfferFormScreen />, params, (server) => {
    server.on(api.getOffer, offer);
    server.refuse(api.editOffer, 409, { message: '2 offers already run.' });
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Free coffee');
  server.on(api.getOffer, { ...offer, title: 'Tea', text: 'Changed elsewhere' });
  await act(() => refreshReads('now'));
  await screen.findByDisplayValue('Changed elsewhere');
  await press('Publish');
  await screen.findByText('2 offers already run.');
  expect(screen.getByDisplayValue('Free coffee')).toBeTruthy();
});

test('a proof comes from the document picker, is refused when too large, and travels once', async () => {
  const { server, visited } = await open(<ClaimScreen />, { venueId: venue.id }, (server) => {
    server.on(api.getVenue, { ...venue, claimed: false, claimPending: false });
    server.refuse(api.claimVenue, 404, { message: 'Not now.' });
  });
  const lease = { uri: 'file:///cache/lease.pdf', name: 'lease.pdf', size: 900 };
  const choose = async (assets) => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: !assets, assets });
    await press(/^Proof of ownership/);
  };
  uploadFile.mockResolvedValue('proofs/a.pdf');

  await choose([{ ...lease, size: maxUploadBytes('proof') + 1 }]);
  await screen.findByText('That file is over 20 MB. Choose a smaller one.');
  expect(screen.getByRole('button', { name: 'Send for review' })).toBeDisabled();
  await choose([lease]);
  await screen.findByText('lease.pdf');
  await choose(null);
  await press('Send for review');
  await screen.findByText('Not now.');
  server.on(api.claimVenue, {});
  await press('Send for review');
  await waitFor(() => expect(visited()).toEqual({ name: 'Before' }));
  expect(uploadFile.mock.calls).toMatchObject([
    [{ uri: lease.uri }, 'proof', expect.anything(), expect.anything()],
  ]);
  expect(server.requests(api.claimVenue)[1].body).toEqual({ proofPath: 'proofs/a.pdf' });
});

test('an early offer says so, and a cached one that is over is not shown', async () => {
  const over = { ...offer, id: 'over', title: 'Old news', endsAt: '2020-01-01T00:00:00.000Z' };
  await open(<OfferPanels offers={[{ ...offer, status: 'live', upcoming: true }, over]} />);
  await screen.findByText('Early access · Jan 15, 2099 to Jan 18, 2099');
  expect(screen.queryByText('Old news')).toBeNull();
});

test('removing a reply can be undone', async () => {
  const review = { id: 'r1', author: { displayName: 'Ben' }, text: 'Good', ownerReply: 'Thanks' };
  const { server } = await open(<ReplyFooter review={review} />, undefined, (server) => {
    server.on(api.deleteReply, { ownerReply: null });
    server.on(api.replyToReview, { ownerReply: 'Thanks' });
  });
  await press('Remove reply');
  await press('Undo');
  await waitFor(() =>
    expect(server.requests(api.replyToReview)).toMatchObject([{ body: { text: 'Thanks' } }]),
  );
});

test.each([
  ['offer', OfferFormScreen],
  ['dish', DishFormScreen],
])('a link to the form for a new %s shows a non-owner no form', async (_, Form) => {
  await open(<Form />, { venueId: venue.id }, (server) => {
    server.on(api.getVenue, { ...venue, ownedByMe: false });
    server.refuse(api.venueStatistics, 403, { message: 'Not yours.' });
  });
  await screen.findByText(t('owners.manage.notYours'));
  expect(screen.queryByLabelText(/^(Title|Name)/)).toBeNull();
});

test('the dashboard drops a rejection that a later claim replaced, and marks a hidden place', async () => {
  const now = new Date().toISOString();
  const claim = (status) => ({ id: status, venue, status, createdAt: now, decidedAt: now });
  await open(<DashboardScreen />, undefined, (server) => {
    server.on(api.ownClaims, { items: [claim('approved'), claim('rejected')], nextCursor: null });
    server.on(api.ownVenues, { items: [{ ...venue, hidden: true }], nextCursor: null });
  });
  await screen.findByText(/^Hidden from others/);
  expect(screen.queryByText('Not approved')).toBeNull();
});

describe('menus', () => {
  const entry = (name, given) => ({
    name,
    section: 'Mains',
    description: null,
    price: 9,
    dietary: [],
    changes: null,
    ...given,
  });
  const dish = (name, given) =>
    dishCard({ ...entry(name), id: name, position: null, offMenu: false, ...given });
  const owned = { ...venue, ownedByMe: true, currency: 'EUR', dishes: [], offMenuDishes: [] };

  test('a refusal keeps the pasted text, and only what is ticked is saved', async () => {
    const { server } = await open(<AddMenuScreen />, { venueId: venue.id }, (fake) => {
      fake.on(api.getVenue, owned);
      fake.refuse(api.previewMenu, 422, { message: 'No dish was found.' });
      fake.on(api.saveMenu, { added: 1, updated: 1, takenOff: 1 });
    });
    fireEvent.changeText(await screen.findByLabelText('Paste your menu'), 'Dal 9');
    await press('Preview');
    await screen.findByText('No dish was found.');
    expect(screen.getByLabelText('Paste your menu')).toHaveDisplayValue('Dal 9');

    server.on(api.previewMenu, {
      currency: 'EUR',
      dishes: [entry('Dal'), entry('Rice'), entry('Naan', { changes: ['price'], price: 2.5 })],
      leftOut: ['Prices include VAT'],
      absent: [{ id: venue.id, name: 'Winter stew' }],
    });
    await press('Preview');
    await screen.findByText('Already listed: only its price changes');
    expect(screen.getByText('€2.50')).toBeVisible();
    fireEvent.press(screen.getByText('Rice'));
    fireEvent.press(screen.getByRole('switch'));
    await press('Add 1 dish, update 1, take off 1');
    await waitFor(() => expect(server.requests(api.saveMenu)).toHaveLength(1));
    expect(server.requests(api.saveMenu)[0].body).toMatchObject({
      dishes: [{ name: 'Dal' }, { name: 'Naan' }],
      takeOff: [venue.id],
    });
  });

  test('a diner gets the best matches, then the sections, and a search that folds', () => {
    const match = (percent) => ({ match: { percent, estimate: false } });
    const groups = dinersGroups({
      dishes: [
        dish('Best', { ...match(95), position: 4 }),
        dish('Poor', { ...match(40), position: 3 }),
        dish('Pão', {
          ...match(null),
          section: 'Starters',
          position: 1,
          description: 'With olives',
        }),
        dish('Added', { ...match(null), section: null }),
        dish('Prawns', { ...match(99), diet: { vegan: 'conflict' }, position: 2 }),
      ],
      offMenuDishes: [dish('Old', { offMenu: true })],
    });
    const names = (found) => found.flatMap(({ items }) => items.map(({ name }) => name));
    expect(names(groups)).toEqual(['Best', 'Pão', 'Poor', 'Added', 'Prawns', 'Old']);
    expect(names(searchOf(groups)(' OLIV pao'))).toEqual(['Pão']);
  });
});
