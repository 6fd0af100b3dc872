import {test as base, expect} from '@playwright/test';
import {PREVIEW_DIR} from '../scripts/preview';
import {ensureProgram} from '../scripts/programs';
import {startStandIn} from '../stand-in/server';
import {Phone} from '../testing/browser/phone';

/** Each test has a server of its own, and fails if the page throws or calls another host. */
export const test = base.extend({
  serverOptions: [{}, {option: true}],
  server: async ({serverOptions, timezoneId}, provide) => {
    const server = await startStandIn({
      previewDir: PREVIEW_DIR,
      ffmpeg: ensureProgram('ffmpeg'),
      timeZone: timezoneId,
      ptzVideo: false,
      ...serverOptions,
    });
    await provide(server);
    await server.close();
  },
  control: ({server}, provide) => provide(server.control),
  phone: async ({page, server}, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('request', request => {
      if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) {
        faults.push(`Asked for ${request.url()}`);
      }
    });
    await provide(new Phone(page, server.url));
    expect(faults).toEqual([]);
  },
});

export {expect};

export const until = read => expect.poll(read, {intervals: [50]});

/** The cameras whose video the server was asked for during the next while. */
export async function streamedCameras({page}, control, ms = 2500) {
  await page.waitForTimeout(300);
  const since = Date.now();
  await page.waitForTimeout(ms);
  const ids = control
    .requests({since})
    .filter(({call}) => /^(live|playback)/.test(call))
    .map(({cameraId}) => cameraId);
  return [...new Set(ids)].sort();
}

/** Winds the page's fake clock on until `locator` shows. */
export async function windUntil(page, locator, stepMs = 1000) {
  await expect(async () => {
    if (!(await locator.first().isVisible())) {
      await page.clock.fastForward(stepMs);
    }
    await expect(locator.first()).toBeVisible({timeout: 100});
  }).toPass({intervals: [50], timeout: 40_000});
}

export const stored = (page, slice) =>
  page.evaluate(
    key => JSON.parse(localStorage.getItem(key)),
    `persist:${slice}`,
  );

export async function storedUsage(page) {
  const {days} = await stored(page, 'usage');
  return Object.values(days).reduce((sum, bytes) => sum + bytes, 0);
}

export async function signOut(phone) {
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.control('Password')).toBeVisible();
}

/** Has the app reload the user, the sites and the cameras. */
export async function leaveAndReturn(phone) {
  await phone.setBackground(true);
  await phone.setBackground(false);
}

export async function openPtz(phone) {
  await phone.openGrid('manager');
  await phone.named('Main aisle').tap();
  await phone.tap('PTZ');
  await expect(phone.control('Home')).toBeVisible();
}

export async function openPlayback(phone, username) {
  await phone.openGrid(username);
  await phone.tab('Playback');
}

export async function fillPeriod(phone, {day, start, end}) {
  await phone.control('Date').fill(day);
  await phone.control('Start time').fill(start);
  await phone.control('End time').fill(end);
}
