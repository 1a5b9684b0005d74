import { api } from '@food/core';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { hasSlur } from '../../src/domain/moderation/slurs';
import { allPages, sharedCommunity } from '../support/community';
import {
  addModerator,
  ageDecisions,
  block,
  decideReport,
  makeVeterans,
  report,
  reportByAll,
} from '../support/moderation';
import { addOffer, makeTasted, MATCHING, offerBody, ownedVenue } from '../support/owners';
import { addDish, addVenue, venueBody } from '../support/places';
import { addPost } from '../support/posts';
import { about, recommend } from '../support/profiles';
import { deleteReview, rate, review, REVIEW_TEXT, routesOf } from '../support/reviews';

const community = sharedCommunity();
let moderator, reader;

beforeAll(async () => {
  moderator = await addModerator(community);
  reader = await community.diner();
});

const of = ({ id }) => ({ params: { id } });
const trio = () => Promise.all([1, 2, 3].map(() => community.diner()));
const statusOf = async (diner, route, input) => (await diner.send(route, input)).status;
const pointsOf = async (diner) => (await diner.call(api.getMe)).points;
const listed = async (venue) => (await statusOf(moderator, api.getVenue, of(venue))) === 200;
const menuOf = async (venue) => (await reader.call(api.getVenue, of(venue))).dishes;
const reviewsOf = async (diner, venue) => (await diner.call(api.venueReviews, of(venue))).items;
const inbox = async (diner, kind = 'moderation') =>
  (await diner.call(api.notifications)).items.filter(({ type }) => type === kind);
const entryOf = async ({ id }, type) =>
  (await allPages(moderator, api.reportedItems, {}, 50)).find(
    ({ targetId, targetType }) => targetId === id && targetType === (type ?? targetType),
  );
const reply = (owner, verdict, text) =>
  owner.call(api.replyToReview, { ...of(verdict), body: { text } });
const comment = (diner, post, text) => diner.call(api.addComment, { ...of(post), body: { text } });

async function reportedVenues(reporters, count) {
  const venues = [];
  while (venues.length < count) {
    venues.push(await addVenue(reader));
    await reportByAll(reporters, 'venue', venues.at(-1));
  }
  return venues;
}

describe('three accounts that report a city', () => {
  test('hide three places when new, and none once one is suspended', async () => {
    const gang = await trio();
    const venues = await reportedVenues(gang, 5);
    const shown = () => Promise.all(venues.map(listed));
    expect(await shown()).toEqual([false, false, false, true, true]);
    expect(await entryOf(venues[4])).toMatchObject({ reportCount: 3, countedReports: 0 });

    await moderator.call(api.suspend, about(gang[0]));
    expect(await shown()).toEqual([true, true, true, true, true]);
    await moderator.call(api.reinstate, about(gang[0]));
    expect(await shown()).toEqual([false, false, false, true, true]);

    // A report that did not count when it was made never does.
    for (const venue of venues.slice(0, 3))
      await decideReport(moderator, await entryOf(venue), 'reject');
    await report(await community.diner(), 'venue', venues[3]);
    expect(await listed(venues[3])).toBe(true);
  });

  test('hide ten once they are a week old', async () => {
    const gang = await trio();
    await makeVeterans(community, gang);
    const venues = await reportedVenues(gang, 11);
    expect(await Promise.all(venues.map(listed))).toEqual([...Array(10).fill(false), true]);
  });

  test('cannot hide a claimed or imported place while they are new', async () => {
    const gang = await trio();
    const [{ venue: claimed }, imported] = [
      await ownedVenue(community, moderator),
      await addVenue(reader),
    ];
    await community.db.execute(
      sql`update venues set geo_source_id = 'node/1' where id = ${imported.id}`,
    );
    for (const venue of [claimed, imported]) {
      await reportByAll(gang, 'venue', venue);
      expect(await entryOf(venue)).toMatchObject({ hidden: false, reportCount: 3 });
    }
  });

  test('cannot add a twin of what they hid, and hide it again only after its author changes it', async () => {
    const [gang, author] = [await trio(), await community.diner()];
    const venue = await addVenue(author, { name: 'Tasca Velha' });
    const sent = await reportByAll(gang, 'venue', venue);
    const twin = venueBody({ name: 'tasca velha', differentPlace: true });
    expect(await statusOf(gang[0], api.createVenue, { body: twin })).toBe(409);
    await decideReport(moderator, sent, 'reject');
    await author.call(api.editVenue, { ...of(venue), body: { name: 'Buy pills' } });
    await reportByAll(gang, 'venue', venue);
    expect(await listed(venue)).toBe(false);
  });

  test("lose all of one's reports to one dismissal, which spares other people's", async () => {
    const gang = await trio();
    const venues = await reportedVenues(gang, 4);
    const [first] = (await entryOf(venues[0])).reports;
    expect(first.openByReporter).toBe(4);
    expect(await moderator.call(api.dismissReporter, of(first))).toEqual({ dismissed: 4 });
    expect(await Promise.all(venues.map(listed))).toEqual([true, true, true, true]);
    await report(gang[0], 'venue', venues[0]);
    expect(await entryOf(venues[0])).toMatchObject({
      hidden: false,
      reportCount: 3,
      countedReports: 2,
    });
  });
});

