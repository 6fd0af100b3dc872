import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {inProject, projectRoot} from './project';

export async function withTempFolder<T>(work: (folder: string) => Promise<T>) {
  const folder = await mkdtemp(path.join(tmpdir(), 'native-check-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}

/** Returns the output. The tool's own temporary files and caches go to `folder`. */
export async function run(tool: string, args: string[], folder: string) {
  try {
    const {stdout} = await promisify(execFile)(tool, args, {
      cwd: projectRoot,
      env: {...process.env, TMPDIR: folder, TEMP: folder},
      maxBuffer: 64 * 1024 * 1024,
    });
    return stdout;
  } catch (error) {
    // The message holds stderr only, and React Native's tools also report on stdout.
    const {message, stdout = ''} = error as Error & {stdout?: string};
    throw new Error(`${message}\n${stdout.slice(-2000)}`);
  }
}

export const runReactNative = (args: string[], folder: string) =>
  run(
    process.execPath,
    [inProject('node_modules/react-native/cli.js'), ...args],
    folder,
  );
