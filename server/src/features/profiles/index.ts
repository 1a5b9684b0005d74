import { api } from '@food/core';
import { hasHandle, visibleDiner } from '../../domain/people/people';
import { overseeing } from '../../domain/moderation/oversight';
import { users } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { open, read, write } from '../../http/endpoint';
import { invalid } from '../../http/refusal';
import { changeProfile } from './edit';
import { endFollow, startFollow } from './follows';
import { listFollowers, listFollowing, loadProfile } from './reads';
import { suggestedPeople } from './suggestions';

export const profilesFeature: Feature = {
  endpoints: [
    read(api.getProfile, async (reading, { params }) =>
      loadProfile(await overseeing(reading, params.handle), params.handle),
    ),
    write(api.changeProfile, (writing, { body }) => changeProfile(writing, body)),
    open(api.checkHandle, async ({ db }, { query }) => {
      const { id, handle } = users;
      const [holder] = await db.select({ id, handle }).from(users).where(hasHandle(query.handle));
      const isReleased = holder?.handle.toLowerCase() !== query.handle.toLowerCase();
      return { available: !holder || (isReleased && holder.id === query.userId) };
    }),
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
    suggestedPeople,
    read(api.userFollowers, async (reading, { params, query }) =>
      listFollowers(await overseeing(reading, params.handle), params.handle, query),
    ),
    read(api.userFollowing, async (reading, { params, query }) =>
      listFollowing(await overseeing(reading, params.handle), params.handle, query),
    ),
  ],
};
