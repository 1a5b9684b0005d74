import { MEATLESS_DIETS } from '@food/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE } from '../columns';
import { dishes } from './places';
import { personReference } from './references';
import { ratings } from './reviews';

/** A diner's word that a dish is vegetarian or vegan. It counts while their vote on it does. */
export const dietReports = pgTable(
  'diet_reports',
  {
    ratingId: uuid()
      .primaryKey()
      .references(() => ratings.id, CASCADE),
    authorId: personReference(),
    dishId: uuid()
      .notNull()
      .references(() => dishes.id, CASCADE),
    diet: text({ enum: MEATLESS_DIETS }).notNull(),
  },
  (table) => [index().on(table.dishId), index().on(table.authorId)],
);
