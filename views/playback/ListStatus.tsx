import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {ListProblems, Pending} from '../../components/LoadStatus';
import {Notice} from '../../components/Notice';
import {NOT_LOADED} from '../../core/playback/listLoader';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useRetry} from '../../helpers/useRetry';
import {messages} from './messages';
import {type Lane, namesOf} from './useLanes';

interface Props {
  lanes: Lane[];
  onRetry(): void;
}

/** Names the cameras whose lists failed, and counts the entries that were left out. */
export const ListWarnings: FC<Props> = ({lanes, onRetry}) => {
  const say = useText(messages);
  const explain = useProblemText();
  const failed = lanes.filter(({list}) => list.problem);
  const problem = failed[0]?.list.problem;
  const skipped = lanes.reduce((sum, {list}) => sum + list.skipped, 0);
  return (
    <>
      {problem && (
        <Banner
          text={say('listFailed', {
            cameras: namesOf(failed),
            reason: explain(problem),
          })}
          onRetry={onRetry}
        />
      )}
      <ListProblems problem={undefined} skipped={skipped} onRetry={onRetry} />
    </>
  );
};

/** Says why a search shows no footage. Only answers from all cameras make it empty. */
export const SearchOutcome: FC<Props> = ({lanes, onRetry}) => {
  const say = useText(messages);
  const problems = lanes.flatMap(({list}) => list.problem ?? []);
  useRetry(problems[0], onRetry);

  if (lanes.some(({list}) => list === NOT_LOADED || list.files.length)) {
    return <Pending problem={undefined} onRetry={onRetry} />;
  }
  if (problems.length === lanes.length) {
    return <Pending problem={problems[0]} onRetry={onRetry} />;
  }
  return (
    <>
      <ListWarnings lanes={lanes} onRetry={onRetry} />
      <Notice text={say(problems.length ? 'othersEmpty' : 'empty')} />
    </>
  );
};
