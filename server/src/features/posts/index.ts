import { api } from '@food/core';
import type { Feature } from '../../http/feature';
import { read } from '../../http/endpoint';
import { followingFeed, userPosts } from './lists';
import { nearbyVenues } from './nearby';
import { createPost, deletePost, editCaption } from './publish';
import { addComment, deleteComment, likePost, postComments, unlikePost } from './reactions';
import { visiblePost } from './rows';

export const postsFeature: Feature = {
  endpoints: [
    nearbyVenues,
    createPost,
    read(api.getPost, (reading, { params }) => visiblePost(reading, params.id)),
    editCaption,
    deletePost,
    followingFeed,
    userPosts,
    likePost,
    unlikePost,
    postComments,
    addComment,
    deleteComment,
  ],
};
