import {footageOnScreen} from '../testing/browser/footage';
import {expect, openPlayback, test, until} from './fixtures';
import {at, clock, show} from './playbackSteps';

async function showFirstHour(phone) {
  await openPlayback(phone);
  await show(phone, '00:00', '01:00');
}

/** Files of 2 s that start on odd microseconds and lie 200 ms apart. */
const FILES = Array.from({length: 1800}, (_, n) => ({
  start: at('00:00:00') + n * 2000 + 0.174,
  end: at('00:00:00') + n * 2000 + 1800,
}));

test('a recording that starts within a millisecond plays', async ({
  phone,
  control,
}) => {
  control.setRecordings('c1', [
    {start: at('00:32:20.756') + 0.174, end: at('00:40:00')},
  ]);
  await showFirstHour(phone);
  await until(() => footageOnScreen(phone, control)).toBeGreaterThan(
    at('00:32:21'),
  );
  expect(control.requests({call: 'playback'})).toMatchObject([{status: 200}]);
});

for (const [server, features, reach] of [
  ['joins them', {}, '00:00:30'],
  ['stops at each gap', {stopAtTinyGaps: true}, '00:00:06'],
  ['refuses each gap', {refuseAtTinyGaps: true}, '00:00:06'],
]) {
  test(`files a moment apart play as one, with a true clock, on a server that ${server}`, async ({
    phone,
    control,
  }) => {
    control.setRecordings('c1', FILES);
    control.setFeatures(features);
    await showFirstHour(phone);
    await phone.tap('8×');
    await until(() => footageOnScreen(phone, control)).toBeGreaterThan(
      at(reach),
    );
    await phone.tap('Pause');
    await expect(phone.text(/^Skipped/)).toHaveCount(0);
    await until(async () => {
      const told = at(await clock(phone).textContent()) + 500;
      return Math.abs((await footageOnScreen(phone, control)) - told);
    }).toBeLessThan(750);
  });
}
