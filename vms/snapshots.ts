import {HOUR} from '../core/clock';
import {isWholeJpeg, jpegUri} from '../core/media/jpeg';
import type {Still} from '../core/player';
import {isProblem, ProblemError, toProblem} from '../core/problem';
import type {Session} from './session';
import type {HttpReply} from './transport';

export interface SnapshotRequest {
  cameraId: string;
  /** Without it, the server gives its newest picture. */
  at?: number;
  /** Without it, the picture has its full size. */
  width?: number;
  /** An urgent request does not wait for a PTZ hold to end. */
  urgent?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface Snapshot extends Pick<HttpReply, 'header'> {
  jpeg: Uint8Array;
}

interface Dependencies {
  session: Session;
  countBytes(bytes: number): void;
}

const PROBE_WIDTH = 160;
/** These say that the server could not look, and not that it has no picture. */
const PASSING_STATUSES = [401, 408, 429, 502, 503, 504];

/**
 * The server's snapshots. They stay in memory, out of every disk cache. A
 * request with `at` fails with `liveSnapshotsOnly` on a server that ignores it.
 */
export class Snapshots {
  private probe?: {serverUrl: string; honoursAt: Promise<boolean>};

  constructor(private readonly deps: Dependencies) {}

  /** A picture to show, and the time that it stands for. */
  async still(request: SnapshotRequest): Promise<Still> {
    const at = request.at ?? this.deps.session.serverNow();
    return {uri: jpegUri((await this.fetch(request)).jpeg), at};
  }

  async fetch(request: SnapshotRequest): Promise<Snapshot> {
    if (request.at === undefined) {
      return this.request(request);
    }
    if ((await this.knownAnswer()) !== false) {
      const snapshot = await this.request(request);
      if (await this.honoursAt(request.cameraId)) {
        return snapshot;
      }
    }
    throw new ProblemError('liveSnapshotsOnly');
  }

  /**
   * Asks once for tomorrow's picture, which only a server that ignores `at` has.
   * Name a camera that has just given a snapshot, or a refusal proves nothing.
   */
  honoursAt(cameraId: string): Promise<boolean> {
    let honoursAt = this.knownAnswer();
    if (!honoursAt) {
      honoursAt = this.refusesTomorrow(cameraId);
      this.probe = {serverUrl: this.deps.session.serverUrl, honoursAt};
      honoursAt.catch(() => (this.probe = undefined));
    }
    return honoursAt;
  }

  private knownAnswer(): Promise<boolean> | undefined {
    return this.probe?.serverUrl === this.deps.session.serverUrl
      ? this.probe.honoursAt
      : undefined;
  }

  private async refusesTomorrow(
    cameraId: string,
    isRepeat = false,
  ): Promise<boolean> {
    const at = this.deps.session.serverNow() + 24 * HOUR;
    try {
      await this.request({cameraId, at, width: PROBE_WIDTH});
      return false;
    } catch (error) {
      const {status} = toProblem(error);
      // Some servers refuse with a 500, and only a second one tells that from a mishap.
      if (status === 500 && !isRepeat) {
        return this.refusesTomorrow(cameraId, true);
      }
      if (
        status
          ? PASSING_STATUSES.includes(status)
          : !isProblem(error, 'badReply')
      ) {
        throw error;
      }
      return true;
    }
  }

  private async request({
    cameraId,
    at,
    width,
    urgent,
    ...options
  }: SnapshotRequest): Promise<Snapshot> {
    const {session, countBytes} = this.deps;
    const url = session.paths.snapshot(cameraId, at, width);
    const request = {...options, url, binary: true};
    const {bytes, header} = await (urgent
      ? session.requestNow(request)
      : session.request(request));
    countBytes(bytes?.length ?? 0);
    if (!bytes || !isWholeJpeg(bytes)) {
      throw new ProblemError('badReply');
    }
    return {jpeg: bytes, header};
  }
}
