import account from './account.json';
import common from './common.json';
import diet from './diet.json';
import filters from './filters.json';
import lists from './lists.json';
import match from './match.json';
import meal from './meal.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import offline from './offline.json';
import owners from './owners.json';
import places from './places.json';
import points from './points.json';
import posts from './posts.json';
import profile from './profile.json';
import reviews from './reviews.json';
import search from './search.json';
import settings from './settings.json';
import taste from './taste.json';
import tables from './tables.json';
import trending from './trending.json';
import venue from './venue.json';
import welcome from './welcome.json';

export const en = {
  account,
  common,
  diet,
  filters,
  lists,
  match,
  meal,
  moderation,
  notifications,
  offline,
  owners,
  places,
  points,
  posts,
  profile,
  reviews,
  search,
  settings,
  taste,
  tables,
  trending,
  venue,
  welcome,
};
