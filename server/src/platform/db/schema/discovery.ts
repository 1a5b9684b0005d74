import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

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
