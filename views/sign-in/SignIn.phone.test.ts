import {buildSettings} from '../../buildSettings';
import {LOCATION_TIMEOUT_MS} from '../../core/location';
import {killApp, launchApp} from '../../testing/native/app';
import {device} from '../../testing/native/device';
import {reachable, sent} from '../../testing/native/network';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {withProxy} from '../../testing/native/proxy';
import {
  enter,
  eventually,
  front,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';
import {endWaitsOf} from '../../testing/native/timers';

const server = setUpPhone();

const SITE = 'High Street Store';
const HERE = {lat: 51.5, lon: -0.12, accuracyM: 20};
const NOWHERE = {lat: null, lon: null, accuracyM: null};

const expectAudit = (location: object) =>
  eventually(async () =>
    expect(await server.control.audits()).toMatchObject([location]),
  );

test.each([
  ['precise', 'found', {...HERE, permission: 'granted'}],
  ['approximate', 'found', {...HERE, permission: 'granted'}],
  [false, 'found', {...NOWHERE, permission: 'denied'}],
  ['precise', 'timeout', {...NOWHERE, permission: 'granted'}],
] as const)(
  'signs in and audits with location access %s and a position %s',
  async (access, position, audited) => {
    device.allows.location = access;
    device.position = position;
    await signIn(server.url, 'employee');
    await seeText(SITE);
    await expectAudit(audited);
    expect(device.asked).not.toContain('geolocation');
    expect(device.locationWatches).toBe(0);
  },
);

test('gives up on a position that never comes', async () => {
  device.position = 'silent';
  await signIn(server.url, 'employee');
  await eventually(() => expect(device.asked).not.toEqual([]));
  endWaitsOf(LOCATION_TIMEOUT_MS);
  await seeText(SITE);
  await expectAudit({...NOWHERE, permission: 'granted'});
  expect(device.locationWatches).toBe(0);
});

test('does not ask again for a precise place where an approximate one was allowed', async () => {
  device.allows.location = 'approximate';
  await signIn(server.url, 'nobody');
  await seeText('Wrong username or password');
  const asked = [...device.asked];
  await enter('Username', 'employee');
  await tap('Sign in');
  await expectAudit(HERE);
  expect(device.asked).toEqual(asked);
});

test.each([
  device.tlsFailure,
  'An SSL error has occurred and a secure connection to the server cannot be made.',
  'A TLS error caused the secure connection to fail.',
])('names the certificate when the system says: %s', async words => {
  device.tlsFailure = words;
  const secure = server.url.replace('http:', 'https:');
  reachable.add(secure);
  await signIn(secure, 'employee');
  await seeText(/does not trust the server's certificate/);
  expect(device.keychain.size).toBe(0);
});

test('keeps a session over a restart, but not over a new install', async () => {
  await signIn(server.url, 'employee');
  await seeText(SITE);
  const stored = () => [...device.storage.values()].join();
  await eventually(() => expect(stored()).toContain('employee'));
  const [item] = device.keychain.values();
  expect(stored()).not.toContain(JSON.parse(item!.password).refreshToken);

  await killApp();
  launchApp();
  await seeText(SITE);

  await killApp();
  device.storage.clear();
  const before = sent.length;
  launchApp();
  await seeControl('Server address');
  await eventually(() => expect(device.keychain.size).toBe(0));
  expect(sent.slice(before)).toEqual([]);
});

test('signs in by SSO after the browser was closed once', async () => {
  device.ssoUser = null;
  launchApp();
  await enter('Server address', server.url);
  await tap('Sign in with SSO');
  await seeText('Single sign-on was not completed.');

  device.ssoUser = 'employee';
  await tap('Sign in with SSO');
  await seeText(SITE);
  expect(await server.control.requests({call: 'ssoExchange'})).toMatchObject([
    {status: 200},
  ]);
  expect(device.browserCookies.size).toBe(0);
});

test("shows the provider's reason for denying access, if it gives one", async () => {
  launchApp();
  await enter('Server address', server.url);
  device.ssoRefusal = 'You are not assigned to this application.';
  await tap('Sign in with SSO');
  await seeText(`Single sign-on failed. ${device.ssoRefusal}`);
  device.ssoRefusal = '';
  await tap('Sign in with SSO');
  await seeText('Single sign-on was not completed.');
});

test("ignores a web client's redirect in the SSO configuration", async () => {
  const config = {
    issuer: `${server.url}/sso`,
    clientId: 'business-camera-monitoring',
    redirectUri: 'https://vms.example/callback',
  };
  await withProxy(
    server.url,
    {'/auth/sso/config': reply => reply.end(JSON.stringify(config))},
    async url => {
      launchApp();
      await enter('Server address', url);
      await tap('Sign in with SSO');
      await seeText(SITE);
    },
  );
});

test("takes the redirect from the SSO configuration, on the app's own scheme alone", async () => {
  const config = {
    issuer: `${server.url}/sso`,
    clientId: 'business-camera-monitoring',
    redirectUri: 'com.another.app://oauth/callback',
  };
  await withProxy(
    server.url,
    {'/auth/sso/config': reply => reply.end(JSON.stringify(config))},
    async url => {
      launchApp();
      await enter('Server address', url);
      await tap('Sign in with SSO');
      await seeText(/redirectUri is "com.another.app/);

      config.redirectUri = 'com.businesscameramonitoring://oauth/callback';
      await tap('Sign in with SSO');
      await seeText(SITE);
      expect(sent.map(request => request.url).join()).toContain(
        encodeURIComponent(config.redirectUri),
      );
    },
  );
});

test('keeps the token through a redirect within the server', async () => {
  await withProxy(
    server.url,
    {'/me': reply => reply.writeHead(302, {location: '/me?moved'}).end()},
    async url => {
      await signIn(url, 'employee');
      await seeText(SITE);
      expect(await server.control.requests({call: 'refresh'})).toEqual([]);
    },
  );
});

test("shows the server's reason for a 429", async () => {
  const message = 'Too many attempts. Wait 5 minutes.';
  await withProxy(
    server.url,
    {
      '/auth/login': reply =>
        reply.writeHead(429).end(JSON.stringify({message})),
    },
    async url => {
      await signIn(url, 'employee');
      await seeText(message);
    },
  );
});

test('shows only the current error', async () => {
  await signIn(server.url, 'nobody');
  await seeText('Wrong username or password');
  await enter('Server address', 'not an address');
  await enter('Username', '');
  await tap('Sign in');
  await seeText(/^That is not a server address/);
  expect(front().queryAllByText('Wrong username or password')).toHaveLength(0);

  await enter('Server address', `${server.url}/wrong-path`);
  await tap('Sign in with SSO');
  await seeText(/no single sign-on, or the address is wrong/);
  expect(front().queryAllByText('Enter your username.')).toHaveLength(0);
});

test("starts with the build's address, and shows its support contact", async () => {
  const changes = [
    jest.replaceProperty(buildSettings, 'serverAddress', 'cameras.example.com'),
    jest.replaceProperty(buildSettings, 'supportContact', 'IT desk {204}'),
  ];
  launchApp();
  await seeText('Contact: IT desk {204}');
  expect((await seeControl('Server address')).props.value).toBe(
    'cameras.example.com',
  );
  changes.forEach(change => change.restore());
});
