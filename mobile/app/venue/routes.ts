import type { Routes } from '@/lib/navigation';

export interface VenueParams {
  Venue: { id: string };
  Dish: { id: string };
}

export const venueRoutes: Routes<VenueParams> = {
  Venue: { path: 'venues/:id', load: () => import('./VenueScreen') },
  Dish: { path: 'dishes/:id', load: () => import('./DishScreen') },
};
