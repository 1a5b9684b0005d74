import { readdirSync, readFileSync } from 'node:fs';
import { api } from '@food/core';
import { LISBON } from '../server/test/support/places';
import { expect, expectAccessible, screenshot, test } from './support';
import { enlargeText, layoutFaults } from './support/layout';
import { communityOfLongNames } from './support/long-names';

/** Each screen's address, by the name of its picture. */
function addressesIn({ guideToken, me, friend, venue, bare, own, dish, post, table }) {
  return {
    home: '/',
    following: '/?segment=following',
    taste: '/taste',
    search: '/search',
    trending: '/trending',
    'trending-dishes': '/trending?tab=dishes',
    'trending-people': '/trending?tab=people',
    venue: `/venues/${venue.id}`,
    'venue-bare': `/venues/${bare.id}`,
    'venue-map': `/venues/${own.id}/map?move=1`,
    suggest: `/venues/${venue.id}/suggest`,
    dish: `/dishes/${dish.id}`,
    reviews: `/venues/${venue.id}/reviews`,
    'write-review': `/review?venueId=${venue.id}&dishId=${dish.id}`,
    meal: `/meal?venueId=${venue.id}&dishes=${dish.id.slice(-6)}`,
    'own-reviews': `/diners/${me.handle}/reviews`,
    profile: '/profile',
    'profile-form': '/profile/edit',
    lists: '/lists',
    'want-to-try': '/lists/want-to-try',
    been: '/lists/been',
    import: '/lists/want-to-try/import',
    'share-list': '/lists/recommendations/share',
    guide: `/guides/${guideToken}`,
    'save-venue': `/venues/${venue.id}/save`,
    'find-people': '/search?type=people',
    'own-list': `/diners/${me.handle}?tab=recommendations`,
    diner: `/diners/${friend.handle}?tab=recommendations`,
    people: `/diners/${me.handle}/people/followers`,
    post: `/posts/${post.id}`,
    photos: `/photos?paths=${post.photoPaths.join()}`,
    compose: `/compose?venueId=${venue.id}&dishId=${dish.id}`,
    'add-place': '/add-place',
    tables: '/tables',
    table: `/tables/${table.id}`,
    points: '/points',
    notifications: '/notifications',
    settings: '/settings',
    credits: '/credits',
    password: '/settings/password',
    email: '/settings/email',
    blocked: '/settings/blocked',
    notForMe: '/settings/not-for-me',
    dashboard: '/dashboard',
    claim: `/claim?venueId=${venue.id}`,
    'own-venue': `/venues/${own.id}`,
    'own-venue-reviews': `/venues/${own.id}/reviews`,
    manage: `/dashboard/${own.id}`,
    offer: `/dashboard/${own.id}/offer`,
    'edit-venue': `/venues/${own.id}/edit`,
    menu: `/venues/${venue.id}/menu`,
    'add-menu': `/dashboard/${own.id}/menu`,
    'edit-dishes': `/venues/${own.id}/edit/dishes`,
    'edit-dish': `/venues/${own.id}/edit/dish`,
    reports: '/moderation',
    claims: '/moderation?tab=claims',
    suggestions: '/moderation?tab=suggestions',
    suspended: '/moderation?tab=suspended',
  };
}

const SIGNED_OUT = { welcome: '/welcome' };

/** No link opens these. The account's tests reach them. */
const UNLINKED = ['/reset-password', '/choose-handle'];

/** The app's routes that none of the addresses opens. */
function routesMissedBy(addresses: string[]) {
  const paths = addresses.map((address) => address.split('?')[0]);
  return readdirSync('mobile/app', { recursive: true })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...readFileSync(`mobile/app/${file}`, 'utf8').matchAll(/path: '(.*?)'/g)])
    .map(([, route]) => new RegExp(`^/${route.replace(/:\w+/g, '[^/]+')}$`))
    .filter((route) => !paths.some((path) => route.test(path)));
}

const PHONES = [
  { width: 320, height: 568, textScale: 1.5 },
  { width: 430, height: 932, textScale: 1 },
];

for (const { width, height, textScale } of PHONES) {
  test.describe(`${width} points wide, with text at ${textScale * 100}%`, () => {
    test.use({
      viewport: { width, height },
      geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
      permissions: ['geolocation'],
    });

    test('every screen holds long names, and is accessible', async ({
      page,
      diner,
      moderator,
      openAs,
    }) => {
      test.setTimeout(900_000);
      const community = await communityOfLongNames({ diner, moderator });
      const { url } = await community.friend.call(api.makeGuideLink, {
        params: { id: 'recommendations' },
      });
      const signedIn = addressesIn({ ...community, guideToken: url.split('/').pop() });
      expect(
        routesMissedBy([...Object.values({ ...signedIn, ...SIGNED_OUT }), ...UNLINKED]),
      ).toEqual([]);
      await enlargeText(page, textScale);

      for (const [account, addresses] of [
        [community.me, signedIn],
        [null, SIGNED_OUT],
      ]) {
        await openAs(account);
        for (const [name, address] of Object.entries(addresses)) {
          await test.step(name, async () => {
            await page.goto(address);
            await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
            await expect(page.getByRole('group', { name: 'Loading' })).toHaveCount(0);
            await screenshot(page, `${width}-${name}`);
            expect.soft(await layoutFaults(page), name).toEqual([]);
            await expectAccessible(page);
          });
        }
      }
    });
  });
}
