import { fromValues, similarity, type ListedPerson } from '@food/core';
import { sql } from 'drizzle-orm';
import { personColumns, personOf, type UserRow } from './people';
import type { Viewer } from '../../http/viewer';
import { users } from '../../platform/db/schema';

/** For a statement on `users` that has the placeholder `viewerId`. */
export const listedColumns = {
  ...personColumns,
  taste: users.taste,
  following: sql<boolean>`exists (select from follows mine
    where mine.follower_id = ${sql.placeholder('viewerId')} and mine.followee_id = users.id)`,
  followsViewer: sql<boolean>`exists (select from follows theirs
    where theirs.follower_id = users.id and theirs.followee_id = ${sql.placeholder('viewerId')})`,
};

type ListedRow = Pick<UserRow, keyof typeof personColumns | 'taste'> &
  Pick<ListedPerson, 'following' | 'followsViewer'>;

export function listedPersonOf({ taste }: Viewer, row: ListedRow): ListedPerson {
  return {
    ...personOf(row),
    following: row.following,
    followsViewer: row.followsViewer,
    similarity: taste && row.taste && similarity(taste, fromValues(row.taste)),
  };
}
