import { nameKey } from '@food/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { marksOfName, marksOfQuery } from '../../src/domain/name-index/marks';

const passes = (name, marks) => (marksOfName(name) & marks) === marks;

test('marks never rule out a name for its own start or its folded form, in any script', () => {
  const names = fc.string({
    unit: fc.constantFrom(...'aBçĐởß1 .’-ラー麺한ไทΣς🍕𠮷'),
    size: 'small',
  });
  fc.assert(
    fc.property(names, fc.nat(10), (name, length) => {
      const start = [...name].slice(0, length).join('');
      expect(passes(name, marksOfQuery(start))).toBe(true);
      expect(passes(name, marksOfQuery(nameKey(name)))).toBe(true);
    }),
    { seed: 6, numRuns: 5000 },
  );
});

test('marks rule out other words, and let every correction through', () => {
  expect(passes('Caldo verde', marksOfQuery('chicken'))).toBe(false);
  const marks = marksOfQuery('pasta', () => ['pista', 'rasta']);
  for (const name of ['Pasta', 'La Pista', 'Rasta bar']) expect(passes(name, marks)).toBe(true);
});
