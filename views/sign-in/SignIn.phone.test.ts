import {LOCATION_TIMEOUT_MS} from '../../core/location';
import {killApp, launchApp} from '../../testing/native/app';
import {device} from '../../testing/native/device';
import {reachable, sent} from '../../testing/native/network';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  enter,
  eventually,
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

test('names an untrusted certificate as the reason', async () => {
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
});
