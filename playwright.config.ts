import { defineConfig } from '@playwright/test';
import { workers } from './scripts/workers';
import { browserChoice } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: process.env.CI ? 180_000 : 60_000,
  expect: { timeout: process.env.CI ? 30_000 : 10_000 },
  retries: 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: process.env.CI ? 45_000 : 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { ...browserChoice(), args: ['--disable-quic', '--enable-unsafe-swiftshader'] },
  },
});
