import {limits} from '../core/limits';
import type {Camera, Listing, Preset, Site, Span, User} from '../core/model';
import {mergeSpans} from '../core/playback/spans';
import {ProblemError} from '../core/problem';
import {type Call, replies} from './contract';
import type {Fields} from './fields';
import {readListing, unfit} from './listing';
import {fieldsOf, listOf} from './replies';
import type {Session} from './session';
import type {HttpReply} from './transport';

type Read<T> = Promise<Required<Listing<T>>>;

const LIMITS: Partial<Record<Call, keyof typeof limits>> = {
  sites: 'sites',
  cameras: 'camerasPerSite',
  recordings: 'segmentsPerQuery',
};

function readList<T>(
  session: Session,
  call: Call,
  reply: HttpReply,
  read: (entry: Fields) => T,
): Read<T> {
  return session.reading(call, async () => {
    const entries = listOf(call, reply);
    const limit = LIMITS[call];
    if (limit && entries.length > limits[limit]) {
      throw new ProblemError('tooLarge', {detail: limit});
    }
    return readListing(call, entries, read, session.clock);
  });
}

/**
 * A list of things with ids. These lists are polled, so a reply that is the
 * same as the last is not read again: it gives the very same object.
 */
async function fetchList<T extends {id: string}>(
  session: Session,
  call: Call,
  url: string,
  read: (entry: Fields) => T,
  order?: (a: T, b: T) => number,
): Read<T> {
  const reply = await session.request({url});
  const {lastLists} = session;
  const last = lastLists.get(call);
  if (last?.url === url && last.text === reply.text) {
    return last.listing as Required<Listing<T>>;
  }
  const ids = new Set<string>();
  const listing = await readList(session, call, reply, entry => {
    const item = read(entry);
    if (ids.has(item.id)) {
      throw unfit(call, 'id', item.id, 'different in each entry');
    }
    ids.add(item.id);
    return item;
  });
  if (order) {
    listing.items.sort(order);
  }
  lastLists.set(call, {url, text: reply.text, listing});
  return listing;
}

export async function fetchUser(session: Session): Promise<User> {
  const reply = await session.request({url: session.paths.me});
  return session.reading('me', async () => replies.user(fieldsOf('me', reply)));
}

export const fetchSites = async (session: Session): Read<Site> =>
  fetchList(session, 'sites', session.paths.sites, replies.site);

export const fetchCameras = async (
  session: Session,
  siteId: string,
): Read<Camera> =>
  fetchList(
    session,
    'cameras',
    session.paths.cameras(siteId),
    entry => {
      const camera = replies.camera(entry, siteId);
      if (camera.siteId !== siteId) {
        throw unfit('cameras', 'siteId', camera.siteId, 'the site asked for');
      }
      return camera;
    },
    (a, b) => a.order - b.order,
  );

/** Named presets come first. Many cameras list every empty slot too. */
export const fetchPresets = async (
  session: Session,
  cameraId: string,
): Read<Preset> =>
  fetchList(
    session,
    'presets',
    session.paths.presets(cameraId),
    replies.preset,
    (a, b) => Number(!a.name) - Number(!b.name) || a.index - b.index,
  );

function readRecording(entry: Fields): Span {
  const file = replies.recording(entry);
  if (file.end < file.start) {
    throw unfit(
      'recordings',
      'end',
      new Date(file.end).toJSON(),
      'after start',
    );
  }
  return file;
}

/**
 * The recorded files within `range`, with those that touch or overlap merged.
 * Times are rounded inward to the millisecond, because a recorder that counts
 * microseconds has nothing to play just before a file starts.
 */
export async function fetchRecordings(
  session: Session,
  cameraId: string,
  range: Span,
  signal?: AbortSignal,
): Read<Span> {
  const url = session.paths.recordings(cameraId, range);
  const reply = await session.request({url, signal});
  const files = await readList(session, 'recordings', reply, readRecording);
  const items = mergeSpans(files.items, range)
    .map(({start, end}) => ({start: Math.ceil(start), end: Math.floor(end)}))
    .filter(({start, end}) => end > start);
  return {...files, items};
}
