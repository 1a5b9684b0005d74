import type { Feature } from '../../http/feature';
import { trendingDishes, trendingPlaces } from './food';
import { trendingPeople } from './people';
import { weekOf } from './week';

export const trendingFeature: Feature = {
  endpoints: [trendingPlaces, trendingDishes, trendingPeople],
  mount: async (app, services) => {
    const week = weekOf(services);
    services.venueListeners.add(week.loads.reload);
    app.addHook('onClose', () => {
      services.venueListeners.delete(week.loads.reload);
    });
    await week.loadAll();
  },
};
