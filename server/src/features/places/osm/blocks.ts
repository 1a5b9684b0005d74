import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { decompress as unzstd } from 'fzstd';
import { decompressBlock as unlz4 } from 'lz4js';
import Pbf from 'pbf';

// Field numbers and limits are those of OpenStreetMap's fileformat.proto.

/** The file cannot be imported; the message tells the operator why. */
export class ExtractError extends Error {}

/** Where a block's packed bytes lie in the file. */
export interface Block {
  type: string;
  start: number;
  size: number;
}

const SIGNATURE = 'OSMHeader';
const SIGNATURE_WINDOW = 32;
const MAX_HEADER_BYTES = 2 ** 16;
const MAX_BLOCK_BYTES = 2 ** 25;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', 'LocationsOnWays'];
const BLOB = { raw: 1, rawSize: 2, zlib: 3, lzma: 4, bzip2: 5, lz4: 6, zstd: 7 };

const unzlib = promisify(inflate);

/** An `.osm.pbf` file as a row of blocks, each packed on its own. */
export class BlockFile {
  private constructor(
    private readonly file: FileHandle,
    private readonly path: string,
  ) {}

  static async open(path: string): Promise<BlockFile> {
    const file = await open(path).catch(() => {
      throw new ExtractError(`Cannot open ${path}. Check the path and its permissions.`);
    });
    return new BlockFile(file, path);
  }

  close(): Promise<void> {
    return this.file.close();
  }

  /** The blocks of data. A file that is cut short or of another kind is refused here, at once. */
  async dataBlocks(): Promise<Block[]> {
    const stats = await this.file.stat();
    const start = await this.bytes(0, stats.isFile() ? Math.min(stats.size, SIGNATURE_WINDOW) : 0);
    if (!start.includes(SIGNATURE)) {
      throw new ExtractError(
        `${this.path} is not an OpenStreetMap extract in the .osm.pbf format.`,
      );
    }
    const blocks: Block[] = [];
    let end = 0;
    while (end < stats.size) {
      const block = await this.guarded(() => this.blockAt(end));
      end = block.start + block.size;
      if (end > stats.size) throw this.damaged();
      if (block.type === SIGNATURE) await this.guarded(() => this.checkHeader(block));
      if (block.type === 'OSMData') blocks.push(block);
    }
    if (blocks.length === 0) {
      throw new ExtractError(`${this.path} is cut short: it ends after its header.`);
    }
    return blocks;
  }

  /** Hands each block's content to `visit`, while another thread unpacks the next. */
  async read(blocks: Block[], visit: (content: Uint8Array, block: Block) => void): Promise<void> {
    let next: Promise<Uint8Array> | undefined;
    const unpacking = (block: Block): Promise<Uint8Array> => this.guarded(() => this.unpack(block));
    for (const [index, block] of blocks.entries()) {
      const current = next ?? unpacking(block);
      const following = blocks[index + 1];
      next = following && unpacking(following);
      // Its failure is thrown when its turn comes.
      next?.catch(() => undefined);
      const content = await current;
      await this.guarded(() => visit(content, block));
    }
  }

  private damaged(cause?: unknown): ExtractError {
    return new ExtractError(`${this.path} is cut short or damaged. Download it again.`, { cause });
  }

  private async guarded<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      throw error instanceof ExtractError ? error : this.damaged(error);
    }
  }

  private async bytes(start: number, size: number, limit = MAX_BLOCK_BYTES): Promise<Buffer> {
    if (size > limit) throw this.damaged();
    const buffer = Buffer.allocUnsafe(size);
    if (size > 0 && (await this.file.read(buffer, 0, size, start)).bytesRead < size) {
      throw this.damaged();
    }
    return buffer;
  }

  private async blockAt(start: number): Promise<Block> {
    const length = (await this.bytes(start, 4)).readUInt32BE();
    const pbf = new Pbf(await this.bytes(start + 4, length, MAX_HEADER_BYTES));
    const block = { type: '', start: start + 4 + length, size: 0 };
    pbf.readFields((field) => {
      if (field === 1) block.type = pbf.readString();
      if (field === 3) block.size = pbf.readVarint();
    }, null);
    if (!block.type) throw this.damaged();
    return block;
  }

  private async unpack({ start, size }: Block): Promise<Uint8Array> {
    const pbf = new Pbf(await this.bytes(start, size));
    const blob = { size: 0, packing: 0, packed: new Uint8Array() as Uint8Array };
    pbf.readFields((field) => {
      if (field === BLOB.rawSize) blob.size = pbf.readVarint();
      else Object.assign(blob, { packing: field, packed: pbf.readBytes() });
    }, null);
    const { packing, packed } = blob;
    if (blob.size > MAX_BLOCK_BYTES) throw this.damaged();
    if (packing === BLOB.raw) return packed;
    if (packing === BLOB.zlib) {
      return unzlib(packed, { chunkSize: blob.size + 1024, maxOutputLength: MAX_BLOCK_BYTES });
    }
    if (packing === BLOB.zstd) return unzstd(packed, new Uint8Array(blob.size));
    if (packing === BLOB.lz4) {
      const content = new Uint8Array(blob.size);
      if (unlz4(packed, content, 0, packed.length, 0) === content.length) return content;
    }
    if (packing !== BLOB.lzma && packing !== BLOB.bzip2) throw this.damaged();
    throw new ExtractError(
      `${this.path} is packed with ${packing === BLOB.lzma ? 'lzma' : 'bzip2'}. Write it again with zlib, zstd or lz4.`,
    );
  }

  private async checkHeader(block: Block): Promise<void> {
    const pbf = new Pbf(await this.unpack(block));
    const required: string[] = [];
    pbf.readFields((field) => {
      if (field === 4) required.push(pbf.readString());
    }, null);
    const unknown = required.filter((name) => !KNOWN_FEATURES.includes(name));
    if (unknown.length > 0) {
      throw new ExtractError(
        `${this.path} needs ${unknown.join(', ')}. Use a plain, current extract.`,
      );
    }
  }
}
