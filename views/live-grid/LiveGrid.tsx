import {type FC, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {ListProblems, Pending} from '../../components/LoadStatus';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {Camera} from '../../core/model';
import {showFilter, useNavigator} from '../../helpers/navigation';
import {useOnline, useServices, useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {TOUCH} from '../../helpers/theme';
import {useSideways} from '../../helpers/useSideways';
import {useSiteCameras} from '../../helpers/useSiteCameras';
import {showAllCameras, showPage} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSavesMobileData} from '../../store/preferences';
import {selectGrid, selectHiddenCount} from '../../store/selectors';
import {gridSizeChosen, pageChosen, selectSite} from '../../store/view';
import {HideDialog} from './HideDialog';
import {messages} from './messages';
import {OfflineButton} from './OfflineButton';
import {Pager} from './Pager';
import {TileArea} from './TileArea';
import {useOfflineCameras} from './useOfflineCameras';
import {usePageCycle} from './usePageCycle';

const styles = StyleSheet.create({
  fill: {flex: 1},
  // It is held open while the cameras load, so that the tiles are laid out once.
  pager: {minHeight: TOUCH},
});

/** A top bar this wide has room for the pager beside the site's name. */
const WIDE_BAR = 640;

export const LiveGrid: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const online = useOnline();
  const {left, right} = useSafeAreaInsets();
  const barWidth = useSafeAreaFrame().width - left - right;
  const pagerOnTop = useSideways() && barWidth >= WIDE_BAR;
  const site = useAppSelector(state => selectSite(state)?.name ?? '');
  const {loaded, skipped, problem, retry} = useSiteCameras();
  const {size, page, pages, cameras} = useAppSelector(selectGrid);
  const hiddenCount = useAppSelector(selectHiddenCount);
  const cellular = useValue(useServices().cellular);
  const stillsOnly = useAppSelector(selectSavesMobileData) && cellular;
  const offline = useOfflineCameras();
  const [held, setHeld] = useState<Camera>();
  const [cycleWanted, setCycleWanted] = useState(false);
  const cycling = cycleWanted && pages > 1;
  const touchHandlers = usePageCycle(cycling && !held);

  // A page past the last becomes the last for good, not only for the moment.
  useEffect(() => {
    if (loaded) {
      dispatch(pageChosen(page));
    }
  }, [dispatch, loaded, page]);

  const turn = (by: number): void => dispatch(showPage(page + by));

  const pager = cameras.length > 0 && (
    <Pager
      size={size}
      page={page}
      pages={pages}
      onTurn={turn}
      onSize={chosen => dispatch(gridSizeChosen(chosen))}
    />
  );
  const actions = (
    <>
      <OfflineButton count={offline.count} onPress={offline.showNext} />
      {pagerOnTop && pager}
      <IconButton
        icon="retweet"
        label={say('cycle')}
        selected={cycling}
        disabled={pages === 1}
        onPress={() => setCycleWanted(!cycling)}
      />
      <IconButton
        icon="filter"
        label={say('filter')}
        count={hiddenCount}
        onPress={() => showFilter(true)}
      />
    </>
  );

  return (
    <View style={styles.fill} {...touchHandlers}>
      <Screen
        dark
        bars={cameras.length > 0 ? 'fading' : 'overlay'}
        title={site}
        subtitle={stillsOnly ? say('stillsOnly') : undefined}
        titleAction={{
          label: say('switchSite', {site}),
          onPress: () => navigator.open('SitePicker', {canGoBack: true}),
        }}
        actions={actions}
        pinned={
          <OfflineButton
            short
            count={offline.count}
            onPress={offline.showNext}
          />
        }
        warnings={
          loaded && (
            <ListProblems
              problem={online ? problem : undefined}
              skipped={skipped}
              onRetry={retry}
            />
          )
        }
        footer={
          !pagerOnTop &&
          (pager || !loaded) && <View style={styles.pager}>{pager}</View>
        }>
        <TileArea
          page={page}
          cameras={cameras}
          // Cameras that all fit on one page share the whole of it.
          slots={pages === 1 ? cameras.length : size}
          cycling={cycling}
          markedId={offline.markedId}
          stillsOnly={stillsOnly}
          onTurn={turn}
          onHold={setHeld}
          onOpen={({id}) => navigator.open('SingleCamera', {cameraId: id})}>
          {loaded ? (
            <Notice text={say(hiddenCount ? 'allHidden' : 'noCameras')}>
              {hiddenCount > 0 && (
                <Button
                  label={say('showAll')}
                  onPress={() => dispatch(showAllCameras())}
                />
              )}
            </Notice>
          ) : (
            <Pending problem={problem} onRetry={retry} />
          )}
        </TileArea>
      </Screen>
      {held && <HideDialog camera={held} onClose={() => setHeld(undefined)} />}
    </View>
  );
};
