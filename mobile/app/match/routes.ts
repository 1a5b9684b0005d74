import type { Routes } from '@/lib/navigation';
import HomeScreen from './HomeScreen';

export interface MatchParams {
  TasteSetup: undefined;
  Home: { segment?: 'following' | 'forYou' } | undefined;
  Venue: { id: string };
  Dish: { id: string };
}

export const matchRoutes: Routes<MatchParams> = {
  TasteSetup: { path: 'taste', load: () => import('./TasteSetupScreen') },
  Home: { path: '', screen: HomeScreen },
  Venue: { path: 'venues/:id', load: () => import('./VenueScreen') },
  Dish: { path: 'dishes/:id', load: () => import('./DishScreen') },
};
