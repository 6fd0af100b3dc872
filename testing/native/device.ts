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
  decoders: 16,
  /** How far a live picture is behind the clock. */
  liveLagMs: 3000,
  /** Whether Android manages to copy a video's pixels. */
  copiesPixels: true,
  awake: false,
  storage: new Map<string, string>(),
  keychain: new Map<string, {username: string; password: string}>(),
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
