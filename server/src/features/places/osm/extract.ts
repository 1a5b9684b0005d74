import type { Position } from '@food/core';
import { TileCutter } from '../map/cut-tiles';
import { layerOf } from '../map/layers';
import type { CutTile } from '../map/tile-writer';
import { BlockFile, type Block } from './blocks';
import { NodePositions } from './node-positions';
import { ElementBlock, type OsmElement, type OsmRelation, type Tags } from './pbf';
import { centreOf, pack, unpack, type Path } from './shapes';
import { StreetCollector } from './streets';
import { VenueCollector, type CityAt } from './venue-entries';

export interface Extract {
  venues: VenueCollector;
  streets: StreetCollector;
  tiles: CutTile[];
}

interface Reading {
  cityAt: CityAt;
  now: Date;
  /** The map objects from which venues were imported before. */
  knownSourceIds: ReadonlySet<string>;
  onProgress: (share: number) => void;
}

/** The share of the time that the first pass usually takes. */
const FIRST_PASS = 0.3;

function streetOf(tags: Tags): string | undefined {
  return tags['addr:housenumber'] && (tags['addr:street'] ?? tags['addr:place']);
}

/** Gathers what the app uses from elements whose shapes are known. */
class Gatherer {
  readonly venues: VenueCollector;
  readonly streets: StreetCollector;
  readonly cutter = new TileCutter();

  constructor({ cityAt, now, knownSourceIds }: Reading) {
    this.venues = new VenueCollector(cityAt, now, knownSourceIds);
    this.streets = new StreetCollector(cityAt);
  }

  wants(element: OsmElement): boolean {
    const { tags } = element;
    return !!tags && (!!layerOf(tags) || !!streetOf(tags) || this.venues.wants(element));
  }

  place(element: OsmElement, locate: () => Position | null): void {
    const { tags = {} } = element;
    if (this.venues.wants(element)) this.venues.add(element, locate());
    const street = streetOf(tags);
    const position = street && locate();
    if (position) this.streets.add(street, tags['addr:housenumber'] ?? '', position);
  }

  draw({ type, id, tags = {} }: OsmElement, outer: Path[], inner: Path[]): void {
    const drawn = layerOf(tags);
    if (!drawn) return;
    const { layer, roadClass, name } = drawn;
    // Ways and relations are numbered apart.
    this.cutter.add({ id: id * 2 + Number(type !== 'way'), layer, roadClass, name, outer, inner });
    if (!name) return;
    const points = outer.flat().filter((point) => point !== null);
    const middle = points[points.length >> 1];
    if (middle) this.streets.add(name, '', { lon: middle[0], lat: middle[1] });
  }
}

/**
 * Nodes and relations are read first, so that each way can then be used and forgotten at once, in
 * whatever order the file has them. Only the nodes' positions and the relations' ways are held.
 */
async function gather(
  file: BlockFile,
  gatherer: Gatherer,
  onProgress: Reading['onProgress'],
): Promise<void> {
  const nodes = new NodePositions();
  const relations: OsmRelation[] = [];
  const withWays: Block[] = [];
  const blocks = await file.dataBlocks();
  let done = 0;
  await file.read(blocks, (content, block) => {
    const { hasWays } = new ElementBlock(content).visit({
      node: (node) => {
        nodes.add(node);
        if (node.tags) gatherer.place(node, () => ({ lat: node.lat, lon: node.lon }));
      },
      relation: (relation) => {
        if (gatherer.wants(relation)) relations.push(relation);
      },
    });
    if (hasWays) withWays.push(block);
    onProgress((++done / blocks.length) * FIRST_PASS);
  });

  const memberWays = new Map<number, Float64Array | null>();
  for (const { members } of relations) {
    for (const { type, ref } of members) if (type === 'way') memberWays.set(ref, null);
  }
  done = 0;
  await file.read(withWays, (content) => {
    new ElementBlock(content).visit({
      way: (way) => {
        if (!way.tags && !memberWays.has(way.id)) return;
        const path = way.points ?? way.refs.map((ref) => nodes.find(ref));
        if (memberWays.has(way.id)) memberWays.set(way.id, pack(path));
        gatherer.place(way, () => centreOf(path));
        gatherer.draw(way, [path], []);
      },
    });
    onProgress(FIRST_PASS + (++done / (withWays.length + 1)) * (1 - FIRST_PASS));
  });

  for (const relation of relations) {
    const [outer, inner, points]: [Path[], Path[], Path] = [[], [], []];
    for (const { type, ref, role } of relation.members) {
      const packed = type === 'way' && memberWays.get(ref);
      if (packed) (role === 'inner' ? inner : outer).push(unpack(packed));
      else if (type === 'node') points.push(nodes.find(ref));
    }
    gatherer.place(relation, () => centreOf([...outer, ...inner, points].flat()));
    gatherer.draw(relation, outer, inner);
  }
}

/** Reads what the app uses of an `.osm.pbf` file. */
export async function readExtract(path: string, reading: Reading): Promise<Extract> {
  const gatherer = new Gatherer(reading);
  const file = await BlockFile.open(path);
  try {
    await gather(file, gatherer, reading.onProgress);
  } finally {
    await file.close();
  }
  const tiles = gatherer.cutter.finish();
  reading.onProgress(1);
  return { venues: gatherer.venues, streets: gatherer.streets, tiles };
}
