import {encode} from 'jpeg-js';
import {isBlankJpeg, isWholeJpeg} from './jpeg';

const jpegOf = shade =>
  encode(
    {
      width: 32,
      height: 32,
      data: Buffer.alloc(4096).map((_, index) => shade(index)),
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
