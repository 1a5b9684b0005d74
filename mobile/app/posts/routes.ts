import type { Routes } from '@/lib/navigation';

export interface PostsParams {
  /** `comment` is the one to bring into view. */
  Post: { id: string; comment?: string };
  /** Media paths with commas, and the one to show first. */
  Photos: { paths?: string; start?: string };
  Compose: { venueId?: string; dishId?: string } | undefined;
}

export const postsRoutes: Routes<PostsParams> = {
  Post: { path: 'posts/:id', load: () => import('./PostScreen') },
  Photos: { path: 'photos', gestures: true },
  Compose: { path: 'compose', gestures: true },
};
