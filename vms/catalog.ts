import {parseISO} from 'date-fns/parseISO';
import {tryParseEach, type Shape} from '../core/tryParse';
import {limits} from '../core/limits';
import type {Camera, Listing, Preset, Site, Span, User} from '../core/model';
import {mergeSpans} from '../core/playback/spans';
import {ProblemError} from '../core/problem';
import {isKnownZone} from '../core/zonedTime';
import {jsonOf, readReply} from './replies';
import {cameraSchema, presetSchema, siteSchema, userSchema} from './schemas';
import type {Session} from './session';

type Counted = 'sites' | 'camerasPerSite' | 'segmentsPerQuery';

async function fetchList(
  session: Session,
  url: string,
  limit?: Counted,
  signal?: AbortSignal,
): Promise<unknown[]> {
  const list = jsonOf(await session.request({url, signal}));
  if (!Array.isArray(list)) {
    throw new ProblemError('badReply');
  }
  if (limit && list.length > limits[limit]) {
    throw new ProblemError('tooLarge', {detail: limit});
  }
  return list;
}

/** A list of which nothing can be read is junk, and must not pass for empty. */
function listing<T>(items: T[], list: unknown[]): Listing<T> {
  if (list.length && !items.length) {
    throw new ProblemError('badReply');
  }
  return {items, skipped: list.length - items.length};
}

const distinct = <T extends {id: string}>(
  shape: Shape<T>,
  list: unknown[],
): T[] => [
  ...new Map(tryParseEach(shape, list).map(item => [item.id, item])).values(),
];

export const fetchUser = async (session: Session): Promise<User> =>
  readReply(userSchema, await session.request({url: session.paths.me}));

export async function fetchSites(session: Session): Promise<Listing<Site>> {
  const list = await fetchList(session, session.paths.sites, 'sites');
  const sites = distinct(siteSchema, list).map(({timeZone, ...site}) =>
    timeZone && isKnownZone(timeZone) ? {...site, timeZone} : site,
  );
  return listing(sites, list);
}

export async function fetchCameras(
  session: Session,
  siteId: string,
): Promise<Listing<Camera>> {
  const url = session.paths.cameras(siteId);
  const list = await fetchList(session, url, 'camerasPerSite');
  const cameras = distinct(cameraSchema, list)
    .filter(camera => camera.siteId === siteId)
    .sort((a, b) => a.order - b.order);
  return listing(cameras, list);
}

export async function fetchPresets(
  session: Session,
  cameraId: string,
): Promise<Listing<Preset>> {
  const list = await fetchList(session, session.paths.presets(cameraId));
  const presets = distinct(presetSchema, list).sort(
    (a, b) => a.index - b.index,
  );
  return listing(presets, list);
}

const timeOf = (value: unknown): number =>
  typeof value === 'string' ? parseISO(value).getTime() : NaN;

/** The continuous recordings within `range`. */
export async function fetchRecordings(
  session: Session,
  cameraId: string,
  range: Span,
  signal?: AbortSignal,
): Promise<Listing<Span>> {
  const url = session.paths.recordings(cameraId, range);
  const list = await fetchList(session, url, 'segmentsPerQuery', signal);
  // Two dates need no schema, which would take seconds over 20,000 segments.
  const segments = (list as (Record<string, unknown> | null)[])
    .map(entry => ({start: timeOf(entry?.start), end: timeOf(entry?.end)}))
    .filter(({start, end}) => end >= start);
  return {...listing(segments, list), items: mergeSpans(segments, range)};
}
