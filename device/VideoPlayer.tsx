import {toByteArray} from 'base64-js';
import {type FC, useImperativeHandle, useMemo, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Video, {
  type OnLoadData,
  type OnProgressData,
  type OnVideoErrorData,
  type ReactVideoSource,
  type SelectedTrack,
  type VideoRef,
} from 'react-native-video';
import {captureRef} from 'react-native-view-shot';
import {
  CATCH_UP_RATE,
  type PlayerFault,
  type PlayerProgress,
  type PlayerSource,
  PROGRESS_INTERVAL_MS,
} from '../core/player';
import type {VideoPlayerProps} from './contracts';

const isAndroid = Platform.OS === 'android';
const HIDE_LIVE_BADGE = {hideLiveBadge: true};
/** `muted` only sets the volume, and every tile would still decode its sound. */
const NO_AUDIO = {type: 'disabled'} as SelectedTrack;

/** Android's are "2" and a Media3 code; iOS's are AVFoundation's. A failure to decode (24003) is left out, because damaged video gives it too. */
const FAULTS: Record<string, PlayerFault> = {
  '24001': 'decoder',
  '24006': 'decoder',
  '-11839': 'decoder',
  '24004': 'format',
  '24005': 'format',
  '-11828': 'format',
  '-11833': 'format',
};

const faultOf = ({error}: OnVideoErrorData): PlayerFault =>
  FAULTS[String(error.errorCode ?? error.code)] ?? 'other';

/** Milliseconds on Android, whole seconds on iOS, and not above 0 without a date. */
function pictureTimeOf({
  currentPlaybackTime = 0,
}: {
  currentPlaybackTime?: number;
}) {
  if (currentPlaybackTime > 0) {
    return isAndroid ? currentPlaybackTime : (currentPlaybackTime + 0.5) * 1000;
  }
  return undefined;
}

/** Neither player answers a seek to where it is, so that one goes a hair further. */
const HAIR_SECONDS = 0.005;
const seekTarget = (seconds: number, position: number): number =>
  Math.abs(seconds - position) < HAIR_SECONDS / 2
    ? seconds + HAIR_SECONDS
    : seconds;

/**
 * On a dated playlist Android counts this from the phone's clock, not from the
 * playlist's end. The library drops a negative one, and the playlist then decides.
 */
const targetOffsetOf = ({
  liveOffsetMs = 0,
  edgeAgeMs = 0,
}: PlayerSource): number => Math.round(liveOffsetMs + edgeAgeMs);

const nativeSource = (source: PlayerSource): ReactVideoSource => ({
  uri: source.uri,
  type: 'm3u8',
  headers: source.headers,
  startPosition: source.startAt ? Math.round(source.startAt * 1000) : undefined,
  bufferConfig: {
    minBufferMs: source.bufferMs,
    maxBufferMs: source.bufferMs,
    bufferForPlaybackMs: 250,
    bufferForPlaybackAfterRebufferMs: 1000,
    ...(source.liveOffsetMs && {
      live: {
        targetOffsetMs: targetOffsetOf(source),
        maxPlaybackSpeed: CATCH_UP_RATE,
      },
    }),
  },
});

export const VideoPlayer: FC<VideoPlayerProps> = ({
  ref,
  source,
  events,
  paused,
  rate,
}) => {
  const frame = useRef<View>(null);
  const video = useRef<VideoRef>(null);
  const position = useRef(source.startAt ?? 0);
  const native = useMemo(() => nativeSource(source), [source]);

  useImperativeHandle(
    ref,
    () => ({
      seek: seconds =>
        video.current?.seek(seekTarget(seconds, position.current)),
      // Android applies no unmount in the background, but still takes commands.
      // iOS unmounts in time, and its command rejects an empty source.
      release: () =>
        isAndroid ? video.current?.setSource(undefined) : undefined,
      // iOS captures video as a blank picture.
      capture: async () =>
        isAndroid
          ? toByteArray(
              await captureRef(frame, {
                format: 'jpg',
                quality: 0.92,
                result: 'base64',
                handleGLSurfaceViewOnAndroid: true,
              }),
            )
          : null,
    }),
    [],
  );

  // Android drops a track that it cannot decode, and then runs on, black, with no error.
  const lacksVideo = useRef(false);
  const load = (data: OnLoadData & {canPlayFastForward?: boolean}): void => {
    lacksVideo.current = isAndroid && !data.naturalSize.width;
    if (lacksVideo.current) {
      return events.onFault('format');
    }
    events.onLoad?.({
      canPlayFast: isAndroid || Boolean(data.canPlayFastForward),
      size: data.naturalSize,
    });
    // Android's own event comes before this one, and with or without video.
    if (isAndroid) {
      events.onReady?.();
    }
  };
  const report = (news: PlayerProgress): void => {
    position.current = news.position;
    if (!lacksVideo.current) {
      events.onProgress(news);
    }
  };
  const progress = (
    data: OnProgressData & {currentPlaybackTime?: number},
  ): void =>
    report({
      position: data.currentTime,
      bufferedTo: data.playableDuration,
      pictureTime: pictureTimeOf(data),
    });

  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      <Video
        ref={video}
        style={StyleSheet.absoluteFill}
        source={native}
        paused={paused}
        rate={rate}
        resizeMode="contain"
        muted
        selectedAudioTrack={NO_AUDIO}
        // Each Android player would take the audio focus and pause the others.
        disableFocus
        mixWithOthers="mix"
        playWhenInactive
        preventsDisplaySleepDuringVideoPlayback
        allowsExternalPlayback={false}
        controlsStyles={HIDE_LIVE_BADGE}
        preferredForwardBufferDuration={source.bufferMs / 1000}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={load}
        onReadyForDisplay={isAndroid ? undefined : events.onReady}
        onProgress={progress}
        // A paused iOS player tells of a finished seek here; Android does by progress.
        onSeek={({currentTime}) =>
          isAndroid || report({position: currentTime, bufferedTo: currentTime})
        }
        onEnd={events.onEnd}
        onError={data => events.onFault(faultOf(data))}
      />
    </View>
  );
};
