import type { RoadClass, StreetLayer } from '@food/core';
import type { Tags } from '../osm/pbf';

export interface MapLayer {
  layer: StreetLayer;
  roadClass?: RoadClass;
  name?: string;
}

const ROADS: [RoadClass, RegExp][] = [
  ['main', /^(motorway|trunk|primary|secondary)(_link)?$/],
  ['street', /^(tertiary|tertiary_link|residential|unclassified|living_street|pedestrian|road)$/],
  ['path', /^(service|footway|path|steps|cycleway|track)$/],
];
const GREEN = /^(park|garden|grass|forest|wood|meadow|cemetery|recreation_ground)$/;

export const AREA_LAYERS: ReadonlySet<StreetLayer> = new Set(['water', 'green', 'building']);

/** Where the street map draws a way or a relation, if it does. */
export function layerOf(tags: Tags): MapLayer | null {
  const { highway } = tags;
  const roadClass = highway && ROADS.find(([, pattern]) => pattern.test(highway))?.[0];
  if (roadClass) {
    const besideRoad = tags.footway === 'sidewalk' || tags.footway === 'crossing';
    return besideRoad ? null : { layer: 'road', roadClass, name: tags.name };
  }
  if (tags.building && tags.building !== 'no') return { layer: 'building' };
  if (tags.natural === 'water' || tags.waterway === 'riverbank') return { layer: 'water' };
  if (tags.natural === 'coastline' || tags.waterway === 'river') return { layer: 'waterline' };
  const green = [tags.leisure, tags.landuse, tags.natural].some((value) => GREEN.test(value ?? ''));
  return green ? { layer: 'green' } : null;
}
