import type { Feature } from '../http/feature';
import { accountFeature } from './account';
import { artFeature } from './art';
import { authFeature } from './auth';
import { backupFeature } from './backup';
import { dietFeature } from './diet';
import { discoveryFeature } from './discovery';
import { guideFeature } from './guide';
import { upgradeFeature } from './upgrade';
import { verifyFeature } from './verify';
import { mealsFeature } from './meals';
import { listsFeature } from './lists';
import { guidesFeature } from './guides';
import { listFilesFeature } from './list-files';
import { mediaFeature } from './media';
import { menusFeature } from './menus';
import { moderationFeature } from './moderation';
import { notificationsFeature } from './notifications';
import { ownersFeature } from './owners';
import { placesFeature } from './places';
import { pointsFeature } from './points';
import { postsFeature } from './posts';
import { profilesFeature } from './profiles';
import { recommendationsFeature } from './recommendations';
import { reviewsFeature } from './reviews';
import { sampleFeature } from './sample';
import { searchFeature } from './search';
import { tasteFeature } from './taste';
import { tablesFeature } from './tables';
import { trendingFeature } from './trending';

export const features: Feature[] = [
  // First, since the others read what it upgrades.
  upgradeFeature,
  accountFeature,
  artFeature,
  authFeature,
  backupFeature,
  discoveryFeature,
  dietFeature,
  guideFeature,
  verifyFeature,
  mealsFeature,
  listsFeature,
  guidesFeature,
  listFilesFeature,
  mediaFeature,
  menusFeature,
  moderationFeature,
  notificationsFeature,
  ownersFeature,
  placesFeature,
  pointsFeature,
  postsFeature,
  profilesFeature,
  recommendationsFeature,
  reviewsFeature,
  sampleFeature,
  searchFeature,
  tasteFeature,
  tablesFeature,
  trendingFeature,
];
