import { api } from '@food/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import MealScreen from '@/app/reviews/MealScreen';
import { BLANK_MEAL, NO_OPINION, photosToPost, problemsOf } from '@/components/meals/meal-form';
import { MealForm } from '@/components/meals/MealForm';
import { RateSheet } from '@/components/reviews/RateSheet';
import { useUnsent } from '@/lib/outbox/store';
import { fakeServer, refusal, setConnected, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const ref = (number, name) => ({
  id: uuid(number),
  name,
  match: { percent: null, estimate: false },
  fit: { capped: false, gap: null, unconfirmed: [] },
});
const dish = (number, name, tagCount) => ({
  ...ref(number, name),
  ...{ tagCount, diet: {}, dietSources: {}, conflicts: [], photoPath: null },
});
const [TOFU, PORK] = [dish(2, 'Mapo tofu', 2), dish(3, 'Braised pork', 1)];
const VENUE = { ...ref(1, 'Red Lantern'), country: 'PT', dishes: [TOFU, PORK], offMenuDishes: [] };
const TAGS = { spicy: 5, sweet: 1, savory: 4, sour: 2, richness: 3, adventurous: 0 };
const EARLIER = { text: 'Proper numbing heat, and silky tofu.', tasteTags: TAGS };
const REVIEWED = {
  dishId: TOFU.id,
  stars: 5,
  tasteTags: TAGS,
  review: { ...EARLIER, photoPaths: [], hidden: false },
};
const TYPED = 'Not what it was last year, sadly.';
const SAVED = {
  venueId: VENUE.id,
  stars: null,
  reviewId: null,
  dishes: [],
  postId: null,
  recommended: false,
  held: false,
  earned: null,
};

let server;
beforeEach(async () => {
  server = fakeServer();
  await signInAs();
  server.on(api.getVenue, VENUE);
  server.on(api.ownVotes, { votes: [] });
  server.on(api.logMeal, SAVED);
});

const open = () =>
  renderScreen(<MealScreen />, { wrapper: TestApi, params: { venueId: VENUE.id } });
const sent = () => server.requests(api.logMeal).map(({ body }) => body);
const save = () => press(/^Save meal/);

function giveStars(name, count) {
  const picker = within(screen.getByLabelText(`Your stars for ${name}`));
  fireEvent.press(picker.getByLabelText(new RegExp(`^${count} star`)));
}

function tag(tags) {
  for (const [taste, step] of Object.entries(tags)) {
    fireEvent.press(screen.getByLabelText(new RegExp(`^${taste}\\w* ${step},`, 'i')));
  }
}

async function addTofu(words?) {
  await press('Add Mapo tofu');
  giveStars('Mapo tofu', 4);
  if (!words) return;
  await press('Add a few words: Mapo tofu');
  fireEvent.changeText(screen.getByLabelText('Your words on Mapo tofu'), words);
}

test('tags go all six or none, and the outcome tells what they unlocked and what is short', async () => {
  const unlocked = { ...TOFU, tagCount: 3, match: { percent: 91, estimate: false } };
  server.on(api.logMeal, {
    ...SAVED,
    stars: 5,
    earned: { points: 10, capped: false },
    dishes: [
      { ...unlocked, stars: 4, unlocked: true, matchBefore: null, taggedByMe: true },
      { ...PORK, tagCount: 2, stars: 4, matchBefore: null, taggedByMe: true },
    ],
  });
  open();
  await addTofu();
  giveStars('Red Lantern', 5);
  expect(screen.getByText(/Yours is the third tag/)).toBeVisible();
  tag({ spicy: 5 });
  await press('Save meal · +10 points');
  expect(await screen.findByText('Mapo tofu: Set all six tastes, or clear them.')).toBeVisible();
  tag(TAGS);
  await save();
  expect(await screen.findByText('You unlocked the match for Mapo tofu')).toBeVisible();
  expect(screen.getByText('One tag short')).toBeVisible();
  expect(screen.getByText('Recommend Red Lantern?')).toBeVisible();
  expect(sent()).toEqual([
    { venueId: VENUE.id, stars: 5, dishes: [{ dishId: TOFU.id, stars: 4, tasteTags: TAGS }] },
  ]);
});

test('a seventh photo needs a review, and is asked about before the meal is queued', () => {
  const dishes = [...'abcdefg'].map((name) => ({
    ...NO_OPINION,
    stars: 4,
    name,
    tasteTags: {},
    photo: name,
  }));
  const meal = { ...BLANK_MEAL, post: true, dishes };
  const noVote = () => undefined;
  expect(problemsOf(meal, noVote)).toEqual({ post: expect.stringMatching(/^A post holds 6/) });
  dishes[0].text = TYPED;
  expect(problemsOf(meal, noVote)).toEqual({});
  expect(photosToPost(meal)).toEqual([...'bcdefg']);
});

test('words too few for a review are asked about', async () => {
  open();
  await addTofu('Too salty');
  await save();
  expect(await screen.findByText(/“Too salty”: a review needs 20/)).toBeOnTheScreen();
  await press('Keep writing');
  await waitFor(() => expect(screen.queryByText('Keep writing')).toBeNull(), { timeout: 5000 });
  expect(screen.getByLabelText('Your words on Mapo tofu')).toHaveDisplayValue('Too salty');
  expect(sent()).toEqual([]);
  await save();
  await press('Save without them');
  await screen.findByText('Meal saved');
  expect(sent()[0].dishes).toEqual([{ dishId: TOFU.id, stars: 4 }]);
});

test('a meal begun at the wrong place takes its dishes to the right one by name', async () => {
  const right = { ...VENUE, ...ref(9, 'Blue Lantern'), dishes: [] };
  server.on(api.getVenue, ({ params }) => (params.id === right.id ? right : VENUE));
  const wrong = open();
  await addTofu(TYPED);
  wrong.unmount();
  const form = <MealForm venueId={right.id} carriedFrom={VENUE.id} onSaved={() => {}} />;
  renderScreen(form, { wrapper: TestApi });
  await screen.findByText('New on this menu');
  await save();
  await waitFor(() =>
    expect(sent()).toEqual([
      { venueId: right.id, dishes: [{ name: TOFU.name, stars: 4, text: TYPED, replaces: null }] },
    ]),
  );
  expect(useUnsent.getState().drafts).toEqual({});
});

test('a queued meal that meets an earlier review comes back, and shows it before replacing it', async () => {
  const first = open();
  await addTofu(TYPED);
  setConnected(false);
  await save();
  await waitFor(() => expect(first.visited()).toEqual({ name: 'Before' }));
  first.unmount();

  const message = 'You have already reviewed this.';
  server.on(api.logMeal, refusal(409, { message, fields: { 'dishes.0': message } }));
  server.on(api.ownVotes, { votes: [REVIEWED] });
  setConnected(true);
  await waitFor(() => expect(useUnsent.getState().queue).toEqual([]));
  server.on(api.logMeal, SAVED);
  open();
  expect(await screen.findByText(EARLIER.text)).toBeVisible();
  const tries = sent().length;
  await save();
  expect(sent()).toHaveLength(tries);
  await press('Replace it with my draft');
  await press('Save meal');
  await screen.findByText('Meal saved');
  expect(sent().at(-1).dishes).toEqual([
    { dishId: TOFU.id, stars: 4, text: TYPED, tasteTags: TAGS, replaces: EARLIER },
  ]);
});

test("a queued meal's stars show on the dish, whose rating saves its tags with the sixth", async () => {
  const meal = open();
  await addTofu();
  setConnected(false);
  await save();
  await waitFor(() => expect(meal.visited()).toEqual({ name: 'Before' }));
  meal.unmount();

  server.on(api.rateDish, { stars: 4, earned: null });
  const target = { dishId: TOFU.id, name: TOFU.name };
  renderScreen(<RateSheet visible onClose={() => {}} target={target} />, { wrapper: TestApi });
  expect(await screen.findByRole('radio', { name: /^4 stars/ })).toBeChecked();
  await press('Tag its taste');
  tag(TAGS);
  await waitFor(() => expect(useUnsent.getState().queue).toHaveLength(2));
  setConnected(true);
  await waitFor(() =>
    expect(server.requests(api.rateDish)).toMatchObject([{ body: { stars: 4, tasteTags: TAGS } }]),
  );
});
