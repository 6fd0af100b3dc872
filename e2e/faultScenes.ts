import {pointIn} from '../testing/browser/fingers';
import {
  expect,
  fillPeriod,
  leaveAndReturn,
  openPlayback,
  openPtz,
  signOut,
  until,
  windUntil,
} from './fixtures';

const UNREACHABLE = /Server unreachable/;
const UNREADABLE = /cannot read/;
const NOT_A_CAMERA_SERVER = /not a camera server/;
const NO_VIDEO = /no playable video/;
const WILL_NOT_PLAY = /will not play/;
/** The fault does the user no harm, so the screen has nothing to say. */
const HARMLESS = null;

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

const always = words =>
  Object.fromEntries(
    Object.keys(FAULTS).map(name => [name, name === 'slow' ? HARMLESS : words]),
  );

const ensureSignedIn = async phone => {
  if (await phone.control('Password').isVisible()) {
    await phone.openGrid();
  }
};

async function throughProvider(phone) {
  const popup = phone.page.waitForEvent('popup');
  await phone.tap('Sign in with SSO');
  const provider = await popup;
  await provider.getByLabel('Username').fill('employee');
  await provider.getByLabel('Password').fill('demo');
  await provider.getByRole('button', {name: 'Continue'}).click();
}

const signingIn = (provoke, says) => ({
  says,
  prepare: phone => phone.page.goto(phone.url),
  provoke,
  recover: provoke,
  async works(phone) {
    await expect(phone.control('Next page')).toBeVisible();
    await signOut(phone);
  },
});
const byPassword = says => signingIn(phone => phone.signIn(), says);

const reloading = (prepare, says) => ({
  says,
  prepare,
  provoke: leaveAndReturn,
  recover: leaveAndReturn,
  async works(phone) {
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
  },
});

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

let minute = 10;
async function search(phone) {
  await fillPeriod(phone, {
    day: '2025-01-15',
    start: `00:${10 + (minute++ % 49)}`,
    end: '01:59',
  });
  await phone.tap('Show recording');
}

const reviewing = (says, wind) => ({
  says,
  wind,
  prepare: openPlayback,
  provoke: search,
  recover: phone => windUntil(phone.page, phone.page.locator('video')),
  works: phone =>
    until(async () => (await phone.videos())[0]?.frames).toBeGreaterThan(3),
});

const saving = (prepare, provoke, says) => ({
  says,
  prepare,
  provoke,
  recover: provoke,
  works: phone => expect(phone.text('Saved to Downloads')).toBeVisible(),
});

const steering = (provoke, says, recover = provoke) => ({
  says: {junk: HARMLESS, ...says},
  prepare: openPtz,
  provoke,
  recover,
  async works(phone, control) {
    await expect(phone.page.getByRole('alert')).toHaveCount(0);
    await until(() => control.ptzCommands('c1').length).toBeGreaterThan(0);
  },
});

async function nudge(phone) {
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

/**
 * For each call: how to reach it, how to make it, what the screen says where
 * that differs from the fault's usual words, and how to see that all is well.
 */
export const SCENES = {
  login: byPassword({
    401: /Wrong username or password/,
    404: NOT_A_CAMERA_SERVER,
    junk: NOT_A_CAMERA_SERVER,
  }),
  audit: byPassword({junk: HARMLESS}),
  me: byPassword({}),
  ssoConfig: {
    says: {404: /no single sign-on/, junk: NOT_A_CAMERA_SERVER},
    prepare: phone => phone.page.goto(phone.url),
    provoke: phone => phone.tap('Sign in with SSO'),
    recover: phone => phone.tap('Sign in with SSO'),
    async works(phone) {
      await until(() => phone.page.context().pages().at(-1).url()).toContain(
        '/sso/',
      );
      await phone.page.context().pages().at(-1).close();
      await expect(
        phone.text('Single sign-on was not completed.'),
      ).toBeVisible();
    },
  },
  ssoExchange: signingIn(throughProvider, {
    401: /Single sign-on failed/,
    404: NOT_A_CAMERA_SERVER,
    junk: NOT_A_CAMERA_SERVER,
  }),
  refresh: {
    ...reloading(phone => phone.openGrid(), {
      401: /Session expired/,
      403: /Session expired/,
    }),
    async provoke(phone, control) {
      control.expireAccessTokens();
      await leaveAndReturn(phone);
    },
    async recover(phone) {
      await ensureSignedIn(phone);
      await leaveAndReturn(phone);
    },
  },
  logout: {
    says: always(HARMLESS),
    prepare: phone => phone.openGrid(),
    provoke: signOut,
    works: phone => phone.openGrid(),
  },
  sites: reloading(
    phone =>
      phone
        .signIn('manager')
        .then(() => phone.named('North Warehouse').waitFor()),
    {},
  ),
  cameras: reloading(phone => phone.openGrid(), {}),
  live: watching({junk: NO_VIDEO}),
  livePlaylist: watching({junk: NO_VIDEO}),
  liveSegment: watching(always(NO_VIDEO)),
  recordings: reviewing({}),
  playback: reviewing({
    404: WILL_NOT_PLAY,
    500: WILL_NOT_PLAY,
    junk: WILL_NOT_PLAY,
  }),
  playbackPlaylist: reviewing({
    404: WILL_NOT_PLAY,
    500: WILL_NOT_PLAY,
    junk: WILL_NOT_PLAY,
  }),
  playbackSegment: reviewing(
    {...always(WILL_NOT_PLAY), hang: /will not play|Server unreachable/},
    true,
  ),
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
  presets: {
    says: {},
    prepare: openPtz,
    provoke: reopenPanel,
    recover: phone => phone.tap('Retry'),
    works: phone => expect(phone.page.getByRole('alert')).toHaveCount(0),
  },
  ptzMove: steering(holdAWhile, {}, phone =>
    phone.fingers.up().then(() => nudge(phone)),
  ),
  ptzStop: steering(nudge, {
    hang: /still be moving/,
    401: /still be moving/,
    500: /still be moving/,
    dropped: /still be moving/,
  }),
  ptzPreset: steering(phone => phone.tap('Home'), {}),
};
