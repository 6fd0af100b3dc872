import {encode} from 'jpeg-js';
import {isBlankJpeg, isWholeJpeg} from './jpeg';

const jpegOf = (shade, side = 32) =>
  encode(
    {
      width: side,
      height: side,
      data: Buffer.alloc(4 * side * side).map((_, index) => shade(index)),
    },
    90,
  ).data;

test('a cut-off JPEG is not whole, and one of a single colour is blank', () => {
  const picture = jpegOf(index => index % 251);
  expect([isWholeJpeg(picture), isWholeJpeg(picture.subarray(0, -20))]).toEqual(
    [true, false],
  );
  expect([isBlankJpeg(picture), isBlankJpeg(jpegOf(() => 0))]).toEqual([
    false,
    true,
  ]);
});

test('at the size of a screen too', () => {
  const [picture, blank] = [index => index % 251, () => 22].map(shade =>
    jpegOf(shade, 800),
  );
  expect(blank.length).toBeGreaterThan(8192);
  expect([isBlankJpeg(picture), isBlankJpeg(blank)]).toEqual([false, true]);
});
