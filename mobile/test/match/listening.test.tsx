import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import NotForMeScreen from '@/app/taste/NotForMeScreen';
import TasteSetupScreen from '@/app/taste/TasteSetupScreen';
import { ProposalPrompt } from '@/components/taste/ProposalPrompt';
import { useToast } from '@/stores/toast';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { dishCard, pageOf, TASTE, venueCard } from './fixtures';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const undo = () => act(async () => useToast.getState().toast.action.onPress());

const MOVE = { dimension: 'spicy', direction: 'more', from: 0, to: 4, average: 4.1 };
const NO_PROPOSAL = { taste: null, moves: [], favouriteCount: 0, examples: [] };

async function openProposal() {
  const server = fakeServer();
  const dish = dishCard({ name: 'Mapo tofu', myRating: 5, match: { percent: 85 } });
  server.on(api.tasteSuggestion, {
    taste: { ...TASTE, spicy: 4 },
    moves: [MOVE],
    favouriteCount: 7,
    examples: [{ dish, percentAfter: 92 }],
  });
  await signInAs({ taste: TASTE });
  renderScreen(<ProposalPrompt />, { wrapper: TestApi });
  await press(/^Hotter than you think/);
  await screen.findByText('Your 7 favourite dishes average Spicy 4.1. Your slider says 0.');
  server.on(api.tasteSuggestion, NO_PROPOSAL);
  return server;
}

test('a proposal shows its effect, moves that slider alone, and can be undone', async () => {
  const server = await openProposal();
  expect(screen.getByText(/You gave it 5 ★.*was 85%/)).toBeTruthy();
  expect(screen.getByText('92%')).toBeTruthy();
  server.on(api.saveTaste, ({ body: { knownDietary: _, ...taste } }) => account({ taste }));
  await press('Set Spicy to 4');
  await waitFor(() => expect(useToast.getState().toast).not.toBeNull());
  await undo();
  expect(server.requests(api.saveTaste).map(({ body }) => body)).toEqual([
    { ...TASTE, spicy: 4, knownDietary: [] },
    { ...TASTE, knownDietary: [] },
  ]);
});

test('a refusal that fails says so, and one that is saved ends the proposal', async () => {
  const server = await openProposal();
  server.refuse(api.declineSuggestion, 422, { message: 'Not now.' });
  await press('Keep it');
  await screen.findByText('Not now.');
  server.on(api.declineSuggestion, {});
  await press('Keep it');
  await waitFor(() => expect(screen.queryByText('See why')).not.toBeOnTheScreen());
  expect(server.requests(api.declineSuggestion)[1].body.moves).toMatchObject([MOVE]);
  expect(server.requests(api.saveTaste)).toEqual([]);
});

test('choices set the sliders, and Save still waits for a cuisine to be confirmed', async () => {
  const server = fakeServer();
  const dish = (name) => ({ name, about: 'Food', cuisine: 'thai' });
  server.on(api.tasteByExample, ({ query }) => {
    const asked = query.answers?.split(';').length ?? 0;
    const pair = asked < 5 ? { first: dish(`A${asked}`), second: dish(`B${asked}`) } : null;
    const taste = { spicy: 5, sweet: 0, savory: 1, sour: 2, richness: 3, adventurous: 4 };
    return { pair, asked, answered: asked, taste, cuisines: ['korean'] };
  });
  await signInAs({ taste: null });
  renderScreen(<TasteSetupScreen />, { wrapper: TestApi });
  await press(/Choose between dishes/);
  fireEvent.press(screen.getByText('Vegan'));
  await press('Show the dishes');
  await press(/^A0/);
  await screen.findByText('A1');
  await press('Set the sliders myself');
  expect(screen.getByText('Spicy · 3')).toBeTruthy();

  await press(/Go on choosing/);
  await press('Previous pair');
  for (const name of [/^B0/, /^A1/, /^A2/, /^A3/, /^B4/]) await press(name);
  await press('Use these values');
  expect(server.requests(api.tasteByExample).at(-1).query).toEqual({
    answers: 'A0|B0|second;A1|B1|first;A2|B2|first;A3|B3|first;A4|B4|second',
    dietary: 'vegan',
  });
  expect(screen.getByText('Spicy · 5')).toBeTruthy();
  expect(screen.getByText('To save, choose a cuisine that you like.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  fireEvent.press(screen.getByText('Korean'));
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(server.requests(api.saveTaste)).toEqual([]);
});

test('a place that could not be brought back stays in the list', async () => {
  const server = fakeServer();
  server.on(api.leftOutVenues, pageOf({ venue: venueCard({ myRating: 1 }), marked: false }));
  server.refuse(api.bringBack, 422, { message: 'Not now.' });
  await signInAs();
  renderScreen(<NotForMeScreen />, { wrapper: TestApi });
  await press('Bring back Red Lantern');
  await waitFor(() => expect(useToast.getState().toast?.message).toBe('Not now.'));
  expect(await screen.findByText(/You gave it 1 ★/)).toBeTruthy();
});
