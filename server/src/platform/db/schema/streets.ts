import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE } from '../columns';
import { cities } from './cities';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

const position = { lat: doublePrecision().notNull(), lon: doublePrecision().notNull() };

/** A street's name in one district of a city, since cities repeat their street names. */
export const streets = pgTable(
  'streets',
  {
    id: uuid().primaryKey(),
    cityId: text()
      .notNull()
      .references(() => cities.id, CASCADE),
    name: text().notNull(),
    /** The name's words with the weight A, and the city's without. */
    terms: tsvector().notNull(),
    ...position,
  },
  (table) => [index().using('gin', table.terms).with({ fastupdate: false })],
);

export const houseNumbers = pgTable(
  'house_numbers',
  {
    streetId: uuid()
      .notNull()
      .references(() => streets.id, CASCADE),
    key: text().notNull(),
    number: text().notNull(),
    ...position,
  },
  (table) => [
    primaryKey({ columns: [table.streetId, table.key] }),
    index().on(table.lat, table.lon),
  ],
);

export const streetTiles = pgTable(
  'street_tiles',
  {
    x: integer().notNull(),
    y: integer().notNull(),
    /** A Mapbox vector tile. */
    gzipped: bytea().notNull(),
    /** The squares of the tile that hold a road or a building; an extract ends inside a tile. */
    squares: smallint().array().notNull(),
    /** Made up for the sample community. An import replaces it whole. */
    sample: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.x, table.y] })],
);
