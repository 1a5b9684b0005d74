import { api } from '@food/core';
import { hasHandle, visibleDiner } from '../../domain/people/people';
import { users } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { open, read, write } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import { changeProfile } from './edit';
import { endFollow, startFollow } from './follows';
import { listFollowers, listFollowing, loadProfile } from './reads';

export const profilesFeature: Feature = {
  endpoints: [
    read(api.getProfile, (reading, { params }) => loadProfile(reading, params.handle)),
    write(api.changeProfile, (writing, { body }) => changeProfile(writing, body)),
    open(api.checkHandle, async ({ db }, { query }) => ({
      available: (await db.$count(users, hasHandle(query.handle))) === 0,
    })),
    write(api.follow, async (writing, { params }) => {
      const { db, viewer } = writing;
      const { id } = await visibleDiner(db, viewer.id, params.handle);
      if (id === viewer.id) throw invalid({ handle: 'You cannot follow yourself.' });
      await startFollow(writing, viewer.id, id);
      return { following: true };
    }),
    write(api.unfollow, async (writing, { params }) => {
      const { db, viewer } = writing;
      const { id } = await visibleDiner(db, viewer.id, params.handle);
      await endFollow(writing, viewer.id, id);
      return { following: false };
    }),
    read(api.userFollowers, (reading, { params, query }) =>
      listFollowers(reading, params.handle, query),
    ),
    read(api.userFollowing, (reading, { params, query }) =>
      listFollowing(reading, params.handle, query),
    ),
  ],
};
