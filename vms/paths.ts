import type {Span} from '../core/model';
import {withQuery} from '../core/url';

const utc = (time: number): string => new Date(time).toISOString();
const range = ({start, end}: Span) => ({start: utc(start), end: utc(end)});
const id = encodeURIComponent;

/** Every address the app asks of the server. Adapt to another server here. */
export const pathsOf = (server: string) => ({
  login: `${server}/auth/login`,
  ssoConfig: `${server}/auth/sso/config`,
  ssoExchange: `${server}/auth/sso/exchange`,
  refresh: `${server}/auth/refresh`,
  logout: `${server}/auth/logout`,
  audit: `${server}/audit/login`,
  me: `${server}/me`,
  sites: `${server}/sites`,
  cameras: (site: string) => `${server}/sites/${id(site)}/cameras`,
  snapshot: (camera: string, at?: number, width?: number) =>
    withQuery(`${server}/cameras/${id(camera)}/snapshot.jpg`, {
      at: at === undefined ? undefined : utc(at),
      width: width?.toString(),
    }),
  recordings: (camera: string, span: Span) =>
    withQuery(`${server}/cameras/${id(camera)}/recordings`, range(span)),
  playback: (camera: string, span: Span) =>
    withQuery(`${server}/cameras/${id(camera)}/playback.m3u8`, range(span)),
  clip: (camera: string, span: Span) =>
    withQuery(`${server}/cameras/${id(camera)}/clip.mp4`, range(span)),
  presets: (camera: string) => `${server}/cameras/${id(camera)}/presets`,
  ptzMove: (camera: string) => `${server}/cameras/${id(camera)}/ptz/move`,
  ptzStop: (camera: string) => `${server}/cameras/${id(camera)}/ptz/stop`,
  ptzPreset: (camera: string) => `${server}/cameras/${id(camera)}/ptz/preset`,
});

export type Paths = ReturnType<typeof pathsOf>;
