import type { Routes } from '@/lib/navigation';

export interface OwnersParams {
  Dashboard: undefined;
  ManageVenue: { id: string };
  EditVenue: { id: string };
  Dishes: { venueId: string };
  AddMenu: { venueId: string };
  DishForm: { venueId: string; dishId?: string };
  OfferForm: { venueId: string; offerId?: string };
  Claim: { venueId?: string } | undefined;
}

export const ownersRoutes: Routes<OwnersParams> = {
  Dashboard: { path: 'dashboard', load: () => import('./DashboardScreen') },
  ManageVenue: { path: 'dashboard/:id', load: () => import('./ManageVenueScreen') },
  EditVenue: { path: 'venues/:id/edit', gestures: true },
  Dishes: { path: 'venues/:venueId/edit/dishes', load: () => import('./DishesScreen') },
  AddMenu: { path: 'dashboard/:venueId/menu', load: () => import('./AddMenuScreen') },
  DishForm: { path: 'venues/:venueId/edit/dish', gestures: true },
  OfferForm: { path: 'dashboard/:venueId/offer', load: () => import('./OfferFormScreen') },
  Claim: { path: 'claim', load: () => import('./ClaimScreen') },
};
