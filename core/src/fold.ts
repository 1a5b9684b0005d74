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
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'gu');

/** Text without case, accents, width, apostrophes, punctuation or repeated spaces. */
export function fold(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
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
