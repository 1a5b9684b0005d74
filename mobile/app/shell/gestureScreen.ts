import type { RouteEntry } from '@/lib/navigation';

/** The `load` of a screen in `gestureBundle.ts`. */
export function gestureScreen(name: keyof typeof import('./gestureBundle')): RouteEntry['load'] {
  return async () => ({ default: (await import('./gestureBundle'))[name] });
}
