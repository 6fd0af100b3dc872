import {
  expect,
  leaveAndReturn,
  signOut,
  stored,
  test,
  until,
  windUntil,
} from './fixtures';

test('check 1: signing in with location lists the sites and sends one audit', async ({
  phone,
  context,
  control,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 51.5,
    longitude: -0.12,
    accuracy: 20,
  });
  await phone.signIn('manager');

  await expect(
    phone.control('High Street Store, 20 cameras, 18 online'),
  ).toBeVisible();
  await expect(phone.named('Auckland Branch')).toBeVisible();
  expect(control.audits()).toMatchObject([
    {lat: 51.5, lon: -0.12, accuracyM: 20, permission: 'granted'},
  ]);

  await phone.control('Search sites').fill('  WAREHOUSE north ');
  await expect(phone.named('High Street Store')).toHaveCount(0);
  await expect(phone.named('North Warehouse')).toBeVisible();
});

test('check 2: a denied location still signs in, unless the server refuses', async ({
  phone,
  control,
}) => {
  control.setFeatures({requireLocation: true});
  await phone.signIn();
  await expect(phone.page.getByRole('alert')).toHaveText(/location/i);
  expect(control.audits()).toEqual([]);

  control.setFeatures({requireLocation: false});
  await phone.tap('Sign in');
  await expect(phone.text('page 1 / 5')).toBeVisible();
  expect(control.audits()).toMatchObject([
    {lat: null, lon: null, permission: 'denied'},
  ]);
});

test('a location that never comes is sent as granted, with no coordinates', async ({
  phone,
  page,
  control,
}) => {
  await page.clock.install();
  await page.addInitScript(
    () => (navigator.geolocation.getCurrentPosition = () => {}),
  );
  await phone.signIn();
  await windUntil(page, phone.control('Next page'));
  expect(control.audits()).toMatchObject([{lat: null, permission: 'granted'}]);
});

test('each sign-in error names its cause, and keeps what was typed', async ({
  phone,
  server,
  control,
}) => {
  await phone.signIn('employee', 'wrong');
  await expect(phone.text('Wrong username or password')).toBeVisible();
  await phone.signIn('disabled');
  await expect(phone.text('Account disabled')).toBeVisible();

  await phone.control('Server address').fill('http://cameras.example.com');
  await phone.signIn();
  await expect(phone.text(/^Use an https address/)).toBeVisible();
  await phone.control('Server address').fill(`${server.url}/elsewhere`);
  await phone.tap('Sign in');
  await expect(phone.text(/it is not a camera server/)).toBeVisible();
  await expect(phone.control('Password')).toHaveValue('demo');

  control.setFault(
    'login',
    {kind: 'status', status: 401, body: '<h1>Router</h1>'},
    {times: 1},
  );
  await phone.control('Server address').fill(`  ${server.url.toUpperCase()}/ `);
  await phone.tap('Sign in');
  await until(() => control.requests({call: 'login'}).length).toBe(3);
  await expect(phone.text(/it is not a camera server/)).toBeVisible();
  await phone.signIn(' nosite ');
  await expect(
    phone.text('No sites assigned; contact your administrator.'),
  ).toBeVisible();
});

test('SSO goes through the provider, and cancelling is no error', async ({
  phone,
  page,
  control,
}) => {
  await page.goto(phone.url);
  const openProvider = async () => {
    const popup = page.waitForEvent('popup');
    await phone.tap('Sign in with SSO');
    return popup;
  };
  await (await openProvider()).getByRole('button', {name: 'Cancel'}).click();
  await expect(phone.text('Single sign-on was not completed.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const provider = await openProvider();
  await provider.getByLabel('Username').fill('employee');
  await provider.getByLabel('Password').fill('demo');
  await provider.getByRole('button', {name: 'Continue'}).click();
  await phone.untilLive(4);
  expect(control.requests({call: 'ssoExchange'})).toMatchObject([
    {status: 200},
  ]);
  expect(control.audits()).toHaveLength(1);
});

test('check 11: an expired token renews silently, and a refused one ends the session', async ({
  phone,
  control,
  server,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  control.expireAccessTokens();
  await phone.tap('Next page');
  await expect(phone.control('Sales floor, Live')).toBeVisible();
  await phone.untilLive(4);
  expect(control.requests({call: 'refresh'})).toMatchObject([{status: 200}]);

  control.expireAccessTokens();
  control.revokeRefreshTokens();
  await phone.tap('Next page');
  await expect(phone.text('Session expired')).toBeVisible();
  await expect(phone.control('Server address')).toHaveValue(server.url);
  expect(await phone.videos()).toEqual([]);
});

test('the session survives a restart, but not a fresh install or a sign-out', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.tap('9 tiles');
  await phone.tap('Next page');
  await until(() => stored(page, 'view')).toMatchObject({page: 2});
  await page.reload();
  await expect(phone.text('page 2 / 3')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /eyJ|Token/,
  );
  expect(control.requests().filter(({url}) => url.includes('eyJ'))).toEqual([]);

  await signOut(phone);
  await phone.openGrid();
  await expect(phone.text('page 1 / 5')).toBeVisible();

  // The keychain keeps its item, as an iPhone's does after an uninstall.
  await page.addInitScript(() => localStorage.clear());
  await page.reload();
  await expect(phone.control('Password')).toBeVisible();
});

test('a withdrawn site leads to the picker', async ({phone, control}) => {
  await phone.openGrid('manager');
  await phone.named('Tills').tap();
  control.setUser('manager', {siteIds: ['s2', 's3']});
  await leaveAndReturn(phone);
  await expect(phone.named('North Warehouse')).toBeVisible();
  await expect(phone.named('High Street Store')).toHaveCount(0);
  expect(await phone.videos()).toEqual([]);
});
