import type { Feature } from '../../http/feature';
import { getDish } from './dish';
import { dishesForYou, forYou, previewTaste } from './feeds';
import { openRanking, pruneVenueChanges } from '../../domain/ranking';
import { getVenue } from './venue';

export const discoveryFeature: Feature = {
  endpoints: [forYou, dishesForYou, previewTaste, getVenue, getDish],
  mount: async (app, services) => {
    app.addHook('onClose', await openRanking(services));
  },
  jobs: [{ name: 'prune-venue-changes', cron: '17 * * * *', run: pruneVenueChanges }],
};
