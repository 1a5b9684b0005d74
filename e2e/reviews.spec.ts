import { api } from '@food/core';
import { addDish, addVenue, LISBON } from '../server/test/support/places';
import { rate, review, summaryOf, tagDish } from '../server/test/support/reviews';
import { expect, expectAccessible, screenshot, test } from './support';

const FIVES = [5, 5, 5, 5, 5, 5];
const THREES = [3, 3, 3, 3, 3, 3];
const FAMILY = '👨‍👩‍👧‍👦';
const DIMENSIONS = ['Spicy', 'Sweet', 'Savory', 'Sour', 'Richness', 'Adventurous'];

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const textField = (page) => page.getByRole('textbox', { name: 'Your review' });

/** The cards of a list, from the top of the screen down. */
function cards(page) {
  return page
    .getByRole('article')
    .evaluateAll((elements) =>
      elements
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map((element) => /Told by (\w+)/.exec(element.textContent)?.[1]),
    );
}

test('check 6: re-rating keeps one rating, moves the average and earns nothing', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  await rate(await diner(), venue, 4);
  await openAs(ana, `/venues/${venue.id}`);

  await button(page, /^Rate$/).click();
  await radio(page, /^3 stars/).click();
  await expect(shown(page, 'It was fine · Saved · +5 points')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'rate-sheet');
  await radio(page, /^5 stars/).click();
  await expect(shown(page, /^Loved it · Saved$/)).toBeVisible();
  await button(page, 'Close').click();

  await expect(button(page, 'Rated 5')).toBeVisible();
  await expect(page.getByText('4.5', { exact: true }).first()).toBeAttached();
  expect(await summaryOf(ana, venue)).toMatchObject({ starCounts: [0, 0, 0, 1, 1], myRating: 5 });

  await page.goto(`/diners/${ana.handle}/reviews`);
  await page.getByRole('tab', { name: 'Ratings' }).click();
  await screenshot(page, 'own-ratings');
  await button(page, 'Change rating').click();
  await button(page, 'Remove my rating').click();
  await expect(shown(page, 'Rating removed')).toBeVisible();
  const { items } = await ana.call(api.pointEvents, {});
  expect(items.map(({ points }) => points)).toEqual([-5, 5]);
});

