import { api, fromValues } from '@food/core';
import { PASSWORD } from '../support/community';
import { report, reportOf, ruling } from '../support/moderation';
import { addOffer, offerBody, PROOF_PDF } from '../support/owners';
import { addDish, addVenue, LISBON, venueBody } from '../support/places';
import { addPost, plainJpeg, sendBytes, upload } from '../support/posts';
import { about, at, recommend } from '../support/profiles';
import { review, REVIEW_TEXT } from '../support/reviews';
import { makeOwner } from '../support/vote-changes';
import { TABLE_ROWS } from './tables';
import { listRows } from './list-rows';
import { exportRow, sharingRows } from './sharing-rows';

// A row is the status for each of ROLES, and what makes the request from the cast and the caller.
// A stranger's request is made for the diner. Whatever a request uses up, it makes anew.

const everyone = (status) => Array(5).fill(status);
const PUBLIC = everyone(200);
const SIGNED_IN = [401, 200, 200, 200, 200];
const OWNER = [401, 403, 403, 200, 403];
const OWNER_OR_MODERATOR = [401, 403, 403, 200, 200];
const MODERATOR = [401, 403, 403, 403, 200];
const NOT_THE_OWNER = [401, 200, 200, 403, 200];
/** For what others must not learn exists. */
const UPLOADER = (status) => [401, 404, 404, status, 404];

const of = ({ id }, body) => ({ params: { id }, body });
const ofVenue = (body) => (cast) => of(cast.venue, body);
const ofDish = (body) => (cast) => of(cast.dish, body);
const ofPost = (body) => (cast) => of(cast.post, body);
const ofOwner = (cast) => about(cast.owner);
const ofBystander = (cast) => about(cast.bystander);
const sending = (body) => () => ({ body });
const asking = (query) => () => ({ query });

const POSITION = { lat: LISBON.lat, lon: LISBON.lon };
const THREES = fromValues([3, 3, 3, 3, 3, 3]);
const VERDICT = { stars: 4, text: REVIEW_TEXT };
const DRAFT = offerBody({ status: 'draft' });

const newDraft = ({ owner, venue }) => addOffer(owner, venue, DRAFT);
const newDish = ({ bystander, venue }) => addDish(bystander, venue, crypto.randomUUID());
const newUpload = async ({ community, owner }, length) =>
  sendBytes(community, owner, await plainJpeg(), length);
const bystandersReview = ({ bystander, venue }) => review(bystander, venue);

async function recommended({ elsewhere }, caller) {
  await recommend(caller, elsewhere);
  return at(elsewhere);
}

const accounts = {
  getService: [PUBLIC],
  checkHandle: [PUBLIC, asking({ handle: 'the_owner' })],
  signUp: [
    PUBLIC,
    () => {
      const handle = `new_${crypto.randomUUID().slice(0, 8)}`;
      const account = { email: `${handle}@example.com`, password: PASSWORD, timeZone: 'UTC' };
      return { body: { ...account, handle, displayName: 'New' } };
    },
  ],
  signIn: [everyone(401), ({ owner }) => ({ body: { email: owner.email, password: 'a guess' } })],
  // No mail server or provider is set, so these refuse everyone alike.
  requestPasswordReset: [everyone(409), ({ owner }) => ({ body: { email: owner.email } })],
  resetPassword: [
    everyone(422),
    ({ owner }) => ({ body: { email: owner.email, code: 'AAAAAAAA', newPassword: 'taken over' } }),
  ],
  startSocialSignIn: [
    everyone(422),
    sending({ provider: 'google', client: 'web', challenge: 'a'.repeat(64) }),
  ],
  finishSocialSignIn: [everyone(422), sending({ code: 'a'.repeat(43), verifier: 'a'.repeat(43) })],
  signOut: [SIGNED_IN],
  changePassword: [SIGNED_IN, sending({ currentPassword: PASSWORD, newPassword: PASSWORD })],
  requestDeletion: [SIGNED_IN, sending({ confirm: 'DELETE' })],
  requestEmailCode: [[401, 409, 409, 409, 409], sending({ email: 'new@example.com' })],
  confirmEmail: [[401, 422, 422, 422, 422], sending({ code: 'AAAAAAAA' })],
  exportMyData: [SIGNED_IN],
  getMe: [SIGNED_IN],
  saveTaste: [SIGNED_IN, async (_, caller) => ({ body: (await caller.call(api.getMe)).taste })],
  saveHomeCity: [SIGNED_IN, sending({ cityId: LISBON.id })],
  changeProfile: [SIGNED_IN, sending({ bio: 'Hungry' })],
  pointEvents: [SIGNED_IN],
  notifications: [SIGNED_IN],
  unreadNotifications: [SIGNED_IN],
  readNotifications: [
    SIGNED_IN,
    async (_, caller) => ({
      body: { throughId: (await caller.call(api.notifications)).items[0].id },
    }),
  ],
  notificationSwitches: [SIGNED_IN],
  switchNotifications: [SIGNED_IN, sending({ like: true })],
};

