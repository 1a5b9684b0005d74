import type { Routes } from '@/lib/navigation';

export interface PlacesParams {
  AddVenue: { name?: string; picker?: string } | undefined;
}

export const placesRoutes: Routes<PlacesParams> = {
  AddVenue: { path: 'add-place', gestures: true },
};
