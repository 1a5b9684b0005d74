import { ratingStats, type MenuDish, hasConflict } from '@food/core';
import { sql } from 'drizzle-orm';
import type { Viewer } from '../../http/viewer';
import { ownDishColumns } from '../../domain/cards/cards';
import { dishCover } from '../../domain/cards/covers';
import { dishRefOf, type DishFacts } from '../../domain/cards/matches';
import { shownReviewCount } from '../../domain/counters/shown-reviews';
import { dishDietFacts } from '../../domain/diet/facts';

const viewerId = sql.placeholder('viewerId');

type MenuFacts = Pick<MenuDish, 'section' | 'description' | 'price' | 'position' | 'offMenu'>;

export interface MenuRow extends DishFacts, MenuFacts {
  photoPath: string | null;
  starCounts: number[];
  reviewCount: number;
  taggedByMe: boolean;
  myRating: number | null;
}

/** A `MenuRow` for a select from `dishes`. */
export const menuColumns = sql`dishes.id, dishes.name, ${dishCover(viewerId)} as "photoPath",
  dishes.section, dishes.description, dishes.price::float8 as price,
  dishes.menu_position as position, dishes.off_menu as "offMenu",
  dishes.star_counts as "starCounts", ${shownReviewCount('dishes')} as "reviewCount",
  dishes.tag_count as "tagCount", dishes.tag_sums as "tagSums", ${dishDietFacts} as "dietFacts",
  exists (select from ratings mine where mine.author_id = ${viewerId} and mine.venue_id = dishes.venue_id
    and mine.dish_id = dishes.id and mine.taste_tags is not null) as "taggedByMe", ${ownDishColumns}`;

/** For a select that has `venues`. */
export const ownershipColumns = sql`venues.owner_id is not distinct from ${viewerId} as "ownedByMe", venues.sample`;

export function menuDishOf(
  viewer: Viewer,
  row: MenuRow,

  viral: boolean,
): MenuDish {
  const { photoPath, reviewCount, taggedByMe, section, description, price, position, offMenu } =
    row;
  const stats = ratingStats(row.starCounts);
  return {
    ...dishRefOf(viewer, row),
    ...stats,
    photoPath,
    reviewCount,
    taggedByMe,
    myRating: row.myRating,
    section,
    description,
    price,
    position,
    offMenu,
    viral,
  };
}

/** Best match first, ties by id as on cards; then those closest to enough tags; conflicts last. */
export function inOrderOfMatch(one: MenuDish, other: MenuDish): number {
  const merit = ({ match, tagCount }: MenuDish): number => match.percent ?? -1 / (tagCount + 1);
  const byDiet = Number(hasConflict(one)) - Number(hasConflict(other));
  return byDiet || merit(other) - merit(one) || (one.id < other.id ? -1 : 1);
}
