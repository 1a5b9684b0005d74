import type { Routes } from '@/lib/navigation';

export interface TasteParams {
  TasteSetup: undefined;
}

export const tasteRoutes: Routes<TasteParams> = {
  TasteSetup: { path: 'taste', load: () => import('./TasteSetupScreen') },
};
