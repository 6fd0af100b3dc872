import {execFileSync} from 'node:child_process';
import {dirname, join} from 'node:path';
import {ensureProgram} from '../scripts/programs';
import {fillPeriod, openPlayback} from './fixtures';

export const ffprobe = path =>
  JSON.parse(
    execFileSync(join(dirname(ensureProgram('ffmpeg')), 'ffprobe'), [
      '-v',
      'error',
      '-of',
      'json',
      '-show_format',
      '-show_streams',
      path,
    ]),
  );

export async function download(phone, label) {
  const file = phone.page.waitForEvent('download');
  await phone.tap(label);
  return file;
}

/** Opens a period short enough to be offered whole as a clip. */
export async function showPeriod(phone, start = '00:10', end = '00:11') {
  await openPlayback(phone);
  await fillPeriod(phone, {day: '2025-01-15', start, end});
  await phone.tap('Show recording');
  await phone.tap('Pause');
}

export async function saveClip(phone) {
  await phone.tap('Download clip');
  await phone.tap('Save clip');
}
