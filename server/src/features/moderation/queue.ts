import { api, id, REASONS_SHOWN, type ReportedItem } from '@food/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { personColumns, personOf } from '../../domain/people/people';
import type { Db } from '../../platform/db/database';
import {
  comments,
  dishes,
  posts,
  reportCases,
  reports,
  reviews,
  users,
  venues,
} from '../../platform/db/schema';
import { read, write, type Reading } from '../../http/endpoint';
import { cursorTime, cutPage, FIRST_ID, FIRST_TIME, readCursor } from '../../http/paging';
import { conflict, forbidden, found } from '../../http/refusal';
import { remove, restore } from './outcomes';
import { reportStands } from './reports';
import { caseTargetId, lockTarget, venueAuthor } from './targets';

const itsReports = sql`from ${reports} where ${reports.caseId} = ${reportCases.id} and ${reportStands}`;
const authorId = sql`coalesce(${posts.authorId}, ${reviews.authorId}, ${comments.authorId},
  ${reportCases.profileId}, ${venueAuthor})`;

type Entry = Omit<ReportedItem, 'createdAt'> & typeof reportCases.$inferSelect;

/** Cases in the queue's order, each with its item as it is now, whoever has blocked whom. */
async function entries(
  { db, viewer }: Reading,
  which: SQL | undefined,
  limit: number,
): Promise<Entry[]> {
  const rows = await db
    .select({
      stored: reportCases,
      targetId: caseTargetId,
      author: { ...personColumns, role: users.role, suspendedAt: users.suspendedAt },
      ownerId: venues.ownerId,
      venueName: venues.name,
      dishName: dishes.name,
      stars: reviews.stars,
      text: sql<string>`coalesce(${posts.caption}, ${reviews.text}, ${comments.text},
        ${venues.address}, ${users.bio})`,
      photoPaths: sql<string[]>`case ${reportCases.targetType}
        when 'post' then ${posts.photoPaths}
        when 'venue' then ${venues.photoPaths}
        when 'profile' then array_remove(array[${users.avatarPath}], null)
        else '{}' end`,
      reportCount: sql<number>`(select count(*)::int ${itsReports})`,
      reasons: sql<string[]>`array(select ${reports.reason} ${itsReports}
        order by ${reports.id} limit ${REASONS_SHOWN})`,
    })
    .from(reportCases)
    .leftJoin(posts, eq(posts.id, reportCases.postId))
    .leftJoin(reviews, eq(reviews.id, reportCases.reviewId))
    .leftJoin(comments, eq(comments.id, reportCases.commentId))
    .leftJoin(
      venues,
      eq(venues.id, sql`coalesce(${reportCases.venueId}, ${posts.venueId}, ${reviews.venueId})`),
    )
    .leftJoin(dishes, eq(dishes.id, sql`coalesce(${posts.dishId}, ${reviews.dishId})`))
    .leftJoin(users, eq(users.id, authorId))
    .where(which)
    .orderBy(sql`not ${reportCases.urgent}`, reportCases.createdAt, reportCases.id)
    .limit(limit);
  return rows.map(({ stored, author, ownerId, ...item }) => ({
    ...stored,
    ...item,
    hidden: stored.urgent && stored.targetType !== 'profile',
    // What is said of a moderator's own venue is their case too.
    own: ownerId === viewer.id || (stored.targetType !== 'venue' && author?.id === viewer.id),
    author: author && {
      ...personOf(author),
      suspended: author.suspendedAt !== null,
      moderator: author.role === 'moderator',
    },
  }));
}

const queueKey = z.tuple([z.boolean(), cursorTime, id]);

export const reportedItems = read(api.reportedItems, async (reading, { query }) => {
  const [canWait, time, caseId] = readCursor(query.cursor, queueKey, [false, FIRST_TIME, FIRST_ID]);
  const waiting = and(
    sql`${reportCases.status} = 'open'`,
    sql`(${reportCases.urgent} or exists (select ${itsReports}))`,
    sql`(not ${reportCases.urgent}, ${reportCases.createdAt}, ${reportCases.id})
      > (${canWait}, ${time}, ${caseId})`,
  );
  const rows = await entries(reading, waiting, query.limit + 1);
  const page = cutPage(rows, query.limit, (row) => [!row.urgent, row.createdAt, row.id]);
  const items = page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
});

async function caseNamedBy(db: Db, given: string): Promise<SQL> {
  const named = await db.select({ id: reports.caseId }).from(reports).where(eq(reports.id, given));
  return inArray(reportCases.id, [given, ...named.map((row) => row.id)]);
}

export const decideReport = write(api.decideReport, async (writing, { params, body }) => {
  const { db, viewer } = writing;
  const which = await caseNamedBy(db, params.id);
  const current = async (): Promise<Entry> =>
    found((await entries(writing, which, 1))[0], 'report');
  const target = found(await lockTarget(db, viewer.id, await current()), 'report');
  // Read again under the lock, since another moderator may have come first.
  const entry = await current();
  if (entry.own) throw forbidden('This concerns you, so another moderator must decide it.');
  const status: Entry['status'] = body.decision === 'approve' ? 'upheld' : 'dismissed';
  if (entry.status === status) return { status };
  if (entry.status !== 'open') {
    throw conflict('already_decided', `These reports were already ${entry.status}.`);
  }
  const dismissedContent = status === 'dismissed' ? target.contentHash : null;
  await db.update(reportCases).set({ status, dismissedContent }).where(which);
  if (status === 'upheld') await remove(writing, target);
  else if (entry.hidden) await restore(writing, target);
  return { status };
});
