import type { Routes } from '@/lib/navigation';
import { gestureScreen } from '../shell/gestureScreen';

export interface PlacesParams {
  AddVenue: { name?: string } | undefined;
}

export const placesRoutes: Routes<PlacesParams> = {
  AddVenue: { path: 'add-place', load: gestureScreen('AddVenue') },
};
