import {testFaults} from './faultTest';
import {expect, fillPeriod, openPlayback, until, windUntil} from './fixtures';

const WILL_NOT_PLAY = /will not play/;
const NO_STREAM = /video does not arrive/;

let day = 0;
/** Each search is of another day, so that nothing loaded earlier can serve it. */
async function search(phone) {
  if (await phone.named('Period').isVisible()) {
    await phone.named('Period').tap();
  }
  await fillPeriod(phone, {
    day: `2025-01-${10 + (day++ % 20)}`,
    start: '00:10',
    end: '01:59',
  });
  await phone.tap('Show recording');
}

const reviewing = says => ({
  says,
  prepare: openPlayback,
  provoke: search,
  recover: phone => windUntil(phone.page, phone.control('Main aisle')),
  async works(phone) {
    await expect(phone.control('Main aisle')).toBeVisible();
    await until(async () => (await phone.videos())[0]?.frames).toBeGreaterThan(
      3,
    );
  },
});

const VIDEO = {
  404: WILL_NOT_PLAY,
  hang: NO_STREAM,
  dropped: NO_STREAM,
  junk: /no playable video/,
};

testFaults('playback', {
  recordings: reviewing({}),
  playback: reviewing(VIDEO),
  playbackPlaylist: reviewing(VIDEO),
  playbackSegment: reviewing(VIDEO),
});
