import { api } from '@food/core';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { loadMe } from '../auth/me';
import type { Db } from '../db/database';
import * as schema from '../db/schema';
import { read } from '../http/endpoint';

type Row = Record<string, unknown>;

/** Each part of the download, by the column that makes a row the diner's own. */
const PARTS: Record<string, PgColumn> = {
  posts: schema.posts.authorId,
  reviews: schema.reviews.authorId,
  ratings: schema.ratings.authorId,
  comments: schema.comments.authorId,
  likes: schema.likes.authorId,
  recommendations: schema.recommendations.authorId,
  following: schema.follows.followerId,
  blocks: schema.blocks.blockerId,
  pointEvents: schema.pointEvents.userId,
  notifications: schema.notifications.userId,
  files: schema.media.ownerId,
};

/** Where the name behind an id comes from, so that the download can be read on its own. */
const NAMES = [
  { fields: ['venueId'], id: schema.venues.id, name: schema.venues.name },
  { fields: ['dishId'], id: schema.dishes.id, name: schema.dishes.name },
  { fields: ['followeeId', 'blockedId'], id: schema.users.id, name: schema.users.handle },
];

async function addNames(db: Db, rows: Row[]): Promise<void> {
  for (const { fields, id, name } of NAMES) {
    const ids = rows.flatMap((row) => fields.flatMap((field) => row[field] ?? []));
    const named = await db
      .select({ id, name })
      .from(id.table)
      .where(sql`${id} = any(${sql.param(ids)})`);
    const names = new Map<unknown, string>(named.map((row) => [row.id, row.name]));
    for (const row of rows) {
      for (const field of fields.filter((candidate) => row[candidate])) {
        row[field.replace(/Id$/, '')] = names.get(row[field]);
      }
    }
  }
}

export const exportMyData = read(api.exportMyData, async (reading) => {
  const { db, viewer, now } = reading;
  const { users, venues, socialIdentities } = schema;
  const parts: Record<string, Row[]> = {};
  for (const [part, column] of Object.entries(PARTS)) {
    parts[part] = await db.select().from(column.table).where(eq(column, viewer.id));
  }
  await addNames(db, Object.values(parts).flat());
  const [record] = await db
    .select({ createdAt: users.createdAt, notificationSwitches: users.notificationSwitches })
    .from(users)
    .where(eq(users.id, viewer.id));
  const venuesBy = (column: PgColumn): Promise<Row[]> =>
    db.select({ id: venues.id, name: venues.name }).from(venues).where(eq(column, viewer.id));
  return {
    exportedAt: now,
    account: { ...(await loadMe(reading, viewer.id)), ...record },
    signIns: await db
      .select({ provider: socialIdentities.provider, subject: socialIdentities.subject })
      .from(socialIdentities)
      .where(eq(socialIdentities.userId, viewer.id)),
    venuesAdded: await venuesBy(venues.createdBy),
    venuesOwned: await venuesBy(venues.ownerId),
    ...parts,
  };
});
