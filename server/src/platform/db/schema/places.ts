import {
  DIETARY_SOURCES,
  DISH_FLAG_SOURCES,
  MEATLESS_DIETS,
  VENUE_KINDS,
  WHEELCHAIR_ACCESS,
  type Cuisine,
  type DietaryFlag,
  type FactSources,
} from '@food/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { CASCADE, counter, itemStatus, moment, primaryId, SET_NULL } from '../columns';
import { users } from './accounts';
import { cities } from './cities';

const reviewCounters = {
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
    /** Translations, former names and brands, which search also finds. */
    otherNames: text().array().notNull().default([]),
    kind: text({ enum: VENUE_KINDS }).notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    /** The pin marks a street or a spot between two houses, and not the door. */
    pinRough: boolean().notNull().default(false),
    address: text().notNull().default(''),
    /** The closest known address, for a venue without its own. */
    nearAddress: text(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    geoSourceId: text(),
    /** How the last import saw it, by which the next one knows it after an owner's edits. */
    imported: jsonb().$type<{ nameKey: string; lat: number; lon: number }>(),
    cuisines: text().array().$type<Cuisine[]>().notNull().default([]),
    /** `cuisines` holds the guess, since nobody has stated any. */
    cuisinesGuessed: boolean().notNull().default(false),
    /** The last import's guess, which returns when a diner's word is withdrawn. */
    cuisineGuess: text().array().$type<Cuisine[]>().notNull().default([]),
    /** Finer than a cuisine, and folded: "sushi", "francesinha". */
    foods: text().array().notNull().default([]),
    /** In OpenStreetMap's syntax, and in the time zone of the venue's city. */
    hours: text(),
    phone: text(),
    website: text(),
    wheelchair: text({ enum: WHEELCHAIR_ACCESS }),
    outdoorSeating: boolean(),
    /** The owner's or a moderator's, or else the median of what diners say. */
    priceBand: integer(),
    closedDown: boolean().notNull().default(false),
    /** A fact that is not named here came with the listing. */
    factSources: jsonb().$type<FactSources>().notNull().default({}),
    /** The venue that took over this twin's reviews and dishes. */
    mergedInto: uuid().references((): AnyPgColumn => venues.id, SET_NULL),
    dietary: text().array().$type<DietaryFlag[]>().notNull().default([]),
    dietarySource: text({ enum: DIETARY_SOURCES }).notNull().default('diner'),
    /** The venue serves nothing else, by the word of its owner or OpenStreetMap. */
    dietaryOnly: text({ enum: MEATLESS_DIETS }),
    /** The diner who reported the flags. */
    dietaryBy: uuid().references(() => users.id, SET_NULL),
    /** Where those flags wait while that diner is suspended. */
    withheldDietary: text().array().$type<DietaryFlag[]>(),
    photoPaths: text().array().notNull().default([]),
    ownerId: uuid().references(() => users.id, SET_NULL),
    createdBy: uuid().references(() => users.id, SET_NULL),
    status: itemStatus(),
    sample: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    /** Once an owner or a moderator has edited it, an import leaves it alone. */
    editedAt: moment(),
    ...reviewCounters,
  },
  (table) => [
    index().on(table.nameKey),
    index('venues_most_reviewed').on(table.cityId, table.reviewCount.desc(), table.id),
    index()
      .on(table.ownerId)
      .where(sql`${table.ownerId} is not null`),
    index()
      .on(table.mergedInto)
      .where(sql`${table.mergedInto} is not null`),
    index()
      .on(table.dietaryBy)
      .where(sql`${table.dietaryBy} is not null`),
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
    section: text(),
    description: text(),
    /** In the currency of the venue's country. */
    price: numeric({ precision: 12, scale: 3, mode: 'number' }),
    /** Its place in the menu that the owner last saved. */
    menuPosition: integer(),
    /** No longer served. It keeps its page and reviews, and is in no match or suggestion. */
    offMenu: boolean().notNull().default(false),
    dietary: text().array().$type<DietaryFlag[]>().notNull().default([]),
    dietarySource: text({ enum: DISH_FLAG_SOURCES }).notNull().default('owner'),
    createdBy: uuid().references(() => users.id, SET_NULL),
    status: itemStatus(),
    createdAt: moment().notNull(),
    ...reviewCounters,
    tagCount: counter(),
    tagSums: integer().array().notNull().default([0, 0, 0, 0, 0, 0]),
    /** Sums of squares, from which the tasters' disagreement follows. */
    tagSquares: integer().array().notNull().default([0, 0, 0, 0, 0, 0]),
  },
  (table) => [
    uniqueIndex().on(table.venueId, table.nameKey),
    index()
      .on(table.createdBy, table.createdAt)
      .where(sql`${table.createdBy} is not null`),
    index('dishes_hidden')
      .on(table.id)
      .where(sql`${table.status} = 'hidden'`),
  ],
);
