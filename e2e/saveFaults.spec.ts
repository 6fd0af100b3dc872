import {HARMLESS, testFaults} from './faultTest';
import {expect, fillPeriod, openPlayback} from './fixtures';

const saving = (prepare, provoke, says) => ({
  says,
  prepare,
  provoke,
  recover: provoke,
  works: phone => expect(phone.text('Saved to Downloads')).toBeVisible(),
});

testFaults({
  snapshot: saving(
    async phone => {
      await phone.openGrid();
      await phone.named('Tills').tap();
    },
    async phone => {
      await phone.untilLive(1);
      await phone.tap('Screenshot');
    },
    {403: HARMLESS, 404: HARMLESS, junk: /arrived incomplete/},
  ),
  clip: saving(
    async phone => {
      await openPlayback(phone);
      await fillPeriod(phone, {
        day: '2025-01-15',
        start: '00:10',
        end: '00:11',
      });
      await phone.tap('Show recording');
      await phone.tap('Pause');
    },
    async phone => {
      await phone.tap('Download clip');
      await phone.tap('Save clip');
    },
    {
      hang: /download stalled/,
      403: /does not allow this/,
      junk: /arrived incomplete/,
    },
  ),
});
