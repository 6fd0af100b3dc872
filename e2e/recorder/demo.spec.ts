import {mkdirSync, readdirSync} from 'node:fs';
import {DEMO_PASSWORD} from '../../stand-in/accounts';
import {between, signIn} from '../../stand-in/testing/client';
import {runCommand} from '../../testing/command';
import {expect} from '../fixtures';
import {FOOTAGE, PASSWORD, recordings, test} from './fixtures';

test('the demo records cameras that pass the check, prints no password and leaves no recordings', async ({
  camera,
}, info) => {
  const TMPDIR = info.outputPath('tmp');
  mkdirSync(TMPDIR);
  const videoFiles = () =>
    readdirSync(TMPDIR, {recursive: true}).filter(name =>
      /\.(mp4|m4s)$/.test(name),
    );
  await camera.publish(FOOTAGE);
  const demo = runCommand(
    [
      '--no-open',
      `--camera=Gate=${camera.addressWith(PASSWORD)}`,
      `--camera=Film=${FOOTAGE}`,
      `--camera=Locked=${camera.addressWith('wrong-pa55')}`,
    ],
    {TMPDIR},
  );
  try {
    await demo.printed('Press Ctrl-C');
    const [url] = /http:\/\/\S+/.exec(demo.output());
    for (const id of ['x1', 'x2']) {
      await expect
        .poll(async () => (await recordings(url, id))[0]?.seconds ?? 0)
        .toBeGreaterThan(20);
    }
    const user = await signIn(url);
    const {json} = await user.get(
      `/cameras/x1/recordings?${between(Date.now() - 600_000, Date.now())}`,
    );
    expect(json[0].end).toMatch(/\.\d{6}Z$/);
    expect(demo.output()).toMatch(/^Locked: .*401/m);
    expect(videoFiles()).not.toEqual([]);

    const check = runCommand(['check', url, '--user', 'manager'], {
      VMS_PASSWORD: DEMO_PASSWORD,
    });
    expect(await check.status).toBe(0);
    for (const subject of [
      'live',
      'snapshot',
      'recordings',
      'playback',
      'clip',
    ]) {
      expect(check.output()).toMatch(
        new RegExp(`^works +${subject} +(Gate|Film): `, 'm'),
      );
    }
    expect(check.output()).toMatch(/^works +snapshot at /m);
    expect(check.output()).toMatch(/^absent +live +Locked: /m);
    expect(check.output()).not.toMatch(/^wrong/m);
  } finally {
    demo.child.kill('SIGINT');
  }
  expect(await demo.status).toBe(0);
  expect(demo.output()).not.toContain('pa55');
  expect(videoFiles()).toEqual([]);
});
