import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, itemStatus, moment, primaryId, SET_NULL } from '../columns';
import { users } from './accounts';
import { cities } from './cities';
import { venues } from './places';
import { personReference } from './references';

/** Private lists of places. "Want to try" has its author's id, and a row from its first use. */
export const lists = pgTable(
  'lists',
  {
    id: primaryId(),
    authorId: personReference(),
    name: text().notNull(),
    createdAt: moment().notNull(),
    /** A deleted list keeps its entries while it can be restored. */
    removedAt: moment(),
  },
  (table) => [index().on(table.authorId)],
);

export const listEntries = pgTable(
  'list_entries',
  {
    id: primaryId(),
    listId: uuid()
      .notNull()
      .references(() => lists.id, CASCADE),
    authorId: personReference(),
    /** Null for a place that is only a name. */
    venueId: uuid().references(() => venues.id, SET_NULL),
    /** As it was saved. It shows when there is no venue to show. */
    name: text().notNull(),
    /** With the position, what an imported file said. */
    address: text().notNull().default(''),
    lat: doublePrecision(),
    lon: doublePrecision(),
    /** A hash of what the file said, by which the next import knows the entry. */
    importKey: text(),
    note: text().notNull().default(''),
    /** The note is another diner's, copied with their list, so no public page shows it. */
    noteCopied: boolean().notNull().default(false),
    /** A sort key with gaps, distinct among a list's live and removed entries. */
    position: bigint({ mode: 'number' }).notNull(),
    /** The diner whose recommendation or list it was saved from. */
    sourceId: uuid().references(() => users.id, SET_NULL),
    createdAt: moment().notNull(),
    /** A removed entry holds its place while it can be restored. */
    removedAt: moment(),
  },
  (table) => [
    unique().on(table.listId, table.venueId),
    index().on(table.listId, table.position),
    index().on(table.authorId, table.venueId),
    index().on(table.venueId),
    index()
      .on(table.sourceId)
      .where(sql`${table.sourceId} is not null`),
    index()
      .on(table.removedAt)
      .where(sql`${table.removedAt} is not null`),
  ],
);

/** The public page of a list or of a diner's recommendations. */
export const listLinks = pgTable(
  'list_links',
  {
    id: primaryId(),
    authorId: personReference(),
    /** Null for the recommendations. */
    listId: uuid().references(() => lists.id, CASCADE),
    /** Null for every city. */
    cityId: text().references(() => cities.id, CASCADE),
    /** The secret in the address. Null once withdrawn, so that a hidden page stays hidden. */
    token: text().unique(),
    status: itemStatus(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.authorId, table.listId, table.cityId).nullsNotDistinct(),
    index().on(table.listId),
  ],
);
