import {Readable} from 'node:stream';
import type {ReadableStream} from 'node:stream/web';
import type {Ffmpeg} from '../ffmpeg';
import {Refusal} from '../refusal';
import {noRecording} from '../routes/range';

/** Times stay text, because a `Date` would drop MediaMTX's microseconds. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface Archive {
  list(cameraId: string, range: TimeRange): Promise<TimeRange[]>;
  /** MediaMTX refuses a start between two recordings, and ends the file at the next gap. */
  export(cameraId: string, range: TimeRange): Promise<Readable>;
  /** Passes an export through ffmpeg, and gives what that prints. */
  convert(cameraId: string, range: TimeRange, args: string[]): Promise<Buffer>;
}

function toMicroseconds(time: string): number {
  const pastMs = /\.\d{3}(\d{1,3})/.exec(time)?.[1] ?? '';
  return Date.parse(time) * 1000 + Number(pastMs.padEnd(3, '0'));
}

const fromMicroseconds = (time: number): string =>
  new Date(Math.floor(time / 1000))
    .toISOString()
    .replace('Z', `${String(time % 1000).padStart(3, '0')}Z`);

/** The list and export calls of MediaMTX's playback server. */
export function archiveAt(url: string, ffmpeg: Ffmpeg): Archive {
  async function ask(
    name: string,
    query: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(
      `${url}/${name}?${new URLSearchParams(query)}`,
    ).catch(() => {
      throw new Refusal(502, 'recorder_failed', 'The recorder does not answer');
    });
    if (!response.ok) {
      throw new Refusal(
        response.status,
        'recorder_refused',
        await response.text(),
      );
    }
    return response;
  }

  async function exportAs(
    format: 'fmp4' | 'mp4',
    path: string,
    {start, end}: TimeRange,
  ): Promise<Readable> {
    const duration = String(
      (toMicroseconds(end) - toMicroseconds(start)) / 1e6,
    );
    const {body} = await ask('get', {path, start, duration, format});
    return Readable.fromWeb(body as ReadableStream);
  }

  return {
    async list(path, {start, end}) {
      const entries: {start: string; duration: number}[] = await ask('list', {
        path,
        start,
        end,
      }).then(
        response => response.json(),
        (error: Refusal) =>
          error.statusCode === 404 ? [] : Promise.reject(error),
      );
      return entries.map(entry => ({
        start: entry.start,
        end: fromMicroseconds(
          toMicroseconds(entry.start) + Math.round(entry.duration * 1e6),
        ),
      }));
    },
    export: (path, range) => exportAs('fmp4', path, range),
    async convert(path, range, args) {
      // The fragmented format gives the frames before `start` no times of their own.
      const video = await exportAs('mp4', path, range);
      return ffmpeg
        .run(['-i', 'pipe:0', ...args], video)
        .catch((error: Error) => {
          // Until its first keyframe, a recording holds sound alone.
          throw error.message.includes('matches no streams')
            ? noRecording()
            : error;
        });
    },
  };
}
