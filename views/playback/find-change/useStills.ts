import {useEffect, useReducer, useState} from 'react';
import {type Problem, toProblem} from '../../../core/problem';
import {useServices} from '../../../helpers/services';
import {useLatest} from '../../../helpers/useLatest';
import {useIsVisible} from '../../../helpers/visibility';

export type StillResult =
  | {kind: 'loading'}
  | {kind: 'loaded'; uri: string}
  | {kind: 'failed'; problem: Problem};

const LOADING: StillResult = {kind: 'loading'};

interface Stills {
  at(time: number): StillResult;
  retry(): void;
}

/**
 * One camera's stills of `times`, at full size without a `width`. Those that
 * have arrived are kept, and the rest are cancelled when no longer on screen.
 */
export function useStills(
  cameraId: string,
  times: number[],
  width?: number,
): Stills {
  const {snapshots} = useServices();
  const visible = useIsVisible();
  const [results, setResults] = useState(new Map<number, StillResult>());
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const latest = useLatest(results);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    const requests = new AbortController();
    const {signal} = requests;
    const load = async (at: number): Promise<void> => {
      const record = (result: StillResult): void => {
        if (!signal.aborted) {
          setResults(last => new Map(last).set(at, result));
        }
      };
      if (latest.current.has(at)) {
        record(LOADING);
      }
      await snapshots.still({cameraId, at, width, signal}).then(
        ({uri}) => record({kind: 'loaded', uri}),
        error => record({kind: 'failed', problem: toProblem(error)}),
      );
    };
    times.filter(at => latest.current.get(at)?.kind !== 'loaded').forEach(load);
    return () => requests.abort();
  }, [snapshots, cameraId, times, width, visible, attempt, latest]);

  return {at: time => results.get(time) ?? LOADING, retry};
}
