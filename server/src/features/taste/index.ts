import type { Feature } from '../../http/feature';
import { tasteByExample } from './by-example';
import { matchComparison } from './comparison';
import { bringBack, leaveOut, leftOutVenues } from './not-for-me';
import { declineSuggestion, tasteSuggestion } from './suggestion';

export const tasteFeature: Feature = {
  endpoints: [
    tasteByExample,
    tasteSuggestion,
    declineSuggestion,
    matchComparison,
    leftOutVenues,
    leaveOut,
    bringBack,
  ],
};
