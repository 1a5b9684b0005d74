import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE } from '../columns';
import { users } from './accounts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each diner. It holds their words' spellings too, so that all of it goes with them. */
export const searchPeople = pgTable(
  'search_people',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, CASCADE),
    /** In lower case: the order of the results. */
    handle: text().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index().using('gin', table.terms).with({ fastupdate: false }),
    index('search_people_in_order').on(sql`${table.handle} collate "C"`),
  ],
);
