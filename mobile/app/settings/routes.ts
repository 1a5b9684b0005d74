import type { Routes } from '@/lib/navigation';

export interface SettingsParams {
  Notifications: undefined;
  Settings: undefined;
  Credits: undefined;
}

export const settingsRoutes: Routes<SettingsParams> = {
  Notifications: { path: 'notifications', load: () => import('./NotificationsScreen') },
  Settings: { path: 'settings', load: () => import('./SettingsScreen') },
  Credits: { path: 'credits', load: () => import('./CreditsScreen') },
};
