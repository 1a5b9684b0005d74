import { bigint, index, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { personReference, venueReference } from './references';

const follow = {
  followerId: personReference(),
  followeeId: personReference(),
  /** When this pair first followed, however often the follow has ended since. */
  createdAt: moment().notNull(),
};

/** The follows that stand. */
export const follows = pgTable('follows', follow, (table) => [
  primaryKey({ columns: [table.followerId, table.followeeId] }),
  index().on(table.followeeId, table.createdAt, table.followerId),
  index().on(table.followerId, table.createdAt, table.followeeId),
  index().on(table.createdAt),
]);

/** Remembered so that following again is neither new to Trending nor notified again. */
export const endedFollows = pgTable('ended_follows', follow, (table) => [
  primaryKey({ columns: [table.followerId, table.followeeId] }),
  index().on(table.followeeId),
]);

const entry = {
  id: primaryId(),
  authorId: personReference(),
  venueId: venueReference(),
  note: text().notNull(),
  /** A sort key with gaps, distinct among an author's live and removed entries. */
  position: bigint({ mode: 'number' }).notNull(),
  createdAt: moment().notNull(),
};

export const recommendations = pgTable('recommendations', entry, (table) => [
  unique().on(table.authorId, table.venueId),
  index().on(table.authorId, table.position),
  index().on(table.venueId),
]);

/** A removed entry holds its place here while it can be restored. */
export const removedRecommendations = pgTable(
  'removed_recommendations',
  { ...entry, removedAt: moment().notNull() },
  (table) => [unique().on(table.authorId, table.venueId)],
);
