import fc from 'fast-check';
import {settle} from '../testing/fakeClock';
import {clipOf, SaveRig} from './saver.test.kit';

const DONE = {kind: 'done'};
const incomplete = (saved, total) => ({
  kind: 'incomplete',
  savedMs: saved * 1000,
  totalMs: total * 1000,
});

/** A camera that reconnected twice. */
const GAPPED = [
  [0, 19],
  [25, 70],
  [75, 120],
];
/** Half an hour of 10 s files, 100 ms apart. */
const SHORT_FILES = Array.from({length: 180}, (_, i) => [10 * i, 10 * i + 9.9]);

const stopsAtGap = recordings => (start, end) =>
  Math.min(recordings.find(([, to]) => to > start)[1], end) - start;
const leavesGapsOut = recordings => (start, end) =>
  recordings.reduce(
    (sum, [from, to]) =>
      sum + Math.max(Math.min(to, end) - Math.max(from, start), 0),
    0,
  );

test('an export that stops at each gap is saved in parts, named by their own starts', async () => {
  const rig = new SaveRig(GAPPED, stopsAtGap(GAPPED));
  await rig.saveClip(0, 120);
  expect(rig.files).toEqual(['000000 19', '000025 45', '000115 45']);
  expect(rig.asked).toEqual([
    [0, 120],
    [25, 120],
    [75, 120],
  ]);
  expect([rig.status, rig.temp.size]).toEqual([DONE, 0]);
});

test.each([
  ['keeps long gaps', GAPPED, undefined, 120],
  ['leaves long gaps out', GAPPED, leavesGapsOut(GAPPED), 109],
  ['keeps tiny gaps', SHORT_FILES, undefined, 1799.9],
  ['leaves tiny gaps out', SHORT_FILES, leavesGapsOut(SHORT_FILES), 1782],
  [
    'ends just past a tiny gap',
    [
      [0, 37],
      [37.1, 41],
    ],
    undefined,
    41,
  ],
  ['has a lead-in', SHORT_FILES, (start, end) => end - start + 2.6, 1802.5],
])(
  'one that %s is one file, of its own length',
  async (_, list, exported, seconds) => {
    const rig = new SaveRig(list, exported);
    await rig.saveClip(0, 1800);
    expect([rig.files, rig.status]).toEqual([[`000000 ${seconds}`], DONE]);
  },
);

test('a lead-in does not pass for a short recording that was left out', async () => {
  const list = [
    [0, 30],
    [40, 43],
  ];
  const rig = new SaveRig(
    list,
    (start, end) => stopsAtGap(list)(start, end) + (start < 40 ? 3 : 0),
  );
  await rig.saveClip(11, 43);
  expect(rig.files).toEqual(['000011 22', '000040 3']);
});

test('whatever the gaps, an export that stops at one loses no more than a second', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom(0.02, 0.2, 1, 4, 60),
          fc.constantFrom(0.5, 2, 10, 60),
        ),
        {minLength: 1},
      ),
      fc.constantFrom(0, 0.1, 1, 5),
      async (gapsAndLengths, longestCrossed) => {
        let time = 0;
        const list = gapsAndLengths.map(([gap, length]) => [
          (time += gap),
          (time += length),
        ]);
        const sent = [];
        const rig = new SaveRig(list, start => {
          const [, end] = list.find(
            ([, to], i) =>
              to > start + 0.01 &&
              !(gapsAndLengths[i + 1]?.[0] < longestCrossed),
          );
          sent.push([start, end]);
          return end - start;
        });
        await rig.saveClip(0, 1800);
        const lost = list.filter(
          ([, to]) => !sent.some(([start, end]) => start < to && to <= end),
        );
        expect(leavesGapsOut(lost)(0, 1800)).toBeLessThan(1.01);
        expect(rig.status).toEqual(DONE);
      },
    ),
    {seed: 1, numRuns: 500},
  ));

test('a short file is kept as incomplete, and Retry fetches the rest after a relaunch', async () => {
  const rig = new SaveRig([[0, 120]], () => 3);
  await rig.saveClip(0, 120);
  expect([rig.asked.length, rig.status]).toEqual([1, incomplete(3, 120)]);

  await rig.retryAfterRelaunch();
  expect([rig.files, rig.status]).toEqual([['000000 3'], incomplete(3, 120)]);

  rig.exported = (start, end) => Math.min(end - start, 70);
  await rig.retryAfterRelaunch();
  expect(rig.status).toEqual(incomplete(70, 120));
  await rig.retryAfterRelaunch();
  expect(rig.files).toEqual(['000000 3', '000000-2 70', '000100 60']);
  expect(rig.status).toEqual(DONE);
});

