import {pointIn} from '../testing/browser/fingers';
import {expect, openPtz, test, until} from './fixtures';
import {drag, expectStopped, moving, picture, sent} from './steering';

const lastCommand = control => () => control.ptzCommands('c1').at(-1);

test("a drag steers by its larger axis, up to the slider's speed, and rests near its start", async ({
  phone,
  control,
}) => {
  await openPtz(phone);
  await phone.control('Speed').fill('7');
  await phone.fingers.tap(await pointIn(picture(phone)));
  const {x, y} = await drag(phone, control, 20);
  expect(control.ptzCommands('c1')[0]).toMatchObject({
    direction: 'right',
    speed: 1,
  });
  await phone.fingers.moveTo({x: x + 150, y: y - 60});
  await until(lastCommand(control)).toMatchObject({
    direction: 'right',
    speed: 7,
  });
  await phone.fingers.moveTo({x: x + 20, y: y - 45});
  await until(lastCommand(control)).toMatchObject({direction: 'up', speed: 4});
  await phone.fingers.moveTo({x: x + 5, y: y - 5});
  await expectStopped(phone, control);
  await phone.fingers.moveTo({x: x - 40, y});
  await until(moving(control)).toBe(true);
  await phone.fingers.up();
  await expectStopped(phone, control);
});

test('a fine step outlasts the lift, and ends after 300 ms', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await openPtz(phone);
  await expect(phone.control('Fine steps')).not.toBeChecked();
  await phone.tap('Fine steps');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await phone.fingers.tap(await pointIn(phone.control('Zoom in')));
  await until(lastCommand(control)).toMatchObject({
    direction: 'zoomIn',
    speed: 1,
  });
  await page.clock.runFor(299);
  await page.evaluate(() => fetch('/'));
  expect(sent(control)).toEqual(['zoomIn']);
  await page.clock.runFor(1);
  await until(moving(control)).toBe(false);
});

test('a long list is searched, and a camera function asks first and goes once', async ({
  phone,
  control,
}) => {
  const names = {1: 'Home', 94: 'Remote reboot', 99: ''};
  control.setPresets(
    'c1',
    Array.from({length: 300}, (_, index) => ({
      id: `p${index}`,
      index,
      name: names[index] ?? `Spot ${index}`,
    })),
  );
  const choose = async (typed, name) => {
    await phone.tap('Search presets');
    await phone.control('Preset name').fill(typed);
    await phone.tap(name);
  };
  await openPtz(phone);
  await choose('99', 'Preset 99');
  await expect(phone.text('Run “Preset 99”?')).toBeVisible();
  await phone.tap('Cancel');

  control.setFault('ptzPreset', {kind: 'slow', ms: 1000}, {times: 1});
  await choose('REBOOT', 'Remote reboot');
  await phone.tap('Run');
  await expect(phone.text('Sent “Remote reboot”')).toBeVisible();
  expect(control.ptzCommands('c1')).toMatchObject([{index: 94}]);

  await choose('spot 287', 'Spot 287');
  await until(lastCommand(control)).toMatchObject({index: 287});
});

const CONTROLS = [
  'Pan left',
  'Pan right',
  'Tilt up',
  'Tilt down',
  'Zoom in',
  'Zoom out',
  'Stop',
  'Speed',
  'Fine steps',
];

/** Whether a control is on top at the middle of each of its edges. */
const isUncovered = locator =>
  locator.evaluate(element => {
    const {left, right, top, bottom} = element.getBoundingClientRect();
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    return [
      [left + 2, y],
      [right - 2, y],
      [x, top + 2],
      [x, bottom - 2],
    ].every(point => element.contains(document.elementFromPoint(...point)));
  });

for (const [width, height, pictureWidth] of [
  [360, 640, 360],
  [390, 844, 390],
  [844, 390, 430],
  [820, 1180, 820],
]) {
  test(`at ${width}×${height} every control and preset is whole, and a notice moves none`, async ({
    phone,
    page,
  }) => {
    await openPtz(phone);
    await phone.untilLive(1);
    await page.setViewportSize({width, height});
    await phone.setInsets();
    const boxes = () =>
      Promise.all(CONTROLS.map(label => phone.control(label).boundingBox()));
    const expectWhole = async labels => {
      for (const label of labels) {
        await until(() => isUncovered(phone.control(label))).toBe(true);
      }
    };
    await until(async () =>
      Math.max(...(await boxes()).map(box => box.y + box.height)),
    ).toBeLessThanOrEqual(height - (width > height ? 21 : 34));
    await expectWhole([...CONTROLS, 'Home', 'Fruit stand']);
    const box = await picture(phone).boundingBox();
    expect(Math.min(box.width, (box.height * 16) / 9)).toBeCloseTo(
      pictureWidth,
      0,
    );

    const before = await boxes();
    await phone.tap('Screenshot');
    await expect(phone.text('Saved to Downloads')).toBeVisible();
    expect(await boxes()).toEqual(before);
    await expectWhole(CONTROLS);
  });
}
