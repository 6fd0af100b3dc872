import type {FC} from 'react';
import {useText} from '../../helpers/text';
import {messages} from './messages';
import {Chip, Chips, isSmallTile, LiveMark, StatusOverlay} from './Overlays';
import type {FeedWords} from './useFeedWords';
import type {LiveFeed} from './useLiveFeed';

interface Props {
  feed: LiveFeed;
  words: FeedWords;
  /** A tile's width. A picture that fills the screen gives none. */
  width?: number;
  ptz?: boolean;
  /** Since when an offline camera has no footage. */
  outage?: string;
}

/** Says what the picture is, so that an old one never passes for live. */
export const LiveStatus: FC<Props> = ({
  feed: {status, retrying},
  words,
  width = Infinity,
  ptz,
  outage,
}) => {
  const say = useText(messages);
  const failed = status === 'frozen' || status === 'unplayable';
  const dated = words.still !== undefined;
  // Where the row is short of room, the still's date keeps its words and the others keep their icons.
  const crowded = dated && isSmallTile(width);
  const worded = (key: 'offline' | 'reconnecting'): string | undefined =>
    crowded ? undefined : say(key);
  return (
    <>
      {failed && <StatusOverlay text={words.summary} width={width} />}
      {status === 'offline' && (
        <StatusOverlay icon="disconnect" text={outage} width={width} />
      )}
      <Chips width={width}>
        {status === 'live' && <LiveMark text={say('live')} />}
        {status === 'delayed' && <Chip tone="gold" text={words.summary} />}
        {width === Infinity && words.caveat !== undefined && (
          <Chip tone="grey" text={words.caveat} />
        )}
        {status === 'offline' && (
          <Chip tone="grey" text={worded('offline')} icon="disconnect" />
        )}
        {status === 'connecting' && !dated && (
          <Chip tone="grey" text={say('connecting')} />
        )}
        {failed && retrying && (
          <Chip tone="gold" text={worded('reconnecting')} icon="sync" />
        )}
        {dated && <Chip tone="grey" text={words.still} />}
        {ptz && (
          <Chip
            tone="blue"
            text={isSmallTile(width) ? undefined : say('ptz')}
            icon="drag"
          />
        )}
      </Chips>
    </>
  );
};
