import {at, PlaybackRig, shortFiles, span} from './rig.test.kit';

test.each([
  ['each file', 'leaves it out'],
  ['each file', 'keeps its time'],
  ['first', 'leaves it out'],
  ['none', 'leaves it out'],
  ['none', 'keeps its time'],
  ['packaging', 'leaves it out'],
])(
  'four cameras of 10 s files play at 8× on one player a window, with a true clock (dates: %s; the server %s)',
  async (dates, atTinyGap) => {
    const ids = ['a', 'b', 'c', 'd'];
    const files = Object.fromEntries(
      ids.map((id, n) => [id, shortFiles(360, n + 1)]),
    );
    const rig = new PlaybackRig({files, dates, atTinyGap}, at(45)).start();
    rig.playback.setSpeed(8);
    await rig.run(1);
    await rig.run(29, () =>
      ids
        .filter(id => rig.view(id).status === 'ready')
        .forEach(id =>
          expect(Math.abs(rig.camera(id).time - rig.picture(id))).toBeLessThan(
            2,
          ),
        ),
    );
    expect(rig.time).toBeGreaterThan(at(45 + 30 * 7.7));
    expect([rig.counts.mounts, rig.skips.size]).toEqual([8, 0]);
  },
);

test.each(['stops', 'refuses'])(
  'where a server %s at a tiny gap, play goes on from the next file, silently',
  async atTinyGap => {
    const rig = new PlaybackRig(
      {files: {a: shortFiles(360)}, atTinyGap, dates: 'none'},
      at(45),
    ).start();
    const seen = new Set();
    await rig.run(0.5);
    await rig.run(60, () => {
      expect(rig.view().hasPicture && rig.isDrawn()).toBe(true);
      seen.add(Math.floor((rig.picture() - at(0)) / 1000));
    });
    expect([...seen]).toEqual(
      expect.arrayContaining(Array.from({length: 58}, (_, n) => 45 + n)),
    );
    expect(Math.abs(rig.camera().time - rig.picture())).toBeLessThan(2);
    expect(rig.skips.size).toBe(0);
    expect(rig.recorder.calls('multivariant').length).toBeLessThanOrEqual(9);
  },
);

test.each([409, 500])(
  'a server that answers %d to any range across files still plays',
  async status => {
    const fault = ({start, end}) => end - start > 10_000 && status;
    const rig = new PlaybackRig({files: {a: shortFiles(360)}, fault}).start();
    await rig.run(30, () => expect(rig.view().problem).toBeUndefined());
    expect(rig.time).toBeGreaterThan(at(28));
  },
);

test.each([39.99, 9.99])(
  'a seek to %d s asks for no start between two files',
  async seconds => {
    const rig = new PlaybackRig(
      {files: {a: shortFiles(9)}},
      at(seconds),
    ).start();
    await rig.run(1);
    expect(rig.view().status).toBe('ready');
    expect(rig.recorder.calls('multivariant')).toHaveLength(1);
  },
);

test.each([true, false])(
  "a playlist that begins at a keyframe 2.6 s early gives the picture's time (early start: %s)",
  async early => {
    const rig = new PlaybackRig(
      {files: {a: [span(1.4, 600)]}, keyframeMs: 4000},
      at(90),
    );
    rig.traits.keepsTokenOnOrigin = early;
    rig.start().playback.pause();
    await rig.run(1);
    expect(rig.players.a.position).toBeCloseTo(32.6);
    expect([
      rig.picture(),
      rig.time,
      rig.camera().pictureAt,
      (await rig.camera().capture()).at,
    ]).toEqual(Array(4).fill(at(90)));
  },
);

test('one camera on 400 kbit/s plays the small rendition, skips nothing, and steps up with the link', async () => {
  const rig = new PlaybackRig({files: {a: [span(0, 3600)]}});
  Object.assign(rig.recorder.link, {bitsPerSecond: 400_000, roundTripMs: 300});
  rig.minWidth = Infinity;
  await rig.start().run(60);
  expect(rig.time).toBeGreaterThan(at(54));
  expect(rig.view().mount.source.uri).toContain('width=426');
  expect(rig.skips.size).toBe(0);

  rig.recorder.link.bitsPerSecond = 20_000_000;
  await rig.run(30, () => expect(rig.view().status).toMatch(/ready|loading/));
  expect(rig.view().mount.source.uri).toContain('width=1280');
});
