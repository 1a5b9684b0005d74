import type { ComponentType } from 'react';
import { Bell } from '@/components/notifications/Bell';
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

/** What the header of every tab shows at its right. */
export const headerSlots: { bell?: ComponentType } = { bell: Bell };
