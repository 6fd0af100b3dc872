import type {FC} from 'react';
import type {Camera} from '../../core/model';
import {useText} from '../../helpers/text';
import {messages} from './messages';
import {Chip, Chips, isSmallTile, LiveMark, StatusOverlay} from './Overlays';
import type {FeedWords} from './useFeedWords';
import {useLastFootage} from './useLastFootage';
import type {LiveFeed} from './useLiveFeed';

interface Props {
  camera: Camera;
  feed: LiveFeed;
  words: FeedWords;
  /** A tile's width. A picture that fills the screen gives none. */
  width?: number;
  ptz?: boolean;
}

/** It is a part of its own, so that the tiles that play do not pay for its query. */
const Outage: FC<{camera: Camera; width: number}> = ({camera, width}) => (
  <StatusOverlay
    icon="disconnect"
    text={useLastFootage(camera).text}
    width={width}
  />
);

/** Says what the picture is, so that an old one never passes for live. */
export const LiveStatus: FC<Props> = ({
  camera,
  feed: {status, retrying},
  words,
  width = Infinity,
  ptz,
}) => {
  const say = useText(messages);
  const failed = status === 'frozen' || status === 'unplayable';
  const dated = words.still !== undefined;
  // Where the row is short of room, only the still's date keeps its words.
  const crowded =
    dated && (failed || status === 'offline') && isSmallTile(width);
  const worded = (key: 'offline' | 'reconnecting'): string | undefined =>
    crowded ? undefined : say(key);
  return (
    <>
      {failed && <StatusOverlay text={words.summary} width={width} />}
      {status === 'offline' && <Outage camera={camera} width={width} />}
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
        {ptz && !crowded && (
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
