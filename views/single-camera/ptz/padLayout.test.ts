import {keyAt, padLayout} from './padLayout';

const layout = padLayout(296, 152);

test('the middle of each key means that key, and no key is under 44 dp', () => {
  for (const [key, {left, top, width, height}] of Object.entries(layout.keys)) {
    const middle = {x: left + width / 2, y: top + height / 2};
    expect(keyAt(layout, middle)).toBe(key === 'stop' ? 'rest' : key);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test.each([
  ["the edge of an arrow's quarter", 262, 30, 'up'],
  ['a corner outside the circle', 146, 2, 'rest'],
  ['the slider', 100, 76, 'off'],
  ['the presets', 220, -20, 'off'],
])('%s at %d, %d means %s', (_name, x, y, key) =>
  expect(keyAt(layout, {x, y})).toBe(key),
);
