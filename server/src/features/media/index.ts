import { subHours } from 'date-fns/subHours';
import { lte } from 'drizzle-orm';
import { uploads } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { createMedia } from './create';
import { mountFiles } from './serve';
import { sweepMedia, sweepUploads } from '../../domain/media/sweep';
import { mountUploads } from './tus';
import { UPLOAD_HOURS } from './upload-store';

export const mediaFeature: Feature = {
  endpoints: [createMedia],
  mount: async (app, services) => {
    await mountUploads(app, services);
    mountFiles(app, services);
  },
  jobs: [
    {
      name: 'sweep-media',
      cron: '17 * * * *',
      run: async (services) => {
        await sweepUploads(
          services,
          lte(uploads.createdAt, subHours(services.clock(), UPLOAD_HOURS)),
        );
        await sweepMedia(services);
      },
    },
  ],
};
