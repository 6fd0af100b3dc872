import {type FC, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/icons/IconButton';
import type {Camera, Listing, Span} from '../../../core/model';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {lengthOf} from '../../../core/playback/spans';
import {
  canZoomIn,
  centreView,
  followView,
  zoomView,
} from '../../../core/playback/timeline';
import {useText} from '../../../helpers/text';
import {useTheme} from '../../../helpers/theme';
import {useSize} from '../../../helpers/useSize';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages} from '../messages';
import {Lanes} from './Lanes';
import {PlayClock} from './PlayClock';
import {Track} from './Track';

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
  },
  body: {minHeight: 1, marginHorizontal: 16},
});

const ZOOM_STEP = 4;

interface Props {
  playback: PlaybackSync;
  range: Span;
  cameras: Camera[];
  recordings: Listing<Span>[];
}

export const Timeline: FC<Props> = ({playback, range, cameras, recordings}) => {
  const say = useText(messages);
  const {text} = useTheme();
  const zone = useAppSelector(selectZone);
  const {time} = playback;
  const [view, setView] = useState(range);
  const [dragging, setDragging] = useState(false);
  const [size, onLayout] = useSize();

  // The view follows the playhead, but never moves under a finger.
  useEffect(() => {
    const follow = (): void => {
      const next = followView(view, time.get(), range);
      if (next !== view) {
        setView(next);
      }
    };
    return dragging ? undefined : time.subscribe(follow);
  }, [view, dragging, time, range]);

  const zoom = (factor: number, anchor: number): void =>
    setView(last => zoomView(last, factor, anchor, range));
  const zoomAtPlayhead = (factor: number): void =>
    setView(last =>
      centreView(zoomView(last, factor, time.get(), range), time.get(), range),
    );

  return (
    <>
      <View style={styles.head}>
        <PlayClock playback={playback} zone={zone} />
        <IconButton
          icon="zoom-out"
          color={text}
          label={say('zoomOut')}
          disabled={lengthOf(view) >= lengthOf(range)}
          onPress={() => zoomAtPlayhead(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-in"
          color={text}
          label={say('zoomIn')}
          disabled={!canZoomIn(view)}
          onPress={() => zoomAtPlayhead(ZOOM_STEP)}
        />
      </View>
      <View style={styles.body} onLayout={onLayout}>
        {size && (
          <Track
            range={range}
            playback={playback}
            view={view}
            width={size.width}
            zone={zone}
            onZoom={zoom}
            onDragging={setDragging}>
            <Lanes
              cameras={cameras}
              recordings={recordings}
              view={view}
              width={size.width}
              zone={zone}
            />
          </Track>
        )}
      </View>
    </>
  );
};
