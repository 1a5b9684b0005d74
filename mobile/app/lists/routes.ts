import type { Routes } from '@/lib/navigation';

export interface ListsParams {
  Lists: undefined;
  List: { id: string };
  /** The id is the venue's. */
  SaveVenue: { id: string };
}

export const listsRoutes: Routes<ListsParams> = {
  Lists: { path: 'lists', gestures: true },
  List: { path: 'lists/:id', gestures: true },
  SaveVenue: { path: 'venues/:id/save', gestures: true },
};
