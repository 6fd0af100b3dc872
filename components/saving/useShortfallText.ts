import {useCallback} from 'react';
import type {SaveStatus} from '../../core/media/savedMedia';
import {lengthText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {messages} from './messages';

/** Words why a save failed, or how much of it came. One that lacks nothing has no words. */
export function useShortfallText(): (status: SaveStatus) => string | undefined {
  const say = useText(messages);
  const explain = useProblemText();
  return useCallback(
    status => {
      if (status.kind === 'incomplete') {
        return say('incomplete', {
          saved: lengthText(status.savedMs),
          total: lengthText(status.totalMs),
        });
      }
      return status.kind === 'failed' ? explain(status.problem) : undefined;
    },
    [explain, say],
  );
}
