import { test as base, expect } from '@playwright/test';
import { postgresUrl } from '../../server/test/support/database';
import { httpClient, signUpAt } from '../../server/test/support/http-client';
import { storeSignIn, watchForFaults } from './app';
import { createTemplate, serveAlone } from './servers';

export { expect };
export { expectAccessible, screenshot } from './app';
export { PASSWORD } from '../../server/test/support/sign-up';

/** Every test gets a real server with data of its own. */
export const test = base.extend({
  /** Whether the server holds the sample community. */
  sample: [false, { option: true }],
  /** More environment variables for the server. */
  serverSettings: [{}, { option: true }],
  /** Origins that the app may reach besides its server, such as a test's identity provider. */
  otherOrigins: async ({ server }, provide) => provide(new Set([server.url])),

  templates: [
    async ({}, provide) => {
      const templates = new Map();
      await provide(templates);
      for (const template of templates.values()) await template.remove();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ templates, sample, serverSettings }, provide, testInfo) => {
      if (!postgresUrl && !templates.has(sample))
        templates.set(sample, await createTemplate(sample));
      const server = await serveAlone({ template: templates.get(sample), sample, serverSettings });
      await provide(server);
      if (testInfo.status !== testInfo.expectedStatus) console.log(server.output().slice(-4000));
      await server.remove();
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
