import * as z from 'zod';
import { MAX_PHOTOS, TEXT_LIMITS } from '../limits';
import { dishRef, venueCard, venueRef } from './cards';
import { byHandle, byId, id, line, mediaPath, pageQuery, prose, scopeQuery } from './fields';
import { photo } from './media';
import { route } from './route';
import { done, earned, pageOf, person } from './shapes';

/** Lists carry the whole post, so that its screen can open without waiting. */
export const post = z.object({
  id: z.string(),
  author: person,
  venue: venueRef,
  dish: dishRef.nullable(),
  caption: z.string(),
  photoPaths: z.array(z.string()),
  photos: z.array(photo).describe('In the order of `photoPaths`'),
  stars: z
    .number()
    .optional()
    .describe('For the place, where its author published them with a meal'),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean().describe('By the viewer'),
  edited: z.boolean(),
  hidden: z
    .literal(true)
    .optional()
    .describe('Only its author still sees it, and no photo is served'),
  createdAt: z.string(),
});
export type Post = z.output<typeof post>;

export const postComment = z.object({
  id: z.string(),
  postId: z.string(),
  author: person,
  text: z.string(),
  hidden: z.boolean().describe('From all but its author'),
  createdAt: z.string(),
});
export type PostComment = z.output<typeof postComment>;

const caption = prose(TEXT_LIMITS.caption);
const NEEDS_PHOTO = 'Add at least one photo.';

export function photoList(max: number): z.ZodArray<typeof mediaPath> {
  return z
    .array(mediaPath, NEEDS_PHOTO)
    .max(max, `Add at most ${max} photos.`)
    .refine((paths) => new Set(paths).size === paths.length, 'Add each photo once.');
}

export const newPost = z.object({
  venueId: z.guid('Choose the place.').toLowerCase(),
  dishId: id.nullish(),
  dishName: line(TEXT_LIMITS.name)
    .nullish()
    .describe("Without `dishId`: the venue's dish of this name, which is added if it is new"),
  caption: caption.default(''),
  photoPaths: photoList(MAX_PHOTOS).min(1, NEEDS_PHOTO),
});
export type NewPost = z.output<typeof newPost>;

const likeState = z.object({ liked: z.boolean(), likeCount: z.number() });

export const postsRoutes = {
  createPost: route({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post',
    body: newPost,
    response: post.extend({ earned }),
  }),
  nearbyVenues: route({
    method: 'GET',
    path: '/feed/nearby',
    summary: 'Where a diner is likely to be: the nearest venues, or the most reviewed of a city',
    query: scopeQuery,
    response: z.object({ venues: z.array(venueCard) }),
  }),
  getPost: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    params: byId,
    response: post,
  }),
  editCaption: route({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Change the caption of your post',
    params: byId,
    body: z.object({ caption }),
    response: post,
  }),
  deletePost: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your post with its photos, likes and comments, and reverse its points',
    params: byId,
    response: done,
  }),
  followingFeed: route({
    method: 'GET',
    path: '/feed/following',
    summary: 'Posts of the diners you follow, newest first',
    query: pageQuery,
    response: pageOf(post).extend({ followsAnyone: z.boolean() }),
  }),
  userPosts: route({
    method: 'GET',
    path: '/users/:handle/posts',
    summary: "A diner's posts, newest first",
    params: byHandle,
    query: pageQuery,
    response: pageOf(post),
  }),
  likePost: route({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    params: byId,
    response: likeState,
  }),
  unlikePost: route({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take back a like',
    params: byId,
    response: likeState,
  }),
  postComments: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first",
    params: byId,
    query: pageQuery,
    response: pageOf(postComment),
  }),
  addComment: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: byId,
    body: z.object({ text: prose(TEXT_LIMITS.comment) }),
    response: postComment.extend({ earned }),
  }),
  deleteComment: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your comment, or one on your post, and reverse its points',
    params: byId,
    response: done,
  }),
};
