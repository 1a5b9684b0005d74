import { wordsIn } from './terms';

/**
 * For each word, the venues that have it in a name, a topic or a dish. A word that a venue loses
 * stays filed until the next start, so whoever asks must check the venues that it names.
 */
export class WordIndex {
  private readonly venueIds = new Map<string, string[]>();

  /** Files a venue under the words of a `searchText` that its earlier one lacked. */
  add(venueId: string, text: string, earlier: string): void {
    if (text === earlier) return;
    const filed = new Set(wordsIn(earlier));
    for (const word of new Set(wordsIn(text))) {
      if (filed.has(word)) continue;
      const ids = this.venueIds.get(word);
      if (ids) ids.push(venueId);
      else this.venueIds.set(word, [venueId]);
    }
  }

  all(): Iterable<string> {
    return this.venueIds.keys();
  }

  venuesWith(word: string): readonly string[] {
    return this.venueIds.get(word) ?? [];
  }
}
