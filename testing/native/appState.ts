import type {AppState, AppStateEvent, AppStateStatus} from 'react-native';
import {isAndroid} from './device';
import {freezeTimers, nativeDelay} from './timers';

type Listener = (state: AppStateStatus) => void;

const listeners = new Map<Listener, AppStateEvent>();
const heldMounts: (() => void)[] = [];
let current: AppStateStatus = 'active';

const emit = (event: AppStateEvent): void =>
  [...listeners].forEach(
    ([listener, type]) => type === event && listener(current),
  );

function change(state: AppStateStatus): void {
  current = state;
  emit('change');
}

export const addEventListener: AppState['addEventListener'] = (
  type,
  listener,
) => {
  listeners.set(listener, type);
  return {remove: () => listeners.delete(listener)};
};

/** Android applies no change to native views until the app is in front again. */
export function applyMount(apply: () => void): void {
  if (isAndroid && current === 'background') {
    heldMounts.push(apply);
  } else {
    apply();
  }
}

/** The notification shade, or Control Center. */
export const pullShade = (): void =>
  isAndroid ? emit('blur') : change('inactive');

export function leaveApp(): void {
  if (isAndroid) {
    freezeTimers(true);
  } else {
    change('inactive');
  }
  change('background');
}

export function returnToApp(): void {
  heldMounts.splice(0).forEach(apply => apply());
  change('active');
  freezeTimers(false);
}

/** A system dialog or the browser, which Android reports as the background. */
export async function whileCovered<T>(work: () => Promise<T> | T): Promise<T> {
  if (isAndroid) {
    leaveApp();
  } else {
    change('inactive');
  }
  try {
    await nativeDelay();
    return await work();
  } finally {
    returnToApp();
  }
}

export function resetAppState(): void {
  listeners.clear();
  returnToApp();
}
