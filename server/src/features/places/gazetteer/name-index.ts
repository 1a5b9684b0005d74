import { readFile } from 'node:fs/promises';
import { townFile, type Contents } from './files';

export interface NameHit {
  row: number;
  /** The whole name was typed, not only its start. */
  whole: boolean;
  /** Which of the town's names it is: 0 for its own, more for a translation or a former one. */
  rank: number;
}

const TAB = 9;

function* scan(names: Buffer, start: Buffer, limit: number): Generator<NameHit> {
  for (let found = 0, at = -1; found < limit; found++) {
    at = names.indexOf(start, at + 1);
    if (at < 0) return;
    const nameEnd = names.indexOf(TAB, at);
    const rowEnd = names.indexOf(TAB, nameEnd + 1);
    yield {
      row: Number(names.toString('latin1', nameEnd + 1, rowEnd)),
      whole: nameEnd <= at + start.length,
      rank: Number(names.toString('latin1', rowEnd + 1, names.indexOf(TAB, rowEnd + 1))),
    };
  }
}

/** The towns' folded names, a line each, so that a prefix is one native search of bytes. */
export class NameIndex {
  constructor(
    private readonly names: Buffer,
    private readonly ranges: Contents['nameRanges'],
  ) {}

  static async load(ranges: Contents['nameRanges']): Promise<NameIndex> {
    return new NameIndex(await readFile(townFile('names')), ranges);
  }

  /** The towns named `name`, which is folded, and each country's largest that start with it. */
  *find(name: string, completions: number, country?: string): Generator<NameHit> {
    const [letter = ''] = name;
    const [whole, start] = [Buffer.from(`\n${name}\t`), Buffer.from(`\n${name}`)];
    for (const code of country ? [country] : Object.keys(this.ranges)) {
      const range = this.ranges[code]?.[letter];
      if (!range) continue;
      const names = this.names.subarray(...range);
      yield* scan(names, whole, Infinity);
      yield* scan(names, start, completions);
    }
  }

  /** A country's towns with a folded name that passes `test`. */
  *filter(country: string, test: (name: string) => boolean): Generator<NameHit> {
    for (const range of Object.values(this.ranges[country] ?? {})) {
      for (const line of this.names.toString('utf8', ...range).split('\n')) {
        if (!line || !test(line.slice(0, line.indexOf('\t')))) continue;
        const [, row, rank] = line.split('\t');
        yield { row: Number(row), whole: true, rank: Number(rank) };
      }
    }
  }
}
