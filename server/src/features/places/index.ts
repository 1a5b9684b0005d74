import type { Feature } from '../../http/feature';
import { addVenue } from './add-venue';
import { cityEndpoints } from './cities';
import { dishEndpoints } from './dishes';
import { editVenue } from './edit-venue';
import { fillVenueGaps } from './fill-gaps';
import { geocodeEndpoints } from './geocode';
import { mapCoverage, mountMap } from './map/routes';
import { mergeVenue } from './merge';
import { importOsm } from './osm/import';
import { priceEndpoints } from './prices';
import { suggestionEndpoints } from './suggestions';
import { keepHoursRead } from './warm-hours';

export const placesFeature: Feature = {
  endpoints: [
    addVenue,
    editVenue,
    fillVenueGaps,
    mergeVenue,
    ...priceEndpoints,
    ...suggestionEndpoints,
    ...dishEndpoints,
    ...cityEndpoints,
    ...geocodeEndpoints,
    mapCoverage,
  ],
  mount: (app, services) => {
    mountMap(app, services);
    keepHoursRead(app, services);
  },
  commands: [
    {
      name: 'import-osm',
      argument: 'FILE',
      summary: 'Add the venues, streets and map of an OpenStreetMap extract (.osm.pbf)',
      run: importOsm,
    },
  ],
};