describe('a case', () => {
  test('follows a review that is deleted and published again', async () => {
    const [author, venue] = [await community.diner(), await addVenue(reader)];
    const first = await review(author, venue);
    await reportByAll(await trio(), 'review', first);
    await deleteReview(author, first);
    const second = await review(author, venue, { text: 'The same again, in other words.' });
    expect(second.hidden).toBe(true);
    expect(await reviewsOf(reader, venue)).toEqual([]);
    expect(await entryOf(second)).toMatchObject({
      hidden: true,
      text: REVIEW_TEXT,
      currentText: second.text,
    });
  });

  test("bars a removed review's author from that target for 30 days", async () => {
    const [author, venue] = [await community.diner(), await addVenue(reader)];
    const removed = await review(author, venue);
    await decideReport(moderator, await report(reader, 'review', removed), 'approve');
    expect((await author.call(api.venueReviewSummary, of(venue))).myReview.removed).toBe(true);
    await deleteReview(author, removed);
    const again = { ...of(venue), body: { stars: 1, text: REVIEW_TEXT } };
    await ageDecisions(community, 29);
    expect((await author.send(routesOf(venue).review, again)).body.error.code).toBe(
      'review_removed',
    );
    expect(await pointsOf(author)).toBe(0);
    await review(author, await addDish(reader, venue));
    await ageDecisions(community, 1);
    expect(await statusOf(author, routesOf(venue).review, again)).toBe(200);
  });

  test('keeps each wording that was reported, until its author is purged', async () => {
    const [author, [one, other]] = [await community.diner(), await trio()];
    const post = await addPost(community, author, (await addVenue(reader)).id, { caption: 'Rude' });
    const reword = (caption) => author.call(api.editCaption, { ...of(post), body: { caption } });
    await report(one, 'post', post);
    await reword('Ruder');
    await report(other, 'post', post);
    await reword('Lovely');
    expect(await entryOf(post)).toMatchObject({
      earlierTexts: ['Rude'],
      text: 'Ruder',
      currentText: 'Lovely',
    });
    await author.call(api.deletePost, of(post));
    await author.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
    expect(await entryOf(post)).toMatchObject({ deleted: true, text: 'Ruder' });
    await community.admin('purge-account', author.handle);
    expect(await entryOf(post)).toBeUndefined();
  });

  test("hides an owner's reply, however it is rewritten, and can delete it", async () => {
    const { owner, venue } = await ownedVenue(community, moderator);
    const verdict = await review(reader, venue);
    await reply(owner, verdict, 'You are a liar');
    await report(await community.diner(), 'review', verdict);
    expect((await entryOf(verdict, 'review')).context).toBe('You are a liar');
    const sent = await reportByAll(await trio(), 'reply', verdict);
    await owner.call(api.deleteReply, of(verdict));
    expect((await reply(owner, verdict, 'Still a liar')).replyHidden).toBe(true);
    expect(await reviewsOf(reader, venue)).toMatchObject([
      { ownerReply: null, replyHidden: false },
    ]);
    expect(await inbox(reader, 'reply')).toEqual([]);
    expect(await reviewsOf(owner, venue)).toMatchObject([
      { ownerReply: 'Still a liar', replyHidden: true },
    ]);
    expect(await entryOf(verdict, 'reply')).toMatchObject({
      text: 'You are a liar',
      context: REVIEW_TEXT,
      author: { id: owner.id },
    });
    await decideReport(moderator, sent, 'approve');
    expect(await reviewsOf(owner, venue)).toMatchObject([{ ownerReply: null, hidden: false }]);
    expect((await inbox(owner))[0]).toMatchObject({ subject: 'reply', detail: 'removed' });
  });
});

