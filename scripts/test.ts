import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {delimiter, join} from 'node:path';
import {command} from './command';
import {ROOT} from './preview';
import {ensureProgram} from './programs';

/** The steps of one stage run side by side. */
const STAGES = [
  [
    'prettier --check --log-level warn .',
    'eslint --max-warnings 0 --ext .js,.mjs,.ts,.mts,.tsx .',
    'tsc -p tsconfig.json',
    'tsc -p tsconfig.tools.json',
    'depcruise .',
    'knip',
  ],
  ['jest'],
  ['npm run --silent build:preview'],
  // The browser tests mostly wait for video, which leaves room to bundle.
  ['npm run --silent check:native', 'playwright test'],
];

command(async () => {
  const env = {
    ...process.env,
    FFMPEG: ensureProgram('ffmpeg'),
    CHROMIUM: ensureProgram('chromium'),
    PATH: [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(
      delimiter,
    ),
  };
  const run = async (step: string): Promise<string[]> => {
    console.log(`> ${step}`);
    const child = spawn(step, {cwd: ROOT, env, shell: true, stdio: 'inherit'});
    const [status] = await once(child, 'exit');
    return status === 0 ? [] : [step];
  };
  for (const steps of STAGES) {
    const failed = (await Promise.all(steps.map(run))).flat();
    if (failed.length) {
      throw new Error(`Failed: ${failed.join('; ')}`);
    }
  }
});
