import {
  GOOD_MATCH,
  MIN_TAGS,
  type Cuisine,
  type DietaryFlag,
  type DishDetail,
  type Likeness,
  type TasteGap,
  type VenueCard,
  type VenueRef,
  type VenueWhy,
} from '@food/core';
import { formatAverage, formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';

// The server sends the reasons for a match as data; this module puts them into words.

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function listed(words: readonly (string | number)[]): string {
  if (words.length < 2) return words.join('');
  return t('match.list', { others: words.slice(0, -1).join(', '), last: words.at(-1) });
}

export function matchWords({ match, fit }: Pick<VenueRef, 'match' | 'fit'>, long: boolean): string {
  const { percent, estimate } = match;
  if (percent === null) return t('match.badge.noData');
  if (estimate) {
    return t(fit.capped && long ? 'match.badge.cappedEstimate' : 'match.badge.estimate', {
      percent,
    });
  }
  if (fit.capped) return t('match.badge.capped', { percent });
  return t(long ? 'match.badge.match' : 'match.badge.percent', { percent });
}

/** Such as "much hotter than you like". */
export function gapWords({ dimension, direction, wide }: TasteGap): string {
  const comparison = t(`match.gap.${direction}.${dimension}`);
  return t(wide ? 'match.gap.wide' : 'match.gap.noticeable', { comparison });
}

/**
 * The gap that a list names: far too much of something, behind a good match. What a dish lacks is
 * no surprise, since nobody expects heat of a bakery.
 */
export function misleadingGap({ match, fit }: Pick<VenueRef, 'match' | 'fit'>): TasteGap | null {
  const { gap } = fit;
  return gap?.wide && gap.direction === 'more' && (match.percent ?? 0) >= GOOD_MATCH ? gap : null;
}

export function unconfirmedWords(flags: readonly DietaryFlag[]): string {
  const names = flags.map((flag) => t(`common.dietary.${flag}`).toLowerCase());
  return capitalised(t('match.diet.unconfirmed', { flags: listed(names) }));
}

/** How far a dish is from having a match. */
export function tagProgressWords(dish: { tagCount: number; taggedByMe?: boolean }): string {
  const counts = { have: dish.tagCount, need: MIN_TAGS };
  if (dish.tagCount === 0) return t('match.tags.none');
  if (dish.taggedByMe) return t('match.tags.counted', counts);
  return t(dish.tagCount === MIN_TAGS - 1 ? 'match.tags.unlocks' : 'match.tags.some', counts);
}

function likenessSentence(likenesses: readonly Likeness[]): string | null {
  if (likenesses.length === 0) return null;
  const words = likenesses.map(({ dimension, strong }) =>
    t(`match.likeness.${strong ? 'strong' : 'faint'}.${dimension}`),
  );
  return capitalised(t('match.likeness.sentence', { list: listed(words) }));
}

export function dishSummary({ why, fit, splitOn, tagCount }: DishDetail): string {
  const dimensions = listed(splitOn.map((each) => t(`common.dimension.${each}`).toLowerCase()));
  const gap = fit.gap && t('match.why.dishGap', { gap: gapWords(fit.gap) });
  const likeness = likenessSentence(why?.likenesses ?? []);
  return [
    // Only a gap that could spoil the meal comes before what suits the diner.
    ...(fit.gap?.wide && fit.gap.direction === 'more'
      ? [gap, likeness]
      : [likeness, gap ?? t('match.why.closeOnAll')]),
    splitOn.length > 0
      ? t('match.why.evidenceSplit', { count: tagCount, dimensions })
      : t('match.why.evidence', { count: tagCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function venueSummary({ dishPercents, likenesses, furthestDish }: VenueWhy): string {
  if (dishPercents.length === 0) return t('match.why.estimate', { need: MIN_TAGS });
  const gap = furthestDish
    ? t('match.why.venueGap', { dish: furthestDish.name, gap: gapWords(furthestDish.gap) })
    : t('match.why.noVenueGap');
  return [likenessSentence(likenesses), gap].filter(Boolean).join(' ');
}

export function cuisineNames(cuisines: readonly Cuisine[]): string {
  return cuisines.map((cuisine) => t(`common.cuisine.${cuisine}`)).join(', ');
}

/** Its first cuisines, marked if they are a guess, or else what kind of place it is. */
export function cuisineWords(
  { cuisines, cuisinesGuessed, kind }: Pick<VenueCard, 'cuisines' | 'cuisinesGuessed' | 'kind'>,
  most = 2,
): string {
  const names = cuisineNames(cuisines.slice(0, most));
  if (!names) return t(`common.kind.${kind}`);
  return cuisinesGuessed ? t('venue.probably', { cuisines: names }) : names;
}

export function distanceWords({
  distanceMeters,
}: Pick<VenueCard, 'distanceMeters'>): string | null {
  return distanceMeters === null ? null : formatDistance(distanceMeters);
}

export function starWords({ avgRating }: Pick<VenueCard, 'avgRating'>): string | null {
  return avgRating === null ? null : t('match.facts.stars', { value: formatAverage(avgRating) });
}
