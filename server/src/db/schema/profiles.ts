import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, moment, primaryId } from '../columns';
import { users } from './accounts';
import { venues } from './places';

export const follows = pgTable(
  'follows',
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    followeeId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const recommendations = pgTable(
  'recommendations',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, CASCADE),
    note: text().notNull(),
    position: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.authorId, table.venueId),
    index().on(table.authorId, table.position),
    index().on(table.venueId),
  ],
);
