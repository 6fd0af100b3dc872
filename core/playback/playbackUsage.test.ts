import {PlaybackRig, span} from './rig.test.kit';

test('the usage of a recording is within 10% of what the recorder sent', async () => {
  const rig = new PlaybackRig({files: {a: [span(0, 3600)]}});
  const carry = jest.spyOn(rig.recorder.link, 'carry');
  await rig.start().run(120);
  const sent = carry.mock.calls.reduce((sum, [bytes]) => sum + bytes, 0);
  expect(Math.abs(rig.bytesCounted / sent - 1)).toBeLessThan(0.1);
});
