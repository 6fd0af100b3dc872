import {isProblem} from '../../core/problem';
import type {MediaList} from '../../core/stream/mediaList';
import type {StreamSource} from '../../core/stream/streamSource';

/** Fetches a playlist's newest segment and its header, as a player would have to. */
export async function fetchLastSegment(
  source: StreamSource,
  list: MediaList,
  signal: AbortSignal,
): Promise<void> {
  const segment = list.segments.at(-1);
  for (const file of [segment?.map, segment]) {
    if (file) {
      await source.fetch(list, file, signal).catch(error => {
        // The limit on a reply's size does not hold for players.
        if (!isProblem(error, 'tooLarge')) {
          throw error;
        }
      });
    }
  }
}
