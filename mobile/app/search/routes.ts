import type { Routes } from '@/lib/navigation';

export interface SearchParams {
  Search: undefined;
}

export const searchRoutes: Routes<SearchParams> = {
  Search: { path: 'search', load: () => import('./SearchScreen') },
};
