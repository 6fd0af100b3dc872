import * as node from 'node:timers';

interface Timer {
  delayMs: number;
  native: boolean;
  handle: NodeJS.Timeout;
  due: boolean;
  run(): void;
}

const pending = new Map<number, Timer>();
const realNow = Date.now;
let lastId = 0;
let frozen = false;
let skippedMs = 0;

function ring(id: number): void {
  const timer = pending.get(id);
  if (timer && frozen && !timer.native) {
    timer.due = true;
  } else if (timer) {
    cancel(id);
    timer.run();
  }
}

function start(run: () => void, delayMs: number, native: boolean): number {
  const id = ++lastId;
  const handle = node.setTimeout(() => ring(id), delayMs);
  pending.set(id, {run, delayMs, native, handle, due: false});
  return id;
}

function cancel(id: number): void {
  node.clearTimeout(pending.get(id)?.handle);
  pending.delete(id);
}

const ringEach = (chosen: (timer: Timer) => boolean): void =>
  [...pending].forEach(([id, timer]) => chosen(timer) && ring(id));

/** A timer of native code, which the background does not stop. */
export function nativeTimer(delayMs: number, run: () => void): () => void {
  const id = start(run, delayMs, true);
  return () => cancel(id);
}

export const nativeDelay = (delayMs = 0): Promise<void> =>
  new Promise(resolve => nativeTimer(delayMs, resolve));

/** Holds back JavaScript's timers, even those of no delay. */
export function freezeTimers(freeze: boolean): void {
  frozen = freeze;
  ringEach(timer => timer.due);
}

/** Ends every wait of at least this length now, and leaves the clock alone. */
export const endWaitsOf = (leastMs: number): void =>
  ringEach(timer => timer.delayMs >= leastMs);

/** Puts the clock forward, and leaves the timers alone. */
export function skipTime(ms: number): void {
  skippedMs += ms;
}

export function dropTimers(): void {
  [...pending.keys()].forEach(cancel);
  frozen = false;
  skippedMs = 0;
}

export function installTimers(): void {
  Date.now = () => realNow() + skippedMs;
  Object.assign(globalThis, {
    setTimeout: (
      run: (...args: unknown[]) => void,
      delayMs = 0,
      ...args: unknown[]
    ) => start(() => run(...args), delayMs, false),
    clearTimeout: cancel,
    setInterval: (run: () => void, delayMs?: number) =>
      node.setInterval(() => frozen || run(), delayMs),
  });
}
