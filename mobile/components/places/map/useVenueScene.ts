import { api, type Position } from '@food/core';
import { useOnline, useRead } from '@/lib/api';
import { useMapScene } from './useMapScene';

/** The streets around a pin where the server has them, and otherwise the world's outlines. */
export function useVenueScene({ lat, lon }: Position): ReturnType<typeof useMapScene> {
  const online = useOnline();
  const coverage = useRead(api.mapCoverage, { query: { lat, lon } });
  const streets = online && !coverage.error && coverage.data?.streets;
  return useMapScene(streets === undefined ? null : streets ? 'street' : 'world', lat, lon);
}
