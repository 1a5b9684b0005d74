import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { dishes, media, posts, venues } from '../../platform/db/schema';
import { itemVisible, personVisible } from '../../platform/db/visibility';

type ViewerId = string | Placeholder;

// Columns are named with their tables, which Drizzle leaves out in a select without joins.

function latestPosted(viewerId: ViewerId, about: SQL): SQL {
  return sql`(select photo_paths[1] from ${posts}
    where ${about} and ${itemVisible(viewerId, posts)} order by posts.created_at desc limit 1)`;
}

/** Of `paths`, those that `GET /media` serves: not the ones whose uploader is being deleted. */
function served(paths: SQL): SQL {
  return sql`array(select own.path from unnest(${paths}) with ordinality own(path, place)
    where (select ${personVisible(null, sql`media.owner_id`)} from ${media} where media.path = own.path)
    order by own.place)`;
}

/** For a select from `venues`: its own photos in order. */
export const venuePhotos = sql<string[]>`${served(sql`${venues}.photo_paths`)}`;

/** For a select from `venues`: its first photo, or else one from its latest visible post. */
export function venueCover(viewerId: ViewerId): SQL<string | null> {
  return sql`coalesce((${venuePhotos})[1], ${latestPosted(viewerId, sql`posts.venue_id = ${venues}.id`)})`;
}

/** The same for a select from `dishes`. */
export function dishCover(viewerId: ViewerId): SQL<string | null> {
  const own = served(sql`array[${dishes}.photo_path]`);
  return sql`coalesce((${own})[1], ${latestPosted(viewerId, sql`posts.dish_id = ${dishes}.id`)})`;
}
