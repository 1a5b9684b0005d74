import Bugsnag from '@bugsnag/expo';
import { api } from '@food/core';
import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { fetchRead } from '@/lib/api';
import { reportCrash, startCrashReports } from '@/lib/crash';
import { publish } from '@/lib/outbox';
import { fakeServer, signInAs } from '@/test/api';
import { toast, venue, VENUE_ID } from './support';

const CAPTION = 'Secret supper with Inês';
const REVIEW = 'A private opinion about the octopus.';
const SECRETS = /Secret|supper|octopus|ramen|38\.71|9\.14|example\.com|token-of|Costa|11111111/i;

/** Bugsnag's own notifier runs; only its last step, `fetch`, is replaced. */
const sent = jest.fn(async () => ({ ok: true, text: async () => '' }));
const reports = () => sent.mock.calls.map(([, { body }]) => body);

let server;
beforeEach(async () => {
  globalThis.fetch = sent;
  sent.mockClear();
  server = fakeServer();
  await signInAs();
});

async function start() {
  Constants.expoConfig.extra.bugsnagApiKey = 'a'.repeat(32);
  await act(async () => startCrashReports());
}

test('without a key, nothing starts', () => {
  startCrashReports();
  reportCrash(new Error('Broken'));
  expect(Bugsnag.isStarted()).toBe(false);
});

test("starting sends nothing, and switches off NetInfo's probe", async () => {
  await start();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(reports()).toEqual([]);
});

test('a failed publish is reported with the user id, and nothing that the diner wrote', async () => {
  await start();
  server.on(api.getVenue, venue(VENUE_ID));
  server.refuse(api.createPost, 422, { message: CAPTION, fields: { caption: CAPTION } });
  server.refuse(api.reviewVenue, 403, { code: 'forbidden', message: REVIEW });
  const post = { body: { venueId: VENUE_ID, caption: CAPTION, photoPaths: ['a'] } };
  const review = { params: { id: VENUE_ID }, body: { stars: 2, text: REVIEW } };
  const search = { query: { q: 'ramen', lat: 38.71, lon: -9.14 } };
  await fetchRead(api.createPost, post).catch(() => undefined);
  await fetchRead(api.forYou, search).catch(() => undefined);
  await publish(api.reviewVenue, review, { kind: 'review', title: 'Tasca' });

  await waitFor(() => expect(reports()).toHaveLength(3));
  const [event] = JSON.parse(reports()[2]).events;
  expect(event.exceptions[0].errorMessage).toBe('PUT /venues/:id/review: 403 forbidden');
  expect(event.user).toEqual({ id: 'id-of-ana' });
  expect(event.device.id).toBeUndefined();
  expect(reports().join()).not.toMatch(SECRETS);
});

test.each([
  ['an error that quotes a caption', new TypeError(`Cannot read ${CAPTION}\n${REVIEW}`)],
  ['an error with a cause', new Error('Failed', { cause: { caption: CAPTION } })],
  ['a thrown object', { caption: CAPTION, email: 'ana@example.com' }],
])('%s, unhandled, is reported without its words', async (_, thrown) => {
  await start();
  Bugsnag.notify(thrown);
  await waitFor(() => expect(reports()).toHaveLength(1));
  expect(reports()[0]).not.toMatch(SECRETS);
});

test('the app carries on silently when Bugsnag is unreachable', async () => {
  await start();
  const warn = jest.spyOn(console, 'warn');
  sent.mockRejectedValueOnce(new TypeError('Network request failed'));
  reportCrash(new Error('Broken'));
  await waitFor(() => expect(sent).toHaveBeenCalled());
  expect(warn).not.toHaveBeenCalled();
  expect(toast()).toBeUndefined();
});
