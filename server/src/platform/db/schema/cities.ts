import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

/** The cities in use. A typed town that the gazetteer lacks may have no centre. */
export const cities = pgTable('cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  region: text(),
  country: text().notNull(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  timeZone: text().notNull(),
});
