import { api } from '@food/core';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { PASSWORD, sharedCommunity } from './support/community';
import { addVenue } from './support/places';
import { addPost, storedKeys } from './support/posts';

const community = sharedCommunity();
const signIn = (body) =>
  community.stranger.send(api.signIn, { body: { password: PASSWORD, ...body } });

test('a new password ends the other sign-ins', async () => {
  const { email, call, send } = await community.diner();
  const other = (await signIn({ email })).body.token;
  await call(api.changePassword, {
    body: { currentPassword: PASSWORD, newPassword: 'a new secret' },
  });
  expect((await send(api.getMe, {}, { authorization: `Bearer ${other}` })).status).toBe(401);
  expect((await signIn({ email, password: 'a new secret' })).status).toBe(200);
});

test('a deletion hides at once, can be cancelled, and is purged after 29 days', async () => {
  const [leaver, friend] = [await community.diner(), await community.diner()];
  const venue = await addVenue(leaver);
  const params = { id: venue.id };
  await leaver.call(api.rateVenue, { params, body: { stars: 5 } });
  await addPost(community, leaver, venue.id);
  await friend.call(api.follow, { params: { handle: leaver.handle } });
  expect((await leaver.call(api.exportMyData)).posts).toMatchObject([{ venue: venue.name }]);
  const body = { confirm: 'DELETE' };

  await leaver.call(api.requestDeletion, { body });
  expect((await friend.call(api.followingFeed)).items).toEqual([]);
  expect((await friend.call(api.getVenue, { params })).ratingCount).toBe(0);
  expect((await signIn({ email: leaver.email })).body.error.code).toBe('deletion_pending');
  const { token } = (await signIn({ email: leaver.email, cancelDeletion: true })).body;
  expect((await friend.call(api.getVenue, { params })).ratingCount).toBe(1);

  await leaver.send(api.requestDeletion, { body }, { authorization: `Bearer ${token}` });
  community.setTime(addDays(new Date(), 30));
  await community.runJob('purge-accounts');
  expect((await signIn({ email: leaver.email })).status).toBe(401);
  expect(await storedKeys(community)).toEqual([]);
  expect((await friend.call(api.getVenue, { params })).name).toBe(venue.name);
});
