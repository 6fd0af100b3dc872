import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

export interface RunningCommand {
  child: ChildProcess;
  /** All that it has printed so far, on either stream. */
  output(): string;
  /** Resolves when it has printed the text, or has ended. */
  printed(text: string): Promise<unknown>;
  status: Promise<number | null>;
}

/** Runs the package's command as a user would. */
export function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): RunningCommand {
  const child = spawn(
    process.execPath,
    [join(__dirname, '../scripts/demo.mjs'), ...args],
    {
      // Jest's own NODE_ENV would have Vite build for development.
      env: {...process.env, NODE_ENV: undefined, ...env},
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const status = once(child, 'close').then(([code]) => code);
  const printed = (text: string) =>
    new Promise(resolve => {
      child.stdout.on('data', () => output.includes(text) && resolve(text));
      void status.then(resolve);
    });
  return {child, output: () => output, printed, status};
}
