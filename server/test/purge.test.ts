import { api } from '@food/core';
import { addDays } from 'date-fns/addDays';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { allTables } from '../src/features/backup/tables';
import { rowsOf } from '../src/platform/db/database';
import { emailCodes, passwordResets, socialIdentities } from '../src/platform/db/schema';
import { share } from './support/brought';
import { sharedCommunity } from './support/community';
import { addList, saveTo, wantToTry } from './support/lists';
import { addModerator, block, decideReport, report, reportByAll } from './support/moderation';
import { addOffer, claimVenue, decideClaim } from './support/owners';
import { addDish, addVenue, LISBON } from './support/places';
import { addPost, fetchMedia, plainJpeg, sendBytes, storedKeys, upload } from './support/posts';
import { about, at, follow, recommend } from './support/profiles';
import { rate, review } from './support/reviews';
import { atTable, GUEST, tableOf, voteAt } from './support/tables';

/** In the leaver's handle, name and email, and in every text of theirs. */
const MARK = 'zanzibar';
const SAID = `Something that only ${MARK} would say.`;

const community = sharedCommunity();
const of = ({ id }, body) => ({ params: { id }, body });
let leaver, friend, moderator, theirs, others, traces, tablesBefore, keysOfOthers;

/** Each of their writes carries an idempotency key, as the app's do, so its answer is stored. */
function withKeys(diner) {
  const call = async (route, input) => {
    const { status, body } = await diner.send(route, input, {
      'idempotency-key': crypto.randomUUID(),
    });
    if (status !== 200) throw new Error(`${route.path}: ${JSON.stringify(body)}`);
    return body;
  };
  return { ...diner, call };
}

