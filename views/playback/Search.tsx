import {skipToken} from '@reduxjs/toolkit/query';
import {type FC, useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {ListProblems, Pending} from '../../components/LoadStatus';
import {SECOND} from '../../core/clock';
import type {Span} from '../../core/model';
import {
  draftOfSpan,
  lastHour,
  type RangeDraft,
} from '../../core/playback/range';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useLatest} from '../../helpers/useLatest';
import {useRetry} from '../../helpers/useRetry';
import {useAppSelector} from '../../store/hooks';
import {selectSiteCameras, selectVisibleCameras} from '../../store/selectors';
import {problemOf, serverData} from '../../store/serverData';
import {selectPlaybackRequest, selectZone} from '../../store/view';
import {CameraChooser} from './CameraChooser';
import {messages} from './messages';
import {Review} from './Review';
import {SearchForm} from './SearchForm';

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 560, alignSelf: 'center'},
  outcome: {minHeight: 120},
});

const OPEN_BEFORE_NOW_MS = 30 * SECOND;

/** What to play, and how the search for it went. */
export const Search: FC = () => {
  const say = useText(messages);
  const {session} = useServices();
  const zone = useAppSelector(selectZone);
  const siteCameras = useAppSelector(selectSiteCameras);
  const firstId = useAppSelector(
    state => (selectVisibleCameras(state)[0] ?? siteCameras[0])?.id,
  );
  const request = useAppSelector(selectPlaybackRequest);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [choosing, setChoosing] = useState(false);
  const [draft, setDraft] = useState<RangeDraft>(() =>
    draftOfSpan(lastHour(session.serverNow()), zone),
  );
  const [range, setRange] = useState<Span>();
  /** Outlives a change of cameras, so that the place and the speed do too. */
  const bookmark = useRef(0);

  const cameras = useMemo(() => {
    const chosen = (chosenIds ?? []).flatMap(
      id => siteCameras.find(camera => camera.id === id) ?? [],
    );
    return chosen.length
      ? chosen
      : siteCameras.filter(({id}) => id === firstId);
  }, [chosenIds, siteCameras, firstId]);
  const cameraIds = cameras.map(({id}) => id);
  const {
    currentData: lanes,
    error,
    refetch,
  } = serverData.useRecordingsQuery(range ? {cameraIds, range} : skipToken);
  useRetry(error, refetch);

  const show = (next: Span, time = next.start): void => {
    bookmark.current = time;
    setChosenIds(ids => ids ?? cameraIds);
    setDraft(draftOfSpan(next, zone));
    setRange(next);
    if (next.start === range?.start && next.end === range.end && !found) {
      refetch();
    }
  };

  const latestShow = useLatest(show);
  useEffect(() => {
    if (request) {
      const hour = lastHour(session.serverNow());
      setChosenIds([request.cameraId]);
      latestShow.current(hour, hour.end - OPEN_BEFORE_NOW_MS);
    }
  }, [request, session, latestShow]);

  const found = range && lanes?.some(({items}) => items.length > 0);
  const skipped = lanes?.reduce((sum, lane) => sum + lane.skipped, 0) ?? 0;
  const form = (
    <SearchForm
      cameras={cameras}
      draft={draft}
      onDraft={setDraft}
      onChooseCameras={() => setChoosing(true)}
      onShow={show}
    />
  );

  return (
    <>
      <ListProblems problem={undefined} skipped={skipped} onRetry={refetch} />
      {found && lanes ? (
        <Review
          key={`${cameraIds} ${range.start} ${range.end}`}
          cameras={cameras}
          recordings={lanes}
          range={range}
          startAt={bookmark.current}>
          {form}
        </Review>
      ) : (
        <ScrollView contentContainerStyle={styles.page}>
          {range && (
            <View style={styles.outcome}>
              {lanes && !error ? (
                <Notice text={say('empty')} />
              ) : (
                <Pending problem={problemOf(error)} onRetry={refetch} />
              )}
            </View>
          )}
          {form}
        </ScrollView>
      )}
      {choosing && (
        <CameraChooser
          cameras={siteCameras}
          initialIds={cameraIds}
          onCancel={() => setChoosing(false)}
          onDone={ids => {
            setChosenIds(ids);
            setChoosing(false);
          }}
        />
      )}
    </>
  );
};
