import {type FC, useEffect, useMemo, useState} from 'react';
import {Screen} from '../../components/Screen';
import {SECOND} from '../../core/clock';
import type {Camera, Span} from '../../core/model';
import {ListLoader} from '../../core/playback/listLoader';
import {fieldsOfSpan, lastHour} from '../../core/playback/range';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {useLatest} from '../../helpers/useLatest';
import {useAppSelector} from '../../store/hooks';
import {selectSiteCameras, selectVisibleCameras} from '../../store/selectors';
import {selectPlaybackRequest, selectZone} from '../../store/view';
import {fetchRecordings} from '../../vms/catalog';
import {SearchOutcome} from './ListStatus';
import {messages} from './messages';
import {Review} from './Review';
import {CameraChooser} from './search/CameraChooser';
import {PeriodDialog} from './search/PeriodDialog';
import {SearchPage} from './search/SearchPage';
import {namesOf, useLanes} from './useLanes';

const OPEN_BEFORE_END_MS = 30 * SECOND;

interface Query {
  /** It counts the searches, so that each one starts afresh. */
  serial: number;
  loader: ListLoader;
  startAt: number;
}

/** The chosen cameras that the site still has, or else its first visible one. */
function useChosenCameras(ids: string[] | undefined): Camera[] {
  const siteCameras = useAppSelector(selectSiteCameras);
  const first = useAppSelector(
    state => selectVisibleCameras(state)[0] ?? siteCameras[0],
  );
  return useMemo(() => {
    const chosen = (ids ?? []).flatMap(
      id => siteCameras.find(camera => camera.id === id) ?? [],
    );
    return chosen.length || !first ? chosen : [first];
  }, [ids, siteCameras, first]);
}

/** What to play: the form until a search finds footage, and then the footage. */
export const Search: FC = () => {
  const say = useText(messages);
  const {session} = useServices();
  const zone = useAppSelector(selectZone);
  const siteCameras = useAppSelector(selectSiteCameras);
  const request = useAppSelector(selectPlaybackRequest);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [dialog, setDialog] = useState<'cameras' | 'period'>();
  const [fields, setFields] = useState(() =>
    fieldsOfSpan(lastHour(session.serverNow()), zone),
  );
  const [query, setQuery] = useState<Query>();
  const cameras = useChosenCameras(chosenIds);
  const cameraIds = cameras.map(({id}) => id);
  const lanes = useLanes(cameras, query?.loader);

  const closeDialog = (): void => setDialog(undefined);

  const show = (
    period: Span,
    startAt = period.start,
    ids = cameraIds,
  ): void => {
    const loader = new ListLoader(period, {
      now: session.serverNow,
      fetch: (cameraId, range) => fetchRecordings(session, cameraId, range),
    });
    // The requests leave before the screen is drawn again.
    ids.forEach(id => loader.cover(id, period));
    setChosenIds(ids);
    setQuery(last => ({serial: (last?.serial ?? 0) + 1, loader, startAt}));
    closeDialog();
  };

  const open = useLatest((cameraId: string, at = Infinity): void => {
    const now = session.serverNow();
    const shortcut = lastHour(Math.min(now, at + OPEN_BEFORE_END_MS));
    setFields({...fieldsOfSpan(shortcut, zone), shortcut});
    show(shortcut, at < now ? at : shortcut.end - OPEN_BEFORE_END_MS, [
      cameraId,
    ]);
  });
  useEffect(() => {
    if (request) {
      open.current(request.cameraId, request.at);
    }
  }, [request, open]);

  const form = {fields, onChange: setFields, onShow: show};
  return (
    <>
      {query?.loader.hasFootage ? (
        <Review
          key={query.serial}
          lanes={lanes}
          loader={query.loader}
          startAt={query.startAt}
          underDialog={dialog !== undefined}
          onChoosePeriod={() => setDialog('period')}
          onChooseCameras={() => setDialog('cameras')}
        />
      ) : (
        <Screen title={say('title')}>
          <SearchPage
            {...form}
            cameraNames={namesOf(lanes)}
            outcome={
              query && (
                <SearchOutcome lanes={lanes} onRetry={query.loader.retry} />
              )
            }
            onChooseCameras={() => setDialog('cameras')}
          />
        </Screen>
      )}
      {dialog === 'period' && <PeriodDialog {...form} onCancel={closeDialog} />}
      {dialog === 'cameras' && (
        <CameraChooser
          cameras={siteCameras}
          initialIds={cameraIds}
          onCancel={closeDialog}
          onDone={ids => {
            setChosenIds(ids);
            closeDialog();
          }}
        />
      )}
    </>
  );
};
