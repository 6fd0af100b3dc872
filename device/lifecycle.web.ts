import type {Cancel} from '../core/clock';
import type {Lifecycle} from './contracts';

function listen(handlers: Record<string, (event: Event) => void>): Cancel {
  const done = new AbortController();
  for (const [type, handler] of Object.entries(handlers)) {
    const target = type === 'visibilitychange' ? document : window;
    target.addEventListener(type, handler, {signal: done.signal});
  }
  return () => done.abort();
}

/** Only Chromium has this, and only on a phone does it give a `type`. */
const {connection} = navigator as {connection?: EventTarget & {type?: string}};

export const lifecycle: Lifecycle = {
  watchPhase: listener =>
    listen({
      visibilitychange: () =>
        listener(
          document.visibilityState === 'hidden' ? 'background' : 'active',
        ),
      blur: () => listener('inactive'),
    }),
  watchConnection(listener) {
    listener(navigator.onLine);
    return listen({
      online: () => listener(true),
      offline: () => listener(false),
    });
  },
  watchCellular(listener) {
    const report = (): void => listener(connection?.type === 'cellular');
    report();
    connection?.addEventListener('change', report);
    return () => connection?.removeEventListener('change', report);
  },
  catchBack: listener =>
    listen({
      keyup: event => (event as KeyboardEvent).key === 'Escape' && listener(),
    }),
};
