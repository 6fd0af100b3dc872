import {pointIn} from '../testing/browser/fingers';
import {expect, leaveAndReturn, until} from './fixtures';

export const sent = control =>
  control.ptzCommands('c1').map(({kind, direction}) => direction ?? kind);
export const moving = control => () => control.head('c1').moving;

export async function hold(phone, control, label = 'Pan left') {
  await phone.fingers.down(await pointIn(phone.control(label)));
  await until(moving(control)).toBe(true);
}

export const picture = phone =>
  phone.page.getByRole('img', {name: /^Main aisle,/});

/** Drags to the right from the middle of the picture, and leaves the finger down. */
export async function drag(phone, control, distance = 50) {
  const start = await pointIn(picture(phone));
  await phone.fingers.down(start);
  await phone.fingers.moveTo({x: start.x + distance, y: start.y});
  await until(moving(control)).toBe(true);
  return start;
}

/** The head stands, and the next move that a hold would send never comes. */
export async function expectStopped({page}, control) {
  await until(moving(control)).toBe(false);
  const {position} = control.head('c1');
  await page.waitForTimeout(700);
  expect(control.head('c1')).toMatchObject({moving: false, position});
  expect(sent(control).at(-1)).toBe('stop');
}

// The finger stays down through each of these, so a control is pressed as a screen reader would.
const press = (phone, label) => phone.control(label).dispatchEvent('click');

export const ENDINGS = {
  'a cancelled touch': ({phone}) => phone.fingers.cancel(),
  'sliding off': ({phone}) => phone.fingers.moveTo({x: 200, y: 5}, 0, 1),
  'closing the panel': ({page}) => page.keyboard.press('Escape'),
  'leaving the screen': ({phone}) => press(phone, 'Back'),
  'another tab': ({phone}) => press(phone, 'Open playback'),
  rotation: ({page}) => page.setViewportSize({width: 844, height: 390}),
  'going inactive': ({page}) =>
    page.evaluate(() => dispatchEvent(new Event('blur'))),
  'the background': ({phone}) => phone.setBackground(true),
  'a second finger on Stop': async ({phone}) =>
    phone.fingers.down(await pointIn(phone.control('Stop')), 1),
  'losing the network': async ({phone, context}) => {
    await context.setOffline(true);
    await expect(phone.text('This device is offline.')).toBeVisible();
    await expect(phone.control('Pan left')).toBeDisabled();
    await context.setOffline(false);
  },
  'a reload': ({page}) => page.reload(),
  'losing the camera': ({lose}) => lose('cameras', {online: false}),
  'losing the right': ({lose}) => lose('me', {canPtz: false}),
  'sign-out': ({page}) =>
    page.locator('[aria-label="Sign out"]').first().dispatchEvent('click'),
};

/**
 * Has the app ask for its user and cameras, and keeps the answers back, since it
 * asks for neither during a hold. The result sends one of them with a change.
 */
export async function keepAnswersBack(phone) {
  const kept = {};
  await phone.page.route(
    /\/(me|cameras)$/,
    async route => {
      const json = await (await route.fetch()).json();
      kept[route.request().url().split('/').at(-1)] ??= {route, json};
    },
    {times: 2},
  );
  await leaveAndReturn(phone);
  await until(() => Object.keys(kept).length).toBe(2);
  return (call, change) => {
    const {route, json} = kept[call];
    const changed = entry => ({...entry, ...change});
    return route.fulfill({json: json.map?.(changed) ?? changed(json)});
  };
}
