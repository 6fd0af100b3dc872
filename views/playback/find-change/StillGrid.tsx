import {type FC, memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {Icon} from '../../../components/icons/Icon';
import {NameStrip, StatusOverlay} from '../../../components/video/Overlays';
import {Picture} from '../../../components/video/Picture';
import {arrangeTiles, type Frame} from '../../../core/tiling';
import {dayText, timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {chrome, TOUCH} from '../../../helpers/theme';
import {useSize} from '../../../helpers/useSize';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages} from './messages';
import type {StillResult} from './useStills';

const styles = StyleSheet.create({
  grid: {flex: 1},
  tile: {position: 'absolute', padding: 1},
  still: {flex: 1, backgroundColor: chrome.well},
  pressed: {opacity: 0.6},
  enlarge: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
  },
  badge: {padding: 4, backgroundColor: chrome.toast},
});

interface Handlers {
  onChoose(time: number): void;
  onEnlarge(time: number): void;
}

interface TileProps extends Frame, Handlers {
  at: number;
  result: StillResult;
}

const StillTile = memo(
  ({at, result, onChoose, onEnlarge, ...frame}: TileProps) => {
    const say = useText(messages);
    const zone = useAppSelector(selectZone);
    const time = timeText(at, zone);
    useDoubleTapGuard();
    return (
      <View style={[styles.tile, frame]}>
        <Pressable
          role="button"
          aria-label={say('still', {time})}
          aria-busy={result.kind === 'loading'}
          onPress={() => onChoose(at)}
          onLongPress={() => onEnlarge(at)}
          style={({pressed}) => [styles.still, pressed && styles.pressed]}>
          {result.kind === 'loaded' && <Picture uri={result.uri} />}
          {result.kind === 'failed' && (
            <StatusOverlay text={say('missing')} width={frame.width} />
          )}
          <NameStrip
            name={`${dayText(at, zone, 'd MMM')} ${time}`}
            width={frame.width}
          />
        </Pressable>
        <Pressable
          role="button"
          aria-label={say('enlarge', {time})}
          onPress={() => onEnlarge(at)}
          style={({pressed}) => [styles.enlarge, pressed && styles.pressed]}>
          <View style={styles.badge}>
            <Icon name="arrows-alt" size={14} />
          </View>
        </Pressable>
      </View>
    );
  },
);

interface Props extends Handlers {
  times: number[];
  resultAt(time: number): StillResult;
}

/** All of a step's stills at once, as large as they fit. */
export const StillGrid: FC<Props> = ({times, resultAt, ...handlers}) => {
  const [area, onLayout] = useSize();
  const frames = area ? arrangeTiles(times.length, area) : [];
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {times.map((at, index) => {
        const frame = frames[index];
        return (
          frame && (
            <StillTile
              key={at}
              {...frame}
              {...handlers}
              at={at}
              result={resultAt(at)}
            />
          )
        );
      })}
    </View>
  );
};
