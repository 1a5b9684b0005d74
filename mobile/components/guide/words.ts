import { DIMENSIONS, toValues, widestGap, type Taste, type TasteGap } from '@food/core';
import { gapWords, listed } from '@/components/match/words';
import { t } from '@/lib/i18n';

const STRONG_FROM = 3;
const MOST_WORDS = 2;

function gapFrom(mine: Taste, usual: Taste): TasteGap | null {
  return widestGap(toValues(mine), [{ tagSums: toValues(usual), tagCount: 1 }]);
}

/** "Usually hot and tangy, the way you like it", or "Usually much hotter than you like". */
export function usualWords(usual: Taste, mine: Taste | null): string {
  const gap = mine && gapFrom(mine, usual);
  if (gap?.wide) return t('venue.guide.usually.plain', { words: gapWords(gap) });
  // Nearly every meal is savory, so anything else says more.
  const weight = (dimension: keyof Taste): number =>
    usual[dimension] - (dimension === 'savory' ? 1.5 : 0);
  const strong = DIMENSIONS.filter((dimension) => usual[dimension] >= STRONG_FROM)
    .sort((one, other) => weight(other) - weight(one))
    .slice(0, MOST_WORDS)
    .map((dimension) => t(`venue.guide.usually.strong.${dimension}`));
  const words = strong.length > 0 ? listed(strong) : t('venue.guide.usually.gentle');
  return t(mine && !gap ? 'venue.guide.usually.liked' : 'venue.guide.usually.plain', { words });
}

/** For a dish's own page, where a smaller gap is worth naming too. */
export function usualAgainst(usual: Taste, mine: Taste): string {
  const gap = gapFrom(mine, usual);
  return gap ? t('venue.guide.usually.plain', { words: gapWords(gap) }) : usualWords(usual, mine);
}
