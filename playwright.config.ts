import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {launchOptions, PHONE} from './testing/browser/chromium';

/** What the tests on a real recorder share with these. */
export const common = defineConfig({
  fullyParallel: true,
  // Most of a test is spent waiting for video, so one more than the cores.
  workers: Math.min(availableParallelism() + 1, 4),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

const FILMED = 'e2e/ptzPicture.spec.ts';

export default defineConfig(common, {
  testDir: 'e2e',
  projects: [
    // The recorder's tests need MediaMTX, and have a configuration of their own.
    {name: 'app', testIgnore: ['e2e/recorder/**', FILMED]},
    // The stand-in draws and encodes this video as it plays, and falls behind on a shared processor.
    {name: 'filmed', testMatch: FILMED, workers: 1, dependencies: ['app']},
  ],
});
