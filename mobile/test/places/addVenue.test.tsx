import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import AddVenueScreen from '@/app/places/AddVenueScreen';
import { fakeServer, refusal, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const porto = {
  lat: 41.1,
  lon: -8.6,
  city: 'Porto',
  cityId: '2735943',
  country: 'PT',
  countryName: 'Portugal',
};
const house = { ...porto, label: 'Rua Nova 5, Porto', precision: 'address', address: 'Rua Nova 5' };
const rough = { ...house, label: 'Rua Nova 7, Porto', precision: 'estimated' };
const town = { ...porto, label: 'Porto, Portugal', precision: 'town', address: '' };

async function open() {
  const server = fakeServer();
  server.on(api.geocode, () => ({ items: [house, rough, town], nextCursor: null }));
  server.on(api.createVenue, ({ body }) =>
    body.differentPlace
      ? { id: 'new', name: body.name, pinRough: body.pinRough }
      : refusal(409, { code: 'already_listed', message: 'Listed', venueId: 'old' }),
  );
  await signInAs();
  const view = renderScreen(<AddVenueScreen />, {
    name: 'AddVenue',
    params: { name: 'Tasca' },
    wrapper: TestApi,
  });
  await screen.findByLabelText('Name');
  return { ...view, sent: () => server.requests(api.createVenue).map(({ body }) => body) };
}

async function choose({ label }) {
  fireEvent.changeText(screen.getByLabelText('Location'), 'porto');
  fireEvent.press(await screen.findByText(label, {}, { timeout: 5000 }));
}

test('an address sets the pin, and a branch is added after the question', async () => {
  const { sent, visited } = await open();
  await choose(house);
  await press('Add place');
  await press('Mine is a different place');
  await waitFor(() => expect(visited()).toEqual({ name: 'Venue', params: { id: 'new' } }));
  expect(sent()).toMatchObject([
    {
      name: 'Tasca',
      lat: 41.1,
      address: 'Rua Nova 5',
      cityId: porto.cityId,
      differentPlace: false,
    },
    { differentPlace: true },
  ]);
});

test('a rough pin leads to the map, where it can be moved', async () => {
  const { visited } = await open();
  await choose(rough);
  await press('Add place');
  await press('Mine is a different place');
  await waitFor(() =>
    expect(visited()).toEqual({ name: 'VenueMap', params: { id: 'new', move: '1' } }),
  );
});

test("a town's centre is no pin, and a retyped city forgets the chosen one", async () => {
  const { sent } = await open();
  await choose(house);
  await choose(town);
  fireEvent.changeText(screen.getByLabelText('City'), 'Braga');
  await press('Add place');
  await screen.findByText('Already listed');
  expect(sent()[0]).toMatchObject({ lat: null, lon: null, city: 'Braga', country: 'Portugal' });
  expect(sent()[0].cityId).toBeUndefined();
});

test.each([
  [false, 5, /Location is switched off/],
  [true, 2000, /not exact enough/],
])(
  'with the permission %s and a fix good to %i m, no pin is set',
  async (granted, accuracy, message) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 1, longitude: 2, accuracy },
    });
    await open();
    await press('Use my position');
    expect(await screen.findByText(message)).toBeTruthy();
    expect(screen.queryByText('Pinned on the map')).toBeNull();
  },
);

test('each result of the search says whether its pin is exact', async () => {
  await open();
  fireEvent.changeText(screen.getByLabelText('Location'), 'porto');
  expect(await screen.findByText('Exact address', {}, { timeout: 5000 })).toBeOnTheScreen();
  expect(screen.getByText('Town only, with no pin')).toBeOnTheScreen();
});
