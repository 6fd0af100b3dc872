import {testFaults} from './faultTest';
import {test} from './fixtures';

const NO_STREAM = /video does not arrive/;

test.beforeEach(({control}) => control.generateCameras('s1', 12));

const watching = {
  says: {
    hang: NO_STREAM,
    dropped: NO_STREAM,
    404: NO_STREAM,
    junk: /no playable video/,
  },
  async prepare(phone) {
    await phone.openGrid();
    await phone.tap('1 tile');
  },
  provoke: phone => phone.tap('Next page'),
  // The tile recovers unaided.
  recover() {},
  works: phone => phone.untilLive(1),
};

testFaults('live', {
  // A camera's renditions are remembered, so this call is made only for one that has not been shown.
  live: {
    ...watching,
    async prepare(phone) {
      await watching.prepare(phone);
      for (let turns = 0; turns < 3; turns++) {
        await phone.tap('Next page');
      }
    },
  },
  livePlaylist: watching,
  liveSegment: watching,
});