const places = {
  createVenue: [SIGNED_IN, () => ({ body: venueBody() })],
  getVenue: [SIGNED_IN, ofVenue()],
  editVenue: [OWNER_OR_MODERATOR, ofVenue({ address: 'Rua Nova 2' })],
  fillVenueGaps: [
    SIGNED_IN,
    async ({ bystander }) =>
      of(await addVenue(bystander, { cuisines: [] }), { cuisines: ['thai'] }),
  ],
  givePrice: [NOT_THE_OWNER, ofVenue({ priceBand: 2 })],
  withdrawPrice: [SIGNED_IN, ofVenue()],
  suggestChange: [SIGNED_IN, ofVenue({ closedDown: true })],
  openSuggestions: [MODERATOR],
  decideSuggestion: [
    MODERATOR,
    async ({ bystander, venue }) =>
      of(await bystander.call(api.suggestChange, of(venue, { note: 'Moved' })), {
        decision: 'reject',
      }),
  ],
  mergeVenue: [
    MODERATOR,
    async ({ bystander, venue }) => of(await addVenue(bystander), { intoId: venue.id }),
  ],
  clearAddedDishes: [
    OWNER_OR_MODERATOR,
    async ({ community, owner }) => {
      const venue = await addVenue(owner);
      await makeOwner(community, owner, venue);
      return of(venue);
    },
  ],
  addDish: [SIGNED_IN, ofVenue({ name: 'Pad thai' })],
  getDish: [SIGNED_IN, ofDish()],
  editDish: [OWNER_OR_MODERATOR, ofDish({ name: 'Green Curry' })],
  deleteDish: [OWNER_OR_MODERATOR, async (cast) => of(await newDish(cast))],
  previewMenu: [OWNER, ({ venue }) => ({ ...of(venue), file: 'Pad thai 9' })],
  saveMenu: [OWNER, ofVenue({ dishes: [{ name: 'Pad thai', price: 9 }] })],
  geocode: [SIGNED_IN, asking({ q: 'lisbon' })],
  reverseGeocode: [SIGNED_IN, asking(POSITION)],
  mapCoverage: [SIGNED_IN, asking(POSITION)],
  listCities: [SIGNED_IN],
  forYou: [SIGNED_IN],
  dishesForYou: [SIGNED_IN],
  worthATry: [SIGNED_IN],
  dishGuide: [SIGNED_IN, asking({ name: 'Pad thai' })],
  dishNames: [SIGNED_IN, asking({ q: 'pad' })],
  typicalDishes: [SIGNED_IN, ofVenue()],
  nearbyVenues: [SIGNED_IN],
  tasteByExample: [SIGNED_IN, asking({})],
  tasteSuggestion: [SIGNED_IN],
  declineSuggestion: [SIGNED_IN, sending({ moves: [{ dimension: 'sour', direction: 'less' }] })],
  matchComparison: [SIGNED_IN],
  leftOutVenues: [SIGNED_IN, asking({})],
  leaveOut: [SIGNED_IN, ({ elsewhere }) => at(elsewhere)],
  bringBack: [SIGNED_IN, ({ elsewhere }) => at(elsewhere)],
  previewTaste: [SIGNED_IN, asking(THREES)],
  search: [SIGNED_IN, asking({ q: 'venue' })],
  searchPeople: [SIGNED_IN, asking({ q: 'the' })],
  nearbyCuisines: [SIGNED_IN, asking({})],
  trendingPlaces: [SIGNED_IN],
  trendingDishes: [SIGNED_IN],
  trendingPeople: [SIGNED_IN],
};

