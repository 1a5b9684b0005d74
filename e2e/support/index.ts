import { api } from '@food/core';
import { test as base, expect } from '@playwright/test';
import { httpClient, signUpAt } from '../../server/test/support/http-client';
import { storeSignIn, watchForFaults } from './app';
import { createTemplate, serveAlone } from './servers';

export { expect };
export { expectAccessible, screenshot } from './app';
export { PASSWORD } from '../../server/test/support/sign-up';

/** Imports an extract, and waits for the server, which hears of another process's changes within a second. */
export async function importCity(server, file: string, account) {
  await server.admin('import-osm', file);
  await expect
    .poll(async () => (await account.call(api.search, { query: { type: 'venue' } })).items)
    .not.toEqual([]);
}

/** Every test gets a real server, with data of its own unless it says that it can share. */
export const test = base.extend({
  /** Whether the server holds the sample community. */
  sample: [false, { option: true }],
  /** For tests that read no list of everyone's things, and take no handle that another does. */
  sharesServer: [false, { option: true }],
  /** More environment variables for the server. */
  serverSettings: [{}, { option: true }],
  /** Origins that the app may reach besides its server, such as a test's identity provider. */
  otherOrigins: async ({ server }, provide) => provide(new Set([server.url])),

  /** Makes a thing once for a worker, and removes it at the worker's end. */
  once: [
    async ({}, provide) => {
      const made = new Map();
      await provide(async (name, make) => {
        if (!made.has(name)) made.set(name, await make());
        return made.get(name);
      });
      for (const thing of made.values()) await thing.remove();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ once, sample, sharesServer, serverSettings }, provide, testInfo) => {
      const template = await once(`template ${sample}`, () => createTemplate(sample));
      const serve = () => serveAlone({ template, sample, serverSettings });
      const server = await (sharesServer ? once(`server ${sample}`, serve) : serve());
      await provide(server);
      if (testInfo.status !== testInfo.expectedStatus) console.log(server.output().slice(-4000));
      if (!sharesServer) await server.remove();
    },
    { timeout: 300_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  faults: [
    async ({ context, otherOrigins }, provide) => {
      const faults = await watchForFaults(context, (url) => otherOrigins.has(url.origin));
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** The API without a sign-in. */
  stranger: ({ server }, provide) => provide(httpClient(server.url)),

  /** Signs up a diner, and gives their `call`, `send` and `upload`. */
  diner: ({ server }, provide) => provide((details) => signUpAt(server.url, details)),

  moderator: ({ server, diner }, provide) =>
    provide(async (details) => {
      const account = await diner(details);
      await server.admin('grant-moderator', account.handle);
      return account;
    }),

  /** Opens the app at a path, signed in as a diner, or signed out for `null`. */
  openAs: ({ page, server }, provide) =>
    provide(async (account, path = '/') => {
      await storeSignIn(page, server.url, account?.token ?? null);
      await page.goto(path);
    }),
});
