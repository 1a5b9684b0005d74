import type { PointKind } from '@food/core';
import { sql, type SQL } from 'drizzle-orm';

/** For each kind, the place and the dish of the item `id`. */
const SOURCES: Record<PointKind, SQL> = {
  post: sql`select id, venue_id, dish_id from posts`,
  review: sql`select id, venue_id, dish_id from reviews`,
  rating: sql`select id, venue_id, dish_id from ratings`,
  recommendation: sql`select id, venue_id, null::uuid as dish_id from recommendations`,
  comment: sql`select comments.id, venue_id, dish_id from comments join posts on posts.id = post_id`,
};

/** The values that let an event name its place and dish after its item is deleted. */
export function subjectColumns(kind: PointKind, refId: string): { venueId: SQL; dishId: SQL } {
  const item = sql`(${SOURCES[kind]}) item where item.id = ${refId}`;
  return {
    venueId: sql`(select venue_id from ${item})`,
    dishId: sql`(select dish_id from ${item})`,
  };
}
