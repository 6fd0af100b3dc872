import {useSyncExternalStore} from 'react';
import type {Conductor} from '../../../core/playback/conductor';
import {wholeSecond} from '../../../core/playback/range';

/** The clock's time, which renders once a second of footage and not at each report. */
export const useSecond = ({time}: Conductor): number =>
  useSyncExternalStore(time.subscribe, () => wholeSecond(time.get()));
