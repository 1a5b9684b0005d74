import { api, WANT_TO_TRY } from '@food/core';
import type { Place, Stage } from './stage';

const NOTES = ['Book ahead for Friday.', 'Ask for it hot.', ''];

/** The printed diner wants to try a few places that they have not been to, and plans an occasion. */
export async function keepLists({ cast }: Stage, places: Place[], cityId: string): Promise<void> {
  const { diner } = cast;
  const nearby = places.filter((place) => place.cityId === cityId && !place.owned);
  const query = { type: 'venue', cityId, newToMe: true, limit: NOTES.length } as const;
  const { items } = await diner.call(api.search, { query });
  for (const [at, { id }] of items.entries()) {
    const body = { note: NOTES[at] };
    await diner.call(api.saveEntry, { params: { id: WANT_TO_TRY, venueId: id }, body });
  }
  const list = await diner.call(api.createList, { body: { name: 'Birthday dinners' } });
  for (const { id } of nearby.slice(0, 3)) {
    await diner.call(api.saveEntry, { params: { id: list.id, venueId: id } });
  }
}
