import {FakeClock} from '../testing/fakeClock';
import {SECOND, wait} from './clock';
import {locate} from './location';

test('one reading is taken, and none follows it', async () => {
  const clock = new FakeClock();
  const here = {lat: 51.5, lon: -0.12, accuracyM: 20};
  const read = jest.fn(async () => here);
  const location = await locate({askPermission: async () => true, read}, clock);
  await clock.advance(60 * SECOND);
  expect(location).toEqual({...here, permission: 'granted'});
  expect(read).toHaveBeenCalledTimes(1);
});

test('a reading is given up 10 s after the user has allowed it', async () => {
  const clock = new FakeClock();
  const located = jest.fn();
  const locator = {
    askPermission: () => wait(clock, 30 * SECOND).then(() => true),
    read: () => new Promise(() => {}),
  };
  locate(locator, clock).then(located);
  await clock.advance(40 * SECOND - 1);
  expect(located).not.toHaveBeenCalled();

  await clock.advance(1);
  expect(located).toHaveBeenCalledWith({
    lat: null,
    lon: null,
    accuracyM: null,
    permission: 'granted',
  });
});
