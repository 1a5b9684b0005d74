import type { Routes } from '@/lib/navigation';

export interface PlacesParams {
  AddVenue: { name?: string; picker?: string } | undefined;
  /** With `move`, it opens ready to move the pin. */
  VenueMap: { id: string; move?: '1' };
  SuggestChange: { id: string };
}

export const placesRoutes: Routes<PlacesParams> = {
  AddVenue: { path: 'add-place', gestures: true },
  VenueMap: { path: 'venues/:id/map', load: () => import('./VenueMapScreen') },
  SuggestChange: { path: 'venues/:id/suggest', load: () => import('./SuggestChangeScreen') },
};
