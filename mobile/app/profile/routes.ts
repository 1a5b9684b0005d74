import type { Routes } from '@/lib/navigation';

export interface ProfileParams {
  Profile: undefined;
  Diner: { handle: string; tab?: 'posts' | 'recommendations' };
  People: { handle: string; list: 'followers' | 'following' };
  ProfileForm: undefined;
}

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile', gestures: true },
  Diner: { path: 'diners/:handle', gestures: true },
  People: { path: 'diners/:handle/people/:list', load: () => import('./PeopleScreen') },
  ProfileForm: { path: 'profile/edit', load: () => import('./ProfileFormScreen') },
};
