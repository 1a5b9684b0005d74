import type { Feature } from '../../http/feature';
import { mountExport } from './export';
import { previewImport } from './preview';
import { importPlaces } from './save';

/** Lists on their way in from other apps, and out to them. */
export const listFilesFeature: Feature = {
  endpoints: [previewImport, importPlaces],
  mount: mountExport,
};
