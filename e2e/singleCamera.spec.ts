import {expect, streamedCameras, test, until} from './fixtures';

const MIDDLE = {x: 195, y: 415};
const swipe = (phone, by) =>
  phone.fingers.drag(MIDDLE, {...MIDDLE, x: MIDDLE.x - by * 130});
const showing = (phone, name) =>
  expect(
    phone.page.getByRole('img', {name: new RegExp(`^${name},`)}),
  ).toBeVisible();

async function openCamera(phone, name) {
  await phone.openGrid('manager');
  await phone.named(name).tap();
  await expect(
    phone.page.getByRole('img', {name: `${name}, Live`}),
  ).toBeVisible();
}

/** The video's box once it is at rest, with the widest black margin that it need not leave. */
const pictureOn = page =>
  page.locator('video').evaluate(async video => {
    const box = () => video.getBoundingClientRect().toJSON();
    for (let last; last !== (last = JSON.stringify(box()));) {
      await new Promise(resolve =>
        setTimeout(() => requestAnimationFrame(resolve), 100),
      );
    }
    const [picture, area] = [
      box(),
      video.closest('[role=img]').getBoundingClientRect(),
    ];
    const black = (from, to, size) =>
      Math.max(picture[from] - area[from], area[to] - picture[to]) -
      Math.max(0, area[size] - picture[size]) / 2;
    return {
      ...picture,
      black: Math.max(
        black('left', 'right', 'width'),
        black('top', 'bottom', 'height'),
      ),
    };
  });
const widthOn = async page => Math.round((await pictureOn(page)).width);

/** Both taps are sent at once, so that a busy machine cannot part them. */
const doubleTap = ({fingers}, point) =>
  Promise.all([
    fingers.down(point),
    fingers.up(),
    fingers.down(point),
    fingers.up(),
  ]);

test('swipes and buttons go through the visible cameras, and Back lands on the last one’s page', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.tap('Filter cameras');
  await page.getByRole('switch', {name: 'Sales floor'}).tap();
  await phone.tap('Close filter');
  await phone.named('Main aisle').tap();
  await expect(phone.control('Previous camera')).toBeDisabled();
  await phone.tap('Next camera');
  await showing(phone, 'Tills');
  for (const [by, name] of [
    [1, 'Entrance'],
    [1, 'Yard'],
    [1, 'Car park'],
    [-1, 'Yard'],
    [1, 'Car park'],
  ]) {
    await swipe(phone, by);
    await showing(phone, name);
    expect((await phone.videos()).length).toBeLessThanOrEqual(1);
  }
  await expect(phone.text('5 of 19')).toBeVisible();
  await phone.untilLive(1);
  expect(await streamedCameras(phone, control)).toEqual(['c6']);

  // With the server silent, only a still fetched beforehand can show.
  control.setFault('*', {kind: 'hang'}, {cameraId: 'c7'});
  await swipe(phone, 1);
  await showing(phone, 'Loading dock');
  await expect(phone.text(/^Still \d/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('page 2 / 5')).toBeVisible();
});

test('zoom is about the fingers, one finger pans, and a double tap goes in and out', async ({
  phone,
  page,
}) => {
  await openCamera(phone, 'Tills');
  const point = {...MIDDLE, x: 260};
  const expectZoomedAboutPoint = async () => {
    await until(() => widthOn(page)).toBeGreaterThan(700);
    const {left, width} = await pictureOn(page);
    expect((point.x - left) / width).toBeCloseTo(point.x / 390, 1);
    return left;
  };
  await phone.fingers.pinch(point, 160);
  const left = await expectZoomedAboutPoint();

  await swipe(phone, -1);
  expect((await pictureOn(page)).left).toBeGreaterThan(left + 60);
  await showing(phone, 'Tills');
  await expect(phone.control('Next camera')).toBeDisabled();

  await doubleTap(phone, point);
  await until(() => widthOn(page)).toBe(390);
  await doubleTap(phone, point);
  await expectZoomedAboutPoint();
  await doubleTap(phone, point);
  await until(() => widthOn(page)).toBe(390);
  await swipe(phone, 1);
  await showing(phone, 'Entrance');
});

test('a zoomed picture stays in view on the black, in a turned phone and under PTZ', async ({
  phone,
  page,
}) => {
  await openCamera(phone, 'Main aisle');
  const expectInView = () =>
    until(async () => (await pictureOn(page)).black).toBeLessThan(2);
  await phone.fingers.pinch({x: 195, y: 90}, 360);
  expect(await widthOn(page)).toBeGreaterThan(1000);
  await expectInView();

  await page.setViewportSize({width: 844, height: 390});
  await expectInView();
  await phone.fingers.pinch({x: 600, y: 340}, 300);
  for (let drag = 0; drag < 10; drag++) {
    await phone.fingers.drag({x: 700, y: 370}, {x: 100, y: 70});
  }
  await until(async () => (await pictureOn(page)).right).toBeLessThan(850);
  await page.setViewportSize({width: 390, height: 844});
  await until(() => widthOn(page)).toBe(8 * 390);
  await expectInView();

  await phone.tap('PTZ');
  await until(() => widthOn(page)).toBeLessThanOrEqual(390);
  await expectInView();
  const {top, height} = await pictureOn(page);
  const y = top + height / 2;
  await phone.fingers.pinch({x: 195, y}, 160);
  await phone.fingers.drag({x: 300, y}, {x: 100, y});
  expect(await widthOn(page)).toBeLessThanOrEqual(390);
  await showing(phone, 'Main aisle');
});

test('Go live opens the camera with only the grid behind it', async ({
  phone,
}) => {
  await openCamera(phone, 'Tills');
  await phone.tap('Open playback');
  await phone.tap('Go live');
  await showing(phone, 'Tills');
  await phone.untilLive(1);
  expect(await phone.videos()).toHaveLength(1);
  await phone.tap('Back');
  await phone.untilLive(4);
});
