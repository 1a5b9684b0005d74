import { render, screen } from '@testing-library/react-native';
import { FitNote } from '@/components/match/FitNote';
import { MatchLabel } from '@/components/match/MatchBadge';
import { dishSummary, tagProgressWords } from '@/components/match/words';
import { NO_FIT } from './fixtures';

const GOOD = { percent: 70, estimate: false };
const HOTTER = { dimension: 'spicy', direction: 'more', wide: true };

test.each([
  [{ percent: 90, estimate: false }, false, '90%', '90% match'],
  [{ percent: 0, estimate: false }, false, '0%', '0% match'],
  [{ percent: 40, estimate: true }, false, '40% estimate', '40% estimate'],
  [{ percent: 50, estimate: false }, true, '50% capped', '50% capped'],
  [{ percent: 50, estimate: true }, true, '50% estimate', '50% capped estimate'],
  [{ percent: null, estimate: false }, false, 'Not enough data', 'Not enough data'],
])('the badge for %j, capped %s, says its state in words', (match, capped, short, long) => {
  const item = { match, fit: { ...NO_FIT, capped } };
  expect(render(<MatchLabel item={item} />).getByText(short)).toBeTruthy();
  expect(render(<MatchLabel long item={item} />).getByText(long)).toBeTruthy();
});

test('a note names the gap and every need that is not confirmed', () => {
  const gap = HOTTER;
  render(
    <FitNote item={{ match: GOOD, fit: { gap, unconfirmed: ['vegan', 'halal', 'nut-free'] } }} />,
  );
  expect(screen.getByText('Much hotter than you like')).toBeTruthy();
  expect(screen.getByText('Vegan, halal and nut-free not confirmed')).toBeTruthy();
});

test.each([
  ['a narrow gap', { fit: { ...NO_FIT, gap: { ...HOTTER, wide: false } } }],
  ['a bakery that lacks heat', { fit: { ...NO_FIT, gap: { ...HOTTER, direction: 'less' } } }],
  ['a match too low to mislead', { match: { percent: 69, estimate: false } }],
  ['a place that I recommend', { recommendedByMe: true }],
  ['a favourite', { myRating: 4 }],
])('a list does not warn of %s', (_, given) => {
  render(<FitNote item={{ match: GOOD, fit: { ...NO_FIT, gap: HOTTER }, ...given }} />);
  expect(screen.queryByText(/than you like/)).toBeNull();
});

test('a note gives my own stars', () => {
  render(<FitNote item={{ match: GOOD, fit: { ...NO_FIT, gap: HOTTER }, myRating: 3 }} />);
  expect(screen.getByText('You gave it 3 ★')).toBeTruthy();
  expect(screen.getByText('Much hotter than you like')).toBeTruthy();
});

test.each([
  [0, false, 'No taste tags yet: be the first'],
  [1, false, '1 of 3 tags: add yours'],
  [2, false, '2 of 3 tags: yours unlocks it'],
  [2, true, '2 of 3 tags, yours among them'],
])('%i tags, own among them %s, promise only what is true', (tagCount, taggedByMe, words) => {
  expect(tagProgressWords({ tagCount, taggedByMe })).toBe(words);
});

test("a dish's summary leads with what suits, unless a gap could spoil the meal", () => {
  const dish = {
    tagCount: 12,
    splitOn: ['sour', 'richness'],
    fit: { gap: { dimension: 'richness', direction: 'less', wide: false } },
    why: { likenesses: [{ dimension: 'spicy', strong: true }] },
  };
  expect(dishSummary(dish)).toBe(
    'Hot, the way you like it. It is lighter than you like. From 12 tasters, who are split on sour and richness.',
  );
  const gap = { dimension: 'sweet', direction: 'more', wide: true };
  expect(dishSummary({ ...dish, fit: { gap } })).toMatch(/^It is much sweeter than you like/);
});
