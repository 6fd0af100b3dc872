import type {Mismatch} from './problem';

/** The spec's data model. Every time is in milliseconds since the epoch. */

export interface User {
  id: string;
  displayName: string;
  role: string;
  canPtz: boolean;
  canPlayback: boolean;
  canDownload: boolean;
}

export interface Site {
  id: string;
  name: string;
  cameraCount?: number;
  onlineCount?: number;
  timeZone?: string;
  /** The zone that the server named, if this device does not know it. */
  unknownZone?: string;
}

export interface Camera {
  id: string;
  siteId: string;
  name: string;
  online: boolean;
  ptz: boolean;
  liveUrl: string;
  subUrl?: string;
  order: number;
}

export interface Preset {
  id: string;
  /** It is empty if the camera gives none. */
  name: string;
  index: number;
}

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A list from the server, less the entries that were malformed. */
export interface Listing<T> {
  items: T[];
  skipped: number;
  /** One example for each field that could not be read, whether or not it cost an entry. */
  mismatches?: Mismatch[];
}

export interface SignInLocation {
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  permission: 'granted' | 'denied';
}

export interface SsoConfig {
  issuer: string;
  clientId: string;
  scopes: string[];
  /** Some providers accept only one form of the app's address. */
  redirectUri?: string;
}

export interface SsoGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}
