import {CALLS} from '../stand-in/calls';
import {FAULTS, SCENES} from './faultScenes';
import {expect, stored, test, until, windUntil} from './fixtures';
import sample from './stored-v1.json';

/** Calls whose failure is shown only once the app has stopped trying again. */
const RETRIED = ['ptzMove', 'ptzStop', 'ptzPreset'];

for (const call of Object.keys(CALLS)) {
  test(`each fault of ${call} is told and recovered from`, async ({
    phone,
    page,
    control,
  }) => {
    const {says, wind, prepare, provoke, recover, works} = SCENES[call];
    const {media, preferences} = sample;
    await page.addInitScript(
      slices =>
        Object.entries(slices).forEach(
          ([name, slice]) =>
            (localStorage[`persist:${name}`] ??= JSON.stringify(slice)),
        ),
      {media, preferences: {hidden: preferences.hidden}},
    );
    await page.clock.install();
    await prepare(phone);

    for (const [name, [fault, usualWords]] of Object.entries(FAULTS)) {
      await test.step(name, async () => {
        const words = name in says ? says[name] : usualWords;
        control.clearLogs();
        control.setFault(call, fault);
        await provoke(phone, control);
        await until(() => control.requests({call}).length).toBeGreaterThan(0);
        if (words) {
          if (name === 'hang' || wind || RETRIED.includes(call)) {
            await windUntil(
              page,
              phone.text(words),
              RETRIED.includes(call) ? 1000 : 8000,
            );
          }
          await expect(phone.text(words).first()).toBeVisible();
          control.clearFaults();
          await recover(phone, control);
        } else if (name === 'junk' && RETRIED.includes(call)) {
          // Any 2xx is an acknowledgement, but the stand-in did not act on this one.
          control.clearFaults();
          await recover(phone, control);
        }
        await works(phone, control);
        if (name === 'slow') {
          await until(() => control.requests({call})[0].status).toBeDefined();
          await page.waitForTimeout(200);
        }
        control.clearFaults();
      });
    }

    const {items} = await stored(page, 'media');
    expect(items).toEqual(expect.arrayContaining(media.items));
    expect((await stored(page, 'preferences')).hidden).toEqual(
      preferences.hidden,
    );
  });
}
