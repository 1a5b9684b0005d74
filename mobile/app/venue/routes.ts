import type { Routes } from '@/lib/navigation';

export interface VenueParams {
  Venue: { id: string };
  Menu: { venueId: string };
  Dish: { id: string };
}

export const venueRoutes: Routes<VenueParams> = {
  Venue: { path: 'venues/:id', alias: ['p/:id'], load: () => import('./VenueScreen') },
  Menu: { path: 'venues/:venueId/menu', load: () => import('./MenuScreen') },
  Dish: { path: 'dishes/:id', load: () => import('./DishScreen') },
};
