import { setImmediate as breathe } from 'node:timers/promises';
import { fold } from '@food/core';
import { append } from '../collections';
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

/**
 * One country's folded names, by first letter, as lines of `name <tab> row <tab> own` in buffers,
 * where a prefix is one native search for a newline and the prefix.
 */
export class NameIndex {
  private constructor(private readonly shelves: Map<string, Buffer>) {}

  static async build(table: TownTable, country: string): Promise<NameIndex> {
    const lines = new Map<string, string[]>();
    for (const [done, row] of table.largestFirst(country).entries()) {
      if (done % ROWS_PER_TURN === 0) await breathe();
      const keys = [...new Set([...new Set(table.names(row))].map(fold))];
      keys.forEach((key, rank) => {
        if (key) append(lines, key.charAt(0), `${key}\t${row}\t${rank === 0 ? 1 : 0}`);
      });
    }
    const shelves = new Map<string, Buffer>();
    for (const [letter, group] of lines) shelves.set(letter, Buffer.from(`\n${group.join('\n')}`));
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
