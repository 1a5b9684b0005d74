import { api } from '@food/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { ForYou } from '@/components/home/ForYou';
import { refreshPosition } from '@/lib/position';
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
const standAt = (latitude, longitude) =>
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });

async function openForYou(status, homeCity = null, dietary = []) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  await refreshPosition();
  const server = fakeServer();
  server.on(api.forYou, () => pageOf(venueCard()));
  server.on(api.dishesForYou, () => pageOf());
  server.on(api.listCities, () => pageOf({ ...LISBON, countryName: 'Portugal', venueCount: 60 }));
  server.on(api.saveHomeCity, () => account({ taste: TASTE, homeCity: LISBON }));
  await signInAs({ taste: { ...TASTE, dietary }, homeCity });
  renderScreen(<ForYou />, { wrapper: TestApi });
  return { asked: () => server.requests(api.forYou).map(({ query }) => query) };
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
    'vegetarian,nut-free',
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
