import {
  closeness,
  DIMENSIONS,
  fitsMood,
  MAX_DISTANCE,
  MIN_TAGS,
  NOTHING_SAID,
  type DietFacts,
  type Mood,
  type Tags,
} from '@food/core';
import { searchText } from '../name-index/terms';
import { ratingScore } from './rating-score';

export interface IndexedDish extends Tags {
  id: string;
  name: string;
  dietFacts: DietFacts;
}

/** A dish as it is read from the database. */
export interface DishRecord extends Omit<IndexedDish, 'dietFacts'> {
  tagSums: number[];
  starCounts: number[];
  /** Null where nobody has said anything of its diet. */
  dietFacts: DietFacts | null;
}

/** Below every match: the score of a dish with too few tags. */
export const NO_MATCH = -1;

const TAG_COUNT = DIMENSIONS.length;
const RATING = TAG_COUNT + 1;
const STRIDE = RATING + 1;

const NEWLINE = 0x0a;
const BLOCK_LENGTH = 16_384;
let block = new Int32Array(0);
let used = 0;

/**
 * Menus that load together lie together in one block, which a scan reads several times as fast as
 * scattered arrays. A block is collected with its last menu.
 */
function store(numbers: number[]): [block: Int32Array, start: number] {
  if (used + numbers.length > block.length) {
    block = new Int32Array(Math.max(BLOCK_LENGTH, numbers.length));
    used = 0;
  }
  block.set(numbers, used);
  used += numbers.length;
  return [block, used - numbers.length];
}

function packed(lines: string[]): Buffer {
  return Buffer.from(lines.join('\n'));
}

function lineOf(lines: Buffer, at: number): string {
  let start = 0;
  for (let line = 0; line < at; line += 1) start = lines.indexOf(NEWLINE, start) + 1;
  const end = lines.indexOf(NEWLINE, start);
  return lines.toString('utf8', start, end < 0 ? undefined : end);
}

/**
 * A venue's dishes, by number. A metro has 240,000, which as objects would take twice the memory.
 * So what every scan reads is numbers in a row, and the rest is JSON, parsed for the few that place.
 */
export class Menu {
  readonly size: number;
  /** The dishes with enough tags for a match come first. */
  readonly tastedCount: number;
  readonly hasDietFacts: boolean;
  private readonly numbers: Int32Array;
  private readonly start: number;
  /** A line for each dish. As bytes they lie outside the heap, away from what a scan reads. */
  private readonly searchTexts: Buffer;
  private readonly details: Buffer;

  constructor(records: DishRecord[]) {
    const tasted = records.filter(({ tagCount }) => tagCount >= MIN_TAGS);
    const dishes = [...tasted, ...records.filter(({ tagCount }) => tagCount < MIN_TAGS)];
    this.size = dishes.length;
    this.tastedCount = tasted.length;
    this.searchTexts = packed(dishes.map(({ name }) => searchText(name)));
    this.hasDietFacts = dishes.some(({ dietFacts }) => dietFacts !== null);
    [this.numbers, this.start] = store(
      dishes.flatMap((dish) => [...dish.tagSums, dish.tagCount, ratingScore(dish.starCounts)]),
    );
    this.details = packed(
      dishes.map(({ id, name, dietFacts }) => JSON.stringify([id, name, dietFacts])),
    );
  }

  /** The match of one dish with six taste values. */
  percent(at: number, values: readonly number[]): number {
    if (at >= this.tastedCount) return NO_MATCH;
    return closeness(values, this.numbers, this.tagCount(at), this.row(at));
  }

  /** True where the first dimensions already keep a tasted dish's match below `floor`. */
  staysBelow(at: number, values: readonly number[], floor: number): boolean {
    const row = this.row(at);
    const count = this.tagCount(at);
    let allowed = ((101 - floor) * MAX_DISTANCE * count) / 100;
    for (let dimension = 0; dimension < TAG_COUNT && allowed >= 0; dimension += 1) {
      allowed -= Math.abs((values[dimension] ?? 0) * count - (this.numbers[row + dimension] ?? 0));
    }
    return allowed < 0;
  }

  rating(at: number): number {
    return this.numbers[this.row(at) + RATING] ?? 0;
  }

  fitsMood(at: number, mood: Mood): boolean {
    return at < this.tastedCount && fitsMood(mood, this.numbers, this.tagCount(at), this.row(at));
  }

  /** The `searchText` of one dish, or of them all. */
  words(at?: number): string {
    return at === undefined ? this.searchTexts.toString() : lineOf(this.searchTexts, at);
  }

  dish(at: number): IndexedDish {
    const line = lineOf(this.details, at);
    const [id, name, dietFacts] = JSON.parse(line) as [string, string, DietFacts | null];
    return { id, name, dietFacts: dietFacts ?? NOTHING_SAID, ...this.tags(at) };
  }

  tags(at: number): Tags {
    const tagSums = this.numbers.subarray(this.row(at), this.row(at) + TAG_COUNT);
    return { tagSums, tagCount: this.tagCount(at) };
  }

  /** The numbers of the dishes with enough tags. */
  tasted(): number[] {
    return Array.from({ length: this.tastedCount }, (_, at) => at);
  }

  /** A dish's number, or -1. */
  find(dishId: string): number {
    const lines = this.details.toString().split('\n');
    return lines.findIndex((line) => line.startsWith(`["${dishId}"`));
  }

  private row(at: number): number {
    return this.start + at * STRIDE;
  }

  private tagCount(at: number): number {
    return this.numbers[this.row(at) + TAG_COUNT] ?? 0;
  }
}
