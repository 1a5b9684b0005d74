import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** How one process learns which venues the others changed. */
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
