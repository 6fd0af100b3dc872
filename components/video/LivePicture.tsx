import type {FC} from 'react';
import {Picture} from './Picture';
import {PlayerMount} from './PlayerMount';
import type {LiveFeed} from './useLiveFeed';

/** The video, or the still that stands in for it. */
export const LivePicture: FC<{feed: LiveFeed}> = ({feed}) => (
  <>
    {feed.mount && <PlayerMount mount={feed.mount} paused={feed.paused} />}
    {feed.still && !feed.showsVideo && <Picture uri={feed.still.uri} />}
  </>
);
