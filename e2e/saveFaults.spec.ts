import {always, testFaults} from './faultTest';
import {expect} from './fixtures';
import {saveClip, showPeriod} from './saving';

const saving = (prepare, provoke, says) => ({
  says,
  prepare,
  provoke,
  recover: provoke,
  works: phone => expect(phone.text('Saved to Downloads')).toBeVisible(),
});

testFaults('save', {
  snapshot: saving(
    async phone => {
      await phone.openGrid();
      await phone.named('Tills').tap();
    },
    async phone => {
      await phone.untilLive(1);
      await phone.tap('Screenshot');
    },
    // The captured frame is saved instead.
    always('Saved to Downloads'),
  ),
  clip: saving(showPeriod, saveClip, {
    hang: /download stalled/,
    junk: /arrived incomplete/,
  }),
});
