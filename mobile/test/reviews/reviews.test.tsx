import { api } from '@food/core';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import PointsScreen from '@/app/reviews/PointsScreen';
import ReviewsScreen from '@/app/reviews/ReviewsScreen';
import WriteReviewScreen from '@/app/reviews/WriteReviewScreen';
import { RateSheet } from '@/components/reviews/RateSheet';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { useRead } from '@/lib/api';
import { queryClient, viewerOf } from '@/lib/api/cache';
import { publish } from '@/lib/outbox';
import { useUnsent } from '@/lib/outbox/store';
import { fakeServer, NO_ANSWER, refusal, setConnected, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

const ref = (id, name, percent) => ({
  id,
  name,
  match: { percent, estimate: false },
  fit: { capped: false, gap: null, unconfirmed: [] },
});
const VENUE = ref('venue-1', 'Red Lantern', 80);
const DISH = {
  ...ref('dish-1', 'Mapo tofu', 60),
  tagCount: 3,
  diet: {},
  dietSources: {},
  conflicts: [],
};
const TEXT = 'Proper numbing heat and the tofu holds its shape.';
const BEN = {
  id: 'ben',
  handle: 'ben',
  displayName: 'Ben',
  avatarPath: null,
  tier: 'gold',
  sample: false,
};

const summary = (changes) => ({
  venue: VENUE,
  dish: null,
  avgRating: 4.25,
  ratingCount: 4,
  starCounts: [0, 0, 1, 1, 2],
  reviewCount: 1,
  alike: { avgRating: 4.8, ratingCount: 3 },
  dishes: { avgRating: null, ratingCount: 0 },
  reviewedDishes: [],
  myRating: null,
  myTags: null,
  myReview: null,
  ownVenue: false,
  ...changes,
});

const review = (changes) => ({
  id: 'review-1',
  author: BEN,
  similarity: 93,
  venueId: VENUE.id,
  dish: null,
  stars: 5,
  text: TEXT,
  tasteTags: null,
  photoPaths: [],
  ownerReply: null,
  replyHidden: false,
  helpfulCount: 0,
  foundHelpful: false,
  edited: false,
  hidden: false,
  removed: false,
  createdAt: new Date().toISOString(),
  ...changes,
});

const draw = (element, params) => renderScreen(element, { wrapper: TestApi, params });
const star = (count) => screen.getByRole('radio', { name: new RegExp(`^${count} stars`) });

let server;
let me;
beforeEach(async () => {
  server = fakeServer();
  me = await signInAs();
});

describe('the rating sheet', () => {
  async function openSheet() {
    server.on(api.venueReviewSummary, summary({ myRating: 3 }));
    draw(<RateSheet visible onClose={() => {}} target={{ venueId: VENUE.id, name: VENUE.name }} />);
    await waitFor(() => expect(star(3)).toBeChecked());
  }

  test('shows a tap at once, and takes it back with the message of a refusal', async () => {
    let answer;
    server.on(api.rateVenue, () => new Promise((resolve) => (answer = resolve)));
    await openSheet();
    fireEvent.press(star(5));
    expect(star(5)).toBeChecked();
    await waitFor(() => expect(answer).toBeDefined());
    answer(refusal(403, { message: 'You own this place.' }));
    expect(await screen.findByText('You own this place.')).toBeVisible();
    expect(star(3)).toBeChecked();
  });

  test('keeps a rating that cannot be sent yet', async () => {
    server.on(api.rateVenue, NO_ANSWER);
    await openSheet();
    fireEvent.press(star(4));
    expect(await screen.findByText('Liked it · Waiting to send')).toBeVisible();
    expect(star(4)).toBeChecked();
  });
});

describe('the reviews of a venue', () => {
  test("show one's own once and on top, with each author's tier, similarity and reply", async () => {
    const mine = review({ id: 'mine', author: me, text: 'My own words about this place.' });
    server.on(api.venueReviewSummary, summary({ myReview: mine, reviewCount: 2 }));
    server.on(api.venueReviews, {
      items: [review({ edited: true, ownerReply: 'Thank you.' }), mine],
      nextCursor: null,
    });
    const view = draw(<ReviewsSection target={{ venueId: VENUE.id }} />);

    expect(await screen.findByText('93% like you')).toBeVisible();
    expect(screen.getAllByText(/own words|numbing/).map((text) => text.props.children)).toEqual([
      mine.text,
      TEXT,
    ]);
    expect(screen.getByText('Gold · Just now · Edited')).toBeVisible();
    expect(screen.getByText('Thank you.')).toBeVisible();
    expect(screen.getByText('4.3')).toBeVisible();
    expect(
      screen.getByLabelText('From 3 people who taste like you: 4.8 out of 5 stars'),
    ).toBeVisible();

    fireEvent.press(screen.getByRole('checkbox', { name: '5 stars, 2 ratings' }));
    expect(view.visited()).toMatchObject({ name: 'Reviews', params: { stars: '5' } });
  });

  test('fold a long text until it is asked for', async () => {
    const text = TEXT.repeat(10);
    server.on(api.venueReviewSummary, summary());
    server.on(api.venueReviews, { items: [review({ text })], nextCursor: null });
    draw(<ReviewsSection target={{ venueId: VENUE.id }} />);
    expect(await screen.findByText(text)).toHaveProp('numberOfLines', 4);
    await press('Read more');
    expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
  });
});

describe('Write Review', () => {
  async function fillIn(text = TEXT) {
    server.on(api.dishReviewSummary, summary({ dish: DISH, myRating: 4 }));
    const view = draw(<WriteReviewScreen />, { venueId: VENUE.id, dishId: DISH.id });
    const field = await screen.findByLabelText('Your review');
    await act(async () => fireEvent.changeText(field, text));
    return view;
  }

  test('starts from the rating, sends no tags unless they are set, and tells how the match moved', async () => {
    const moved = { ...DISH, match: { percent: 64, estimate: false } };
    server.on(api.reviewDish, {
      ...review({ dish: moved }),
      matchBefore: 60,
      earned: { points: 15, capped: false },
    });
    await fillIn();
    await press('Publish review');
    expect(await screen.findByText('For you, it went from 60% to 64%.')).toBeVisible();
    expect(server.requests(api.reviewDish)[0].body).toEqual({
      stars: 4,
      text: TEXT,
      replaces: null,
    });
  });

  test.each([
    [' '.repeat(30), 'Write at least 20 characters.'],
    [`${TEXT}\0`, 'Remove the hidden character that came with pasted text.'],
  ])('keeps %j and says what is wrong with it', async (text, message) => {
    await fillIn(text);
    await press('Publish review');
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(text.trim() || /^\s*$/);
    expect(server.requests(api.reviewDish)).toEqual([]);
  });

  test('keeps the draft of a dish that is gone, and carries it to the place', async () => {
    const message = 'This dish is not available.';
    server.refuse(api.reviewDish, 404, { message, fields: { dishId: message } });
    server.on(api.venueReviewSummary, summary());
    await fillIn();
    await press('Publish review');
    expect(await screen.findByText(message)).toBeVisible();
    fireEvent.press(screen.getByRole('radio', { name: 'The place' }));
    expect(await screen.findByText('Review Red Lantern')).toBeVisible();
    expect(await screen.findByLabelText('Your review')).toHaveDisplayValue(TEXT);
    expect(screen.queryByText(message)).toBeNull();
  });

  test('queues the review and leaves when the server is away', async () => {
    server.on(api.reviewDish, NO_ANSWER);
    const view = await fillIn();
    await press('Publish review');
    await waitFor(() => expect(view.visited()).toEqual({ name: 'Before' }));
  });
});

describe('an earlier review', () => {
  const TAGS = { spicy: 5, sweet: 0, savory: 4, sour: 1, richness: 3, adventurous: 2 };
  const TYPED = 'Something new that I typed just now.';
  const ON_DISH = { venueId: VENUE.id, dishId: DISH.id };
  const mine = (changes) =>
    review({ author: me, dish: DISH, stars: 1, tasteTags: TAGS, ...changes });
  const reviewed = (changes) => summary({ dish: DISH, myRating: 1, myReview: mine(), ...changes });
  const field = () => screen.findByLabelText('Your review');
  const type = async (text) => {
    const input = await field();
    await act(async () => fireEvent.changeText(input, text));
  };
  const lastSent = () => server.requests(api.reviewDish).at(-1)?.body;
  const openPicker = async () =>
    fireEvent.press(await screen.findByRole('radio', { name: 'A dish' }));

  beforeEach(() => {
    server.on(api.reviewDish, { ...mine(), earned: null, matchBefore: 60 });
    server.on(api.venueReviewSummary, summary());
    server.on(api.dishReviewSummary, reviewed());
    server.on(api.getVenue, { ...VENUE, dishes: [{ ...DISH, photoPath: null }] });
  });

  test('fills the form from the list that led to it while the summary fails', async () => {
    queryClient.setQueryData([viewerOf(), api.dinerReviews.path, {}, 'one'], { items: [mine()] });
    server.on(api.dishReviewSummary, NO_ANSWER);
    draw(<WriteReviewScreen />, { ...ON_DISH, reviewId: 'review-1' });
    expect(await field()).toHaveDisplayValue(TEXT);
    expect(screen.queryByText(/^Earns/)).toBeNull();
    await type(TYPED);
    await press('Save changes');
    const replaces = { text: TEXT, tasteTags: TAGS };
    await waitFor(() =>
      expect(lastSent()).toEqual({ stars: 1, text: TYPED, tasteTags: TAGS, replaces }),
    );
  });

  test('is never edited through a blank form', async () => {
    setConnected(false);
    draw(<WriteReviewScreen />, { ...ON_DISH, reviewId: 'review-1' });
    expect(await screen.findByText('Retry')).toBeVisible();
    expect(screen.queryByLabelText('Your review')).toBeNull();
  });

  test('that was unknown offline is shown before the draft replaces it, and keeps its tags', async () => {
    setConnected(false);
    const first = draw(<WriteReviewScreen />, ON_DISH);
    await type(TYPED);
    expect(screen.getByText(/can't check whether/)).toBeVisible();
    fireEvent.press(star(3));
    await press('Publish review');
    await waitFor(() => expect(first.visited()).toEqual({ name: 'Before' }));
    server.refuse(api.reviewDish, 409, { code: 'review_changed' });
    setConnected(true);
    await waitFor(() => expect(useUnsent.getState().queue).toEqual([]));
    expect(lastSent().replaces).toBeNull();
    draw(<ReviewsSection target={ON_DISH} />);
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();

    draw(<WriteReviewScreen />, ON_DISH);
    expect(await screen.findByText(TEXT)).toBeVisible();
    expect(await field()).toHaveDisplayValue(TYPED);
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
    await press('Replace it with my draft');
    await press('Save changes');
    const replaces = { text: TEXT, tasteTags: TAGS };
    await waitFor(() =>
      expect(lastSent()).toEqual({ stars: 3, text: TYPED, tasteTags: TAGS, replaces }),
    );
  });

  test('opens when its dish is chosen, and what was typed stays with the place', async () => {
    draw(<WriteReviewScreen />, { venueId: VENUE.id });
    await type(TYPED);
    await openPicker();
    fireEvent.press(await screen.findByText(DISH.name));
    await screen.findByText('Save changes');
    expect(await field()).toHaveDisplayValue(TEXT);
    fireEvent.press(screen.getByRole('radio', { name: 'The place' }));
    await screen.findByText('Review Red Lantern');
    expect(await field()).toHaveDisplayValue(TYPED);
  });

  test('takes the stars of a later rating over those of an abandoned edit', async () => {
    draw(<WriteReviewScreen />, ON_DISH);
    await type(TYPED);
    screen.unmount();
    server.on(api.rateDish, {});
    server.on(api.dishReviewSummary, reviewed({ myRating: 5, myReview: mine({ stars: 5 }) }));
    await publish(api.rateDish, { params: { id: DISH.id }, body: { stars: 5 } }, { title: '' });
    draw(<WriteReviewScreen />, ON_DISH);
    await waitFor(() => expect(star(5)).toBeChecked());
    expect(await field()).toHaveDisplayValue(TYPED);
    fireEvent.press(star(2));
    expect(star(2)).toBeChecked();
  });

  test('takes an abandoned edit with it when it is deleted', async () => {
    draw(<WriteReviewScreen />, ON_DISH);
    await type(TYPED);
    screen.unmount();
    server.on(api.deleteReview, {});
    server.on(api.dishReviews, { items: [], nextCursor: null });
    draw(<ReviewsSection target={ON_DISH} />);
    fireEvent.press(await screen.findByText('Delete'));
    fireEvent.press(await screen.findByText('Delete review'));
    await waitFor(() => expect(useUnsent.getState().drafts).toEqual({}));
  });

  test('that a moderator removed says so, and has no form', async () => {
    server.on(api.dishReviewSummary, reviewed({ myReview: mine({ hidden: true, removed: true }) }));
    draw(<WriteReviewScreen />, ON_DISH);
    expect(await screen.findByText('A moderator removed your review')).toBeVisible();
  });

  test('that is queued counts as the rating, and a rating after it earns nothing', async () => {
    setConnected(false);
    const input = { params: { id: VENUE.id }, body: { stars: 4, text: TEXT } };
    await publish(api.reviewVenue, input, { title: VENUE.name });
    draw(<RateSheet visible onClose={() => {}} target={{ venueId: VENUE.id, name: VENUE.name }} />);
    await waitFor(() => expect(star(4)).toBeChecked());
    await act(async () => fireEvent.press(star(5)));
    expect(useUnsent.getState().queue.map(({ earns }) => earns)).toEqual([['review'], []]);
  });

  describe('the dish picker', () => {
    async function search(name) {
      draw(<WriteReviewScreen />, { venueId: VENUE.id });
      await type(TYPED);
      await openPicker();
      const input = await screen.findByLabelText('Dish name');
      fireEvent.changeText(input, name);
      return input;
    }

    test("takes the dish on offer for the keyboard's Done", async () => {
      server.on(api.dishReviewSummary, summary({ dish: DISH }));
      const input = await search('map');
      await screen.findByText(DISH.name);
      fireEvent(input, 'submitEditing');
      await screen.findByText('Review Mapo tofu');
      expect(await field()).toHaveDisplayValue(TYPED);
      expect(server.requests(api.addDish)).toEqual([]);
    });

    test('takes a new dish offline, which is sent with its review', async () => {
      setConnected(false);
      await search('Dan dan');
      await screen.findByText(/Type the name/);
      await press('Add “Dan dan”');
      await screen.findByText('Review Dan dan');
      fireEvent.press(star(4));
      await press('Publish review');
      server.on(api.reviewVenue, {});
      setConnected(true);
      await waitFor(() =>
        expect(server.requests(api.reviewVenue)).toMatchObject([
          { body: { dishName: 'Dan dan', text: TYPED, stars: 4, replaces: null } },
        ]),
      );
      expect(server.requests(api.addDish)).toEqual([]);
    });
  });
});

describe("a place's stars and its dishes'", () => {
  const dishes = { avgRating: 4.5, ratingCount: 8 };
  const lastQuery = () => server.requests(api.venueReviews).at(-1).query;
  beforeEach(() => server.on(api.venueReviews, { items: [review()], nextCursor: null }));

  test('a place with only dish reviews shows the stars of its dishes', async () => {
    server.on(api.venueReviewSummary, summary({ avgRating: null, ratingCount: 0, dishes }));
    draw(<ReviewsSection target={{ venueId: VENUE.id }} />);
    await screen.findByLabelText('Its dishes, from 8 ratings: 4.5 out of 5 stars');
    expect(screen.queryByText('No ratings yet')).toBeNull();
  });

  test('a bar opens only the reviews among its own ratings', async () => {
    server.on(api.venueReviewSummary, summary({ dishes }));
    draw(<ReviewsScreen />, { venueId: VENUE.id, stars: '5' });
    expect(await screen.findByText(/^2 ratings gave 5 stars/)).toBeVisible();
    expect(lastQuery()).toMatchObject({ stars: 5, placeOnly: true });
  });

  test("a dish's filter goes with its last review", async () => {
    server.on(api.venueReviewSummary, summary({ reviewedDishes: [{ ...DISH, reviewCount: 1 }] }));
    draw(<ReviewsScreen />, { venueId: VENUE.id });
    fireEvent.press(await screen.findByText('Filters'));
    fireEvent.press(await screen.findByText('Mapo tofu (1)'));
    await waitFor(() => expect(lastQuery().dishId).toBe(DISH.id));
    server.on(api.venueReviewSummary, summary());
    await act(() => queryClient.invalidateQueries());
    await waitFor(() => expect(lastQuery().dishId).toBeUndefined());
  });
});

describe('fresh answers', () => {
  const params = { id: VENUE.id };
  const read = (route, input) =>
    renderHook(() => useRead(route, input), { wrapper: TestApi }).result;

  test('refreshing one read refreshes the rest of its screen', async () => {
    server.on(api.getVenue, VENUE);
    server.on(api.venueReviewSummary, summary());
    const [venue, ratings] = [api.getVenue, api.venueReviewSummary].map((route) =>
      read(route, { params }),
    );
    await waitFor(() => expect(ratings.current.data).toBeDefined());
    server.on(api.venueReviewSummary, summary({ avgRating: 2 }));
    await act(() => venue.current.refresh());
    await waitFor(() => expect(ratings.current.data.avgRating).toBe(2));
  });

  test("update every cached copy, but not its distance or another taste's match", async () => {
    const estimate = { ...VENUE, match: { percent: 100, estimate: true }, distanceMeters: 70 };
    server.on(api.forYou, { items: [estimate] });
    server.on(api.previewTaste, { dish: { ...DISH, venue: ref(VENUE.id, VENUE.name, 5) } });
    server.on(api.getVenue, { ...ref(VENUE.id, VENUE.name, 67), distanceMeters: 980 });
    const list = read(api.forYou, {});
    const preview = read(api.previewTaste, {});
    await waitFor(() => expect(preview.current.data).toBeDefined());
    expect(list.current.data.items).toEqual([estimate]);
    read(api.getVenue, { params });
    const tasted = { ...estimate, match: { percent: 67, estimate: false } };
    await waitFor(() => expect(list.current.data.items).toEqual([tasted]));
    expect(preview.current.data.dish.venue.match.percent).toBe(5);
  });
});

test('Points & Perks shows what is pending, and which perks are unlocked', async () => {
  await signInAs({ points: 210, tier: 'silver' });
  server.on(api.pointEvents, { items: [], nextCursor: null });
  server.on(api.rateVenue, NO_ANSWER);
  await publish(
    api.rateVenue,
    { params: { id: VENUE.id }, body: { stars: 4 } },
    { title: VENUE.name },
  );
  draw(<PointsScreen />);
  expect(await screen.findByText('+5 pending')).toBeVisible();
  expect(screen.getByText('540 points to Gold')).toBeVisible();
  expect([screen.getAllByText('Unlocked').length, screen.getAllByText('Locked').length]).toEqual([
    1, 2,
  ]);
});
