import type {Preset, Span} from '../core/model';
import type {Rights} from './accounts';
import type {CallName} from './calls';
import {plainCamera} from './estate';
import type {ClipFault, Fault, FaultScope} from './faults';
import {found} from './refusal';
import type {Aim} from './scenes/film';
import {views, type ViewName} from './scenes/views';
import type {Features, ListName, State} from './state';

const numbers = (count: number) => Array.from({length: count}, (_, i) => i + 1);

/** What tests may change and read. Times are milliseconds since the epoch. */
export function createControl(state: State) {
  const camera = (id: string) => found(state.cameras.get(id), `camera: ${id}`);
  const account = (username: string) =>
    found(
      state.accounts.find(a => a.username === username),
      `user: ${username}`,
    );

  return {
    /** Of the faults that match a request, the newest strikes. */
    setFault(call: CallName | '*', fault: Fault, scope: FaultScope = {}) {
      state.faults.unshift({call, fault, ...scope});
    },
    setClipFault(kind: ClipFault['kind'], scope: FaultScope = {}) {
      state.faults.unshift({call: 'clip', fault: {kind}, ...scope});
    },
    clearFaults(call?: CallName | '*') {
      state.faults = state.faults.filter(rule => call && rule.call !== call);
    },
    setFeatures(features: Partial<Features>) {
      Object.assign(state.features, features);
    },

    expireAccessTokens: state.tokens.expireAccess,
    revokeRefreshTokens: state.tokens.revokeRefresh,
    setTokenLifetime: state.tokens.setLifetime,
    setUser(username: string, rights: Partial<Rights>) {
      Object.assign(account(username), rights);
    },

    setOnline(cameraId: string, online: boolean) {
      camera(cameraId).online = online;
    },

    setFrozen(cameraId: string, frozen: boolean) {
      camera(cameraId).frozenAt = frozen ? Date.now() : undefined;
    },
    /** Without spans, the daily pattern returns. */
    setRecordings(cameraId: string, spans?: Span[]) {
      camera(cameraId).recordings = spans;
    },
    setUnplayable(cameraId: string, spans: Span[]) {
      camera(cameraId).unplayable = spans;
    },
    setPresets(cameraId: string, presets: (Preset & {aim?: Aim})[]) {
      camera(cameraId).presets = presets.map(preset => ({
        aim: {pan: ((preset.index * 7) % 60) - 30, tilt: 0, zoom: 1},
        ...preset,
      }));
    },
    /** Raw entries for the end of every such list, in place of earlier ones. */
    injectEntries(list: ListName, entries: unknown[]) {
      state.injected[list] = entries;
    },

    /** Makes the sites so many in all, and gives them to the manager. */
    generateSites(count: number) {
      state.sites = numbers(count).map(
        n => state.sites[n - 1] ?? {id: `s${n}`, name: `Branch ${n}`},
      );
      account('manager').siteIds = state.sites.map(site => site.id);
    },
    /** Replaces a site's cameras with `<siteId>-c1` and so on. */
    generateCameras(siteId: string, count: number) {
      const names = Object.keys(views) as ViewName[];
      state.cameras.forEach(
        old => old.siteId === siteId && state.cameras.delete(old.id),
      );
      for (const n of numbers(count)) {
        const id = `${siteId}-c${n}`;
        state.cameras.set(
          id,
          plainCamera(
            id,
            siteId,
            `Camera ${n}`,
            n,
            names[(n - 1) % names.length]!,
          ),
        );
      }
    },
    /** Spreads recordings evenly over a range, each followed by a gap of half its length. */
    generateRecordings(cameraId: string, count: number, {start, end}: Span) {
      const at = (step: number) =>
        Math.round(start + ((end - start) * step) / count);
      camera(cameraId).recordings = numbers(count).map(n => ({
        start: at(n - 1),
        end: at(n - 1 / 3),
      }));
    },

    requests: ({
      call,
      cameraId,
      since = 0,
    }: {call?: CallName; cameraId?: string; since?: number} = {}) =>
      state.requests
        .filter(
          entry =>
            entry.at >= since &&
            (!call || entry.call === call) &&
            (!cameraId || entry.cameraId === cameraId),
        )
        .map(entry => ({...entry})),
    ptzCommands: (cameraId?: string) =>
      state.ptzCommands.filter(
        command => !cameraId || command.cameraId === cameraId,
      ),
    head(cameraId: string) {
      const [head, now] = [state.headOf(camera(cameraId).id), Date.now()];
      return {position: head.position(now), moving: head.isMoving(now)};
    },
    audits: () => [...state.audits],
    clearLogs() {
      state.requests.length =
        state.ptzCommands.length =
        state.audits.length =
          0;
    },
  };
}

export type Control = ReturnType<typeof createControl>;
