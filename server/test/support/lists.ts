import { api, WANT_TO_TRY } from '@food/core';
import { allPages } from './community';

export const wantToTry = { id: WANT_TO_TRY };

export const onList = (list, { id }) => ({ params: { id: list.id, venueId: id } });

export function addList(diner, name = 'Porto in May') {
  return diner.call(api.createList, { body: { name } });
}

export function saveTo(diner, list, venue, body = {}) {
  return diner.call(api.saveEntry, { ...onList(list, venue), body });
}

export function entriesOn(diner, { id }, query = {}, limit = 20) {
  return allPages(diner, api.listEntries, { params: { id }, query }, limit);
}
