import {SECOND} from '../clock';
import {segmentAt} from './mediaList';
import {bitrateOf, type Opened} from './renditions';
import type {StreamSource} from './streamSource';

/** Between two weighings the player loads this many times what the last one cost. */
const LOADED_PER_WEIGHED_BYTE = 25;
const LEAST_SECONDS_APART = 10;
const FIRST_BYTE = {offset: 0, length: 1};

/**
 * Turns the seconds that one player has loaded into bytes. Where the playlist
 * states no average, a segment is weighed now and then, since a camera's
 * bitrate follows its scene.
 */
export class StreamUsage {
  private bytesPerSecond: number;
  /** Seconds that wait to be counted at the rate that is being measured. */
  private weighing?: {seconds: number};
  private secondsToWeighing: number;

  constructor(
    private readonly source: StreamSource,
    private readonly opened: Opened,
    private readonly countBytes: (bytes: number) => void,
    private readonly signal: AbortSignal,
  ) {
    this.bytesPerSecond = bitrateOf(opened.rendition) / 8;
    this.secondsToWeighing = opened.rendition.bitsPerSecond ? Infinity : 0;
    countBytes(opened.list.bytes);
  }

  async add(seconds: number, position: number): Promise<void> {
    if (this.weighing) {
      this.weighing.seconds += seconds;
    } else if ((this.secondsToWeighing -= seconds) > 0) {
      this.count(seconds);
    } else {
      const weighing = (this.weighing = {seconds});
      this.secondsToWeighing = LEAST_SECONDS_APART;
      // After a failure the last known rate serves until the next weighing.
      await this.weigh(position).catch(() => {});
      this.weighing = undefined;
      this.count(weighing.seconds);
    }
  }

  private count(seconds: number): void {
    const {bytes, segmentMs} = this.opened.list;
    const reloads = this.source.live ? (bytes * SECOND) / segmentMs : 0;
    this.countBytes(seconds * (this.bytesPerSecond + reloads));
  }

  private async weigh(position: number): Promise<void> {
    const {source, opened, signal} = this;
    const list = source.live
      ? await source.renditions.reread(opened, signal)
      : opened.list;
    const segment = segmentAt(list, source.live ? Infinity : position);
    if (!segment) {
      return;
    }
    let cost = source.live ? list.bytes : 0;
    let size = segment.byterange?.length;
    // A server that honours ranges tells a file's size for one byte of it.
    for (const byterange of [FIRST_BYTE, undefined]) {
      if (!size) {
        const got = await source.fetch(list, {...segment, byterange}, signal);
        cost += got.received;
        size = got.fileBytes;
      }
    }
    if (size) {
      this.bytesPerSecond = size / segment.seconds;
      this.secondsToWeighing = Math.max(
        LEAST_SECONDS_APART,
        (cost * LOADED_PER_WEIGHED_BYTE) / this.bytesPerSecond,
      );
    }
  }
}
