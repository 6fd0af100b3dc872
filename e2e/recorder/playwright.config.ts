import {defineConfig} from '@playwright/test';
import {common} from '../../playwright.config';

export default defineConfig(common, {
  testDir: '.',
  // Each test first has to record its footage, in real time.
  timeout: 280_000,
  expect: {timeout: 60_000},
  // The shaped link has a certificate of its own making.
  use: {ignoreHTTPSErrors: true, actionTimeout: 60_000},
  projects: [
    // The demo builds the preview anew, so nothing may be loading it meanwhile.
    {name: 'demo', testMatch: 'demo.spec.ts'},
    {name: 'app', testIgnore: 'demo.spec.ts', dependencies: ['demo']},
  ],
});
