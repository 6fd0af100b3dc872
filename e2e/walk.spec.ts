import {expect, test} from '@playwright/test';
import {PREVIEW_DIR} from '../scripts/preview';
import {randomWalk} from '../testing/browser/walk';

test('a random walk breaks no promise', async ({browser}) => {
  const {violations} = await randomWalk({
    browser,
    previewDir: PREVIEW_DIR,
    seed: 1,
    steps: 200,
  });
  expect(violations).toEqual([]);
});
