import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import PointsScreen from '@/app/reviews/PointsScreen';
import WriteReviewScreen from '@/app/reviews/WriteReviewScreen';
import { RateSheet } from '@/components/reviews/RateSheet';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { publish } from '@/lib/outbox';
import { fakeServer, NO_ANSWER, refusal, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

const ref = (id, name, percent) => ({
  id,
  name,
  match: { percent, estimate: false },
  fit: { capped: false, gap: null, unconfirmed: [] },
});
const VENUE = ref('venue-1', 'Red Lantern', 80);
const DISH = { ...ref('dish-1', 'Mapo tofu', 60), tagCount: 3 };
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
  reviewedDishes: [],
  myRating: null,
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
  ownerReply: null,
  edited: false,
  hidden: false,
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
      tasteTags: null,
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
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
    expect(screen.queryByText(message)).toBeNull();
  });

  test('queues the review and leaves when the server is away', async () => {
    server.on(api.reviewDish, NO_ANSWER);
    const view = await fillIn();
    await press('Publish review');
    await waitFor(() => expect(view.visited()).toEqual({ name: 'Before' }));
  });
});

test('Points & Perks shows what is pending, and which perks are unlocked', async () => {
  await signInAs({ points: 210, tier: 'silver' });
  server.on(api.pointEvents, { items: [], nextCursor: null });
  server.on(api.rateVenue, NO_ANSWER);
  await publish(
    api.rateVenue,
    { params: { id: VENUE.id }, body: { stars: 4 } },
    { kind: 'rating', title: VENUE.name },
  );
  draw(<PointsScreen />);
  expect(await screen.findByText('+5 pending')).toBeVisible();
  expect(screen.getByText('540 points to Gold')).toBeVisible();
  expect([screen.getAllByText('Unlocked').length, screen.getAllByText('Locked').length]).toEqual([
    1, 2,
  ]);
});
