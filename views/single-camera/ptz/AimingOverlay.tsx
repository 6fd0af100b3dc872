import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {dragMove} from '../../../core/ptz/drag';
import {heldDirection} from '../../../core/ptz/motion';
import {CAMERA_ASPECT} from '../../../core/tiling';
import {useValue} from '../../../helpers/services';
import {chrome} from '../../../helpers/theme';
import {useSize} from '../../../helpers/useSize';
import {DIRECTION_ICONS, isWithin, STRAY} from './padLayout';
import type {Steering} from './useSteering';

const CROSSHAIR = 41;
const ARM = 14;
const EDGE = 4;

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, userSelect: 'none'},
  centred: {alignItems: 'center', justifyContent: 'center'},
  picture: {aspectRatio: CAMERA_ASPECT, pointerEvents: 'none'},
  crosshair: {width: CROSSHAIR, height: CROSSHAIR},
  // The dark border keeps the white line visible on a bright scene.
  arm: {position: 'absolute', padding: 0.5, backgroundColor: chrome.strip},
  line: {flex: 1, backgroundColor: chrome.white},
  mark: {
    position: 'absolute',
    padding: 5,
    borderRadius: 14,
    backgroundColor: chrome.link,
  },
  up: {top: EDGE},
  down: {bottom: EDGE},
  left: {left: EDGE},
  right: {right: EDGE},
  zoomIn: {right: EDGE, top: EDGE},
  zoomOut: {right: EDGE, top: EDGE},
});

const ARMS = [
  {top: 0, width: 2, height: ARM},
  {bottom: 0, width: 2, height: ARM},
  {left: 0, width: ARM, height: 2},
  {right: 0, width: ARM, height: 2},
];

interface Props {
  steering: Steering;
  topSpeed: number;
}

/** Steers by a drag on the picture. Its crosshair and direction mark leave the centre clear. */
export const AimingOverlay: FC<Props> = ({steering, topSpeed}) => {
  const direction = heldDirection(useValue(steering.controller.motion));
  const [size = {width: 0, height: 0}, onLayout] = useSize();
  const width = Math.min(size.width, size.height * CAMERA_ASPECT);

  const touchProps = steering.touchProps((point, start) =>
    isWithin(point, {left: 0, top: 0, ...size}, STRAY)
      ? dragMove({x: point.x - start.x, y: point.y - start.y}, topSpeed)
      : 'off',
  );

  return (
    <View
      {...touchProps}
      style={[styles.surface, styles.centred]}
      onLayout={onLayout}>
      <View style={[styles.picture, styles.centred, {width}]}>
        <View style={[styles.crosshair, styles.centred]}>
          {ARMS.map((arm, index) => (
            <View key={index} style={[styles.arm, arm]}>
              <View style={styles.line} />
            </View>
          ))}
        </View>
        {direction && (
          <View style={[styles.mark, styles[direction]]}>
            <Icon
              name={DIRECTION_ICONS[direction]}
              size={16}
              color={chrome.black}
            />
          </View>
        )}
      </View>
    </View>
  );
};
