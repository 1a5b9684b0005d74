import type { LoadScreen, RouteEntry, Routes, ScreenName } from '@/lib/navigation';
import { accountRoutes, type AccountParams } from './account/routes';
import { homeRoutes, type HomeParams } from './home/routes';
import { listsRoutes, type ListsParams } from './lists/routes';
import { moderationRoutes, type ModerationParams } from './moderation/routes';
import { ownersRoutes, type OwnersParams } from './owners/routes';
import { placesRoutes, type PlacesParams } from './places/routes';
import { postsRoutes, type PostsParams } from './posts/routes';
import { profileRoutes, type ProfileParams } from './profile/routes';
import { reviewsRoutes, type ReviewsParams } from './reviews/routes';
import { searchRoutes, type SearchParams } from './search/routes';
import { settingsRoutes, type SettingsParams } from './settings/routes';
import { tablesRoutes, type TablesParams } from './tables/routes';
import { tasteRoutes, type TasteParams } from './taste/routes';
import { trendingRoutes, type TrendingParams } from './trending/routes';
import { venueRoutes, type VenueParams } from './venue/routes';
import { welcomeRoutes, type WelcomeParams } from './welcome/routes';

type AllParams = AccountParams &
  HomeParams &
  ListsParams &
  ModerationParams &
  OwnersParams &
  PlacesParams &
  PostsParams &
  ProfileParams &
  ReviewsParams &
  SearchParams &
  SettingsParams &
  TablesParams &
  TasteParams &
  TrendingParams &
  VenueParams &
  WelcomeParams;

declare module '@/lib/navigation/types' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface ScreenParams extends AllParams {}
}

const routes: Routes<AllParams> = {
  ...accountRoutes,
  ...homeRoutes,
  ...listsRoutes,
  ...moderationRoutes,
  ...ownersRoutes,
  ...placesRoutes,
  ...postsRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...tablesRoutes,
  ...tasteRoutes,
  ...trendingRoutes,
  ...venueRoutes,
  ...welcomeRoutes,
};

function gestureScreen(name: string): LoadScreen {
  return async () => {
    const all = await import('./gestureScreens');
    return { default: all[name as keyof typeof all] };
  };
}

export const screens = Object.entries(routes).map(([name, entry]): [ScreenName, RouteEntry] => [
  name as ScreenName,
  'gestures' in entry ? { ...entry, load: gestureScreen(name) } : entry,
]);
