import { api, BEEN, WANT_TO_TRY, type EntryChanges, type PlaceList } from '@food/core';
import { t } from '@/lib/i18n';
import { openScreen } from '@/lib/navigation';
import { publish } from '@/lib/outbox';
import { dismissToast, showToast } from '@/stores/toast';

// Saves and removals go through the queue, so they show at once and work offline.

export type NamedList = Pick<PlaceList, 'id' | 'name'>;

/** A venue, or an entry that is only a name. */
export interface Place {
  id: string;
  name: string;
}

export function wantToTry(): NamedList {
  return { id: WANT_TO_TRY, name: t('lists.wantToTry') };
}

/** The two lists that everyone has are named in the diner's language. */
export function listTitle({ id, name }: NamedList): string {
  if (id === WANT_TO_TRY) return t('lists.wantToTry');
  return id === BEEN ? t('lists.been') : name;
}

/** What was taken off lately comes back with its note and its place. Says whether it was accepted. */
export async function putOnList(
  list: NamedList,
  place: Place,
  body: EntryChanges = {},
): Promise<boolean> {
  const input = { params: { id: list.id, venueId: place.id }, body: { restore: true, ...body } };
  const outcome = await publish(api.saveEntry, input, { title: place.name });
  if (outcome.status === 'refused') showToast(outcome.error.message);
  return outcome.status !== 'refused';
}

export async function takeOffList(list: NamedList, place: Place): Promise<void> {
  const message = t('lists.entry.removed', { name: place.name, list: listTitle(list) });
  showToast(message, {
    label: t('common.undo'),
    lasting: true,
    onPress: () => void putOnList(list, place),
  });
  const params = { id: list.id, venueId: place.id };
  const outcome = await publish(api.removeEntry, { params }, { title: place.name });
  if (outcome.status !== 'refused') return;
  dismissToast(message);
  showToast(outcome.error.message);
}

/** `from` is the diner on whose word it is saved. */
export function setWanted(venue: Place, wanted: boolean, from?: string): void {
  const list = wantToTry();
  if (!wanted) return void takeOffList(list, venue);
  dismissToast(t('lists.entry.removed', { name: venue.name, list: list.name }));
  showToast(t('lists.bookmark.saved', { name: venue.name }), {
    label: t('lists.bookmark.more'),
    onPress: () => openScreen('SaveVenue', { id: venue.id }),
  });
  void putOnList(list, venue, { from });
}
