import {Readable} from 'node:stream';
import type {ReadableStream} from 'node:stream/web';
import {Refusal} from '../refusal';

/** Times stay text, because a `Date` would drop MediaMTX's microseconds. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface Archive {
  list(cameraId: string, range: TimeRange): Promise<TimeRange[]>;
  /** MediaMTX refuses a start between two recordings, and ends the file at the next gap. */
  export(
    cameraId: string,
    range: TimeRange,
    format?: 'fmp4' | 'mp4',
  ): Promise<Readable>;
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
export function archiveAt(url: string): Archive {
  const ask = (name: string, query: Record<string, string>) =>
    fetch(`${url}/${name}?${new URLSearchParams(query)}`).catch(() => {
      throw new Refusal(502, 'recorder_failed', 'The recorder does not answer');
    });
  const refusalOf = async (response: Response) =>
    new Refusal(response.status, 'recorder_refused', await response.text());

  return {
    async list(path, {start, end}) {
      const response = await ask('list', {path, start, end});
      if (response.status === 404) {
        return [];
      }
      if (!response.ok) {
        throw await refusalOf(response);
      }
      const entries: {start: string; duration: number}[] =
        await response.json();
      return entries.map(entry => ({
        start: entry.start,
        end: fromMicroseconds(
          toMicroseconds(entry.start) + Math.round(entry.duration * 1e6),
        ),
      }));
    },
    async export(path, {start, end}, format = 'fmp4') {
      const duration = String(
        (toMicroseconds(end) - toMicroseconds(start)) / 1e6,
      );
      const response = await ask('get', {path, start, duration, format});
      if (!response.ok) {
        throw await refusalOf(response);
      }
      return Readable.fromWeb(response.body as ReadableStream);
    },
  };
}
