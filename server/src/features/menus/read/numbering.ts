const MARKED = new RegExp(
  `^(?:${[
    '[•·▪●◦*–-]\\s+|[•·▪●・①-⑳]',
    '(?:no\\.?\\s?|#|\\()?[a-z]?\\p{Nd}{1,3}[a-z]?[.)．）、](?!\\p{Nd})',
    '(?:no\\.\\s?|#)\\d{1,3}\\s',
    '\\d{1,3}[a-z]?(?:\\s?[\\t;|]|:(?!\\d)|\\s[–—-]\\s)(?=\\P{L}{0,6}\\p{L}.*\\p{Nd})',
  ].join('|')})\\s*`,
  'iu',
);
const BARE = /^(\d{1,3})[a-z]?(?:\s|,(?!\d))\s*(?=\P{L}{0,4}\p{L})/iu;
const FEWEST_COUNTED = 3;
const START_LENGTH = 20;

/** Takes a bullet or a dish's number off a line. */
export type Unnumber = (line: string) => string;

/** A number with only a space after it may be part of a name, unless the menu counts up in them. */
export function numberingOf(rows: string[]): Unnumber {
  const numbers = rows
    .flatMap((row) => BARE.exec(row.trim().slice(0, START_LENGTH))?.slice(1) ?? [])
    .map(Number);
  const steps = numbers.filter((number, at) => numbers[at + 1] === number + 1).length;
  const counts = numbers.length >= FEWEST_COUNTED && steps * 2 > numbers.length;
  return (line) => line.replace(counts && !MARKED.test(line) ? BARE : MARKED, '');
}
