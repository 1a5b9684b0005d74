import { CUISINE_BONUS, DIETARY_CAP, type VenueDetail, type VenueWhy } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Divider, Notice, ProgressBar } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { SumToggle, WhyLine } from './WhyLine';
import { listed, unconfirmedWords, venueSummary } from './words';

const MOST_LISTED = 6;

function plainDishWords({ dishPercents }: VenueWhy): string {
  const count = dishPercents.length;
  if (count === 0) return t('match.why.dishesNone');
  const range = { highest: dishPercents[0], lowest: dishPercents.at(-1) };
  if (range.highest === range.lowest) return t('match.why.dishesMatch', { count, ...range });
  return t('match.why.dishesMatchRange', { count, ...range });
}

function dishWords({ dishPercents }: VenueWhy): string {
  const count = dishPercents.length;
  if (count === 0) return t('match.why.dishesNone');
  const sum = dishPercents.reduce((total, percent) => total + percent, 0);
  const mean = Math.round((10 * sum) / count) / 10;
  if (count === 1) return t('match.why.dishesOne', { mean });
  if (count <= MOST_LISTED) return t('match.why.dishesFew', { mean, list: listed(dishPercents) });
  const range = { highest: dishPercents[0], lowest: dishPercents.at(-1) };
  return t('match.why.dishesMany', { mean, count, ...range });
}

function cuisineWords(venue: VenueDetail, { likedCuisines }: VenueWhy): string {
  if (venue.cuisines.length === 0) return t('match.why.noCuisine');
  if (likedCuisines.length === 0) return t('match.why.notLiked');
  const names = likedCuisines.map((cuisine) => t(`common.cuisine.${cuisine}`));
  return t('match.why.liked', { cuisines: listed(names) });
}

function dietWords({ fit }: VenueDetail, { uncapped }: VenueWhy, hasNeeds: boolean): string {
  if (!hasNeeds) return t('match.why.noNeeds');
  if (fit.unconfirmed.length === 0) return t('match.why.needsListed');
  const unconfirmed = unconfirmedWords(fit.unconfirmed);
  return fit.capped
    ? t('match.why.cappedFrom', { unconfirmed, uncapped, cap: DIETARY_CAP })
    : t('match.why.underCap', { unconfirmed });
}

function totalWords({ match, fit }: VenueDetail, why: VenueWhy): string {
  if (match.estimate) return t('match.why.fromCuisine');
  const exact = why.dishPart + why.cuisinePart;
  return joinFacts(
    !fit.capped && !Number.isInteger(exact) && t('match.why.rounded', { exact: exact.toFixed(1) }),
    t('match.why.evidenceVenue', { tags: why.tagCount, count: why.dishPercents.length }),
  );
}

interface Props {
  venue: VenueDetail;
  why: VenueWhy;
}

function Sum({ venue, why, hasNeeds }: Props & { hasNeeds: boolean }): ReactElement {
  const { estimate } = venue.match;
  return (
    <>
      <WhyLine
        title={t('match.why.dishes')}
        detail={dishWords(why)}
        figure={!estimate && String(why.dishPart)}
      />
      {!estimate && <ProgressBar value={why.dishPart / (100 - CUISINE_BONUS)} />}
      <WhyLine
        title={t('match.why.cuisine')}
        detail={cuisineWords(venue, why)}
        figure={`${estimate ? '' : '+'}${why.cuisinePart}`}
      />
      <WhyLine
        title={t('match.why.diet')}
        detail={dietWords(venue, why, hasNeeds)}
        figure={venue.fit.unconfirmed.length > 0 && t('match.why.cap', { cap: DIETARY_CAP })}
      />
      <Divider />
      <WhyLine
        title={t('match.why.total')}
        detail={totalWords(venue, why)}
        figure={t('match.badge.percent', { percent: why.percent })}
      />
    </>
  );
}

export function VenueReasons({ venue, why }: Props): ReactElement {
  const hasNeeds = Boolean(useMe().taste?.dietary.length);
  const [summed, setSummed] = useState(false);
  return (
    <>
      <Notice tone={venue.match.estimate ? 'grey' : 'mint'}>{venueSummary(why)}</Notice>
      {summed ? (
        <Sum venue={venue} why={why} hasNeeds={hasNeeds} />
      ) : (
        <>
          <WhyLine title={t('match.why.dishes')} detail={plainDishWords(why)} />
          <WhyLine title={t('match.why.cuisine')} detail={cuisineWords(venue, why)} />
          {hasNeeds && <WhyLine title={t('match.why.diet')} detail={dietWords(venue, why, true)} />}
        </>
      )}
      <SumToggle shown={summed} onChange={setSummed} />
    </>
  );
}
