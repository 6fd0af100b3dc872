import {execFileSync} from 'node:child_process';
import {ensureProgram} from '../../scripts/programs';
import {isWholeMp4} from './mp4';

function box(type, length) {
  const bytes = Buffer.alloc(length);
  bytes.writeUInt32BE(length);
  bytes.write(type, 4);
  return bytes;
}
const check = (bytes, footageMs) =>
  isWholeMp4(
    bytes.length,
    async (at, length) => bytes.subarray(at, at + length),
    footageMs,
  );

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

test('with no stated size, an export that ends between two fragments is not whole', async () => {
  const args =
    '-v error -f lavfi -i testsrc=d=20:s=64x64:r=5 -g 10 -movflags frag_keyframe+empty_moov -f mp4 -';
  const clip = execFileSync(ensureProgram('ffmpeg'), args.split(' '));
  const upTo = (type, from) => clip.subarray(0, clip.indexOf(type, from) - 4);
  expect(await check(clip, 20_000)).toBe(true);
  expect(await check(upTo('mfra', 0), 20_000)).toBe(true);
  expect(await check(upTo('moof', Math.floor(clip.length / 2)), 20_000)).toBe(
    false,
  );
});