test('check 5: a review at 95 points credits 5, and the history notes the cap', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  for (let count = 0; count < 19; count += 1)
    await rate(ana, await addDish(ana, venue, `Dish ${count}`), 4);
  await openAs(ana, `/review?venueId=${venue.id}`);
  await expect(shown(page, "Earns 5 points, which reaches today's limit of 100.")).toBeVisible();

  await textField(page).fill(FAMILY.repeat(2));
  await expect(shown(page, '2 / 1,000')).toBeVisible();
  await button(page, 'Publish review').click();
  await expect(shown(page, 'Choose 1 to 5 whole stars.')).toBeVisible();
  await expect(shown(page, 'Write at least 20 characters.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'write-errors');

  await radio(page, /^4 stars/).click();
  await textField(page).fill(FAMILY.repeat(20));
  await button(page, 'Publish review').click();
  await expect(shown(page, "+5 points. That's today's limit.")).toBeVisible();

  await page.goto('/points');
  await expect(page.getByRole('group', { name: '100 points' })).toBeVisible();
  await expect(
    page.getByRole('article').filter({ hasText: 'Daily limit of 100 reached' }),
  ).toHaveText(/Review.*\+5$/);
  await expectAccessible(page);
  await screenshot(page, 'points');
});

test('on a small phone, a draft follows its dish, survives a reload and unlocks the match', async ({
  page,
  diner,
  openAs,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const ana = await diner({ taste: FIVES });
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  await tagDish({ diner }, await addDish(ana, venue, 'Mapo tofu'), [THREES, THREES]);
  const text = 'Proper numbing heat and the tofu holds its shape.';

  await ana.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  await openAs(ana);
  await button(page, 'Create').click();
  await button(page, /Rate a place or a dish/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Red Lantern/ })
    .click();
  await radio(page, /^5 stars/).click();
  await textField(page).fill(text);
  await radio(page, 'A dish').click();
  await button(page, /Mapo tofu/).click();
  for (const dimension of DIMENSIONS.slice(0, 5)) await radio(page, `${dimension} 3,`).click();
  await expect(shown(page, 'Thai green curry')).toBeVisible();

  await page.reload();
  await expect(textField(page)).toHaveValue(text);
  await button(page, 'Publish review').click();
  await expect(shown(page, 'Set all six tastes, each from 0 to 5.')).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'write-tags-error');
  await radio(page, 'Adventurous 3,').click();
  await button(page, 'Publish review').click();
  await expect(shown(page, 'You unlocked the match for Mapo tofu')).toBeVisible();
  await expect(button(page, /60% match/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'published');

  await button(page, 'Review another dish here').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Dan dan noodles');
  await button(page, /Add .*Dan dan noodles/).click();
  await expect(page.getByRole('heading', { name: 'Review Dan dan noodles' })).toBeVisible();
  await expect(textField(page)).toHaveValue('');

  await page.goto(`/diners/${ana.handle}/reviews`);
  await button(page, 'Edit').click();
  await expect(textField(page)).toHaveValue(text);
  await textField(page).fill(`${text} Ask for extra rice.`);
  await button(page, 'Save changes').click();
  await expect(page.getByRole('article')).toHaveText(/Edited.*Ask for extra rice/);
  await expectAccessible(page);
  await screenshot(page, 'own-reviews');
  await button(page, /^Delete$/).click();
  await button(page, 'Delete review').click();
  await expect(shown(page, 'No reviews yet')).toBeVisible();
});

test('reviews sort by taste and filter by stars, dish, words and people followed', async ({
  page,
  diner,
  openAs,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  const ana = await diner({ taste: FIVES });
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  const dish = await addDish(ana, venue, 'Mapo tofu');
  const told = async (author, name, target, stars, more = '') => {
    await review(author, target, { stars, text: `Told by ${name} after a long dinner. ${more}` });
    return author;
  };
  await told(ana, 'Ana', venue, 3);
  await told(await diner({ taste: FIVES }), 'Twin', venue, 4, 'Ask for extra rice.');
  const friend = await told(await diner({ taste: [1, 1, 1, 1, 1, 1] }), 'Friend', dish, 5);
  await told(await diner({ taste: THREES }), 'Critic', venue, 1, 'The price was steep.');
  await ana.call(api.follow, { params: { handle: friend.handle } });
  const expectCards = (...names) => expect.poll(() => cards(page)).toEqual(names);

  await openAs(ana, `/venues/${venue.id}`);
  const friends = page.getByRole('link', { name: /like you · had Mapo tofu/ });
  await friends.scrollIntoViewIfNeeded();
  await screenshot(page, 'venue-friends');
  await button(page, 'See all 4 reviews').click();
  await expectCards('Ana', 'Twin', 'Critic', 'Friend');
  await expectAccessible(page);
  const sortBy = async (order) => {
    await button(page, /change the order$/).click();
    await radio(page, order).click();
  };
  const helpful = page.getByRole('article').filter({ hasText: 'Critic' }).getByRole('checkbox');
  const marked = page.waitForResponse('**/helpful');
  await helpful.click();
  await marked;
  await expect(helpful).toHaveText(/Helpful · 1/);
  await sortBy('Most helpful');
  await expectCards('Ana', 'Critic', 'Friend', 'Twin');
  await screenshot(page, 'reviews-helpful');
  await checkbox(page, 'With photos').click();
  await button(page, 'Clear filters').click();
  await sortBy('Highest');
  await expectCards('Ana', 'Friend', 'Twin', 'Critic');
  const filterBy = async (control) => {
    await button(page, /^Filters/).click();
    await control.click();
    await screenshot(page, 'reviews-filters');
    await button(page, 'Show reviews').click();
  };
  const following = page.getByRole('switch', { name: 'People I follow' });

  await checkbox(page, /^1 star,/).click();
  await expectCards('Critic');
  await filterBy(following);
  await button(page, 'Clear filters').click();
  await filterBy(following);
  await expectCards('Friend');
  await filterBy(following);

  await button(page, 'Search these reviews').click();
  await page.getByRole('textbox', { name: 'Search these reviews' }).fill('RICE');
  await expectCards('Twin');
  await button(page, 'Close the search').click();
  await filterBy(radio(page, 'Mapo tofu (1)'));
  await expectCards('Friend');

  await page.goto(`/diners/${friend.handle}/reviews`);
  await button(page, 'Search these reviews').click();
  const search = page.getByRole('textbox', { name: 'Search these reviews' });
  await search.fill('noodles');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await screenshot(page, 'diner-reviews-none');
  await search.fill('mapo');
  await expect(page.getByRole('article')).toHaveCount(1);
  await screenshot(page, 'diner-reviews-found');
});

test('Trending ranks places, dishes and people, and filters them by taste', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ taste: FIVES });
  await ana.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  const bistro = await addVenue(ana, { name: 'Le Bistro', cuisines: ['french'] });
  await tagDish({ diner }, await addDish(ana, bistro, 'Onion soup'), [THREES, THREES, THREES]);
  const ben = await diner({ displayName: 'Ben Okafor', taste: THREES });
  await review(ben, await addVenue(ana, { name: 'Red Lantern' }));
  await ana.call(api.follow, { params: { handle: ben.handle } });

  await openAs(ana, '/trending');
  await expect(button(page, /^1.*Le Bistro.*3 reviewers this week/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Dishes' }).click();
  await expect(button(page, /Onion soup.*Viral|Viral.*Onion soup/)).toBeVisible();
  await page.getByRole('tab', { name: 'People' }).click();
  await expect(button(page, /Ben Okafor.*1 new follower/)).toBeVisible();
  await expectAccessible(page);

  await checkbox(page, 'Match my taste').click();
  await expect(shown(page, 'Nothing fits this week')).toBeVisible();
  await page.getByRole('tab', { name: 'Places' }).click();
  await expect(button(page, /^1 Red Lantern/)).toBeVisible();
  await expect(shown(page, 'Le Bistro')).toBeHidden();
});

test('a review written without knowing of an earlier one asks before it replaces it', async ({
  page,
  diner,
  openAs,
}) => {
  const ana = await diner({ taste: FIVES });
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  const dish = await addDish(ana, venue, 'Mapo tofu');
  await review(ana, dish, { tags: THREES });
  await rate(await diner(), venue, 3);
  await page.route('**/reviews/summary', (route) => route.fulfill({ status: 500, json: {} }));
  await openAs(ana, `/review?venueId=${venue.id}&dishId=${dish.id}`);
  await radio(page, /^2 stars/).click();
  await textField(page).fill('Too oily on my second visit.');
  await page.unrouteAll();
  await button(page, 'Publish review').click();
  await expect(page.getByRole('heading', { name: "You've already reviewed this" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'replace-question');
  await button(page, 'Replace it with my draft').click();
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Review updated')).toBeVisible();
  expect(await summaryOf(ana, dish)).toMatchObject({ myRating: 2, dish: { tagCount: 1 } });

  await page.goto(`/venues/${venue.id}/reviews?stars=3`);
  await expect(page.getByRole('group', { name: /Its dishes, from 1 rating: 2.0/ })).toBeVisible();
  await screenshot(page, 'place-and-dish-stars');
});
