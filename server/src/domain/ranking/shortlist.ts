/** A place in a list: by match descending, then distance, then id. It is also the page cursor. */
export interface Rank {
  percent: number;
  meters: number;
  id: string;
}

function precedes(one: Rank, other: Rank): boolean {
  if (one.percent !== other.percent) return one.percent > other.percent;
  return one.meters === other.meters ? one.id < other.id : one.meters < other.meters;
}

/** The best `size` ranks that come after a cursor, in order. */
export class Shortlist<Entry extends Rank> {
  readonly entries: Entry[] = [];
  /** Nothing below this match can enter any more. */
  floor = 0;
  /** Nor can anything at that match that is further away than this. */
  furthest = Infinity;
  /** Everything above this match was on an earlier page. */
  readonly ceiling: number;
  private readonly size: number;
  private readonly after: Rank | null;

  constructor(size: number, after: Rank | null) {
    this.size = size;
    this.after = after;
    this.ceiling = after?.percent ?? 100;
  }

  /** For a match from `floor` to `ceiling`: false where the distance alone rules it out. */
  mayTake(percent: number, meters: number): boolean {
    if (percent === this.floor && meters > this.furthest) return false;
    return !(percent === this.after?.percent && meters < this.after.meters);
  }

  offer(entry: Entry): void {
    const { entries, after } = this;
    if (after && !precedes(after, entry)) return;
    entries.splice(this.placeOf(entry), 0, entry);
    if (entries.length > this.size) entries.pop();
    const last = entries[this.size - 1];
    if (!last) return;
    this.floor = last.percent;
    this.furthest = last.meters;
  }

  private placeOf(entry: Entry): number {
    let [low, high] = [0, this.entries.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (precedes(this.entries[middle] ?? entry, entry)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
