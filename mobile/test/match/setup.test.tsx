import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import TasteSetupScreen from '@/app/taste/TasteSetupScreen';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { TASTE, venueCard } from './fixtures';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

async function openSetup(taste) {
  const server = fakeServer();
  const dish = venueCard({ name: 'Mapo tofu', venue: venueCard() });
  server.on(api.previewTaste, () => ({ dish, inReach: true }));
  await signInAs({ taste });
  const view = renderScreen(<TasteSetupScreen />, { wrapper: TestApi });
  await screen.findByText('Mapo tofu');
  return { server, view };
}

const slider = () => screen.getByLabelText('Spicy');
const save = () => screen.getByRole('button', { name: 'Save' });

test('a screen reader steps a slider, with one tick for each step that it really takes', async () => {
  await openSetup(TASTE);
  selectionAsync.mockClear();
  for (const actionName of ['decrement', 'increment', 'increment']) {
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(screen.getByText('Spicy · 2')).toBeTruthy();
  expect(screen.getByText('Mild salsa')).toBeTruthy();
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a drag across a slider moves it, and a scroll that starts on it does not', async () => {
  await openSetup(TASTE);
  const touch = (type, pageX, pageY) =>
    fireEvent(slider(), type, { nativeEvent: { pageX, pageY, locationX: pageX - 30 } });
  fireEvent(slider(), 'layout', { nativeEvent: { layout: { width: 328 } } });

  touch('responderGrant', 300, 100);
  touch('responderMove', 302, 130);
  touch('responderRelease', 340, 140);
  expect(screen.getByText('Spicy · 0')).toBeTruthy();

  touch('responderGrant', 44, 100);
  touch('responderMove', 224, 104);
  expect(screen.getByText('Spicy · 3')).toBeTruthy();
  touch('responderMove', 900, 104);
  expect(screen.getByText('Spicy · 5')).toBeTruthy();
});

test('the preview follows a need as soon as it is chosen', async () => {
  const { server } = await openSetup(null);
  const fit = { capped: false, gap: null, unconfirmed: ['halal'] };
  const dish = venueCard({ name: 'Ribs', venue: venueCard(), fit });
  server.on(api.previewTaste, () => ({ dish, inReach: true }));
  fireEvent.press(screen.getByText('Halal'));
  expect(await screen.findByText('Halal not confirmed')).toBeTruthy();
  expect(server.requests(api.previewTaste).at(-1).query.dietary).toBe('halal');
});

test('an eleventh cuisine cannot be chosen', async () => {
  await openSetup(null);
  expect(save()).toBeDisabled();
  fireEvent.press(screen.getByText('All 42'));
  const chips = () => screen.getAllByRole('checkbox').slice(5);
  for (let place = 0; place < 11; place += 1) fireEvent.press(chips()[place]);
  expect(screen.getByText('10 of 10')).toBeTruthy();
  expect(chips()[10]).toBeDisabled();
  expect(save()).toBeEnabled();
});

test('a refused save is shown and keeps the choices; the next one leaves', async () => {
  const { server, view } = await openSetup(TASTE);
  server.refuse(api.saveTaste, 422, { message: 'Choose a cuisine from the list.' });
  fireEvent.press(screen.getByText('Halal'));
  fireEvent.press(save());
  expect(await screen.findByText('Choose a cuisine from the list.')).toBeTruthy();

  const taste = { ...TASTE, dietary: ['halal'] };
  server.on(api.saveTaste, () => account({ taste }));
  fireEvent.press(save());
  await waitFor(() => expect(view.visited()).toEqual({ name: 'Before' }));
  expect(server.requests(api.saveTaste).at(-1).body).toEqual(taste);
});
