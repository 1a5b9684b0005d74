import { authRoutes } from './auth';
import { accountRoutes } from './account';
import { placesRoutes } from './places';
import { discoveryRoutes } from './discovery';
import { guideRoutes } from './guide';
import { dietRoutes } from './diet';
import { reviewsRoutes } from './reviews';
import { mealsRoutes } from './meals';
import { pointsRoutes } from './points';
import { mediaRoutes } from './media';
import { menusRoutes } from './menus';
import { postsRoutes } from './posts';
import { profilesRoutes } from './profiles';
import { recommendationsRoutes } from './recommendations';
import { listsRoutes } from './lists';
import { guidesRoutes } from './guides';
import { listFilesRoutes } from './list-files';
import { searchRoutes } from './search';
import { tasteRoutes } from './taste';
import { tablesRoutes } from './tables';
import { trendingRoutes } from './trending';
import { notificationsRoutes } from './notifications';
import { ownersRoutes } from './owners';
import { moderationRoutes } from './moderation';

export * from './route';
export * from './fields';
export * from './shapes';
export * from './cards';
export * from './auth';
export * from './account';
export * from './places';
export * from './discovery';
export * from './diet';
export * from './guide';
export * from './reviews';
export * from './meals';
export * from './points';
export * from './media';
export * from './menus';
export * from './posts';
export * from './profiles';
export * from './recommendations';
export * from './lists';
export * from './guides';
export * from './list-files';
export * from './search';
export * from './taste';
export * from './tables';
export * from './trending';
export * from './notifications';
export * from './owners';
export * from './moderation';
export * from './venue-facts';

/** Every JSON route of the API, by name. */
export const api = {
  ...authRoutes,
  ...accountRoutes,
  ...placesRoutes,
  ...discoveryRoutes,
  ...dietRoutes,
  ...guideRoutes,
  ...reviewsRoutes,
  ...mealsRoutes,
  ...pointsRoutes,
  ...mediaRoutes,
  ...menusRoutes,
  ...postsRoutes,
  ...profilesRoutes,
  ...recommendationsRoutes,
  ...listsRoutes,
  ...guidesRoutes,
  ...listFilesRoutes,
  ...searchRoutes,
  ...tasteRoutes,
  ...tablesRoutes,
  ...trendingRoutes,
  ...notificationsRoutes,
  ...ownersRoutes,
  ...moderationRoutes,
};
export type Api = typeof api;
