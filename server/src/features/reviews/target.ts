import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../../platform/db/database';
import { dishes, venues, type ratings, type reviews } from '../../platform/db/schema';
import { dishRefColumns, type DishFacts } from '../../domain/cards/cards';
import { found, notFound, Refusal } from '../../http/refusal';

export type TargetKind = 'venue' | 'dish';

/** What is rated or reviewed, with its own counts: a dish, or without one the venue itself. */
export interface Target {
  venue: { id: string; name: string; ownerId: string | null };
  dish: DishFacts | null;
  starCounts: number[];
  reviewCount: number;
}

const venue = { id: venues.id, name: venues.name, ownerId: venues.ownerId };
const shown = sql`${venues.status} = 'visible'`;

const targets = {
  venue: statement((db) =>
    db
      .select({ venue, starCounts: venues.starCounts, reviewCount: venues.reviewCount })
      .from(venues)
      .where(and(eq(venues.id, sql.placeholder('id')), shown)),
  ),
  dish: statement((db) =>
    db
      .select({
        venue,
        dish: dishRefColumns,
        starCounts: dishes.starCounts,
        reviewCount: dishes.reviewCount,
      })
      .from(dishes)
      .innerJoin(venues, eq(venues.id, dishes.venueId))
      .where(and(eq(dishes.id, sql.placeholder('id')), eq(dishes.status, 'visible'), shown)),
  ),
};

/** It names the field, so that a form shows it beside the chosen dish. */
function dishGone(): Refusal {
  const { status, problem } = notFound('dish');
  return new Refusal(status, { ...problem, fields: { dishId: problem.message } });
}

export async function findTarget(db: Db, kind: TargetKind, id: string): Promise<Target> {
  const [row] = await targets[kind](db).execute({ id });
  if (!row && kind === 'dish') throw dishGone();
  return { dish: null, ...found(row, 'place') };
}

/** Names one diner's vote and review on one target. */
export interface VoteKey {
  authorId: string;
  venueId: string;
  dishId: string | null;
}

export function voteKey(authorId: string, { venue, dish }: Target): VoteKey {
  return { authorId, venueId: venue.id, dishId: dish?.id ?? null };
}

export function hasKey(table: typeof ratings | typeof reviews, key: VoteKey): SQL | undefined {
  return and(
    eq(table.authorId, key.authorId),
    eq(table.venueId, key.venueId),
    key.dishId ? eq(table.dishId, key.dishId) : isNull(table.dishId),
  );
}
