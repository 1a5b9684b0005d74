import { MEDIA_PURPOSES, type Photo } from '@food/core';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CASCADE, counter, moment, SET_NULL } from '../columns';
import { users } from './accounts';
import { claims } from './owners';
import { dishes, venues } from './places';
import { posts } from './posts';
import { reviews } from './reviews';

// A row is written before its files and deleted after them, so no crash leaves a file untracked.
// That is why an owner is set to null and not cascaded: a row without one waits for the sweep.

/** A tus upload. Its bytes are parts in the media store. */
export const uploads = pgTable(
  'uploads',
  {
    id: text().primaryKey(),
    ownerId: uuid().references(() => users.id, SET_NULL),
    size: integer().notNull(),
    received: counter(),
    /** Parts are numbered as they begin. One that was interrupted or outrun is not among `parts`. */
    partsBegun: counter(),
    parts: integer().array().notNull().default([]),
    /** What `POST /media` made of it. */
    mediaPath: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const media = pgTable(
  'media',
  {
    path: text().primaryKey(),
    ownerId: uuid().references(() => users.id, SET_NULL),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    /** Null for a PDF. */
    look: jsonb().$type<Omit<Photo, 'path'>>(),
    /** Null once a record has carried it: from then on it lasts as long as one does. */
    expiresAt: moment(),
  },
  (table) => [index().on(table.ownerId)],
);

/** The records that carry a file. Each row names one. */
export const mediaUses = pgTable(
  'media_uses',
  {
    path: text()
      .notNull()
      .references(() => media.path, CASCADE),
    postId: uuid().references(() => posts.id, CASCADE),
    reviewId: uuid().references(() => reviews.id, CASCADE),
    venueId: uuid().references(() => venues.id, CASCADE),
    dishId: uuid().references(() => dishes.id, CASCADE),
    avatarOf: uuid().references(() => users.id, CASCADE),
    claimId: uuid().references(() => claims.id, CASCADE),
    /** Beside `postId`: the dish that this photo of a meal shows. */
    picturedDishId: uuid().references(() => dishes.id, SET_NULL),
  },
  (table) => [
    index().on(table.path),
    ...[
      table.postId,
      table.reviewId,
      table.venueId,
      table.dishId,
      table.avatarOf,
      table.claimId,
      table.picturedDishId,
    ].map((holder) =>
      index()
        .on(holder)
        .where(sql`${holder} is not null`),
    ),
  ],
);
