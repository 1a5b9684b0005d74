import type { Routes } from '@/lib/navigation';

export interface WelcomeParams {
  Welcome: undefined;
}

export const welcomeRoutes: Routes<WelcomeParams> = {
  Welcome: { path: 'welcome', open: true },
};
