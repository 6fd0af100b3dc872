import {always, HARMLESS, testFaults} from './faultTest';
import {expect, leaveAndReturn, signOut, until} from './fixtures';

const NOT_A_CAMERA_SERVER = /not a camera server/;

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

testFaults('session', {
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
});
