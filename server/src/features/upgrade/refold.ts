import { nameKey } from '@food/core';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { indexPeople } from '../../domain/name-index/entries';
import { FIRST_ID } from '../../http/paging';
import type { Db } from '../../platform/db/database';
import {
  cities,
  dishes,
  houseNumbers,
  reviews,
  streets,
  users,
  venues,
} from '../../platform/db/schema';
import { batches } from '../places/collections';
import { streetTerms } from '../places/geocode/street-terms';
import { streetId } from '../places/osm/streets';
import { searchWords } from '../reviews/words';

// Brings everything that is stored folded into line with today's `fold`.

const REVIEWS_PER_BATCH = 5000;
const STREETS_PER_BATCH = 2000;

/** Text of ASCII alone, without an ampersand, folds as it always did. */
function mayDiffer(text: SQLWrapper): SQL {
  return sql`${text} ~ '[^\\x01-\\x25\\x27-\\x7f]'`;
}

async function refoldVenues(db: Db): Promise<void> {
  const { id, name, nameKey: storedKey, imported } = venues;
  const rows = await db
    .select({ id, name, storedKey, imported })
    .from(venues)
    .where(mayDiffer(name));
  for (const row of rows) {
    const key = nameKey(row.name);
    if (key === row.storedKey) continue;
    const seen = row.imported?.nameKey === row.storedKey && { ...row.imported, nameKey: key };
    await db
      .update(venues)
      .set({ nameKey: key, imported: seen || row.imported })
      .where(eq(id, row.id));
  }
}

/** Two dishes of a venue that now share a name both stay: one has its id added to its key. */
async function refoldDishes(db: Db): Promise<void> {
  const { id, name, nameKey: storedKey, venueId } = dishes;
  const rows = await db
    .select({ id, name, storedKey, venueId })
    .from(dishes)
    .where(mayDiffer(name));
  const changed = rows.filter((row) => nameKey(row.name) !== row.storedKey);
  // All give up their old keys first, since one's old key may be another's new one.
  for (const row of changed) {
    await db
      .update(dishes)
      .set({ nameKey: `${nameKey(row.name)}#${row.id}` })
      .where(eq(id, row.id));
  }
  for (const row of changed) {
    const key = nameKey(row.name);
    const taken = await db.$count(dishes, and(eq(venueId, row.venueId), eq(storedKey, key)));
    if (taken === 0) await db.update(dishes).set({ nameKey: key }).where(eq(id, row.id));
  }
}

async function refoldReviews(db: Db): Promise<void> {
  const { id, text, words } = reviews;
  for (let after: string | undefined = FIRST_ID; after;) {
    const rows = await db
      .select({ id, text, words })
      .from(reviews)
      .where(and(gt(id, after), mayDiffer(text)))
      .orderBy(id)
      .limit(REVIEWS_PER_BATCH);
    for (const row of rows) {
      const folded = searchWords(row.text);
      if (folded !== row.words)
        await db.update(reviews).set({ words: folded }).where(eq(id, row.id));
    }
    after = rows.at(-1)?.id;
  }
}

/** A street's id comes from its folded name. Under its old id, the next import would add a twin. */
async function refoldStreets(db: Db): Promise<void> {
  const { id, name, cityId, lat, lon } = streets;
  const named = await db
    .select({ id, name, cityId, lat, lon, city: cities.name })
    .from(streets)
    .innerJoin(cities, eq(cities.id, cityId))
    .where(mayDiffer(sql`(${name} || ${cities.name})`));
  for (const batch of batches(named, STREETS_PER_BATCH)) {
    const rows = batch.map((street) => ({
      was: street.id,
      id: streetId(street),
      terms: streetTerms(street.name, street.city),
    }));
    const given = sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given(was uuid, id uuid, terms text)`;
    await db.execute(sql`update streets set terms = given.terms::tsvector from ${given}
      where streets.id = was and streets.terms <> given.terms::tsvector`);
    await db.execute(sql`insert into streets (id, city_id, name, terms, lat, lon)
      select given.id, city_id, name, streets.terms, lat, lon
      from streets join ${given} on streets.id = was and was <> given.id on conflict do nothing`);
    await db.execute(sql`insert into house_numbers (street_id, key, number, lat, lon)
      select given.id, key, number, lat, lon
      from house_numbers join ${given} on street_id = was and was <> given.id on conflict do nothing`);
    await db.execute(
      sql`delete from streets using ${given} where streets.id = was and was <> given.id`,
    );
  }
}

async function refoldHouses(db: Db): Promise<void> {
  for (const house of await db.select().from(houseNumbers).where(mayDiffer(houseNumbers.key))) {
    const key = nameKey(house.key);
    if (key === house.key) continue;
    const stale = and(eq(houseNumbers.streetId, house.streetId), eq(houseNumbers.key, house.key));
    await db.delete(houseNumbers).where(stale);
    await db
      .insert(houseNumbers)
      .values({ ...house, key })
      .onConflictDoNothing();
  }
}

export async function refoldKeys(db: Db): Promise<void> {
  await refoldVenues(db);
  await refoldDishes(db);
  await refoldReviews(db);
  await refoldStreets(db);
  await refoldHouses(db);
  const people = await db.select({ id: users.id }).from(users).where(mayDiffer(users.displayName));
  await indexPeople(
    db,
    people.map(({ id }) => id),
  );
}
