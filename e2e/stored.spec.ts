import {expect, stored, test, until} from './fixtures';
import sample from './stored-v1.json';

/** Plants what an earlier run stored, as if against this test's server, and opens the app. */
async function openWith({page, url}, change = slices => slices) {
  const {keychain, ...slices} = JSON.parse(
    JSON.stringify(sample).replaceAll('https://cameras.example.com', url),
  );
  const login = await page.request.post(`${url}/auth/login`, {
    data: {
      username: 'employee',
      password: 'demo',
      location: {lat: null, lon: null, accuracyM: null, permission: 'denied'},
    },
  });
  const {refreshToken} = await login.json();
  await page.route('**/blank', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto(`${url}/blank`);
  await page.evaluate(
    ([planted, secret]) => {
      for (const [name, slice] of Object.entries(planted)) {
        localStorage[`persist:${name}`] =
          typeof slice === 'string' ? slice : JSON.stringify(slice);
      }
      const opening = indexedDB.open('keychain');
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore('items').put(secret, 'session');
      return new Promise(
        resolve => (opening.onsuccess = () => resolve(opening.result.close())),
      );
    },
    [change(slices), JSON.stringify({...keychain, refreshToken})],
  );
  await page.goto(url);
}

test('version 1 of the stored format opens whole', async ({phone}) => {
  await openWith(phone);
  await expect(phone.text('page 2 / 2')).toBeVisible();
  await phone.untilLive(7);
  await phone.tab('Media');
  await expect(
    phone.control(
      /^Loading dock, Wed 15 Jan 2025, 13:10:00 \(Auckland\), The file is missing/,
    ),
  ).toBeVisible();
  await expect(
    phone.text('Failed. The server reported an error (500).'),
  ).toBeVisible();
  await phone.tab('Settings');
  await expect(phone.control('16 tiles')).toBeChecked();
});

test('corrupt state opens the app and keeps what is readable', async ({
  phone,
  page,
}) => {
  await openWith(phone, slices => {
    slices.view.gridSize = 7;
    slices.view.page = 'two';
    slices.preferences._persist = null;
    slices.media.items.splice(1, 0, null, {id: 5}, 'junk');
    slices.usage.days.yesterday = 'many';
    slices.ptz = '{"speeds":{"cut off';
    return slices;
  });
  await expect(phone.text('page 1 / 2')).toBeVisible();
  await expect(phone.control('16 tiles')).toBeChecked();
  await expect(phone.named('Tills')).toHaveCount(0);
  await phone.tab('Media');
  await expect(phone.control('Delete')).toHaveCount(3);
  await until(
    async () => (await stored(page, 'usage')).days,
  ).not.toHaveProperty('yesterday');
  expect((await stored(page, 'usage')).days).toMatchObject(sample.usage.days);
});

test('starting with no server opens the app and the saved media', async ({
  phone,
  control,
}) => {
  control.setFault('refresh', {kind: 'drop'});
  await openWith(phone);
  await expect(phone.text('Server unreachable')).toBeVisible();
  await expect(phone.control('Retry')).toBeVisible();
  await phone.tab('Media');
  await expect(phone.named('Main aisle')).toBeVisible();
});
