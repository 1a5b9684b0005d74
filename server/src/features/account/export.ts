import { api } from '@food/core';
import { and, eq, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { loadMe } from '../auth/me';
import * as schema from '../../platform/db/schema';
import { personVisible } from '../../platform/db/visibility';
import { read, type Reading } from '../../http/endpoint';

type Row = Record<string, unknown>;

const { users, venues, dishes, offers, reviews, reports, reportCases } = schema;

/** Each part of the download, by the column that makes a row the diner's own. */
export const PARTS: Record<string, PgColumn> = {
  providerAccounts: schema.socialIdentities.userId,
  signIns: schema.sessions.userId,
  posts: schema.posts.authorId,
  reviews: reviews.authorId,
  ratings: schema.ratings.authorId,
  comments: schema.comments.authorId,
  likes: schema.likes.authorId,
  reviewsFoundHelpful: schema.helpfulMarks.authorId,
  recommendations: schema.recommendations.authorId,
  removedRecommendations: schema.removedRecommendations.authorId,
  lists: schema.lists.authorId,
  listEntries: schema.listEntries.authorId,
  listLinks: schema.listLinks.authorId,
  notForMe: schema.unwantedVenues.authorId,
  declinedSliderMoves: schema.declinedMoves.userId,
  tablesHosted: schema.diningTables.hostId,
  tableSeats: schema.tableSeats.userId,
  tableGuests: schema.tableGuests.hostId,
  tableVotes: schema.tableVotes.authorId,
  following: schema.follows.followerId,
  followers: schema.follows.followeeId,
  followedBefore: schema.endedFollows.followerId,
  blocks: schema.blocks.blockerId,
  reports: reports.reporterId,
  claims: schema.claims.userId,
  venueViews: schema.venueViews.userId,
  venuesAdded: venues.createdBy,
  venuesOwned: venues.ownerId,
  dishesAdded: dishes.createdBy,
  factsFilledIn: schema.venueFills.authorId,
  pricesGiven: schema.venuePrices.authorId,
  changesSuggested: schema.venueSuggestions.authorId,
  dietsReportedOfVenues: venues.dietaryBy,
  dietsReportedOfDishes: schema.dietReports.authorId,
  pointEvents: schema.pointEvents.userId,
  notifications: schema.notifications.userId,
  files: schema.media.ownerId,
};

/** Secrets, copies that serve an index, and who else added or owns a venue. */
const UNTOLD = new Set<PgColumn>([
  schema.socialIdentities.revocableToken,
  schema.sessions.tokenHash,
  schema.listEntries.importKey,
  schema.listLinks.token,
  schema.diningTables.inviteCode,
  schema.ratings.tasteCode,
  reviews.tasteCode,
  reviews.words,
  venues.nameKey,
  dishes.nameKey,
  venues.imported,
  venues.createdBy,
  venues.dietaryBy,
  venues.withheldDietary,
  venues.ownerId,
]);

function ownRows({ db, viewer }: Reading, key: PgColumn): Promise<Row[]> {
  const columns = Object.entries(getTableColumns(key.table));
  const told = columns.filter(([, column]) => column !== key && !UNTOLD.has(column));
  return db.select(Object.fromEntries(told)).from(key.table).where(eq(key, viewer.id));
}

/** What they wrote as an owner belongs to the venue, and so names no person. */
async function ownersRows({ db, viewer }: Reading): Promise<Record<string, Row[]>> {
  const owned = db.select({ id: venues.id }).from(venues).where(eq(venues.ownerId, viewer.id));
  const { id, venueId, ownerReply, repliedAt } = reviews;
  return {
    offers: await db.select().from(offers).where(inArray(offers.venueId, owned)),
    replies: await db
      .select({ reviewId: id, venueId, text: ownerReply, repliedAt })
      .from(reviews)
      .where(and(inArray(venueId, owned), isNotNull(ownerReply))),
  };
}

interface Naming {
  fields: string[];
  id: PgColumn;
  name: PgColumn;
  shown?: SQL;
}

/** Puts a name beside each id, so that the download can be read on its own. */
async function addNames({ db, viewer }: Reading, rows: Row[]): Promise<void> {
  const person = { id: users.id, name: users.handle };
  const namings: Naming[] = [
    { fields: ['venueId'], id: venues.id, name: venues.name },
    { fields: ['dishId'], id: dishes.id, name: dishes.name },
    { fields: ['listId'], id: schema.lists.id, name: schema.lists.name },
    { fields: ['tableId'], id: schema.diningTables.id, name: schema.diningTables.name },
    { fields: ['caseId'], id: reportCases.id, name: reportCases.targetType },
    { fields: ['blockedId'], ...person, shown: personVisible(null, users.id) },
    {
      fields: ['followerId', 'followeeId', 'actorId', 'sourceId'],
      ...person,
      shown: personVisible(viewer.id, users.id),
    },
  ];
  for (const { fields, id, name, shown } of namings) {
    const ids = new Set(rows.flatMap((row) => fields.flatMap((field) => row[field] ?? [])));
    const named = await db
      .select({ id, name })
      .from(id.table)
      .where(and(sql`${id} = any(${sql.param([...ids])})`, shown));
    const names = new Map<unknown, unknown>(named.map((row) => [row.id, row.name]));
    for (const row of rows) {
      for (const field of fields.filter((candidate) => row[candidate])) {
        row[field.replace(/Id$/, '')] = names.get(row[field]) ?? null;
      }
    }
  }
}

export async function dataOf(reading: Reading): Promise<Row> {
  const { db, viewer, now } = reading;
  const { createdAt, acceptedTerms, tasteUpdatedAt, notificationSwitches } = users;
  const [record] = await db
    .select({ createdAt, acceptedTerms, tasteUpdatedAt, notificationSwitches })
    .from(users)
    .where(eq(users.id, viewer.id));
  const formerHandles = await ownRows(reading, schema.releasedHandles.userId);
  const parts: Record<string, Row[]> = {};
  for (const [part, key] of Object.entries(PARTS)) parts[part] = await ownRows(reading, key);
  Object.assign(parts, await ownersRows(reading));
  await addNames(reading, Object.values(parts).flat());
  return {
    exportedAt: now,
    account: { ...(await loadMe(reading, viewer.id)), ...record, formerHandles },
    ...parts,
  };
}

export const exportMyData = read(api.exportMyData, dataOf);
