import {expect, openPlayback, test} from './fixtures';

/** Changes each entry, or the one object, that the server gives at `path`. */
const change = (page, path, fields) =>
  page.route(path, async route => {
    const response = await route.fetch();
    const json = await response.json();
    [json].flat().forEach(entry => Object.assign(entry, fields));
    await route.fulfill({response, json});
  });

test('a server that sends nulls and blanks still signs in and plays', async ({
  phone,
  page,
  control,
}) => {
  await change(page, '**/auth/login', {
    userId: undefined,
    accessExpiresAt: undefined,
  });
  await change(page, '**/me', {role: null});
  await change(page, '**/sites/*/cameras', {ptz: null, order: null, name: ''});
  await phone.openGrid();
  await expect(phone.control('c1, Live')).toBeVisible();
  expect(control.audits()).toMatchObject([{userId: 'u2'}]);
});

test('an unknown zone, and recording times with no zone, are reported', async ({
  phone,
  page,
}) => {
  await change(page, '**/sites', {timeZone: 'Pacific Time'});
  await change(page, '**/recordings?*', {
    start: '2027-01-05 09:00:00',
    end: '2027-01-05 10:00:00',
  });
  await openPlayback(phone);
  await expect(phone.text(/does not know .* “Pacific Time”/)).toBeVisible();
  await phone.tap('Last night');
  await expect(phone.text(/recording times name no time zone/)).toBeVisible();
});
