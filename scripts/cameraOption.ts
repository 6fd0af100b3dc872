import {existsSync} from 'node:fs';
import {homedir} from 'node:os';
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Source} from '../stand-in/estate';
import {escapePassword} from './addresses';

const WITH_ADDRESS = /^(.*?)=\s*(\w+:\/\/.*)$/s;
const WITH_FILE = /^(.*?)=(.+)$/s;

function addressOf(source: string): string | undefined {
  const address = escapePassword(source);
  return /^(https?|rtsps?):\/\/./i.test(address) && URL.canParse(address)
    ? new URL(address).href
    : undefined;
}

function fileOf(source: string): string | undefined {
  // npm runs a script in the project's folder, and a shell leaves `~` alone after `=`.
  const file = resolve(
    process.env.INIT_CWD ?? '',
    source.replace(/^~(?=\/)/, homedir),
  );
  return existsSync(file) ? pathToFileURL(file).href : undefined;
}

/** Reads `NAME=SOURCE`. No refusal repeats the source, which may hold a password. */
export function readCamera(text: string): Source {
  const [, name = '', source = ''] = (
    WITH_ADDRESS.exec(text) ??
    WITH_FILE.exec(text) ??
    []
  ).map(part => part.trim());
  if (!name || !source || /:\/\/|:.*@/.test(name)) {
    throw new Error('--camera takes NAME=SOURCE, such as Gate=gate.mp4.');
  }
  const url = addressOf(source) ?? fileOf(source);
  if (!url) {
    throw new Error(
      `The source of "${name}" is not an HLS or RTSP address, and there is no such file.`,
    );
  }
  return {name, url};
}
