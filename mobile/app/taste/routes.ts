import type { Routes } from '@/lib/navigation';

export interface TasteParams {
  TasteSetup: undefined;
  NotForMe: undefined;
}

export const tasteRoutes: Routes<TasteParams> = {
  TasteSetup: { path: 'taste', load: () => import('./TasteSetupScreen') },
  NotForMe: { path: 'settings/not-for-me', load: () => import('./NotForMeScreen') },
};
