import {type Clock, SECOND} from '../../core/clock';
import type {Span} from '../../core/model';
import {ProblemError} from '../../core/problem';
import type {Transport} from '../../vms/transport';
import {FakeLink} from '../stream/fakeLink';

interface Asked extends Span {
  at: number;
  call: 'multivariant' | 'media' | 'segment';
  cameraId: string;
  width: number;
}

const SEGMENT_MS = 2 * SECOND;
const BITRATES: Record<number, number> = {426: 150_000, 1280: 1_450_000};

/** Serves files as HLS on a fake clock, with the habits of real recorders as fields. */
export class FakeRecorder {
  files: Record<string, Span[]> = {};
  /** Which segments carry a date. `packaging` dates them by the time of the request. */
  dates: 'each file' | 'first' | 'none' | 'packaging' = 'each file';
  /** What it does at a gap of milliseconds between two files. */
  atTinyGap: 'leaves it out' | 'keeps its time' | 'stops' | 'refuses' =
    'leaves it out';
  /** A playlist begins at the keyframe before its start. */
  keyframeMs = 1;
  frameRate?: number;
  fault?: (
    asked: Asked,
  ) => number | 'hang' | 'drop' | 'junk' | false | undefined;
  /** The status of the list of recordings, which is asked for here only to see that the server works. */
  listStatus = 200;
  readonly asked: Asked[] = [];
  readonly link: FakeLink;
  /** How many requests are under way. */
  open = 0;

  constructor(private readonly clock: Clock) {
    this.link = new FakeLink(clock);
  }

  calls = (call: Asked['call']): Asked[] =>
    this.asked.filter(one => one.call === call);

  transport: Transport = ({url, signal, binary}) =>
    new Promise((resolve, reject) => {
      if (signal?.aborted) {
        throw new ProblemError('cancelled');
      }
      if (url.includes('/recordings?')) {
        const status = this.listStatus;
        return resolve({url, status, text: '[]', header: () => null});
      }
      const asked = this.note(url);
      const fault = this.fault?.(asked);
      const text = fault ? '<html>Trouble</html>' : this.textOf(asked);
      const status = typeof fault === 'number' ? fault : text ? 200 : 404;
      const videoBytes =
        ((asked.end - asked.start) * (BITRATES[asked.width] ?? 0)) / 8000;
      const size =
        asked.call === 'segment' && !fault ? videoBytes : text.length;
      const end = (kind?: 'cancelled' | 'unreachable'): void => {
        this.open--;
        cancel();
        signal?.removeEventListener('abort', abort);
        const bytes = binary ? Buffer.from(text) : undefined;
        return kind
          ? reject(new ProblemError(kind))
          : resolve({url, status, text, bytes, header: () => null});
      };
      const abort = (): void => end('cancelled');
      const cancel =
        fault === 'hang' || fault === 'drop'
          ? this.clock.after(fault === 'hang' ? 15 * SECOND : 10, () =>
              end('unreachable'),
            )
          : this.link.carry(size, end);
      this.open++;
      signal?.addEventListener('abort', abort);
    });

  private note(url: string): Asked {
    const {pathname, searchParams: query} = new URL(url);
    const [, , cameraId = '', file] = pathname.split('/');
    const timeOf = (name: string): number =>
      Number(query.get(name)) || Date.parse(query.get(name) ?? '');
    const asked: Asked = {
      at: this.clock.now(),
      call: file === 'media' || file === 'segment' ? file : 'multivariant',
      cameraId,
      start: timeOf('start'),
      end: timeOf('end'),
      width: Number(query.get('width')),
    };
    this.asked.push(asked);
    return asked;
  }

  private filesOf({cameraId, start, end}: Asked): Span[] {
    const files = (this.files[cameraId] ?? []).filter(
      file => file.end > start && file.start < end,
    );
    const [first] = files;
    if (
      !first ||
      first.start > start ||
      (files[1] && this.atTinyGap === 'refuses')
    ) {
      return [];
    }
    const keyframe = start - ((start - first.start) % this.keyframeMs);
    return (this.atTinyGap === 'stops' ? [first] : files).map(
      (file, index) => ({
        start: Math.max(file.start, keyframe),
        end:
          (this.atTinyGap === 'keeps its time' && files[index + 1]?.start) ||
          Math.min(file.end, end),
      }),
    );
  }

  private textOf(asked: Asked): string {
    const {call, start, end, width} = asked;
    if (call === 'segment') {
      return 'video';
    }
    const files = this.filesOf(asked);
    const frameRate = this.frameRate ? `,FRAME-RATE=${this.frameRate}` : '';
    const lines =
      call === 'media'
        ? [
            '#EXT-X-TARGETDURATION:2',
            ...files.flatMap((file, index) => this.linesOf(file, index, width)),
            '#EXT-X-ENDLIST',
          ]
        : Object.entries(BITRATES).map(
            ([wide, bits]) =>
              `#EXT-X-STREAM-INF:BANDWIDTH=${bits},AVERAGE-BANDWIDTH=${bits},RESOLUTION=${wide}x1${frameRate}\nmedia?start=${start}&end=${end}&width=${wide}`,
          );
    return files.length ? ['#EXTM3U', ...lines].join('\n') : '';
  }

  private linesOf(file: Span, index: number, width: number): string[] {
    const dated = index ? this.dates === 'each file' : this.dates !== 'none';
    const date = new Date(
      this.dates === 'packaging' ? this.clock.now() : file.start,
    );
    const lines = dated
      ? [`#EXT-X-PROGRAM-DATE-TIME:${date.toISOString()}`]
      : [];
    for (let start = file.start; start < file.end; start += SEGMENT_MS) {
      const end = Math.min(start + SEGMENT_MS, file.end);
      lines.push(
        `#EXTINF:${(end - start) / SECOND},`,
        `segment?start=${start}&end=${end}&width=${width}`,
      );
    }
    return lines;
  }
}
