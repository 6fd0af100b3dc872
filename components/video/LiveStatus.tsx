import type {FC} from 'react';
import {useText} from '../../helpers/text';
import {messages} from './messages';
import {Chip, Chips, StatusOverlay} from './Overlays';
import type {FeedWords} from './useFeedWords';
import type {LiveFeed} from './useLiveFeed';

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
