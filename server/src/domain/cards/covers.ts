import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { dishes, media, posts, reviews, venues } from '../../platform/db/schema';
import { itemVisible, notByOwner, personVisible } from '../../platform/db/visibility';

type ViewerId = string | Placeholder;

// Columns are named with their tables, which Drizzle leaves out in a select without joins.

function latestPosted(viewerId: ViewerId, about: SQL): SQL {
  return sql`(select photo_paths[1] from ${posts}
    where ${about} and ${itemVisible(viewerId, posts)} order by posts.created_at desc limit 1)`;
}

/** A query for the `photo_paths` of the visible reviews that have any, newest first. */
export function reviewPhotos(viewerId: ViewerId, about: SQL): SQL {
  return sql`select reviews.photo_paths from ${reviews}
    where ${about} and reviews.photo_paths <> '{}'
      and ${itemVisible(viewerId, reviews)} and ${notByOwner(reviews)}
    order by reviews.created_at desc, reviews.id desc`;
}

function latestReviewed(viewerId: ViewerId, about: SQL): SQL {
  return sql`(${reviewPhotos(viewerId, about)} limit 1)[1]`;
}

/** The dish's photo in the post of a meal. */
function latestInMeal(viewerId: ViewerId): SQL {
  return sql`(select media_uses.path from media_uses join ${posts} on posts.id = media_uses.post_id
    where media_uses.pictured_dish_id = ${dishes}.id and ${itemVisible(viewerId, posts)}
    order by posts.created_at desc, array_position(posts.photo_paths, media_uses.path) limit 1)`;
}

/** Of `paths`, those that `GET /media` serves: not the ones whose uploader is being deleted. */
function served(paths: SQL): SQL {
  return sql`array(select own.path from unnest(${paths}) with ordinality own(path, place)
    where (select ${personVisible(null, sql`media.owner_id`)} from ${media} where media.path = own.path)
    order by own.place)`;
}

/** For a select from `venues`: its own photos in order. */
export const venuePhotos = sql<string[]>`${served(sql`${venues}.photo_paths`)}`;

/** For a select from `venues`: its first photo, or else one from its latest visible post or review. */
export function venueCover(viewerId: ViewerId): SQL<string | null> {
  return sql`coalesce((${venuePhotos})[1], ${latestPosted(viewerId, sql`posts.venue_id = ${venues}.id`)},
    ${latestReviewed(viewerId, sql`reviews.venue_id = ${venues}.id`)})`;
}

/** The same for a select from `dishes`. */
export function dishCover(viewerId: ViewerId): SQL<string | null> {
  const own = served(sql`array[${dishes}.photo_path]`);
  return sql`coalesce((${own})[1], ${latestPosted(viewerId, sql`posts.dish_id = ${dishes}.id`)},
    ${latestReviewed(viewerId, sql`reviews.dish_id = ${dishes}.id`)}, ${latestInMeal(viewerId)})`;
}
