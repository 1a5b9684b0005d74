import type { ComponentType } from 'react';
import type { Routes } from '@/lib/navigation';

export interface SettingsParams {
  Notifications: undefined;
  Settings: undefined;
  Credits: undefined;
}

export const settingsRoutes: Routes<SettingsParams> = {
  Notifications: { path: 'notifications' },
  Settings: { path: 'settings' },
  Credits: { path: 'credits' },
};

/** What the header of every tab shows at its right. */
export const headerSlots: { bell?: ComponentType } = {};
