import {encode} from 'jpeg-js';
import {ProblemError} from '../core/problem';
import {SaveRig, timeAt} from './saver.test.kit';

const jpegOf = step =>
  encode({
    width: 16,
    height: 16,
    data: Buffer.alloc(1024).map((_, i) => i * step),
  }).data;
const [SNAPSHOT, FRAME, BLANK] = [jpegOf(1), jpegOf(3), jpegOf(0)];

const onlyThePast = bytes => at => (at === 0 ? {bytes} : {status: 404});

async function saveStill(snapshot, jpeg, fields = {}) {
  const rig = new SaveRig();
  rig.snapshot = snapshot;
  const frame = Promise.resolve(jpeg && {jpeg, at: timeAt(0)});
  await rig.saver.save(rig.item(fields), {kind: 'onScreen', frame});
  return rig;
}
const pictures = rig => [...rig.saved.values()];

test('the server’s snapshot is saved as it came, with what follows its end', async () => {
  const padded = Buffer.concat([SNAPSHOT, Buffer.alloc(513)]);
  expect(pictures(await saveStill(onlyThePast(padded), FRAME))).toEqual([
    padded,
  ]);
});

test.each([
  ['is a PNG', onlyThePast(Buffer.from('\x89PNG\r\n', 'latin1')), 'badReply'],
  ['is a web page', () => ({bytes: Buffer.from('<html>')}), 'badReply'],
  ['answers 404', () => ({status: 404}), 'noPicture'],
  ['answers 500', () => ({status: 500}), 'serverError'],
  ['answers 501', () => ({status: 501}), 'serverError'],
  ['ignores the time', () => ({bytes: SNAPSHOT}), 'liveSnapshotsOnly'],
  [
    'is out of reach',
    () => {
      throw new ProblemError('unreachable');
    },
    'unreachable',
  ],
])(
  'if it %s, the frame is saved, or else the cause is given',
  async (_, snapshot, kind) => {
    expect(pictures(await saveStill(snapshot, FRAME))).toEqual([FRAME]);
    for (const frame of [null, BLANK]) {
      const rig = await saveStill(snapshot, frame);
      expect([pictures(rig), rig.status.problem.kind]).toEqual([[], kind]);
    }
  },
);

test('a picture whose date is in doubt is never taken from the server, even on Retry', async () => {
  const save = frame =>
    saveStill(onlyThePast(SNAPSHOT), frame, {dateInDoubt: true});
  expect(pictures(await save(FRAME))).toEqual([FRAME]);
  const rig = await save(null);
  await rig.retryAfterRelaunch();
  expect([pictures(rig), rig.status.problem.kind]).toEqual([[], 'noPicture']);
});

test('the current snapshot is dated now', async () => {
  const rig = await saveStill(() => ({bytes: SNAPSHOT}), null);
  await rig.saver.save(rig.items[0], {kind: 'current'});
  expect([...rig.saved]).toEqual([['cam-Yard-20270106-120000.jpg', SNAPSHOT]]);
});
