import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import DishFormScreen from '@/app/owners/DishFormScreen';
import EditVenueScreen from '@/app/owners/EditVenueScreen';
import VenueMapScreen from '@/app/places/VenueMapScreen';
import { VenueRow } from '@/components/match/VenueRow';
import { CuisineGuess } from '@/components/places/CuisineGuess';
import { VenueHead } from '@/components/venue/VenueHead';
import { fakeServer, signInAs, TestApi } from '@/test/api';
import { venueCard } from '@/test/match/fixtures';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('@/components/places/map/engine', () => ({ hasMapEngine: () => true }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = require('react-native');
  return { Map: (props) => <View testID="map" {...props} />, Camera: View };
});

const VENUE = venueCard({
  name: 'Tasca (Nova)',
  address: 'Rua Nova 5',
  lat: 38.7,
  lon: -9.1,
  pinRough: false,
  gallery: [],
  photoPaths: [],
  dishes: [],
  dietary: [],
  week: null,
  phone: null,
  website: null,
  wheelchair: null,
  outdoorSeating: null,
  factSources: {},
  ownedByMe: true,
  mayEdit: true,
});

async function open(element, params = { id: VENUE.id }) {
  const server = fakeServer();
  for (const route of [api.getVenue, api.editVenue, api.fillVenueGaps]) server.on(route, VENUE);
  server.on(api.mapCoverage, { streets: true });
  await signInAs();
  renderScreen(element, { params, wrapper: TestApi });
  return server;
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sentTo = (server, route) =>
  waitFor(() => {
    expect(server.requests(route)).toHaveLength(1);
    return server.requests(route)[0].body;
  });

test('a row says when it is open, and nothing once that answer is out of date', async () => {
  const change = (time, inDays, at = '2099-01-01T00:00Z') => ({ at, time, inDays, weekday: 0 });
  const cards = [
    { open: 'open', openChange: change('02:00', 1), priceBand: 2, cuisinesGuessed: true },
    { open: 'closed', openChange: change('19:00', 0) },
    { open: 'closed', openChange: change('12:00', 3) },
    { open: 'open', openChange: change('21:00', 0, '2020-01-01T00:00Z') },
    { open: 'closed', closedDown: true },
    {},
  ];
  await open(cards.map((given, key) => <VenueRow key={key} venue={venueCard(given)} />));
  const lines = await screen.findAllByText(/^(Open.+|Closed.+|Hours.+)/);
  expect(lines).toHaveLength(5);
  [
    'Open until 02:00',
    'Opens at 19:00',
    'Opens Monday at 12:00',
    'Closed down',
    'Hours not known',
  ].forEach((words, index) => expect(lines[index]).toHaveTextContent(words));
  expect(screen.getByText(/^Probably Thai.*€€$/)).toBeTruthy();
});

test("directions go to the phone's maps app, and only an http(s) website is offered", async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(
    <VenueHead venue={{ ...VENUE, phone: '+351 21 000 0000', website: 'javascript:alert(1)' }} />,
  );
  await press('Directions');
  await press('Call');
  expect(opened.mock.calls.flat()).toEqual([
    Platform.OS === 'ios' ? 'maps:?daddr=38.7,-9.1' : 'geo:38.7,-9.1?q=38.7,-9.1(Tasca%20Nova)',
    'tel:+351210000000',
  ]);
  expect(screen.queryByText('Website')).toBeNull();

  opened.mockRejectedValue(new Error('No app'));
  await press('Directions');
  expect(await screen.findByRole('button', { name: 'Copy address' })).toBeTruthy();
  opened.mockRestore();
});

test('one tap confirms a guessed cuisine', async () => {
  const server = await open(
    <CuisineGuess venue={{ ...VENUE, cuisinesGuessed: true, claimed: false }} />,
  );
  await press('Yes');
  expect(await sentTo(server, api.fillVenueGaps)).toEqual({ cuisines: ['thai'] });
});

test('the weekly form sends the hours and nothing else, and names a day that it cannot read', async () => {
  const server = await open(<EditVenueScreen />);
  await press('Set the hours for each day');
  fireEvent.press(screen.getByRole('switch', { name: 'Friday' }));
  await type('Friday opens', '7 pm');
  await press('Save');
  await screen.findByText(/^Give Friday's times/);
  await type('Friday closes', '2');
  fireEvent.press(screen.getByRole('switch', { name: 'Saturday' }));
  await press('Save');
  expect(await sentTo(server, api.editVenue)).toEqual({ hours: 'Fr-Sa 19:00-02:00' });
});

test('another address and city on a pinned venue ask about the pin', async () => {
  const server = await open(<EditVenueScreen />);
  await type('Address', 'Rua das Flores 1');
  await press('Save');
  await screen.findByRole('button', { name: 'Keep the pin' });
  await press('Go back');
  await type('City', 'Porto');
  await press('Save');
  expect(screen.queryByText('Keep the pin')).toBeNull();
  expect(server.requests(api.editVenue)).toEqual([]);
  await press('Remove the pin and save');
  expect(await sentTo(server, api.editVenue)).toMatchObject({
    address: 'Rua das Flores 1',
    city: 'Porto',
    lat: null,
    lon: null,
  });
});

test('adding a dish that is on the menu leaves that dish alone', async () => {
  const server = await open(<DishFormScreen />, { venueId: VENUE.id });
  server.on(api.addDish, { id: 'old', name: 'Pad Thai', added: false });
  await type('Name', 'PAD-THAI!');
  await press('Save');
  await screen.findByText(/^Already on the menu/);
  expect(server.requests(api.editDish)).toEqual([]);
});

test('a pin is moved to the middle of the dragged map', async () => {
  const server = await open(<VenueMapScreen />);
  await press('Move pin');
  const map = await screen.findByTestId('map', {}, { timeout: 20_000 });
  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [-9.101, 38.701], zoom: 17 } });
  await press('Save the pin');
  expect(await sentTo(server, api.editVenue)).toEqual({
    lat: 38.701,
    lon: -9.101,
    pinRough: false,
  });
});
