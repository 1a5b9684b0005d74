import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { hasMapEngine } from './engine';
import { streetView } from './streetView';
import type { CanvasProps, MapBase, MapView } from './view';

interface Loaded {
  Canvas: ComponentType<CanvasProps>;
  view: MapView;
}

async function load(base: MapBase, lat: number, lon: number): Promise<Loaded> {
  const [{ Canvas }, viewAt] = await Promise.all([
    import('./Canvas'),
    base === 'street' ? streetView : import('./worldView').then(({ worldView }) => worldView),
  ]);
  return { Canvas, view: viewAt({ lat, lon }) };
}

/** Loads MapLibre, and the world's outlines where there are no streets, when a map is first shown. */
export function useMapScene(
  base: MapBase | null,
  lat: number,
  lon: number,
): (Loaded & CanvasProps) | 'loading' | 'unavailable' {
  const [scene, setScene] = useState<Loaded | 'loading' | 'unavailable'>('loading');
  const onFail = useCallback(() => setScene('unavailable'), []);
  const possible = hasMapEngine();
  useEffect(() => {
    if (!base || !possible) return;
    let current = true;
    // What cannot be fetched leaves the map that is drawn, or else the address alone.
    load(base, lat, lon).then(
      (loaded) => current && setScene(loaded),
      () => current && setScene((drawn) => (drawn === 'loading' ? 'unavailable' : drawn)),
    );
    return () => {
      current = false;
    };
  }, [base, lat, lon, possible]);
  if (!possible) return 'unavailable';
  return typeof scene === 'string' ? scene : { ...scene, onFail };
}
