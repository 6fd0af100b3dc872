import {killApp, launchApp} from '../testing/native/app';
import {device} from '../testing/native/device';
import {sent} from '../testing/native/network';
import {setUpPhone, signIn} from '../testing/native/phone';
import {
  eventually,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../testing/native/screen';

const server = setUpPhone();

const SITE = 'High Street Store';
const storedUser = () =>
  JSON.parse(device.storage.get('persist:account') ?? '{}').current?.user.id;
const tokensUser = () =>
  JSON.parse([...device.keychain.values()][0]?.password ?? '{}').userId;
const expectStored = (userId?: string) =>
  eventually(() =>
    expect([storedUser(), tokensUser()]).toEqual([userId, userId]),
  );

/** Leaves the phone with the employee's session stored, and the app closed. */
beforeEach(async () => {
  await signIn(server.url, 'employee');
  await seeText(SITE);
  await expectStored('u2');
  await killApp();
});

describe.each(['keychain', 'persist:account'])(
  'while %s cannot be read',
  broken => {
    beforeEach(() => {
      device.storageFails = (access, key) =>
        access === 'read' && key === broken;
    });

    test('Sign-in shows, and the next launch has the session back', async () => {
      await signIn(server.url, 'nobody');
      await seeText('Wrong username or password');
      await killApp();
      device.storageFails = () => false;
      launchApp();
      await seeText(SITE);
    });

    test('a sign-in replaces the session, and a sign-out clears it', async () => {
      await signIn(server.url, 'manager');
      await seeControl('Search sites');
      await expectStored('u1');
      await openTab('settings');
      await tap('Sign out');
      await expectStored(undefined);
    });
  },
);

test("another user's tokens are never used", async () => {
  device.storageFails = (_access, key) => key === 'keychain';
  await signIn(server.url, 'manager');
  await eventually(() =>
    expect([storedUser(), tokensUser()]).toEqual(['u1', 'u2']),
  );
  await killApp();

  device.storageFails = () => false;
  const before = sent.length;
  launchApp();
  await seeControl('Server address');
  await expectStored(undefined);
  expect(sent.slice(before)).toEqual([]);
});

test('a sign-out whose writes fail is finished once they work', async () => {
  launchApp();
  await seeText(SITE);
  await openTab('settings');
  device.storageFails = access => access === 'write';
  await tap('Sign out');
  await seeControl('Server address');
  await expectStored('u2');
  device.storageFails = () => false;
  await expectStored(undefined);
});
