import {always, testFaults} from './faultTest';
import {windUntil} from './fixtures';

const NO_VIDEO = /no playable video/;

const watching = says => ({
  says,
  // A player that gets no video is given time before it is judged.
  wind: true,
  async prepare(phone) {
    await phone.openGrid();
    await phone.tap('1 tile');
  },
  provoke: phone => phone.tap('Next page'),
  async recover(phone) {
    await windUntil(phone.page, phone.control(/, (Connecting|Live)$/));
  },
  works: phone => phone.untilLive(1),
});

testFaults({
  live: watching({junk: NO_VIDEO}),
  livePlaylist: watching({junk: NO_VIDEO}),
  liveSegment: watching(always(NO_VIDEO)),
});
