import {useCallback} from 'react';
import type {Problem} from '../core/problem';
import {useProblemText} from '../helpers/problemText';
import {useText} from '../helpers/text';
import {messages} from './messages';
import {useToast} from './Toast';

/** Tells the user that a save has begun, and then how it ended. */
export function useSaveFeedback(): (
  saving: Promise<Problem | undefined>,
) => Promise<void> {
  const say = useText(messages);
  const explain = useProblemText();
  const toast = useToast();
  return useCallback(
    async saving => {
      toast({text: say('saving')});
      const problem = await saving;
      toast({text: problem ? explain(problem) : say('saved')});
    },
    [explain, say, toast],
  );
}
