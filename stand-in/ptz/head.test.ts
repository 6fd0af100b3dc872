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

test('travels to a preset at speed 5, even after a fine step, and rests there', () => {
  const head = createHead();
  const preset = {pan: -36, tilt: 9, zoom: 2};
  head.move(0, 'left', 1);
  head.goTo(0, preset);
  expect(head.position(2000)).toEqual({...preset, pan: -18});
  expect([head.position(4100), head.isMoving(4100)]).toEqual([preset, false]);
});

test('remembers where it pointed', () => {
  const head = createHead();
  head.move(1000, 'right', 5);
  head.stop(3000);
  head.move(4000, 'left', 10);
  head.stop(5000);
  const pans = [500, 2000, 3500, 4500, 6000].map(at => head.position(at).pan);
  expect(pans).toEqual([0, 9, 18, 9, 0]);
});
