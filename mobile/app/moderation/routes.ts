import type { Routes } from '@/lib/navigation';

export interface ModerationParams {
  Moderation: { tab?: 'reports' | 'claims' | 'suggestions' | 'suspended' } | undefined;
  Blocked: undefined;
}

export const moderationRoutes: Routes<ModerationParams> = {
  Moderation: { path: 'moderation', load: () => import('./ModerationScreen') },
  Blocked: { path: 'settings/blocked', load: () => import('./BlockedScreen') },
};
