import type { Feature } from '../../http/feature';
import { nearbyCuisines } from './cuisines';
import { searchPeople } from './people';
import { searchPlaces } from './places';

export const searchFeature: Feature = { endpoints: [searchPlaces, searchPeople, nearbyCuisines] };
