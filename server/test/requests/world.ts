import { api } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import { allTables } from '../../src/features/backup/tables';
import { rowsOf } from '../../src/platform/db/database';
import { venues } from '../../src/platform/db/schema';
import { PASSWORD } from '../support/community';
import { addDish, addVenue, LISBON } from '../support/places';
import { addPost, plainJpeg, sendBytes, upload } from '../support/posts';
import { follow, recommend } from '../support/profiles';
import { review } from '../support/reviews';
import { askToJoin, atTable, GUEST, tableOf } from '../support/tables';

/** Enough of everything for each list to have a second page, and a caller of each kind. */
export async function populate(community) {
  const diners = [];
  for (let count = 0; count < 3; count += 1) diners.push(await community.diner());
  const [owner, moderator] = [await community.diner(), await community.diner()];
  await community.admin('grant-moderator', moderator.handle);

  const owned = await addVenue(owner);
  await community.db.update(venues).set({ ownerId: owner.id }).where(eq(venues.id, owned.id));
  for (const venue of [
    owned,
    await addVenue(owner),
    await addVenue(owner, { cuisines: [], lat: null, lon: null }),
  ]) {
    const dish = await addDish(owner, venue);
    for (const diner of diners) {
      await review(diner, venue);
      await review(diner, dish, { tags: [1, 2, 3, 4, 5, 0] });
      await recommend(diner, venue);
      const { id } = await addPost(community, diner, venue.id);
      for (const other of diners)
        await other.call(api.addComment, { params: { id }, body: { text: 'Yes' } });
    }
  }
  for (const diner of diners) {
    await diner.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
    for (const other of diners) if (other !== diner) await follow(diner, other);
  }

  const tables = [];
  for (let count = 0; count < 4; count += 1) {
    const table = await tableOf(diners[0], [owner]);
    await askToJoin(table, diners[1]);
    await diners[0].call(api.addGuest, atTable(table, GUEST));
    tables.push(table);
  }

  const callers = [diners[0], owner, moderator, await community.diner({ taste: null })];
  for (const caller of callers) {
    const [photo, proof] = [
      await upload(community, caller),
      await upload(community, caller, { purpose: 'proof' }),
    ];
    caller.known = {
      photoPaths: [photo],
      photoPath: [photo],
      avatarPath: [photo],
      proofPath: [proof],
      inviteCode: tables.map(({ inviteCode }) => inviteCode),
      uploadId: [await sendBytes(community, caller, await plainJpeg())],
      handle: [...diners.map(({ handle }) => handle), 'not_taken'],
      email: [caller.email, 'new@example.com'],
    };
  }
  return callers;
}

const COMMON = {
  cityId: [LISBON.id],
  city: [LISBON.city],
  country: [LISBON.country],
  lat: [LISBON.lat],
  lon: [LISBON.lon],
  q: ['venue', 'curry', 'lis'],
  cursor: [''],
  timeZone: ['Europe/Lisbon'],
  password: [PASSWORD],
};

/** The first ids of each table as it stands now, so that what one route made is there for the next. */
export async function storedIds({ db }) {
  const ids = {};
  for (const { name, columns } of await allTables(db)) {
    if (!columns.includes('id')) continue;
    const rows = await rowsOf(db, sql`select id from ${sql.identifier(name)} order by id limit 4`);
    ids[name] = rows.map(({ id }) => id);
  }
  return ids;
}

/** Real values for a route's fields. An id is looked for in the table that its name or path suggests. */
export function knownValues(route, caller, ids) {
  return (field, { format }) => {
    if (!/uid$/.test(format)) return caller.known[field] ?? COMMON[field] ?? [];
    const thing =
      field === 'id'
        ? /(\w+?)e?s\/:id/.exec(route.path)?.[1]
        : /([A-Z]?[a-z]+)Id$/.exec(field)?.[1];
    const table = Object.keys(ids).find((name) => new RegExp(`(^|_)${thing}e?s$`, 'i').test(name));
    return ids[table] ?? [...ids.posts, ...ids.reviews, ...ids.venues];
  };
}
