import askPassword from '@inquirer/password';
import {SECOND} from '../../core/clock';
import {command} from '../command';
import {HELP, readCheckOptions} from './options';
import type {Finding} from './report';
import {runCheck} from './run';
import {fetchTransport} from './transport';

/** Together these stay within a minute. */
const CHECK_MS = 45 * SECOND;
const CLOSING_MS = 10 * SECOND;
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'];

async function readPassword(username: string): Promise<string> {
  const password =
    process.env.VMS_PASSWORD ||
    (process.stdin.isTTY &&
      (await askPassword(
        {message: `Password for ${username}:`},
        {output: process.stderr},
      )));
  if (!password) {
    throw new Error('Set VMS_PASSWORD, or type the password in a terminal.');
  }
  return password;
}

/** Names and messages come from the server, and must not steer the terminal. */
const lineOf = ({verdict, subject, text}: Finding): string =>
  `${verdict.padEnd(9)}${subject.padEnd(13)}${text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ')}`;

command(async () => {
  const options = readCheckOptions(process.argv.slice(3));
  if (options === 'help') {
    return console.log(HELP);
  }
  const password = await readPassword(options.username);

  const [ending, ended] = [new AbortController(), new AbortController()];
  ending.signal.onabort = () =>
    setTimeout(() => ended.abort(), CLOSING_MS).unref();
  // The program's own start counts, but the wait at a prompt does not.
  const usedMs = process.env.VMS_PASSWORD ? performance.now() : 0;
  setTimeout(() => ending.abort('late'), CHECK_MS - usedMs).unref();
  // None of these may end the process before a camera's stop is confirmed.
  SIGNALS.forEach(name => process.on(name, () => ending.abort('interrupted')));
  process.stdout.on('error', () => ending.abort('interrupted'));
  process.on('uncaughtException', error => {
    console.error(error);
    ending.abort('interrupted');
  });

  const stoppers = new Set<string>();
  await runCheck({
    options,
    password,
    transport: fetchTransport,
    signal: ending.signal,
    lastSignal: ended.signal,
    onFinding(finding) {
      console.log(lineOf(finding));
      if (finding.stopsApp) {
        stoppers.add(finding.subject);
      }
    },
  });
  ended.abort();
  if (stoppers.has('ptzStop')) {
    throw new Error(
      '\nWARNING: the camera may still be moving. Its stop was not confirmed.',
    );
  }
  if (stoppers.size) {
    throw new Error(
      `\nThe app will not work until these are mended: ${[...stoppers].join(', ')}.`,
    );
  }
  if (ending.signal.reason === 'interrupted') {
    throw new Error('\nThe check was interrupted.');
  }
  console.log('\nNothing that was tried would stop the app.');
  if (ending.signal.aborted) {
    console.log('The server was too slow for everything to be tried.');
  }
});
