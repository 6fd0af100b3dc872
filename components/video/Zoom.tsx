import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  useTransformationState,
} from 'react-native-zoom-toolkit';
import {HOUR} from '../../core/clock';
import {CAMERA_ASPECT, type Size} from '../../core/tiling';
import {useLatest} from '../../helpers/useLatest';
import {useSize} from '../../helpers/useSize';
import {PictureSizeContext} from './pictureSize';

const styles = StyleSheet.create({
  window: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  centred: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  untouchable: {pointerEvents: 'none'},
});

const MOST_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
/** A pinch that ends below this counts as zoomed out. */
const LEAST_SCALE = 1.05;
const TAP_SLOP = 12;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_MS = 250;

interface Props {
  /** Zooms out, and takes no touches. */
  disabled?: boolean;
  /** A tap that is not part of a double tap. */
  onTap?(): void;
  onZoomedChange?(zoomed: boolean): void;
  /** Drawn unmagnified over the picture. */
  overlay?: ReactNode;
}

/** Zooms as a photo viewer does. Its children get the picture's own shape, so no black can be zoomed into. */
export const Zoom: FC<PropsWithChildren<Props>> = ({
  disabled = false,
  overlay,
  children,
  ...handlers
}) => {
  const latest = useLatest(handlers);
  const viewer = useRef<ResumableZoomRefType>(null);
  const [area, onLayout] = useSize();
  const [aspect, setAspect] = useState(CAMERA_ASPECT);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => latest.current.onZoomedChange?.(zoomed), [latest, zoomed]);

  const zoomOut = useCallback((animated: boolean) => {
    viewer.current?.reset(animated);
    setZoomed(false);
  }, []);
  useEffect(() => {
    if (disabled) {
      zoomOut(false);
    }
  }, [disabled, zoomOut]);

  // The library checks its bounds only during a gesture, and not when the phone is turned.
  const lastWidth = useRef(1);
  const keepInView = useCallback(() => {
    if (viewer.current) {
      const {scale, translateX, translateY, childSize} =
        viewer.current.getState();
      const growth = childSize.width / lastWidth.current;
      lastWidth.current = childSize.width || 1;
      viewer.current.setTransformState(
        {
          scale,
          translateX: translateX * growth,
          translateY: translateY * growth,
        },
        false,
      );
    }
  }, []);
  const {onUpdate, state} = useTransformationState('common');
  const {childSize, containerSize} = state;
  useAnimatedReaction(
    () =>
      [childSize, containerSize]
        .map(({width, height}) => `${width.get()}x${height.get()}`)
        .join(),
    (sizes, before) => sizes !== before && scheduleOnRN(keepInView),
  );

  // The library's own double tap goes to the greatest scale, even from a picture that is zoomed in.
  const taps = useMemo(() => {
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart(({x, y}) => {
        if (zoomed || !area) {
          return zoomOut(true);
        }
        setZoomed(true);
        viewer.current?.setTransformState(
          {
            scale: DOUBLE_TAP_SCALE,
            translateX: (area.width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
            translateY: (area.height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
          },
          true,
        );
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onStart(() => latest.current.onTap?.());
    return Gesture.Exclusive(doubleTap, tap);
  }, [area, latest, zoomed, zoomOut]);

  const onPinchEnd = (): void =>
    (viewer.current?.getState().scale ?? 1) < LEAST_SCALE
      ? zoomOut(true)
      : setZoomed(true);
  const onPictureSize = useCallback(({width, height}: Size) => {
    if (width && height) {
      setAspect(width / height);
    }
  }, []);

  const fitted = area && fitContainer(aspect, area);
  const seen = zoomed ? area : fitted;
  return (
    <GestureDetector gesture={taps}>
      <View
        style={[styles.window, disabled && styles.untouchable]}
        onLayout={onLayout}
        collapsable={false}>
        <ResumableZoom
          ref={viewer}
          extendGestures
          scaleMode="clamp"
          maxScale={MOST_SCALE}
          tapsEnabled={false}
          // Its long press cannot be switched off, and would win over a pan that starts late.
          longPressDuration={HOUR}
          pinchEnabled={!disabled}
          panEnabled={zoomed}
          onPinchEnd={onPinchEnd}
          onUpdate={onUpdate}>
          <View style={[styles.untouchable, fitted]}>
            <PictureSizeContext value={onPictureSize}>
              {children}
            </PictureSizeContext>
          </View>
        </ResumableZoom>
        {overlay && seen && (
          <View style={styles.centred}>
            <View style={seen}>{overlay}</View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
};
