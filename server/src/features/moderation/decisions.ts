import { api } from '@food/core';
import { and, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import { isOpen, lockCase, reweighReportsOf, type Case } from '../../domain/moderation/cases';
import { itemsOf, type Target } from '../../domain/moderation/items';
import { remove, setVisibility } from '../../domain/moderation/outcomes';
import { write, type Writing } from '../../http/endpoint';
import { conflict, forbidden, found } from '../../http/refusal';
import { lockRows } from '../../platform/db/locks';
import { reportCases, reports, users } from '../../platform/db/schema';
import { concerns } from './queue';

/** By its own id, or by that of one of its reports. */
async function caseNamedBy({ db }: Writing, given: string): Promise<Case> {
  const named = await db.select({ id: reports.caseId }).from(reports).where(eq(reports.id, given));
  const ids = [given, ...named.map(({ id }) => id)];
  return found(
    (await db.select().from(reportCases).where(inArray(reportCases.id, ids)))[0],
    'report',
  );
}

export const decideReport = write(api.decideReport, async (writing, { params, body }) => {
  const { db, viewer, now } = writing;
  const [locked, item] = await lockCase(db, await caseNamedBy(writing, params.id));
  const its = found(locked, 'report');
  const which = eq(reportCases.id, its.id);
  if (await db.$count(reportCases, and(which, concerns(viewer.id)))) {
    throw forbidden('This concerns you, so another moderator must decide it.');
  }
  const status: Case['status'] = body.decision === 'approve' ? 'upheld' : 'dismissed';
  if (its.status === status) return { status };
  if (its.status !== 'open') {
    throw conflict('already_decided', `These reports were already ${its.status}.`);
  }
  const dismissedContent = status === 'dismissed' ? (item?.contentHash ?? null) : null;
  const decided = { status, dismissedContent, authorEdited: false, decidedAt: now };
  await db.update(reportCases).set(decided).where(which);
  if (item && status === 'upheld') await remove(writing, item);
  else if (item && its.urgent) await setVisibility(writing, item, 'restored');
  return { status };
});

/** Notes how each item reads as it is let stand. */
async function letStand({ db }: Writing, cases: (Target & { id: string })[]): Promise<void> {
  const items = JSON.stringify(await itemsOf(db, cases));
  // A case that is being decided just now gets its note from that decision.
  await db.execute(sql`update report_cases set dismissed_content = item."contentHash", author_edited = false
    from json_to_recordset(${items}::text::json) item("targetType" text, "targetId" uuid, "contentHash" text)
    where target_id = item."targetId" and target_type = item."targetType" and id in (
      select id from report_cases where id = any(${sql.param(cases.map(({ id }) => id))}::uuid[])
      for no key update skip locked)`);
}

export const dismissReporter = write(api.dismissReporter, async (writing, { params }) => {
  const { db, viewer, now } = writing;
  const [named] = await db.select().from(reports).where(eq(reports.id, params.id));
  const { reporterId } = found(named, 'report');
  await lockRows(db, users, [reporterId]);
  const dismissed = await db
    .update(reports)
    .set({ dismissedAt: now })
    .from(reportCases)
    .where(
      and(
        eq(reportCases.id, reports.caseId),
        eq(reports.reporterId, reporterId),
        isNull(reports.dismissedAt),
        isOpen,
        not(concerns(viewer.id)),
      ),
    )
    .returning({
      id: reportCases.id,
      targetType: reportCases.targetType,
      targetId: reportCases.targetId,
    });
  await reweighReportsOf(writing, reporterId);
  await letStand(writing, dismissed);
  return { dismissed: dismissed.length };
});
