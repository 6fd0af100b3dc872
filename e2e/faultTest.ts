import {CALLS} from '../stand-in/calls';
import {expect, stored, test, until, windUntil} from './fixtures';
import sample from './stored-v1.json';

const UNREACHABLE = /Server unreachable/;
const UNREADABLE = /cannot read/;
/** The fault does the user no harm, so the screen has nothing to say. */
export const HARMLESS = null;

export const FAULTS = {
  slow: [{kind: 'slow', ms: 200}, HARMLESS],
  hang: [{kind: 'hang'}, UNREACHABLE],
  401: [{kind: 'status', status: 401}, /did not accept your session/],
  403: [
    {
      kind: 'status',
      status: 403,
      body: {code: 'no', message: 'Not <b>today</b>'},
    },
    /Not <b>today<\/b>/,
  ],
  404: [{kind: 'status', status: 404}, /could not find/],
  500: [{kind: 'status', status: 500}, /reported an error \(500\)/],
  junk: [{kind: 'junk'}, UNREADABLE],
  dropped: [{kind: 'drop'}, UNREACHABLE],
};

export const always = words =>
  Object.fromEntries(
    Object.keys(FAULTS).map(name => [name, name === 'slow' ? HARMLESS : words]),
  );

/** Calls whose failure is shown only once the app has stopped trying again. */
const RETRIED = ['ptzMove', 'ptzStop', 'ptzPreset'];

/** A call belongs to the first area that matches it, so none goes untested. */
const AREAS = {
  live: /^live/,
  playback: /^(recordings|playback)/,
  save: /^(snapshot|clip)/,
  ptz: /^(presets|ptz)/,
  session: /./,
};
const areaOf = call => Object.keys(AREAS).find(area => AREAS[area].test(call));

/**
 * Tests each call of an area under every fault. A scene tells how to reach the
 * call, how to make it, what the screen says where that differs from the
 * fault's usual words, and how to see that all is well.
 */
export const testFaults = (area, scenes) =>
  Object.keys(CALLS)
    .filter(call => areaOf(call) === area)
    .forEach(call => testCall(call, scenes[call]));

function testCall(call, scene) {
  test(`each fault of ${call} is told and recovered from`, async ({
    phone,
    page,
    control,
  }) => {
    const {says, wind, prepare, provoke, recover, works} = scene;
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
