import type { FastifyInstance } from 'fastify';
import type { Feature } from '../../http/feature';
import type { Services } from '../../platform/services';
import { addVenue } from './add-venue';
import { cityEndpoints } from './cities';
import { dishEndpoints } from './dishes';
import { editVenue, fillVenueGaps } from './edit-venue';
import { gazetteer } from './gazetteer';
import { geocodeEndpoints } from './geocode';
import { mapCoverage, mountMap } from './map/routes';
import { importOsm } from './osm/import';

const WARM_AFTER_MS = 10_000;

/** Indexing the world's names takes seconds, so it happens once the start is well over. */
function warmGazetteer(app: FastifyInstance, services: Services): void {
  const warm = async (): Promise<unknown> => (await gazetteer()).indexesOf();
  app.addHook('onListen', (done) => {
    setTimeout(() => void warm().catch(services.logFault), WARM_AFTER_MS).unref();
    done();
  });
}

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
  mount: (app, services) => {
    mountMap(app, services);
    warmGazetteer(app, services);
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
