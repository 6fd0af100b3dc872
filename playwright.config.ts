import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {launchOptions, PHONE} from './testing/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  // These need MediaMTX, and have a configuration of their own.
  testIgnore: 'e2e/recorder/**',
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
