import {once} from 'node:events';
import {createServer} from 'node:http';
import {expect, test, until} from './fixtures';

/** Every label that a tile has had since the call. */
async function recordLabels(page) {
  const labels = await page.evaluateHandle(() => {
    const seen = [];
    new MutationObserver(changes =>
      changes.forEach(({target}) => seen.push(target.ariaLabel)),
    ).observe(document.body, {subtree: true, attributeFilter: ['aria-label']});
    return seen;
  });
  return async () => (await labels.jsonValue()).join('\n');
}

/** Changes the text of the server's replies on their way to the page. */
const rewrite = (page, pattern, change) =>
  page.route(pattern, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: change(await response.text(), route.request()),
    });
  });

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('check 11: four untouched tiles get a new token before any says Frozen', async ({
  phone,
  page,
  control,
}) => {
  await phone.openGrid();
  await phone.untilLive(4);
  const labels = await recordLabels(page);
  control.clearLogs();
  control.expireAccessTokens();
  const restarted = () =>
    control
      .requests()
      .filter(({url, status}) => url.endsWith('init.mp4') && status === 200);
  await until(() => new Set(restarted().map(one => one.cameraId)).size).toBe(4);
  await phone.untilLive(4);
  expect(control.requests().map(({status}) => status)).toContain(401);
  expect(control.requests({call: 'refresh'})).toHaveLength(1);
  expect(await labels()).toContain(', Live');
  expect(await labels()).not.toContain('Frozen');
});

test('a stream that is dated ten minutes back says Delayed, and never Live', async ({
  phone,
  page,
}) => {
  await rewrite(page, '**/c1/live/*/index.m3u8', text =>
    text.replace(/(?<=DATE-TIME:).+/g, date =>
      new Date(Date.parse(date) - 600_000).toISOString(),
    ),
  );
  await page.goto(phone.url);
  const labels = await recordLabels(page);
  await phone.openGrid();
  await phone.tap('Main aisle, Delayed 10 min');
  await expect(phone.text(/clock may be wrong/)).toBeVisible();
  expect(await labels()).not.toContain('Main aisle, Live');
});

test('HEVC on a device without it gives way to H.264, or is told once', async ({
  phone,
  page,
}) => {
  await page.addInitScript(() => {
    const {addSourceBuffer} = MediaSource.prototype;
    MediaSource.prototype.addSourceBuffer = function (type) {
      return addSourceBuffer.call(this, type.replace('hvc1', 'none'));
    };
  });
  await page.route(/(c1\/live\/main|c2\/live\/\w+)\/init.mp4/, async route => {
    const response = await route.fetch();
    const header = (await response.body()).toString('latin1');
    const body = Buffer.from(
      header.replaceAll('avc1', 'hvc1').replaceAll('avcC', 'hvcC'),
      'latin1',
    );
    await route.fulfill({response, body});
  });
  await phone.openGrid();
  await expect(phone.control(/, This device cannot decode/)).toBeVisible();
  await expect(phone.text('Reconnecting')).toHaveCount(0);
  await phone.named('Main aisle').tap();
  await phone.control('Screenshot').waitFor();
  await until(async () => (await phone.videos()).map(v => v.width)).toEqual([
    426,
  ]);
  await phone.untilLive(1);
});

test.describe('a media server on another origin', () => {
  let host, origin, asked;
  const token = {};

  /** It passes requests on to the stand-in, and refuses any preflight, as MediaMTX does for a header of ours. */
  test.beforeEach(async ({server, page}) => {
    asked = [];
    page.on('request', request => {
      token.authorization ||= request.headers().authorization;
    });
    token.authorization = undefined;
    host = createServer(async ({method, url, headers}, reply) => {
      asked.push({method, token: headers.authorization});
      const answer =
        method === 'GET' &&
        (await fetch(server.url + url, {headers: token}).catch(() => null));
      reply.writeHead(answer ? answer.status : 403, {
        'Access-Control-Allow-Origin': '*',
      });
      reply.end(answer ? Buffer.from(await answer.arrayBuffer()) : '');
    });
    await once(host.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${host.address().port}`;
  });

  test.afterEach(() => {
    host.close();
    host.closeAllConnections();
    expect(asked.filter(one => one.method !== 'GET' || one.token)).toEqual([]);
  });

  test('plays when liveUrl points straight at it', async ({phone, page}) => {
    await rewrite(page, '**/sites/*/cameras', text =>
      text.replace(
        /"liveUrl":"[^"]*?cameras\//g,
        `"liveUrl":"${origin}/cameras/`,
      ),
    );
    await phone.openGrid();
    await phone.untilLive(4);
    expect(asked.length).toBeGreaterThan(12);
  });

  test('gets no token when a later reload of a playlist names it', async ({
    phone,
    page,
  }) => {
    await phone.openGrid();
    await phone.untilLive(4);
    const later = Math.ceil(Date.now() / 1000);
    await rewrite(page, '**/c1/live/small/index.m3u8', text =>
      text.replace(/^\d+(?=\.m4s)/gm, index =>
        index > later ? `${origin}/cameras/c1/live/small/${index}` : index,
      ),
    );
    await until(() => asked.length).toBeGreaterThan(1);
  });
});
