import { ROLES, type Cuisine, type DietaryFlag, type NotificationType } from '@food/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, counter, moment, primaryId, SET_NULL } from '../columns';
import { cities } from './cities';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().unique(),
    emailConfirmedAt: moment(),
    passwordHash: text(),
    handle: text().notNull(),
    displayName: text().notNull(),
    bio: text().notNull().default(''),
    avatarPath: text(),
    role: text({ enum: ROLES }).notNull().default('diner'),
    points: counter(),
    timeZone: text().notNull(),
    homeCityId: text().references(() => cities.id, SET_NULL),
    /** The six values in the order of `DIMENSIONS`; null until Taste Setup is saved. */
    taste: smallint().array(),
    cuisines: text().array().$type<Cuisine[]>().notNull().default([]),
    dietary: text().array().$type<DietaryFlag[]>().notNull().default([]),
    tasteUpdatedAt: moment(),
    /** Only the switches that were touched. */
    notificationSwitches: jsonb()
      .$type<Partial<Record<NotificationType, boolean>>>()
      .notNull()
      .default({}),
    sample: boolean().notNull().default(false),
    /** Also when the terms were accepted. */
    createdAt: moment().notNull(),
    /** The operator's terms and privacy page at that time. */
    acceptedTerms: text().array().notNull().default([]),
    deletionRequestedAt: moment(),
    suspendedAt: moment(),
  },
  (table) => [
    uniqueIndex('users_handle').on(sql`lower(${table.handle})`),
    index('users_withdrawn')
      .on(table.id)
      .where(sql`${table.deletionRequestedAt} is not null or ${table.suspendedAt} is not null`),
  ],
);

/** Apart from `users`, because other people's writes change these while that row is locked. */
export const userCounters = pgTable('user_figures', {
  id: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  followerCount: counter(),
  followingCount: counter(),
  postCount: counter(),
  reviewCount: counter(),
  recommendationCount: counter(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** It quotes what people wrote, so it goes after a few days. The key stays. */
    answer: text(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('idempotency_keys_answered')
      .on(table.createdAt)
      .where(sql`${table.answer} is not null`),
  ],
);

/** A handle that was given up, for as long as it leads to its last holder. */
export const releasedHandles = pgTable(
  'released_handles',
  {
    /** In lower case. */
    handle: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    releasedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
