import type { Routes } from '@/lib/navigation';

export interface TrendingParams {
  Trending: { tab?: 'places' | 'dishes' | 'people' } | undefined;
}

export const trendingRoutes: Routes<TrendingParams> = {
  Trending: { path: 'trending', load: () => import('./TrendingScreen') },
};
