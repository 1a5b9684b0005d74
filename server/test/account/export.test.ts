import { api } from '@food/core';
import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { PARTS } from '../../src/features/account/export';
import { hashSecret } from '../../src/http/sessions';
import * as schema from '../../src/platform/db/schema';
import { sharedCommunity } from '../support/community';
import { addOffer, claimVenue, decideClaim } from '../support/owners';
import { addDish, addVenue } from '../support/places';
import { addPost } from '../support/posts';
import { review, REVIEW_TEXT } from '../support/reviews';

const PAGES = ['https://example.com/terms', 'https://example.com/privacy'];
const community = sharedCommunity({ TERMS_URL: PAGES[0], PRIVACY_URL: PAGES[1] });

/** The columns that name a person and give no part of the download, each with its reason. */
const LEFT_OUT = {
  'blocks.blockedId': "Another person's block is theirs",
  'endedFollows.followeeId': "Another person's unfollowing is theirs",
  'notifications.actorId': "Another person's notification, of an act that is in the download",
  'listEntries.sourceId': "Another person's private list",
  'reportCases.authorId': 'Reports about a person would give the reporters away',
  'passwordResets.userId': 'A secret',
  'emailCodes.userId': 'A secret',
  'releasedHandles.userId': "The account's formerHandles",
  'idempotencyKeys.userId': 'Copies of answers',
  'uploads.ownerId': 'Pieces of files',
  'mediaUses.avatarOf': "The account's avatarPath",
  'userCounters.id': 'Counts of what is in the download',
  'searchPeople.userId': 'An index of the handle and name',
};

test('every column that names a person is in the download, or left out for a reason', () => {
  const exported = new Set(Object.values(PARTS));
  const missing = Object.entries(schema)
    .filter(([, table]) => is(table, PgTable))
    .flatMap(([name, table]) =>
      getTableConfig(table)
        .foreignKeys.map((key) => key.reference())
        .filter(({ foreignTable }) => foreignTable === schema.users)
        .filter(({ columns }) => !exported.has(columns[0]))
        .map(({ columns }) => `${name}.${columns[0].name}`),
    );
  expect(missing.sort()).toEqual(Object.keys(LEFT_OUT).sort());
});

test("the download holds what a diner did, by name, and nobody's secrets", async () => {
  const ana = await community.diner({ handle: 'ana', dietary: ['halal'] });
  const rui = await community.diner({ handle: 'rui', dietary: ['vegan'] });
  const [pest, leaver, moderator] = await Promise.all(
    ['pest', 'leaver', 'moderator'].map((handle) => community.diner({ handle })),
  );
  await community.admin('grant-moderator', 'moderator');
  const own = await addVenue(ana, { name: 'Casa Ana' });
  const other = await addVenue(rui, { name: 'Phở Đức' });
  await decideClaim(moderator, await claimVenue(community, ana, own));
  await addOffer(ana, own, { title: 'Free tea' });
  const guest = await review(rui, own, { text: 'What Rui thinks is his own business.' });
  await ana.call(api.replyToReview, { params: { id: guest.id }, body: { text: 'Thank you' } });

  await ana.call(api.recordView, { params: { id: other.id } });
  await review(ana, await addDish(ana, other, 'Bún chả'), { tags: [1, 2, 3, 4, 5, 0] });
  const mine = await addPost(community, ana, other.id, { caption: 'Mine' });
  const params = { id: (await addPost(community, rui, other.id)).id };
  await ana.call(api.likePost, { params });
  await ana.call(api.addComment, { params, body: { text: 'Looks good' } });
  await ana.call(api.recommend, { params: { venueId: other.id }, body: { note: 'Go early' } });
  await ana.call(api.follow, { params: { handle: 'rui' } });
  await ana.call(api.block, { params: { handle: 'pest' } });
  await leaver.call(api.follow, { params: { handle: 'ana' } });
  await leaver.call(api.requestDeletion, { body: { confirm: 'DELETE' } });
  const report = (diner, targetId, reason) =>
    diner.call(api.createReport, { body: { targetType: 'post', targetId, reason } });
  await report(ana, params.id, 'Not food');
  await report(rui, mine.id, 'Said in confidence');

  const data = await ana.call(api.exportMyData);
  expect(data).toMatchObject({
    account: { email: ana.email, taste: { dietary: ['halal'] }, acceptedTerms: PAGES },
    signIns: [{ expiresAt: expect.any(String) }],
    posts: [{ caption: 'Mine', venue: 'Phở Đức' }],
    reviews: [{ text: REVIEW_TEXT, dish: 'Bún chả', tasteTags: [1, 2, 3, 4, 5, 0] }],
    ratings: [{ stars: 4 }],
    comments: [{ text: 'Looks good' }],
    likes: [{ postId: params.id }],
    recommendations: [{ venue: 'Phở Đức', note: 'Go early' }],
    following: [{ followee: 'rui' }],
    followers: [{ follower: null }],
    blocks: [{ blockedId: pest.id, blocked: 'pest' }],
    reports: [{ case: 'post', reason: 'Not food' }],
    claims: [{ venue: 'Casa Ana', status: 'approved' }],
    venueViews: [{ venue: 'Phở Đức' }],
    venuesAdded: [{ name: 'Casa Ana' }],
    venuesOwned: [{ name: 'Casa Ana' }],
    offers: [{ title: 'Free tea' }],
    replies: [{ text: 'Thank you', venue: 'Casa Ana' }],
  });
  expect(data.files.map(({ purpose }) => purpose).sort()).toEqual(['photo', 'proof']);
  const secrets = [
    '$argon2',
    hashSecret(ana.token),
    rui.email,
    'vegan',
    'Rui thinks',
    'confidence',
  ];
  expect(secrets.filter((secret) => JSON.stringify(data).includes(secret))).toEqual([]);
});
