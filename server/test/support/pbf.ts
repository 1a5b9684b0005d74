import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { MEMBER_TYPES, type OsmElement, type Tags } from '../../src/features/places/osm/pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.

const ELEMENTS_PER_BLOCK = 8000;

type Of<Type> = Extract<OsmElement, { type: Type }>;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

/** A way to pack a block: its field in a blob, and the packed bytes. */
type Packing = (data: Uint8Array) => [field: number, packed: Uint8Array];

const zlib: Packing = (data) => [3, deflateSync(data)];

function framed(type: string, data: Uint8Array, pack: Packing): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(...pack(data));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: number[]): number[] =>
  values.map((value, i) => value - (values[i - 1] ?? 0));

function block(elements: OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const intern = (text = ''): number => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) ?? 0;
  };
  const tagged = (pbf: Pbf, id: number, tags: Tags = {}): void => {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(intern));
    pbf.writePackedVarint(3, Object.values(tags).map(intern));
  };
  const dense = (nodes: Of<'node'>[]): Uint8Array =>
    message((pbf) => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
      pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
      pbf.writePackedVarint(
        10,
        nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(intern), 0]),
      );
    });
  const way = ({ id, tags, refs, points = [] }: Of<'way'>): Uint8Array =>
    message((pbf) => {
      tagged(pbf, id, tags);
      pbf.writePackedSVarint(8, deltas(refs));
      const units = (axis: 0 | 1): number[] =>
        deltas(points.map((point) => (point ? Math.round(point[axis] * 1e7) : 2 ** 31 - 1)));
      pbf.writePackedSVarint(9, units(1));
      pbf.writePackedSVarint(10, units(0));
    });
  const relation = ({ id, tags, members }: Of<'relation'>): Uint8Array =>
    message((pbf) => {
      tagged(pbf, id, tags);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => intern(role)),
      );
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    });
  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, dense(nodes));
    for (const element of elements) {
      if (element.type === 'way') pbf.writeBytesField(3, way(element));
      if (element.type === 'relation') pbf.writeBytesField(4, relation(element));
    }
  });
  const table = message((pbf) => {
    for (const text of strings.keys()) pbf.writeStringField(1, text);
  });
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

/** The bytes of an `.osm.pbf` file that holds these elements. */
export function encodePbf(
  elements: OsmElement[],
  features = ['OsmSchema-V0.6', 'DenseNodes'],
  pack = zlib,
): Buffer {
  const header = message((pbf) => {
    for (const feature of features) pbf.writeStringField(4, feature);
  });
  const blocks = [framed('OSMHeader', header, pack)];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    blocks.push(framed('OSMData', block(elements.slice(start, start + ELEMENTS_PER_BLOCK)), pack));
  }
  return Buffer.concat(blocks);
}
