import fc from 'fast-check';
import {GRID_SIZES} from './paging';
import {arrangeTiles} from './tiling';

const columns = frames => new Set(frames.map(({left}) => left)).size;

test('16 tiles take two columns on an upright phone, and four on its side', () => {
  expect(columns(arrangeTiles(16, {width: 390, height: 696}))).toBe(2);
  expect(columns(arrangeTiles(16, {width: 640, height: 360}))).toBe(4);
});

test('tiles stay inside the area and keep a camera’s shape', () => {
  const side = fc.integer({min: 100, max: 2000});
  fc.assert(
    fc.property(
      fc.constantFrom(...GRID_SIZES),
      side,
      side,
      (count, width, height) => {
        for (const frame of arrangeTiles(count, {width, height})) {
          expect(
            Math.min(
              frame.left,
              frame.top,
              width - frame.left - frame.width,
              height - frame.top - frame.height,
            ),
          ).toBeGreaterThan(-0.01);
          expect(frame.width / frame.height).toBeCloseTo(16 / 9);
        }
      },
    ),
    {seed: 1},
  );
});
