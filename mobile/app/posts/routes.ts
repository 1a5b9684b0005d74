import type { Routes } from '@/lib/navigation';

export interface PostsParams {
  Post: { id: string };
  Compose: { venueId?: string; dishId?: string } | undefined;
}

export const postsRoutes: Routes<PostsParams> = {
  Post: { path: 'posts/:id', load: () => import('./PostScreen') },
  Compose: { path: 'compose', gestures: true },
};
