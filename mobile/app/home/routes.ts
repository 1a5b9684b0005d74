import type { Routes } from '@/lib/navigation';
import HomeScreen from './HomeScreen';

export interface HomeParams {
  Home: { segment?: 'following' | 'forYou' } | undefined;
}

export const homeRoutes: Routes<HomeParams> = {
  Home: { path: '', screen: HomeScreen },
};
