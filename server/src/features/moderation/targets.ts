import { hash } from 'node:crypto';
import type { ReportTarget } from '@food/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { rowsOf, type Db } from '../../platform/db/database';
import { comments, posts, reportCases, reviews, users, venues } from '../../platform/db/schema';
import { itemVisible, personVisible, venueVisible } from '../../platform/db/visibility';
import { lockRows, type Lockable } from '../../platform/db/locks';

export interface Target {
  targetType: ReportTarget;
  targetId: string;
}

interface Kind {
  table: PgTable & { id: PgColumn };
  /** The column of a case that names it. */
  key: 'postId' | 'reviewId' | 'commentId' | 'venueId' | 'profileId';
  /** Who hears of a decision. */
  author: SQLWrapper;
  /** Whose own it is. The diner who added a venue has no stake in it. */
  holder: SQLWrapper;
  /** The row whose lock covers it. */
  cover: [Lockable, SQLWrapper];
  visible: (viewerId: string) => SQL;
  /** What makes it a changed item, which may be reported anew. */
  content: SQLWrapper[];
}

/** The owner, or else whoever added it. */
export const venueAuthor = sql`coalesce(${venues.ownerId}, ${venues.createdBy})`;

const menu = sql`array(select (name, photo_path) from dishes where venue_id = ${venues.id} order by id)`;

export const KINDS: Record<ReportTarget, Kind> = {
  post: {
    table: posts,
    key: 'postId',
    author: posts.authorId,
    holder: posts.authorId,
    cover: [posts, posts.id],
    visible: (viewerId) => itemVisible(viewerId, posts),
    content: [posts.caption],
  },
  review: {
    table: reviews,
    key: 'reviewId',
    author: reviews.authorId,
    holder: reviews.authorId,
    cover: [venues, reviews.venueId],
    visible: (viewerId) => itemVisible(viewerId, reviews),
    content: [reviews.text, reviews.stars, reviews.tasteTags],
  },
  comment: {
    table: comments,
    key: 'commentId',
    author: comments.authorId,
    holder: comments.authorId,
    cover: [posts, comments.postId],
    visible: (viewerId) => sql`${itemVisible(viewerId, comments)} and exists (select from ${posts}
      where ${posts.id} = ${comments.postId} and ${itemVisible(viewerId, posts)})`,
    content: [comments.text],
  },
  venue: {
    table: venues,
    key: 'venueId',
    author: venueAuthor,
    holder: venues.ownerId,
    cover: [venues, venues.id],
    visible: () => venueVisible(venues.id),
    content: [
      ...[venues.name, venues.kind, venues.address, venues.cityId, venues.lat, venues.lon],
      ...[venues.cuisines, venues.dietary, venues.photoPaths, menu],
    ],
  },
  profile: {
    table: users,
    key: 'profileId',
    author: users.id,
    holder: users.id,
    cover: [users, users.id],
    visible: (viewerId) => personVisible(viewerId, users.id),
    content: [users.handle, users.displayName, users.bio, users.avatarPath],
  },
};

export function nounOf({ targetType }: Target): string {
  return targetType === 'venue' ? 'place' : targetType;
}

export const caseTargetId = sql<string>`coalesce(${sql.join(
  Object.values(KINDS).map(({ key }) => reportCases[key]),
  sql`, `,
)})`;

export function casesOf(
  { targetType, targetId }: Target,
  status: typeof reportCases.$inferSelect.status,
): SQL | undefined {
  return and(eq(reportCases[KINDS[targetType].key], targetId), eq(reportCases.status, status));
}

export interface LockedTarget extends Target {
  authorId: string | null;
  holderId: string | null;
  visible: boolean;
  contentHash: string;
}

/** The reports and decisions of one item run one at a time, and never beside its author's edit. */
export async function lockTarget(
  db: Db,
  viewerId: string,
  { targetType, targetId }: Target,
): Promise<LockedTarget | undefined> {
  const { table, author, holder, cover, visible, content } = KINDS[targetType];
  const itsRow = sql`from ${table} where ${table.id} = ${targetId}`;
  const [held] = await rowsOf<{ id: string | null; coverId: string }>(
    db,
    sql`select ${holder} as id, ${cover[1]} as "coverId" ${itsRow}`,
  );
  if (!held) return undefined;
  if (held.id) await lockRows(db, users, [held.id]);
  await lockRows(db, cover[0], [held.coverId]);
  const [row] = await rowsOf<
    Pick<LockedTarget, 'authorId' | 'holderId' | 'visible'> & { content: string }
  >(
    db,
    sql`select ${author} as "authorId", ${holder} as "holderId", ${visible(viewerId)} as visible,
      row(${sql.join(content, sql`, `)})::text as content ${itsRow}`,
  );
  return row && { ...row, targetType, targetId, contentHash: hash('sha256', row.content) };
}
