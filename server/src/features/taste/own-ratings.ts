import type { Tags } from '@food/core';
import { sql } from 'drizzle-orm';
import type { Reading } from '../../http/endpoint';
import { sqlStatement } from '../../platform/db/database';
import { venueVisible } from '../../platform/db/visibility';

/** Tastes change, and the work stays bounded. */
const MOST_RATINGS = 300;

/** A rating with its dish's tags. That of a place has no dish, and a `tagCount` of 0. */
export interface OwnRating extends Tags {
  venueId: string;
  dishId: string | null;
  stars: number;
  ownTags: number[] | null;
}

const latest = sqlStatement<OwnRating>(sql`select ratings.venue_id as "venueId",
    ratings.dish_id as "dishId", ratings.stars, to_json(ratings.taste_tags) as "ownTags",
    coalesce(dishes.tag_count, 0) as "tagCount", coalesce(to_json(dishes.tag_sums), '[]') as "tagSums"
  from ratings left join dishes on dishes.id = ratings.dish_id
  where ratings.author_id = ${sql.placeholder('id')} and dishes.status is distinct from 'hidden'
    and ${venueVisible(sql`ratings.venue_id`)}
  order by ratings.created_at desc, ratings.id desc limit ${sql.raw(String(MOST_RATINGS))}`);

export function latestRatings({ db, viewer }: Reading): Promise<OwnRating[]> {
  return latest(db, { id: viewer.id });
}
