import { api } from '@food/core';
import { visibleDiner } from '../../domain/people/people';
import { overseeing } from '../../domain/moderation/oversight';
import { recommendations } from '../../platform/db/schema';
import type { Feature } from '../../http/feature';
import { read, write } from '../../http/endpoint';
import { contextOf } from '../../platform/services';
import { listRecommendations, recommendedCities } from './list';
import {
  entryOf,
  forgetRemovals,
  moveRecommendation,
  recommend,
  removeRecommendation,
  restoreRecommendation,
} from './writes';

export const recommendationsFeature: Feature = {
  endpoints: [
    read(api.userRecommendations, async (given, { params, query }) => {
      const reading = await overseeing(given, params.handle);
      const author = await visibleDiner(reading.db, reading.viewer.id, params.handle);
      return listRecommendations(reading, author.id, query);
    }),
    read(api.recommendedCities, async (given, { params }) => {
      const reading = await overseeing(given, params.handle);
      const author = await visibleDiner(reading.db, reading.viewer.id, params.handle);
      return { cities: await recommendedCities(reading, author.id) };
    }),
    read(api.ownRecommendation, async ({ db, viewer }, { params }) => {
      const [entry] = await db
        .select({ note: recommendations.note })
        .from(recommendations)
        .where(entryOf(recommendations, viewer.id, params.venueId));
      return { saved: entry !== undefined, note: entry?.note ?? '' };
    }),
    write(api.recommend, (writing, { params, body }) =>
      recommend(writing, params.venueId, body.note),
    ),
    write(api.removeRecommendation, async (writing, { params }) => {
      await removeRecommendation(writing, params.venueId);
      return {};
    }),
    write(api.restoreRecommendation, async (writing, { params }) => {
      await restoreRecommendation(writing, params.venueId);
      return {};
    }),
    write(api.moveRecommendation, async (writing, { params, body }) => {
      await moveRecommendation(writing, params.venueId, body.afterVenueId);
      return {};
    }),
  ],
  jobs: [
    {
      name: 'forget-removed-recommendations',
      cron: '25 * * * *',
      run: (services) => forgetRemovals(contextOf(services)),
    },
  ],
};
