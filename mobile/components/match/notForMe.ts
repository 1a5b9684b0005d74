import { api, type VenueRef } from '@food/core';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

type Place = Pick<VenueRef, 'id' | 'name'>;

function showWithUndo(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: t('common.undo'), lasting: true, onPress: () => void undo() });
}

export async function leaveOut({ id, name }: Place): Promise<void> {
  const input = { params: { venueId: id } };
  const { ok } = await write(api.leaveOut, input, {
    optimistic: (_, cache) =>
      cache.updateItems(api.forYou, (venues) => venues.filter((venue) => venue.id !== id)),
  });
  if (ok) showWithUndo(t('taste.leftOut.done', { name }), () => write(api.bringBack, input));
}

export async function bringBack({ id, name }: Place): Promise<void> {
  const input = { params: { venueId: id } };
  const { ok } = await write(api.bringBack, input, {
    optimistic: (_, cache) =>
      cache.updateItems(api.leftOutVenues, (items) => items.filter(({ venue }) => venue.id !== id)),
  });
  if (ok) showWithUndo(t('taste.leftOut.back', { name }), () => write(api.leaveOut, input));
}