test.each([404, 500])(
  'a recording that answers %d costs no other, and Retry asks for it alone',
  async status => {
    const rig = new SaveRig(GAPPED, (start, end) =>
      start === 25 ? {status} : stopsAtGap(GAPPED)(start, end),
    );
    await rig.saveClip(0, 120);
    expect(rig.status).toEqual(incomplete(64, 109));

    rig.exported = stopsAtGap(GAPPED);
    await rig.retryAfterRelaunch();
    expect([rig.asked, rig.status]).toEqual([[[25, 70]], DONE]);
  },
);

test('a first sliver that holds no frame does not fail the clip', async () => {
  const rig = new SaveRig(SHORT_FILES, (start, end) =>
    start < 10 ? {status: 200} : end - start,
  );
  await rig.saveClip(9.88, 15);
  expect([rig.files, rig.status]).toEqual([['000010 5'], DONE]);
});

test.each([
  [404, 3],
  [503, 1],
])('a server that answers %d is asked %d times', async (status, times) => {
  const rig = new SaveRig(SHORT_FILES, () => ({status}));
  await rig.saveClip(0, 1800);
  expect(rig.asked).toHaveLength(times);
  expect(rig.status).toMatchObject({kind: 'failed', problem: {status}});
});

test('sound before a first keyframe is not missing footage, and sound alone is no clip', async () => {
  const sound = seconds => {
    const body = clipOf(seconds);
    body.write('soun', body.indexOf('vide', body.indexOf('hdlr')));
    return {status: 200, body};
  };
  const rig = new SaveRig(GAPPED, (start, end) =>
    start ? sound(end - start) : 19,
  );
  await rig.saveClip(0, 28);
  expect([rig.files, rig.status]).toEqual([['000000 19'], DONE]);
  for (const end of [28, 70]) {
    expect((await rig.saveClip(25, end)).problem).toEqual({kind: 'badStream'});
  }
});

test('a refusal keeps the server’s reason', async () => {
  const body = JSON.stringify({message: 'Export gesperrt für dich'});
  const rig = new SaveRig(GAPPED, () => ({status: 403, body}));
  await rig.saveClip(0, 120);
  expect(rig.status.problem.detail).toBe('Export gesperrt für dich');
});

test('a range with no footage says so', async () => {
  const rig = new SaveRig(GAPPED);
  await rig.saveClip(20, 24);
  expect([rig.asked, rig.status.problem]).toEqual([[], {kind: 'noRecording'}]);
});

test('clips saved together are refused before they start if they do not fit together', async () => {
  const rig = new SaveRig([[0, 1800]]);
  rig.freeBytes = 1e9;
  const ended = await Promise.all([
    rig.saveClip(0, 1800),
    rig.saveClip(0, 1800),
  ]);
  expect(ended.map(item => item.problem?.kind)).toEqual([undefined, 'noSpace']);
  expect(rig.asked).toHaveLength(1);
});

describe('stopping', () => {
  async function stopAt(second, stop) {
    const rig = new SaveRig(GAPPED, start => (start < second ? 19 : 'hang'));
    const saving = rig.saveClip(0, 120);
    await settle();
    expect(rig.saver.progressOf('m1').get()).toBeDefined();
    stop(rig.saver);
    expect(await saving).toBeUndefined();
    expect(rig.saver.progressOf('m1').get()).toBeUndefined();
    return rig;
  }

  test('Cancel removes the item', async () => {
    expect((await stopAt(0, saver => saver.cancel('m1'))).items).toEqual([]);
  });

  test('Cancel leaves finished parts', async () => {
    const rig = await stopAt(25, saver => saver.cancel('m1'));
    expect(rig.files).toEqual(['000000 19']);
    expect(rig.status).toMatchObject(incomplete(19, 109));
  });

  test('a sign-out leaves the item to be retried', async () => {
    const rig = await stopAt(0, saver => saver.interruptAll());
    expect(rig.status.problem).toEqual({kind: 'interrupted'});
  });

  test('Cancel works while the file is being checked', async () => {
    const rig = new SaveRig(GAPPED);
    rig.onRead = () => rig.saver.cancel('m1');
    await rig.saveClip(0, 120);
    expect([rig.items, rig.saved.size, rig.temp.size]).toEqual([[], 0, 0]);
  });
});
