import { STREET_ZOOM, type Position, type RoadClass, type StreetLayer } from '@food/core';
import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';
import { apiUrl } from '@/lib/api';
import { MAP_COLORS } from './palette';
import type { MapView } from './view';

/** A few blocks across the card. */
const ZOOM = 15.8;

function from(layer: StreetLayer): { source: string; 'source-layer': string } {
  return { source: 'streets', 'source-layer': layer };
}

function ofClass(roadClass: RoadClass): FilterSpecification {
  return ['==', ['get', 'class'], roadClass];
}

function area(layer: 'green' | 'water' | 'building'): LayerSpecification {
  return { id: layer, type: 'fill', ...from(layer), paint: { 'fill-color': MAP_COLORS[layer] } };
}

function road(roadClass: RoadClass, color: string, width: number): LayerSpecification {
  return {
    id: roadClass,
    type: 'line',
    ...from('road'),
    filter: ofClass(roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

const LAYERS: LayerSpecification[] = [
  { id: 'land', type: 'background', paint: { 'background-color': MAP_COLORS.land } },
  area('green'),
  area('water'),
  {
    id: 'waterline',
    type: 'line',
    ...from('waterline'),
    paint: { 'line-color': MAP_COLORS.water, 'line-width': 6 },
  },
  area('building'),
  road('path', MAP_COLORS.road, 2),
  road('street', MAP_COLORS.road, 7),
  road('main', MAP_COLORS.mainRoad, 10),
  {
    id: 'names',
    type: 'symbol',
    ...from('road'),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 120,
      'text-field': ['get', 'name'],
      'text-font': ['NotoSans'],
      'text-size': 11,
    },
    paint: {
      'text-color': MAP_COLORS.label,
      'text-halo-color': MAP_COLORS.road,
      'text-halo-width': 1.5,
    },
  },
];

/** The streets that the server cut from an imported extract. */
export function streetView({ lat, lon }: Position): MapView {
  const tiles = [apiUrl('/map/tiles/{z}/{x}/{y}')];
  return {
    base: 'street',
    center: [lon, lat],
    zoom: ZOOM,
    style: {
      version: 8,
      glyphs: apiUrl('/map/glyphs/{fontstack}/{range}'),
      sources: { streets: { type: 'vector', tiles, minzoom: STREET_ZOOM, maxzoom: STREET_ZOOM } },
      layers: LAYERS,
    },
  };
}
