import { api, dishPercent, type MatchComparison } from '@food/core';
import { venueMatches } from '../../domain/cards/matches';
import { read } from '../../http/endpoint';
import { latestRatings } from './own-ratings';
import { mean, risesWith } from './statistics';

interface RatedMatch {
  percent: number;
  stars: number;
}

const LEAST_ON_A_SIDE = 5;
/** Between halves whose matches are closer than this, equal stars prove nothing. */
const LEAST_POINTS_APART = 10;
const CLEAR_LEAD = 0.5;
const NO_LEAD = 0.2;
const CLEAR_T = 2;

/** The match that cuts the list most evenly, without parting equal ones. */
function dividingMatch(rated: readonly RatedMatch[]): number | undefined {
  const percents = rated.map(({ percent }) => percent).sort((one, other) => one - other);
  const offCentre = (percent: number): number =>
    Math.abs(percents.indexOf(percent) - percents.length / 2);
  return [...new Set(percents)].sort((one, other) => offCentre(one) - offCentre(other))[0];
}

export function compareStars(rated: readonly RatedMatch[]): MatchComparison | null {
  const highFrom = dividingMatch(rated) ?? 0;
  const high = rated.filter(({ percent }) => percent >= highFrom);
  const low = rated.filter(({ percent }) => percent < highFrom);
  const meanOf = (side: RatedMatch[], key: keyof RatedMatch): number =>
    mean(side.map((each) => each[key]));
  if (Math.min(high.length, low.length) < LEAST_ON_A_SIDE) return null;
  if (meanOf(high, 'percent') - meanOf(low, 'percent') < LEAST_POINTS_APART) return null;

  const lead = meanOf(high, 'stars') - meanOf(low, 'stars');
  const sureness = risesWith(
    rated.map(({ stars }) => stars),
    rated.map(({ percent }) => Number(percent >= highFrom)),
  );
  const doubt = lead < NO_LEAD ? 'notWorking' : 'unclear';
  return {
    highFrom,
    high: { count: high.length, avgStars: meanOf(high, 'stars') },
    low: { count: low.length, avgStars: meanOf(low, 'stars') },
    finding: lead >= CLEAR_LEAD && sureness >= CLEAR_T ? 'working' : doubt,
  };
}

/** Estimates and capped matches say nothing of the sliders, and are left out. */
export const matchComparison = read(api.matchComparison, async (reading) => {
  const { taste } = reading.viewer;
  if (!taste) return { comparison: null };
  const ratings = await latestRatings(reading);
  const places = ratings.filter(({ dishId }) => dishId === null).map(({ venueId }) => venueId);
  const matchOf = await venueMatches(reading, places);
  const placePercent = (venueId: string): number | null => {
    const { match, fit } = matchOf(venueId);
    return match.estimate || fit.capped ? null : match.percent;
  };
  const rated = ratings.flatMap(({ venueId, dishId, stars, tagSums, tagCount }) => {
    const percent = dishId ? dishPercent(taste, tagSums, tagCount) : placePercent(venueId);
    return percent === null ? [] : [{ percent, stars }];
  });
  return { comparison: compareStars(rated) };
});
