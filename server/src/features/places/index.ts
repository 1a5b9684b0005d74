import type { Feature } from '../../http/feature';
import { addVenue } from './add-venue';
import { cityEndpoints } from './cities';
import { dishEndpoints } from './dishes';
import { editVenue, fillVenueGaps } from './edit-venue';
import { geocodeEndpoints } from './geocode';
import { mapCoverage, mountMap } from './map/routes';
import { importOsm } from './osm/import';

export const placesFeature: Feature = {
  endpoints: [
    addVenue,
    editVenue,
    fillVenueGaps,
    ...dishEndpoints,
    ...cityEndpoints,
    ...geocodeEndpoints,
    mapCoverage,
  ],
  mount: mountMap,
  commands: [
    {
      name: 'import-osm',
      argument: 'FILE',
      summary: 'Add the venues, streets and map of an OpenStreetMap extract (.osm.pbf)',
      run: importOsm,
    },
  ],
};
