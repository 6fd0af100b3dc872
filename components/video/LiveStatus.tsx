import type {FC} from 'react';
import {recentText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';
import {Chip, Chips, StatusOverlay} from './Overlays';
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

interface StatusProps {
  status: LiveFeed['status'];
  words: FeedWords;
  width: number;
  ptz?: boolean;
}

/** Says what the picture is, so that an old one never passes for live. */
export const LiveStatus: FC<StatusProps> = ({status, words, width, ptz}) => {
  const say = useText(messages);
  const failed = status === 'frozen' || status === 'unplayable';
  return (
    <>
      {(failed || status === 'offline') && (
        <StatusOverlay
          text={failed ? words.summary : undefined}
          width={width}
        />
      )}
      <Chips>
        {status === 'live' && <Chip tone="green" text={say('live')} />}
        {status === 'offline' && (
          <Chip tone="grey" text={say('offline')} icon="disconnect" />
        )}
        {status === 'connecting' && !words.still && (
          <Chip tone="grey" text={say('connecting')} />
        )}
        {failed && <Chip tone="gold" text={say('reconnecting')} />}
        {words.still !== undefined && <Chip tone="grey" text={words.still} />}
        {ptz && <Chip tone="blue" text={say('ptz')} icon="drag" />}
      </Chips>
    </>
  );
};
