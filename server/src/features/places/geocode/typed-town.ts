import { distanceMeters, fold, NEARBY_METERS, type Position } from '@food/core';
import { append, remembered } from '../collections';
import type { Gazetteer, TownMatch } from '../gazetteer';
import type { Chunk } from './street-words';

const NAMESAKES = 20;
const LONGEST_NAME = 5;

export interface StreetPlace extends Position {
  cityId: string;
  city: string;
  region: string | null;
  country: string;
}

/** The comma-separated parts of some text, each as its words, without numbers and single letters. */
export function partsOf(chunks: Chunk[]): string[][] {
  const parts = new Map<number, string[]>();
  for (const { text, part } of chunks) {
    const folded = fold(text);
    if (!/\d/.test(folded) && Buffer.byteLength(folded) > 1) append(parts, part, text);
  }
  return [...parts.values()];
}

/** Reads the words of an address that are neither its street nor its number. */
export class TypedTowns {
  private readonly found = new Map<string, TownMatch[]>();

  constructor(
    private readonly towns: Gazetteer,
    private readonly near: Position | null,
  ) {}

  /** The towns whose whole name some words start with. */
  private named(words: string[], country: string): TownMatch[] {
    const names = words.slice(0, LONGEST_NAME).map((_, at) => words.slice(0, at + 1).join(' '));
    return names.flatMap((name) =>
      remembered(this.found, `${country} ${name}`, () =>
        this.towns.search(name, { limit: NAMESAKES, near: this.near, country, wholeOnly: true }),
      ),
    );
  }

  /** Whether words name the town that a street is in, or begin to. */
  isTownOf(words: string[], street: StreetPlace): boolean {
    if (fold(street.city).startsWith(fold(words.join(' ')))) return true;
    // The map's cities have no borders, so a neighbouring town's name counts too.
    return this.named(words, street.country).some(
      ({ town, city }) =>
        city.id === street.cityId || distanceMeters(town, street) <= NEARBY_METERS,
    );
  }

  isRegionOf(words: string[], street: StreetPlace): boolean {
    const text = words.join(' ');
    return text.toUpperCase() === street.region || this.towns.countryCode(text) === street.country;
  }
}
