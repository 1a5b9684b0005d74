import { REPORT_STATUSES, REPORT_TARGETS } from '@food/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, moment, primaryId } from '../columns';
import { users } from './accounts';
import { venues } from './places';
import { personReference } from './references';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: personReference(),
    blockedId: personReference(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** An item as someone reported it. Places, dishes and profiles have a name. */
export interface Wording {
  name: string | null;
  text: string;
  stars: number | null;
}

/**
 * The reports of one item that one decision settles. A case outlives its item, so that deleting
 * settles nothing, and its reporters, so that a hidden item still waits after they are purged.
 */
export const reportCases = pgTable(
  'report_cases',
  {
    id: primaryId(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** Whose words these are. A place's are nobody's, and stay after a purge. */
    authorId: uuid().references(() => users.id, CASCADE),
    /** The dish that it is, or is about, which may be gone. */
    dishId: uuid(),
    /** Oldest first. */
    wordings: jsonb().$type<Wording[]>().notNull().default([]),
    /** The place that it is, or is about. */
    venueId: uuid().references(() => venues.id, CASCADE),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    /** Three reports count, or it is held. Either hides the item. */
    urgent: boolean().notNull().default(false),
    /** The filter found a slur in it. */
    held: boolean().notNull().default(false),
    /** A hash of the item as a moderator let it stand. */
    dismissedContent: text(),
    /** Since then, its author has saved it. Others can change a place or a dish too. */
    authorEdited: boolean().notNull().default(false),
    decidedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('report_cases_queue')
      .on(sql`(not ${table.urgent})`, table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index().on(table.targetId),
    index().on(table.authorId, table.venueId),
    index()
      .on(table.venueId)
      .where(sql`${table.venueId} is not null`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    caseId: uuid()
      .notNull()
      .references(() => reportCases.id, CASCADE),
    reporterId: personReference(),
    reason: text().notNull(),
    /** Toward hiding. Settled when the report is made. */
    counts: boolean().notNull().default(true),
    /** With all of its reporter's, while the case stays open for the others. */
    dismissedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.caseId, table.reporterId), index().on(table.reporterId)],
);
