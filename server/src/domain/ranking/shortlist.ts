/** A place in a list: by score descending, then distance, then id. It is also the page cursor. */
export interface Rank {
  score: number;
  meters: number;
  id: string;
}

export function compareRanks(one: Rank, other: Rank): number {
  const byId = one.id < other.id ? -1 : Number(one.id > other.id);
  return other.score - one.score || one.meters - other.meters || byId;
}

/** The best `size` ranks that come after a cursor, in order. */
export class Shortlist {
  readonly entries: Rank[] = [];
  /** Nothing below this score can enter any more. */
  floor = -Infinity;
  /** Nor can anything at that score that is further away than this. */
  private furthest = Infinity;
  private readonly size: number;
  private readonly after: Rank | null;

  constructor(size: number, after: Rank | null) {
    this.size = size;
    this.after = after;
  }

  /** False where the score alone rules an entry out. */
  mayScore(score: number): boolean {
    return score >= this.floor && (this.after === null || score <= this.after.score);
  }

  /** For a score that may enter: false where the distance rules the entry out. */
  mayTake(score: number, meters: number): boolean {
    if (score === this.floor && meters > this.furthest) return false;
    return !(score === this.after?.score && meters < this.after.meters);
  }

  offer(entry: Rank): void {
    const { entries, after } = this;
    if (after && compareRanks(after, entry) >= 0) return;
    entries.splice(entries.findLastIndex((other) => compareRanks(other, entry) < 0) + 1, 0, entry);
    if (entries.length > this.size) entries.pop();
    const last = entries[this.size - 1];
    if (!last) return;
    this.floor = last.score;
    this.furthest = last.meters;
  }
}
