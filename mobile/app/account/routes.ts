import type { Routes } from '@/lib/navigation';

export interface AccountParams {
  ResetPassword: { email?: string } | undefined;
  ChooseHandle: { code: string };
  ChangePassword: undefined;
}

export const accountRoutes: Routes<AccountParams> = {
  ResetPassword: { path: 'reset-password', open: true },
  ChooseHandle: { path: 'choose-handle', open: true },
  ChangePassword: { path: 'settings/password' },
};
