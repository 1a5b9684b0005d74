import type { StyleSpecification } from '@maplibre/maplibre-react-native';

export type MapBase = 'street' | 'world';

export interface Camera {
  /** Longitude, then latitude. */
  center: [number, number];
  zoom: number;
}

export interface MapView extends Camera {
  base: MapBase;
  style: StyleSpecification;
}

export interface CanvasProps {
  view: MapView;
  /** Without these, the map is a picture. */
  gestures?: { minZoom: number; maxZoom: number; onMove: (camera: Camera) => void };
  onFail: () => void;
}
