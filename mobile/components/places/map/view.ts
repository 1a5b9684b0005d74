import type { StyleSpecification } from '@maplibre/maplibre-react-native';

export type MapBase = 'street' | 'world';

export interface MapView {
  base: MapBase;
  style: StyleSpecification;
  /** Longitude, then latitude. */
  center: [number, number];
  zoom: number;
}

export interface CanvasProps {
  view: MapView;
  onFail: () => void;
}
