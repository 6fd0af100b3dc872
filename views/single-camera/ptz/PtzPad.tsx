import type {FC} from 'react';
import {Pressable, Text, View, type ViewProps} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {type Direction, isZoom, MIN_SPEED} from '../../../core/ptz/commands';
import {heldDirection} from '../../../core/ptz/motion';
import type {Frame} from '../../../core/tiling';
import {onActivation} from '../../../device/onActivation';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome, themed} from '../../../helpers/theme';
import {useLatest} from '../../../helpers/useLatest';
import {messages} from './messages';
import {DIRECTION_ICONS, keyAt, type PadLayout, ZOOM_HEIGHT} from './padLayout';
import type {PtzSettings} from './usePtzSettings';
import type {Steering} from './useSteering';

const ROUND = 999;
const ZOOM_END = ZOOM_HEIGHT / 2;

const useLook = themed(theme => ({
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  // Four squares turned by 45° make the four sectors.
  disc: {
    width: '100%',
    height: '100%',
    borderRadius: ROUND,
    overflow: 'hidden',
    gap: 2,
    transform: [{rotate: '45deg'}],
    pointerEvents: 'none',
  },
  sectors: {flex: 1, flexDirection: 'row', gap: 2},
  sector: {flex: 1},
  face: {backgroundColor: theme.pressed},
  held: {backgroundColor: chrome.link},
  zoomOut: {borderTopLeftRadius: ZOOM_END, borderBottomLeftRadius: ZOOM_END},
  zoomIn: {borderTopRightRadius: ZOOM_END, borderBottomRightRadius: ZOOM_END},
  faded: {opacity: 0.4},
  glyph: {pointerEvents: 'none'},
  stop: {
    borderRadius: ROUND,
    backgroundColor: chrome.count,
    boxShadow: `0 0 0 4px ${theme.page}`,
  },
  stopPressed: {backgroundColor: chrome.black},
  stopText: {color: chrome.white, fontSize: 14, fontWeight: '700'},
}));

const DIRECTIONS = Object.keys(DIRECTION_ICONS) as Direction[];
const SECTOR_ROWS: Direction[][] = [
  ['up', 'right'],
  ['left', 'down'],
];

interface Props {
  layout: PadLayout;
  steering: Steering;
  settings: PtzSettings;
}

/** The round pad with Stop at its centre, and the zoom keys. A thumb can slide between them. */
export const PtzPad: FC<Props> = ({layout, steering, settings}) => {
  const styles = useLook();
  const say = useText(messages);
  const {controller, enabled, stopButton} = steering;
  const {fineSteps} = settings;
  // Another finger may move the slider during a hold.
  const speed = useLatest(fineSteps ? MIN_SPEED : settings.speed);
  const held = heldDirection(useValue(controller.motion));

  const touchPropsOf = ({left, top}: Frame): ViewProps =>
    steering.touchProps(({x, y}) => {
      const key = keyAt(layout, {x: left + x, y: top + y});
      return key === 'rest' || key === 'off'
        ? key
        : {direction: key, speed: speed.current};
    }, fineSteps);
  const faceOf = (direction: Direction) =>
    held === direction ? styles.held : styles.face;

  return (
    <>
      <View
        {...touchPropsOf(layout.pad)}
        style={[styles.key, layout.pad, !enabled && styles.faded]}>
        <View style={styles.disc}>
          {SECTOR_ROWS.map(row => (
            <View key={row[0]} style={styles.sectors}>
              {row.map(direction => (
                <View
                  key={direction}
                  style={[styles.sector, faceOf(direction)]}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      {DIRECTIONS.map(direction => (
        <View
          key={direction}
          accessible
          role="button"
          aria-label={say(direction)}
          aria-disabled={!enabled}
          {...onActivation(
            () => enabled && controller.step(direction, speed.current),
          )}
          {...touchPropsOf(layout.keys[direction])}
          style={[
            styles.key,
            layout.keys[direction],
            isZoom(direction) && [styles[direction], faceOf(direction)],
            !enabled && styles.faded,
          ]}>
          <View style={styles.glyph}>
            <Icon
              name={DIRECTION_ICONS[direction]}
              size={22}
              color={held === direction ? chrome.black : chrome.white}
            />
          </View>
        </View>
      ))}
      <Pressable
        ref={stopButton}
        role="button"
        aria-label={say('stop')}
        onPress={() => controller.stop()}
        style={({pressed}) => [
          styles.key,
          layout.keys.stop,
          styles.stop,
          pressed && styles.stopPressed,
        ]}>
        <Text style={styles.stopText} maxFontSizeMultiplier={1.3}>
          {say('stop')}
        </Text>
      </Pressable>
    </>
  );
};
