import type { RouteEntry, Routes, ScreenName } from '@/lib/navigation';
import { accountRoutes, type AccountParams } from './account/routes';
import { matchRoutes, type MatchParams } from './match/routes';
import { moderationRoutes, type ModerationParams } from './moderation/routes';
import { ownersRoutes, type OwnersParams } from './owners/routes';
import { placesRoutes, type PlacesParams } from './places/routes';
import { postsRoutes, type PostsParams } from './posts/routes';
import { profileRoutes, type ProfileParams } from './profile/routes';
import { reviewsRoutes, type ReviewsParams } from './reviews/routes';
import { searchRoutes, type SearchParams } from './search/routes';
import { settingsRoutes, type SettingsParams } from './settings/routes';
import { trendingRoutes, type TrendingParams } from './trending/routes';
import { welcomeRoutes, type WelcomeParams } from './welcome/routes';

export type ScreenParams = AccountParams &
  MatchParams &
  ModerationParams &
  OwnersParams &
  PlacesParams &
  PostsParams &
  ProfileParams &
  ReviewsParams &
  SearchParams &
  SettingsParams &
  TrendingParams &
  WelcomeParams;

const routes: Routes<ScreenParams> = {
  ...accountRoutes,
  ...matchRoutes,
  ...moderationRoutes,
  ...ownersRoutes,
  ...placesRoutes,
  ...postsRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...trendingRoutes,
  ...welcomeRoutes,
};

export const screens = Object.entries(routes) as [ScreenName, RouteEntry][];
