import { CUISINES, DIETARY_FLAGS, DIMENSIONS, TIERS, VENUE_KINDS } from '@food/core';
import { t } from '@/lib/i18n';
import { en } from '@/lib/i18n/en';

test.each([
  ['cuisine', CUISINES],
  ['dietary', DIETARY_FLAGS],
  ['dimension', DIMENSIONS],
  ['kind', VENUE_KINDS],
  ['tier', TIERS],
])('every %s has a name', (group, values) => {
  expect(Object.keys(en.common[group]).sort()).toEqual([...values].sort());
});

test('counts choose their plural and group their digits', () => {
  expect(t('common.menu.balance', { count: 1 })).toBe('1 point');
  expect(t('common.menu.balance', { count: 2000 })).toBe('2,000 points');
});
