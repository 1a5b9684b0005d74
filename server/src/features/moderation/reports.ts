import { api, COUNTED_REPORTS, NEW_ACCOUNT_DAYS } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import {
  bindingSince,
  caseFor,
  casesOf,
  isOpen,
  weigh,
  type Case,
} from '../../domain/moderation/cases';
import { isVisibleTo, lockItem, type Item } from '../../domain/moderation/items';
import { KINDS } from '../../domain/moderation/kinds';
import { write, type Writing } from '../../http/endpoint';
import { forbidden, found, notFound } from '../../http/refusal';
import { only } from '../../platform/db/database';
import { reportCases, reports, users } from '../../platform/db/schema';

interface OwnReport {
  report: typeof reports.$inferSelect;
  its: Case;
}

function ownReports(
  { db, viewer }: Writing,
  which: SQL | undefined,
  limit = 100,
): Promise<OwnReport[]> {
  return db
    .select({ report: reports, its: reportCases })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(and(eq(reports.reporterId, viewer.id), which))
    .orderBy(desc(reports.createdAt))
    .limit(limit);
}

const stillOpen = and(isOpen, isNull(reports.dismissedAt));

/** A moderator turned this report down lately, and the item's own author has not changed it since. */
function rejectedLately({ report, its }: OwnReport, item: Item, now: Date): boolean {
  const rejectedAt = report.dismissedAt ?? (its.status === 'dismissed' ? its.decidedAt : null);
  if (!rejectedAt || rejectedAt <= bindingSince(now)) return false;
  const byAuthor = its.authorEdited || !KINDS[item.targetType].shared;
  return !byAuthor || its.dismissedContent === item.contentHash;
}

/** Whether a report made now counts toward hiding. Every report reaches the queue. */
async function wouldCount(writing: Writing, item: Item): Promise<boolean> {
  const { db, viewer, now } = writing;
  const { createdAt } = only(
    await db.select({ createdAt: users.createdAt }).from(users).where(eq(users.id, viewer.id)),
  );
  const isNew = createdAt > subHours(now, NEW_ACCOUNT_DAYS * 24);
  if (isNew && item.established) return false;
  const most = isNew ? COUNTED_REPORTS.newAccount : COUNTED_REPORTS.other;
  if ((await ownReports(writing, stillOpen, most)).length >= most) return false;
  return !(await ownReports(writing, casesOf(item))).some((own) => rejectedLately(own, item, now));
}

export const createReport = write(api.createReport, async (writing, { body }) => {
  const { db, viewer, now } = writing;
  const { noun } = KINDS[body.targetType];
  const item = found(await lockItem(db, body), noun);
  const [first] = await ownReports(writing, and(casesOf(item), stillOpen), 1);
  if (first) return { ...body, ...first.report, status: 'open' as const };

  if (!(await isVisibleTo(db, viewer.id, item))) throw notFound(noun);
  if (item.holderId === viewer.id) throw forbidden(`You cannot report your own ${noun}.`);
  const said = { reason: body.reason, counts: await wouldCount(writing, item), createdAt: now };
  const its = await caseFor(writing, item);
  const { id } = only(
    await db
      .insert(reports)
      .values({ ...said, caseId: its.id, reporterId: viewer.id })
      .onConflictDoUpdate({
        target: [reports.caseId, reports.reporterId],
        set: { ...said, dismissedAt: null },
      })
      .returning(),
  );
  if (said.counts && !its.urgent) await weigh(writing, its, item);
  return { ...body, id, status: 'open' as const };
});
