import type {
  OnLoadData,
  OnProgressData,
  OnVideoErrorData,
  ReactVideoProps,
  ReactVideoSource,
} from 'react-native-video';
import {device, isAndroid} from '../device';
import {nativeDelay} from '../timers';
import {HlsLoader} from './hlsLoader';

const ERRORS: Record<'decoder' | 'http', OnVideoErrorData['error']> = isAndroid
  ? {decoder: {errorCode: '24001'}, http: {errorCode: '22004'}}
  : {decoder: {code: -11839}, http: {code: -1013}};
const IOS_FASTEST_RATE = 2;

/** The players that hold a decoder and are loading. */
export const players = new Set<Player>();

/** Every stream that a player has begun to load. */
export const opened: HlsLoader[] = [];

let lastHeaders: Record<string, string> = {};

/** A native player: it loads real HLS and keeps time, but decodes nothing. */
export class Player {
  position = 0;
  seeks = 0;
  /** The date of the live picture on screen. */
  pictureAt = 0;
  loader?: HlsLoader;
  private source?: ReactVideoSource;
  private loaded = false;
  private hasFocus = true;
  private reported?: number;
  private seekTo?: number;

  constructor(public props: ReactVideoProps) {}

  get playing(): boolean {
    const {paused, rate = 1} = this.props;
    const tooFast = !isAndroid && rate > IOS_FASTEST_RATE;
    return this.loaded && this.hasFocus && !paused && !tooFast;
  }

  /** `muted` only sets the volume. */
  get decodesAudio(): boolean {
    return this.props.selectedAudioTrack?.type !== 'disabled';
  }

  /** How far from the end Android plays a live playlist that ends at that date, if it was told. */
  distanceFromEnd(endsAt: number): number | undefined {
    const {targetOffsetMs = -1} = this.source?.bufferConfig?.live ?? {};
    return targetOffsetMs < 0
      ? undefined
      : Math.max(0, targetOffsetMs - (Date.now() - endsAt));
  }

  /** Android ignores a change of headers, and iOS reloads for any change. */
  update(props: ReactVideoProps): void {
    const [before, source] = [this.source, props.source];
    this.props = props;
    this.source = source;
    const changed = isAndroid
      ? source?.uri !== before?.uri
      : JSON.stringify(source) !== JSON.stringify(before);
    if (changed) {
      this.open(source);
    }
  }

  open(source?: ReactVideoSource): void {
    this.release();
    if (typeof source?.uri !== 'string') {
      return;
    }
    if (players.size >= device.decoders) {
      nativeDelay().then(() => this.props.onError?.({error: ERRORS.decoder}));
      return;
    }
    if (isAndroid && !this.props.disableFocus) {
      players.forEach(other => (other.hasFocus = false));
    }
    const reusesHeaders =
      isAndroid && !Object.keys(source.headers ?? {}).length;
    lastHeaders = reusesHeaders ? lastHeaders : (source.headers ?? {});
    this.position = (source.startPosition ?? 0) / 1000;
    this.seekTo = this.position || undefined;
    this.loader = new HlsLoader(source.uri, lastHeaders);
    opened.push(this.loader);
    players.add(this);
    this.run(this.loader);
  }

  /** Neither platform answers a seek to where the player already is. */
  seek(seconds: number): void {
    this.seeks++;
    if (Math.round(seconds * 1000) !== Math.round(this.position * 1000)) {
      this.seekTo = this.position = seconds;
    }
  }

  release(): void {
    players.delete(this);
    this.loader?.close();
    this.loader = undefined;
    this.loaded = false;
  }

  /** Goes on loading while paused. */
  private async run(loader: HlsLoader): Promise<void> {
    const {progressUpdateInterval: tickMs = 250} = this.props;
    while (loader === this.loader) {
      const loads = await loader.fill(this.position).then(
        () => true,
        () => false,
      );
      if (loader === this.loader) {
        if (loads) {
          this.advance(loader, tickMs);
        } else {
          this.fail();
        }
        await nativeDelay(tickMs);
      }
    }
  }

  private advance({live, seconds}: HlsLoader, tickMs: number): void {
    const {onLoad, onReadyForDisplay, onSeek, onEnd, rate = 1} = this.props;
    const seekTime = this.seekTo;
    this.seekTo = undefined;
    if (!this.loaded) {
      this.loaded = true;
      const abilities = isAndroid ? {} : {canPlayFastForward: false};
      // Android plays on without a video track that it cannot decode.
      const naturalSize = device.decodesVideo ? {width: 1280, height: 720} : {};
      onLoad?.({duration: seconds, naturalSize, ...abilities} as OnLoadData);
      onReadyForDisplay?.();
    } else if (this.playing && seekTime === undefined) {
      this.position += (tickMs * rate) / 1000;
    }
    // While paused, iOS tells of a seek only by onSeek, and Android only by progress.
    if (seekTime !== undefined && (this.playing || !isAndroid)) {
      onSeek?.({currentTime: this.position, seekTime});
    }
    if (!live && this.position >= seconds) {
      this.position = seconds;
      onEnd?.();
    }
    if (this.position !== this.reported && (this.playing || isAndroid)) {
      this.report(seconds);
    }
  }

  private report(seconds: number): void {
    this.reported = this.position;
    this.pictureAt = Date.now() - device.liveLagMs;
    const progress: OnProgressData & {currentPlaybackTime: number} = {
      currentTime: this.position,
      playableDuration: this.position + 2,
      seekableDuration: seconds,
      currentPlaybackTime: isAndroid
        ? this.pictureAt
        : Math.floor(this.pictureAt / 1000),
    };
    this.props.onProgress?.(progress);
  }

  /** iOS tells every player of one player's failure. */
  private fail(): void {
    const told = isAndroid || !this.loaded ? [this] : [...players];
    this.release();
    told.forEach(({props}) => props.onError?.({error: ERRORS.http}));
  }
}
