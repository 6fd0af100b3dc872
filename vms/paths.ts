import type {Span} from '../core/model';
import {withQuery} from '../core/url';
import {type Call, PATHS, queries} from './contract';

/** The address of each call on one server. */
export function pathsOf(server: string) {
  const of = (call: Call) => (id: string) =>
    server + PATHS[call].replace('{id}', encodeURIComponent(id));
  const ofPeriod = (call: Call) => (cameraId: string, period: Span) =>
    withQuery(of(call)(cameraId), queries.period(period));
  return {
    login: server + PATHS.login,
    ssoConfig: server + PATHS.ssoConfig,
    ssoExchange: server + PATHS.ssoExchange,
    refresh: server + PATHS.refresh,
    logout: server + PATHS.logout,
    audit: server + PATHS.audit,
    me: server + PATHS.me,
    sites: server + PATHS.sites,
    cameras: of('cameras'),
    snapshot: (cameraId: string, at?: number, width?: number) =>
      withQuery(of('snapshot')(cameraId), queries.snapshot(at, width)),
    recordings: ofPeriod('recordings'),
    playback: ofPeriod('playback'),
    clip: ofPeriod('clip'),
    presets: of('presets'),
    ptzMove: of('ptzMove'),
    ptzStop: of('ptzStop'),
    ptzPreset: of('ptzPreset'),
  } satisfies Record<Call, unknown>;
}

export type Paths = ReturnType<typeof pathsOf>;

const PATTERNS = Object.entries(PATHS).map(([call, path]) => ({
  call: call as Call,
  pattern: new RegExp(
    `^[^?]*${path.replace(/[.?]/g, '\\$&').replace('{id}', '([^/?&]+)')}(?:[?&]|$)`,
  ),
}));

/** The call that an address makes, with its site or camera. A stream's address has none. */
export function callOf(url: string): {call: Call; id?: string} | undefined {
  const found = PATTERNS.find(({pattern}) => pattern.test(url));
  return found && {call: found.call, id: found.pattern.exec(url)?.[1]};
}
