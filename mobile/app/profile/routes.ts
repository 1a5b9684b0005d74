import type { Routes } from '@/lib/navigation';

export interface ProfileParams {
  Profile: undefined;
  Diner: { handle: string; tab?: 'posts' | 'recommendations' };
  People: { handle: string; list: 'followers' | 'following' };
  ProfileForm: undefined;
}

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile' },
  Diner: { path: 'diners/:handle' },
  People: { path: 'diners/:handle/people/:list' },
  ProfileForm: { path: 'profile/edit' },
};
