import {pointIn} from '../testing/browser/fingers';
import {testFaults} from './faultTest';
import {expect, openPtz, until} from './fixtures';

const steering = (provoke, says, recover = provoke) => ({
  says,
  prepare: openPtz,
  provoke,
  recover,
  async works(phone, control) {
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
    await until(() => control.ptzCommands('c1').length).toBeGreaterThan(0);
  },
});

async function tapArrow(phone) {
  await phone.fingers.tap(await pointIn(phone.control('Pan left')));
}

async function holdAWhile(phone) {
  await phone.fingers.up();
  await phone.fingers.down(await pointIn(phone.control('Pan left')));
}

async function reopenPanel(phone) {
  await phone.tap('Close panel');
  await phone.tap('PTZ');
}

testFaults('ptz', {
  presets: {
    says: {},
    prepare: openPtz,
    provoke: reopenPanel,
    recover: phone => phone.tap('Retry'),
    works: phone => expect(phone.page.getByRole('alert')).toHaveCount(0),
  },
  ptzMove: steering(holdAWhile, {}, phone =>
    phone.fingers.up().then(() => tapArrow(phone)),
  ),
  ptzStop: steering(tapArrow, {
    hang: /still be moving/,
    401: /still be moving/,
    500: /still be moving/,
    junk: /still be moving/,
    dropped: /still be moving/,
  }),
  ptzPreset: steering(phone => phone.tap('Home'), {}),
});
