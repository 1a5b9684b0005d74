import { FILLABLE_FACTS, REPORT_STATUSES, type SuggestedChanges } from '@food/core';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { personReference, venueReference } from './references';

/** Which diner filled in a fact of a venue, so that it can go when they are suspended. */
export const venueFills = pgTable(
  'venue_fills',
  {
    venueId: venueReference(),
    fact: text({ enum: FILLABLE_FACTS }).notNull(),
    authorId: personReference(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.fact] }),
    index().on(table.authorId, table.createdAt),
  ],
);

/** What each diner says that a venue costs. */
export const venuePrices = pgTable(
  'venue_prices',
  {
    venueId: venueReference(),
    authorId: personReference(),
    band: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.authorId] }), index().on(table.authorId)],
);

/** A change to a venue that waits for a moderator. */
export const venueSuggestions = pgTable(
  'venue_suggestions',
  {
    id: primaryId(),
    venueId: venueReference(),
    authorId: personReference(),
    changes: jsonb().$type<SuggestedChanges>().notNull(),
    note: text().notNull().default(''),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('venue_suggestions_queue')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index().on(table.venueId),
    index().on(table.authorId, table.createdAt),
  ],
);
