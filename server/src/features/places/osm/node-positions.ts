import type { OsmNode } from './pbf';
import type { Point } from './shapes';

const IDS_PER_PAGE = 2 ** 20;
const UNITS_PER_DEGREE = 1e7;
/** A node is its id within the page, its longitude and its latitude. */
const WIDTH = 3;
/** 48 MB. Memory that is asked for in smaller pieces is not handed back to the system once freed. */
const SLAB_LENGTH = WIDTH * 2 ** 22;

/** The nodes whose ids share their leading digits. */
class Page {
  private values: Int32Array = new Int32Array(16 * WIDTH);
  length = 0;
  private sorted = true;
  private latest = 0;

  add(id: number, lon: number, lat: number): void {
    if (this.length === this.values.length) {
      const grown = new Int32Array(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    if (this.length > 0 && id < this.at(this.length - WIDTH)) this.sorted = false;
    this.values[this.length++] = id;
    this.values[this.length++] = Math.round(lon * UNITS_PER_DEGREE);
    this.values[this.length++] = Math.round(lat * UNITS_PER_DEGREE);
  }

  /** Moves its nodes into `room`, which is exactly as long. */
  moveTo(room: Int32Array): void {
    room.set(this.values.subarray(0, this.length));
    this.values = room;
  }

  find(id: number): Point | null {
    if (!this.sorted) this.sort();
    // A way's nodes have ids close together, and a node is no further on than its id is higher.
    const step = id - this.at(this.latest * WIDTH);
    let middle = Math.max(0, Math.min(this.latest + step, this.length / WIDTH - 1));
    let [low, high] = [Math.min(this.latest, middle), Math.max(this.latest, middle)];
    for (; low <= high; middle = (low + high) >>> 1) {
      const start = middle * WIDTH;
      if (this.at(start) < id) low = middle + 1;
      else if (this.at(start) > id) high = middle - 1;
      else {
        this.latest = middle;
        return [this.at(start + 1) / UNITS_PER_DEGREE, this.at(start + 2) / UNITS_PER_DEGREE];
      }
    }
    return null;
  }

  private at(index: number): number {
    return this.values[index] ?? 0;
  }

  /** Extracts are nearly always sorted, but need not be. */
  private sort(): void {
    const starts = Uint32Array.from({ length: this.length / WIDTH }, (_, node) => node * WIDTH);
    starts.sort((one, other) => this.at(one) - this.at(other));
    const values = new Int32Array(this.length);
    starts.forEach((start, node) =>
      values.set(this.values.subarray(start, start + WIDTH), node * WIDTH),
    );
    this.values = values;
    this.sorted = true;
  }
}

/** Where each node of an extract is, in twelve bytes a node outside the garbage-collected heap. */
export class NodePositions {
  private readonly pages = new Map<number, Page>();
  private newest?: Page;
  private room = new Int32Array();

  add({ id, lon, lat }: OsmNode): void {
    const number = Math.floor(id / IDS_PER_PAGE);
    let page = this.pages.get(number);
    if (!page) {
      // In a sorted extract, the page before is now complete.
      if (this.newest) this.shelve(this.newest);
      this.pages.set(number, (page = this.newest = new Page()));
    }
    page.add(id - number * IDS_PER_PAGE, lon, lat);
  }

  /** Null for a node outside the extract. */
  find(id: number): Point | null {
    const number = Math.floor(id / IDS_PER_PAGE);
    return this.pages.get(number)?.find(id - number * IDS_PER_PAGE) ?? null;
  }

  private shelve(page: Page): void {
    if (page.length > this.room.length)
      this.room = new Int32Array(Math.max(SLAB_LENGTH, page.length));
    page.moveTo(this.room.subarray(0, page.length));
    this.room = this.room.subarray(page.length);
  }
}
