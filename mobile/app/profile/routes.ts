import type { Routes } from '@/lib/navigation';
import { gestureScreen } from '../shell/gestureScreen';

export interface ProfileParams {
  Profile: undefined;
  Diner: { handle: string; tab?: 'posts' | 'recommendations' };
  People: { handle: string; list: 'followers' | 'following' };
  ProfileForm: undefined;
}

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile', load: gestureScreen('Profile') },
  Diner: { path: 'diners/:handle', load: gestureScreen('Diner') },
  People: { path: 'diners/:handle/people/:list', load: () => import('./PeopleScreen') },
  ProfileForm: { path: 'profile/edit', load: () => import('./ProfileFormScreen') },
};
