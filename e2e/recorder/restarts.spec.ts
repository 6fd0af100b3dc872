import {expect, until} from '../fixtures';
import {ffprobe} from '../saving';
import {FOOTAGE, recordings, test} from './fixtures';
import {withSound} from './footage';

const LEAST_SECONDS = 12;

const wallClock = time =>
  new Date(time).toLocaleTimeString('en-GB', {timeZone: 'Europe/London'});

test('a camera that restarts twice is watched, played and saved whole', async ({
  phone,
  page,
  camera,
  server,
}) => {
  const frames = async () => (await phone.videos())[0]?.frames ?? 0;
  const moves = async () => until(frames).toBeGreaterThan((await frames()) + 5);
  const footage = process.env.FOOTAGE
    ? FOOTAGE
    : await withSound(test.info().outputPath('footage.mp4'));
  const downloads = [];
  page.on('download', file => downloads.push(file));

  await test.step('live freezes with the camera, and recovers', async () => {
    await phone.openGrid();
    await phone.named('Gate').tap();
    for (const run of [0, 1, 2]) {
      const publisher = await camera.publish(footage);
      await expect(phone.control('Gate, Live')).toBeVisible();
      await moves();
      await expect
        .poll(async () => (await recordings(server.url))[run]?.seconds ?? 0)
        .toBeGreaterThan(LEAST_SECONDS);
      await publisher.kill();
      await expect(phone.control(/^Gate, .*Frozen since/)).toBeVisible();
    }
  });
  const recorded = await recordings(server.url);
  expect(recorded).toHaveLength(3);

  await test.step('all three recordings play', async () => {
    await phone.tap('Back');
    await phone.tab('Playback');
    await phone.tap('Last hour');
    for (const {start} of recorded) {
      // The first seconds may hold sound alone.
      const early = [6, 7, 8].map(second => wallClock(start + second * 1000));
      await expect(page.getByRole('timer')).toHaveText(
        new RegExp(early.join('|')),
      );
      await moves();
      await expect(phone.text(/will not play/)).toHaveCount(0, {timeout: 1});
    }
    await phone.tap('Pause');
  });

  await test.step('a still is saved at full size', async () => {
    await phone.tap('Go to time');
    await phone.control('Time').fill(wallClock(recorded[1].start + 8000));
    await phone.tap('Go');
    await phone.tap('Screenshot');
    await until(() => downloads).toHaveLength(1);
    expect(ffprobe(await downloads.pop().path()).streams[0]).toMatchObject({
      codec_name: 'mjpeg',
      width: ffprobe(footage).streams.find(({width}) => width).width,
    });
  });

  await test.step('a clip across the gaps holds every recorded second', async () => {
    await phone.tap('Download clip');
    await phone.tap('5 min');
    await phone.tap('Save clip');
    await until(() => downloads).toHaveLength(3);
    await phone.tab('Media');
    await expect(phone.control(/Clip of/)).toHaveCount(3);
    for (const [index, {start, seconds}] of recorded.entries()) {
      const {streams} = ffprobe(await downloads[index].path());
      const inFile = Math.max(...streams.map(({duration}) => duration));

      const row = phone.control(new RegExp(`${wallClock(start + 1)}.*Clip of`));
      const [, minutes, rest] = /Clip of (\d+):(\d+)/.exec(
        await row.getAttribute('aria-label'),
      );
      expect(streams.map(stream => stream.codec_name)).toContain('h264');
      expect(inFile).toBeCloseTo(seconds, 0);
      expect(Math.abs(minutes * 60 + Number(rest) - inFile)).toBeLessThan(1);
    }
  });
});
