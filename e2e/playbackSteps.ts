import {pointIn} from '../testing/browser/fingers';
import {expect, fillPeriod, openPlayback, until} from './fixtures';

/** The zone whose clocks now show that hour. */
export function zoneAtHour(hour) {
  const hoursBehind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** Last night is whole in this zone, whenever the tests run. */
export const MIDDAY_ZONE = zoneAtHour(12);

/** On this winter day London's clocks are UTC. */
export const at = time => Date.parse(`2025-01-15T${time}Z`);

export const clock = phone => phone.page.getByRole('timer');

export const untilPlaying = (phone, count = 1) =>
  until(
    async () =>
      (await phone.videos()).filter(({paused, frames}) => !paused && frames > 3)
        .length,
  ).toBe(count);

export async function show(phone, start, end, day = '2025-01-15') {
  await fillPeriod(phone, {day, start, end});
  await phone.tap('Show recording');
}

export async function openPaused(phone, start, end, ...moreCameras) {
  await openPlayback(phone);
  if (moreCameras.length) {
    await phone.chooseCameras(...moreCameras);
  }
  await show(phone, start, end);
  await phone.tap('Pause');
}

export async function goToTime(phone, typed) {
  await phone.tap('Go to time');
  await expect(phone.control('Time')).toBeFocused();
  await phone.page.keyboard.type(typed);
  await phone.tap('Go');
}

export const onTimeline = (phone, share) =>
  pointIn(phone.control('Timeline'), share);

export const tapTimeline = async (phone, share) =>
  phone.fingers.tap(await onTimeline(phone, share));

/** One parameter of each such request so far, as a time. */
export const timesAsked = (control, filter, parameter) =>
  control
    .requests(filter)
    .map(({url}) =>
      Date.parse(new URLSearchParams(url.split('?')[1]).get(parameter)),
    );
