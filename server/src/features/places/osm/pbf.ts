import { open } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Readonly<Partial<Record<string, string>>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

interface Header {
  type?: undefined;
  required_features: string[];
}

/** The file cannot be imported; the message tells the operator why. */
class ExtractError extends Error {}

const SIGNATURE = 'OSMHeader';
const SIGNATURE_WINDOW = 32;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** The parser throws from inside the stream's callback, where no caller could catch it. */
class GuardedParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

/** Streams an `.osm.pbf` file's elements to `visit`, and the share read to `onProgress`. */
export async function readPbf(
  path: string,
  visit: (element: OsmElement) => void,
  onProgress: (share: number) => void,
): Promise<void> {
  const file = await open(path).catch(() => {
    throw new ExtractError(`Cannot open ${path}. Check the path and its permissions.`);
  });
  try {
    const stats = await file.stat();
    const start = Buffer.alloc(SIGNATURE_WINDOW);
    if (stats.isFile()) await file.read(start, 0, start.length, 0);
    if (!start.includes(SIGNATURE)) {
      throw new ExtractError(`${path} is not an OpenStreetMap extract in the .osm.pbf format.`);
    }
    const bytes = file.createReadStream({ start: 0, autoClose: false });
    let count = 0;
    for await (const block of blocksOf(bytes, path)) {
      for (const item of block) {
        if (item.type) visit(item);
        else checkHeader(item, path);
      }
      count += block.length;
      onProgress(bytes.bytesRead / stats.size);
    }
    if (count <= 1) throw new ExtractError(`${path} is cut short: it ends after its header.`);
  } finally {
    await file.close();
  }
}

async function* blocksOf(
  bytes: NodeJS.ReadableStream,
  path: string,
): AsyncGenerator<(OsmElement | Header)[]> {
  try {
    // A failure of either stream ends the parser with it, and so reaches the loop.
    yield* pipeline(bytes, new GuardedParser(), () => undefined);
  } catch (cause) {
    throw new ExtractError(`${path} is cut short or damaged. Download it again.`, { cause });
  }
}

function checkHeader(header: Header, path: string): void {
  const unknown = header.required_features.filter((name) => !KNOWN_FEATURES.includes(name));
  if (unknown.length > 0) {
    throw new ExtractError(`${path} needs ${unknown.join(', ')}. Use a plain, current extract.`);
  }
}
