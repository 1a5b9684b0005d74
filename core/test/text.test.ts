import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, line, nameKey, prose, TEXT_LIMITS, isolated, textLength } from '../src';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  ["Ben's", 'bens'],
  ['Ben’s', 'bens'],
  ['Ben´s', 'bens'],
  ['Phở Đức', 'pho duc'],
  ['Łódź', 'lodz'],
  ['  STRAẞE   Søren ', 'strasse soren'],
  ['ＣＡＦＥ－Ｂａｒ', 'cafe bar'],
  ['ﾗｰﾒﾝ', 'ラーメン'],
  ['パン', 'パン'],
  ['Thistle&Crumb', 'thistle and crumb'],
  ['٧٧ ۴ ९ ๐ 𝟡', '77 4 9 0 9'],
  ['كباب ياس', 'کباب یاس'],
  ['İSKENDER', 'iskender'],
  ['ΓΎΡΟΣ', 'γυροσ'],
  ['ต้มยำ', 'ต้มยํา'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('folding ignores how accents are composed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
    { seed: 1 },
  );
});

test('names are the same across punctuation, and different across numbers', () => {
  expect(nameKey('B.L.T.')).toBe(nameKey('blt'));
  expect(nameKey('1/2 chicken')).not.toBe(nameKey('12 chicken'));
  expect(nameKey('???')).not.toBe(nameKey('!!!'));
});

test('lengths count what a person sees', () => {
  expect(prose(TEXT_LIMITS.caption).safeParse(FAMILY.repeat(500)).success).toBe(true);
  expect(prose(TEXT_LIMITS.caption).safeParse(FAMILY.repeat(501)).success).toBe(false);
  expect(prose(TEXT_LIMITS.review).safeParse(FAMILY.repeat(2)).success).toBe(false);
});

test.each(['   ', '\u200b\u200b', 'a\0b', 'a\ud800b', 'a' + '\u0301'.repeat(5000)])(
  'name %# is refused',
  (name) => {
    expect(line(TEXT_LIMITS.name).safeParse(name).success).toBe(false);
  },
);

test.each(['\u3164', '\u2800', '\uffa0', '\u115f', '\ufe0f', '\u034f', '\u202e', '\u0007'])(
  'text of invisible character %# is empty',
  (blank) => {
    expect(line(TEXT_LIMITS.name).safeParse(blank).error.issues[0].message).toBe('Fill this in.');
    expect(prose(TEXT_LIMITS.review).safeParse(blank.repeat(20)).success).toBe(false);
    expect(prose(TEXT_LIMITS.bio).parse(blank.repeat(20))).toBe('');
  },
);

test.each(['\n', '\r\n', '\r', '\u2028', ' \n', '\u2800\n', '\u200b\n'])(
  '150 blank lines of kind %# become one, for the counter too',
  (blank) => {
    const bio = `Hi\n${blank.repeat(150)}there`;
    expect(prose(TEXT_LIMITS.bio).parse(bio)).toBe('Hi\n\nthere');
    expect(textLength(bio)).toBe(9);
  },
);

test('a name cannot turn the text around it', () => {
  expect(line(TEXT_LIMITS.displayName).parse('Mira\u202e')).toBe('Mira');
  expect(isolated('Mira\u202e')).toBe('Mira');
  expect(isolated('\u2069ميرا')).toBe('\u2068ميرا\u2069');
});

test('tidying keeps emoji and joiners, and changes nothing the second time', () => {
  for (const text of [FAMILY, '❤️', 'می\u200cخواهم', 'One\nTwo\n\nThree']) {
    expect(prose(TEXT_LIMITS.bio).parse(text)).toBe(text);
  }
  const piece = fc.constantFrom('a', ' ', '\n', '\r', '\u200b', '\u3164', '\u202e', '\u0301');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      for (const field of [prose(TEXT_LIMITS.bio), line(TEXT_LIMITS.address)]) {
        expect(field.parse(field.parse(text))).toBe(field.parse(text));
      }
    }),
    { seed: 1 },
  );
});
