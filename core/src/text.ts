import { countGraphemes } from 'unicode-segmenter/grapheme';
export * from './fold';

/** The length that a person would count: graphemes, after trimming. */
export function textLength(text: string): number {
  return countGraphemes(text.trim());
}
