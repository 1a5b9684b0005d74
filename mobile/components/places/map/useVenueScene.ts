import { api, type Position } from '@food/core';
import { useOnline, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMapScene } from './useMapScene';

type Scene = ReturnType<typeof useMapScene>;

/** The streets around a pin where the server has them, and otherwise the world's outlines. */
export function useVenueScene({
  lat,
  lon,
}: Position): Extract<Scene, string> | (Exclude<Scene, string> & { credit: string }) {
  const online = useOnline();
  const coverage = useRead(api.mapCoverage, { query: { lat, lon } });
  const streets = online && !coverage.error && coverage.data?.streets;
  const scene = useMapScene(streets === undefined ? null : streets ? 'street' : 'world', lat, lon);
  if (typeof scene === 'string') return scene;
  const { base } = scene.view;
  const madeUp = base === 'street' && coverage.data?.madeUp;
  return { ...scene, credit: t(madeUp ? 'venue.pin.madeUp' : `places.map.${base}Credit`) };
}
