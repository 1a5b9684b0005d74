import { DIETARY_SOURCES, VENUE_KINDS, type Cuisine, type DietaryFlag } from '@food/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, counter, itemStatus, moment, primaryId, SET_NULL } from '../columns';
import { users } from './accounts';
import { cities } from './cities';

const reviewFigures = {
  /** The votes for one to five stars. */
  starCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
  reviewCount: counter(),
};

export const venues = pgTable(
  'venues',
  {
    id: primaryId(),
    name: text().notNull(),
    nameKey: text().notNull(),
    kind: text({ enum: VENUE_KINDS }).notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    address: text().notNull().default(''),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    geoSourceId: text(),
    /** How the last import saw it, by which the next one knows it after an owner's edits. */
    imported: jsonb().$type<{ nameKey: string; lat: number; lon: number }>(),
    cuisines: text().array().$type<Cuisine[]>().notNull().default([]),
    dietary: text().array().$type<DietaryFlag[]>().notNull().default([]),
    dietarySource: text({ enum: DIETARY_SOURCES }).notNull().default('diner'),
    photoPaths: text().array().notNull().default([]),
    ownerId: uuid().references(() => users.id, SET_NULL),
    createdBy: uuid().references(() => users.id, SET_NULL),
    status: itemStatus(),
    sample: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    /** Once an owner or a moderator has edited it, an import leaves it alone. */
    editedAt: moment(),
    ...reviewFigures,
  },
  (table) => [
    index().on(table.nameKey),
    index('venues_most_reviewed').on(table.cityId, table.reviewCount.desc(), table.id),
    index()
      .on(table.ownerId)
      .where(sql`${table.ownerId} is not null`),
    index('venues_hidden')
      .on(table.id)
      .where(sql`${table.status} = 'hidden'`),
  ],
);

export const dishes = pgTable(
  'dishes',
  {
    id: primaryId(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, CASCADE),
    name: text().notNull(),
    nameKey: text().notNull(),
    photoPath: text(),
    createdAt: moment().notNull(),
    ...reviewFigures,
    tagCount: counter(),
    tagSums: integer().array().notNull().default([0, 0, 0, 0, 0, 0]),
    /** Sums of squares, from which the tasters' disagreement follows. */
    tagSquares: integer().array().notNull().default([0, 0, 0, 0, 0, 0]),
  },
  (table) => [uniqueIndex().on(table.venueId, table.nameKey)],
);
