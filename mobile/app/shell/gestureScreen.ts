import type { LoadScreen } from '@/lib/navigation';

/** The `load` of a screen in `gestureBundle.ts`. */
export function gestureScreen(name: keyof typeof import('./gestureBundle')): LoadScreen {
  return async () => ({ default: (await import('./gestureBundle'))[name] });
}
