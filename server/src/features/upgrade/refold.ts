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
import { streetTerms } from '../places/geocode/street-terms';
import { searchWords } from '../reviews/words';

// Brings everything that is stored folded into line with today's `fold`.

const REVIEWS_PER_BATCH = 5000;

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

async function refoldAddresses(db: Db): Promise<void> {
  const named = await db
    .select({ id: streets.id, name: streets.name, city: cities.name })
    .from(streets)
    .innerJoin(cities, eq(cities.id, streets.cityId))
    .where(mayDiffer(sql`(${streets.name} || ${cities.name})`));
  await db.execute(sql`update streets set terms = given.terms::tsvector
    from json_to_recordset(${JSON.stringify(
      named.map(({ id, name, city }) => ({ id, terms: streetTerms(name, city) })),
    )}::text::json) as given(id uuid, terms text)
    where streets.id = given.id and streets.terms <> given.terms::tsvector`);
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
  await refoldAddresses(db);
  const people = await db.select({ id: users.id }).from(users).where(mayDiffer(users.displayName));
  await indexPeople(
    db,
    people.map(({ id }) => id),
  );
}
