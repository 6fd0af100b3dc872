import {useEffect, useMemo, useRef} from 'react';
import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {type Cancel, every} from '../../../core/clock';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {type Edge, wholeSecond} from '../../../core/playback/range';
import {edgeAt, tapTarget, timeAt} from '../../../core/playback/timeline';
import type {TimelineView} from '../../../core/playback/timelineView';
import {useServices} from '../../../helpers/services';
import {useLatest} from '../../../helpers/useLatest';
import type {ClipEditor} from '../clip/useClipEditor';
import type {Lane} from '../useLanes';

const SLOP = 8;
/** A finger held past an end of the track moves the view this often, by this share. */
const SLIDE_MS = 100;
const SLIDE_SHARE = 0.02;

export interface TrackProps {
  playback: PlaybackSync;
  view: TimelineView;
  lanes: Lane[];
  width: number;
  clip?: ClipEditor;
}

type Touch =
  | {kind: 'none'}
  | {kind: 'pinch'}
  | {kind: 'drag'; x: number; edge?: Edge; stopSliding: Cancel};

const NO_TOUCH: Touch = {kind: 'none'};

/** A tap seeks, a drag scrubs or moves a clip's edge, and a pinch zooms. */
export function useTrackGesture(props: TrackProps): ComposedGesture {
  const {playback, view} = props;
  const {clock} = useServices();
  const latest = useLatest(props);
  const touch = useRef(NO_TOUCH);
  // The worklets plugin copies each variable into a gesture's callback, so they can share only objects.
  const landedAt = useRef(0);

  useEffect(() => {
    // The view follows the playhead, but not while a finger is moving either.
    const stopFollowing = playback.time.subscribe(
      () => touch.current.kind === 'none' && view.follow(playback.time.get()),
    );
    return () => {
      stopFollowing();
      if (touch.current.kind === 'drag') {
        touch.current.stopSliding();
      }
    };
  }, [playback, view]);

  return useMemo(() => {
    const under = (x: number): number =>
      wholeSecond(timeAt(x, view.get(), latest.current.width));
    const target = (x: number): number => {
      const {lanes, width} = latest.current;
      const recordings = lanes.map(({list}) => list.recordings);
      return tapTarget(under(x), recordings, view.get(), width);
    };

    const dragTo = (x: number): void => {
      if (touch.current.kind === 'drag') {
        const {edge} = touch.current;
        touch.current.x = x;
        playback.scrub(under(x));
        if (edge) {
          latest.current.clip?.drag(edge, wholeSecond(playback.time.get()));
        }
      }
    };
    const slide = (): void => {
      const x = touch.current.kind === 'drag' ? touch.current.x : 0;
      if (x < 0 || x > latest.current.width) {
        view.pan(Math.sign(x) * SLIDE_SHARE);
        dragTo(x);
      }
    };

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SLOP)
      .onBegin(({x}) => playback.prepare(target(x)))
      .onEnd(({x}, finished) => finished && playback.seek(target(x)));

    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SLOP, SLOP])
      .onBegin(({x}) => (landedAt.current = x))
      .onStart(({x}) => {
        const {clip, width} = latest.current;
        touch.current = {
          kind: 'drag',
          x,
          edge: clip && edgeAt(landedAt.current, clip.range, view.get(), width),
          stopSliding: every(clock, SLIDE_MS, slide),
        };
        dragTo(x);
      })
      .onUpdate(({x}) => dragTo(x))
      .onEnd(() => {
        playback.seek(playback.time.get());
        if (touch.current.kind === 'drag') {
          touch.current.stopSliding();
        }
        touch.current = NO_TOUCH;
      });

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => (touch.current = {kind: 'pinch'}))
      .onChange(({scaleChange, focalX}) =>
        view.zoom(scaleChange, under(focalX)),
      )
      .onEnd(() => (touch.current = NO_TOUCH));

    return Gesture.Race(pinch, drag, tap);
  }, [clock, latest, playback, view]);
}
