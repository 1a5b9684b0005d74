import { api } from '@food/core';
import { expect, test } from 'vitest';
import { sharedCommunity } from './support/community';
import { block } from './support/moderation';
import { addDish, addVenue } from './support/places';
import { addPost, upload } from './support/posts';
import { follow, recommend } from './support/profiles';
import { deleteReview, rate, review, REVIEW_TEXT } from './support/reviews';
import { hideReview, withdraw } from './support/vote-changes';

const community = sharedCommunity();
const diners = (count) => Promise.all(Array.from({ length: count }, () => community.diner()));
const mark = (diner, { id }) => diner.send(api.markHelpful, { params: { id } });

async function everyItem(diner, route, { id }, query) {
  const items = [];
  let cursor;
  do {
    const page = await diner.call(route, { params: { id }, query: { ...query, limit: 1, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test('helpful counts each other diner once, earns nothing, and orders the list', async () => {
  const [ana, ben, cat, dan] = await diners(4);
  const venue = await addVenue(ana);
  const [first, second, third] = [
    await review(ana, venue),
    await review(ben, venue),
    await review(cat, venue),
  ];
  const points = async () => [
    (await ana.call(api.getMe)).points,
    (await dan.call(api.getMe)).points,
  ];
  const before = await points();
  expect((await mark(ana, first)).status).toBe(403);
  await Promise.all([mark(dan, first), mark(dan, first), mark(ben, first), mark(ana, second)]);
  expect(await points()).toEqual(before);

  const listed = async () =>
    (await everyItem(dan, api.venueReviews, venue, { sort: 'helpful', stars: 4 })).map(
      ({ id, helpfulCount, foundHelpful }) => [id, helpfulCount, foundHelpful],
    );
  expect(await listed()).toEqual([
    [first.id, 2, true],
    [second.id, 1, false],
    [third.id, 0, false],
  ]);

  await withdraw(community, ben);
  expect((await listed())[0]).toEqual([first.id, 1, true]);
  expect(await dan.call(api.unmarkHelpful, { params: first })).toEqual({
    helpfulCount: 0,
    foundHelpful: false,
  });
  await block(cat, dan);
  await hideReview(community, first);
  for (const unseen of [first, second, third]) expect((await mark(dan, unseen)).status).toBe(404);
});

test('"with photos" keeps the reviews that have one', async () => {
  const [ana, ben] = await diners(2);
  const venue = await addVenue(ana);
  const body = { stars: 5, text: REVIEW_TEXT, photoPaths: [await upload(community, ana)] };
  const pictured = await ana.call(api.reviewVenue, { params: { id: venue.id }, body });
  await review(ben, venue);
  expect(await everyItem(ben, api.venueReviews, venue, { withPhotos: true })).toMatchObject([
    { id: pictured.id },
  ]);
});

test('friends who have been come from what they published, never from stars alone', async () => {
  const [me, writer, poster, fan, quiet, stranger] = await diners(6);
  const venue = await addVenue(me);
  const dish = await addDish(me, venue, 'Shakshouka');
  for (const friend of [writer, poster, fan, quiet]) await follow(me, friend);
  const ofPlace = await review(writer, venue, { stars: 2 });
  const ofDish = await review(writer, dish, { stars: 5 });
  await addPost(community, poster, venue.id, { dishId: dish.id });
  await recommend(fan, venue);
  for (const rater of [poster, fan, quiet]) await rate(rater, venue, 1);
  await review(stranger, venue);

  const friends = async () =>
    Object.fromEntries(
      (await everyItem(me, api.venueFriends, venue)).map(
        ({ person, stars, recommends, dishes }) => [
          person.id,
          [stars, recommends, ...dishes.map(({ name }) => name)],
        ],
      ),
    );
  expect(await friends()).toEqual({
    [writer.id]: [2, false, 'Shakshouka'],
    [poster.id]: [null, false, 'Shakshouka'],
    [fan.id]: [null, true],
  });

  await hideReview(community, ofPlace);
  await withdraw(community, fan);
  await block(poster, me);
  expect(await friends()).toEqual({ [writer.id]: [null, false, 'Shakshouka'] });
  await deleteReview(writer, ofDish);
  expect(await friends()).toEqual({});
});
