import {Thumb} from './thumb';

const at = (x, y) => ({id: 0, x, y});

function holdingLeft() {
  const done = [];
  const camera = {holding: true};
  const thumb = new Thumb({
    press: direction => done.push(direction),
    release: () => done.push('release'),
    stop: () => done.push('stop'),
    isHolding: () => camera.holding,
  });
  thumb.begin(at(30, 90), {x: 0, y: 0}, 'left');
  return {thumb, done, camera};
}

test('sliding through the middle rests, and goes on at the other arrow', () => {
  const {thumb, done} = holdingLeft();
  [40, 90, 150].forEach(x => thumb.move(at(x, 90)));
  expect(done).toEqual(['left', 'release', 'right']);
});

test('a thumb that slid off the pad does not steer by sliding back', () => {
  const {thumb, done} = holdingLeft();
  [-40, 30].forEach(x => thumb.move(at(x, 90)));
  expect(done).toEqual(['left', 'release']);
});

test('after a failed hold, moving again takes a new press', () => {
  const {thumb, done, camera} = holdingLeft();
  camera.holding = false;
  thumb.move(at(90, 20));
  thumb.move(at(150, 90));
  expect(done).toEqual(['left', 'release']);
});
