import type { Photo } from '@food/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, counter, itemStatus, moment, primaryId, SET_NULL } from '../columns';
import { dishes } from './places';
import { personReference, venueReference } from './references';

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    authorId: personReference(),
    venueId: venueReference(),
    dishId: uuid().references(() => dishes.id, SET_NULL),
    caption: text().notNull(),
    photoPaths: text().array().notNull(),
    /** In the order of `photoPaths`. A copy of what `media` holds, so that lists need no join. */
    photoLooks: jsonb().$type<Omit<Photo, 'path'>[]>().notNull().default([]),
    /** For the place, as its author chose to publish them with a meal. */
    stars: smallint(),
    edited: boolean().notNull().default(false),
    likeCount: counter(),
    commentCount: counter(),
    status: itemStatus(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.createdAt, table.id, table.authorId),
    index().on(table.authorId, table.venueId),
    index().on(table.venueId, table.createdAt),
    index().on(table.dishId, table.createdAt),
  ],
);

const reaction = {
  postId: uuid()
    .notNull()
    .references(() => posts.id, CASCADE),
  authorId: personReference(),
  createdAt: moment().notNull(),
};

export const likes = pgTable('likes', reaction, (table) => [
  primaryKey({ columns: [table.authorId, table.postId] }),
  index().on(table.postId),
]);

export const comments = pgTable(
  'comments',
  { id: primaryId(), ...reaction, text: text().notNull(), status: itemStatus() },
  (table) => [
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.authorId),
    index('comments_hidden')
      .on(table.authorId)
      .where(sql`${table.status} = 'hidden'`),
  ],
);
