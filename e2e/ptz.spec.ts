import {pointIn} from '../testing/browser/fingers';
import {
  expect,
  leaveAndReturn,
  openPtz,
  signOut,
  test,
  until,
} from './fixtures';
import {expectStopped, hold, sent} from './steering';

test('check 6: a hold moves at the chosen speed, a release stops, a preset is called', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  const start = control.head('c1').position;
  await hold(phone, control);
  await until(() => sent(control).length).toBeGreaterThan(2);
  await phone.fingers.up();
  await expectStopped(phone, control);
  expect(control.ptzCommands('c1')[0]).toMatchObject({
    direction: 'left',
    speed: 5,
  });
  expect(sent(control).join(' ')).toMatch(/^(left ){3,}stop( stop)?$/);
  expect(control.head('c1').position.pan).toBeLessThan(start.pan);

  const second = phone.page
    .getByRole('group', {name: 'Presets'})
    .getByRole('button')
    .nth(1);
  await second.tap();
  await until(() => control.ptzCommands('c1').at(-1)).toMatchObject({
    kind: 'preset',
    index: 2,
  });
  await expect(second).toHaveAttribute('aria-current', 'true');
  await phone.tap('Stop');
  await expect(second).toHaveAttribute('aria-current', 'false');

  await phone.control('Speed').fill('9');
  await phone.tap('Back');
  await phone.named('Main aisle').tap();
  await phone.tap('PTZ');
  await phone.fingers.tap(await pointIn(phone.control('Zoom in')));
  await until(() => control.ptzCommands('c1')).toContainEqual(
    expect.objectContaining({direction: 'zoomIn', speed: 9}),
  );
});

test('check 7: there is no PTZ without the right, or on a fixed camera', async ({
  phone,
}) => {
  await phone.openGrid('employee');
  await phone.named('Main aisle').tap();
  await expect(phone.control('Screenshot')).toBeVisible();
  await expect(phone.control('PTZ')).toHaveCount(0);
  await phone.tap('Back');
  await signOut(phone);
  await phone.openGrid('manager');
  await phone.named('Tills').tap();
  await expect(phone.control('Screenshot')).toBeVisible();
  await expect(phone.control('PTZ')).toHaveCount(0);
});

test('sign-out sends an owed stop before it drops the tokens', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.setFault('ptzStop', {kind: 'status', status: 503});
  await phone.fingers.up();
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  control.clearFaults();
  await expect(phone.control('Password')).toBeVisible();
  await expectStopped(phone, control);
});

test('the thumb slides between arrows, and a stop goes before a zoom', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  await phone.fingers.moveTo(await pointIn(phone.control('Tilt up')), 0, 1);
  await until(() => sent(control).at(-1)).toBe('up');
  await phone.fingers.moveTo(await pointIn(phone.control('Zoom in')), 0, 1);
  await until(() => sent(control).at(-1)).toBe('zoomIn');
  await phone.fingers.up();
  await expectStopped(phone, control);
  expect(sent(control).join(' ')).toMatch(
    /^(left )+(up )+(stop )+(zoomIn )+stop/,
  );
});

test('only the finger that began a hold steers or ends it', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  await phone.fingers.down(await pointIn(phone.control('Pan right')), 1);
  await phone.fingers.up(1);
  const before = sent(control).length;
  await until(() => sent(control).length).toBeGreaterThan(before);
  expect(new Set(sent(control))).toEqual(new Set(['left']));

  await phone.fingers.down(await pointIn(phone.control('Tilt up')), 1);
  await phone.fingers.up(0);
  await expectStopped(phone, control);
});

test('a move that arrives after the stop is stopped too', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  control.setFault('ptzMove', {kind: 'slow', ms: 800});
  await phone.fingers.tap(await pointIn(phone.control('Pan left')));
  await until(() => sent(control).join(' ')).toMatch(/^stop.* left.* stop$/);
  await expectStopped(phone, control);
});

test('dropped stops are retried, and the screen is honest meanwhile', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.setFault('ptzStop', {kind: 'drop'});
  await phone.fingers.up();
  await expect(phone.text(/Stopping…/)).toBeVisible();
  await expect(phone.text(/Camera may still be moving/)).toBeVisible();
  await phone.tap('Back');
  await expect(
    phone.text('Camera may still be moving: Main aisle'),
  ).toBeVisible();
  expect(control.head('c1').moving).toBe(true);
  control.clearFaults();
  await expectStopped(phone, control);
  await expect(phone.text(/Camera may still be moving/)).toHaveCount(0);
});

test('a token that expires mid-hold is renewed, and the release still stops', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await phone.untilLive(1);
  await hold(phone, control);
  const expiredAt = Date.now();
  control.expireAccessTokens();
  const served = () =>
    control
      .requests({since: expiredAt + 1})
      .filter(({status}) => status < 300)
      .map(({url}) => url)
      .join();
  await until(served).toMatch(/auth\/refresh.*ptz\/move/);
  // The picture takes the new token too, without waiting for the hold to end.
  await until(served).toMatch(/auth\/refresh.*init\.mp4/);
  control.expireAccessTokens();
  await phone.fingers.up();
  await expectStopped(phone, control);
});

test("a screen reader's activation gives a step", async ({phone, control}) => {
  await openPtz(phone);
  await phone.control('Tilt down').press('Enter');
  await until(() => sent(control).join(' ')).toMatch(/^down stop/);
});

test('the last of 256 presets can be reached, and an empty list says so', async ({
  phone,
  page,
  control,
}) => {
  const presets = Array.from({length: 256}, (_, n) => ({
    id: `p${n}`,
    name: n ? `Spot ${n}` : 'Home',
    index: n,
  }));
  control.setPresets('c1', presets.reverse());
  await openPtz(phone);
  await phone.control('Home').hover();
  await until(async () => {
    await page.mouse.wheel(0, 5000);
    return phone.control('Spot 255').count();
  }).toBe(1);
  await phone.tap('Spot 255');
  await until(() => control.ptzCommands('c1')).toMatchObject([{index: 255}]);

  control.setPresets('c1', []);
  await phone.tap('Close panel');
  await leaveAndReturn(phone);
  await phone.tap('PTZ');
  await expect(phone.text('This camera has no presets.')).toBeVisible();
});
