import { api, dishCard, venueCard, WANT_TO_TRY, z } from '@food/core';
import { fetchRead } from '@/lib/api';
import { seenLately } from '@/lib/api/preview';
import { t } from '@/lib/i18n';
import { takeOffList, wantToTry } from '@/lib/lists';
import { ACTIONS } from '@/lib/outbox/actions';
import { isOnList } from '@/lib/outbox/listChanges';
import type { About, QueuedItem } from '@/lib/outbox/schema';
import { useUnsent } from '@/lib/outbox/store';
import { showToast } from '@/stores/toast';

const VISITS: string[] = ['rating', 'review', 'post', 'meal'];

const bookmarked = venueCard.pick({ id: true, name: true, wanted: true });
const servedAt = z.object({ id: z.string(), venue: dishCard.shape.venue.pick({ id: true }) });

function venueIdOf({ action, about, input: { params, body } }: QueuedItem): string | undefined {
  const named = about?.venueId ?? (body as About | undefined)?.venueId;
  const id = params?.id;
  if (named || typeof id !== 'string') return named;
  const ofDish = ACTIONS[action].route.path.startsWith('/dishes/');
  return ofDish ? seenLately(servedAt, { id })?.venue.id : id;
}

async function offer(id: string, accountId: string): Promise<boolean> {
  const venue =
    seenLately(bookmarked, { id }) ??
    (await fetchRead(api.getVenue, { params: { id } }).catch(() => undefined));
  const stillHere = useUnsent.getState().accountId === accountId;
  if (!venue || !stillHere || !isOnList(WANT_TO_TRY, venue.id, venue.wanted)) return false;
  showToast(t('lists.bookmark.offer', { name: venue.name }), {
    label: t('lists.bookmark.takeOff'),
    lasting: true,
    onPress: () => void takeOffList(wantToTry(), venue),
  });
  return true;
}

/** Offers to take a place off Want to try when the diner publishes a visit. Gives the function that stops. */
export function offerAfterVisits(): () => void {
  // Several ratings in a row are one visit.
  const offered = new Set<string>();
  return useUnsent.subscribe(({ accountId, queue }, before) => {
    if (accountId !== before.accountId) return offered.clear();
    const item = queue.length > before.queue.length ? queue.at(-1) : undefined;
    const venueId = item && VISITS.includes(ACTIONS[item.action].kind) && venueIdOf(item);
    if (!venueId || !accountId || offered.has(venueId)) return;
    void offer(venueId, accountId).then((shown) => shown && offered.add(venueId));
  });
}
