import { POINT_KINDS } from '@food/core';
import { sql } from 'drizzle-orm';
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
import { dishes } from './places';
import { personReference, venueReference } from './references';

/** What ratings and reviews share. Without a dish, the target is the venue itself. */
const voteColumns = {
  id: primaryId(),
  authorId: personReference(),
  venueId: venueReference(),
  dishId: uuid().references(() => dishes.id, CASCADE),
  stars: smallint().notNull(),
  /** A vote's are the ones that count. A review has the same, or none. */
  tasteTags: smallint().array(),
  /** The author's current taste, copied here so that comparing tastes needs no join. */
  tasteCode: integer(),
  createdAt: moment().notNull(),
};

const ratingColumns = {
  ...voteColumns,
  /** The low stars at which the diner brought the place back into For You. */
  keptAtStars: smallint(),
};

/** A diner's one vote on a target. Every review has one, with the same stars. */
export const ratings = pgTable('ratings', ratingColumns, (table) => [
  unique().on(table.authorId, table.venueId, table.dishId).nullsNotDistinct(),
  index('ratings_of_author').on(table.authorId, table.createdAt, table.id),
  // With the last three columns, an average by taste reads the index alone.
  index('ratings_of_target').on(
    table.venueId,
    table.dishId,
    table.tasteCode,
    table.stars,
    table.authorId,
  ),
  index().on(table.dishId),
]);

export const reviews = pgTable(
  'reviews',
  {
    ...voteColumns,
    text: text().notNull(),
    /** The text as a search within reviews reads it. */
    words: text().notNull().default(''),
    photoPaths: text().array().notNull().default([]),
    /** The vote came before the review, and so outlives it. */
    ratedFirst: boolean().notNull().default(false),
    ownerReply: text(),
    repliedAt: moment(),
    replyStatus: itemStatus(),
    status: itemStatus(),
    editedAt: moment(),
  },
  (table) => {
    const { authorId, venueId, dishId, stars, tasteCode, status, createdAt, id } = table;
    return [
      unique().on(authorId, venueId, dishId).nullsNotDistinct(),
      index('reviews_of_author').on(authorId, createdAt, id),
      index('reviews_by_time').on(createdAt),
      index('reviews_hidden')
        .on(venueId, authorId)
        .where(sql`${status} = 'hidden'`),
      // One for each order of each list, so that a page never sorts a popular place's rows.
      ...Object.entries({ venue: venueId, dish: dishId }).flatMap(([name, key]) =>
        [
          index(`reviews_${name}_newest`).on(key, createdAt, id),
          index(`reviews_${name}_highest`).on(key, stars, createdAt, id),
          index(`reviews_${name}_lowest`).on(key, sql`(-${stars})`, createdAt, id),
          index(`reviews_${name}_similar`).on(key, tasteCode, createdAt, id, authorId, status),
        ].map((order) => order.where(sql`${key} is not null`)),
      ),
      ...Object.entries({ venue: venueId, dish: dishId }).map(([name, key]) =>
        index(`reviews_${name}_pictured`)
          .on(key, createdAt, id)
          .where(sql`${table.photoPaths} <> '{}'`),
      ),
    ];
  },
);

export const pointEvents = pgTable(
  'point_events',
  {
    id: primaryId(),
    userId: personReference(),
    kind: text({ enum: POINT_KINDS }).notNull(),
    refId: uuid().notNull(),
    /** What a credit was about. They only name it in the history, and may outlive it. */
    venueId: uuid(),
    dishId: uuid(),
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
