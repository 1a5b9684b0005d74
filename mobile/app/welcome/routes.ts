import type { Routes } from '@/lib/navigation';
import WelcomeScreen from './WelcomeScreen';

export interface WelcomeParams {
  Welcome: undefined;
}

export const welcomeRoutes: Routes<WelcomeParams> = {
  Welcome: { path: 'welcome', screen: WelcomeScreen, open: true },
};
