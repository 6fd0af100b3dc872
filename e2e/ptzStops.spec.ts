import {pointIn} from '../testing/browser/fingers';
import {expect, openPtz, signOut, test, until, windUntil} from './fixtures';
import {hold, moving} from './steering';

const WARNING = 'Camera may still be moving: Main aisle';

test('a web page does not confirm a stop', async ({phone, control}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.setFault('ptzStop', {kind: 'junk'}, {times: 3});
  await phone.fingers.up();
  await until(moving(control)).toBe(false);
});

test('a preset soon after a failed move is reached', async ({
  phone,
  control,
}) => {
  const aim = {pan: -48, tilt: 8, zoom: 1.2};
  control.setPresets('c1', [{id: 'p1', name: 'Home', index: 1, aim}]);
  await openPtz(phone);
  control.setFault('ptzMove', {kind: 'status', status: 503});
  await phone.fingers.tap(await pointIn(phone.control('Pan left')));
  await expect(phone.text(/503/)).toBeVisible();
  await phone.tap('Home');
  await expect
    .poll(() => control.head('c1').position, {timeout: 20_000})
    .toEqual(aim);
});

test('a stop whose retries ran out goes again when the server answers', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await openPtz(phone);
  await hold(phone, control);
  control.setFault('ptzStop', {kind: 'drop'});
  await phone.fingers.up();
  await windUntil(page, phone.text(WARNING));
  await page.clock.fastForward(70_000);
  control.clearFaults();
  await until(async () => {
    await page.clock.fastForward(5000);
    return control.head('c1').moving;
  }).toBe(false);
});

test('the warning names its camera on Sign-in, until the next session stops it', async ({
  phone,
  page,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.setFault('ptzStop', {kind: 'drop'});
  await phone.fingers.up();
  await phone.tap('Back');
  await signOut(phone);
  await expect(phone.text(WARNING)).toBeVisible();
  await page.reload();
  await expect(phone.text(WARNING)).toBeVisible();

  control.clearFaults();
  await phone.signIn('manager');
  await until(moving(control)).toBe(false);
  await expect(phone.text(WARNING)).toHaveCount(0);
});

test('a session that expires during a hold leaves a warning, until it is dismissed', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.revokeRefreshTokens();
  control.expireAccessTokens();
  await expect(phone.text('Session expired')).toBeVisible();
  await phone.fingers.up();
  await expect(phone.text(WARNING)).toBeVisible();
  await phone.tap('Dismiss');
  await expect(phone.text(WARNING)).toHaveCount(0);
});

test('a right withdrawn during a hold takes the panel away, and leaves a warning', async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await hold(phone, control);
  control.setUser('manager', {canPtz: false});
  await expect(phone.control('Pan left')).toHaveCount(0);
  await phone.fingers.up();
  await expect(phone.text(WARNING)).toBeVisible();
  expect(control.requests({call: 'ptzStop'})).not.toEqual([]);
  await phone.tap('Back');
  await phone.tab('Media');
  await expect(phone.text(WARNING)).toBeVisible();
});

test('Stop on an offline camera that never moved gives an error, and no warning', async ({
  phone,
}) => {
  await phone.openGrid('manager');
  await phone.tap('16 tiles');
  await phone.tap('Next page');
  await phone.named('Roof').tap();
  await phone.tap('PTZ');
  await phone.tap('Stop');
  await expect(phone.text(/503|^The camera is offline$/)).toBeVisible();
  await expect(phone.text(/may still be moving/)).toHaveCount(0);
});
