import {
  closeness,
  DIMENSIONS,
  fitsMood,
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

/**
 * A venue's dishes, by number. A metro has 240,000, which as objects would take twice the memory.
 * So what every scan reads is one array, and the rest is JSON, parsed for the few that place.
 */
export class Menu {
  readonly size: number;
  /** The dishes with enough tags for a match come first. */
  readonly tastedCount: number;
  /** The `searchText` of each dish, one to a line. */
  readonly words: string;
  readonly hasDietFacts: boolean;
  private readonly numbers: number[];
  private readonly details: string;

  constructor(records: DishRecord[]) {
    const tasted = records.filter(({ tagCount }) => tagCount >= MIN_TAGS);
    const dishes = [...tasted, ...records.filter(({ tagCount }) => tagCount < MIN_TAGS)];
    this.size = dishes.length;
    this.tastedCount = tasted.length;
    this.words = dishes.map(({ name }) => searchText(name)).join('\n');
    this.hasDietFacts = dishes.some(({ dietFacts }) => dietFacts !== null);
    this.numbers = ([] as number[]).concat(
      ...dishes.map((dish) => [...dish.tagSums, dish.tagCount, ratingScore(dish.starCounts)]),
    );
    this.details = JSON.stringify(dishes.map(({ id, name, dietFacts }) => [id, name, dietFacts]));
  }

  /** The match of one dish with six taste values. */
  percent(at: number, values: readonly number[]): number {
    if (at >= this.tastedCount) return NO_MATCH;
    return closeness(values, this.numbers, this.tagCount(at), at * STRIDE);
  }

  rating(at: number): number {
    return this.numbers[at * STRIDE + RATING] ?? 0;
  }

  fitsMood(at: number, mood: Mood): boolean {
    return at < this.tastedCount && fitsMood(mood, this.numbers, this.tagCount(at), at * STRIDE);
  }

  dishes(): IndexedDish[] {
    const details = JSON.parse(this.details) as [string, string, DietFacts | null][];
    return details.map(([id, name, dietFacts], at) => ({
      id,
      name,
      dietFacts: dietFacts ?? NOTHING_SAID,
      tagSums: this.numbers.slice(at * STRIDE, at * STRIDE + TAG_COUNT),
      tagCount: this.tagCount(at),
    }));
  }

  private tagCount(at: number): number {
    return this.numbers[at * STRIDE + TAG_COUNT] ?? 0;
  }
}
