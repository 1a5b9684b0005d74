import { POINT_KINDS } from '@food/core';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, itemStatus, moment, primaryId } from '../columns';
import { users } from './accounts';
import { dishes, venues } from './places';

/** What ratings and reviews share. Without a dish, the target is the venue itself. */
const verdict = {
  id: primaryId(),
  authorId: uuid()
    .notNull()
    .references(() => users.id, CASCADE),
  venueId: uuid()
    .notNull()
    .references(() => venues.id, CASCADE),
  dishId: uuid().references(() => dishes.id, CASCADE),
  stars: smallint().notNull(),
  createdAt: moment().notNull(),
};

/** A diner's one vote on a target. Every review has one, with the same stars. */
export const ratings = pgTable('ratings', verdict, (table) => [
  unique().on(table.authorId, table.venueId, table.dishId).nullsNotDistinct(),
  index().on(table.venueId, table.dishId),
  index().on(table.dishId),
]);

export const reviews = pgTable(
  'reviews',
  {
    ...verdict,
    text: text().notNull(),
    tasteTags: smallint().array(),
    /** The vote came before the review, and so outlives it. */
    ratedFirst: boolean().notNull().default(false),
    ownerReply: text(),
    repliedAt: moment(),
    status: itemStatus(),
    editedAt: moment(),
  },
  (table) => [
    unique().on(table.authorId, table.venueId, table.dishId).nullsNotDistinct(),
    index().on(table.venueId, table.createdAt, table.id),
    index().on(table.dishId, table.createdAt, table.id),
  ],
);

export const pointEvents = pgTable(
  'point_events',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    kind: text({ enum: POINT_KINDS }).notNull(),
    refId: uuid().notNull(),
    /** Negative for a reversal. */
    points: integer().notNull(),
    capped: boolean().notNull(),
    /** The day whose cap it counts against; a reversal has the day of what it reverses. */
    day: date().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.day),
    index().on(table.refId),
  ],
);
