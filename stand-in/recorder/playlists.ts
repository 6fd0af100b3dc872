import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {found} from '../refusal';
import type {TimeRange} from './archive';
import type {Recorder} from './recorder';

/** Each is a copy of its footage on disk. One that was dropped is cut again when asked for. */
const MOST_KEPT = 8;

const TO_HLS =
  '-map 0:v -c copy -avoid_negative_ts make_zero -f hls -hls_time 2 -hls_playlist_type vod -hls_segment_type fmp4';
const TO_FIRST_TIMESTAMP =
  '-map 0:v -c copy -frames 1 -avoid_negative_ts disabled -f mkvtimestamp_v2 pipe:1';

type ReadFile = (
  cameraId: string,
  range: TimeRange,
  file: string,
) => Promise<Buffer>;

/** Has ffmpeg cut exports into HLS: `index.m3u8`, `init.mp4` and `index0.m4s` onward. */
export function createPlaylists(recorder: Recorder): ReadFile {
  const kept = new Map<string, Promise<string>>();
  const remove = (folder: string) => rm(folder, {recursive: true, force: true});

  async function cut(cameraId: string, range: TimeRange): Promise<string> {
    const folder = await mkdtemp(path.join(recorder.folder, 'playback-'));
    const playlist = path.join(folder, 'index.m3u8');
    const timestamps = await recorder.archive.convert(cameraId, range, [
      ...`-copyts ${TO_FIRST_TIMESTAMP} ${TO_HLS}`.split(' '),
      playlist,
    ]);
    // The first keyframe is before `start`, or after it where a recording begins with sound alone.
    const [laterMs] = found(
      /^-?\d+/m.exec(String(timestamps)) ?? undefined,
      'video',
    );
    const date = new Date(Date.parse(range.start) + Number(laterMs));
    const text = await readFile(playlist, 'utf8');
    await writeFile(
      playlist,
      text.replace(
        '#EXTINF',
        `#EXT-X-PROGRAM-DATE-TIME:${date.toISOString()}\n$&`,
      ),
    );
    return folder;
  }

  return async (cameraId, range, file) => {
    const key = `${cameraId} ${range.start} ${range.end}`;
    const cutting = kept.get(key) ?? cut(cameraId, range);
    kept.delete(key);
    kept.set(key, cutting);
    for (const [oldKey, old] of [...kept].slice(0, -MOST_KEPT)) {
      kept.delete(oldKey);
      old.then(remove, () => {});
    }
    const folder = await cutting.catch((error: Error) => {
      kept.delete(key);
      throw error;
    });
    return readFile(path.join(folder, file)).catch(() =>
      found<Buffer>(undefined, 'file'),
    );
  };
}
