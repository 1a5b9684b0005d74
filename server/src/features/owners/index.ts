import type { Feature } from '../../http/feature';
import { announceDueOffers } from './announce';
import { claimListEndpoints } from './claim-lists';
import { claimEndpoints } from './claims';
import { offerEndpoints } from './offers';
import { ownVenues } from './owned';
import { replyEndpoints } from './replies';
import { venueStatistics } from './statistics';
import { forgetOldViews, recordView } from './views';

export const ownersFeature: Feature = {
  endpoints: [
    ...claimEndpoints,
    ...claimListEndpoints,
    ownVenues,
    ...offerEndpoints,
    ...replyEndpoints,
    recordView,
    venueStatistics,
  ],
  jobs: [
    { name: 'announce-offers', cron: '* * * * *', run: announceDueOffers },
    { name: 'forget-old-views', cron: '23 3 * * *', run: forgetOldViews },
  ],
};