const reviews = {
  markHelpful: [SIGNED_IN, async (cast) => of(await bystandersReview(cast))],
  unmarkHelpful: [SIGNED_IN, async (cast) => of(await bystandersReview(cast))],
  venueFriends: [SIGNED_IN, ofVenue()],
  confirmVenueDiet: [OWNER, ofVenue({ dietary: [] })],
  reportDishDiet: [
    NOT_THE_OWNER,
    async ({ dish }, caller) => {
      await caller.send(api.rateDish, of(dish, { stars: 4 }));
      return of(dish, { diet: 'vegan' });
    },
  ],
  withdrawDietReport: [SIGNED_IN, ofDish()],
  rateVenue: [NOT_THE_OWNER, ofVenue({ stars: 4 })],
  rateDish: [NOT_THE_OWNER, ofDish({ stars: 4 })],
  unrateVenue: [SIGNED_IN, async ({ bystander }) => of(await addVenue(bystander))],
  unrateDish: [SIGNED_IN, async (cast) => of(await newDish(cast))],
  reviewVenue: [NOT_THE_OWNER, ofVenue(VERDICT)],
  reviewDish: [NOT_THE_OWNER, ofDish({ ...VERDICT, tasteTags: THREES })],
  deleteReview: [OWNER, async (cast) => of(await review(cast.owner, await addVenue(cast.owner)))],
  venueReviews: [SIGNED_IN, ofVenue()],
  dishReviews: [SIGNED_IN, ofDish()],
  venueReviewSummary: [SIGNED_IN, ofVenue()],
  dishReviewSummary: [SIGNED_IN, ofDish()],
  dinerReviews: [SIGNED_IN, ofBystander],
  ownRatings: [SIGNED_IN],
};

const posts = {
  createMedia: [
    UPLOADER(200),
    async (cast) => ({ body: { uploadId: await newUpload(cast), purpose: 'photo' } }),
  ],
  logMeal: [
    NOT_THE_OWNER,
    ({ venue, dish }) => ({ body: { venueId: venue.id, dishes: [{ dishId: dish.id, stars: 4 }] } }),
  ],
  ownVotes: [SIGNED_IN, ({ venue }) => of(venue)],
  createPost: [
    SIGNED_IN,
    async ({ community, venue }, caller) => ({
      body: { venueId: venue.id, photoPaths: [await upload(community, caller)] },
    }),
  ],
  getPost: [SIGNED_IN, ofPost()],
  editCaption: [OWNER, ofPost({ caption: 'Dinner' })],
  deletePost: [
    OWNER,
    async ({ community, owner, venue }) => of(await addPost(community, owner, venue.id)),
  ],
  followingFeed: [SIGNED_IN],
  userPosts: [SIGNED_IN, ofOwner],
  likePost: [SIGNED_IN, ofPost()],
  unlikePost: [SIGNED_IN, ofPost()],
  postComments: [SIGNED_IN, ofPost()],
  addComment: [SIGNED_IN, ofPost({ text: 'Nice' })],
  deleteComment: [
    OWNER,
    async (cast) => of(await cast.bystander.call(api.addComment, of(cast.post, { text: 'Hm' }))),
  ],
};

const profiles = {
  getProfile: [SIGNED_IN, ofBystander],
  unfollow: [SIGNED_IN, ofBystander],
  follow: [SIGNED_IN, ofBystander],
  userFollowers: [SIGNED_IN, ofBystander],
  userFollowing: [SIGNED_IN, ofBystander],
  suggestedPeople: [SIGNED_IN],
  userRecommendations: [SIGNED_IN, ofBystander],
  recommendedCities: [SIGNED_IN, ofBystander],
  ownRecommendation: [SIGNED_IN, recommended],
  recommend: [SIGNED_IN, ({ venue }) => ({ ...at(venue), body: { note: 'Go' } })],
  removeRecommendation: [SIGNED_IN, recommended],
  restoreRecommendation: [
    SIGNED_IN,
    async (cast, caller) => {
      await caller.call(api.removeRecommendation, await recommended(cast, caller));
      return at(cast.elsewhere);
    },
  ],
  moveRecommendation: [SIGNED_IN, ({ venue }) => ({ ...at(venue), body: { afterVenueId: null } })],
};

