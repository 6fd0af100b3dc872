import {encode} from 'jpeg-js';
import {isBlankJpeg, isWholeJpeg, jpegUri} from './jpeg';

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

test.each([513, 100_000])('%d bytes after the end do no harm', count => {
  const picture = jpegOf(index => index % 251);
  expect(isWholeJpeg(Buffer.concat([picture, Buffer.alloc(count)]))).toBe(true);
});

test('the end of a thumbnail does not pass for that of a cut-off picture', () => {
  const picture = jpegOf(index => index % 251);
  const exif = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0]);
  exif.writeUInt16BE(picture.length + 2, 4);
  const both = Buffer.concat([exif, picture, picture.subarray(2)]);
  expect(isWholeJpeg(both)).toBe(true);
  expect(isWholeJpeg(both.subarray(0, picture.length + 100))).toBe(false);
  expect(isWholeJpeg(both.subarray(0, -20))).toBe(false);
});

test('a data address holds every byte', () => {
  const picture = jpegOf(index => index % 251, 200);
  expect(jpegUri(picture)).toBe(
    `data:image/jpeg;base64,${picture.toString('base64')}`,
  );
});
