import Pbf from 'pbf';
import type { Point } from './shapes';

// Field numbers are those of OpenStreetMap's osmformat.proto.

export type Tags = Readonly<Partial<Record<string, string>>>;

interface Element {
  id: number;
  tags?: Tags;
}
export interface OsmNode extends Element {
  type: 'node';
  lat: number;
  lon: number;
}
export interface OsmWay extends Element {
  type: 'way';
  refs: number[];
  /** Where its nodes are, in a file with `LocationsOnWays`. */
  points?: (Point | null)[];
}
export interface OsmRelation extends Element {
  type: 'relation';
  members: { type: string; ref: number; role: string }[];
}
export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** A kind of element without a visitor is skipped undecoded. */
export interface Visitors {
  node?: (node: OsmNode) => void;
  way?: (way: OsmWay) => void;
  relation?: (relation: OsmRelation) => void;
}

export const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const NANODEGREES = 1e9;
const utf8 = new TextDecoder();

/** Turns differences into the values that they lead to, in place. */
function summed(deltas: number[]): number[] {
  for (let at = 1; at < deltas.length; at++) deltas[at] = (deltas[at] ?? 0) + (deltas[at - 1] ?? 0);
  return deltas;
}

/** The elements of one unpacked block. */
export class ElementBlock {
  private readonly strings: (string | Uint8Array)[] = [];
  private readonly groups: Uint8Array[] = [];
  private granularity = 100;
  private latOffset = 0;
  private lonOffset = 0;

  constructor(content: Uint8Array) {
    const pbf = new Pbf(content);
    pbf.readFields((field) => {
      if (field === 1) pbf.readMessage(() => void this.strings.push(pbf.readBytes()), null);
      else if (field === 2) this.groups.push(pbf.readBytes());
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lonOffset = pbf.readVarint(true);
    }, null);
  }

  /** Visits the elements, and says whether the block holds ways. */
  visit({ node, way, relation }: Visitors): { hasWays: boolean } {
    let hasWays = false;
    for (const group of this.groups) {
      const pbf = new Pbf(group);
      pbf.readFields((field) => {
        hasWays ||= field === GROUP.way;
        if (field === GROUP.node && node) node(this.node(pbf));
        else if (field === GROUP.denseNodes && node) this.denseNodes(pbf, node);
        else if (field === GROUP.way && way) way(this.way(pbf));
        else if (field === GROUP.relation && relation) relation(this.relation(pbf));
      }, null);
    }
    return { hasWays };
  }

  private text(index = -1): string {
    const entry = this.strings[index];
    if (entry === undefined) throw new RangeError('A tag names no string of its block.');
    return typeof entry === 'string' ? entry : (this.strings[index] = utf8.decode(entry));
  }

  private lat(units = NaN): number {
    return (this.latOffset + units * this.granularity) / NANODEGREES;
  }

  private lon(units = NaN): number {
    return (this.lonOffset + units * this.granularity) / NANODEGREES;
  }

  /** Reads an element's tags, and leaves its other fields to `readField`. */
  private tags(pbf: Pbf, readField: (field: number) => void): Tags | undefined {
    const keys: number[] = [];
    const values: number[] = [];
    pbf.readMessage((field) => {
      if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else readField(field);
    }, null);
    if (keys.length === 0) return undefined;
    const tags: Record<string, string> = {};
    keys.forEach((key, at) => (tags[this.text(key)] = this.text(values[at])));
    return tags;
  }

  private node(pbf: Pbf): OsmNode {
    const node: OsmNode = { type: 'node', id: 0, lat: NaN, lon: NaN, tags: undefined };
    node.tags = this.tags(pbf, (field) => {
      if (field === 1) node.id = pbf.readSVarint();
      else if (field === 8) node.lat = this.lat(pbf.readSVarint());
      else if (field === 9) node.lon = this.lon(pbf.readSVarint());
    });
    return node;
  }

  private denseNodes(pbf: Pbf, visit: (node: OsmNode) => void): void {
    const [ids, lats, lons, keysAndValues]: [number[], number[], number[], number[]] = [
      [],
      [],
      [],
      [],
    ];
    pbf.readMessage((field) => {
      if (field === 1) pbf.readPackedSVarint(ids);
      else if (field === 8) pbf.readPackedSVarint(lats);
      else if (field === 9) pbf.readPackedSVarint(lons);
      else if (field === 10) pbf.readPackedVarint(keysAndValues);
    }, null);
    [ids, lats, lons].forEach(summed);
    let next = 0;
    ids.forEach((id, at) => {
      let tags: Record<string, string> | undefined;
      // A zero ends each node's tags.
      for (; keysAndValues[next]; next += 2) {
        (tags ??= {})[this.text(keysAndValues[next])] = this.text(keysAndValues[next + 1]);
      }
      next += 1;
      visit({ type: 'node', id, lat: this.lat(lats[at]), lon: this.lon(lons[at]), tags });
    });
  }

  private way(pbf: Pbf): OsmWay {
    const way: OsmWay = { type: 'way', id: 0, refs: [], tags: undefined, points: undefined };
    const lats: number[] = [];
    const lons: number[] = [];
    way.tags = this.tags(pbf, (field) => {
      if (field === 1) way.id = pbf.readVarint(true);
      else if (field === 8) pbf.readPackedSVarint(way.refs);
      else if (field === 9) pbf.readPackedSVarint(lats);
      else if (field === 10) pbf.readPackedSVarint(lons);
    });
    summed(way.refs);
    if (lats.length === 0) return way;
    summed(lons);
    // A node outside the extract is written with an impossible latitude.
    way.points = summed(lats).map((units, at) =>
      Math.abs(this.lat(units)) <= 90 ? [this.lon(lons[at]), this.lat(units)] : null,
    );
    return way;
  }

  private relation(pbf: Pbf): OsmRelation {
    let id = 0;
    const [roles, refs, types]: [number[], number[], number[]] = [[], [], []];
    const tags = this.tags(pbf, (field) => {
      if (field === 1) id = pbf.readVarint(true);
      else if (field === 8) pbf.readPackedVarint(roles);
      else if (field === 9) pbf.readPackedSVarint(refs);
      else if (field === 10) pbf.readPackedVarint(types);
    });
    const members = summed(refs).map((ref, at) => ({
      type: MEMBER_TYPES[types[at] ?? -1] ?? '',
      ref,
      role: this.text(roles[at]),
    }));
    return { type: 'relation', id, tags, members };
  }
}
