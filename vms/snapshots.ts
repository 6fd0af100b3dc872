import {fromByteArray} from 'base64-js';
import {isWholeJpeg} from '../core/media/jpeg';
import type {Still} from '../core/player';
import {ProblemError} from '../core/problem';
import type {Session} from './session';

export interface SnapshotRequest {
  cameraId: string;
  /** Without it, the server gives its newest picture. */
  at?: number;
  /** Without it, the picture has its full size. */
  width?: number;
  signal?: AbortSignal;
}

interface Parts {
  session: Session;
  countBytes(bytes: number): void;
}

/** The server's snapshots. They stay in memory, out of every disk cache. */
export class Snapshots {
  constructor(private readonly parts: Parts) {}

  /** A picture to show, and the time that it stands for. */
  async still(request: SnapshotRequest): Promise<Still> {
    const at = request.at ?? this.parts.session.serverNow();
    const jpeg = await this.jpeg(request);
    return {uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}`, at};
  }

  async jpeg({
    cameraId,
    at,
    width,
    signal,
  }: SnapshotRequest): Promise<Uint8Array> {
    const {session, countBytes} = this.parts;
    const url = session.paths.snapshot(cameraId, at, width);
    const {bytes} = await session.request({url, binary: true, signal});
    countBytes(bytes?.length ?? 0);
    if (!bytes || !isWholeJpeg(bytes)) {
      throw new ProblemError('brokenFile');
    }
    return bytes;
  }
}
