import {StreamRig} from './rig.test.kit';

const total = asked => asked.reduce((sum, {bytes}) => sum + bytes, 0);

test.each([
  ['whole segments', {}],
  [
    '4 s segments and a server that honours ranges',
    {segmentSeconds: 4, honoursRanges: true},
  ],
  ['byte ranges of one file', {byteRanges: true}],
])(
  'usage follows a rising bitrate within 30%%, at under 5%% more data, with %s',
  async (_, options) => {
    const rendition = {
      name: 'main',
      width: 1280,
      bits: 140_000,
      codecs: 'avc1',
    };
    const rig = new StreamRig({
      ...options,
      statesAverage: false,
      renditions: [rendition],
    });
    rig.watch();
    await rig.clock.advance(130_000);
    rendition.bits = 2_000_000;
    await rig.clock.advance(170_000);

    const {asked} = rig.server;
    expect(Math.abs(rig.bytesCounted / total(asked) - 1)).toBeLessThan(0.3);
    expect(
      total(asked) / total(asked.filter(({byPlayer}) => byPlayer)),
    ).toBeLessThan(1.05);
  },
);
