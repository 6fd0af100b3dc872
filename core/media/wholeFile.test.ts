import {encode} from 'jpeg-js';
import {isBlankJpeg, isWholeJpeg, isWholeMp4} from './wholeFile';

function box(type, length) {
  const bytes = Buffer.alloc(length);
  bytes.writeUInt32BE(length);
  bytes.write(type, 4);
  return bytes;
}
const check = bytes =>
  isWholeMp4(bytes.length, async (at, length) =>
    bytes.subarray(at, at + length),
  );
const jpegOf = shade =>
  encode(
    {
      width: 32,
      height: 32,
      data: Buffer.alloc(4096).map((_, index) => shade(index)),
    },
    90,
  ).data;

test('an MP4 is whole, and no shorter piece of it is', async () => {
  const clip = Buffer.concat([
    box('ftyp', 16),
    box('mdat', 40),
    box('moov', 24),
  ]);
  expect(await check(clip)).toBe(true);
  for (let length = 0; length < clip.length; length++) {
    expect(await check(clip.subarray(0, length))).toBe(false);
  }
});

test('an error page, a clip with no media and a dangling fragment are not whole', async () => {
  const head = [box('ftyp', 16), box('moov', 24)];
  expect(await check(Buffer.from('<html>401 Unauthorized</html>'))).toBe(false);
  expect(await check(Buffer.concat([...head, box('mdat', 8)]))).toBe(false);
  expect(
    await check(
      Buffer.concat([
        ...head,
        box('moof', 16),
        box('mdat', 16),
        box('moof', 16),
      ]),
    ),
  ).toBe(false);
});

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
