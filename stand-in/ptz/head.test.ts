import {createHead} from './head';

test('turns at 9° a second at speed 5, until it is stopped', () => {
  const head = createHead();
  head.move(0, 'right', 5);
  head.move(500, 'right', 5);
  head.stop(2000);
  expect(head.position(9000)).toEqual({pan: 18, tilt: 0, zoom: 1});
  expect(head.isMoving(2000)).toBe(false);
});

test('keeps pushing at the end of its travel', () => {
  const head = createHead();
  head.move(0, 'up', 10);
  expect([head.position(60_000).tilt, head.isMoving(60_000)]).toEqual([
    25,
    true,
  ]);
});

test('travels to a preset at the last speed, and rests there', () => {
  const head = createHead();
  const preset = {pan: -36, tilt: 9, zoom: 2};
  head.move(0, 'left', 10);
  head.goTo(0, preset);
  expect(head.position(1000)).toEqual({...preset, pan: -18});
  expect([head.position(2100), head.isMoving(2100)]).toEqual([preset, false]);
});
