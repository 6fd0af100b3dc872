import type {FC, PropsWithChildren} from 'react';
import Animated, {css} from 'react-native-reanimated';
import {chrome} from '../../helpers/theme';

const styles = css.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    opacity: 1,
    backgroundColor: chrome.overlayBar,
    transitionProperty: 'opacity',
    transitionDuration: 200,
  },
  top: {top: 0},
  bottom: {bottom: 0},
  hidden: {opacity: 0},
});

interface Props {
  edge: 'top' | 'bottom';
  /** Lies over the content instead of beside it. */
  overlay: boolean;
  hidden: boolean;
  onHeight(height: number): void;
}

export const Bar: FC<PropsWithChildren<Props>> = ({
  edge,
  overlay,
  hidden,
  onHeight,
  children,
}) => (
  <Animated.View
    aria-hidden={hidden}
    pointerEvents={hidden ? 'none' : 'auto'}
    onLayout={({nativeEvent}) => onHeight(nativeEvent.layout.height)}
    style={overlay && [styles.overlay, styles[edge], hidden && styles.hidden]}>
    {children}
  </Animated.View>
);
