import {recentText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';
import type {LiveFeed} from './useLiveFeed';

export interface FeedWords {
  /** What the picture is, for the label of the control that holds it. */
  summary: string;
  still?: string;
}

export function useFeedWords({
  status,
  frozenSince = 0,
  problem,
  still,
  showsVideo,
}: LiveFeed): FeedWords {
  const say = useText(messages);
  const explain = useProblemText();
  const zone = useAppSelector(selectZone);
  const dated =
    still && !showsVideo
      ? say('still', {time: recentText(still.at, zone)})
      : undefined;
  switch (status) {
    case 'frozen':
      return {
        summary: say('frozen', {time: recentText(frozenSince, zone)}),
        still: dated,
      };
    case 'unplayable':
      return {summary: explain(problem ?? {kind: 'badStream'}), still: dated};
    case 'stills':
      return {summary: dated ?? say('connecting'), still: dated};
    default:
      return {summary: say(status), still: dated};
  }
}
