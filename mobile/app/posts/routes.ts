import type { Routes } from '@/lib/navigation';
import { gestureScreen } from '../shell/gestureScreen';

export interface PostsParams {
  Post: { id: string };
  Compose: { venueId?: string; dishId?: string } | undefined;
}

export const postsRoutes: Routes<PostsParams> = {
  Post: { path: 'posts/:id', load: () => import('./PostScreen') },
  Compose: { path: 'compose', load: gestureScreen('Compose') },
};
