import type { Me, ProfileChanges } from '@food/core';
import { eq } from 'drizzle-orm';
import { loadMe } from '../auth/me';
import { claimHandle, releaseHandle } from '../../domain/people/handles';
import { handleTaken } from '../../domain/people/people';
import { sqlFault } from '../../platform/db/database';
import { users } from '../../platform/db/schema';
import type { Writing } from '../../http/endpoint';
import { attachMedia } from '../../domain/media/attach';
import { refuseSlurs } from '../../domain/moderation/screening';
import { indexPeople } from '../../domain/name-index/entries';

/** Changes only the fields that are given, so two devices can each change their own. */
export async function changeProfile(writing: Writing, changes: ProfileChanges): Promise<Me> {
  const { db, viewer } = writing;
  const { avatarPath, handle, displayName, bio } = changes;
  refuseSlurs({ handle, displayName, bio });
  if (avatarPath !== undefined) {
    const paths = avatarPath === null ? [] : [avatarPath];
    await attachMedia(writing, { avatarOf: viewer.id }, paths, 'avatarPath');
  }
  await db
    .update(users)
    .set({ ...changes, handle: changes.handle ?? viewer.handle })
    .where(eq(users.id, viewer.id))
    .catch((error: unknown) => {
      throw sqlFault(error).constraint === 'users_handle' ? handleTaken() : error;
    });
  if (handle && handle.toLowerCase() !== viewer.handle.toLowerCase()) {
    await claimHandle(writing, viewer.id, handle);
    await releaseHandle(writing, viewer.id, viewer.handle);
  }
  if (changes.handle ?? changes.displayName) await indexPeople(db, [viewer.id]);
  return loadMe(writing, viewer.id);
}
