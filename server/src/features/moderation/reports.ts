import { api, REPORTERS_TO_HIDE } from '@food/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { only } from '../../platform/db/database';
import { reportCases, reports } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, found, notFound } from '../../http/refusal';
import { hide } from './outcomes';
import { casesOf, KINDS, lockTarget, nounOf, type Target } from './targets';

/** A suspended or departing diner's reports are set aside with the rest of what they wrote. */
export const reportStands = personVisible(null, reports.reporterId);

async function ownReport(
  { db, viewer }: Writing,
  cases: SQL | undefined,
): Promise<{ id: string; reason: string } | undefined> {
  const [row] = await db
    .select({ id: reports.id, reason: reports.reason })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(and(cases, eq(reports.reporterId, viewer.id)));
  return row;
}

async function openCase(
  { db, now }: Writing,
  target: Target,
): Promise<typeof reportCases.$inferSelect> {
  const [open] = await db.select().from(reportCases).where(casesOf(target, 'open'));
  const { targetType, targetId } = target;
  const fresh = { targetType, targetId, [KINDS[targetType].key]: targetId, createdAt: now };
  return open ?? only(await db.insert(reportCases).values(fresh).returning());
}

export const createReport = write(api.createReport, async (writing, { body }) => {
  const { db, viewer, now } = writing;
  const noun = nounOf(body);
  const target = found(await lockTarget(db, viewer.id, body), noun);
  const first = await ownReport(writing, casesOf(target, 'open'));
  if (first) return { ...body, ...first, status: 'open' as const };

  if (!target.visible) throw notFound(noun);
  if (target.holderId === viewer.id) throw forbidden(`You cannot report your own ${noun}.`);
  const unchanged = eq(reportCases.dismissedContent, target.contentHash);
  if (await ownReport(writing, and(casesOf(target, 'dismissed'), unchanged))) {
    throw conflict('already_decided', `A moderator read your report and let this ${noun} stand.`);
  }

  const { id: caseId, urgent } = await openCase(writing, target);
  const added = { caseId, reporterId: viewer.id, reason: body.reason, createdAt: now };
  const { id } = only(await db.insert(reports).values(added).returning());
  const reporters = await db.$count(reports, and(eq(reports.caseId, caseId), reportStands));
  if (!urgent && reporters >= REPORTERS_TO_HIDE) {
    await db.update(reportCases).set({ urgent: true }).where(eq(reportCases.id, caseId));
    await hide(writing, target);
  }
  return { ...body, id, status: 'open' as const };
});
