import {startRelay} from '../../bench/rig/relay';
import {Phone} from '../../testing/browser/phone';
import {expect} from '../fixtures';
import {recordings, test as base} from './fixtures';
import {withTimeCode} from './footage';
import {secondsIn, watchPicture} from './timeCode';

const THIN_LINK = {bitsPerSecond: 400_000, roundTripMs: 300};
const STARVED_LINK = {bitsPerSecond: 40_000, roundTripMs: 300};
/** The time code counts whole seconds, and the publisher takes a moment to start. */
const TOLERANCE_SECONDS = 3;

const test = base.extend({
  keyframeSeconds: [1, {option: true}],
  /** Starts the camera, and gives the true age of a sight's picture in seconds. */
  ageOf: async ({camera, keyframeSeconds}, provide) => {
    const file = test.info().outputPath('footage.mp4');
    await camera.publish(await withTimeCode(file, {keyframeSeconds}));
    const began = Date.now();
    await provide(({at, second}) => (at - began) / 1000 - second);
  },
  link: async ({server}, provide) => {
    const relay = await startRelay(server.url);
    await provide(relay);
    relay.close();
  },
});

const expectSeconds = (look, count, since = Date.now()) =>
  expect
    .poll(async () => secondsIn(await look(since)).length)
    .toBeGreaterThanOrEqual(count);

const passingForLive = (sights, ageOf) =>
  sights.filter(
    sight =>
      sight.label === 'Gate, Live' && ageOf(sight) > 15 + TOLERANCE_SECONDS,
  );

const longestJump = seconds =>
  Math.max(...seconds.slice(1).map((second, i) => second - seconds[i]));

async function playFromStart(phone) {
  await phone.tap('Back');
  await phone.tab('Playback');
  await phone.tap('Last hour');
  return Date.now();
}

test.describe('with 10 s segments', () => {
  test.use({keyframeSeconds: 10});

  test('live tells its true age, and playback runs through', async ({
    phone,
    page,
    server,
    ageOf,
  }) => {
    await expect
      .poll(async () => (await recordings(server.url))[0]?.seconds ?? 0)
      .toBeGreaterThan(32);
    await phone.openGrid();
    await phone.named('Gate').tap();
    const look = await watchPicture(page);
    await expectSeconds(look, 25);
    const live = await look();
    expect(passingForLive(live, ageOf)).toEqual([]);
    const last = live.findLast(({second}) => second);
    expect(last.label).toMatch(/^Gate, (Live|Delayed \d+ s)/);

    const since = await playFromStart(phone);
    await expectSeconds(look, 14, since);
    expect(longestJump(secondsIn(await look(since)))).toBeLessThanOrEqual(2);
  });
});

test('a thin link moves, and a starved one neither passes for live nor skips footage', async ({
  phone: direct,
  link,
  ageOf,
}) => {
  const phone = new Phone(direct.page, link.url);
  await phone.openGrid();
  await phone.named('Gate').tap();
  await link.shape(THIN_LINK);
  const look = await watchPicture(phone.page);
  await expectSeconds(look, 15);
  await expect(phone.control('Gate, Live')).toBeVisible();

  await link.shape(STARVED_LINK);
  // This is long enough for a picture that merely stutters to grow too old.
  await phone.page.waitForTimeout(25_000);
  await link.shape(THIN_LINK);
  await expect(phone.control('Gate, Live')).toBeVisible();
  await expectSeconds(look, 5);
  expect(passingForLive(await look(), ageOf)).toEqual([]);

  const since = await playFromStart(phone);
  await expectSeconds(look, 3, since);
  await link.shape(STARVED_LINK);
  await phone.page.waitForTimeout(25_000);
  await link.shape(THIN_LINK);
  await expectSeconds(look, 8);
  expect(longestJump(secondsIn(await look(since)))).toBeLessThanOrEqual(2);
});
