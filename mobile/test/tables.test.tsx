import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import TableScreen from '@/app/tables/TableScreen';
import { refreshRoute } from '@/lib/api/cache';
import { updateCopies } from '@/lib/api/updateCopies';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { dishCard, NO_FIT, pageOf, venueCard } from '@/test/match/fixtures';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-location', () => ({
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: () => Promise.resolve({ status: 'denied' }),
}));

const [ANA, BEN] = [account(), account({ handle: 'ben', displayName: 'Ben' })];
const PORTO = { id: '2735943', name: 'Porto' };
const seated = ({ displayName, ...rest }) => ({ ...rest, name: displayName });
const TABLE = {
  ...{ id: 'table', name: 'Dinner', at: null, city: PORTO, spot: null, inviteCode: 'code' },
  ...{ host: ANA, size: 2, mySeat: 'seated', endsAt: '2030-01-01T00:00:00Z', chosen: null },
  ...{ people: [ANA, BEN].map(seated), needs: [], waiting: [], votes: [] },
};
const BENS_DISH = dishCard({ id: 'larb', name: 'Larb', match: { percent: 40, estimate: false } });

function placeAt(lowest) {
  const matchOf = ({ id, displayName }, percent, dish) => {
    const match = { percent, estimate: false, rough: false, fit: NO_FIT };
    const dishForThem = dish && {
      match: { percent: 91, estimate: false },
      diet: {},
      dietSources: {},
      conflicts: [],
    };
    return { personId: id, name: displayName, ...match, dish, dishForThem };
  };
  const matches = [matchOf(ANA, 84, null), matchOf(BEN, lowest, BENS_DISH)];
  return { ...venueCard(), lowest, matches, openThen: null };
}

const press = async (text) => fireEvent.press(await screen.findByText(text));

async function openTable(params, arrange?) {
  const server = fakeServer();
  server.on(api.getTable, TABLE);
  server.on(api.tablePlaces, pageOf(placeAt(78)));
  arrange?.(server);
  await signInAs({ homeCity: PORTO });
  renderScreen(<TableScreen />, { name: 'Table', params, wrapper: TestApi });
  return server;
}

test("a friend's change of taste brings new places, and their dish keeps their match", async () => {
  const server = await openTable({ id: 'table' });
  await screen.findByText('78% or more for everyone');
  const milder = seated({ ...BEN, taste: { ...BEN.taste, spicy: 0 } });
  server.on(api.getTable, { ...TABLE, people: [seated(ANA), milder] });
  server.on(api.tablePlaces, pageOf(placeAt(61)));
  await act(() => refreshRoute(api.getTable));
  await screen.findByText('61% or more for everyone');

  act(() => updateCopies(api.getDish, { ...BENS_DISH, match: { percent: 12, estimate: false } }));
  await press('A dish for each');
  await screen.findByText(/Larb.*91%/);
});

test('a refused vote is taken back', async () => {
  await openTable({ id: 'table' }, (server) =>
    server.refuse(api.voteForPlace, 409, { message: 'It has closed down.' }),
  );
  fireEvent.press(await screen.findByLabelText(/Vote for .*0 votes/));
  await screen.findByText('It has closed down.');
  expect(screen.getByLabelText(/Vote for .*0 votes/)).not.toBeChecked();
});

test('a table that failed to load is not called ended', async () => {
  const server = await openTable({ id: 'table' }, (fake) => fake.refuse(api.getTable, 500));
  await screen.findByText('Retry', {}, { timeout: 20_000 });
  expect(screen.queryByText('This table is not available')).toBeNull();
  server.refuse(api.getTable, 404);
  await press('Retry');
  await screen.findByText('This table is not available');
}, 30_000);

test('a table started from a comparison invites that diner', async () => {
  const server = await openTable({ start: 'now', invite: 'ben' }, (fake) => {
    fake.on(api.ownTables, pageOf());
    fake.on(api.startTable, TABLE);
    fake.on(api.giveSeat, { state: 'invited' });
  });
  await press('Start the table');
  await waitFor(() => expect(server.requests(api.giveSeat)).toHaveLength(1));
  expect(server.requests(api.giveSeat)[0].params).toEqual({ id: 'table', handle: 'ben' });
  expect(server.requests(api.startTable)[0].body).toEqual({
    name: 'Dinner',
    at: expect.any(String),
    cityId: PORTO.id,
  });
});
