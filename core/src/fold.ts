const APOSTROPHES = /['’‘`´ʻʼʹ′＇]/gu;
// Accents of Latin, Greek and Cyrillic, and the optional vowels of Hebrew and Arabic. The marks of
// Japanese, Thai and the Indic scripts spell different words, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2]|[\u064b-\u065f\u0670]/gu;
const INVISIBLE = /\p{Cf}|[\ufe00-\ufe0f]|\u0640/gu;
const SEPARATORS = /[\p{P}\p{Z}\p{Cc}]+/gu;
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  // Arabic and Persian keyboards give different letters for the same kaf and yeh.
  ك: 'ک',
  ي: 'ی',
  ى: 'ی',
  '&': ' and ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'gu');

const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out each script's digits in a row from zero to nine, and some rows adjoin. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((code - first) % 10);
}

/**
 * Text without case, accents, width, apostrophes, punctuation or repeated spaces, with "and" for
 * "&" and with the digits 0 to 9. Its results are stored, so a change needs a `folding` upgrade.
 */
export function fold(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(OTHER_DIGITS, asciiDigit)
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}

/**
 * What makes two names the same. Punctuation may or may not stand for a space ("B.L.T.", "BLT"),
 * so spaces count only between digits ("1/2 chicken" is not "12 chicken").
 */
export function nameKey(name: string): string {
  return fold(name).replace(/(?<!\d) | (?!\d)/gu, '') || name.trim();
}
