import type { Position } from '@food/core';

export interface MaybePinned {
  lat?: number | null;
  lon?: number | null;
}

export function pinOf({ lat, lon }: MaybePinned): Position | null {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
}
