import type { Routes } from '@/lib/navigation';

export interface MatchParams {
  TasteSetup: undefined;
  Home: { segment?: 'following' | 'forYou' } | undefined;
  Venue: { id: string };
  Dish: { id: string };
}

export const matchRoutes: Routes<MatchParams> = {
  TasteSetup: { path: 'taste' },
  Home: { path: '' },
  Venue: { path: 'venues/:id' },
  Dish: { path: 'dishes/:id' },
};
