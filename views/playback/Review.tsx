import {type FC, type PropsWithChildren, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Camera, Listing, Span} from '../../core/model';
import {suggestedClip} from '../../core/playback/clip';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {
  arrangeAround,
  arrangeTiles,
  CAMERA_ASPECT,
  type Size,
} from '../../core/tiling';
import {useValue} from '../../helpers/services';
import {useSize} from '../../helpers/useSize';
import {ClipDialog} from './ClipDialog';
import {Controls} from './Controls';
import {Evidence} from './Evidence';
import {Stage} from './Stage';
import {Timeline} from './timeline/Timeline';
import {usePlaybackSync} from './usePlaybackSync';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});

const SIDE_WIDTH = 340;

interface Props {
  cameras: Camera[];
  recordings: Listing<Span>[];
  range: Span;
  startAt: number;
}

/** Upright, it is `rows` full-width pictures high, where there is room. */
function stageSize({width, height}: Size, rows: number): Size {
  if (width > height) {
    return {width: width - SIDE_WIDTH, height};
  }
  return {width, height: Math.min((width / CAMERA_ASPECT) * rows, height / 2)};
}

const Desk: FC<PropsWithChildren<Props & {size: Size}>> = ({
  cameras,
  recordings,
  range,
  startAt,
  size,
  children,
}) => {
  const [selected, setSelected] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const [clip, setClip] = useState<Span>();
  const stage = stageSize(
    size,
    enlarged ? 4 / 3 : cameras.length === 2 ? 2 : 1,
  );
  const frames = enlarged
    ? arrangeAround(selected, cameras.length, stage)
    : arrangeTiles(cameras.length, stage);
  const sharp = enlarged || cameras.length === 1 ? selected : undefined;
  const playback = usePlaybackSync({
    cameras: cameras.map(({id}, index) => ({
      id,
      list: {
        files: recordings[index]?.items ?? [],
        covered: [{start: 0, end: Number.MAX_SAFE_INTEGER}],
      },
      minWidth: index === sharp ? FULL_WIDTH : (frames[index]?.width ?? 0),
    })),
    startAt,
    covered: false,
    loadList: () => {},
  });
  const camera = cameras[selected];
  const lane = useValue(playback.cameras)[selected];

  const tap = (index: number): void => {
    if (cameras.length > 1) {
      setEnlarged(!(enlarged && index === selected));
      setSelected(index);
    } else {
      playback.toggle();
    }
  };

  return (
    <View style={[styles.fill, size.width > size.height && styles.row]}>
      <Stage
        playback={playback}
        cameras={cameras}
        size={stage}
        frames={frames}
        selected={selected}
        onTap={tap}
      />
      <ScrollView style={styles.fill}>
        <Timeline
          range={range}
          playback={playback}
          cameras={cameras}
          recordings={recordings}
        />
        <Controls playback={playback} />
        {camera && lane && (
          <Evidence
            camera={camera}
            lane={lane}
            onClip={() => setClip(suggestedClip(range, playback.time.get()))}
          />
        )}
        {children}
      </ScrollView>
      {clip && camera && (
        <ClipDialog
          camera={camera}
          recordings={recordings[selected]?.items ?? []}
          range={range}
          clip={clip}
          onChange={setClip}
        />
      )}
    </View>
  );
};

/** The pictures, the timeline and the controls, with the search form beneath them. */
export const Review: FC<PropsWithChildren<Props>> = props => {
  const [size, onLayout] = useSize();
  return (
    <View style={styles.fill} onLayout={onLayout}>
      {size && <Desk {...props} size={size} />}
    </View>
  );
};
