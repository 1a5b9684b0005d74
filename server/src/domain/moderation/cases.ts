import { isDeepStrictEqual } from 'node:util';
import { DECISION_DAYS, REPORTERS_TO_HIDE } from '@food/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { only, type Db } from '../../platform/db/database';
import { lockRows } from '../../platform/db/locks';
import { reportCases, reports, users, venues } from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import type { Transaction } from '../../platform/transact';
import { lockItem, type Item, type Target } from './items';
import { setVisibility } from './outcomes';

export type Case = typeof reportCases.$inferSelect;

const WORDINGS_KEPT = 10;

export const isOpen = sql`${reportCases.status} = 'open'`;

/** A suspended or departing diner's reports are set aside with the rest of what they wrote. */
export const reportStands = sql`(${isNull(reports.dismissedAt)}
  and ${personVisible(null, reports.reporterId)})`;

export function casesOf({ targetType, targetId }: Target): SQL | undefined {
  return and(eq(reportCases.targetId, targetId), eq(reportCases.targetType, targetType));
}

/** Decisions since then still bind. */
export function bindingSince(now: Date): Date {
  return subHours(now, DECISION_DAYS * 24);
}

/** The locked item's open case, which from now on keeps its present words. */
export async function caseFor({ db, now }: Transaction, item: Item): Promise<Case> {
  const { targetType, targetId, venueId, dishId, name, text, stars } = item;
  const wording = { name, text, stars };
  const [open] = await db
    .select()
    .from(reportCases)
    .where(and(casesOf(item), isOpen));
  if (!open) {
    const authorId = targetType === 'venue' ? null : item.authorId;
    const fresh = { targetType, targetId, authorId, venueId, dishId, wordings: [wording] };
    return only(
      await db
        .insert(reportCases)
        .values({ ...fresh, createdAt: now })
        .returning(),
    );
  }
  const earlier = open.wordings.filter((other) => !isDeepStrictEqual(other, wording));
  const wordings = [...earlier.slice(0, WORDINGS_KEPT - 1), wording];
  await db.update(reportCases).set({ wordings }).where(eq(reportCases.id, open.id));
  return { ...open, wordings };
}

/** Locks a case, and reads it again with its item, which may be gone. */
export async function lockCase(db: Db, known: Case): Promise<[Case | undefined, Item | undefined]> {
  await lockRows(db, users, known.authorId ? [known.authorId] : []);
  await lockRows(db, venues, known.venueId ? [known.venueId] : []);
  // A review that is published again brings its case a new id.
  const [current] = await db.select().from(reportCases).where(eq(reportCases.id, known.id));
  const item = current && (await lockItem(db, current));
  const [locked] = await db.select().from(reportCases).where(eq(reportCases.id, known.id));
  return [locked, item];
}

/** Hides or restores a locked case's item, by the reports that count now. */
export async function weigh(
  transaction: Transaction,
  { id, status, held, urgent: before }: Case,
  item: Item | undefined,
): Promise<void> {
  const { db } = transaction;
  if (status !== 'open') return;
  const counting = and(eq(reports.caseId, id), eq(reports.counts, true), reportStands);
  const urgent = held || (await db.$count(reports, counting)) >= REPORTERS_TO_HIDE;
  if (urgent === before) return;
  await db.update(reportCases).set({ urgent }).where(eq(reportCases.id, id));
  if (item) await setVisibility(transaction, item, urgent ? 'hidden' : 'restored');
}

/** For when a locked diner's reports were set aside or brought back. Few of them ever count. */
export async function reweighReportsOf(
  transaction: Transaction,
  reporterId: string,
): Promise<void> {
  const theirs = await transaction.db
    .select({ known: reportCases })
    .from(reports)
    .innerJoin(reportCases, eq(reportCases.id, reports.caseId))
    .where(and(eq(reports.reporterId, reporterId), eq(reports.counts, true), isOpen));
  for (const { known } of theirs) {
    const [locked, item] = await lockCase(transaction.db, known);
    if (locked) await weigh(transaction, locked, item);
  }
}
