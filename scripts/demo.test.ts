import getPort from 'get-port';
import {DEMO_PASSWORD} from '../stand-in/accounts';
import {runCommand} from '../testing/command';

test('the demo command serves the app and drawn PTZ video, and ends on Ctrl-C', async () => {
  const port = String(await getPort({host: '127.0.0.1'}));
  const url = `http://127.0.0.1:${port}`;
  const demo = runCommand(['--no-open', '--port', port]);
  try {
    await demo.printed(url);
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
    demo.child.kill('SIGINT');
  }
  expect(await demo.status).toBe(0);
});

test('without MediaMTX, a recorded camera says how to install it', async () => {
  const demo = runCommand(['--no-open', `--camera=Gate=${__filename}`], {
    MEDIAMTX: 'no-such-program',
  });
  expect(await demo.status).toBe(1);
  expect(demo.output()).toContain('-c conda-forge mediamtx');
});
