import {dragMove} from './drag';
import {SteeringGesture} from './gesture';
import {LOST, Rig} from './rig.test.kit';

const at = (x, y = 0, id = 0) => ({id, x, y});
const targetAt = point => (point.x > 200 ? 'off' : dragMove(point, 6));

function touch(start, fine = false) {
  const rig = new Rig();
  const gesture = new SteeringGesture(rig.ptz, () => {});
  gesture.begin(start, {targetAt, fine});
  const slide = (...fingers) => fingers.forEach(next => gesture.move(next));
  return {rig, gesture, slide};
}

test.each([
  [12, 0, 'rest'],
  [-13, 0, {direction: 'left', speed: 1}],
  [30, 40, {direction: 'down', speed: 4}],
  [10, -900, {direction: 'up', speed: 6}],
])('a drag of %d, %d under a slider at 6 asks for %j', (x, y, move) =>
  expect(dragMove({x, y}, 6)).toEqual(move),
);

test('a tap on the picture sends nothing', () => {
  const {rig, gesture, slide} = touch(at(0));
  slide(at(8, 8));
  gesture.lift(at(8, 8));
  expect(rig.words).toEqual([]);
});

test('coming back inside stops, and going out again moves', () => {
  const {rig, slide} = touch(at(0));
  slide(at(40), at(5), at(0), at(-40));
  expect(rig.words).toEqual(['right', 'stop', 'left']);
});

test('a tremble on a diagonal keeps the direction', () => {
  const {rig, slide} = touch(at(0));
  slide(at(71, 70), at(70, 71), at(71, 70), at(70, 72), at(70, 75));
  expect(rig.words).toEqual(['right', 'down']);
});

test('a finger that slid off does not steer by sliding back', () => {
  const {rig, slide} = touch(at(40));
  slide(at(300), at(40));
  expect(rig.words).toEqual(['right', 'stop']);
});

test('after a failed hold, moving again takes a new press', () => {
  const {rig, slide} = touch(at(40));
  rig.request(0).answer(LOST);
  slide(at(0), at(-40));
  expect(rig.words).toEqual(['right', 'stop']);
});

test('another finger neither steers nor ends a hold', () => {
  const {rig, gesture, slide} = touch(at(40));
  slide(at(-40, 0, 1));
  gesture.lift(at(-40, 0, 1));
  expect(rig.words).toEqual(['right']);
});

test.each([20, 2000])(
  'a fine step is speed 1 for 300 ms, with a lift after %d ms',
  async ms => {
    const {rig, gesture, slide} = touch(at(90), true);
    rig.request(0).answer();
    rig.acknowledge('stop');
    await rig.clock.advance(ms);
    slide(at(-90));
    gesture.lift(at(-90));
    gesture.cancel();
    await rig.clock.advance(1000);
    expect(rig.sent).toMatchObject([
      {at: 0, command: {direction: 'right', speed: 1}},
      {at: 300, command: {kind: 'stop'}},
    ]);
  },
);
