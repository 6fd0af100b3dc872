import {spawnSync} from 'node:child_process';
import {delimiter, join} from 'node:path';
import {command} from './command';
import {ROOT} from './preview';
import {ensureProgram} from './programs';

const STEPS = [
  'prettier --check --log-level warn .',
  'eslint --max-warnings 0 --ext .js,.mjs,.ts,.mts,.tsx .',
  'tsc -p tsconfig.json',
  'tsc -p tsconfig.tools.json',
  'depcruise .',
  'knip',
  'jest',
  'npm run --silent check:native',
  'npm run --silent build:preview',
  'playwright test',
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
  for (const step of STEPS) {
    console.log(`\n> ${step}`);
    if (
      spawnSync(step, {cwd: ROOT, env, shell: true, stdio: 'inherit'})
        .status !== 0
    ) {
      throw new Error(`Failed: ${step}`);
    }
  }
});