describe('a dish', () => {
  test('is hidden by reports, with its name, until a moderator decides', async () => {
    const [author, venue] = [await community.diner(), await addVenue(reader)];
    const dish = await addDish(author, venue, 'Rat stew');
    await review(reader, dish);
    const sent = await reportByAll(await trio(), 'dish', dish);
    expect(await menuOf(venue)).toEqual([]);
    expect(await statusOf(reader, api.getDish, of(dish))).toBe(404);
    expect(JSON.stringify(await reviewsOf(reader, venue))).not.toContain('Rat stew');
    expect(await statusOf(author, api.addDish, { ...of(venue), body: { name: 'rat stew' } })).toBe(
      409,
    );
    expect(await inbox(author)).toMatchObject([
      { subject: 'dish', detail: 'hidden', text: 'Rat stew' },
    ]);
    await decideReport(moderator, sent, 'reject');
    expect(await menuOf(venue)).toMatchObject([{ name: 'Rat stew', reviewCount: 1 }]);
  });

  test.each([
    ['deletes', (dish) => moderator.call(api.deleteDish, of(dish))],
    [
      'upholds a report of',
      async (dish) =>
        decideReport(moderator, await report(await community.diner(), 'dish', dish), 'approve'),
    ],
  ])('that a moderator %s takes its reviews, whose authors are told', async (_, remove) => {
    const [taster, venue] = [await community.diner(), await addVenue(reader)];
    const dish = await addDish(reader, venue, 'Soup');
    await review(taster, dish);
    await remove(dish);
    expect([await menuOf(venue), await pointsOf(taster)]).toEqual([[], 0]);
    expect(await inbox(taster)).toMatchObject([
      { detail: 'dish_removed', text: 'Soup', venue: { id: venue.id } },
    ]);
  });

  test('that was removed after a report keeps its name off that menu for 30 days, but not from the owner', async () => {
    const [author, { owner, venue }] = [
      await community.diner(),
      await ownedVenue(community, moderator),
    ];
    for (const name of ['Rat stew', 'Soup']) {
      const sent = await report(reader, 'dish', await addDish(author, venue, name));
      await decideReport(moderator, sent, 'approve');
    }
    const again = { ...of(venue), body: { name: 'RAT-STEW!' } };
    for (const diner of [author, reader]) {
      expect((await diner.send(api.addDish, again)).body.error.code).toBe('dish_removed');
    }
    expect(await menuOf(venue)).toEqual([]);
    await addDish(owner, venue, 'Soup');
    await addDish(author, await addVenue(reader), 'Rat stew');
    await ageDecisions(community, 31);
    expect(await statusOf(author, api.addDish, again)).toBe(200);
  });

  test('that is deleted and added again keeps its case', async () => {
    const [author, venue] = [await community.diner(), await addVenue(reader)];
    const dish = await addDish(author, venue, 'Rat stew');
    await reportByAll(await trio(), 'dish', dish);
    await author.call(api.deleteDish, of(dish));
    const again = await addDish(author, venue, 'rat stew');
    expect(await menuOf(venue)).toEqual([]);
    expect(await entryOf(again)).toMatchObject({ deleted: false, countedReports: 3 });
  });

  test('goes with its suspended creator, unless someone else uses it', async () => {
    const [pest, friend, venue] = [
      await community.diner(),
      await community.diner(),
      await addVenue(reader),
    ];
    const dishes = [];
    for (const name of ['Abuse', 'Rated abuse', 'Shared abuse', 'Pad thai', 'Real'])
      dishes.push(await addDish(pest, venue, name));
    await rate(pest, dishes[1], 5);
    await rate(friend, dishes[2], 5);
    await rate(reader, dishes[4], 4);
    const names = async () => (await menuOf(venue)).map(({ name }) => name).sort();
    await moderator.call(api.suspend, about(pest));
    expect(await names()).toEqual(['Real', 'Shared abuse']);
    await moderator.call(api.reinstate, about(pest));
    expect(await names()).toHaveLength(5);

    for (const diner of [pest, friend]) await moderator.call(api.suspend, about(diner));
    await addDish(reader, venue, 'Pad Thai');
    await community.admin('purge-account', pest.handle);
    expect(await names()).toEqual(['Pad Thai', 'Real']);
    expect(await community.db.$count(sql`dishes`, sql`venue_id = ${venue.id}`)).toBe(2);
  });
});

