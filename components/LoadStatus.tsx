import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import type {Problem} from '../core/problem';
import {useProblemText} from '../helpers/problemText';
import {useText} from '../helpers/text';
import {useTheme} from '../helpers/theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {messages} from './messages';
import {Notice} from './Notice';

interface Props {
  problem: Problem | undefined;
  onRetry(): void;
}

/** Stands in for something that has not arrived: a wait, or why it failed. */
export const Pending: FC<Props> = ({problem, onRetry}) => {
  const say = useText(messages);
  const explain = useProblemText();
  const {text} = useTheme();
  return problem ? (
    <Notice text={explain(problem)}>
      <Button label={say('retry')} onPress={onRetry} />
    </Notice>
  ) : (
    <Notice text={say('loading')}>
      <ActivityIndicator color={text} aria-label={say('loading')} />
    </Notice>
  );
};

/** Stands above a list that shows, but is stale or incomplete. */
export const ListProblems: FC<Props & {skipped: number}> = ({
  problem,
  onRetry,
  skipped,
}) => {
  const say = useText(messages);
  const explain = useProblemText();
  return (
    <>
      {problem && <Banner text={explain(problem)} onRetry={onRetry} />}
      {skipped > 0 && <Banner text={say('skipped', {count: skipped})} />}
    </>
  );
};
