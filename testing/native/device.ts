import type {Buffer} from 'node:buffer';
import {Platform} from 'react-native';

export const isAndroid = Platform.OS === 'android';

const factoryState = () => ({
  androidApi: 34,
  /** The user's answers to the system's questions. */
  allows: {location: 'precise', storage: true} as {
    location: 'precise' | 'approximate' | false;
    storage: boolean;
  },
  /** What the system asked the user for. */
  asked: [] as string[],
  /** `silent`: the library never calls back. */
  position: 'found' as 'found' | 'timeout' | 'silent',
  locationWatches: 0,
  /** Whom the user signs in as on the provider's page, unless they close it. */
  ssoUser: 'employee' as string | null,
  /** The provider's reason for refusing that user, if it does. */
  ssoRefusal: null as string | null,
  /** The cookies of the system's browser, which a private session neither reads nor keeps. */
  browserCookies: new Map<string, string>(),
  /** The system's words for a failed TLS handshake. */
  tlsFailure: isAndroid
    ? 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.'
    : 'The certificate for this server is invalid.',
  decoders: 16,
  decodesVideo: true,
  /** How far a live picture is behind the clock. */
  liveLagMs: 3000,
  /** Whether Android manages to copy a video's pixels. */
  copiesPixels: true,
  awake: false,
  storage: new Map<string, string>(),
  keychain: new Map<string, {username: string; password: string}>(),
  /** Picks the reads and writes that fail. The keychain's key is `keychain`. */
  storageFails: (_access: 'read' | 'write', _key: string): boolean => false,
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  notBackedUp: new Set<string>(),
  diskBytes: 8e9,
  /** Runs as a download starts to arrive. */
  onDownload: (): unknown => undefined,
  /** The files that were handed to the share sheet. */
  shared: [] as string[],
  /** What would have ended the process. */
  crashes: [] as string[],
});

/** The simulated phone: what a test sets up, and what outlives a restart of the app. */
export const device = factoryState();

export function resetDevice(): void {
  Object.assign(device, factoryState());
}

export function failIfBroken(access: 'read' | 'write', key: string): void {
  if (device.storageFails(access, key)) {
    throw new Error(`Could not ${access} ${key}`);
  }
}
