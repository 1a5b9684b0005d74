import { api } from '@food/core';

export const about = (diner) => ({ params: { handle: diner.handle } });
export const at = (venue) => ({ params: { venueId: venue.id } });

export function follow(follower, followee) {
  return follower.call(api.follow, about(followee));
}

export function recommend(diner, venue, note = '') {
  return diner.call(api.recommend, { ...at(venue), body: { note } });
}
