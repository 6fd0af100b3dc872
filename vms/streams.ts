import {SECOND} from '../core/clock';
import type {Camera, Span} from '../core/model';
import {TOKEN_ORIGIN_HEADER} from '../core/player';
import {ProblemError} from '../core/problem';
import type {MediaList} from '../core/stream/mediaList';
import type {Rendition} from '../core/stream/playlist';
import {
  type Candidate,
  type ReadPlaylist,
  Renditions,
} from '../core/stream/renditions';
import type {PlayerAddress, StreamSource} from '../core/stream/streamSource';
import {originOf, resolveUrl} from '../core/url';
import {confirmMissing} from './missingFootage';
import {RecordingPrefetch} from './recordingPrefetch';
import {type StreamParts, StreamRequests} from './streamRequests';

/** What a small stream is taken to be where its playlist does not say. */
const SUB_STREAM_WIDTH = 480;

/** What has been learnt about one camera's streams. */
interface CameraMemory {
  requests: StreamRequests;
  undecodable: Set<string>;
  live?: {addresses: string; source: StreamSource};
  recording?: {url: string; source: StreamSource};
  prefetch?: RecordingPrefetch;
}

/** The server's HLS streams, and where their players may send the token. */
export class Streams {
  private readonly cameras = new Map<string, CameraMemory>();
  /** A player needs the timing of a low-latency playlist, so starting one early would be wasted. */
  private servesLowLatency = false;
  /** The playlists that arrived within a second of the newest. */
  private roundTrips: {at: number; ms: number}[] = [];

  constructor(private readonly parts: StreamParts) {}

  /** The source is kept, so that the next opening knows the renditions already. */
  live({id, liveUrl, subUrl}: Camera): StreamSource {
    const memory = this.memoryOf(id);
    const addresses = `${liveUrl} ${subUrl}`;
    if (memory.live?.addresses !== addresses) {
      const candidates: Candidate[] = [{url: liveUrl, unread: true}];
      if (subUrl) {
        const width = SUB_STREAM_WIDTH;
        candidates.unshift({url: subUrl, width, unread: true, optional: true});
      }
      const read: ReadPlaylist = async (rendition, options) => {
        const url = this.absolute(rendition);
        const list = await memory.requests.read({...rendition, url}, options);
        this.servesLowLatency ||= !Array.isArray(list) && list.lowLatency;
        return list;
      };
      const source = this.sourceOf(id, true, candidates, read);
      memory.live = {addresses, source};
    }
    return memory.live.source;
  }

  recording(cameraId: string, window: Span): StreamSource {
    const memory = this.memoryOf(cameraId);
    const url = this.parts.session.paths.playback(cameraId, window);
    const take = memory.prefetch?.serves(url) && memory.prefetch.take;
    if (take) {
      memory.prefetch = memory.recording = undefined;
    }
    if (memory.recording?.url !== url) {
      const {requests} = memory;
      const confirm = (signal: AbortSignal) =>
        confirmMissing(this.parts.session, cameraId, window, signal);
      const read: ReadPlaylist = (rendition, options) =>
        (take || requests.read)(rendition, options).catch(
          confirm(options.signal),
        );
      const source: StreamSource = {
        ...this.sourceOf(cameraId, false, [{url, unread: true}], read),
        fetch: (list, resource, signal) =>
          requests.fetch(list, resource, signal).catch(confirm(signal)),
      };
      memory.recording = {url, source};
    }
    return memory.recording.source;
  }

  /** Reads a window's playlists ahead of its opening, in place of the camera's last such window. */
  prefetch(cameraId: string, window: Span, minWidth: number): void {
    const {paths, serverNow} = this.parts.session;
    const memory = this.memoryOf(cameraId);
    const url = paths.playback(cameraId, window);
    if (!memory.prefetch?.serves(url)) {
      this.cancelPrefetch(cameraId);
      memory.prefetch = new RecordingPrefetch(
        url,
        memory.requests.read,
        serverNow,
      );
      const {readAhead, reading} = memory.prefetch;
      new Renditions([{url, unread: true}], readAhead, memory.undecodable)
        .open({minWidth, signal: reading.signal})
        // The opening reads again, and reports what it finds.
        .catch(() => {});
    }
  }

  /** One that an opening has taken over ends with that opening instead. */
  cancelPrefetch(cameraId: string): void {
    const memory = this.memoryOf(cameraId);
    memory.prefetch?.reading.abort();
    memory.prefetch = undefined;
  }

  clear(): void {
    this.cameras.forEach((_, cameraId) => this.cancelPrefetch(cameraId));
    this.cameras.clear();
    this.servesLowLatency = false;
  }

  private memoryOf(cameraId: string): CameraMemory {
    const memory = this.cameras.get(cameraId) ?? {
      requests: new StreamRequests(this.parts, ms => {
        const at = this.parts.session.serverNow();
        this.roundTrips = [
          ...this.roundTrips.filter(trip => at - trip.at < SECOND),
          {at, ms},
        ];
      }),
      undecodable: new Set<string>(),
    };
    this.cameras.set(cameraId, memory);
    return memory;
  }

  /** A camera's own addresses may be relative to the server's, or missing. */
  private absolute({url, parent}: Rendition): string {
    const address = parent
      ? url
      : url && resolveUrl(url, `${this.parts.session.serverUrl}/`);
    if (!address) {
      throw new ProblemError('badStream');
    }
    return address;
  }

  private sourceOf(
    cameraId: string,
    live: boolean,
    candidates: Candidate[],
    read: ReadPlaylist,
  ): StreamSource {
    const {session, traits} = this.parts;
    const {requests, undecodable} = this.memoryOf(cameraId);
    const signedIn = (): boolean => session.credentials.get() !== null;
    const startsEarly = (): boolean =>
      traits.keepsTokenOnOrigin && !(live && this.servesLowLatency);
    return {
      name: `${live ? 'live' : 'recording'} ${cameraId}`,
      live,
      renditions: new Renditions(candidates, read, undecodable),
      roundTripMs: () =>
        this.roundTrips.length
          ? Math.min(...this.roundTrips.map(({ms}) => ms))
          : 0,
      fetch: requests.fetch,
      address: (rendition, list) =>
        signedIn() && (list || startsEarly())
          ? this.addressOf(rendition, list)
          : undefined,
      hasOldToken: ({uri, headers: {Authorization}}) =>
        signedIn() &&
        Authorization !== undefined &&
        Authorization !== session.authorize(uri).Authorization,
    };
  }

  private addressOf(rendition: Rendition, list?: MediaList): PlayerAddress {
    const {session, traits} = this.parts;
    const parentUrl = list?.needsParent ? rendition.parent?.url : undefined;
    // With no header at all, Android would reuse the last player's.
    const headers = {Accept: '*/*'};
    if (list && !traits.keepsTokenOnOrigin) {
      // This player sends its headers to every host. From a multivariant
      // playlist it could also take renditions that have not been checked.
      const checked = list.selfContained && !parentUrl;
      return {
        uri: parentUrl ?? list.url,
        headers: {...headers, ...(checked && session.authorize(list.url))},
      };
    }
    const uri = parentUrl ?? list?.url ?? this.absolute(rendition);
    const token = session.isOwn(uri) && {
      ...session.authorize(uri),
      [TOKEN_ORIGIN_HEADER]: originOf(session.serverUrl) ?? '',
    };
    return {uri, headers: {...headers, ...token}};
  }
}
