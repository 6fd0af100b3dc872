import {type FC, useState} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ListLoader} from '../../core/playback/listLoader';
import {TimelineView} from '../../core/playback/timelineView';
import {useServices, useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {AlwaysDark} from '../../helpers/theme';
import {useSideways} from '../../helpers/useSideways';
import {ClipButtons, ClipFault} from './clip/ClipButtons';
import {ClipLengths, ClipMarks} from './clip/ClipControls';
import {useClipEditor} from './clip/useClipEditor';
import {Actions, RightsNote} from './controls/Actions';
import {ControlPanel} from './controls/ControlPanel';
import {GoToTime} from './controls/GoToTime';
import {CornerClock, PlayClock} from './controls/PlayClock';
import {Speeds} from './controls/Speeds';
import {Transport} from './controls/Transport';
import {FindChange} from './find-change/FindChange';
import {ListWarnings} from './ListStatus';
import {messages} from './messages';
import {Stage} from './Stage';
import {Timeline} from './timeline/Timeline';
import {ZoomButtons} from './timeline/ZoomButtons';
import {type Lane, namesOf} from './useLanes';
import {usePeriodHeading} from './usePeriodHeading';
import {usePlaybackSync} from './usePlaybackSync';
import {useSelection} from './useSelection';

interface Props {
  lanes: Lane[];
  loader: ListLoader;
  startAt: number;
  /** The bars do not fade while a dialog lies over them. */
  underDialog: boolean;
  onChoosePeriod(): void;
  onChooseCameras(): void;
}

/** The footage that a search found, with the timeline and the controls. */
export const Review: FC<Props> = ({
  lanes,
  loader,
  startAt,
  underDialog,
  onChoosePeriod,
  onChooseCameras,
}) => {
  const say = useText(messages);
  const {serverNow} = useServices().session;
  const sideways = useSideways();
  const {period} = loader;
  const [task, setTask] = useState<'findChange' | 'goToTime'>();
  const [view] = useState(() => new TimelineView(period, serverNow));
  const selection = useSelection(lanes);
  const {selected} = selection;
  const playback = usePlaybackSync({
    cameras: selection.cameras,
    startAt,
    covered: task === 'findChange',
    loadList: loader.loadAt,
  });
  const {playing, scrubbing} = useValue(playback.state);
  const [clip, beginClip] = useClipEditor({playback, view, lanes, selected});
  const periodHeading = usePeriodHeading(period, onChoosePeriod);

  const endTask = (): void => setTask(undefined);
  const goTo = (time: number): void => {
    playback.seek(time);
    endTask();
  };

  if (task === 'findChange') {
    return (
      <AlwaysDark>
        <FindChange
          lane={selected}
          loader={loader}
          onClose={endTask}
          onPlay={time => {
            goTo(time);
            playback.play();
          }}
        />
      </AlwaysDark>
    );
  }

  const buttons = clip ? (
    <ClipButtons clip={clip} inTopBar={sideways} />
  ) : (
    <Actions
      playback={playback}
      camera={selected.camera}
      inTopBar={sideways}
      onFindChange={() => setTask('findChange')}
      onClip={beginClip}
    />
  );

  const actions = (
    <>
      {!clip && (
        <Button
          label={say('chosenCameras', {names: namesOf(lanes)})}
          text={say('cameras')}
          onPress={onChooseCameras}
        />
      )}
      {sideways && buttons}
    </>
  );

  const footer = (
    <ControlPanel
      warnings={<ListWarnings lanes={lanes} onRetry={loader.retry} />}
      clock={
        <PlayClock playback={playback} onPress={() => setTask('goToTime')} />
      }
      zoom={<ZoomButtons playback={playback} view={view} />}
      timeline={
        <Timeline
          playback={playback}
          view={view}
          loader={loader}
          lanes={lanes}
          selected={selected}
          clip={clip}
        />
      }
      transport={
        clip ? (
          <ClipMarks playback={playback} clip={clip} />
        ) : (
          <Transport playback={playback} framesOf={selected.camera.id} />
        )
      }
      options={
        clip ? <ClipLengths clip={clip} /> : <Speeds playback={playback} />
      }>
      {clip ? <ClipFault clip={clip} /> : <RightsNote />}
      {!sideways && buttons}
    </ControlPanel>
  );

  return (
    <>
      <AlwaysDark>
        <Screen
          {...(clip?.heading ?? periodHeading)}
          dark
          bars={
            playing && !scrubbing && !task && !clip && !underDialog
              ? 'fading'
              : 'overlay'
          }
          actions={actions}
          pinned={<CornerClock playback={playback} />}
          footer={footer}>
          <Stage playback={playback} lanes={lanes} selection={selection} />
        </Screen>
      </AlwaysDark>
      {task === 'goToTime' && (
        <GoToTime period={period} onGo={goTo} onCancel={endTask} />
      )}
    </>
  );
};
