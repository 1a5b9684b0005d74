import type { Routes } from '@/lib/navigation';

export interface SearchParams {
  Search: { type?: 'venue' | 'dish' | 'people' } | undefined;
}

export const searchRoutes: Routes<SearchParams> = {
  Search: { path: 'search', load: () => import('./SearchScreen') },
};
