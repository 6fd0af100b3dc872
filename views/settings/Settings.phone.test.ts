import Share from 'react-native-share';
import {buildSettings} from '../../buildSettings';
import {device} from '../../testing/native/device';
import {sent} from '../../testing/native/network';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  enter,
  eventually,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';

const server = setUpPhone();

async function openSettings(): Promise<void> {
  await openTab('settings');
  await seeControl('Sign out');
}

async function changeUser(username: string): Promise<void> {
  await tap('Sign out');
  await enter('Username', username);
  await enter('Password', 'demo');
  await tap('Sign in');
}

test('the default layout belongs to one user', async () => {
  await signIn(server.url, 'manager');
  await openSettings();
  await tap('16 tiles');
  await changeUser('employee');
  await seeText('page 1 / 5');
  await openSettings();
  await changeUser('manager');
  await tap(/^High Street Store/);
  await seeText('page 1 / 2');
});

test('resetting data usage asks first', async () => {
  await signIn(server.url, 'employee');
  await seeControl(/, Live$/);
  await openSettings();
  await tap('Reset data usage');
  await tap('Cancel');
  await seeControl(/^Today, about/);
  await tap('Reset data usage');
  await tap('Reset');
  await seeControl(/^Today, 0/);
});

test('shows the version, server and contact, and shares a log with no secret in it', async () => {
  jest.replaceProperty(buildSettings, 'supportContact', 'IT desk');
  const share = jest
    .spyOn(Share, 'open')
    .mockResolvedValue({success: true, message: ''});
  await signIn(server.url, 'nobody');
  await seeText('Wrong username or password');
  await enter('Username', 'employee');
  await tap('Sign in');
  await seeControl(/, Live$/);
  await openSettings();
  await seeText('Contact: IT desk');
  await seeControl('Version, 1.2.3 (45)');
  await seeControl(`Server, ${server.url}`);

  await tap('Share log');
  const {message} = await eventually(() => share.mock.calls[0]![0]);
  expect(message).toMatch(/^Device: Test Tablet, (Android|iOS) 18$/m);
  expect(message).toMatch(
    /login: answered 401[^]*session: signed in by password/,
  );
  const {refreshToken} = JSON.parse([...device.keychain.values()][0]!.password);
  const accessToken = sent
    .find(({token}) => token)!
    .token!.replace('Bearer ', '');
  // The times are taken out, because their seconds can look like a latitude.
  const words = message!.replace(/^\S+Z /gm, '');
  for (const secret of [accessToken, refreshToken, 'demo', '51.5', '-0.12']) {
    expect(words).not.toContain(secret);
  }
});
