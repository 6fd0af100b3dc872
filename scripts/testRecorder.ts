import {spawnSync} from 'node:child_process';
import {command} from './command';
import {buildPreview, ROOT} from './preview';
import {ensureProgram, findMediaMtx} from './programs';

command(async () => {
  const env = {
    ...process.env,
    MEDIAMTX: findMediaMtx(),
    FFMPEG: ensureProgram('ffmpeg'),
    CHROMIUM: ensureProgram('chromium'),
  };
  await buildPreview();
  const {status} = spawnSync(
    'npx',
    [
      'playwright',
      'test',
      '--config',
      'e2e/recorder',
      ...process.argv.slice(2),
    ],
    {cwd: ROOT, env, stdio: 'inherit'},
  );
  process.exitCode = status ?? 1;
});
