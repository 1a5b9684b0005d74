import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { me } from './auth';
import {
  byHandle,
  cuisine,
  handle,
  id,
  line,
  mediaPath,
  pageQuery,
  prose,
  scopeQuery,
  tasteValues,
} from './fields';
import { route } from './route';
import { pageOf, person } from './shapes';

/** A diner as a list shows them to the viewer. */
export const listedPerson = person.extend({
  followsViewer: z.boolean(),
  similarity: z.number().nullable().describe('Null until both have a taste'),
  following: z.boolean().describe('The viewer follows them'),
});
export type ListedPerson = z.output<typeof listedPerson>;

/** Each count equals the length of its list for this viewer. */
export const profile = listedPerson.extend({
  bio: z.string(),
  points: z.number(),
  followerCount: z.number(),
  followingCount: z.number(),
  postCount: z.number(),
  reviewCount: z.number(),
  recommendationCount: z.number(),
  taste: tasteValues
    .extend({ cuisines: z.array(cuisine) })
    .nullable()
    .describe('The public part: never dietary needs'),
});
export type Profile = z.output<typeof profile>;

export const profileChanges = z
  .object({
    handle,
    displayName: line(TEXT_LIMITS.displayName),
    bio: prose(TEXT_LIMITS.bio),
    avatarPath: mediaPath.nullable(),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

const followState = z.object({ following: z.boolean() });

export const profilesRoutes = {
  getProfile: route({
    method: 'GET',
    path: '/users/:handle',
    summary: "A diner's profile",
    params: byHandle,
    response: profile,
  }),
  changeProfile: route({
    method: 'PATCH',
    path: '/me/profile',
    summary: 'Change your handle, name, bio or avatar',
    body: profileChanges,
    response: me,
  }),
  checkHandle: route({
    method: 'GET',
    path: '/handle-check',
    summary: 'Whether a handle is free, ignoring case',
    access: 'public',
    query: z.object({
      handle,
      userId: id.optional().describe('Who asks. A handle that they released is free for them'),
    }),
    response: z.object({ available: z.boolean() }),
  }),
  follow: route({
    method: 'PUT',
    path: '/users/:handle/follow',
    summary: 'Follow a diner',
    params: byHandle,
    response: followState,
  }),
  unfollow: route({
    method: 'DELETE',
    path: '/users/:handle/follow',
    summary: 'Stop following a diner',
    params: byHandle,
    response: followState,
  }),
  suggestedPeople: route({
    method: 'GET',
    path: '/me/suggested-people',
    summary: 'Diners to follow: those most like you who were lately active in the scope',
    query: scopeQuery,
    response: pageOf(listedPerson),
  }),
  userFollowers: route({
    method: 'GET',
    path: '/users/:handle/followers',
    summary: 'Who follows a diner, newest first',
    params: byHandle,
    query: pageQuery,
    response: pageOf(listedPerson),
  }),
  userFollowing: route({
    method: 'GET',
    path: '/users/:handle/following',
    summary: 'Whom a diner follows, newest first',
    params: byHandle,
    query: pageQuery,
    response: pageOf(listedPerson),
  }),
};