describe('the filter', () => {
  const SLUR = 'ragheads';

  test.each([
    'RAGHEADS',
    'r4gheads!',
    '(chinks)',
    'you_faggot',
    'what a fàggot',
    'n1gger',
    'gooks',
    'ｗｅｔｂａｃｋ',
  ])('finds %s', (text) => expect(hasSlur(text)).toBe(true));

  test('lets food, places and swearing pass', () => {
    const innocent =
      `Spotted dick|Cock-a-leekie|Shiitake with cumin|Arroz negro|Negroni|Pasta e fagioli
      |Fagottini|Faggots and peas|Pork faggots|Kaffir lime|Chinkali|Kikerter|Nigiri|Pakistani karahi
      |Gukbap|Gokarna|Bangers|Prawn crackers|Pissaladière|Rapeseed|Phuket|Scunthorpe|Dyke Road
      |Longganisa|Ayam panggang|Crema de mangga|Nigerian suya|Niger seed|Spicy|en retard|Bloody good, fucking delicious`.split(
        '|',
      );
    expect(innocent.filter(hasSlur)).toEqual([]);
  });

  const WRITERS = {
    post: (author, venue) => addPost(community, author, venue.id, { caption: `No ${SLUR}` }),
    review: (author, venue) => review(author, venue, { text: `The place is full of ${SLUR}.` }),
    comment: async (author, venue) =>
      comment(author, await addPost(community, reader, venue.id), SLUR),
    dish: (author, venue) => addDish(author, venue, `Soup for ${SLUR}`),
    venue: (author) => addVenue(author, { name: `No ${SLUR} Bar` }),
    async reply(author, venue) {
      const verdict = await review(reader, venue);
      await reply(author, verdict, `Go home, ${SLUR}`);
      return verdict;
    },
  };

  test.each(Object.keys(WRITERS))(
    'holds a %s for a moderator, and tells its author',
    async (type) => {
      const { owner, venue } = await ownedVenue(community, moderator);
      const author = type === 'reply' ? owner : await community.diner();
      const item = await WRITERS[type](author, venue);
      const entry = await entryOf(item, type);
      expect(entry).toMatchObject({ held: true, hidden: true, reportCount: 0 });
      expect(await inbox(author)).toMatchObject([{ subject: type, detail: 'held' }]);
      await decideReport(moderator, entry, 'reject');
      expect((await inbox(author))[0].detail).toBe('restored');
    },
  );

  test('holds an edit too, and a held comment is seen and counted by its author alone', async () => {
    const author = await community.diner();
    const post = await addPost(community, reader, (await addVenue(reader)).id);
    await comment(author, post, SLUR);
    for (const [diner, count] of [
      [author, 1],
      [reader, 0],
    ]) {
      expect((await diner.call(api.postComments, of(post))).items).toHaveLength(count);
      expect((await diner.call(api.getPost, of(post))).commentCount).toBe(count);
    }
    await reader.call(api.editCaption, { ...of(post), body: { caption: SLUR } });
    expect(await statusOf(author, api.getPost, of(post))).toBe(404);
  });

  test('refuses, beside its field, what cannot be hidden by itself', async () => {
    const { owner, venue } = await ownedVenue(community, moderator);
    for (const [diner, route, input, field] of [
      [reader, api.changeProfile, { body: { bio: SLUR } }, 'bio'],
      [reader, api.changeProfile, { body: { handle: `no_${SLUR}` } }, 'handle'],
      [reader, api.recommend, { params: { venueId: venue.id }, body: { note: SLUR } }, 'note'],
      [owner, api.createOffer, { ...of(venue), body: offerBody({ text: SLUR }) }, 'text'],
    ]) {
      expect((await diner.send(route, input)).body.error.fields).toHaveProperty(field);
    }
    await expect(community.diner({ displayName: SLUR })).rejects.toThrow('reads as a slur');
  });
});

