import {createContext, useContext, useMemo} from 'react';
import {Navigation} from 'react-native-navigation';
import {Observable, type Readable} from '../core/observable';
import {useServices, useValue} from './services';

/** The navigator's id of the screen that a component is on. */
export const ScreenIdContext = createContext('');

const shown = new Observable<string[]>([]);

export function markShown(screenId: string, isShown: boolean): void {
  const others = shown.get().filter(id => id !== screenId);
  shown.set(isShown ? [...others, screenId] : others);
}

/** Listens before any screen exists, so that no first appearance is missed. */
export function trackScreens(): void {
  const events = Navigation.events();
  events.registerComponentDidAppearListener(({componentId}) =>
    markShown(componentId, true),
  );
  events.registerComponentDidDisappearListener(({componentId}) =>
    markShown(componentId, false),
  );
}

/**
 * Whether this screen is in front of the user. Hidden screens stay mounted, and
 * iOS sends no disappearance for the background, so both are watched.
 */
export function useVisibility(): Readable<boolean> {
  const screenId = useContext(ScreenIdContext);
  const {foreground} = useServices();
  return useMemo(() => {
    const get = (): boolean =>
      foreground.get() && shown.get().includes(screenId);
    return {
      get,
      subscribe(listener) {
        // Other screens come and go too, which is no change for this one.
        const visible = new Observable(get());
        visible.subscribe(listener);
        const cancels = [foreground, shown].map(source =>
          source.subscribe(() => visible.set(get())),
        );
        return () => cancels.forEach(cancel => cancel());
      },
    };
  }, [foreground, screenId]);
}

export const useIsVisible = (): boolean => useValue(useVisibility());
