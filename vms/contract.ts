import type {
  Camera,
  Preset,
  SignInLocation,
  Site,
  Span,
  SsoConfig,
  SsoGrant,
  User,
} from '../core/model';
import type {Direction} from '../core/ptz/commands';
import type {Fields} from './fields';
import * as is from './fields';

/*
 * Every path, parameter and field name of docs/openapi.yaml stands in this file
 * and in no other. To fit a server that names them differently, change it here.
 */

export const PATHS = {
  login: '/auth/login',
  ssoConfig: '/auth/sso/config',
  ssoExchange: '/auth/sso/exchange',
  refresh: '/auth/refresh',
  logout: '/auth/logout',
  audit: '/audit/login',
  me: '/me',
  sites: '/sites',
  cameras: '/sites/{id}/cameras',
  snapshot: '/cameras/{id}/snapshot.jpg',
  recordings: '/cameras/{id}/recordings',
  playback: '/cameras/{id}/playback.m3u8',
  clip: '/cameras/{id}/clip.mp4',
  presets: '/cameras/{id}/presets',
  ptzMove: '/cameras/{id}/ptz/move',
  ptzStop: '/cameras/{id}/ptz/stop',
  ptzPreset: '/cameras/{id}/ptz/preset',
};

export type Call = keyof typeof PATHS;

const utc = (time: number): string => new Date(time).toISOString();

export const queries = {
  /** For `recordings`, `playback` and `clip`. */
  period: ({start, end}: Span) => ({start: utc(start), end: utc(end)}),
  snapshot: (at?: number, width?: number) => ({
    at: at === undefined ? undefined : utc(at),
    width: width?.toString(),
  }),
};

const place = ({lat, lon, accuracyM, permission}: SignInLocation) => ({
  lat,
  lon,
  accuracyM,
  permission,
});

export const bodies = {
  login: (username: string, password: string, location: SignInLocation) => ({
    username,
    password,
    location: place(location),
  }),
  ssoExchange: (
    {code, codeVerifier, redirectUri}: SsoGrant,
    location: SignInLocation,
  ) => ({code, codeVerifier, redirectUri, location: place(location)}),
  /** For `refresh` and `logout`. */
  refresh: ({refreshToken}: {refreshToken: string}) => ({refreshToken}),
  audit: (userId: string, at: number, location: SignInLocation) => ({
    userId,
    at: utc(at),
    ...place(location),
  }),
  ptzMove: ({direction, speed}: {direction: Direction; speed: number}) => ({
    direction,
    speed,
  }),
  ptzPreset: ({index}: {index: number}) => ({index}),
};

/** Finds the entries in the reply to a call that lists things. */
export const entriesOf = (json: unknown): unknown => json;

export const replies = {
  error: (body: Fields) => ({
    message: body.optional('message', is.text),
    accountDisabled: body.optional('code', is.text) === 'account_disabled',
  }),

  /** A refresh may leave the old refresh token in force, which is then passed in. */
  tokens: (body: Fields, oldRefreshToken?: string) => ({
    accessToken: body.required('accessToken', is.token),
    refreshToken: oldRefreshToken
      ? (body.optional('refreshToken', is.secretText) ?? oldRefreshToken)
      : body.required('refreshToken', is.secretText),
    expiresAt: body.optional('accessExpiresAt', is.time),
    lifeSeconds: body.optional('expiresIn', is.number),
    userId: body.optional('userId', is.id),
  }),

  ssoConfig: (body: Fields): SsoConfig => ({
    issuer: body.required('issuer', is.text),
    clientId: body.required('clientId', is.text),
    scopes: body.optional('scopes', is.words) ?? ['openid'],
    // A web address here is meant for another client of the same server.
    redirectUri: /^(https?:|$)/i.test(
      body.optional('redirectUri', is.text) ?? '',
    )
      ? undefined
      : body.required('redirectUri', is.appAddress),
  }),

  user(body: Fields): User {
    const id = body.required('id', is.id);
    return {
      id,
      displayName: body.optional('displayName', is.text) ?? id,
      role: body.optional('role', is.text) ?? '',
      canPtz: body.optional('canPtz', is.flag) ?? false,
      canPlayback: body.optional('canPlayback', is.flag) ?? false,
      canDownload: body.optional('canDownload', is.flag) ?? false,
    };
  },

  site(entry: Fields): Site {
    const id = entry.required('id', is.id);
    const timeZone = entry.optional('timeZone', is.zone);
    return {
      id,
      name: entry.optional('name', is.text) ?? id,
      cameraCount: entry.optional('cameraCount', is.count),
      onlineCount: entry.optional('onlineCount', is.count),
      timeZone,
      unknownZone: timeZone ? undefined : entry.optional('timeZone', is.text),
    };
  },

  camera(entry: Fields, siteId: string): Camera {
    const id = entry.required('id', is.id);
    return {
      id,
      siteId: entry.optional('siteId', is.id) ?? siteId,
      name: entry.optional('name', is.text) ?? id,
      online: entry.optional('online', is.flag) ?? true,
      ptz: entry.optional('ptz', is.flag) ?? false,
      liveUrl: entry.optional('liveUrl', is.secretText) ?? '',
      subUrl: entry.optional('subUrl', is.secretText),
      order: entry.optional('order', is.number) ?? Number.MAX_SAFE_INTEGER,
    };
  },

  preset(entry: Fields): Preset {
    const index = entry.required('index', is.integer);
    return {
      id: entry.optional('id', is.id) ?? `index ${index}`,
      name: entry.optional('name', is.text) ?? '',
      index,
    };
  },

  recording: (entry: Fields): Span => ({
    start: entry.required('start', is.time),
    end: entry.required('end', is.time),
  }),
};
