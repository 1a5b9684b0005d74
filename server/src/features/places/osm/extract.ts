import type { Position, VenueKind } from '@food/core';
import { layerOf, type MapLayer } from '../map/layers';
import { readPbf, type OsmElement, type Tags } from './pbf';
import { Shapes, type Outline } from './shapes';
import { kindOf } from './venue-tags';

export interface Tagged {
  /** As OpenStreetMap writes it: `n123`, `w123`, `r123`. */
  sourceId: string;
  kind: VenueKind;
  tags: Tags;
  /** Null when every one of its nodes lies outside the extract. */
  position: Position | null;
}

/** A house number, or with an empty `number` a point on the street itself. */
export interface StreetPoint extends Position {
  street: string;
  number: string;
}

export interface Drawable extends MapLayer {
  outline: Outline;
}

export interface Extract {
  venues: Tagged[];
  streetPoints: StreetPoint[];
  drawables: Drawable[];
  shapes: Shapes;
}

/** Reads what the app uses of an extract, in one pass over the file. */
export async function readExtract(
  path: string,
  onProgress: (share: number) => void,
): Promise<Extract> {
  const shapes = new Shapes();
  const venues: { outline: Outline; kind: VenueKind; tags: Tags }[] = [];
  const numbers: { outline: Outline; street: string; number: string }[] = [];
  const drawables: Drawable[] = [];

  function visit(element: OsmElement): void {
    shapes.add(element);
    const { tags } = element;
    if (!tags) return;
    const outline: Outline = element.type === 'way' ? { type: 'way', id: element.id } : element;
    const kind = kindOf(tags);
    if (kind) venues.push({ outline, kind, tags });
    const street = tags['addr:street'] ?? tags['addr:place'];
    const number = tags['addr:housenumber'];
    if (street && number) numbers.push({ outline, street, number });
    const layer = element.type === 'node' ? null : layerOf(tags);
    if (layer) drawables.push({ ...layer, outline });
  }
  await readPbf(path, visit, onProgress);

  const streetPoints: StreetPoint[] = [];
  for (const { outline, street, number } of numbers) {
    const position = shapes.centre(outline);
    if (position) streetPoints.push({ street, number, ...position });
  }
  for (const { layer, name, outline } of drawables) {
    const points = layer === 'road' && name ? shapes.points(outline) : [];
    const middle = points[points.length >> 1];
    if (middle && name)
      streetPoints.push({ street: name, number: '', lon: middle[0], lat: middle[1] });
  }
  return {
    venues: venues.map(({ outline, ...tagged }) => ({
      sourceId: `${outline.type.charAt(0)}${outline.id}`,
      ...tagged,
      position: shapes.centre(outline),
    })),
    streetPoints,
    drawables,
    shapes,
  };
}
