import type { Routes } from '@/lib/navigation';

export interface ListsParams {
  Lists: undefined;
  List: { id: string };
  /** The id is the venue's. */
  SaveVenue: { id: string };
  /** The id is that of the list to import into. */
  ImportPlaces: { id: string };
  /** The id may be `recommendations`. */
  ShareList: { id: string; cityId?: string };
  Guide: { token: string; report?: string };
}

export const listsRoutes: Routes<ListsParams> = {
  Lists: { path: 'lists', gestures: true },
  List: { path: 'lists/:id', gestures: true },
  SaveVenue: { path: 'venues/:id/save', gestures: true },
  ImportPlaces: { path: 'lists/:id/import', load: () => import('./ImportScreen') },
  ShareList: { path: 'lists/:id/share', load: () => import('./ShareListScreen') },
  Guide: { path: 'guides/:token', alias: ['g/:token'], load: () => import('./GuideScreen') },
};
