import { api } from '@food/core';
import type { Feature } from '../../http/feature';
import { read, write } from '../../http/endpoint';
import { dinerReviews, ownRatings } from './diner';
import { venueFriends } from './friends';
import { setHelpful } from './helpful';
import { listReviews } from './lists';
import { deleteReview, publishReview } from './publish';
import { summarize } from './summary';
import { rate, unrate } from './votes';

export const reviewsFeature: Feature = {
  endpoints: [
    write(api.rateVenue, (writing, { params, body }) => rate(writing, 'venue', params.id, body)),
    write(api.rateDish, (writing, { params, body }) => rate(writing, 'dish', params.id, body)),
    write(api.unrateVenue, (writing, { params }) => unrate(writing, 'venue', params.id)),
    write(api.unrateDish, (writing, { params }) => unrate(writing, 'dish', params.id)),
    write(api.reviewVenue, (writing, { params, body }) =>
      publishReview(writing, 'venue', params.id, body),
    ),
    write(api.reviewDish, (writing, { params, body }) =>
      publishReview(writing, 'dish', params.id, body),
    ),
    write(api.deleteReview, async (writing, { params }) => {
      await deleteReview(writing, params.id);
      return {};
    }),
    read(api.venueReviews, (reading, { params, query }) =>
      listReviews(reading, 'venue', params.id, query),
    ),
    read(api.dishReviews, (reading, { params, query }) =>
      listReviews(reading, 'dish', params.id, query),
    ),
    read(api.venueReviewSummary, (reading, { params }) => summarize(reading, 'venue', params.id)),
    read(api.dishReviewSummary, (reading, { params }) => summarize(reading, 'dish', params.id)),
    write(api.markHelpful, (writing, { params }) => setHelpful(writing, params.id, true)),
    write(api.unmarkHelpful, (writing, { params }) => setHelpful(writing, params.id, false)),
    venueFriends,
    dinerReviews,
    ownRatings,
  ],
};
