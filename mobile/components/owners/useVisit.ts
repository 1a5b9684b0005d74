import { api, type VenueDetail } from '@food/core';
import { useEffect } from 'react';
import { call } from '@/lib/api/client';

/**
 * Counts a view once the venue is on screen. It changes nothing that the diner sees, so it skips
 * the write path, which would make every read stale. A view that fails is not worth a word.
 */
export function useVisit(venue: VenueDetail | undefined): void {
  const id = venue && !venue.ownedByMe ? venue.id : null;
  useEffect(() => {
    if (id) call(api.recordView, { params: { id } }).catch(() => undefined);
  }, [id]);
}
