import { api } from '@food/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { hasHandle, personColumns, personOf } from '../../domain/people/people';
import { partAtTables } from '../../domain/tables/seats';
import { blocks, comments, users } from '../../platform/db/schema';
import { lockRows } from '../../platform/db/locks';
import { recounting } from '../../domain/counters/recount';
import { personVisible } from '../../platform/db/visibility';
import { read, write, type Writing } from '../../http/endpoint';
import { cutPage, timeCursor, timeKeyOf } from '../../http/paging';
import { found, invalid } from '../../http/refusal';
import { endFollowsBetween } from '../profiles/follows';

const present = personVisible(null, users.id);

/** Looks past blocks, or whoever blocked first could lift it and return whenever they liked. */
async function idOf({ db }: Writing, handle: string): Promise<string> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(hasHandle(handle), present));
  return found(user, 'diner').id;
}

/** A block takes two diners' comments off each other's posts, for as long as it stands. */
async function changingBlock(
  writing: Writing,
  otherId: string,
  change: () => Promise<unknown>,
): Promise<void> {
  const { id } = writing.viewer;
  await lockRows(writing.db, users, [otherId]);
  const between = sql`${comments.authorId} in (${id}, ${otherId}) and exists (select from posts host
    where host.id = ${comments.postId} and host.author_id in (${id}, ${otherId}))`;
  await recounting(writing, [[comments, between]], change);
}

export const block = write(api.block, async (writing, { params }) => {
  const { db, viewer, now } = writing;
  const blockedId = await idOf(writing, params.handle);
  if (blockedId === viewer.id) throw invalid({ handle: 'You cannot block yourself.' });
  await changingBlock(writing, blockedId, () =>
    db
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId, createdAt: now })
      .onConflictDoNothing(),
  );
  await endFollowsBetween(writing, viewer.id, blockedId);
  await partAtTables(writing, viewer.id, blockedId);
  return { blocked: true };
});

export const unblock = write(api.unblock, async (writing, { params }) => {
  const blockedId = await idOf(writing, params.handle);
  const theirs = and(eq(blocks.blockerId, writing.viewer.id), eq(blocks.blockedId, blockedId));
  await changingBlock(writing, blockedId, () => writing.db.delete(blocks).where(theirs));
  return { blocked: false };
});

export const blockedPeople = read(api.blockedPeople, async ({ db, viewer }, { query }) => {
  const { cursorTime, cursorId } = timeCursor(query.cursor);
  const rows = await db
    .select({
      ...personColumns,
      createdAt: blocks.createdAt,
      mutual: sql<boolean>`exists (select from blocks theirs
        where theirs.blocker_id = ${users.id} and theirs.blocked_id = ${viewer.id})`,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        present,
        sql`(${blocks.createdAt}, ${users.id}) < (${cursorTime}, ${cursorId})`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(users.id))
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, timeKeyOf);
  // Blocking back must not open a window on someone who blocked the viewer.
  const items = page.items.map((row) =>
    personOf(row.mutual ? { ...row, displayName: row.handle, avatarPath: null, points: 0 } : row),
  );
  return { ...page, items };
});
