import { formatAgo, formatAverage, formatCount, formatDistance, joinFacts } from '@/lib/format';

test.each([
  [0, '10\u00a0m'],
  [404, '400\u00a0m'],
  [994, '990\u00a0m'],
  [995, '1.0\u00a0km'],
  [1250, '1.3\u00a0km'],
  [9950, '10\u00a0km'],
  [1_234_000, '1,234\u00a0km'],
])('%d metres read as %s', (meters, text) => expect(formatDistance(meters)).toBe(text));

test.each([
  [999, '999'],
  [1000, '1K'],
  [1299, '1.2K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('a count of %d reads as %s', (count, text) => expect(formatCount(count)).toBe(text));

test.each([
  [4, '4.0'],
  [4.25, '4.3'],
  [87 / 20, '4.4'],
])('an average of %d reads as %s', (value, text) => expect(formatAverage(value)).toBe(text));

test.each([
  [-5, 'Just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [3 * 24 * 60, '3 days ago'],
  [7 * 24 * 60, 'Jan 13'],
  [30 * 24 * 60, 'Dec 21, 2026'],
])('%d minutes ago reads as %s', (minutes, text) => {
  const now = new Date(2027, 0, 20, 12);
  expect(formatAgo(new Date(now - minutes * 60_000).toISOString(), now)).toBe(text);
});

test('unknown facts leave no gap', () => {
  expect(joinFacts('Thai', null, '', false, '400 m')).toBe('Thai · 400 m');
});
