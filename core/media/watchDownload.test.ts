import {FakeClock} from '../../testing/fakeClock';
import {watchDownload} from './watchDownload';

test.each([
  ['before any answer', {size: 0, total: undefined}, 'unreachable'],
  ['after its length was announced', {size: 0, total: 900}, 'brokenFile'],
  ['after some bytes', {size: 450, total: undefined}, 'brokenFile'],
])('a download that breaks %s', async (_when, {size, total}, kind) => {
  const watched = watchDownload(
    {finished: Promise.reject(new Error()), total: () => total, cancel() {}},
    {
      clock: new FakeClock(),
      signal: new AbortController().signal,
      sizeOnDisk: async () => size,
      onGrowth() {},
    },
  );
  await expect(watched).rejects.toMatchObject({problem: {kind}});
});
