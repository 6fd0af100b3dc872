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
  catchBack: listener =>
    listen({
      keyup: event => (event as KeyboardEvent).key === 'Escape' && listener(),
    }),
};
