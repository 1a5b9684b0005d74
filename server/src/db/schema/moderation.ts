import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, moment } from '../columns';
import { users } from './accounts';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
