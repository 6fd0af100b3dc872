import type {FC} from 'react';
import {IconButton} from '../../../components/icons/IconButton';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import {lengthOf} from '../../../core/playback/spans';
import {canZoomIn} from '../../../core/playback/timeline';
import type {TimelineView} from '../../../core/playback/timelineView';
import {useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {messages} from '../messages';

const ZOOM_STEP = 4;

export const ZoomButtons: FC<{playback: PlaybackSync; view: TimelineView}> = ({
  playback,
  view,
}) => {
  const say = useText(messages);
  const shown = useValue(view);
  return (
    <>
      <IconButton
        icon="zoom-out"
        label={say('zoomOut')}
        disabled={lengthOf(shown) >= lengthOf(view.widest)}
        onPress={() => view.zoomCentred(1 / ZOOM_STEP, playback.time.get())}
      />
      <IconButton
        icon="zoom-in"
        label={say('zoomIn')}
        disabled={!canZoomIn(shown)}
        onPress={() => view.zoomCentred(ZOOM_STEP, playback.time.get())}
      />
    </>
  );
};
