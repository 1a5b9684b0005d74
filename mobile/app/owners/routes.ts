import type { Routes } from '@/lib/navigation';

export interface OwnersParams {
  Dashboard: undefined;
  ManageVenue: { id: string };
  EditVenue: { id: string };
  OfferForm: { venueId: string; offerId?: string };
  Claim: { venueId?: string } | undefined;
}

export const ownersRoutes: Routes<OwnersParams> = {
  Dashboard: { path: 'dashboard' },
  ManageVenue: { path: 'dashboard/:id' },
  EditVenue: { path: 'venues/:id/edit' },
  OfferForm: { path: 'dashboard/:venueId/offer' },
  Claim: { path: 'claim' },
};
