import type { Feature } from '../../http/feature';
import { previewMenu } from './preview';
import { saveMenu } from './save';
import { serveTableCards } from './table-card';

export const menusFeature: Feature = {
  endpoints: [previewMenu, saveMenu],
  mount: serveTableCards,
};
