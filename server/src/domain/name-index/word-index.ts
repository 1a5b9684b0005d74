import { crc32 } from 'node:zlib';
import { wholeNamesIn, wordsIn } from './terms';

/** Nearly every whole name is different, so they share a few lists and not one each. */
const NAME_LISTS = 16_384;

function file<Key, Item>(lists: Map<Key, Item[]>, keys: Key[], filed: Key[], item: Item): void {
  const done = new Set(filed);
  for (const key of keys) {
    if (done.has(key)) continue;
    done.add(key);
    const list = lists.get(key);
    if (list) list.push(item);
    else lists.set(key, [item]);
  }
}

const listOf = (wholeName: string): number => crc32(wholeName) % NAME_LISTS;

/**
 * For each word, the items that have it. A word that an item loses stays filed until the next
 * start, so whoever asks must check the items that it names.
 */
export class WordIndex<Item> {
  private readonly byWord = new Map<string, Item[]>();
  private readonly byName = new Map<number, Item[]>();
  /** Every word after a space. One pattern reads it far sooner than a loop reads the words. */
  private vocabulary = '';

  /** Files an item under what its `searchText` has, and its earlier one lacked. */
  add(item: Item, text: string, earlier = ''): void {
    if (text === earlier) return;
    const words = [...new Set(wordsIn(text))];
    for (const word of words) if (!this.byWord.has(word)) this.vocabulary += ` ${word}`;
    file(this.byWord, words, wordsIn(earlier), item);
    file(this.byName, wholeNamesIn(text).map(listOf), wholeNamesIn(earlier).map(listOf), item);
  }

  /** The words that wholly match any of these regular expressions. */
  wordsLike(patterns: string[]): string[] {
    if (patterns.length === 0) return [];
    const found = this.vocabulary.match(new RegExp(` (?:${patterns.join('|')})(?!\\S)`, 'g'));
    return found?.map((word) => word.slice(1)) ?? [];
  }

  withWord(word: string): readonly Item[] {
    return this.byWord.get(word) ?? [];
  }

  withName(wholeName: string): readonly Item[] {
    return this.byName.get(listOf(wholeName)) ?? [];
  }
}
