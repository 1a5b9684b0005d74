import { CLAIM_STATUSES, OFFER_STATUSES } from '@food/core';
import { isNotNull, sql } from 'drizzle-orm';
import { date, index, pgTable, primaryKey, smallint, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { personReference, venueReference } from './references';

const ofVenue = {
  venueId: venueReference(),
};

const ofDinerAndVenue = {
  ...ofVenue,
  userId: personReference(),
};

export const claims = pgTable(
  'claims',
  {
    id: primaryId(),
    ...ofDinerAndVenue,
    proofPath: text().notNull(),
    status: text({ enum: CLAIM_STATUSES }).notNull().default('pending'),
    createdAt: moment().notNull(),
    decidedAt: moment(),
  },
  (table) => {
    const pending = sql`${table.status} = 'pending'`;
    return [
      index().on(table.userId, table.createdAt, table.id),
      index().on(table.venueId),
      index('claims_waiting').on(table.createdAt, table.id).where(pending),
      uniqueIndex('claims_one_pending').on(table.venueId, table.userId).where(pending),
    ];
  },
);

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    ...ofVenue,
    title: text().notNull(),
    text: text().notNull(),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
    minMatch: smallint().notNull(),
    /** Stays `live` past `endsAt`; `offerStatusAt` gives the status to show. */
    status: text({ enum: OFFER_STATUSES }).notNull(),
    /** When it next opens to more diners, who are then notified. */
    announceAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.venueId, table.endsAt),
    index().on(table.announceAt).where(isNotNull(table.announceAt)),
  ],
);

export const venueViews = pgTable(
  'venue_views',
  {
    ...ofDinerAndVenue,
    /** In the venue's time zone. */
    day: date().notNull(),
    /** Null for a viewer without a taste. */
    matchAtView: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.day, table.userId] }),
    index().on(table.userId),
  ],
);
