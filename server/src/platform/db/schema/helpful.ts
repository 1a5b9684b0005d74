import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, moment } from '../columns';
import { personReference } from './references';
import { reviews } from './reviews';

/** A diner found a review helpful. Marks are counted when they are read. */
export const helpfulMarks = pgTable(
  'helpful_marks',
  {
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id, CASCADE),
    authorId: personReference(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reviewId, table.authorId] }),
    index().on(table.authorId),
  ],
);
