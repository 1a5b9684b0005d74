import type { Routes } from '@/lib/navigation';

export interface TablesParams {
  /** With neither `id` nor `join` (a link's code), the diner's tables. `invite` is a handle. */
  Table: { id?: string; join?: string; start?: 'now'; invite?: string } | undefined;
}

export const tablesRoutes: Routes<TablesParams> = {
  Table: { path: 'tables/:id?', load: () => import('./TableScreen') },
};
