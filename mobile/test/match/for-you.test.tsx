import { api } from '@food/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { isTomorrow } from 'date-fns/isTomorrow';
import * as Location from 'expo-location';
import { ForYou } from '@/components/home/ForYou';
import { CityRow } from '@/components/match/CityPicker';
import { HomeCityRow } from '@/components/settings/HomeCityRow';
import { refreshPosition } from '@/lib/position';
import { setBrowsing } from '@/stores/browsing';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { pageOf, TASTE, venueCard } from './fixtures';

jest.mock('expo-location', () => ({
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const LISBON = { id: '2267057', name: 'Lisbon' };
const PORTO = { id: '2735943', name: 'Porto' };
const standAt = (latitude, longitude) =>
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });

afterEach(() => act(() => setBrowsing({ city: null, required: [] })));

async function openForYou(status, homeCity = null, dietary = [], beside = null) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  await refreshPosition();
  const server = fakeServer();
  server.on(api.forYou, () => pageOf(venueCard()));
  server.on(api.dishesForYou, () => pageOf());
  server.on(api.worthATry, () => pageOf());
  server.on(api.listCities, () => pageOf({ ...LISBON, countryName: 'Portugal', venueCount: 60 }));
  server.on(api.saveHomeCity, () => account({ taste: TASTE, homeCity: LISBON }));
  await signInAs({ taste: { ...TASTE, dietary }, homeCity });
  renderScreen(
    <>
      {beside}
      <ForYou />
    </>,
    { wrapper: TestApi },
  );
  return { server, asked: () => server.requests(api.forYou).map(({ query }) => query) };
}

test('the permission is asked for only on a tap, and a coarse position is sent', async () => {
  const { asked } = await openForYou('undetermined');
  const button = await screen.findByText('Use my location');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  standAt(38.72231234, -9.13934321);
  fireEvent.press(button);
  await screen.findByText('Red Lantern');
  expect(asked()).toMatchObject([{ lat: 38.7223, lon: -9.1393 }]);
});

test('denied, it asks for a home city, says why, and ranks by that city', async () => {
  const { asked } = await openForYou('denied');
  expect(await screen.findByText('Choose your home city')).toBeTruthy();
  fireEvent.press(await screen.findByText('Lisbon'));
  await screen.findByText('Red Lantern');
  expect(screen.getByText(/Without your location, places are ranked within Lisbon/)).toBeTruthy();
  expect(asked().at(-1)).toMatchObject({ cityId: LISBON.id });
});

test('a position that cannot be found falls back to the home city', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  const { asked } = await openForYou('granted', LISBON);
  await screen.findByText('Red Lantern');
  expect(asked()).toMatchObject([{ cityId: LISBON.id }]);
});

test("a pill for each of the diner's needs keeps the places that list it", async () => {
  const { asked } = await openForYou('denied', LISBON, ['vegetarian', 'nut-free']);
  await screen.findByText('Red Lantern');
  expect(screen.queryByText('Halal')).toBeNull();
  for (const need of ['Nut-free', 'Vegetarian', 'Nut-free']) {
    fireEvent.press(screen.getByText(need));
    await screen.findByText('Red Lantern');
  }
  expect(asked().map(({ dietary }) => dietary)).toEqual([
    undefined,
    'nut-free',
    'nut-free,vegetarian',
    'vegetarian',
  ]);
});

test('a few steps do not reload the list', async () => {
  standAt(38.7, -9.1);
  const { asked } = await openForYou('granted', LISBON);
  await screen.findByText('Red Lantern');
  standAt(38.7003, -9.1);
  await act(refreshPosition);
  standAt(38.71, -9.1);
  await act(refreshPosition);
  await screen.findByText('Red Lantern');
  expect(asked().map(({ lat }) => lat)).toEqual([38.7, 38.71]);
});

test('in a picked city, distances are still from the diner', async () => {
  standAt(38.7, -9.1);
  const { asked } = await openForYou('granted');
  act(() => setBrowsing({ city: PORTO }));
  await screen.findByText('Red Lantern');
  expect(asked().at(-1)).toMatchObject({ cityId: PORTO.id, lat: 38.7, lon: -9.1 });
  expect(screen.queryByText(/from its centre/)).toBeNull();
});

test('a home city chosen in Settings replaces a city picked earlier', async () => {
  const { asked } = await openForYou('denied', null, [], <HomeCityRow />);
  act(() => setBrowsing({ city: PORTO }));
  await screen.findByText('Red Lantern');
  fireEvent.press(screen.getByText('Home city'));
  fireEvent.press(await screen.findByText('Lisbon'));
  await screen.findByText(/ranked within Lisbon/);
  expect(asked().at(-1)).toMatchObject({ cityId: LISBON.id });
});

test('"Open now" offers the places with unknown hours at its end', async () => {
  const { server, asked } = await openForYou('denied', LISBON);
  const unlisted = { ...venueCard(), id: 'unlisted', name: 'Adega Funda' };
  server.on(api.forYou, ({ query }) => pageOf(query.hoursUnknown ? unlisted : venueCard()));
  fireEvent.press(await screen.findByText('Open now'));
  const offer = await screen.findByText('Show places with unknown hours');
  expect(asked().at(-1)).toMatchObject({ openAt: 'now' });
  expect(screen.queryByText('Adega Funda')).toBeNull();
  fireEvent.press(offer);
  await screen.findByText('Adega Funda');
  expect(screen.getByText('Red Lantern')).toBeTruthy();
});

test('the sheet sends each filter and the order', async () => {
  const { asked } = await openForYou('denied', LISBON);
  fireEvent.press(await screen.findByText('Filters'));
  const choices = [
    'Nearest',
    'At a time',
    'Tomorrow',
    /Within 500/,
    'Cheap',
    'Halal',
    'Cafés',
    'Greek',
  ];
  for (const choice of choices) fireEvent.press(await screen.findByText(choice));
  await screen.findByText('Filters · 6');
  const query = asked().at(-1);
  expect(query).toMatchObject({
    sort: 'distance',
    withinMeters: 500,
    priceBand: 1,
    dietary: 'halal',
    kind: 'cafe',
    cuisine: 'greek',
  });
  expect(isTomorrow(new Date(query.openAt))).toBe(true);
});

test.each([
  [{ district: 'Porto' }, 'Includes Porto · Italy'],
  [{ otherName: 'Napoli' }, 'Also called Napoli · Italy'],
])('a city that was found by %j says so', async (found, hint) => {
  const city = { name: 'Naples', region: null, countryName: 'Italy', venueCount: 0, ...found };
  renderScreen(<CityRow city={city} onPress={() => undefined} />);
  expect(await screen.findByText(hint)).toBeOnTheScreen();
});
