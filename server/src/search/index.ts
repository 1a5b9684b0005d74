import type { Feature } from '../feature';
import { searchPeople } from './people';
import { searchPlaces } from './places';

export const searchFeature: Feature = { endpoints: [searchPlaces, searchPeople] };
