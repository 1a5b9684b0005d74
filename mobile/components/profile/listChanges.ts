import { api, type Recommendation } from '@food/core';
import { write, type CacheEditor } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { dismissToast, showToast } from '@/stores/toast';

// Changes to one's own recommendations. Each shows at once, and is taken back if it fails.

type Place = Pick<Recommendation['venue'], 'id' | 'name'>;

const isOwn = (handle: string): boolean => handle === useSession.getState().me?.handle;

function changeList(
  cache: CacheEditor,
  change: (items: Recommendation[]) => Recommendation[],
): void {
  cache.updateItems(api.userRecommendations, (items, { params, query = {} }) => {
    if (!isOwn(params.handle)) return items;
    // Under a filter or another order, an entry's number is not its row's.
    const choices = Object.values({ ...query, lat: undefined, lon: undefined });
    if (choices.some((choice) => choice !== undefined)) return change(items);
    return change(items).map((item, index) => ({ ...item, rank: index + 1 }));
  });
}

function changeCount(cache: CacheEditor, step: number): void {
  cache.update(api.getProfile, (shown) =>
    isOwn(shown.handle)
      ? { ...shown, recommendationCount: shown.recommendationCount + step }
      : shown,
  );
}

function without(items: Recommendation[], venue: Place): Recommendation[] {
  return items.filter((item) => item.venue.id !== venue.id);
}

function placed(items: Recommendation[], item: Recommendation, index: number): Recommendation[] {
  const others = without(items, item.venue);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

export function moveEntry(items: Recommendation[], from: number, to: number): void {
  const item = items[from];
  if (!item) return;
  const afterVenueId = without(items, item.venue)[to - 1]?.venue.id ?? null;
  void write(
    api.moveRecommendation,
    { params: { venueId: item.venue.id }, body: { afterVenueId } },
    { optimistic: (_, cache) => changeList(cache, (shown) => placed(shown, item, to)) },
  );
}

/** Removes a venue from the list, with an Undo that brings back its place and its points. */
export async function removeEntry(venue: Place): Promise<void> {
  const input = { params: { venueId: venue.id } };
  let removed: Recommendation | undefined;
  const takeOut = (_: unknown, cache: CacheEditor): void => {
    changeCount(cache, -1);
    changeList(cache, (items) => {
      removed ??= items.find((item) => item.venue.id === venue.id);
      return without(items, venue);
    });
  };
  const putBack = (_: unknown, cache: CacheEditor): void => {
    changeCount(cache, 1);
    changeList(cache, (items) => (removed ? placed(items, removed, removed.rank - 1) : items));
  };
  const message = t('profile.list.removed', { name: venue.name });
  showToast(message, {
    label: t('common.undo'),
    lasting: true,
    onPress: () => void write(api.restoreRecommendation, input, { optimistic: putBack }),
  });
  const { ok } = await write(api.removeRecommendation, input, { optimistic: takeOut });
  if (!ok) dismissToast(message);
}

export function showNote(cache: CacheEditor, venueId: string, note: string): void {
  changeList(cache, (items) =>
    items.map((item) => (item.venue.id === venueId ? { ...item, note } : item)),
  );
}