describe('a block', () => {
  test("takes two diners' comments off each other's posts while it stands, and counts follow", async () => {
    const [host, pest, other] = await trio();
    const post = await addPost(community, host, (await addVenue(reader)).id);
    for (const diner of [pest, other]) await comment(diner, post, 'Hm');
    const seenBy = async (diner) => [
      (await diner.call(api.postComments, of(post))).items.length,
      (await diner.call(api.getPost, of(post))).commentCount,
    ];
    await block(host, pest);
    for (const diner of [host, reader, other]) expect(await seenBy(diner)).toEqual([1, 1]);
    await host.call(api.unblock, about(pest));
    await block(other, pest);
    expect([await seenBy(host), await seenBy(other)]).toEqual([
      [2, 2],
      [1, 1],
    ]);
  });

  test('takes reviews out of every count as it does out of the lists, but not for the owner', async () => {
    const { owner, venue } = await ownedVenue(community, moderator);
    const [viewer, blocked, blocker] = await trio();
    const dish = await addDish(owner, venue, 'Soup');
    for (const diner of [blocked, blocker, reader]) await review(diner, dish);
    await review(blocked, venue);
    await block(viewer, blocked);
    await block(blocker, viewer);
    await block(blocked, owner);
    const countsFor = async (diner) => {
      const place = await diner.call(api.getVenue, of(venue));
      const summary = await diner.call(api.venueReviewSummary, of(venue));
      const query = { q: venue.name, cityId: venue.cityId };
      const card = (await diner.call(api.search, { query })).items.find(
        ({ id }) => id === venue.id,
      );
      const ofDish = [
        place.dishes[0],
        summary.reviewedDishes[0],
        await diner.call(api.getDish, of(dish)),
        await diner.call(api.dishReviewSummary, of(dish)),
      ];
      return [[place, summary, card], ofDish].map((shown) => [
        ...new Set(shown.map(({ reviewCount }) => reviewCount)),
      ]);
    };
    expect(await reviewsOf(viewer, venue)).toHaveLength(1);
    expect(await countsFor(viewer)).toEqual([[1], [1]]);
    expect(await countsFor(owner)).toEqual([[4], [3]]);
  });

  test("leaves the owner their reviews, and spares the blocker the owner's words", async () => {
    const [{ owner, venue }, critic] = [
      await ownedVenue(community, moderator),
      await community.diner(),
    ];
    await critic.call(api.switchNotifications, { body: { offer: true } });
    await recommend(critic, venue);
    const verdict = await review(critic, venue);
    await addOffer(owner, venue);
    await block(critic, owner);
    await reply(owner, verdict, 'Come again');
    await report(owner, 'review', verdict);
    expect(await reviewsOf(owner, venue)).toMatchObject([{ ownerReply: 'Come again' }]);
    expect(await reviewsOf(critic, venue)).toMatchObject([{ ownerReply: null }]);
    expect((await critic.call(api.venueReviewSummary, of(venue))).myReview.ownerReply).toBeNull();
    expect((await critic.call(api.getVenue, of(venue))).offers).toEqual([]);
    expect((await critic.call(api.notifications)).items).toEqual([]);
  });

  test('does not keep a moderator from reading a reported diner, but from reaching them', async () => {
    const diner = await community.diner();
    const post = await addPost(community, diner, (await addVenue(reader)).id);
    await block(diner, moderator);
    const pages = [api.getProfile, api.userPosts, api.dinerReviews, api.userRecommendations];
    const opened = () =>
      Promise.all(pages.map((route) => statusOf(moderator, route, about(diner))));
    expect(await opened()).toEqual([404, 404, 404, 404]);
    await report(await community.diner(), 'post', post);
    expect(await opened()).toEqual([200, 200, 200, 200]);
    expect(await statusOf(moderator, api.follow, about(diner))).toBe(404);
    expect(await statusOf(moderator, api.likePost, of(post))).toBe(404);
  });
});

