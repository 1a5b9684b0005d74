import { setImmediate as breathe } from 'node:timers/promises';
import { fold } from '@food/core';
import { TAB, type TownTable } from './town-table';

export interface NameHit {
  row: number;
  /** The whole name was typed, not only its start. */
  whole: boolean;
  /** It is the town's own name, not a translation or a former one. */
  own: boolean;
}

const ROWS_PER_TURN = 200;
const ONE = '1'.charCodeAt(0);

/** Text that is bytes from the start: a million strings kept meanwhile would swell the heap for good. */
class GrowingText {
  private bytes = Buffer.allocUnsafe(0);
  private length = 0;

  add(text: string): void {
    const needed = this.length + Buffer.byteLength(text);
    if (needed > this.bytes.length) this.bytes = Buffer.concat([this.bytes], needed * 2);
    this.length += this.bytes.write(text, this.length);
  }

  toBuffer(): Buffer {
    // Not from Node's shared pool, where it would keep its dead neighbours alive.
    const exact = Buffer.allocUnsafeSlow(this.length);
    this.bytes.copy(exact);
    return exact;
  }
}

/**
 * One country's folded names, by first letter, as lines of `name <tab> row <tab> own` in buffers,
 * where a prefix is one native search for a newline and the prefix.
 */
export class NameIndex {
  private constructor(private readonly shelves: Map<string, Buffer>) {}

  static async build(table: TownTable, country: string): Promise<NameIndex> {
    const lines = new Map<string, GrowingText>();
    for (const [done, row] of table.largestFirst(country).entries()) {
      if (done % ROWS_PER_TURN === 0) await breathe();
      const keys = [...new Set([...new Set(table.names(row))].map(fold))];
      keys.forEach((key, rank) => {
        if (!key) return;
        const shelf = lines.get(key.charAt(0)) ?? new GrowingText();
        lines.set(key.charAt(0), shelf);
        shelf.add(`\n${key}\t${row}\t${rank === 0 ? 1 : 0}`);
      });
    }
    const shelves = new Map<string, Buffer>();
    for (const [letter, text] of lines) shelves.set(letter, text.toBuffer());
    return new NameIndex(shelves);
  }

  /** The towns named `name`, which is folded, and the largest `completions` that start with it. */
  find(name: string, completions: number): NameHit[] {
    return [...this.scan(`${name}\t`, Infinity), ...this.scan(name, completions)];
  }

  private *scan(start: string, limit: number): Generator<NameHit> {
    const shelf = this.shelves.get(start.charAt(0));
    if (!shelf) return;
    const needle = Buffer.from(`\n${start}`);
    for (let found = 0, at = -1; found < limit; found++) {
      at = shelf.indexOf(needle, at + 1);
      if (at < 0) return;
      const nameEnd = shelf.indexOf(TAB, at);
      const rowEnd = shelf.indexOf(TAB, nameEnd + 1);
      yield {
        row: Number(shelf.toString('latin1', nameEnd + 1, rowEnd)),
        whole: nameEnd <= at + needle.length,
        own: shelf[rowEnd + 1] === ONE,
      };
    }
  }
}
