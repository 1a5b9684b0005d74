import type { Position } from '@food/core';
import { TileCutter } from '../../../server/src/features/places/map/cut-tiles';
import type { MapLayer } from '../../../server/src/features/places/map/layers';
import type { Point } from '../../../server/src/features/places/osm/shapes';
import type { Db } from '../../../server/src/platform/db/database';
import { streetTiles } from '../../../server/src/platform/db/schema';

// A made-up quarter: a bent grid of streets, numbered from its south-west corner.

const CORNER = { lat: 38.7124, lon: -9.1618 };
const BLOCK = { lat: 0.0012, lon: 0.0018 };
const [ROWS, COLUMNS] = [28, 23];

const KINDS = ['Rua', 'Travessa', 'Calçada', 'Avenida', 'Alameda', 'Estrada', 'Beco'];
// prettier-ignore
const NAMES = [
  'do Faz de Conta', 'da Fantasia', 'do Exemplo', 'da Invenção', 'do Sonho', 'da Fábula',
  'do Talvez', 'de Nenhures',
];

function streetName(number: number): string {
  return `${KINDS[number % KINDS.length]} ${NAMES[number % NAMES.length]}`;
}

function pointAt(row: number, column: number): Point {
  return [
    CORNER.lon + (column + 0.3 * Math.sin(row / 2)) * BLOCK.lon,
    CORNER.lat + (row + 0.25 * Math.sin(column / 1.7)) * BLOCK.lat,
  ];
}

/** The door nearest to a position, with its address. */
export function doorNear({ lat, lon }: Position): Position & { address: string } {
  const row = Math.round((lat - CORNER.lat) / BLOCK.lat);
  const column = (lon - CORNER.lon) / BLOCK.lon;
  const [doorLon, doorLat] = pointAt(row + 0.14, column);
  return { lat: doorLat, lon: doorLon, address: `${streetName(row)} ${Math.round(column * 8)}` };
}

/** Draws the quarter's map, where no real one has been imported. */
export async function drawStreets(db: Db): Promise<void> {
  const cutter = new TileCutter();
  let id = 0;
  const draw = (layer: MapLayer, path: Point[]): void =>
    cutter.add({ ...layer, id: ++id, outer: [path], inner: [] });
  const road = (number: number, blocks: number, at: (along: number) => Point): void =>
    draw(
      { layer: 'road', roadClass: number % 7 === 3 ? 'main' : 'street', name: streetName(number) },
      Array.from({ length: blocks * 2 + 1 }, (_, step) => at(step / 2)),
    );
  const plot = (layer: MapLayer, south: number, west: number, high: number, wide: number): void => {
    const [north, east] = [south + high, west + wide];
    const corner = pointAt(south, west);
    draw(layer, [corner, pointAt(north, west), pointAt(north, east), pointAt(south, east), corner]);
  };

  for (let row = 0; row <= ROWS; row++) road(row, COLUMNS, (along) => pointAt(row, along));
  for (let column = 0; column <= COLUMNS; column++) {
    road(ROWS + 1 + column, ROWS, (along) => pointAt(along, column));
  }
  for (let row = 0; row < ROWS; row++) {
    for (let column = 0; column < COLUMNS; column++) {
      if ((row * 5 + column * 3) % 13 === 0) {
        plot({ layer: 'green' }, row + 0.1, column + 0.08, 0.8, 0.84);
        continue;
      }
      for (const south of [0.1, 0.53]) {
        for (const west of [0.08, 0.52])
          plot({ layer: 'building' }, row + south, column + west, 0.37, 0.4);
      }
    }
  }
  const tiles = cutter.finish().map((tile) => ({ ...tile, sample: true }));
  await db.insert(streetTiles).values(tiles).onConflictDoNothing();
}
