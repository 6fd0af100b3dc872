import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import getPort from 'get-port';
import {DEMO_PASSWORD} from '../stand-in/accounts';

test('the demo command serves the app and drawn PTZ video, and ends on Ctrl-C', async () => {
  const port = String(await getPort({host: '127.0.0.1'}));
  const url = `http://127.0.0.1:${port}`;
  const demo = spawn(
    process.execPath,
    [join(__dirname, 'demo.mjs'), '--no-open', '--port', port],
    // Jest's own value would have Vite build for development.
    {
      env: {...process.env, NODE_ENV: undefined},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(demo, 'exit');
  try {
    await Promise.race([
      ended,
      new Promise(resolve =>
        demo.stdout.on('data', text => text.includes(url) && resolve()),
      ),
    ]);
    expect(await (await fetch(url)).text()).toContain(`content="${url}"`);
    const login = await fetch(`${url}/auth/login`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({username: 'manager', password: DEMO_PASSWORD}),
    });
    const playlist = await fetch(`${url}/cameras/c1/live/main/index.m3u8`, {
      headers: {authorization: `Bearer ${(await login.json()).accessToken}`},
    });
    expect(await playlist.text()).toContain('#EXTINF:0.5');
  } finally {
    demo.kill('SIGINT');
  }
  expect(await ended).toEqual([0, null]);
}, 120_000);
