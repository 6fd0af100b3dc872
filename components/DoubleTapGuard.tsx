import {
  createContext,
  type FC,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import {systemClock} from '../core/clock';

const GUARD_MS = 500;
const GUARD_SIZE = 64;

const styles = StyleSheet.create({
  fill: {flex: 1},
  shield: {
    position: 'absolute',
    width: GUARD_SIZE,
    height: GUARD_SIZE,
    margin: -GUARD_SIZE / 2,
    // Android's gesture handlers are reached through a view with no background.
    backgroundColor: '#00000001',
  },
});

interface Place {
  left: number;
  top: number;
}

const GuardContext = createContext(() => {});

/**
 * Swallows the second tap of a double tap whose first made the caller appear
 * or go, because it would land on a control that the user has not yet seen.
 */
export function useDoubleTapGuard(): void {
  const guard = useContext(GuardContext);
  useLayoutEffect(() => {
    guard();
    return guard;
  }, [guard]);
}

/** Briefly covers the place of a screen's last touch, when `useDoubleTapGuard` asks. */
export const DoubleTapGuard: FC<PropsWithChildren> = ({children}) => {
  const screen = useRef<View>(null);
  const lastTouch = useRef<Place>(undefined);
  const [shield, setShield] = useState<Place>();
  const guard = useCallback(() => setShield(lastTouch.current), []);

  useEffect(
    () => shield && systemClock.after(GUARD_MS, () => setShield(undefined)),
    [shield],
  );

  const noteTouch = ({nativeEvent}: GestureResponderEvent): boolean => {
    const {x = 0, y = 0} = screen.current?.getBoundingClientRect() ?? {};
    lastTouch.current = {
      left: nativeEvent.pageX - x,
      top: nativeEvent.pageY - y,
    };
    return false;
  };

  return (
    <GuardContext value={guard}>
      <View
        ref={screen}
        style={styles.fill}
        onStartShouldSetResponderCapture={noteTouch}>
        {children}
        {shield && <View style={[styles.shield, shield]} />}
      </View>
    </GuardContext>
  );
};
