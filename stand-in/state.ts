import type {SignInLocation} from '../core/model';
import {DEMO_ACCOUNTS} from './accounts';
import {demoCameras, demoSites, type Source} from './estate';
import type {FaultRule} from './faults';
import {createHead, type Head, type PtzCommand} from './ptz/head';
import type {LoggedRequest} from './requestLog';
import {createTokens} from './tokens';

export interface Audit extends SignInLocation {
  userId: string;
  at: string;
}

export type ListName = 'sites' | 'cameras' | 'recordings' | 'presets';

export interface StateOptions {
  /** Real cameras, by their HLS, RTSP or file addresses, which come first in the first site. */
  cameras?: Source[];
  accessTtlSeconds?: number;
  /** The recorder's zone where a site names none. By default, this computer's. */
  timeZone?: string;
}

const FEATURES = {
  snapshots: true,
  sso: true,
  logout: true,
  timeZones: true,
  smallRendition: true,
  requireLocation: false,
  deadManStop: false,
  sequenceChecks: false,
  refuseAtTinyGaps: false,
  stopAtTinyGaps: false,
};

export type Features = typeof FEATURES;

export function createState({
  cameras = [],
  accessTtlSeconds = 900,
  timeZone,
}: StateOptions) {
  const heads = new Map<string, Head>();
  return {
    startedAt: Date.now(),
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    features: {...FEATURES},
    accounts: structuredClone([...DEMO_ACCOUNTS]),
    sites: demoSites(),
    cameras: new Map(demoCameras(cameras).map(camera => [camera.id, camera])),
    tokens: createTokens(accessTtlSeconds),
    faults: [] as FaultRule[],
    injected: {sites: [], cameras: [], recordings: [], presets: []} as Record<
      ListName,
      unknown[]
    >,
    requests: [] as LoggedRequest[],
    ptzCommands: [] as PtzCommand[],
    audits: [] as Audit[],
    headOf(cameraId: string) {
      const head = heads.get(cameraId) ?? createHead();
      heads.set(cameraId, head);
      return head;
    },
  };
}

export type State = ReturnType<typeof createState>;