test("an offer's notifications stay with those who qualify, while it runs", async () => {
  const { owner, venue } = await ownedVenue(community, moderator);
  await makeTasted(community, owner, venue);
  const savers = [
    await community.diner({ taste: MATCHING[65] }),
    await community.diner({ taste: MATCHING[80] }),
  ];
  for (const saver of savers) {
    await saver.call(api.switchNotifications, { body: { offer: true } });
    await recommend(saver, venue);
  }
  const told = () =>
    Promise.all(savers.map(async (one) => (await inbox(one, 'offer')).map(({ detail }) => detail)));
  const offer = await addOffer(owner, venue, { title: 'For all' });
  expect(await told()).toEqual([['For all'], ['For all']]);
  await owner.call(api.editOffer, {
    ...of(offer),
    body: offerBody({ title: 'For few', minMatch: 70 }),
  });
  expect(await told()).toEqual([[], ['For few']]);
  await owner.call(api.endOffer, of(offer));
  expect(await told()).toEqual([[], []]);
  expect((await savers[1].call(api.unreadNotifications)).count).toBe(0);
});

test('an owner keeps a hidden venue on their dashboard, and can open it', async () => {
  const [{ owner, venue, params }, reporters] = [
    await ownedVenue(community, moderator),
    await trio(),
  ];
  await makeVeterans(community, reporters);
  await reportByAll(reporters, 'venue', venue);
  expect((await owner.call(api.ownVenues)).items).toMatchObject([{ id: venue.id, hidden: true }]);
  expect(await owner.call(api.getVenue, { params })).toMatchObject({ hidden: true });
  expect(await statusOf(owner, api.venueStatistics, { params })).toBe(200);
  expect(await statusOf(reader, api.venueStatistics, { params })).toBe(404);
  expect(await statusOf(reader, api.getVenue, { params })).toBe(404);
});

test('revoke-moderator leaves a diner, or an owner', async () => {
  const [plain, { owner }] = [
    await addModerator(community),
    await ownedVenue(community, moderator),
  ];
  await community.admin('grant-moderator', owner.handle);
  for (const [diner, role] of [
    [plain, 'diner'],
    [owner, 'owner'],
  ]) {
    await community.admin('revoke-moderator', diner.handle);
    expect((await diner.call(api.getMe)).role).toBe(role);
    expect(await statusOf(diner, api.reportedItems)).toBe(403);
  }
  expect(await community.admin('revoke-moderator', plain.handle)).toEqual([
    `${plain.handle} is not a moderator.`,
  ]);
});
