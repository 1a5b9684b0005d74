import { api, id, REASONS_SHOWN, type ReportedItem } from '@food/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { isOpen, reportStands } from '../../domain/moderation/cases';
import { itemsOf } from '../../domain/moderation/items';
import { personColumns, personOf } from '../../domain/people/people';
import { read } from '../../http/endpoint';
import { cursorTime, cutPage, FIRST_ID, FIRST_TIME, readCursor } from '../../http/paging';
import {
  dishes,
  reportCases,
  reports,
  users,
  venues,
  type Wording,
} from '../../platform/db/schema';

const itsReports = sql`from ${reports} where ${reports.caseId} = ${reportCases.id} and ${reportStands}`;

const authorId = sql`case ${reportCases.targetType} when 'venue'
  then coalesce(${venues.ownerId}, ${venues.createdBy}) else ${reportCases.authorId} end`;

/** A moderator's own item, or what is said of their venue, is another moderator's case. */
export function concerns(viewerId: string): SQL<boolean> {
  return sql`(${reportCases.authorId} is not distinct from ${viewerId} or exists (
    select from venues owned where owned.id = ${reportCases.venueId} and owned.owner_id = ${viewerId}))`;
}

const shownReports = sql<ReportedItem['reports']>`(select coalesce(json_agg(shown), '[]') from (
  select ${reports.id}, ${reports.reason},
    (select count(*) from reports other join report_cases its on its.id = other.case_id
      where other.reporter_id = ${reports.reporterId} and other.dismissed_at is null
        and its.status = 'open') as "openByReporter"
  ${itsReports} order by ${reports.id} limit ${REASONS_SHOWN}) shown)`;

function inWords({ name, text }: Wording): string {
  return [name, text].filter(Boolean).join('\n');
}

const NO_WORDING: Wording = { name: null, text: '', stars: null };

const queueKey = z.tuple([z.boolean(), cursorTime, id]);

export const reportedItems = read(api.reportedItems, async ({ db, viewer }, { query }) => {
  const [canWait, time, caseId] = readCursor(query.cursor, queueKey, [false, FIRST_TIME, FIRST_ID]);
  const rows = await db
    .select({
      its: reportCases,
      own: concerns(viewer.id),
      author: { ...personColumns, role: users.role, suspendedAt: users.suspendedAt },
      venueName: venues.name,
      dishName: dishes.name,
      reportCount: sql<number>`(select count(*)::int ${itsReports})`,
      countedReports: sql<number>`(select count(*)::int ${itsReports} and ${reports.counts})`,
      reports: shownReports,
    })
    .from(reportCases)
    .leftJoin(venues, eq(venues.id, reportCases.venueId))
    .leftJoin(dishes, eq(dishes.id, reportCases.dishId))
    .leftJoin(users, eq(users.id, authorId))
    .where(
      and(
        isOpen,
        sql`(${reportCases.urgent} or exists (select ${itsReports}))`,
        sql`(not ${reportCases.urgent}, ${reportCases.createdAt}, ${reportCases.id})
          > (${canWait}, ${time}, ${caseId})`,
      ),
    )
    .orderBy(sql`not ${reportCases.urgent}`, reportCases.createdAt, reportCases.id)
    .limit(query.limit + 1);
  const page = cutPage(rows, query.limit, ({ its }) => [!its.urgent, its.createdAt, its.id]);
  const present = await itemsOf(
    db,
    page.items.map(({ its }) => its),
  );
  const items = page.items.map(({ its, author, ...row }): ReportedItem => {
    const { targetType, targetId, wordings } = its;
    const item = present.find((one) => one.targetId === targetId && one.targetType === targetType);
    const reported = wordings.at(-1) ?? NO_WORDING;
    const nameOf = (type: string): string | null => (type === targetType ? reported.name : null);
    return {
      ...its,
      ...row,
      ...reported,
      hidden: item?.hidden ?? false,
      deleted: !item,
      venueName: nameOf('venue') ?? row.venueName,
      dishName: nameOf('dish') ?? row.dishName,
      earlierTexts: [...new Set(wordings.map(inWords))].filter((one) => one !== inWords(reported)),
      currentText: item && inWords(item) !== inWords(reported) ? inWords(item) : null,
      context: item?.context ?? null,
      photoPaths: item?.photoPaths ?? [],
      reasons: row.reports.map(({ reason }) => reason),
      author: author && {
        ...personOf(author),
        displayName: nameOf('profile') ?? author.displayName,
        suspended: author.suspendedAt !== null,
        moderator: author.role === 'moderator',
      },
      createdAt: its.createdAt.toISOString(),
    };
  });
  return { ...page, items };
});
