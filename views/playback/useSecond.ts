import {useSyncExternalStore} from 'react';
import type {PlaybackSync} from '../../core/playback/playbackSync';
import {wholeSecond} from '../../core/playback/range';

/** The clock's time, which renders once a second of footage and not at each report. */
export const useSecond = ({time}: PlaybackSync): number =>
  useSyncExternalStore(time.subscribe, () => wholeSecond(time.get()));
