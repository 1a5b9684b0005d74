import type { Routes } from '@/lib/navigation';
import type { SocialProof } from '@/lib/social/arrival';

export interface AccountParams {
  ResetPassword: { email: string };
  ChooseHandle: SocialProof & { suggestedName?: string };
  ChangePassword: undefined;
  Email: undefined;
}

export const accountRoutes: Routes<AccountParams> = {
  ResetPassword: {
    path: 'reset-password',
    open: true,
    load: () => import('./ResetPasswordScreen'),
  },
  ChooseHandle: { path: 'choose-handle', open: true, load: () => import('./ChooseHandleScreen') },
  Email: { path: 'settings/email', load: () => import('./EmailScreen') },
  ChangePassword: { path: 'settings/password', load: () => import('./ChangePasswordScreen') },
};