async function tablesHolding(texts) {
  const patterns = sql.param(texts.map((text) => `%${text}%`));
  const holding = [];
  for (const { name } of await allTables(community.db)) {
    const rows = await rowsOf(
      community.db,
      sql`select from ${sql.identifier(name)} whole where whole::text ilike any(${patterns}) limit 1`,
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

async function liveAsADiner() {
  const photo = () => upload(community, leaver);
  await leaver.call(api.changeProfile, { body: { bio: SAID, avatarPath: await photo() } });
  for (const handle of [`${leaver.handle}_2`, leaver.handle]) {
    await leaver.call(api.changeProfile, { body: { handle } });
  }
  await community.db
    .insert(emailCodes)
    .values({ userId: leaver.id, email: leaver.email, codeHash: 'x', createdAt: new Date() });
  await leaver.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  await leaver.call(api.switchNotifications, { body: { offer: true } });
  await photo();
  await sendBytes(community, leaver, await plainJpeg(), 100_000);

  await rate(leaver, others.venue, 1);
  const verdict = await review(leaver, others.dish, { text: SAID, tags: [5, 5, 5, 5, 5, 5] });
  await leaver.call(api.reportDishDiet, {
    params: { id: others.dish.id },
    body: { diet: 'vegan' },
  });
  await friend.call(api.replyToReview, of(verdict, { text: 'Thank you' }));
  await leaver.call(api.markHelpful, of(await review(moderator, others.unclaimed)));
  await recommend(leaver, others.venue, SAID);
  await addOffer(friend, others.venue);
  await recommend(leaver, others.unclaimed, SAID);
  await leaver.call(api.removeRecommendation, at(others.unclaimed));
  await saveTo(leaver, wantToTry, others.venue, { note: SAID });
  await saveTo(leaver, await addList(leaver, SAID), others.venue);
  await share(leaver, wantToTry);
  await saveTo(friend, wantToTry, others.unclaimed, { from: leaver.handle });
  await leaver.call(api.leaveOut, at(others.unclaimed));
  await leaver.call(api.declineSuggestion, {
    body: { moves: [{ dimension: 'sour', direction: 'less' }] },
  });
  await leaver.call(api.recordView, of(others.venue));
  await leaver.call(api.givePrice, of(others.venue, { priceBand: 2 }));
  await leaver.call(api.suggestChange, of(others.venue, { note: SAID }));
  await leaver.call(api.fillVenueGaps, of(others.unclaimed, { hours: '24/7' }));

  const post = await addPost(community, leaver, others.venue.id, { caption: SAID });
  await friend.call(api.likePost, of(post));
  await friend.call(api.addComment, of(post, { text: 'Take me along' }));
  await leaver.call(api.likePost, of(others.post));
  const comment = await leaver.call(api.addComment, of(others.post, { text: SAID }));
  await follow(leaver, friend);
  await follow(friend, leaver);
  await follow(leaver, moderator);
  await leaver.call(api.unfollow, about(moderator));

  const hosted = await tableOf(leaver, [friend], { name: SAID });
  await leaver.call(api.addGuest, atTable(hosted, { ...GUEST, name: `Aunt ${MARK}` }));
  await leaver.call(api.choosePlace, atTable(hosted, { venueId: others.venue.id }));
  await leaver.call(api.voteForPlace, voteAt(await tableOf(friend, [leaver]), others.venue));

  const foes = [await community.diner(), await community.diner(), await community.diner()];
  await reportByAll(foes, 'comment', comment);
  await decideReport(moderator, await report(friend, 'review', verdict), 'reject');
  await report(friend, 'post', post);
  await report(friend, 'profile', leaver);
  await report(leaver, 'post', others.post, SAID);
  await decideReport(moderator, await report(leaver, 'profile', foes[2], SAID), 'approve');
  await block(leaver, foes[0]);
  await block(foes[1], leaver);
  return [post.id, verdict.id, comment.id];
}

async function liveAsAnOwner() {
  const photo = () => upload(community, leaver);
  const venue = await addVenue(leaver, { dietary: ['halal'], photoPaths: [await photo()] });
  const dish = await addDish(leaver, venue);
  await decideClaim(moderator, await claimVenue(community, leaver, venue));
  await decideClaim(moderator, await claimVenue(community, leaver, others.unclaimed), 'reject');
  const proofPath = await upload(community, leaver, { purpose: 'proof' });
  await leaver.call(api.claimVenue, of(others.unclaimed, { proofPath }));
  await leaver.call(api.editDish, of(dish, { photoPath: await photo() }));

  await friend.call(api.switchNotifications, { body: { offer: true } });
  await recommend(friend, venue);
  await addOffer(leaver, venue, { title: `Ask for ${MARK}`, text: SAID });
  await addOffer(leaver, venue, { text: SAID, status: 'draft' });
  await leaver.call(api.replyToReview, of(await review(friend, venue), { text: SAID }));
  // The stored answers of other people's writes now quote the reply, and name the photos.
  await review(friend, venue, { stars: 5 });
  const answered = await review(friend, dish);
  await leaver.call(api.replyToReview, of(answered, { text: SAID }));
  await review(friend, dish, { stars: 5 });
  await leaver.call(api.deleteReply, of(answered));
  await moderator.call(api.editVenue, of(venue, { address: 'Rua Nova 2' }));
  await moderator.call(api.editDish, of(dish, { name: 'Red curry' }));
  return { venue, dish };
}

beforeAll(async () => {
  friend = withKeys(await community.diner());
  moderator = withKeys(await addModerator(community));
  const venue = await addVenue(friend);
  await decideClaim(moderator, await claimVenue(community, friend, venue));
  others = {
    venue,
    dish: await addDish(friend, venue),
    unclaimed: await addVenue(friend),
    post: await addPost(community, friend, venue.id),
  };
  keysOfOthers = await storedKeys(community);

  leaver = withKeys(await community.diner({ handle: MARK, displayName: `Ms ${MARK}` }));
  const itemIds = await liveAsADiner();
  theirs = await liveAsAnOwner();
  // These two need a mail server and a provider, whose own tests make them for real.
  const userId = leaver.id;
  await community.db
    .insert(passwordResets)
    .values({ userId, codeHash: 'x', createdAt: new Date() });
  await community.db.insert(socialIdentities).values({ userId, provider: 'x', subject: MARK });

  const files = await rowsOf(community.db, sql`select path from media where owner_id = ${userId}`);
  theirs.paths = files.map(({ path }) => path);
  traces = [MARK, userId, ...itemIds, ...theirs.paths];
  tablesBefore = await tablesHolding(traces);

  await leaver.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
  community.setTime(addDays(new Date(), 30));
  await community.runJob('purge-accounts');
});

test('the person had left a row in every table that can name one', async () => {
  const naming = await rowsOf(
    community.db,
    sql`select distinct conrelid::regclass::text as name from pg_constraint
      where confrelid = 'users'::regclass`,
  );
  expect(naming.length).toBeGreaterThan(20);
  expect(naming.filter(({ name }) => !tablesBefore.includes(name))).toEqual([]);
});

test('no table holds their id, name, email, words, items or files', async () => {
  expect(await tablesHolding(traces)).toEqual([]);
});

test("the media store holds other people's files alone", async () => {
  expect(theirs.paths).toHaveLength(8);
  expect(await storedKeys(community)).toEqual(keysOfOthers);
  for (const path of theirs.paths) {
    expect((await fetchMedia(community, path, { as: moderator })).statusCode).toBe(404);
  }
});

test('their venue stays, without a creator, an owner, offers or photos', async () => {
  expect(await friend.call(api.getVenue, of(theirs.venue))).toMatchObject({
    createdBy: null,
    claimed: false,
    offers: [],
    gallery: [],
    avgRating: 5,
    dishes: [{ name: 'Red curry', photoPath: null }],
  });
});

test('every figure is as if they had never come', async () => {
  expect(await friend.call(api.getVenue, of(others.venue))).toMatchObject({
    avgRating: null,
    reviewCount: 0,
    dishes: [{ tagCount: 0 }],
  });
  expect(await friend.call(api.getPost, of(others.post))).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
  expect(await friend.call(api.getProfile, about(friend))).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  expect((await moderator.call(api.reportedItems)).items).toEqual([]);
  expect((await moderator.call(api.pendingClaims)).items).toEqual([]);
  expect(await community.admin('verify')).toEqual(['Every stored figure equals its recount.']);
});
