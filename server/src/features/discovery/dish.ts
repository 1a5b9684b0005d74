import {
  api,
  explainDish,
  mapDimensions,
  splitDimensions,
  type DishDetail,
  MEATLESS_DIETS,
} from '@food/core';
import { sql } from 'drizzle-orm';
import { sqlStatement } from '../../platform/db/database';
import { venueVisible } from '../../platform/db/visibility';
import { read } from '../../http/endpoint';
import { found } from '../../http/refusal';
import { viralDishes } from '../trending/viral';
import { venueMatches } from '../../domain/cards/matches';
import { menuColumns, menuDishOf, ownershipColumns, type MenuRow } from './menu';
import { originOf } from '../../domain/ranking';
import { currencyOf } from '../../domain/venues/currency';
import { creatorMayRemove } from '../../domain/venues/rights';
import { dishDiet } from '../../domain/diet/state';

type DishRow = MenuRow &
  Pick<
    DishDetail,
    'venueId' | 'ownedByMe' | 'dietary' | 'dietarySource' | 'myDietReport' | 'mayRemove' | 'sample'
  > & { venueName: string; country: string; tagSquares: number[]; storedPath: string | null };

const dishRow = sqlStatement<DishRow>(sql`select ${menuColumns}, dishes.tag_squares as "tagSquares",
    dishes.photo_path as "storedPath", dishes.dietary, dishes.dietary_source as "dietarySource",
    (select diet from diet_reports
      where dish_id = dishes.id and author_id = ${sql.placeholder('viewerId')}) as "myDietReport",
    ${creatorMayRemove(sql.placeholder('viewerId'))} as "mayRemove",
    (select country from cities where id = venues.city_id) as country,
    venues.id as "venueId", venues.name as "venueName", ${ownershipColumns}
  from dishes join venues on venues.id = dishes.venue_id
  where dishes.id = ${sql.placeholder('id')} and dishes.status = 'visible'
    and ${venueVisible(sql`venues.id`)}`);

export const getDish = read(api.getDish, async (reading, { params, query }) => {
  const { db, viewer } = reading;
  const origin = originOf(query);
  const [row] = await dishRow(db, { id: params.id, viewerId: viewer.id });
  const dish = found(row, 'dish');
  const { venueId, tagSums, tagCount } = dish;
  const matchOf = await venueMatches(reading, [venueId], origin);
  const { match, fit, distanceMeters } = matchOf(venueId);
  const { diet } = dishDiet(MEATLESS_DIETS, dish);
  return {
    ...dish,
    ...menuDishOf(viewer, dish, !dish.offMenu && viralDishes(reading, venueId).has(dish.id)),
    venue: { id: venueId, name: dish.venueName, match, fit },
    distanceMeters,
    currency: currencyOf(dish.country),
    ownPhotoPath: dish.photoPath === dish.storedPath ? dish.photoPath : null,
    tasteAvg: tagCount === 0 ? null : mapDimensions((_, at) => (tagSums[at] ?? 0) / tagCount),
    reportable: MEATLESS_DIETS.filter(
      (each) => diet[each] === 'unknown' || diet[each] === 'reported',
    ),
    splitOn: splitDimensions(dish),
    why: viewer.taste && explainDish(viewer.taste, dish),
  };
});
