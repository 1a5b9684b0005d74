import { expect, test } from 'vitest';
import { dishPercent, fromValues, similarity, venuePercent } from '../src';
import vectors from './match-vectors.json';

test.each(vectors.dishes)('dish vector %#', ({ user, tagSums, tagCount, percent }) => {
  expect(dishPercent(fromValues(user), tagSums, tagCount)).toBe(percent);
});

test.each(vectors.venues)('venue vector %#', (row) => {
  const tasted = row.dishMatches.filter((percent) => percent !== null);
  const sum = tasted.reduce((total, percent) => total + percent, 0);
  expect(venuePercent(sum, tasted.length, row.likedCuisine, row.lacksDietaryFlag)).toBe(
    row.percent,
  );
  expect(tasted.length === 0).toBe(row.estimate);
});

test('exact halves round up, where floats round down', () => {
  expect(dishPercent(fromValues([5, 5, 5, 5, 5, 5]), [12, 12, 12, 11, 11, 11], 4)).toBe(58);
  expect(venuePercent(85, 1, false, false)).toBe(60);
});

test('similarity is the dish formula between two profiles', () => {
  expect(similarity(fromValues([5, 5, 5, 5, 5, 5]), fromValues([3, 3, 3, 3, 3, 3]))).toBe(60);
});
