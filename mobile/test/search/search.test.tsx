import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SearchScreen from '@/app/search/SearchScreen';
import { account, fakeServer, refusal, signInAs, TestApi } from '@/test/api';
import { pageOf, venueCard } from '@/test/match/fixtures';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-location', () => ({
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: () => Promise.resolve({ status: 'denied' }),
}));

const LANTERN = { ...venueCard(), type: 'venue' };
const PORTO = { id: '2735943', name: 'Porto', countryName: 'Portugal', venueCount: 7 };

const type = (text) => fireEvent.changeText(screen.getByLabelText('Search by name'), text);
const press = async (text) => fireEvent.press(await screen.findByText(text));

async function openSearch(answer, params?, me?) {
  const server = fakeServer();
  server.on(api.search, answer);
  server.on(api.nearbyCuisines, { cuisines: [{ cuisine: 'greek', venueCount: 12 }] });
  await signInAs(me);
  const view = renderScreen(<SearchScreen />, { name: 'Search', params, wrapper: TestApi });
  return { ...view, server, asked: () => server.requests(api.search).map(({ query }) => query) };
}

test('it asks once typing pauses, and a result opens its place', async () => {
  const { asked, visited } = await openSearch(pageOf(LANTERN));
  await screen.findByText('12 places');
  for (const text of ['r', 're', ' red ']) type(text);
  await press('Red Lantern');
  expect(asked()).toEqual([{ q: 'red', type: 'venue' }]);
  expect(visited()).toEqual({ name: 'Venue', params: { id: LANTERN.id } });
});

test('filters go to the server, and adding a place is offered once they are cleared', async () => {
  const { asked, visited } = await openSearch(pageOf(), undefined, { homeCity: PORTO });
  type('zuzu');
  await screen.findByText('Nothing found');
  expect(asked().at(-1)).toMatchObject({ cityId: PORTO.id, everywhere: true });
  for (const choice of ['Filters', 'In Porto', 'Greek', '85% and up', 'Done']) await press(choice);
  const filters = { cityId: PORTO.id, cuisine: 'greek', minMatch: 85 };
  await waitFor(() => expect(asked().at(-1)).toMatchObject(filters));
  expect(asked().at(-1).everywhere).toBeUndefined();
  await screen.findByText('Nothing passes these filters.');
  expect(screen.queryByText('Add a place')).toBeNull();

  fireEvent.press(screen.getAllByText('Clear filters')[0]);
  await press('Add a place');
  expect(visited()).toEqual({ name: 'AddVenue', params: { name: 'zuzu' } });
});

test('places do not stand in for dishes while those load', async () => {
  await openSearch(({ query }) => (query.type === 'venue' ? pageOf(LANTERN) : pageOf()));
  type('red');
  await screen.findByText('Red Lantern');
  fireEvent.press(screen.getByText('Dishes'));
  expect(screen.queryByText('Red Lantern')).toBeNull();
  await screen.findByText('Nothing found');
});

test('a query past the limit is explained at the field, kept, and not sent', async () => {
  const { asked } = await openSearch(pageOf());
  type('x'.repeat(101));
  await screen.findByText('Use at most 100 characters.');
  expect(screen.getByDisplayValue('x'.repeat(101))).toBeTruthy();
  expect(asked()).toEqual([]);
});

test('a failure says why, and can be tried again', async () => {
  const { server } = await openSearch(refusal(403, { message: 'Not just now.' }));
  type('red');
  await screen.findByText('Not just now.');
  server.on(api.search, pageOf(LANTERN));
  await press('Retry');
  await screen.findByText('Red Lantern');
});

test('a link opens People, which has no filters', async () => {
  const { server, visited } = await openSearch(pageOf(), { type: 'people' });
  const bruno = account({ handle: 'bruno', displayName: 'Bruno Reis' });
  server.on(api.searchPeople, pageOf({ ...bruno, following: false, similarity: 80 }));
  expect(screen.queryByText('Filters')).toBeNull();
  type('bru');
  await press('Bruno Reis');
  expect(visited()).toMatchObject({ name: 'Diner', params: { handle: 'bruno' } });
});

test.each([
  ['Greek', { cuisine: 'greek' }],
  ['Hot', { mood: 'hot' }],
  ['Open now', { openAt: 'now' }],
])('"%s" lists places without any text', async (choice, filter) => {
  const { asked } = await openSearch(pageOf(LANTERN));
  await press(choice);
  await screen.findByText('Red Lantern');
  expect(asked()[0]).toEqual({ type: 'venue', ...filter });
});

test('a far result names its city, and a distance says what it is from', async () => {
  const far = { ...LANTERN, far: true, city: 'Helsinki', distanceMeters: 3_100_000 };
  await openSearch(pageOf(far), undefined, { homeCity: PORTO });
  type('red');
  await screen.findByText(/Helsinki · 3,100/);
  expect(screen.getByText('Distances are from the centre of Porto.')).toBeTruthy();
});
