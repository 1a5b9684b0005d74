import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE } from '../columns';
import { users } from './accounts';
import { dishes, venues } from './places';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each venue and each dish, under that venue's or dish's id. */
export const searchEntries = pgTable(
  'search_entries',
  {
    id: uuid().primaryKey(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, CASCADE),
    dishId: uuid().references(() => dishes.id, CASCADE),
    terms: tsvector().notNull(),
  },
  (table) => [
    index().using('gin', table.terms).with({ fastupdate: false }),
    index().on(table.venueId),
    index().on(table.dishId),
  ],
);

/** The words of all venues' and dishes' names, each with its spellings for forgiving a typo. */
export const searchWords = pgTable(
  'search_words',
  { word: text().primaryKey(), spellings: text().array().notNull() },
  (table) => [index().using('gin', table.spellings).with({ fastupdate: false })],
);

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
