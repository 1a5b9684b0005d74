import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, line, nameKey, prose, TEXT_LIMITS } from '../src';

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
