/** What the rules need of a video player, on the phone and in the preview. */

/** Fixed for the life of a mount: neither phone player takes a new token. */
export interface PlayerSource {
  uri: string;
  headers: Record<string, string>;
  /** How much to read ahead. */
  bufferMs: number;
  /** Where to begin a recording, in seconds. */
  startAt?: number;
  /** How far behind its newest picture to play a live stream. */
  liveOffsetMs?: number;
  /** The device's clock less the date of that newest picture. */
  edgeAgeMs?: number;
}

/** A private header of a source. It names the only origin that may get the token, and is never sent. */
export const TOKEN_ORIGIN_HEADER = 'X-Token-Origin';

export interface PlayerTraits {
  /** The player honours `TOKEN_ORIGIN_HEADER`, so it may start on a playlist that has not been checked. */
  keepsTokenOnOrigin: boolean;
}

export const PROGRESS_INTERVAL_MS = 200;
/** A live player that has fallen behind runs this fast until it is back. */
export const CATCH_UP_RATE = 1.05;

export interface PlayerProgress {
  /** In seconds, as is `bufferedTo`. On Android a live position can go down. */
  position: number;
  bufferedTo: number;
  /** The date of the picture in ms, where the playlist gives one. */
  pictureTime?: number;
}

/** Only a suspicion: iOS reports one player's error to all of them. */
export type PlayerFault = 'decoder' | 'format' | 'other';

export interface PlayerEvents {
  onLoad?(media: {
    canPlayFast: boolean;
    size?: {width: number; height: number};
  }): void;
  /** The first picture is on screen. */
  onReady?(): void;
  onProgress(progress: PlayerProgress): void;
  onEnd?(): void;
  onFault(fault: PlayerFault): void;
}

export interface PlayerHandle {
  seek(seconds: number): void;
  /** Stops loading now, without waiting for a render. */
  release(): void;
  /** The picture as a JPEG, or nothing where the player cannot be captured. */
  capture(): Promise<Uint8Array | null>;
}

/** One life of one player. A new `key` means a new player. */
export interface Mount {
  key: number;
  source: PlayerSource;
  events: PlayerEvents;
  handle: {current: PlayerHandle | null};
}

let lastKey = 0;

export const createMount = (
  source: PlayerSource,
  events: PlayerEvents,
): Mount => ({key: ++lastKey, source, events, handle: {current: null}});

/** A picture from the server, in memory, and the time it shows. */
export interface Still {
  uri: string;
  at: number;
}

/** A player's own picture, and the time it shows. */
export interface Shot {
  jpeg: Uint8Array;
  at: number;
}

export async function shoot(
  mount: Mount | null,
  at: number | undefined,
): Promise<Shot | null> {
  const jpeg = await mount?.handle.current?.capture();
  return jpeg && at !== undefined ? {jpeg, at: Math.round(at)} : null;
}
