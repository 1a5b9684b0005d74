import { DIMENSIONS } from '@food/core';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { personReference, venueReference } from './references';

/** The venues that each transaction changed. Triggers on venues, dishes and diet reports fill it. */
export const venueChanges = pgTable(
  'venue_changes',
  {
    transactionId: bigint({ mode: 'number' })
      .notNull()
      .default(sql`pg_current_xact_id()::text::bigint`),
    venueId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.transactionId)],
);

/** The places that a diner marked "Not for me". */
export const unwantedVenues = pgTable(
  'unwanted_venues',
  { authorId: personReference(), venueId: venueReference(), createdAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.authorId, table.venueId] }), index().on(table.venueId)],
);

/** The ways in which a diner declined to move a slider. None is proposed again. */
export const declinedMoves = pgTable(
  'declined_moves',
  {
    userId: personReference(),
    dimension: text({ enum: DIMENSIONS }).notNull(),
    direction: text({ enum: ['more', 'less'] }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.dimension, table.direction] })],
);
