import type { Feature } from '../feature';
import { addVenue } from './add-venue';
import { cityEndpoints } from './cities';
import { dishEndpoints } from './dishes';

export const placesFeature: Feature = {
  endpoints: [addVenue, ...dishEndpoints, ...cityEndpoints],
};
