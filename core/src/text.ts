import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Letters and symbols that draw nothing: the Hangul fillers and the empty Braille cell. */
const FILLERS = /[\u2800\u3164\uffa0]/gu;
const BLANK = /^[\s\p{Cc}\p{Cf}\p{Mn}\u115f\u1160]*$/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/u;
/** These turn the direction of all that follows them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/gu;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Text as it is stored: trimmed, and with at most one blank line in a row. */
export function tidyProse(text: string): string {
  return text
    .replace(FILLERS, ' ')
    .split(LINE_BREAK)
    .map((line) => (BLANK.test(line) ? '' : line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** One line, such as a name, as it is stored. */
export function tidyLine(text: string): string {
  return tidyProse(text.replace(DIRECTION_CONTROLS, '')).replace(/\s+/gu, ' ');
}

/** For a name inside a sentence, which keeps its own direction whatever the name holds. */
export function isolated(text: string): string {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(plain) ? `\u2068${plain}\u2069` : plain;
}

/** The length that a person would count: graphemes, after tidying. */
export function textLength(text: string): number {
  return countGraphemes(tidyProse(text));
}

/** At most `max` graphemes, the last of them an ellipsis if any were cut. */
export function shortened(text: string, max: number): string {
  if (text.length <= max) return text;
  const kept: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (kept.push(grapheme) > max) return `${kept.slice(0, max - 1).join('')}…`;
  }
  return text;
}
