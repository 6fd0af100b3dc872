import {type FC, type ReactNode, useCallback, useMemo, useState} from 'react';
import {StyleSheet, Text} from 'react-native';
import {Button} from '../../../components/Button';
import {ListProblems, Pending} from '../../../components/LoadStatus';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import type {Span} from '../../../core/model';
import {
  narrow,
  recordedStretch,
  stillTimes,
} from '../../../core/playback/findChange';
import type {ListLoader} from '../../../core/playback/listLoader';
import {spanAt} from '../../../core/playback/spans';
import type {Problem} from '../../../core/problem';
import {timeText} from '../../../helpers/format';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {useBackButton} from '../../../helpers/useBackButton';
import {useSideways} from '../../../helpers/useSideways';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import type {Lane} from '../useLanes';
import {EnlargedStill} from './EnlargedStill';
import {messages} from './messages';
import {StillGrid} from './StillGrid';
import {useStills} from './useStills';

const styles = StyleSheet.create({
  hint: {padding: 6, color: chrome.white, fontSize: 15, textAlign: 'center'},
});

const STILL_WIDTH = 426;
const NOT_IMPLEMENTED = 501;

const meansNoSnapshots = ({kind, status}: Problem): boolean =>
  ['notFound', 'liveSnapshotsOnly'].includes(kind) ||
  status === NOT_IMPLEMENTED;

interface Props {
  lane: Lane;
  loader: ListLoader;
  onPlay(time: number): void;
  onClose(): void;
}

/** Narrows the period down to the moment at which one camera's picture changed. */
export const FindChange: FC<Props> = ({lane, loader, onPlay, onClose}) => {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const sideways = useSideways();
  const {camera, list} = lane;
  const {files} = list;
  const {period} = loader;
  const [steps, setSteps] = useState<Span[]>([]);
  const [enlarged, setEnlarged] = useState<number>();
  const stretch = useMemo(
    () => steps[steps.length - 1] ?? recordedStretch(files, period),
    [steps, files, period],
  );
  const times = useMemo(
    () => (stretch ? stillTimes(files, stretch) : []),
    [files, stretch],
  );
  const stills = useStills(camera.id, times, STILL_WIDTH);
  const problems = times
    .map(stills.at)
    .flatMap(still => (still.kind === 'failed' ? still.problem : []));

  const choose = useCallback(
    (changed: number): void => {
      const next = narrow(files, times, changed);
      if (next.kind === 'play') {
        onPlay(next.from);
      } else {
        setEnlarged(undefined);
        setSteps(last => [...last, next.stretch]);
      }
    },
    [files, times, onPlay],
  );

  const back = (): void => {
    if (enlarged !== undefined) {
      setEnlarged(undefined);
    } else if (steps.length) {
      setSteps(steps.slice(0, -1));
    } else {
      onClose();
    }
  };
  useBackButton(back);

  if (enlarged !== undefined) {
    return (
      <EnlargedStill
        camera={camera}
        at={enlarged}
        times={times}
        small={stills.at(enlarged)}
        onShow={setEnlarged}
        onChoose={choose}
        onPlay={onPlay}
      />
    );
  }

  let obstacle: ReactNode;
  if (!spanAt(list.covered, period.start)) {
    obstacle = <Pending problem={list.problem} onRetry={loader.retry} />;
  } else if (!stretch) {
    obstacle = <Notice text={say('noFootage', {camera: camera.name})} />;
  } else if (problems.filter(meansNoSnapshots).length === times.length) {
    obstacle = <Notice text={say('noSnapshots')} />;
  }

  const {start, end} = stretch ?? period;
  const [from, to] = [timeText(start, zone), timeText(end, zone)];
  return (
    <Screen
      dark
      title={say(sideways && !obstacle ? 'hint' : 'title')}
      subtitle={say('subtitle', {camera: camera.name, from, to})}
      onBack={back}
      actions={
        <Button
          label={say('play', {time: from})}
          text={say('playShort')}
          onPress={() => onPlay(start)}
        />
      }>
      {obstacle ?? (
        <>
          <ListProblems
            problem={problems.find(problem => !meansNoSnapshots(problem))}
            skipped={0}
            onRetry={stills.retry}
          />
          {!sideways && (
            <Text style={styles.hint} maxFontSizeMultiplier={1.5}>
              {say('hint')}
            </Text>
          )}
          <StillGrid
            times={times}
            resultAt={stills.at}
            onChoose={choose}
            onEnlarge={setEnlarged}
          />
        </>
      )}
    </Screen>
  );
};