const owners = {
  claimVenue: [
    SIGNED_IN,
    async ({ community, bystander }, caller) => {
      const proofPath = await upload(community, caller, { bytes: PROOF_PDF, purpose: 'proof' });
      return of(await addVenue(bystander), { proofPath });
    },
  ],
  ownClaims: [SIGNED_IN],
  ownVenues: [SIGNED_IN],
  recordView: [SIGNED_IN, ofVenue()],
  venueStatistics: [OWNER, ofVenue()],
  venueOffers: [OWNER, ofVenue()],
  createOffer: [OWNER, ofVenue(DRAFT)],
  getOffer: [OWNER, async (cast) => of(await newDraft(cast))],
  editOffer: [OWNER, async (cast) => of(await newDraft(cast), DRAFT)],
  endOffer: [OWNER, async (cast) => of(await newDraft(cast))],
  deleteOffer: [OWNER, async (cast) => of(await newDraft(cast))],
  replyToReview: [OWNER, async (cast) => of(await bystandersReview(cast), { text: 'Thank you' })],
  deleteReply: [OWNER, async (cast) => of(await bystandersReview(cast))],
};

const moderation = {
  createReport: [SIGNED_IN, async ({ bystander }) => reportOf('venue', await addVenue(bystander))],
  reportedItems: [MODERATOR],
  decideReport: [
    MODERATOR,
    async ({ bystander, post }) => ruling(await report(bystander, 'post', post), 'reject'),
  ],
  dismissReporter: [
    MODERATOR,
    async ({ bystander, post }) => ({ params: { id: (await report(bystander, 'post', post)).id } }),
  ],
  pendingClaims: [MODERATOR],
  decideClaim: [MODERATOR, async (cast) => ruling(await cast.claim(cast.bystander), 'reject')],
  suspendedPeople: [MODERATOR],
  suspend: [MODERATOR, ({ pest }) => about(pest)],
  reinstate: [MODERATOR, ({ pest }) => about(pest)],
  blockedPeople: [SIGNED_IN],
  unblock: [SIGNED_IN, ({ pest }) => about(pest)],
  block: [SIGNED_IN, ({ pest }) => about(pest)],
};

/** By the route's name in the contract. */
export const JSON_ROWS = {
  ...accounts,
  ...places,
  ...reviews,
  ...posts,
  ...profiles,
  ...listRows,
  ...sharingRows,
  ...owners,
  ...moderation,
  ...TABLE_ROWS,
};

const TUS = { 'tus-resumable': '1.0.0' };
const ofUpload = (more) => async (cast) => ({
  url: `/v1/uploads/${await newUpload(cast, 100_000)}`,
  headers: TUS,
  ...(await more?.()),
});
const nextChunk = async () => ({
  headers: {
    ...TUS,
    'upload-offset': (await plainJpeg()).length,
    'content-type': 'application/offset+octet-stream',
  },
  payload: Buffer.from('more'),
});

/** The routes outside the contract, by method and OpenAPI path. They give `inject` its options. */
export const OTHER_ROWS = {
  'GET /health': [PUBLIC],
  'GET /v1/openapi.json': [PUBLIC],
  'GET /v1/auth/social/callback': [everyone(303)],
  'POST /v1/auth/social/callback': [everyone(303)],
  'GET /v1/map/tiles/{z}/{x}/{y}': [everyone(204), () => ({ url: '/v1/map/tiles/14/7776/6278' })],
  'GET /v1/map/glyphs/{font}/{range}': [PUBLIC, () => ({ url: '/v1/map/glyphs/any/0-255' })],
  'GET /v1/media/{*}': [[401, 404, 404, 200, 200], ({ proof }) => ({ url: `/v1/media/${proof}` })],
  'GET /v1/me/export/archive': [SIGNED_IN],
  'GET /v1/me/lists/{id}/export': exportRow,
  'OPTIONS /v1/uploads': [everyone(204)],
  'POST /v1/uploads': [
    [401, 201, 201, 201, 201],
    () => ({ headers: { ...TUS, 'upload-length': 9 } }),
  ],
  'HEAD /v1/uploads/{id}': [UPLOADER(200), ofUpload()],
  'PATCH /v1/uploads/{id}': [UPLOADER(204), ofUpload(nextChunk)],
  'DELETE /v1/uploads/{id}': [UPLOADER(204), ofUpload()],
};
