import {type FC, useDeferredValue, useEffect, useMemo, useState} from 'react';
import {SECOND} from '../../core/clock';
import type {Camera} from '../../core/model';
import {ListLoader} from '../../core/playback/listLoader';
import {lastHour} from '../../core/playback/range';
import {useServices} from '../../helpers/services';
import {useLatest} from '../../helpers/useLatest';
import {useAppSelector} from '../../store/hooks';
import {selectSiteCameras, selectVisibleCameras} from '../../store/selectors';
import {selectPlaybackRequest} from '../../store/view';
import {fetchRecordings} from '../../vms/catalog';
import {SearchOutcome} from './ListStatus';
import {Review} from './Review';
import {CameraChooser} from './search/CameraChooser';
import {PeriodDialog} from './search/PeriodDialog';
import {SearchPage} from './search/SearchPage';
import {usePeriodForm} from './search/usePeriodForm';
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
  const {session} = useServices();
  const siteCameras = useAppSelector(selectSiteCameras);
  const request = useAppSelector(selectPlaybackRequest);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [dialog, setDialog] = useState<'cameras' | 'period'>();
  const [query, setQuery] = useState<Query>();
  const cameras = useChosenCameras(chosenIds);
  const cameraIds = cameras.map(({id}) => id);
  const lanes = useLanes(cameras, query?.loader);
  // Reading a long list and mounting the players in one task would freeze the screen.
  const found = useDeferredValue(query?.loader.hasFootage && query);
  useEffect(() => query?.loader.abort, [query]);

  const closeDialog = (): void => setDialog(undefined);

  const form = usePeriodForm((period, startAt = period.start) => {
    const loader = new ListLoader(period, {
      now: session.serverNow,
      fetch: (...asked) => fetchRecordings(session, ...asked),
    });
    setChosenIds(ids => ids ?? cameraIds);
    setQuery(last => ({serial: (last?.serial ?? 0) + 1, loader, startAt}));
    closeDialog();
  });

  const open = useLatest((cameraId: string, at?: number): void => {
    const now = session.serverNow();
    const startAt = at ?? now - OPEN_BEFORE_END_MS;
    const end = Math.min(now, startAt + OPEN_BEFORE_END_MS);
    setChosenIds([cameraId]);
    form.showShortcut(lastHour(end), startAt);
  });
  useEffect(() => {
    if (request) {
      open.current(request.cameraId, request.at);
    }
  }, [request, open]);

  return (
    <>
      {query && found === query ? (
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
        <SearchPage
          form={form}
          cameraNames={namesOf(lanes)}
          outcome={
            query && (
              <SearchOutcome lanes={lanes} onRetry={query.loader.retry} />
            )
          }
          onChooseCameras={() => setDialog('cameras')}
        />
      )}
      {dialog === 'period' && (
        <PeriodDialog form={form} onCancel={closeDialog} />
      )}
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
