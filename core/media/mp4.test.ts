import {makeMp4, runFfmpeg} from '../../testing/mp4';
import {readMp4Length} from './mp4';

const lengthOf = bytes =>
  readMp4Length(bytes.length, async (at, length) =>
    bytes.subarray(at, at + length),
  );
const expectBroken = bytes =>
  expect(lengthOf(bytes)).rejects.toThrow('brokenFile');
const boxOffset = (bytes, type, from = 0) => bytes.indexOf(type, from) - 4;

const FRAGMENTED = '-movflags frag_keyframe+empty_moov+skip_trailer';
const withSound = runFfmpeg(
  '-f lavfi -i sine=d=39:r=16000 -i in.mp4 -map 0 -map 1 -c:v copy',
  makeMp4(40),
);

test.each([
  ['its index last', ''],
  ['its index first', '-movflags faststart'],
  ['fragments', FRAGMENTED],
  ['fragments and their index', '-movflags dash+global_sidx'],
  ['one fragment', '-movflags empty_moov+skip_trailer -frag_duration 99000000'],
  ['its first samples in moov', '-movflags frag_keyframe+skip_trailer'],
  ['a fragment a frame', '-movflags frag_every_frame+empty_moov'],
  ['fragments of one track each', `${FRAGMENTED}+separate_moof`],
  ['undated fragments', '-f ismv'],
])('the length is read from an MP4 with %s', async (_, layout) => {
  const clip = runFfmpeg(`-i in.mp4 -map 0 -c copy ${layout}`, withSound);
  expect(Math.abs((await lengthOf(clip)) - 40_000)).toBeLessThanOrEqual(100);
  await expectBroken(clip.subarray(0, -1));
});

test('a lead-in from a keyframe counts only where players show it', async () => {
  const cut = layout =>
    lengthOf(runFfmpeg(`-ss 2.6 -i in.mp4 -c copy ${layout}`, makeMp4(10)));
  expect([await cut(''), await cut(FRAGMENTED)]).toEqual([7400, 10_000]);
});

test.each([
  '',
  '-movflags frag_keyframe+delay_moov',
  '-movflags frag_keyframe+empty_moov+frag_discont',
])(
  'sound before the first keyframe counts, as it does in the list (%s)',
  async layout => {
    const clip = runFfmpeg(
      `-f lavfi -i sine=d=5:r=16000 -itsoffset 2 -i in.mp4 -c:v copy ${layout}`,
      makeMp4(6, '-bf 0'),
    );
    expect(Math.abs((await lengthOf(clip)) - 8000)).toBeLessThanOrEqual(100);
  },
);

test('reordered frames do not shorten a clip of one frame a second', async () => {
  expect(await lengthOf(makeMp4(20, '-vf fps=1 -bf 2'))).toBe(20_000);
});

test('an export that ends between two fragments has the length of what came', async () => {
  const clip = makeMp4(9, FRAGMENTED);
  const second = boxOffset(clip, 'moof', clip.indexOf('mdat'));
  expect(await lengthOf(clip.subarray(0, second))).toBe(3000);
  await expectBroken(clip.subarray(0, boxOffset(clip, 'mdat', second)));
  await expectBroken(clip.subarray(0, boxOffset(clip, 'moof')));
});

test('no shorter piece of a plain MP4 is whole, even if its media states no size', async () => {
  const unsized = makeMp4(0.5, '-movflags faststart');
  unsized.writeUInt32BE(0, boxOffset(unsized, 'mdat'));
  for (const clip of [makeMp4(0.5), unsized]) {
    expect(await lengthOf(clip)).toBe(500);
    for (let size = 0; size < clip.length; size++) {
      await expectBroken(clip.subarray(0, size));
    }
  }
});

test('an error page and a file with sound alone are no clips', async () => {
  await expectBroken(Buffer.from('<html>401 Unauthorized</html>'));
  await expectBroken(runFfmpeg('-i in.mp4 -vn -c copy', withSound));
});

test.each([
  [1, 20],
  [30, 80],
])('1 GB in fragments of %d s takes under %d reads', async (seconds, most) => {
  const sample = makeMp4(seconds, `-g 999 ${FRAGMENTED}`);
  const header = sample.subarray(0, boxOffset(sample, 'moof'));
  const count = 1800 / seconds;
  const fragment = Buffer.alloc(Math.round(1e9 / count));
  sample.copy(fragment, 0, header.length);
  const media = boxOffset(fragment, 'mdat');
  fragment.writeUInt32BE(fragment.length - media, media);
  const ticksPerSecond = header.readUInt32BE(header.indexOf('mdhd') + 16);

  const read = jest.fn(async (offset, length) => {
    const bytes = Buffer.alloc(length);
    let filled = offset < header.length ? header.copy(bytes, 0, offset) : 0;
    while (filled < length) {
      const at = offset + filled - header.length;
      const time = Math.floor(at / fragment.length) * seconds * ticksPerSecond;
      fragment.writeUInt32BE(time, fragment.indexOf('tfdt') + 12);
      filled += fragment.copy(bytes, filled, at % fragment.length);
    }
    return bytes;
  });
  const size = header.length + count * fragment.length;
  expect(await readMp4Length(size, read)).toBe(1_800_000);
  expect(read.mock.calls.length).toBeLessThan(most);
  await expect(readMp4Length(size - 1000, read)).rejects.toThrow('brokenFile');
});
