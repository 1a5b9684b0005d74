import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import TasteSetupScreen from '@/app/taste/TasteSetupScreen';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { dishCard, TASTE } from './fixtures';
import { updateMe } from '@/stores/session';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

async function openSetup(taste) {
  const server = fakeServer();
  const dish = dishCard({ name: 'Mapo tofu' });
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

test('a native gesture holds a drag across a slider, and leaves a scroll to the page', async () => {
  await openSetup(TASTE);
  // The last slider that was drawn answers to the gestures' ids.
  const layout = { width: 328 };
  await act(async () =>
    fireEvent(screen.getByLabelText(/^Adventurous/), 'layout', { nativeEvent: { layout } }),
  );
  const touch = (id, events) => act(async () => fireGestureHandler(getByGestureTestId(id), events));
  const value = () => screen.getByText(/^Adventurous\w* · /);
  const { activeOffsetXEnd, failOffsetYEnd } = getByGestureTestId('slide').config;
  const ANDROID_SCROLLS_FROM = 8;
  expect(activeOffsetXEnd).toBeLessThan(ANDROID_SCROLLS_FROM);
  expect(failOffsetYEnd).toBeGreaterThan(activeOffsetXEnd);

  await touch('slide', [
    { state: State.BEGAN, x: 14 },
    { state: State.ACTIVE, x: 22 },
    { x: 194, translationY: 40 },
  ]);
  expect(value()).toHaveTextContent(/3$/);
  await touch('slide', [{ state: State.BEGAN, x: 14 }, { state: State.ACTIVE, x: 22 }, { x: 900 }]);
  expect(value()).toHaveTextContent(/5$/);
  await touch('tap', [
    { state: State.BEGAN, x: 74 },
    { state: State.ACTIVE, x: 74 },
  ]);
  expect(value()).toHaveTextContent(/1$/);
});

test('the preview follows a need as soon as it is chosen', async () => {
  const { server } = await openSetup(null);
  const dish = dishCard({ name: 'Ribs', diet: { halal: 'unknown' } });
  server.on(api.previewTaste, () => ({ dish, inReach: true }));
  fireEvent.press(screen.getByText('Halal'));
  expect(screen.queryByText('Mapo tofu')).toBeNull();
  expect(await screen.findByText('Not confirmed halal')).toBeTruthy();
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
  expect(server.requests(api.saveTaste).at(-1).body).toEqual({ ...taste, knownDietary: [] });
});

test('a need that another device added joins the form, beside what was changed here', async () => {
  const { server } = await openSetup(TASTE);
  fireEvent.press(screen.getByText('Halal'));
  act(() => updateMe(account({ taste: { ...TASTE, sour: 5, dietary: ['nut-free'] } })));
  expect(screen.getByRole('checkbox', { name: 'Nut-free' })).toBeChecked();
  server.on(api.saveTaste, () => account());
  fireEvent.press(save());
  await waitFor(() => expect(server.requests(api.saveTaste)).toHaveLength(1));
  expect(server.requests(api.saveTaste)[0].body).toMatchObject({
    sour: 5,
    dietary: ['halal', 'nut-free'],
    knownDietary: ['nut-free'],
  });
});
