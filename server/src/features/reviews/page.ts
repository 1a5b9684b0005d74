import { MAX_DISTANCE, type ReviewOrder } from '@food/core';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { pageLimit, statement, type Db } from '../../platform/db/database';
import { dishes, follows, reviews, users } from '../../platform/db/schema';
import { codeDistance } from '../../domain/counters/taste-code';
import { helpfulColumns } from './helpful';
import { reviewColumns, type ReviewRow } from './shape';
import type { TargetKind } from './target';
import { shownToViewer } from './visibility';
import { holdsWords } from './words';

const given = sql.placeholder;

/** Further than any taste, for an author who has none. */
const NO_TASTE = MAX_DISTANCE + 1;
/** The viewer's own reviews, which tell them nothing new, come last by taste. */
export const LOWEST_RANK = -NO_TASTE - 1;
export const ABOVE_EVERY_RANK = 6;

/** Every list runs down `(rank, createdAt, id)`. */
const RANKS: Record<ReviewOrder, SQL | null> = {
  similar: sql`case when ${reviews.authorId} = ${given('viewerId')} then ${sql.raw(String(LOWEST_RANK))}
    else -coalesce(${codeDistance(reviews.tasteCode, given('tasteCode'))}::int,
      ${sql.raw(String(NO_TASTE))}) end`,
  helpful: helpfulColumns.helpfulCount,
  highest: sql`${reviews.stars}`,
  lowest: sql`(-${reviews.stars})`,
  newest: null,
};

const FILTERS = {
  stars: eq(reviews.stars, given('stars')),
  following: sql`${reviews.authorId} in (select ${follows.followeeId} from ${follows}
    where ${follows.followerId} = ${given('viewerId')})`,
  withPhotos: sql`${reviews.photoPaths} <> '{}'`,
  placeOnly: isNull(reviews.dishId),
  words: holdsWords(sql`(select name_key from dishes where id = ${reviews.dishId})`, reviews.words),
};
export type Filter = keyof typeof FILTERS;

/** The shape of a list, which decides its statement. */
export interface Listing {
  kind: TargetKind;
  order: ReviewOrder;
  filters: Filter[];
  /** Only other people's reviews whose taste is among the placeholder `codes`. */
  near: boolean;
}

export type RankedRow = ReviewRow & { rank: number; venueId: string };
type Values = Record<string, unknown>;
type PageStatement = (db: Db) => { execute: (values: Values) => Promise<RankedRow[]> };

function sourceOf({ kind, near }: Listing): SQL {
  const ofTarget = sql`select * from reviews where ${sql.raw(`${kind}_id`)} = ${given('id')}`;
  if (!near) return sql`(${ofTarget}) reviews`;
  // `offset 0` keeps one index lookup for each code. The planner, which expects a venue of average
  // size, would otherwise compare every review with every code.
  return sql`unnest((select ${given('codes')}::int[])) code,
    lateral (${ofTarget} and taste_code = code and author_id <> ${given('viewerId')} offset 0) reviews`;
}

function shownOn(kind: TargetKind): SQL {
  const venueId =
    kind === 'dish' ? sql`(select venue_id from dishes where id = ${given('id')})` : given('id');
  return shownToViewer(reviews, { venueId });
}

/** The page's ids are chosen first, so that authors and dishes are joined for those rows alone. */
function listingStatement(listing: Listing): PageStatement {
  const rank = RANKS[listing.order];
  const keys = [...(rank ? [rank] : []), reviews.createdAt, reviews.id];
  const cursor = [...(rank ? [given('cursorRank')] : []), given('cursorTime'), given('cursorId')];
  return statement((db) => {
    const page = db
      .select({
        id: sql`reviews.id`.as('page_id'),
        rank: sql<number>`${rank ?? sql`0`}`.as('rank'),
      })
      .from(sourceOf(listing))
      .where(
        and(
          sql`(${sql.join(keys, sql`, `)}) < (${sql.join(cursor, sql`, `)})`,
          shownOn(listing.kind),
          ...listing.filters.map((filter) => FILTERS[filter]),
        ),
      )
      .orderBy(...keys.map(desc))
      .limit(pageLimit)
      .as('page');
    return db
      .select({ ...reviewColumns, venueId: reviews.venueId, rank: page.rank })
      .from(page)
      .innerJoin(reviews, eq(reviews.id, page.id))
      .innerJoin(users, eq(users.id, reviews.authorId))
      .leftJoin(dishes, eq(dishes.id, reviews.dishId))
      .orderBy(desc(page.rank), desc(reviews.createdAt), desc(reviews.id));
  });
}

const statements = new Map<string, PageStatement>();

/** One page's rows. Each shape of list is prepared once, when it is first asked for. */
export function pageRows(db: Db, listing: Listing, values: Values): Promise<RankedRow[]> {
  const name = JSON.stringify(listing);
  const known = statements.get(name) ?? listingStatement(listing);
  statements.set(name, known);
  return known(db).execute(values);
}
