import { api } from '@food/core';
import { screen } from '@testing-library/react-native';
import { hasMapEngine } from '@/components/places/map/engine';
import { worldView } from '@/components/places/map/worldView';
import { VenueMap } from '@/components/places/VenueMap';
import { fakeServer, setConnected, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';

jest.mock('@/components/places/map/engine', () => ({ hasMapEngine: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = require('react-native');
  return { Map: (props) => <View testID="map" {...props} />, Camera: View };
});

const venue = {
  name: 'Tasca',
  lat: 41.144,
  lon: -8.612,
  address: 'Rua Nova 5',
  city: 'Porto',
  factSources: {},
};

async function show(given, { engine = true, online = true } = {}) {
  hasMapEngine.mockReturnValue(engine);
  fakeServer().on(api.mapCoverage, () => ({ streets: true }));
  await signInAs();
  setConnected(online);
  renderScreen(<VenueMap venue={{ ...venue, ...given }} />, { wrapper: TestApi });
  await screen.findByText('Rua Nova 5');
}

const drawnStyle = async () =>
  (await screen.findByTestId('map', {}, { timeout: 20_000 })).props.mapStyle;

test('streets come from our server alone, with their credit', async () => {
  await show();
  const addresses = JSON.stringify(await drawnStyle()).match(/https?:\/\/[^/]+/g);
  expect(addresses).toEqual(['https://api.test', 'https://api.test']);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();
});

test('offline, the bundled world is drawn and nothing is fetched', async () => {
  await show({}, { online: false });
  const style = await drawnStyle();
  expect(style.sources.countries.data.features.length).toBeGreaterThan(0);
  expect(JSON.stringify(style)).not.toContain('http');
});

test('without the native module there is only the address', async () => {
  await show({}, { engine: false });
  expect(screen.queryByLabelText('Map showing Tasca')).toBeNull();
  expect(screen.queryByText('Location unverified')).toBeNull();
});

test('without a pin the location is unverified', async () => {
  await show({ lat: null, lon: null });
  expect(screen.getByText('Location unverified')).toBeTruthy();
});

test('at the 180th meridian no outline jumps across the world', () => {
  const { features } = worldView({ lat: -16.8, lon: 179.9 }).style.sources.countries.data;
  const steps = features
    .flatMap(({ geometry }) => geometry.coordinates)
    .flatMap((ring) => ring.slice(1).map(([lon], index) => Math.abs(lon - ring[index][0])));
  expect(steps.length).toBeGreaterThan(100);
  expect(Math.max(...steps)).toBeLessThan(5);
});
