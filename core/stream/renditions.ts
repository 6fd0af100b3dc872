import {ProblemError, toProblem} from '../problem';
import {NO_FOOTAGE, StreamError, UNDECODABLE} from './failure';
import type {MediaList} from './mediaList';
import type {Rendition} from './playlist';

export interface Candidate extends Rendition {
  /** Not read yet, so it may turn out to be a multivariant playlist. */
  unread?: boolean;
  /** It is a camera's small stream, and the main one serves if it fails. */
  optional?: boolean;
}

export interface Opened {
  rendition: Rendition;
  list: MediaList;
}

export interface ReadOptions {
  signal: AbortSignal;
  /** The address may belong to a stream session that has ended, so a 401 says nothing of the token. */
  remembered?: boolean;
}

export type ReadPlaylist = (
  rendition: Rendition,
  options: ReadOptions,
) => Promise<Rendition[] | MediaList>;

interface Opening extends ReadOptions {
  minWidth: number;
  /** Picks one of `upTo(minWidth)`. By default that is the last. */
  choose?(offered: Rendition[]): Rendition | undefined;
  /** Told of a rendition just before its media playlist is read. */
  onChosen?(rendition: Rendition): void;
}

const formatOf = ({codecs, width}: Rendition): string => `${codecs} ${width}`;

/** A stream's renditions, smallest first. Playlists are read only when needed, and remembered. */
export class Renditions {
  private known: Candidate[];

  constructor(
    private readonly addresses: Candidate[],
    private readonly read: ReadPlaylist,
    /** The formats of this camera that the device has failed to decode. */
    private readonly undecodable: Set<string>,
  ) {
    this.known = addresses;
  }

  /** Those that the device may decode, up to the first that is wide enough. */
  upTo(minWidth: number, except: Rendition[] = []): Rendition[] {
    const usable = this.known.filter(
      one => !this.undecodable.has(formatOf(one)) && !except.includes(one),
    );
    const enough = usable.findIndex(({width = 0}) => width >= minWidth);
    return enough < 0 ? usable : usable.slice(0, enough + 1);
  }

  async open(opening: Opening): Promise<Opened> {
    const remembered = this.known !== this.addresses;
    try {
      return await this.find({...opening, remembered});
    } catch (error) {
      const {status = 500} = toProblem(error);
      if (!remembered || status >= 500) {
        throw error;
      }
      this.forget();
      return this.find(opening);
    }
  }

  /** Reads only the media playlist: some servers start a new session for each multivariant one. */
  async reread(
    {rendition, list}: Opened,
    signal: AbortSignal,
  ): Promise<MediaList> {
    return expectMedia(
      await this.read({...rendition, url: list.url}, {signal}),
    );
  }

  forget(): void {
    this.known = this.addresses;
  }

  /** Never offers that format again, and tells whether another is left. */
  reject(rendition: Rendition): boolean {
    this.undecodable.add(formatOf(rendition));
    if (this.upTo(Infinity).length) {
      return true;
    }
    // The camera may have been set to another format by the time that it is next opened.
    this.undecodable.clear();
    return false;
  }

  private async find(
    opening: Opening,
    failed: Rendition[] = [],
  ): Promise<Opened> {
    const offered = this.upTo(opening.minWidth, failed);
    const best = offered[offered.length - 1];
    if (!best) {
      throw new StreamError(UNDECODABLE);
    }
    const chosen: Candidate = opening.choose?.(offered) ?? best;
    if (!chosen.unread) {
      opening.onChosen?.(chosen);
    }
    try {
      const playlist = await this.read(chosen, opening);
      if (opening.signal.aborted) {
        throw new ProblemError('cancelled');
      }
      if (!chosen.unread || !Array.isArray(playlist) || !playlist.length) {
        const list = expectMedia(playlist);
        this.replace(chosen, [chosen]);
        return {rendition: chosen, list};
      }
      this.replace(chosen, playlist);
    } catch (error) {
      const mayBeStale = opening.remembered && chosen.parent;
      if (!chosen.optional || mayBeStale || opening.signal.aborted) {
        throw error;
      }
      failed.push(chosen);
    }
    return this.find(opening, failed);
  }

  private replace(old: Candidate, found: Rendition[]): void {
    const read = found.map(one => ({
      ...one,
      width: one.width ?? old.width,
      optional: old.optional,
      unread: false,
    }));
    this.known = this.known.flatMap(one => (one === old ? read : one));
  }
}

function expectMedia(playlist: Rendition[] | MediaList): MediaList {
  if (Array.isArray(playlist) || !playlist.segments.length) {
    throw new StreamError(NO_FOOTAGE);
  }
  return playlist;
}

/** About 2 Mbit/s at a width of 1280. */
const ASSUMED_BITS_PER_SQUARED_WIDTH = 1.2;

/** What a rendition asks of the link, as well as it is known before it plays. */
export const bitrateOf = ({
  bitsPerSecond,
  peakBitsPerSecond,
  width = 1280,
}: Rendition): number =>
  bitsPerSecond ||
  peakBitsPerSecond ||
  ASSUMED_BITS_PER_SQUARED_WIDTH * width ** 2;
